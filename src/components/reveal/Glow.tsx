import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowGradientProps {
  id: string;
  color: string;
  opacity: number;
}

/** A radial fade to transparent. It replaces a blur filter, which is too slow to animate. */
export function GlowGradient({ id, color, opacity }: GlowGradientProps): ReactNode {
  return (
    <Defs>
      <RadialGradient id={id}>
        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
        <Stop offset={0.35} stopColor={color} stopOpacity={opacity * 0.55} />
        <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.13} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}

interface GlowProps extends Omit<GlowGradientProps, 'id'> {
  centerX: number;
  centerY: number;
  radius: number;
}

export function Glow({ centerX, centerY, radius, color, opacity }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <GlowGradient id={gradientId} color={color} opacity={opacity} />
      <Circle cx={centerX} cy={centerY} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

/** A `Glow` in an `Svg` of its own, `size` wide and high. */
export function GlowDisc({
  size,
  ...paint
}: Omit<GlowGradientProps, 'id'> & { size: number }): ReactNode {
  return (
    <Svg width={size} height={size}>
      <Glow centerX={size / 2} centerY={size / 2} radius={size / 2} {...paint} />
    </Svg>
  );
}
