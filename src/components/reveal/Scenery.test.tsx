import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { REVEAL_STYLE_IDS } from '@/lib/domain/types';

import { Scenery } from './Scenery';

const MAX_SPRITE_COUNT = 32;

/** Renders through the native components of react-native-svg and returns their tree as JSON. */
async function renderScenery(props: ComponentProps<typeof Scenery>, width: number, height: number) {
  await render(<Scenery {...props} />);
  const container = screen.getByTestId('scenery', { includeHiddenElements: true });
  await fireEvent(container, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  return JSON.stringify(screen.toJSON());
}

function countSvgViews(tree: string) {
  return tree.split('"type":"RNSVGSvgView').length - 1;
}

describe.each(REVEAL_STYLE_IDS)('the scenery of %s', (styleId) => {
  it('is a single SVG view on a banner that is not animated', async () => {
    const tree = await renderScenery({ styleId, variant: 'banner' }, 350, 92);
    expect(countSvgViews(tree)).toBe(1);
    expect(tree).not.toContain('NaN');
  });

  it(`has at most ${MAX_SPRITE_COUNT} sprites on a tablet`, async () => {
    const tree = await renderScenery({ styleId, variant: 'screen', isAnimated: true }, 1024, 1366);
    expect(countSvgViews(tree)).toBeGreaterThan(1);
    expect(countSvgViews(tree)).toBeLessThanOrEqual(MAX_SPRITE_COUNT);
    expect(tree).not.toContain('NaN');
  });
});
