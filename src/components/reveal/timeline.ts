export const HOLD_DURATION_MS = 1500;

/** Milliseconds since the hold completed. */
export const OPENING = {
  burstEnd: 700,
  flipStart: 240,
  flipDuration: 480,
  photoStart: 560,
  nameStart: 760,
  wishesStart: 980,
  wishInterval: 70,
} as const;

/** With Reduce Motion, a cross-fade of this length replaces the opening. */
export const CROSS_FADE_DURATION_MS = 400;
