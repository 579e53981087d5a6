import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useFooterHeight } from './footerHeight';
import { Icon } from './Icon';
import { FADE_IN } from './motion';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { SCREEN_MARGIN } from './tokens';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

const useToast = create<Toast | null>(() => null);

/** Shows `toast` above the focused screen's footer, replacing the current one. */
export function showToast(toast: Toast): void {
  useToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

/** Renders the toast of `showToast`. Mounted once, at the root. */
export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const footerHeight = useFooterHeight();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    const isLong = toast.action !== undefined || toast.isError;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.container,
        { bottom: footerHeight + 8, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Animated.View key={message} entering={FADE_IN}>
        <View
          role="alert"
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-card bg-inverse px-4"
        >
          {isError && <Icon name="alert-circle" color="inverseAccent" />}
          <Text variant="secondaryStrong" color="onInverse" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <PressableScale
              className="min-h-11 min-w-11 justify-center pl-2"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="bodyStrong" color="inverseAccent">
                {action.label}
              </Text>
            </PressableScale>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
