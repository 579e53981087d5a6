import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { Glow, GlowGradient } from '../Glow';
import { createLoop, createOscillation } from '../loopAnimation';
import { createIndexes, sampleRange } from '../sampling';
import type { LayerProps } from './layers';
import { Sprite } from './Sprite';

interface CurtainProps {
  color: string;
  opacity: number;
  width: number;
  height: number;
  rayCount: number;
  phase: number;
}

/** Soft vertical rays of uneven length that stand on a sine wave. */
function Curtain({ color, opacity, width, height, rayCount, phase }: CurtainProps): ReactNode {
  const gradientId = useId();
  const spacing = width / rayCount;
  return (
    <G fill={`url(#${gradientId})`}>
      <GlowGradient id={gradientId} color={color} opacity={opacity} />
      {createIndexes(rayCount).map((index) => {
        const x = (index + 0.5) * spacing;
        const baseY = height * (0.7 + 0.15 * Math.sin(phase + (x / width) * 7));
        const length = height * sampleRange(index, 'size', [0.22, 0.34]);
        return (
          <G key={index}>
            <Ellipse cx={x} cy={baseY - length * 0.6} rx={spacing * 2.2} ry={length} />
            {index % 2 === 0 && <Ellipse cx={x} cy={baseY} rx={spacing * 4} ry={height * 0.11} />}
          </G>
        );
      })}
    </G>
  );
}

export function Aurora({ layer, layout }: LayerProps<'aurora'>): ReactNode {
  const drift = 26 * layout.scale;
  const width = layout.width + 2 * drift;
  const isTall = layout.height > layout.width * 1.6;
  const height = layout.height * (isTall ? 0.32 : 0.62);
  const rayCount = Math.max(10, Math.round(width / (layout.variant === 'banner' ? 20 : 13)));
  return layer.colors.map((color, index) => {
    const direction = index % 2 === 0 ? 1 : -1;
    const keyframes = {
      from: { opacity: 0.55, transform: [{ translateX: -drift * direction }] },
      to: { opacity: 1, transform: [{ translateX: drift * direction }] },
    };
    return (
      <Sprite
        key={color}
        x={-drift}
        y={height * (isTall ? index * 0.95 - 0.42 : index * 0.3 - 0.12)}
        width={width}
        height={height}
        animation={createOscillation(keyframes, 4600 + index * 1300, 0.3)}
      >
        <Curtain
          {...{ color, width, height, rayCount }}
          opacity={layer.opacity}
          phase={2.2 + index * 2.4}
        />
      </Sprite>
    );
  });
}

export function Stripes({ layer, layout }: LayerProps<'stripes'>): ReactNode {
  const period = Math.round(96 * layout.scale);
  const { width } = layout;
  const height = layout.height + period;
  const rise = width * 0.7;
  const stripes = createIndexes(Math.ceil((height + rise) / period)).map((index) => {
    const createBand = (offset: number, thickness: number): string =>
      `M0 ${(index + offset) * period}l${width} ${-rise}v${thickness * period}l${-width} ${rise}Z`;
    return createBand(0, 0.36) + createBand(0.48, 0.07);
  });
  const keyframes = {
    from: { transform: [{ translateY: 0 }] },
    to: { transform: [{ translateY: period }] },
  };
  return (
    <Sprite x={0} y={-period} width={width} height={height} animation={createLoop(keyframes, 6000)}>
      <Path d={stripes.join('')} fill={layer.color} fillOpacity={layer.opacity} />
    </Sprite>
  );
}

export function Moon({ layer, layout }: LayerProps<'moon'>): ReactNode {
  const { openArea, scale } = layout;
  const radius = 90 * scale;
  const isBanner = layout.variant === 'banner';
  const centerX = openArea.x + openArea.width * (isBanner ? 0.7 : 0.83);
  const centerY = isBanner ? openArea.y + openArea.height * 0.5 : 92 * scale;
  return (
    <Sprite x={centerX - radius} y={centerY - radius} width={radius * 2} height={radius * 2}>
      <Glow centerX={radius} centerY={radius} radius={radius} color={layer.color} opacity={0.2} />
      <Path
        d="M2-26A26 26 0 1 0 25 8A20.500 20.500 0 0 1 2-26Z"
        transform={`translate(${radius} ${radius}) scale(${scale})`}
        fill={layer.color}
      />
    </Sprite>
  );
}

export function ShootingStar({ layer, layout }: LayerProps<'shootingStar'>): ReactNode {
  const gradientId = useId();
  const width = 96 * layout.scale;
  const height = width * 0.4;
  const createPose = (opacity: number, distance: number) =>
    ({
      opacity,
      transform: [{ translateX: width * distance }, { translateY: height * distance }],
    }) as const;
  const keyframes = {
    '0%': createPose(0, -1),
    '6%': createPose(1, 0.4),
    '14%': createPose(0, 2.2),
    '100%': createPose(0, 2.2),
  };
  return (
    <Sprite
      x={layout.width * 0.2}
      y={layout.height * 0.06}
      width={width}
      height={height}
      animation={createLoop(keyframes, 6500, 0.85)}
    >
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={layer.color} stopOpacity={0} />
          <Stop offset={1} stopColor={layer.color} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M0 0L${width - 2} ${height - 3.5}a1.500 1.500 0 0 1-1 2.800Z`}
        fill={`url(#${gradientId})`}
      />
    </Sprite>
  );
}
