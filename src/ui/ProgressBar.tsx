import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SHEET_DURATION_MS } from './motion';
import { usePalette } from './theme';
import { type ColorName, RADII } from './tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const backgroundColor = usePalette()[color];
  const percentage = max === 0 ? 0 : (100 * value) / max;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: SHEET_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-1.5 overflow-hidden rounded-pill bg-border"
    >
      <Animated.View style={[{ flex: 1, borderRadius: RADII.pill, backgroundColor }, fillStyle]} />
    </View>
  );
}
