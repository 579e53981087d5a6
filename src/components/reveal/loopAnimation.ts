import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import type { KeyframeAnimation } from './Motion';

/** Repeats `keyframes` at constant speed, starting at the fraction `phase` of the cycle. */
export function createLoop(
  keyframes: CSSAnimationKeyframes,
  durationMs: number,
  phase = 0,
): KeyframeAnimation {
  return {
    animationName: keyframes,
    animationDuration: Math.round(durationMs),
    animationDelay: -Math.round(durationMs * phase),
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

/** Eases back and forth through `keyframes`. `durationMs` is the time for one direction. */
export function createOscillation(
  keyframes: CSSAnimationKeyframes,
  durationMs: number,
  phase = 0,
): KeyframeAnimation {
  return {
    ...createLoop(keyframes, durationMs, phase * 2),
    animationDirection: 'alternate',
    animationTimingFunction: 'ease-in-out',
  };
}

export const FLOAT_ANIMATION = createOscillation(
  {
    from: { transform: [{ translateY: 4 }, { rotate: '-1.5deg' }] },
    to: { transform: [{ translateY: -5 }, { rotate: '1.5deg' }] },
  },
  2200,
);

export const TWINKLE_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0.2, transform: [{ scale: 0.55 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};
