import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { RADII } from '@/ui/tokens';

import { GiftBow } from './Gift';
import { GIFT_SHADING, type RevealStyle } from './revealStyles';
import { CROSS_FADE_DURATION_MS, OPENING } from './timeline';

/** How far the bow stands out above the card. */
export const BOW_OVERHANG = 30;

const FLIP_TIMING = { duration: OPENING.flipDuration, easing: Easing.bezier(0.4, 0.1, 0.25, 1) };
const FADE_TIMING = { duration: CROSS_FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };

function CardBack({ style: { gift } }: { style: RevealStyle }): ReactNode {
  const ribbonStyle = { backgroundColor: gift.ribbon[0] };
  return (
    <LinearGradient colors={gift.box} style={styles.back}>
      <View className="absolute h-full w-10" style={ribbonStyle} />
      <View className="absolute h-10 w-full" style={ribbonStyle} />
    </LinearGradient>
  );
}

/** A card that rises out of the gift, back first, and flips to show `children`. */
export function FlipCard({
  style,
  children,
}: {
  style: RevealStyle;
  children: ReactNode;
}): ReactNode {
  const isMotionReduced = useReducedMotion();
  const flip = useSharedValue(0);
  useEffect(() => {
    flip.set(
      isMotionReduced
        ? withTiming(1, FADE_TIMING)
        : withDelay(OPENING.flipStart, withTiming(1, FLIP_TIMING)),
    );
  }, [flip, isMotionReduced]);

  const cardStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: flip.get() };
    // At the midpoint the card is edge-on, so the angle can jump from 90 to -90 unseen.
    const degrees = flip.get() * 180 - (flip.get() < 0.5 ? 0 : 180);
    return {
      opacity: interpolate(flip.get(), [0, 0.04], [0, 1], 'clamp'),
      transform: [
        { perspective: 1200 },
        { translateY: interpolate(flip.get(), [0, 0.3, 0.65, 1], [30, -40, -44, 0]) },
        { scale: interpolate(flip.get(), [0, 0.5, 1], [0.2, 0.72, 1]) },
        { rotateY: `${degrees}deg` },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({
    opacity: flip.get() < 0.5 && !isMotionReduced ? 1 : 0,
  }));

  const { background, edge, accent } = style.card;
  return (
    // Without a native parent, iOS clips the half of a rotated view that is behind the scenery.
    <View collapsable={false} className="flex-1 items-center justify-center">
      <Animated.View
        style={[styles.card, { backgroundColor: background, borderColor: edge }, cardStyle]}
      >
        {children}
        <View style={[styles.border, { borderColor: accent }]} />
        <Animated.View style={[styles.overlay, backStyle]}>
          <CardBack style={style} />
        </Animated.View>
        <View aria-hidden style={styles.bow}>
          <Svg width={90} height={60} viewBox="40 18 120 80">
            <GiftBow wrap={style.gift} />
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    padding: 8,
    borderWidth: 1.5,
    borderRadius: RADII.sheet,
    boxShadow: `0 10px 20px ${GIFT_SHADING.shadow}40`,
  },
  border: {
    position: 'absolute',
    inset: 6,
    borderWidth: 1,
    borderRadius: RADII.sheet - 7,
    opacity: 0.4,
    pointerEvents: 'none',
  },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  back: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sheet },
  bow: { position: 'absolute', top: -BOW_OVERHANG, alignSelf: 'center', pointerEvents: 'none' },
});
