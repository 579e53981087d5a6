/** Returns a uniformly distributed integer from 0 up to, but excluding, `exclusiveMax`. */
export type GetRandomInt = (exclusiveMax: number) => number;

/** The most that expo-crypto fills in one call. */
const BLOCK_BYTE_COUNT = 1024;
const WORD_COUNT = BLOCK_BYTE_COUNT / Uint16Array.BYTES_PER_ELEMENT;
const WORD_RANGE = 2 ** 16;

/**
 * Creates a generator for an `exclusiveMax` of 1 to 65,536 that reads `fillRandomBytes` in blocks.
 * It scales a 16-bit word by multiplication and rejects the `65,536 % exclusiveMax` surplus words
 * (Lemire's method), so it has no modulo bias and rarely divides.
 */
export function createRandomIntGenerator(
  fillRandomBytes: (bytes: Uint8Array) => void,
): GetRandomInt {
  const bytes = new Uint8Array(BLOCK_BYTE_COUNT);
  const words = new Uint16Array(bytes.buffer);
  let wordIndex = WORD_COUNT;

  return (exclusiveMax) => {
    if (exclusiveMax < 1 || exclusiveMax > WORD_RANGE || (exclusiveMax | 0) !== exclusiveMax) {
      throw new RangeError(
        `exclusiveMax must be an integer from 1 to ${WORD_RANGE}, received ${exclusiveMax}`,
      );
    }
    for (;;) {
      if (wordIndex === WORD_COUNT) {
        fillRandomBytes(bytes);
        wordIndex = 0;
      }
      const product = words[wordIndex++]! * exclusiveMax;
      const fraction = product & 0xffff;
      if (fraction >= exclusiveMax || fraction >= WORD_RANGE % exclusiveMax) return product >>> 16;
    }
  };
}
