import { countCharacters, filterByName, formatNameList, getNameKey, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['  Ana \t Maria\u00A0', 'Ana Maria'],
    ['Jose\u0301', 'José'],
    ['\u202AAna\u202C\u200B', 'Ana'],
    ['Ana\u0000Maria', 'Ana Maria'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each(['Jörg (Süd)', "O'Neil", 'Team: Ana', '李明', '👨‍👩‍👧', '<b>'])('keeps %j', (text) => {
    expect(normalizeText(text)).toBe(text);
  });
});

it('counts code points, not UTF-16 units', () => {
  expect(countCharacters('🎁e\u0301')).toBe(2);
});

describe('getNameKey', () => {
  it.each(['Jose\u0301', 'JOSÉ', 'José '])('gives %j the key of "José"', (name) => {
    expect(getNameKey(name)).toBe(getNameKey('José'));
  });

  it('distinguishes names that differ in a diacritic', () => {
    expect(getNameKey('Jose')).not.toBe(getNameKey('José'));
  });
});

it('filters names regardless of case and diacritics', () => {
  expect(filterByName([{ name: 'Chloé' }, { name: 'Ben' }], ' LOE')).toEqual([{ name: 'Chloé' }]);
});

it.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Chloé'], 'Ana, Ben and Chloé'],
  [['Ana', 'Ben', 'Chloé', 'Dev', 'Elif'], 'Ana, Ben, Chloé and 2 others'],
])('formats %j as %j', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});
