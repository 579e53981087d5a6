import { useId, type ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { GlowGradient } from '../Glow';
import { createOscillation } from '../loopAnimation';
import { createIndexes, getCyclicItem, sampleRange } from '../sampling';
import type { LayerProps, SceneryLayer } from './layers';
import { Sprite } from './Sprite';

type HillProps = NonNullable<SceneryLayer<'hill'>['props']>;

const PROP_HEIGHT = 76;
const PINE_PATH = 'M0-60L9-42H5L15-24H9L21-5H3V6H-3V-5H-21L-9-24H-15L-5-42H-9Z';
const CANE_PATH = 'M0 10V-42C0-58 20-58 20-42';

/** One pine, house, lollipop or candy cane, standing on the origin. */
function HillProp({ kind, color, detailColor, index }: HillProps & { index: number }): ReactNode {
  if (kind === 'canes' && index % 2 === 1) {
    return (
      <G fill="none" strokeLinecap="round">
        <Path d="M0 10V-30" stroke={color} strokeWidth={4} />
        <Circle cy={-40} r={16} fill={color} />
        <Path
          d="M0-40a2.500 2.500 0 0 1 5 0a5 5 0 0 1-10 0a8 8 0 0 1 16 0a11.500 11.500 0 0 1-23 0"
          stroke={detailColor}
          strokeWidth={3}
        />
      </G>
    );
  }
  if (kind === 'canes') {
    return (
      <G transform="translate(-6 0) rotate(-5)" fill="none" strokeWidth={8}>
        <Path d={CANE_PATH} stroke={color} strokeLinecap="round" />
        <Path d={CANE_PATH} stroke={detailColor} strokeDasharray="5 7" />
      </G>
    );
  }
  if (kind === 'houses' && index % 3 !== 0) {
    return (
      <>
        <Path d="M-18 10V-20H-22L0-40L9-32V-39H15V-26L22-20H18V10Z" fill={color} />
        <Path d="M-11-16h7v8h-7ZM4-16h7v8h-7ZM-2-28h4v4h-4Z" fill={detailColor} />
      </>
    );
  }
  return (
    <>
      <Path d={PINE_PATH} fill={color} />
      {kind === 'pines' && (
        <Path d="M0-60L9-42L1-46ZM5-42L15-24L2-29ZM9-24L21-5L3-11Z" fill={detailColor} />
      )}
    </>
  );
}

export function Hill({ layer, layout }: LayerProps<'hill'>): ReactNode {
  const { width, groundScale: scale } = layout;
  const height = (layer.height + PROP_HEIGHT + 14) * scale;
  const getRidgeY = (x: number): number =>
    height - (layer.height + 14 * Math.sin(layer.phase + x / (70 * scale))) * scale;
  const ridge = createIndexes(49).map(
    (index) => `${(index * width) / 48} ${getRidgeY((index * width) / 48)}`,
  );
  const { props } = layer;
  const spacing = (props?.kind === 'pines' ? 34 : 52) * scale;
  return (
    <Sprite x={0} y={layout.height - height + 1} width={width} height={height}>
      {props &&
        createIndexes(Math.ceil(width / spacing)).map((index) => {
          const x = (index + sampleRange(index, 'x', [0.25, 0.75])) * spacing;
          // Props shrink toward the center, which leaves room for the text above them.
          const size =
            (0.4 + Math.abs(x / width - 0.5) * 1.3) * sampleRange(index, 'size', [0.8, 1.15]);
          return (
            <G key={index} transform={`translate(${x} ${getRidgeY(x)}) scale(${size * scale})`}>
              <HillProp {...props} index={index} />
            </G>
          );
        })}
      <Path d={`M0 ${height}L${ridge.join('L')}V${height}Z`} fill={layer.color} />
    </Sprite>
  );
}

export function Mountains({ layer, layout }: LayerProps<'mountains'>): ReactNode {
  const height = layer.height * layout.groundScale;
  return (
    <Sprite x={0} y={layout.height - height} width={layout.width} height={height}>
      <G transform={`scale(${layout.width / 390} ${height / 200})`}>
        <Path
          d="M0 44L52 0L128 76L166 56L214 88L262 58L282 68L342 8L390 52V200H0Z"
          fill={layer.color}
        />
        <Path
          d="M52 0L86 34L66 28L58 42L46 24L26 22ZM342 8L374 37L354 33L344 46L334 31L312 38Z"
          fill={layer.snowColor}
        />
      </G>
    </Sprite>
  );
}

const FLAME_PATH =
  'M0 0C-40 0-46-34-30-58C-28-50-24-45-19-43C-24-66-10-84 4-100C4-80 24-72 23-50C27-53 30-58 30-64C48-38 40 0 0 0Z';

export function LogFire({ layer, layout }: LayerProps<'logFire'>): ReactNode {
  const gradientId = useId();
  const { width, groundScale: scale } = layout;
  const baseY = layout.height - layer.height * scale;
  const glowHeight = 170 * scale;
  const [barkColor, endColor] = layer.logColors;
  return (
    <>
      <Sprite x={0} y={baseY - glowHeight} width={width} height={glowHeight * 2}>
        <GlowGradient id={gradientId} color={getCyclicItem(layer.colors, 1)} opacity={0.62} />
        <Ellipse
          cx={width / 2}
          cy={glowHeight}
          rx={Math.min(width / 2, 220 * scale)}
          ry={glowHeight}
          fill={`url(#${gradientId})`}
        />
      </Sprite>
      {layer.colors.map((color, index) => {
        const size = (74 - index * 20) * scale;
        const direction = index % 2 === 0 ? 1 : -1;
        const keyframes = {
          from: { transform: [{ rotate: `${-4 * direction}deg` }, { scaleY: 0.88 }] },
          to: { transform: [{ rotate: `${4 * direction}deg` }, { scaleY: 1.04 }] },
        };
        return (
          // Twice as high as the flame, which puts the pivot at the flame's base.
          <Sprite
            key={color}
            x={(width - size) / 2}
            y={baseY - size}
            width={size}
            height={size * 2}
            animation={createOscillation(keyframes, 720 - index * 150, index * 0.3)}
          >
            <Path
              d={FLAME_PATH}
              transform={`translate(${size / 2} ${size}) scale(${(size / 100) * direction} ${size / 100})`}
              fill={color}
            />
          </Sprite>
        );
      })}
      <Sprite
        x={width / 2 - 56 * scale}
        y={baseY - 20 * scale}
        width={112 * scale}
        height={40 * scale}
      >
        {[1, -1].map((direction) => (
          <G
            key={direction}
            transform={`scale(${scale}) translate(56 20) scale(${direction} 1) rotate(11)`}
          >
            <Rect x={-44} y={-7} width={88} height={14} rx={7} fill={barkColor} />
            <Path
              d="M-30-2H-4M6 2H26"
              stroke={endColor}
              strokeOpacity={0.4}
              strokeLinecap="round"
            />
            <Ellipse cx={39} rx={5.5} ry={7} fill={endColor} />
          </G>
        ))}
      </Sprite>
    </>
  );
}
