import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { FADE_DURATION_MS, SHEET_DURATION_MS } from './motion';
import { Text } from './Text';
import { ThemeScope } from './theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  message?: string;
  /** Called when the user taps the scrim, drags the sheet down or presses the back button. */
  onClose(): void;
  /** Called once the sheet is gone. iOS presents no other modal or system picker before that. */
  onDismissed?(): void;
  /** Stacked buttons, which stay visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetContent({
  isVisible,
  title,
  illustration,
  message,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);

  useEffect(() => {
    const timing = isVisible
      ? { duration: SHEET_DURATION_MS, easing: Easing.out(Easing.cubic) }
      : { duration: FADE_DURATION_MS };
    progress.set(withTiming(isVisible ? 1 : 0, timing));
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, { duration: SHEET_DURATION_MS }));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + 16 }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="flex-1 bg-scrim outline-none"
        />
      </Animated.View>
      <Animated.View
        style={[styles.panel, panelStyle, { pointerEvents: isVisible ? 'auto' : 'none' }]}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
      >
        <View
          className="shrink rounded-t-sheet border border-b-0 border-border bg-background"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="h-8 items-center pt-2.5">
              <View className="h-1 w-10 rounded-pill bg-borderStrong opacity-50" />
            </View>
          </GestureDetector>
          <ScrollView tabIndex={0} bounces={false} keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-5 pb-2">
              <View className="items-center gap-2">
                {illustration && <View className="pb-1">{illustration}</View>}
                <Text role="heading" variant="heading" className="w-full text-center">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text color="textMuted" className="w-full text-center">
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </View>
          </ScrollView>
          {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A modal panel that slides up from the bottom over a scrim. */
export function Sheet(props: SheetProps): ReactElement {
  const { isVisible, title, onClose, onDismissed } = props;
  const [isPresented, setIsPresented] = useState(false);
  if (isVisible && !isPresented) setIsPresented(true);

  const endPresentation = useEffectEvent(() => {
    setIsPresented(false);
    // Only iOS dismisses a modal asynchronously, and only iOS reports it through `onDismiss`.
    if (Platform.OS !== 'ios') onDismissed?.();
  });
  useEffect(() => {
    if (!isPresented) return undefined;
    if (isVisible) return Keyboard.dismiss();
    const timer = setTimeout(endPresentation, FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onDismissed : undefined}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <SheetContent {...props} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
});
