import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { usePalette } from './theme';
import { type ColorName, TEXT_STYLES } from './tokens';

type TextVariant = keyof typeof TEXT_STYLES;

/** As in the system's own type scale, large text grows less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.5,
  barTitle: 1.5,
};
export const MAX_FONT_SCALE = 2;

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
}
