import { useId, type ReactNode } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { Glow } from '../Glow';
import { createLoop, createOscillation, TWINKLE_KEYFRAMES } from '../loopAnimation';
import type { KeyframeAnimation } from '../Motion';
import { createIndexes, getCyclicItem, sampleRange } from '../sampling';
import { ShapePath } from '../ShapePath';
import type { LayerProps, SceneLayout, SceneryLayer } from './layers';
import { Sprite } from './Sprite';

type ParticleLayer = SceneryLayer<'particles'>;

export function Dust({ layer, layout }: LayerProps<'dust'>): ReactNode {
  const { openArea } = layout;
  const dots = createIndexes(Math.round(layer.count * layout.density)).map((index) => {
    const x = sampleRange(index ** 2, 'x', [0, openArea.width]).toFixed(1);
    const y = sampleRange(index, 'y', [0, openArea.height]).toFixed(1);
    const radius = sampleRange(index, 'size', [0.4, 1.2]) * Math.max(0.6, layout.scale);
    return `M${x} ${y}a${radius} ${radius} 0 1 0 0.01 0Z`;
  });
  return (
    <Sprite {...openArea}>
      <Path d={dots.join('')} fill={layer.color} fillOpacity={0.5} />
    </Sprite>
  );
}

interface ParticleProps {
  shape: ParticleLayer['shape'];
  color: string;
  size: number;
  opacity: number;
}

function Bokeh({ color, size, opacity }: Omit<ParticleProps, 'shape'>): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity * 0.6} />
          <Stop offset={0.82} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
    </>
  );
}

function Particle({ shape, color, size, opacity }: ParticleProps): ReactNode {
  const center = { centerX: size / 2, centerY: size / 2 };
  if (shape === 'bokeh') return <Bokeh color={color} size={size} opacity={opacity} />;
  if (shape !== 'ember') {
    return <ShapePath shape={shape} color={color} size={size} opacity={opacity} {...center} />;
  }
  return (
    <>
      <Glow color={color} radius={size / 2} opacity={opacity * 0.7} {...center} />
      <ShapePath shape="circle" color={color} size={size / 3} opacity={opacity} {...center} />
    </>
  );
}

/** `y` is the particle's resting position, from which the keyframes are offsets. */
function createParticleAnimation(
  { motion }: ParticleLayer,
  { variant, height, scale }: SceneLayout,
  index: number,
  y: number,
): KeyframeAnimation {
  const phase = sampleRange(index, 'phase');
  const durationFactor = sampleRange(index, 'speed', [1, 1.7]);
  const sway = (index % 2 === 0 ? 22 : -22) * scale;
  const createPose = (translateX: number, translateY: number, degrees: number) =>
    ({ transform: [{ translateX }, { translateY }, { rotate: `${degrees}deg` }] }) as const;

  if (motion === 'twinkle')
    return createOscillation(TWINKLE_KEYFRAMES, 1300 * durationFactor, phase);
  // A banner's particles stay in place, or they would cross its text.
  if (motion === 'float' || variant === 'banner') {
    const from = { opacity: 0.5, ...createPose(-sway / 4, 6 * scale, 0) };
    const to = { opacity: 1, ...createPose(sway / 4, -8 * scale, 25) };
    return createOscillation({ from, to }, 3200 * durationFactor, phase);
  }
  const [top, bottom] = [-y - 40 * scale, height - y];
  const getOffset = (fraction: number): number => top + (bottom - top) * fraction;
  if (motion === 'fall') {
    const keyframes = {
      '0%': createPose(0, top, 0),
      '33%': createPose(sway, getOffset(0.33), 90),
      '66%': createPose(-sway / 2, getOffset(0.66), 180),
      '100%': createPose(sway, bottom, 270),
    };
    return createLoop(keyframes, 13_000 * durationFactor, y / height);
  }
  const keyframes = {
    '0%': { opacity: 1, ...createPose(0, bottom, 0) },
    '35%': { opacity: 1, ...createPose(sway, getOffset(0.68), 0) },
    '70%': { opacity: 0.7, ...createPose(-sway / 2, getOffset(0.4), 0) },
    '100%': { opacity: 0, ...createPose(sway, getOffset(0.2), 0) },
  };
  return createLoop(keyframes, 5500 * durationFactor, phase);
}

/** Maps `fraction` from the range 0 to 1 into the outer fifths of that range. */
function moveToEdges(fraction: number): number {
  return fraction * 0.4 + (fraction < 0.5 ? 0 : 0.6);
}

export function Particles({ layer, layout }: LayerProps<'particles'>): ReactNode {
  const { openArea } = layout;
  // Next to a screen's centered text, these shapes would read as punctuation.
  const avoidsCenter =
    layout.variant === 'screen' && (layer.shape === 'sparkle' || layer.shape === 'snowflake');
  // Gives the particle layers of one scene different positions.
  const firstIndex = layer.size[1] * 7;
  return createIndexes(Math.ceil(layer.count * layout.density)).map((offset) => {
    const index = firstIndex + offset;
    const size = Math.round(sampleRange(index, 'size', layer.size) * layout.scale);
    const fraction = sampleRange(index, 'x');
    const x =
      openArea.x + (avoidsCenter ? moveToEdges(fraction) : fraction) * (openArea.width - size);
    const y = openArea.y + sampleRange(index, 'y', [0, openArea.height - size]);
    const animation = createParticleAnimation(layer, layout, index, y);
    return (
      <Sprite key={index} x={x} y={y} width={size} height={size} animation={animation}>
        <Particle
          shape={layer.shape}
          color={getCyclicItem(layer.colors, index)}
          size={size}
          opacity={sampleRange(index, 'opacity', layer.opacity)}
        />
      </Sprite>
    );
  });
}
