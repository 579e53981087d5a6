import { createSceneLayout } from './layers';

describe('createSceneLayout', () => {
  it.each([280, 350, 390])(
    'keeps ornaments between the text and the gift of a card %i wide',
    (width) => {
      const { openArea } = createSceneLayout('banner', width, 92);
      expect(openArea.x).toBeGreaterThanOrEqual(width / 2);
      expect(openArea.x + openArea.width).toBeLessThanOrEqual(width - 92);
    },
  );

  it('keeps ornaments between the buttons and above the title of a header', () => {
    const { openArea } = createSceneLayout('banner', 390, 230);
    expect(openArea.x).toBeGreaterThanOrEqual(64);
    expect(openArea.x + openArea.width).toBeLessThanOrEqual(390 - 64);
    expect(openArea.y + openArea.height).toBeLessThanOrEqual(115);
  });

  it('enlarges particles on a tablet instead of adding more', () => {
    const { density, scale } = createSceneLayout('screen', 1024, 1366);
    expect(density).toBe(1);
    expect(scale).toBeGreaterThan(1);
  });
});
