import type { Shape } from '../shapes';

type Point = [x: number, y: number];

/** The control points of a cubic Bézier easing curve. */
export type Easing = readonly [x1: number, y1: number, x2: number, y2: number];

interface Keyframe {
  frame: number;
  value: number[];
  /** The easing toward the next keyframe. The default is linear. */
  easing?: Easing;
}

interface Contour {
  /** Whether the contour is closed. */
  c: boolean;
  /** Vertices, and each one's incoming and outgoing tangent relative to it. */
  v: Point[];
  i: Point[];
  o: Point[];
}

const LINEAR: Easing = [0, 0, 1, 1];

function roundValue(value: number): number {
  return Math.round(value * 100) / 100;
}

export function createStaticProperty<Value>(value: Value): { a: 0; k: Value } {
  return { a: 0, k: value };
}

export function createAnimatedProperty(keyframes: Keyframe[]): {
  a: 1;
  k: { t: number; s: number[] }[];
} {
  return {
    a: 1,
    k: keyframes.map(({ frame, value, easing: [x1, y1, x2, y2] = LINEAR }) => ({
      t: Math.round(frame),
      s: value.map(roundValue),
      o: { x: x1, y: y1 },
      i: { x: x2, y: y2 },
    })),
  };
}

/** Converts SVG path data of absolute M, L, C and Z commands to Lottie contours. */
export function parseContours(path: string): Contour[] {
  return path
    .split('M')
    .slice(1)
    .map((subpath) => {
      const contour: Contour = { c: subpath.endsWith('Z'), v: [], i: [], o: [] };
      for (const segment of subpath.replace('Z', '').split(/[LC]/)) {
        const numbers = segment.split(' ').map(Number);
        const [x = 0, y = 0] = numbers.slice(-2);
        const [x1 = 0, y1 = 0, x2 = x, y2 = y] = numbers;
        const previousVertex = contour.v.at(-1);
        if (numbers.length === 6 && previousVertex) {
          contour.o.splice(-1, 1, [x1 - previousVertex[0], y1 - previousVertex[1]]);
        }
        contour.v.push([x, y]);
        contour.i.push([x2 - x, y2 - y]);
        contour.o.push([0, 0]);
      }
      return contour;
    });
}

function parseHexColor(hexColor: string): number[] {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return [...channels.map((channel) => roundValue(channel / 255)), 1];
}

/** Returns a shape layer's items. `ty` is each item's first key, which Android's parser requires. */
export function createShapeItems({ path, strokeWidth }: Shape, hexColor: string): object[] {
  const paint = { c: createStaticProperty(parseHexColor(hexColor)), o: createStaticProperty(100) };
  return [
    ...parseContours(path).map((contour) => ({
      ty: 'sh',
      nm: 'path',
      ks: createStaticProperty(contour),
    })),
    strokeWidth
      ? {
          ty: 'st',
          nm: 'stroke',
          ...paint,
          w: createStaticProperty(strokeWidth),
          lc: 2,
          lj: 2,
          ml: 4,
        }
      : { ty: 'fl', nm: 'fill', ...paint, r: 1 },
  ];
}
