import { interpolate } from 'react-native-reanimated';

/** The intervals of the draw animation, in milliseconds from its start. */
export const TIMELINE = {
  appear: [0, 400],
  openLid: [250, 650],
  orbit: [400, 2350],
  closeLid: [2300, 2450],
  shake: [2450, 2850],
} as const;

export const TIMELINE_DURATION_MS = TIMELINE.shake[1];

const FULL_TURN = 2 * Math.PI;
/** A tag leaves the ring at this angle, at the upper left, and is in the box `ENTRY_ARC` later. */
const EXIT_ANGLE = FULL_TURN - 1.15;
const ENTRY_ARC = 1.9;
/** Surplus rotation, so that rounding cannot leave the last tag short of the box. */
const END_MARGIN = 0.01;

interface Point {
  x: number;
  y: number;
}

/** Returns the fraction of `interval` that has elapsed, from 0 to 1. */
export function getProgress(elapsedMs: number, interval: readonly [number, number]): number {
  'worklet';
  return interpolate(elapsedMs, interval, [0, 1], 'clamp');
}

/** Returns the point of the unit circle at `angle`, clockwise from the top. */
export function getRingPoint(angle: number): Point {
  'worklet';
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

/** Returns the initial angle of slot `index`. Slots lie symmetrically on both sides of the top. */
export function getSlotAngle(index: number, slotCount: number): number {
  'worklet';
  return (-FULL_TURN * (index + 0.5)) / slotCount;
}

/**
 * Returns a tag's position in ring radii from the center, and `entry`, which rises from 0 on the
 * ring to 1 inside the box. The path depends only on the slot, never on the assignments.
 */
export function getTagPose(
  elapsedMs: number,
  index: number,
  slotCount: number,
): Point & { entry: number } {
  'worklet';
  const totalRotation =
    EXIT_ANGLE + ENTRY_ARC + END_MARGIN - getSlotAngle(slotCount - 1, slotCount);
  const rotation = totalRotation * getProgress(elapsedMs, TIMELINE.orbit) ** 1.6;
  const angle = getSlotAngle(index, slotCount) + rotation;
  const entry = interpolate(angle, [EXIT_ANGLE, EXIT_ANGLE + ENTRY_ARC], [0, 1], 'clamp');
  if (entry === 0) return { ...getRingPoint(angle), entry };

  // A quadratic Bézier curve from the ring, over the rim, to the bottom of the box.
  const start = getRingPoint(EXIT_ANGLE);
  const startWeight = (1 - entry) ** 2;
  const controlWeight = 2 * entry * (1 - entry);
  return {
    x: startWeight * start.x + controlWeight * -0.15,
    y: startWeight * start.y + controlWeight * -1.55 + entry ** 2 * 0.3,
    entry,
  };
}
