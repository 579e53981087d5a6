import {
  extractJoinCode,
  formatInviteMessage,
  generateJoinCode,
  getJoinCodeError,
} from './joinCode';

describe('extractJoinCode', () => {
  it.each([
    'k7m4xp',
    ' K7M 4XP\n',
    'K7M-4XP',
    'k7m–4xp',
    'Ｋ７Ｍ４ＸＰ',
    'The code is K7M4XP, see you!',
  ])('finds K7M4XP in %j', (text) => {
    expect(extractJoinCode(text)).toBe('K7M4XP');
  });

  it('finds the code in an invite whose group name looks like a code', () => {
    expect(extractJoinCode(formatInviteMessage('XMAS27 Your code: PARTY2', 'K7M4XP'))).toBe(
      'K7M4XP',
    );
  });

  it('yields an error for a message with two codes', () => {
    expect(getJoinCodeError(extractJoinCode('K7M4XP or ABC234'))).toMatch('6 letters and digits');
  });
});

describe('getJoinCodeError', () => {
  it('names a character that is not in the alphabet', () => {
    expect(getJoinCodeError('K70')).toMatch('“0”');
  });

  it('accepts an incomplete code', () => {
    expect(getJoinCodeError('K7M')).toBeNull();
  });
});

it('generates no ambiguous character for any random value', () => {
  let counter = 0;
  const codes = Array.from({ length: 6 }, () => generateJoinCode((max) => counter++ % max));
  expect(codes.join('')).toMatch(/^[2-9A-HJKMNP-Z]{36}$/);
});
