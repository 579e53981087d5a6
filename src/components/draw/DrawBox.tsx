import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { GiftBox, GiftCanvas, GiftLid } from '@/components/reveal/Gift';
import type { GiftWrap } from '@/components/reveal/revealStyles';

import { getProgress, TIMELINE } from './drawTimeline';

interface DrawBoxProps {
  wrap: GiftWrap;
  size: number;
  elapsedMs: SharedValue<number>;
  /** Oscillates between -1 and 1 while the box shakes. */
  shake: SharedValue<number>;
  completion: SharedValue<number>;
}

/** The gift that opens for the name tags, closes, shakes, and hops once names are drawn. */
export function DrawBox({ wrap, size, elapsedMs, shake, completion }: DrawBoxProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  const giftStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return {};
    const [closeStartMs, closeEndMs] = TIMELINE.closeLid;
    const squash = interpolate(
      elapsedMs.get(),
      [closeStartMs + 100, closeEndMs, closeEndMs + 160],
      [0, 0.1, 0],
      'clamp',
    );
    const hop = Math.sin(Math.PI * completion.get());
    return {
      transform: [
        { translateY: size * (squash * 0.4 - hop * 0.14) },
        { rotate: `${shake.get() * 8}deg` },
        { scaleX: 1 + squash },
        { scaleY: 1 - squash + hop * 0.06 },
      ],
    };
  });
  const lidStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return {};
    const opening = 1 - (1 - getProgress(elapsedMs.get(), TIMELINE.openLid)) ** 3;
    const lift = opening - getProgress(elapsedMs.get(), TIMELINE.closeLid) ** 2;
    return {
      transform: [
        { translateX: lift * size * 0.2 },
        { translateY: -lift * size * 0.2 },
        { rotate: `${lift * 40}deg` },
        { scale: 1 - lift * 0.14 },
      ],
    };
  });

  return (
    <Animated.View style={giftStyle}>
      <GiftCanvas size={size}>
        <GiftBox wrap={wrap} />
      </GiftCanvas>
      <Animated.View style={[StyleSheet.absoluteFill, lidStyle]}>
        <GiftCanvas size={size}>
          <GiftLid wrap={wrap} />
        </GiftCanvas>
      </Animated.View>
    </Animated.View>
  );
}
