import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Glow } from './Glow';
import { GIFT_SHADING } from './revealStyles';

const STROKE_WIDTH = 6;
/** The margin around the ring, which holds the glow of its leading end. */
const HEAD_RADIUS = 18;

interface HoldRingProps {
  progress: SharedValue<number>;
  size: number;
  color: string;
}

/** A semicircle that rotates into a window over one half of the ring. */
function HalfRing({
  progress,
  size,
  color,
  side,
}: HoldRingProps & { side: 'right' | 'left' }): ReactNode {
  const center = size / 2;
  const radius = center - HEAD_RADIUS;
  const startDegrees = side === 'right' ? 0 : 180;
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: progress.get() * 360 > startDegrees ? 1 : 0,
    transform: [{ rotate: `${clamp(progress.get() * 360, startDegrees, startDegrees + 180)}deg` }],
  }));
  return (
    <View style={[styles.window, { [side]: 0, width: center, height: size }]}>
      <Animated.View
        style={[styles.layer, { [side]: 0, width: size, height: size }, rotationStyle]}
      >
        <Svg width={size} height={size}>
          <Path
            d={`M${center} ${HEAD_RADIUS}a${radius} ${radius} 0 0 0 0 ${radius * 2}`}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

/** A circular progress indicator that animates by rotation alone, so its paths are never redrawn. */
export function HoldRing(props: HoldRingProps): ReactNode {
  const { progress, size, color } = props;
  const radius = size / 2 - HEAD_RADIUS;
  const headStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }, { translateY: -radius }],
  }));
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={color}
          strokeOpacity={0.22}
          strokeWidth={STROKE_WIDTH}
        />
        <Circle cx={size / 2} cy={HEAD_RADIUS} r={STROKE_WIDTH / 2} fill={color} />
      </Svg>
      <HalfRing {...props} side="right" />
      <HalfRing {...props} side="left" />
      <Animated.View
        testID="holdRingHead"
        style={[styles.layer, { left: radius, top: radius }, headStyle]}
      >
        <Svg width={HEAD_RADIUS * 2} height={HEAD_RADIUS * 2}>
          <Glow
            centerX={HEAD_RADIUS}
            centerY={HEAD_RADIUS}
            radius={HEAD_RADIUS}
            color={color}
            opacity={0.9}
          />
          <Circle cx={HEAD_RADIUS} cy={HEAD_RADIUS} r={5} fill={GIFT_SHADING.highlight} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0 },
});
