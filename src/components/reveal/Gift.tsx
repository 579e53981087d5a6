import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type { RevealStyleId } from '@/lib/domain/types';
import { useIsAfterFirstRender } from '@/ui/useIsAfterFirstRender';

import { GIFT_SHADING, REVEAL_STYLES, type GiftWrap } from './revealStyles';
import { createIndexes } from './sampling';
import { ShapePath } from './ShapePath';

const { highlight, shadow } = GIFT_SHADING;
const BOX_PATH = 'M36 92H164V172Q164 184 152 184H48Q36 184 36 172Z';
const PATTERN_POINTS = [
  [52, 121],
  [73, 133],
  [52, 146],
  [73, 158],
  [52, 171],
] as const;

interface WrapProps {
  wrap: GiftWrap;
}

function DiagonalGradient({ id, colors }: { id: string; colors: GiftWrap['box'] }): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
      <Stop offset={0} stopColor={colors[0]} />
      <Stop offset={1} stopColor={colors[1]} />
    </LinearGradient>
  );
}

function WrapPattern({ wrap: { pattern, patternColor } }: WrapProps): ReactNode {
  if (pattern === 'stripes') {
    const stripes = createIndexes(8).map((index) => `M${36 + index * 28} 92h12l-92 92h-12Z`);
    return <Path d={stripes.join('')} fill={patternColor} />;
  }
  if (pattern === 'plaid') {
    return (
      <G fill="none" stroke={patternColor}>
        <Path d="M58 92V184M142 92V184" strokeWidth={14} strokeOpacity={0.16} />
        <Path d="M36 125H164M36 161H164" strokeWidth={14} strokeOpacity={0.16} />
        <Path d="M75 92V184M125 92V184M36 143H164" strokeWidth={1.5} strokeOpacity={0.5} />
      </G>
    );
  }
  return PATTERN_POINTS.flatMap(([x, y]) =>
    [x, 200 - x].map((centerX) => (
      <ShapePath
        key={`${centerX},${y}`}
        shape={pattern}
        color={patternColor}
        centerX={centerX}
        centerY={y}
        size={pattern === 'snowflake' ? 17 : 11}
      />
    )),
  );
}

export function GiftBox({ wrap }: WrapProps): ReactNode {
  const idPrefix = useId();
  return (
    <>
      <Defs>
        <DiagonalGradient id={`${idPrefix}box`} colors={wrap.box} />
        <DiagonalGradient id={`${idPrefix}ribbon`} colors={wrap.ribbon} />
        <ClipPath id={`${idPrefix}clip`}>
          <Path d={BOX_PATH} />
        </ClipPath>
      </Defs>
      <Ellipse cx={100} cy={188} rx={66} ry={7} fill={shadow} fillOpacity={0.16} />
      <Path d={BOX_PATH} fill={`url(#${idPrefix}box)`} />
      <G clipPath={`url(#${idPrefix}clip)`}>
        <WrapPattern wrap={wrap} />
      </G>
      <Rect x={87} y={92} width={26} height={92} fill={`url(#${idPrefix}ribbon)`} />
      <Path
        d="M90 92h1.500v92H90ZM108.500 92h1.500v92h-1.500Z"
        fill={highlight}
        fillOpacity={0.3}
      />
      <Rect x={36} y={92} width={128} height={14} fill={shadow} fillOpacity={0.16} />
    </>
  );
}

export function GiftBow({ wrap }: WrapProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <DiagonalGradient id={gradientId} colors={wrap.ribbon} />
      </Defs>
      {[1, -1].map((direction) => (
        <G key={direction} transform={`translate(100 64) scale(${direction} 1)`}>
          <Path d="M2 0C16 2 28 10 36 24L26 23L22 32C18 20 10 10 0 6Z" fill={wrap.ribbon[1]} />
          <Path d="M0 0C8-34 34-54 50-42C66-28 50 4 0 2Z" fill={`url(#${gradientId})`} />
          <Path d="M6-3C16-20 32-30 38-24C44-16 28-4 6-3Z" fill={shadow} fillOpacity={0.2} />
          <Path
            d="M19-29C26-37 35-42 43-40"
            fill="none"
            stroke={highlight}
            strokeOpacity={0.45}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </G>
      ))}
      <Rect x={88} y={51} width={24} height={20} rx={8} fill={wrap.ribbon[0]} />
      <Rect x={92} y={54} width={11} height={3.5} rx={1.75} fill={highlight} fillOpacity={0.45} />
    </>
  );
}

export function GiftLid({ wrap }: WrapProps): ReactNode {
  return (
    <>
      <Rect x={26} y={66} width={148} height={33} rx={10} fill={wrap.lid} />
      <Rect x={33} y={70} width={134} height={4} rx={2} fill={highlight} fillOpacity={0.25} />
      <Rect x={85} y={66} width={30} height={33} fill={wrap.ribbon[0]} />
      <GiftBow wrap={wrap} />
    </>
  );
}

/** The coordinate space of `GiftBox`, `GiftLid` and `GiftBow`. */
export function GiftCanvas({ size, children }: { size: number; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {children}
      </Svg>
    </View>
  );
}

export function WrappedGift({ wrap, size }: WrapProps & { size: number }): ReactNode {
  return (
    <GiftCanvas size={size}>
      <GiftBox wrap={wrap} />
      <GiftLid wrap={wrap} />
    </GiftCanvas>
  );
}

export const Gift = memo(function Gift({
  styleId,
  size,
}: {
  styleId: RevealStyleId;
  size: number;
}): ReactNode {
  const isDrawn = useIsAfterFirstRender();
  if (!isDrawn) return <View style={{ width: size, height: size }} />;
  return <WrappedGift wrap={REVEAL_STYLES[styleId].gift} size={size} />;
});
