import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { GlowGradient } from '../Glow';
import { createOscillation } from '../loopAnimation';
import { createIndexes, sampleRange } from '../sampling';
import type { LayerProps, SceneryLayer } from './layers';
import { Sprite } from './Sprite';

type HillProps = NonNullable<SceneryLayer<'hill'>['props']>;

const PROP_HEIGHT = 76;
const PINE_PATH = 'M0-60L9-42H5L15-24H9L21-5H3V6H-3V-5H-21L-9-24H-15L-5-42H-9Z';
const CANE_PATH = 'M0 10V-42C0-58 20-58 20-42';

/** One pine, house or candy cane, standing on the origin. */
function HillProp({ kind, color, detailColor, index }: HillProps & { index: number }): ReactNode {
  if (kind === 'canes') {
    return (
      <G transform={`scale(${index % 2 === 0 ? 1 : -1} 1) rotate(7)`} fill="none" strokeWidth={8}>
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
  const { width, scale } = layout;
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
  const height = layer.height * layout.scale;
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

/** One row of flames a color, from the tallest at the back to the shortest in front. */
export function Flames({ layer, layout }: LayerProps<'flames'>): ReactNode {
  const idPrefix = useId();
  const { scale } = layout;
  const glowHeight = 260 * scale;
  return (
    <>
      <Sprite x={0} y={layout.height - glowHeight} width={layout.width} height={glowHeight}>
        <GlowGradient id={idPrefix} color={layer.glowColor} opacity={0.75} />
        <Ellipse
          cx={layout.width / 2}
          cy={glowHeight}
          rx={layout.width}
          ry={glowHeight}
          fill={`url(#${idPrefix})`}
        />
      </Sprite>
      {layer.colors.map((color, row) => {
        const height = (160 - row * 40) * scale;
        const margin = 16 * scale;
        const width = layout.width + 2 * margin;
        const spacing = (62 - row * 8) * scale;
        const shift = (row % 2 === 0 ? 6 : -6) * scale;
        const keyframes = {
          from: { transform: [{ translateX: -shift }, { translateY: 0 }] },
          to: { transform: [{ translateX: shift }, { translateY: 12 * scale }] },
        };
        return (
          <Sprite
            key={color}
            x={-margin}
            y={layout.height - height}
            width={width}
            height={height}
            animation={createOscillation(keyframes, 1100 - row * 190, row * 0.3)}
          >
            <Defs>
              <LinearGradient id={`${idPrefix}${row}`} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={color} stopOpacity={0.35} />
                <Stop offset={0.7} stopColor={color} />
              </LinearGradient>
            </Defs>
            {createIndexes(Math.ceil(width / spacing) + 1).map((index) => {
              const scaleX = (spacing / 60) * (index % 2 === 0 ? 1 : -1);
              const scaleY = (height / 100) * sampleRange(index + row * 5, 'size', [0.55, 1]);
              return (
                <Path
                  key={index}
                  d="M-42 0C-52-30-20-40-24-62C-14-58-10-52-9-46C0-62-12-80 6-100C6-76 30-66 26-42C30-44 33-48 34-54C46-36 48-16 42 0Z"
                  transform={`translate(${index * spacing} ${height}) scale(${scaleX} ${scaleY})`}
                  fill={`url(#${idPrefix}${row})`}
                />
              );
            })}
          </Sprite>
        );
      })}
    </>
  );
}
