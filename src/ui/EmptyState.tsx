import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { usePalette } from './theme';
import { type Tone, TONES } from './tokens';
import { useIsCompact } from './useIsCompact';

interface IconIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** An icon in a halo with sparkles, for states that have no drawing of their own. */
export function IconIllustration({ icon, tone = 'accent' }: IconIllustrationProps): ReactElement {
  const { foreground, tint } = TONES[tone];
  const backgroundColor = usePalette()[tint];
  const size = useIsCompact() ? 104 : 144;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0 rounded-pill opacity-50" style={{ backgroundColor }} />
      <IconCircle icon={icon} tone={tone} size={size * 0.75} />
      <View className="absolute right-0 top-0 opacity-70">
        <Icon name="sparkles" size={22} color={foreground} />
      </View>
      <View className="absolute bottom-3 left-1 opacity-50">
        <Icon name="star" size={12} color={foreground} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Actions, if the screen's footer does not hold them. */
  children?: ReactNode;
}

/** An empty, finished or failed state, centered in the space that is left. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 py-4">
      {illustration}
      <View aria-live="polite" className="w-full max-w-[330px] gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
