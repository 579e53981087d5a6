import { extractWishLinks } from './wishLinks';

describe('extractWishLinks', () => {
  it('separates a link from the text around it', () => {
    expect(extractWishLinks('Socks: https://www.shop.example/socks?size=43 in red')).toEqual({
      text: 'Socks: in red',
      links: [{ url: 'https://www.shop.example/socks?size=43', hostname: 'shop.example' }],
    });
  });

  it.each([
    ['http://shop.example/a', 'http://shop.example/a'],
    ['HTTPS://Shop.Example/A', 'https://shop.example/A'],
    ['www.shop.example/a', 'https://www.shop.example/a'],
    ['This one https://shop.example/a.', 'https://shop.example/a'],
    ['Socks (https://shop.example/a)', 'https://shop.example/a'],
    ['Socks(https://shop.example/a)', 'https://shop.example/a'],
    ['<https://shop.example/a>', 'https://shop.example/a'],
    ['靴下https://shop.example/a', 'https://shop.example/a'],
    ['https://wiki.example/Dune_(novel)', 'https://wiki.example/Dune_(novel)'],
  ])('finds the URL in %j', (wishItem, expectedUrl) => {
    expect(extractWishLinks(wishItem).links.map(({ url }) => url)).toEqual([expectedUrl]);
  });

  it('finds every link of a wish', () => {
    const { links } = extractWishLinks('https://a.example or https://b.example');
    expect(links.map(({ hostname }) => hostname)).toEqual(['a.example', 'b.example']);
  });

  it('reports the host that the URL leads to, not its user name', () => {
    const { links } = extractWishLinks('https://shop.example@other.example/a');
    expect(links.map(({ hostname }) => hostname)).toEqual(['other.example']);
  });

  it.each([
    'Wool socks, size 43',
    'Awww.so cute',
    'javascript:alert(1)',
    'tel:5550100',
    'file:///photos/a.jpg',
    'giftwink://group/1',
    'https://',
    'https://[',
  ])('leaves %j as text', (wishItem) => {
    expect(extractWishLinks(wishItem)).toEqual({ text: wishItem, links: [] });
  });
});
