import { useId, type ReactNode } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Glow } from '../Glow';
import { createLoop, createOscillation } from '../loopAnimation';
import { createIndexes, getCyclicItem, sampleRange } from '../sampling';
import { ShapePath } from '../ShapePath';
import type { LayerProps } from './layers';
import { Sprite } from './Sprite';

/** `x` is a fraction of the open area's width. On a screen they clear the close button and title. */
const BAUBLE_POSITIONS = {
  screen: [
    { x: 0.3, length: 62, radius: 13 },
    { x: 0.62, length: 48, radius: 10 },
    { x: 0.76, length: 76, radius: 17 },
    { x: 0.91, length: 118, radius: 22 },
  ],
  banner: [
    { x: 0.42, length: 56, radius: 13 },
    { x: 0.8, length: 74, radius: 19 },
  ],
};

const SWING_KEYFRAMES = {
  from: { transform: [{ rotate: '-3deg' }] },
  to: { transform: [{ rotate: '3deg' }] },
};

export function Baubles({ layer, layout }: LayerProps<'baubles'>): ReactNode {
  const idPrefix = useId();
  const { openArea, scale } = layout;
  return BAUBLE_POSITIONS[layout.variant].map((position, index) => {
    const [lightColor, darkColor] = getCyclicItem(layer.colors, index);
    const radius = position.radius * scale;
    const length = position.length * scale;
    // The sprite extends as far above the top edge as below it, which puts its pivot on that edge.
    const height = length + radius * 2 + 1;
    return (
      <Sprite
        key={index}
        x={openArea.x + openArea.width * position.x - radius}
        y={-height}
        width={radius * 2}
        height={height * 2}
        animation={createOscillation(
          SWING_KEYFRAMES,
          1500 + position.length * 8,
          sampleRange(index, 'phase'),
        )}
      >
        <Defs>
          <RadialGradient id={`${idPrefix}${index}`} cx="35%" cy="30%" fx="35%" fy="30%" r="75%">
            <Stop offset={0} stopColor={lightColor} />
            <Stop offset={1} stopColor={darkColor} />
          </RadialGradient>
        </Defs>
        <Path
          d={`M${radius} ${height - 2}v${length}`}
          stroke={layer.threadColor}
          strokeOpacity={0.55}
        />
        <G transform={`translate(${radius} ${height + length + radius}) scale(${radius / 20})`}>
          <Rect x={-4.5} y={-25} width={9} height={7} rx={2} fill={layer.threadColor} />
          <Circle r={20} fill={`url(#${idPrefix}${index})`} />
          <Path
            d="M-19-5Q0 3 19-5M-18 8Q0 16 18 8"
            fill="none"
            stroke={lightColor}
            strokeOpacity={0.6}
          />
          {[-11, 0, 11].map((x) => (
            <ShapePath
              key={x}
              shape="sparkle"
              color={lightColor}
              centerX={x}
              centerY={x === 0 ? 5.5 : 4}
              size={8}
            />
          ))}
        </G>
      </Sprite>
    );
  });
}

export function StringLights({ layer, layout }: LayerProps<'stringLights'>): ReactNode {
  const { width, scale } = layout;
  const isBanner = layout.variant === 'banner';
  const area = isBanner ? layout.openArea : { x: width * 0.14, width: width * 0.92 };
  // A parabola that leaves through the top edge on the left, clear of the button there.
  const depth = isBanner
    ? layout.openArea.height * (layout.openArea.width > 120 ? 0.7 : 0.3)
    : 76 * scale;
  const span = isBanner ? 1 : 1.3;
  const getPoint = (fraction: number): { x: number; y: number } => ({
    x: area.x + area.width * fraction,
    y: 4 * depth * (fraction / span) * (1 - fraction / span) - 2,
  });
  const wire = createIndexes(25).map((index) => getPoint(index / 24));
  const bulbCount = Math.max(2, Math.min(8, Math.round(area.width / (44 * scale))));
  const radius = 34 * scale;
  const keyframes = { from: { opacity: 0.62 }, to: { opacity: 1 } };
  return (
    <>
      <Sprite x={0} y={0} width={width} height={depth + 2}>
        <Path
          d={`M${wire.map(({ x, y }) => `${x} ${y}`).join('L')}`}
          fill="none"
          stroke={layer.wireColor}
          strokeWidth={1.6 * scale}
        />
      </Sprite>
      {createIndexes(bulbCount).map((index) => {
        const { x, y } = getPoint((index + 0.6) / (bulbCount + 0.2));
        const color = getCyclicItem(layer.colors, index);
        return (
          <Sprite
            key={index}
            x={x - radius}
            y={y - radius + 14 * scale}
            width={radius * 2}
            height={radius * 2}
            animation={createOscillation(keyframes, 1300, sampleRange(index, 'phase'))}
          >
            <Glow centerX={radius} centerY={radius} radius={radius} color={color} opacity={0.55} />
            <G transform={`translate(${radius} ${radius}) scale(${scale})`}>
              <Rect x={-3} y={-15} width={6} height={7} rx={1.5} fill={layer.wireColor} />
              <Path d="M0-9C9-9 7 5 0 11C-7 5-9-9 0-9Z" fill={color} />
              <Ellipse cy={-1} rx={2.4} ry={4.5} fill={layer.colors[0]} />
            </G>
          </Sprite>
        );
      })}
    </>
  );
}

/** Centers as fractions of the open area. */
const PEPPERMINT_POSITIONS = {
  screen: [
    { x: 0.87, y: 0.1, radius: 28 },
    { x: 0.68, y: 0.075, radius: 12 },
    { x: 0.03, y: 0.31, radius: 22 },
    { x: 0.98, y: 0.66, radius: 24 },
    { x: 0.07, y: 0.7, radius: 13 },
  ],
  banner: [
    { x: 0.72, y: 0.42, radius: 24 },
    { x: 0.3, y: 0.72, radius: 14 },
  ],
};

const SPIN_KEYFRAMES = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};

export function Peppermints({ layer, layout }: LayerProps<'peppermints'>): ReactNode {
  const { openArea } = layout;
  return PEPPERMINT_POSITIONS[layout.variant].map((position, index) => {
    const radius = position.radius * layout.scale;
    return (
      <Sprite
        key={index}
        x={openArea.x + openArea.width * position.x - radius}
        y={openArea.y + openArea.height * position.y - radius}
        width={radius * 2}
        height={radius * 2}
        animation={createLoop(SPIN_KEYFRAMES, position.radius * 700)}
      >
        <G transform={`translate(${radius} ${radius}) scale(${radius / 20})`}>
          <Circle r={20} fill={layer.baseColor} />
          {createIndexes(6).map((segment) => (
            <Path
              key={segment}
              d="M0 0Q-6-9 0-17.500A17.500 17.500 0 0 1 9.300-14.800Q1-10 0 0Z"
              transform={`rotate(${segment * 60})`}
              fill={getCyclicItem(layer.colors, index)}
            />
          ))}
        </G>
      </Sprite>
    );
  });
}
