import { parseNameList, validateNameList } from './pastedList';

describe('parseNameList', () => {
  it.each([
    ['line breaks', 'Ana\nBen\nChloé'],
    ['Windows line breaks and blank lines', '\uFEFFAna\r\n\r\nBen\r\nChloé\r\n'],
    ['commas and semicolons', 'Ana, Ben; Chloé,'],
    ['one line with a final line break', 'Ana, Ben, Chloé\n'],
    ['full-width commas', 'Ana，Ben、Chloé'],
    ['bullets', '• Ana\n- Ben\n* Chloé'],
    ['checkboxes', '- [ ] Ana\n- [x] Ben\n☐ Chloé'],
    ['numbering', '1. Ana\n2) Ben\n3 - Chloé'],
    ['numbering on one line', '1. Ana, 2. Ben, 3. Chloé'],
    ['a numbered spreadsheet column', '1\tAna\t\n2\tBen\t\n3\tChloé\t'],
    ['a spreadsheet row', 'Ana\tBen\tChloé'],
    ['trailing commas', 'Ana,\nBen,\nChloé'],
    ['decomposed characters', 'Ana\nBen\nChloe\u0301'],
  ])('reads %s', (_title, text) => {
    expect(parseNameList(text)).toEqual(['Ana', 'Ben', 'Chloé']);
  });

  it('keeps commas within the lines of a list', () => {
    expect(parseNameList('Okafor, Ana\nOkafor, Ben')).toEqual(['Okafor, Ana', 'Okafor, Ben']);
  });

  it.each(['50 Cent', 'Jörg (Süd)', 'Team: Ana', 'Mary-Jane', '007'])(
    'keeps the name %j',
    (name) => {
      expect(parseNameList(name)).toEqual([name]);
    },
  );
});

describe('validateNameList', () => {
  it('names the existing participant of a duplicate', () => {
    const [result] = validateNameList(['JOSÉ'], [{ id: '1', name: 'José' }]);
    expect(result?.error).toMatch(/^José is already/);
  });

  it('flags only the second occurrence of a repeated name', () => {
    const errors = validateNameList(['Ana', 'ana'], []).map(({ error }) => error);
    expect(errors).toEqual([null, expect.stringContaining('twice')]);
  });

  it('reports the length of an overlong name', () => {
    const [result] = validateNameList(['🎁'.repeat(31)], []);
    expect(result?.error).toBe('That’s 31 characters. The limit is 30.');
  });

  it('accepts a name of 30 code points', () => {
    expect(validateNameList(['🎁'.repeat(30)], [])).toEqual([
      { value: '🎁'.repeat(30), error: null },
    ]);
  });
});
