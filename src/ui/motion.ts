import { FadeIn, FadeInDown } from 'react-native-reanimated';

export const PRESS_SCALE = 0.97;
export const PRESS_SPRING = { damping: 15, stiffness: 400, mass: 0.5 } as const;
export const FADE_DURATION_MS = 180;
export const SHEET_DURATION_MS = 240;

const ROW_STAGGER_MS = 40;
/** Rows past this index start below the fold, where a delay would only show as a gap. */
const STAGGERED_ROW_COUNT = 8;

export const FADE_IN = FadeIn.duration(FADE_DURATION_MS);

/** Returns the entering animation of the list row at `index`, if it has one. */
export function getRowEntering(index: number): FadeInDown | undefined {
  if (index >= STAGGERED_ROW_COUNT) return undefined;
  return FadeInDown.duration(SHEET_DURATION_MS).delay(index * ROW_STAGGER_MS);
}
