import { REVEAL_STYLE_IDS } from '@/lib/domain/types';

import { REVEAL_STYLES } from '../revealStyles';
import { createConfettiAnimation } from './createConfettiAnimation';

type Keyframes = { t: number; s: number[] }[];

describe.each(REVEAL_STYLE_IDS)('the confetti of %s', (styleId) => {
  const { confetti } = REVEAL_STYLES[styleId];
  const animation = createConfettiAnimation(confetti, 390, 844);
  const { layers } = animation;

  it('serializes without NaN, which JSON turns into null', () => {
    expect(JSON.stringify(animation)).not.toContain('null');
  });

  it('has every combination of the style’s colors and shapes', () => {
    const variants = new Set(layers.map((layer) => JSON.stringify(layer.shapes)));
    expect(variants.size).toBe(confetti.colors.length * confetti.shapes.length);
  });

  it('starts inside the box at the center', () => {
    for (const { ks } of layers) {
      expect(Math.abs(ks.p.x.k[0].s[0] - 195)).toBeLessThanOrEqual(30);
      expect(ks.p.y.k[0].s).toEqual([422]);
    }
  });

  it('is invisible in its first and last frame', () => {
    for (const { ks } of layers) {
      expect([ks.o.k[0].s, ks.o.k.at(-1).s]).toEqual([[0], [0]]);
      expect(ks.o.k.at(-1).t).toBeLessThan(animation.op);
    }
  });

  it('has strictly increasing keyframe times', () => {
    const properties: Keyframes[] = layers.flatMap(({ ks }) => [
      ks.p.x.k,
      ks.p.y.k,
      ks.s.k,
      ks.r.k,
      ks.o.k,
    ]);
    for (const keyframes of properties) {
      const times = keyframes.map(({ t }) => t);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    }
  });

  it('puts ty first in each shape item, as lottie-android requires', () => {
    const firstKeys = layers.flatMap((layer) =>
      layer.shapes.map((item: object) => Object.keys(item)[0]),
    );
    expect(new Set(firstKeys)).toEqual(new Set(['ty']));
  });
});
