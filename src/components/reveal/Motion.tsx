import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { LoopAnimation } from './loopAnimation';

interface MotionProps {
  animation: LoopAnimation;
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
