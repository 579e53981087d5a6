import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { playTapHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './tokens';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5';

interface RowProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** Truncates a subtitle whose full text is available elsewhere. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron if the row is pressable. */
  trailing?: ReactNode;
  onPress?(): void;
  playHaptic?(): void;
}

export function Row({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textMuted',
  subtitleLineCount,
  leading,
  onPress,
  playHaptic = playTapHaptic,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />,
  ...props
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      className={`${ROW_CLASS_NAME} active:bg-surfaceMuted`}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      {...props}
    >
      {content}
    </Pressable>
  );
}
