import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { createOscillation, TWINKLE_KEYFRAMES } from './loopAnimation';
import { Motion } from './Motion';
import { ShapePath } from './ShapePath';

interface SparklesProps {
  /** `x`, `y` and `size` are fractions of the parent's size. */
  sparkles: readonly { x: number; y: number; size: number; color: string }[];
  /** The parent's width and height. */
  size: number;
}

export function Sparkles({ sparkles, size }: SparklesProps): ReactNode {
  return sparkles.map((sparkle, index) => (
    <Motion
      key={index}
      animation={createOscillation(TWINKLE_KEYFRAMES, 1500, index * 0.27)}
      style={{ position: 'absolute', left: sparkle.x * size, top: sparkle.y * size }}
    >
      <Svg width={sparkle.size * size} height={sparkle.size * size} viewBox="0 0 20 20">
        <ShapePath shape="sparkle" color={sparkle.color} centerX={10} centerY={10} size={20} />
      </Svg>
    </Motion>
  ));
}
