import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { GiftBox, GiftCanvas, GiftLid } from './Gift';
import { GlowDisc } from './Glow';
import { HoldRing } from './HoldRing';
import { FLOAT_ANIMATION } from './loopAnimation';
import { Motion } from './Motion';
import type { RevealStyle } from './revealStyles';
import { createIndexes } from './sampling';
import type { HoldValues } from './useGiftHold';

const RAY_COUNT = 14;

function Rays({ size, color }: { size: number; color: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={100}>
          <Stop offset={0} stopColor={color} stopOpacity={0.9} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {createIndexes(RAY_COUNT).map((index) => (
        <Path
          key={index}
          d={index % 2 === 0 ? 'M0 0L-13-99H13Z' : 'M0 0L-6-99H6Z'}
          transform={`rotate(${(index * 360) / RAY_COUNT})`}
          fill={`url(#${gradientId})`}
        />
      ))}
    </Svg>
  );
}

interface OpeningGiftProps extends HoldValues {
  style: RevealStyle;
  size: number;
}

/** The gift in its ring: it shakes with `progress` and comes apart with `burst`. */
export const OpeningGift = memo(function OpeningGift({
  style,
  size,
  progress,
  pressure,
  burst,
}: OpeningGiftProps): ReactNode {
  const giftSize = size * 0.64;
  const motion = useReducedMotion() ? 0 : 1;
  /** Oscillates with a frequency and an amplitude that both grow with `progress`. */
  const shake = useDerivedValue(() => {
    const cycleCount = 4 * progress.get() + 8 * progress.get() ** 2;
    return (
      Math.sin(cycleCount * 2 * Math.PI) * (0.15 + 0.85 * progress.get()) * pressure.get() * motion
    );
  });
  const flight = useDerivedValue(() => (1 - (1 - burst.get()) ** 3) * motion);

  const lightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.15, 1], [progress.get() ** 2 * 0.8, 1, 0]) * motion,
    transform: [
      { scale: 0.7 + 0.35 * progress.get() + 0.7 * flight.get() },
      { rotate: `${progress.get() * 24 + flight.get() * 20}deg` },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.45], [1, 0], 'clamp'),
    transform: [{ scale: 1 + 0.6 * flight.get() }],
  }));
  const giftStyle = useAnimatedStyle(() => {
    const compression = pressure.get() * (0.05 + 0.07 * progress.get()) * motion;
    return {
      transform: [
        { translateX: shake.get() * 4 },
        { translateY: compression * giftSize * 0.4 },
        { rotate: `${shake.get() * 8}deg` },
        { scaleX: 1 + compression * 0.35 },
        { scaleY: 1 - compression },
      ],
    };
  });
  const boxStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0.45, 0.8], [1, 0], 'clamp'),
    transform: [{ translateY: burst.get() ** 2 * giftSize * 0.9 * motion }],
  }));
  const lidStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0.45, 0.8], [1, 0], 'clamp'),
    transform: [
      { translateX: flight.get() * giftSize * 0.5 },
      { translateY: -Math.abs(shake.get()) * progress.get() * 12 - flight.get() * giftSize * 1.7 },
      { rotate: `${shake.get() * -4 + flight.get() * 48}deg` },
    ],
  }));
  const haloStyle = useAnimatedStyle(() => ({ opacity: 1 - burst.get() }));

  return (
    <View aria-hidden style={[styles.center, { width: size, height: size }]}>
      <Animated.View style={[styles.layer, haloStyle]}>
        <GlowDisc size={size} color={style.glow} opacity={0.42} />
      </Animated.View>
      <Animated.View style={[styles.layer, lightStyle]}>
        <Rays size={size * 1.3} color={style.glow} />
      </Animated.View>
      <Animated.View style={[styles.layer, ringStyle]}>
        <HoldRing progress={progress} size={size} color={style.glow} />
      </Animated.View>
      <Motion animation={FLOAT_ANIMATION} style={{ marginTop: -giftSize * 0.06 }}>
        <Animated.View testID="giftBody" style={giftStyle}>
          <Animated.View style={boxStyle}>
            <GiftCanvas size={giftSize}>
              <GiftBox wrap={style.gift} />
            </GiftCanvas>
          </Animated.View>
          <Animated.View style={[styles.layer, lidStyle]}>
            <GiftCanvas size={giftSize}>
              <GiftLid wrap={style.gift} />
            </GiftCanvas>
          </Animated.View>
        </Animated.View>
      </Motion>
    </View>
  );
});

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
