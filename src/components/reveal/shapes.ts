export interface Shape {
  /** SVG path data of absolute M, L, C and Z commands, centered on the origin. */
  path: string;
  /** Set for a shape that is stroked instead of filled. */
  strokeWidth?: number;
}

/** The width and height of every shape's coordinate space. */
export const SHAPE_SIZE = 20;

function formatPolarPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

function createStarPath(): string {
  const points = Array.from({ length: 10 }, (_, index) =>
    formatPolarPoint(index % 2 === 0 ? 10 : 4.6, index * 36),
  );
  return `M${points.join('L')}Z`;
}

function createSnowflakePath(): string {
  return [0, 60, 120, 180, 240, 300]
    .map(
      (degrees) =>
        `M0 0L${formatPolarPoint(9.2, degrees)}M${formatPolarPoint(7.8, degrees - 18)}` +
        `L${formatPolarPoint(5.2, degrees)}L${formatPolarPoint(7.8, degrees + 18)}`,
    )
    .join('');
}

const SHAPE_DEFINITIONS = {
  circle: {
    path: 'M0 -6C3.3 -6 6 -3.3 6 0C6 3.3 3.3 6 0 6C-3.3 6 -6 3.3 -6 0C-6 -3.3 -3.3 -6 0 -6Z',
  },
  strip: { path: 'M-4 -8L4 -8L4 8L-4 8Z' },
  diamond: { path: 'M0 -10L6 0L0 10L-6 0Z' },
  sparkle: { path: 'M0 -10C1 -3 3 -1 10 0C3 1 1 3 0 10C-1 3 -3 1 -10 0C-3 -1 -1 -3 0 -10Z' },
  star: { path: createStarPath() },
  heart: { path: 'M0 8C-14 -1 -7 -12 0 -4C7 -12 14 -1 0 8Z' },
  leaf: { path: 'M0 -10C8 -4 7 5 0 10C-7 5 -8 -4 0 -10Z' },
  snowflake: { path: createSnowflakePath(), strokeWidth: 1.2 },
  streamer: { path: 'M-2 -9C7 -8 7 -3 0 -2C-7 -1 -7 4 0 4C4 4 5 7 2 9', strokeWidth: 2.2 },
  cane: { path: 'M3 8L3 -4C3 -9.5 -5 -9.5 -5 -4', strokeWidth: 3.2 },
} satisfies Record<string, Shape>;

export type ShapeName = keyof typeof SHAPE_DEFINITIONS;

/** The outlines that scenery, wrapping paper and confetti share. */
export const SHAPES: Record<ShapeName, Shape> = SHAPE_DEFINITIONS;
