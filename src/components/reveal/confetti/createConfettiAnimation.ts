import type { AnimationObject } from 'lottie-react-native';

import type { RevealStyle } from '../revealStyles';
import { createIndexes, getCyclicItem, sampleRange } from '../sampling';
import { SHAPES } from '../shapes';
import {
  createAnimatedProperty,
  createShapeItems,
  createStaticProperty,
  type Easing,
} from './lottie';

const FRAME_RATE = 60;
const FRAME_COUNT = 210;
const PIECE_COUNT = 96;

/** A fast launch that air resistance stops. */
const LAUNCH: Easing = [0.08, 0.75, 0.3, 1];
/** A fall that soon reaches terminal velocity. */
const FALL: Easing = [0.35, 0, 0.75, 0.62];
const SWAY: Easing = [0.4, 0, 0.6, 1];

function createPieceLayer(
  { colors, shapes }: RevealStyle['confetti'],
  width: number,
  height: number,
  index: number,
): object {
  const shape = SHAPES[getCyclicItem(shapes, index)];
  // A fountain: a fan of directions around straight up, with a few pieces thrown sideways.
  const angle = sampleRange(index, 'phase', [-1.9, 1.9]);
  const power = Math.sqrt(sampleRange(index, 'y', [0.08, 1]));
  const apexX = width * (0.5 + 0.56 * power * Math.sin(angle));
  const apexY = height * (0.43 - 0.47 * power * Math.cos(angle));
  const fallX = width * (0.5 + Math.sign(angle) * sampleRange(index, 'opacity', [0.3, 0.52]));
  const startFrame = 1 + Math.round(sampleRange(index, 'x') ** 2 * 12);
  const apexFrame = startFrame + 26 + power * 16;
  const endFrame = sampleRange(index, 'speed', [140, FRAME_COUNT - 1]);
  const direction = index % 2 === 0 ? 1 : -1;
  const scale = sampleRange(index, 'size', [55, 120]) * (shape.strokeWidth ? 1.3 : 1);
  const flutterFrameCount = sampleRange(index, 'opacity', [11, 20]);

  const x = createAnimatedProperty([
    { frame: startFrame, value: [width / 2 + 30 * Math.sin(angle)], easing: LAUNCH },
    // Pieces drift outward as they fall, away from the name on the card.
    ...createIndexes(4).map((step) => ({
      frame: apexFrame + ((endFrame - apexFrame) * step) / 3,
      value: [step === 0 ? apexX : fallX + (step % 2 === 0 ? -10 : 10) * direction],
      easing: SWAY,
    })),
  ]);
  const y = createAnimatedProperty([
    { frame: startFrame, value: [height / 2], easing: LAUNCH },
    { frame: apexFrame, value: [apexY], easing: FALL },
    { frame: endFrame, value: [apexY + height * sampleRange(index, 'size', [0.5, 0.85])] },
  ]);
  const flutter = createIndexes(Math.floor(endFrame / flutterFrameCount) + 1).map((step) => ({
    frame: step * flutterFrameCount,
    value: [scale, step % 2 === 0 ? scale : scale * 0.3, 100],
    easing: SWAY,
  }));
  return {
    ty: 4,
    nm: `piece ${index}`,
    ind: index + 1,
    ddd: 0,
    sr: 1,
    st: 0,
    ip: 0,
    op: FRAME_COUNT,
    ks: {
      a: createStaticProperty([0, 0, 0]),
      p: { s: true, x, y },
      s: createAnimatedProperty(flutter),
      r: createAnimatedProperty([
        { frame: 0, value: [index * 47] },
        { frame: endFrame, value: [index * 47 + direction * (240 + power * 360)] },
      ]),
      o: createAnimatedProperty([
        { frame: startFrame, value: [0] },
        { frame: startFrame + 2, value: [100] },
        { frame: endFrame - 24, value: [100] },
        { frame: endFrame, value: [0] },
      ]),
    },
    shapes: createShapeItems(shape, getCyclicItem(colors, index)),
  };
}

/**
 * Returns a Lottie animation of `width` x `height` in which confetti bursts from the center. It
 * uses only shape layers and transforms, which every Lottie renderer supports.
 */
export function createConfettiAnimation(
  confetti: RevealStyle['confetti'],
  width: number,
  height: number,
): AnimationObject {
  return {
    v: '5.7.0',
    nm: 'confetti',
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: Math.round(width),
    h: Math.round(height),
    ddd: 0,
    assets: [],
    layers: createIndexes(PIECE_COUNT).map((index) =>
      createPieceLayer(confetti, width, height, index),
    ),
  };
}
