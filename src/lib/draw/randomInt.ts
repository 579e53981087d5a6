/** Returns a uniformly distributed integer from 0 up to, but excluding, `exclusiveMax`. */
export type GetRandomInt = (exclusiveMax: number) => number;

/** The most that expo-crypto fills in one call. */
const BLOCK_BYTE_COUNT = 1024;
const WORD_COUNT = BLOCK_BYTE_COUNT / Uint16Array.BYTES_PER_ELEMENT;
const WORD_RANGE = 2 ** 16;

/**
 * Creates a generator for an `exclusiveMax` of 1 to 65,536 that reads `fillRandomBytes` in blocks.
 * It rejects words above the last whole multiple of `exclusiveMax`, so it has no modulo bias.
 */
export function createRandomIntGenerator(
  fillRandomBytes: (bytes: Uint8Array) => void,
): GetRandomInt {
  const bytes = new Uint8Array(BLOCK_BYTE_COUNT);
  const words = new Uint16Array(bytes.buffer);
  let wordIndex = WORD_COUNT;

  return (exclusiveMax) => {
    if (exclusiveMax < 1 || exclusiveMax > WORD_RANGE || exclusiveMax % 1 !== 0) {
      throw new RangeError(
        `exclusiveMax must be an integer from 1 to ${WORD_RANGE}, received ${exclusiveMax}`,
      );
    }
    for (;;) {
      if (wordIndex === WORD_COUNT) {
        fillRandomBytes(bytes);
        wordIndex = 0;
      }
      const word = words[wordIndex++]!;
      const remainder = word % exclusiveMax;
      if (word - remainder + exclusiveMax <= WORD_RANGE) return remainder;
    }
  };
}
