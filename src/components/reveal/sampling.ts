export type Range = readonly [min: number, max: number];

export type NonEmptyList<Item> = readonly [Item, ...Item[]];

/** Irrational steps, which spread consecutive indexes evenly and independently a dimension. */
const DIMENSION_STEPS = {
  x: 0.7548776662,
  y: 0.569840291,
  size: Math.SQRT2,
  opacity: Math.sqrt(3),
  phase: Math.sqrt(7),
  speed: Math.sqrt(11),
};

/**
 * Returns element `index` of a low-discrepancy sequence over `range`. Unlike random numbers it
 * forms no clusters, and it is the same on every render.
 */
export function sampleRange(
  index: number,
  dimension: keyof typeof DIMENSION_STEPS,
  [min, max]: Range = [0, 1],
): number {
  return min + (((index + 1) * DIMENSION_STEPS[dimension]) % 1) * (max - min);
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: NonEmptyList<Item>, index: number): Item {
  return items[index % items.length] ?? items[0];
}

export function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
