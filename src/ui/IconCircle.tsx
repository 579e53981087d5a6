import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette } from './theme';
import { type Tone, TONES } from './tokens';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[tone];
  return (
    <View
      className="items-center justify-center rounded-pill"
      style={{ width: size, height: size, backgroundColor: palette[tint] }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}
