import { parseWishes, toStoredWishes, toWishRows } from './wishRows';

const OVERLONG_WISH = 'x'.repeat(121);

describe('toStoredWishes', () => {
  it('normalizes valid rows and drops blank ones', () => {
    expect(toStoredWishes([' Wool  socks', ' ', 'Tea'])).toEqual({
      items: ['Wool socks', 'Tea'],
      draft: '',
    });
  });

  it('keeps an overlong row whole in the draft', () => {
    expect(toStoredWishes(['Tea', OVERLONG_WISH])).toEqual({
      items: ['Tea'],
      draft: OVERLONG_WISH,
    });
  });

  it('keeps rows past the 20th in the draft', () => {
    const texts = Array.from({ length: 22 }, (_, index) => `Wish ${index + 1}`);
    expect(toStoredWishes(texts)).toEqual({ items: texts.slice(0, 20), draft: 'Wish 21\nWish 22' });
  });
});

it('restores items and draft lines as rows', () => {
  expect(toWishRows({ items: ['Tea'], draft: OVERLONG_WISH })).toEqual(['Tea', OVERLONG_WISH]);
});

describe('parseWishes', () => {
  it('splits a pasted list into wishes', () => {
    expect(parseWishes('- Socks, size 43\n- 1.5 l flask\n')).toEqual([
      'Socks, size 43',
      '1.5 l flask',
    ]);
  });

  it('keeps a single wish as typed', () => {
    expect(parseWishes('2 - 3 paperbacks\n')).toEqual(['2 - 3 paperbacks']);
  });
});
