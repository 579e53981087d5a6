import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import type { KeyframeAnimation } from './Motion';

/** Holds the first keyframe for `delayMs`, then plays `keyframes` once. */
export function createEntrance(
  keyframes: CSSAnimationKeyframes,
  delayMs: number,
): KeyframeAnimation {
  return {
    animationName: keyframes,
    animationDuration: 320,
    animationDelay: delayMs,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  };
}

export const RISE_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

export const POP_KEYFRAMES: CSSAnimationKeyframes = {
  '0%': { opacity: 0, transform: [{ scale: 0.5 }] },
  '60%': { opacity: 1, transform: [{ scale: 1.08 }] },
  '100%': { opacity: 1, transform: [{ scale: 1 }] },
};
