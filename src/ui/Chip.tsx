import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { type Tone, TONES } from './tokens';

export interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[tone];
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1.5 rounded-card px-2.5 py-[5px]"
      style={{ backgroundColor: palette[tint] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="chip" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
