/** Letters and digits without the ambiguous 0, O, 1, I and L. */
const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const JOIN_CODE_LENGTH = 6;

const JOIN_CODE_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);
const INVITE_CODE_LABEL = 'Your code:';
const SEPARATORS = /[\s\u200B-\u200F\u2010-\u2015-]/g;

export function generateJoinCode(getRandomInt: (exclusiveMax: number) => number): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(getRandomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
}

export function isJoinCode(text: string): boolean {
  return JOIN_CODE_PATTERN.test(text);
}

export function formatInviteMessage(groupName: string, joinCode: string): string {
  return (
    `Join our Secret Santa “${groupName}”! Open Giftwink and tap “Join with code”.\n` +
    `${INVITE_CODE_LABEL} ${joinCode}`
  );
}

/**
 * Returns the code characters in typed or pasted `text`, in upper case and without separators.
 * From a message that holds one code it returns that code. The result may be an invalid code.
 */
export function extractJoinCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  // A group's name may look like a code, so only the text after an invite's label counts.
  const candidateText = normalizedText.split(INVITE_CODE_LABEL).at(-1) ?? '';
  const codes = new Set(candidateText.split(/[^A-Za-z0-9]+/).filter(isJoinCode));
  const [code] = codes;
  if (code !== undefined && codes.size === 1) return code;
  return candidateText.toUpperCase().replace(SEPARATORS, '');
}

/** Returns why `code`, from `extractJoinCode`, cannot become a valid code by typing on. */
export function getJoinCodeError(code: string): string | null {
  if (code.length > JOIN_CODE_LENGTH) return `A code has ${JOIN_CODE_LENGTH} letters and digits.`;
  const invalidCharacter = Array.from(code).find((item) => !JOIN_CODE_ALPHABET.includes(item));
  if (invalidCharacter === undefined) return null;
  return `Codes never contain “${invalidCharacter}”. Check that character.`;
}
