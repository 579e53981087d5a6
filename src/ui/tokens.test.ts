import { getContrastRatio } from '../../test/getContrastRatio';
import { type ColorName, PALETTES, TONES } from './tokens';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'accentTint'],
  ['accentText', 'surface'],
  ['danger', 'background'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
  ...Object.values(TONES)
    .filter(({ tint }) => tint !== 'glass')
    .map(({ foreground, tint }): [ColorName, ColorName] => [foreground, tint]),
];

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
