import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { type Tone, TONES } from './tokens';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

/** An inline message on a tint. */
export function Notice({
  icon,
  tone = 'neutral',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className="gap-3 rounded-card px-4 py-3"
      style={{ backgroundColor: palette[tint] }}
    >
      <View className="flex-row gap-3">
        <Icon name={icon} color={foreground} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="secondary" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A quiet line of small print with an icon. */
export function Footnote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={17} color="textMuted" />
      <Text variant="secondary" color="textMuted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
