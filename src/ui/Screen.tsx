import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { FlatList, type FlatListProps, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFooterHeight } from './footerHeight';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SCREEN_MARGIN } from './tokens';

const FOOTER_MIN_BOTTOM_PADDING = 12;
/** Room below a focused input for its error message. */
const FOCUSED_INPUT_CLEARANCE = 56;
const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: 8,
  paddingBottom: 16,
};

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** A bar with the back button and a centered title. */
export function ScreenHeader({ title, trailing }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2" style={{ paddingTop: top + 8 }}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Text role="heading" variant="barTitle" numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}

function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isFocused) useFooterHeight.setState(height);
  }, [isFocused, height]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View
        className="gap-2.5 bg-background px-5"
        style={
          children
            ? { paddingTop: 10, paddingBottom: bottom + FOOTER_MIN_BOTTOM_PADDING }
            : { height: bottom }
        }
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface ScreenProps {
  /** Usually a `ScreenHeader`. It is responsible for the top safe area. */
  header: ReactNode;
  /** The main action. It stays above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  /** Usually a `ScreenScroll` or a `ScreenList`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1">{children}</View>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  const footerHeight = useFooterHeight();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

function renderKeyboardScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScrollView {...props} />;
}

/** Scrolling content inside the screen margins, with a gap between its children. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardScrollView contentContainerStyle={CONTENT_STYLE}>
      <View className="grow gap-5">{children}</View>
    </KeyboardScrollView>
  );
}

/** A virtualized list inside the screen margins. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactElement {
  return (
    <FlatList
      renderScrollComponent={renderKeyboardScrollView}
      contentContainerStyle={[CONTENT_STYLE, contentContainerStyle]}
      // Clipping detaches a focused input on Android, which closes the keyboard.
      removeClippedSubviews={false}
      windowSize={5}
      {...props}
    />
  );
}
