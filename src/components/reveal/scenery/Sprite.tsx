import { createContext, use, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import type { KeyframeAnimation } from '../Motion';
import type { Frame } from './layers';

/** True: each sprite is a view of its own. False: all sprites are groups of one parent `Svg`. */
export const IsAnimatedContext = createContext(false);
export const PlayStateContext = createContext<'running' | 'paused'>('running');

interface SpriteProps extends Frame {
  animation?: KeyframeAnimation;
  /** SVG elements, in coordinates relative to the sprite's top left corner. */
  children: ReactNode;
}

/** A drawing that is rasterized once and then moved only by transform and opacity. */
export function Sprite({ x, y, width, height, animation, children }: SpriteProps): ReactNode {
  if (!use(IsAnimatedContext)) return <G transform={`translate(${x} ${y})`}>{children}</G>;
  const animationPlayState = use(PlayStateContext);
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: x, top: y, width, height },
        animation && { ...animation, animationPlayState },
      ]}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </Animated.View>
  );
}
