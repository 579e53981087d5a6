import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Gift } from '@/components/reveal/Gift';
import { Glow } from '@/components/reveal/Glow';
import { FLOAT_ANIMATION } from '@/components/reveal/loopAnimation';
import { Motion } from '@/components/reveal/Motion';
import { REVEAL_STYLES } from '@/components/reveal/revealStyles';
import type { Participant, RevealStyleId } from '@/lib/domain/types';

import { DrawBox } from './DrawBox';
import { getRingPoint, getSlotAngle, TIMELINE, TIMELINE_DURATION_MS } from './drawTimeline';
import { NameTag, type SlotProps, TAG_WIDTH } from './NameTag';

const MAX_SLOT_COUNT = 9;
const MAX_RING_RADIUS = 150;
const COMPLETION_SPRING = { damping: 13, stiffness: 110, mass: 1 };
const CROSS_FADE = { duration: 400, reduceMotion: ReduceMotion.Never };
const SHAKE_TIMING = { duration: 110, easing: Easing.inOut(Easing.quad) };

/** One of the identical small gifts that replace the name tags. */
function SlotGift({
  styleId,
  index,
  slotCount,
  ringRadius,
  completion,
}: SlotProps & { styleId: RevealStyleId }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const style = useAnimatedStyle(() => {
    const travel = isMotionReduced ? 1 : completion.get();
    const { x, y } = getRingPoint(getSlotAngle(index, slotCount) - (1 - travel) * 0.9);
    return {
      opacity: Math.min(1, completion.get()),
      transform: [
        { translateX: x * ringRadius * travel * 0.96 },
        { translateY: y * ringRadius * travel * 0.96 },
        { rotate: `${x * 14 - (1 - travel) * 120}deg` },
        { scale: 0.3 + 0.7 * travel },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, style]}>
      <Motion animation={{ ...FLOAT_ANIMATION, animationDelay: -700 * index }}>
        <Gift styleId={styleId} size={ringRadius * 0.44} />
      </Motion>
    </Animated.View>
  );
}

interface DrawAnimationProps {
  participants: readonly Participant[];
  styleId: RevealStyleId;
  isComplete: boolean;
}

/**
 * Name tags swirl into the gift, which shakes until `isComplete` and then releases small gifts.
 * With Reduce Motion the tags stand still and cross-fade to the gifts. Decorative.
 */
export const DrawAnimation = memo(function DrawAnimation({
  participants,
  styleId,
  isComplete,
}: DrawAnimationProps): ReactElement {
  const { gift, glow } = REVEAL_STYLES[styleId];
  const isMotionReduced = useReducedMotion();
  const [ringRadius, setRingRadius] = useState(0);
  const elapsedMs = useSharedValue(isMotionReduced ? TIMELINE.appear[1] : 0);
  const shake = useSharedValue(0);
  const completion = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    elapsedMs.set(
      withTiming(TIMELINE_DURATION_MS, { duration: TIMELINE_DURATION_MS, easing: Easing.linear }),
    );
    const oscillation = withSequence(withTiming(1, SHAKE_TIMING), withTiming(-1, SHAKE_TIMING));
    shake.set(withDelay(TIMELINE.shake[0], withRepeat(oscillation, -1)));
  }, [isMotionReduced, elapsedMs, shake]);

  useEffect(() => {
    if (!isComplete) return;
    shake.set(withTiming(0, SHAKE_TIMING));
    completion.set(isMotionReduced ? withTiming(1, CROSS_FADE) : withSpring(1, COMPLETION_SPRING));
  }, [isComplete, isMotionReduced, shake, completion]);

  const glowStyle = useAnimatedStyle(() => ({
    opacity: 0.3 + (0.3 * elapsedMs.get()) / TIMELINE_DURATION_MS + 0.3 * completion.get(),
  }));

  const slots = participants.slice(0, MAX_SLOT_COUNT);
  const slotProps = { slotCount: slots.length, ringRadius, completion };
  const glowRadius = ringRadius * 1.25;
  return (
    <View
      aria-hidden
      className="min-h-[220px] flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) => {
        const diameter = Math.min(layout.width, layout.height) - TAG_WIDTH;
        setRingRadius(Math.max(0, Math.min(MAX_RING_RADIUS, diameter / 2)));
      }}
    >
      {ringRadius > 0 && (
        <>
          <Animated.View style={[styles.layer, glowStyle]}>
            <Svg width={2 * glowRadius} height={2 * glowRadius}>
              <Glow
                centerX={glowRadius}
                centerY={glowRadius}
                radius={glowRadius}
                color={glow}
                opacity={0.7}
              />
            </Svg>
          </Animated.View>
          {slots.map(({ id }, index) => (
            <SlotGift key={id} styleId={styleId} index={index} {...slotProps} />
          ))}
          {slots.map((participant, index) => (
            <NameTag
              key={participant.id}
              participant={participant}
              index={index}
              elapsedMs={elapsedMs}
              {...slotProps}
            />
          ))}
          <DrawBox
            wrap={gift}
            size={ringRadius * 1.2}
            elapsedMs={elapsedMs}
            shake={shake}
            completion={completion}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
