import type { CSSAnimationKeyframes } from 'react-native-reanimated';

/** Style properties of a Reanimated CSS animation, which runs without any JavaScript a frame. */
export interface LoopAnimation {
  animationName: CSSAnimationKeyframes;
  animationDuration: number;
  animationDelay: number;
  animationIterationCount: 'infinite';
  animationTimingFunction: 'linear' | 'ease-in-out';
  animationDirection?: 'alternate';
}

/** Repeats `keyframes` at constant speed, starting at the fraction `phase` of the cycle. */
export function createLoop(
  keyframes: CSSAnimationKeyframes,
  durationMs: number,
  phase = 0,
): LoopAnimation {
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
): LoopAnimation {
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
