import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { SHAPE_SIZE, SHAPES, type ShapeName } from './shapes';

interface ShapePathProps {
  shape: ShapeName;
  color: string;
  centerX: number;
  centerY: number;
  size: number;
  opacity?: number;
}

export function ShapePath({
  shape,
  color,
  centerX,
  centerY,
  size,
  opacity,
}: ShapePathProps): ReactNode {
  const { path, strokeWidth } = SHAPES[shape];
  const paint = strokeWidth
    ? { fill: 'none', stroke: color, strokeWidth, strokeOpacity: opacity }
    : { fill: color, fillOpacity: opacity };
  return (
    <Path
      d={path}
      transform={`translate(${centerX} ${centerY}) scale(${size / SHAPE_SIZE})`}
      strokeLinecap="round"
      {...paint}
    />
  );
}
