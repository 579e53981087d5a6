import { REVEAL_STYLE_IDS } from '@/lib/domain/types';
import { PALETTES } from '@/ui/tokens';

import { getContrastRatio } from '../../../test/getContrastRatio';
import { REVEAL_STYLES } from './revealStyles';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const MAX_PARTICLE_COUNT = 24;

describe.each(REVEAL_STYLE_IDS)('the style %s', (styleId) => {
  const { gradient, bannerGradient, card, button, scenery } = REVEAL_STYLES[styleId];

  it.each(['text', 'mutedText', 'accent'] as const)('has readable card %s', (role) => {
    expect(getContrastRatio(card[role], card.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(getContrastRatio(card[role], card.panel)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has readable white text on a banner and above the ground of a screen', () => {
    for (const color of [...bannerGradient, gradient[0], gradient[1]]) {
      expect(getContrastRatio(PALETTES.light.white, color)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    }
  });

  it('has a readable button that stands out from the ground', () => {
    const groundColor = scenery.screen.findLast((layer) => layer.kind === 'hill')!.color;
    expect(getContrastRatio(button.text, button.background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
    expect(getContrastRatio(button.background, groundColor)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });

  it(`animates at most ${MAX_PARTICLE_COUNT} particles`, () => {
    const counts = scenery.screen.map((layer) => (layer.kind === 'particles' ? layer.count : 0));
    expect(counts.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(MAX_PARTICLE_COUNT);
  });
});
