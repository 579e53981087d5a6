import { useMemo, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic, playTapHaptic } from '@/ui/haptics';

import { HOLD_DURATION_MS } from './timeline';

/** How far the finger may drift during the hold. The platform default is 10. */
const MAX_DRIFT_DISTANCE = 96;
const HAPTIC_TICK_COUNT = 12;
const PRESSURE_SPRING = { damping: 11, stiffness: 260, mass: 0.7 };

export type HoldStatus = 'idle' | 'holding' | 'releasedEarly';

export interface HoldValues {
  /** From 0 to 1 over the hold. */
  progress: SharedValue<number>;
  /** Springs to 1 while a finger is down, and back to 0. */
  pressure: SharedValue<number>;
}

interface GiftHold extends HoldValues {
  gesture: LongPressGesture;
  status: HoldStatus;
}

/** Tracks the press-and-hold on the UI thread. React renders only when `status` changes. */
export function useGiftHold(isEnabled: boolean, onComplete: () => void): GiftHold {
  const [status, setStatus] = useState<HoldStatus>('idle');
  const progress = useSharedValue(0);
  const pressure = useSharedValue(0);
  const isHolding = useSharedValue(false);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('giftHold')
        .enabled(isEnabled)
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(MAX_DRIFT_DISTANCE)
        .shouldCancelWhenOutside(false)
        .onBegin(() => {
          isHolding.set(true);
          pressure.set(withSpring(1, PRESSURE_SPRING));
          // The ring is the only sign of progress, so it also fills with Reduce Motion.
          const reduceMotion = ReduceMotion.Never;
          progress.set(
            withTiming(1, { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion }),
          );
          scheduleOnRN(setStatus, 'holding');
        })
        .onStart(() => {
          isHolding.set(false);
          pressure.set(withSpring(0, PRESSURE_SPRING));
          scheduleOnRN(onComplete);
        })
        .onFinalize(() => {
          if (!isHolding.get()) return;
          isHolding.set(false);
          pressure.set(withSpring(0, PRESSURE_SPRING));
          progress.set(withTiming(0, { duration: 320, easing: Easing.out(Easing.cubic) }));
          scheduleOnRN(setStatus, 'releasedEarly');
        }),
    [isEnabled, onComplete, isHolding, pressure, progress],
  );

  // The exponent shortens the interval between ticks as the hold goes on.
  useAnimatedReaction(
    () => Math.ceil(progress.get() ** 1.7 * HAPTIC_TICK_COUNT),
    (tick, previousTick) => {
      if (tick <= (previousTick ?? 0)) return;
      scheduleOnRN(tick > HAPTIC_TICK_COUNT / 2 ? playTapHaptic : playSelectionHaptic);
    },
  );

  return { gesture, status, progress, pressure };
}
