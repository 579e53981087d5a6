import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';

import { createEntrance, RISE_KEYFRAMES } from './entranceAnimation';
import { Motion } from './Motion';
import type { RevealStyle } from './revealStyles';

interface RevealFooterProps {
  colors: RevealStyle['button'];
  label: string;
  icon: IconName;
  entranceDelayMs?: number;
  onPress(): void;
}

/** The main button over scenery, in colors that stand out from the style's ground. */
export function RevealFooter({
  colors,
  label,
  icon,
  entranceDelayMs = 300,
  onPress,
}: RevealFooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Motion
      animation={createEntrance(RISE_KEYFRAMES, entranceDelayMs)}
      style={{ paddingTop: 16, paddingBottom: bottom + 12 }}
    >
      <PressableScale
        aria-label={label}
        onPress={onPress}
        containerClassName="w-full max-w-[380px] self-center"
        className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-pill px-5 py-2"
        style={{ backgroundColor: colors.background }}
      >
        <Icon name={icon} size={19} style={{ color: colors.text }} />
        <Text variant="button" className="shrink text-center" style={{ color: colors.text }}>
          {label}
        </Text>
      </PressableScale>
    </Motion>
  );
}
