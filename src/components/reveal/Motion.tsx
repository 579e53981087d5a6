import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

/** Style properties of a Reanimated CSS animation, which runs without any JavaScript a frame. */
export interface KeyframeAnimation {
  animationName: CSSAnimationKeyframes;
  animationDuration: number;
  animationDelay: number;
  animationTimingFunction: 'linear' | 'ease-out' | 'ease-in-out';
  animationIterationCount?: 'infinite';
  animationFillMode?: 'backwards';
  animationDirection?: 'alternate';
}

interface MotionProps {
  animation: KeyframeAnimation;
  style?: ViewStyle;
  children?: ReactNode;
}

/** A view that plays a keyframe `animation`, or stands still with Reduce Motion. */
export function Motion({ animation, style, children }: MotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, isMotionReduced ? null : animation]}>{children}</Animated.View>
  );
}
