import { useCallback, useMemo, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { OpenMethod } from '@/hooks/useReveal';
import { playSelectionHaptic, playTapHaptic } from '@/ui/haptics';

import { CROSS_FADE_DURATION_MS, HOLD_DURATION_MS, OPENING } from './timeline';

/** How far the finger may drift during the hold. The platform default is 10. */
const MAX_DRIFT_DISTANCE = 96;
const HAPTIC_TICK_COUNT = 12;
/** Also runs with Reduce Motion, where the same values drive the ring and the cross-fade. */
const LINEAR_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const PRESSURE_SPRING = { damping: 11, stiffness: 260, mass: 0.7 };

export type HoldStatus = 'idle' | 'holding' | 'releasedEarly';

export interface HoldValues {
  /** From 0 to 1 over the hold. */
  progress: SharedValue<number>;
  /** Springs to 1 while a finger is down, and back to 0. */
  pressure: SharedValue<number>;
  /** From 0 to 1, linearly, once the gift opens. */
  burst: SharedValue<number>;
}

interface GiftHold extends HoldValues {
  gesture: LongPressGesture;
  status: HoldStatus;
  openWithoutHold(): void;
}

/** Tracks the press-and-hold on the UI thread. React renders only when `status` changes. */
export function useGiftHold(isEnabled: boolean, onOpen: (method: OpenMethod) => void): GiftHold {
  const [status, setStatus] = useState<HoldStatus>('idle');
  const progress = useSharedValue(0);
  const pressure = useSharedValue(0);
  const burst = useSharedValue(0);
  const isHolding = useSharedValue(false);
  const burstDuration = useReducedMotion() ? CROSS_FADE_DURATION_MS : OPENING.burstEnd;

  // A worklet, so that the lid flies off without waiting for React to render the card.
  const startBurst = useCallback(() => {
    'worklet';
    burst.set(withTiming(1, { ...LINEAR_TIMING, duration: burstDuration }));
  }, [burst, burstDuration]);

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
          progress.set(withTiming(1, { ...LINEAR_TIMING, duration: HOLD_DURATION_MS }));
          scheduleOnRN(setStatus, 'holding');
        })
        .onStart(() => {
          isHolding.set(false);
          pressure.set(withSpring(0, PRESSURE_SPRING));
          startBurst();
          scheduleOnRN(onOpen, 'hold');
        })
        .onFinalize(() => {
          if (!isHolding.get()) return;
          isHolding.set(false);
          pressure.set(withSpring(0, PRESSURE_SPRING));
          progress.set(withTiming(0, { duration: 320, easing: Easing.out(Easing.cubic) }));
          scheduleOnRN(setStatus, 'releasedEarly');
        }),
    [isEnabled, onOpen, startBurst, isHolding, pressure, progress],
  );

  // The exponent shortens the interval between ticks as the hold goes on.
  useAnimatedReaction(
    () => Math.ceil(progress.get() ** 1.7 * HAPTIC_TICK_COUNT),
    (tick, previousTick) => {
      if (tick <= (previousTick ?? 0)) return;
      scheduleOnRN(tick > HAPTIC_TICK_COUNT / 2 ? playTapHaptic : playSelectionHaptic);
    },
  );

  function openWithoutHold(): void {
    if (!isEnabled) return;
    startBurst();
    onOpen('accessibilityAction');
  }

  return { gesture, status, progress, pressure, burst, openWithoutHold };
}
