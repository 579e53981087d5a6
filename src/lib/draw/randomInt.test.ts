import { createRandomIntGenerator } from './randomInt';

/** Returns a byte source that yields the 16-bit words 0, 1, 2 and so on, wrapping after 65,535. */
function createCountingSource() {
  let nextWord = 0;
  return jest.fn((bytes: Uint8Array) => {
    const words = new Uint16Array(bytes.buffer);
    for (let index = 0; index < words.length; index++) words[index] = nextWord++;
  });
}

it.each([3, 7, 300, 40_000, 65_536])(
  'returns each value below %i equally often over two periods of the source',
  (exclusiveMax) => {
    const getRandomInt = createRandomIntGenerator(createCountingSource());
    const expectedCount = 2 * Math.floor(65_536 / exclusiveMax);
    const counts = Array<number>(exclusiveMax).fill(0);
    for (let index = 0; index < expectedCount * exclusiveMax; index++) {
      counts[getRandomInt(exclusiveMax)]!++;
    }
    expect(new Set(counts)).toEqual(new Set([expectedCount]));
  },
);

it('reads one block of 1,024 bytes for 512 values', () => {
  const fillRandomBytes = createCountingSource();
  const getRandomInt = createRandomIntGenerator(fillRandomBytes);
  for (let index = 0; index < 512; index++) getRandomInt(8);
  expect(fillRandomBytes.mock.calls.map(([bytes]) => bytes.length)).toEqual([1024]);
});

it.each([0, -1, 1.5, 65_537, NaN])('throws if exclusiveMax is %p', (exclusiveMax) => {
  const getRandomInt = createRandomIntGenerator(createCountingSource());
  expect(() => getRandomInt(exclusiveMax)).toThrow(RangeError);
});
