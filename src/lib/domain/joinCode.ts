/** Letters and digits without the look-alikes 0, O, 1, I and L. */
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
 * From an invite message it returns the code alone. The result may be incomplete or invalid.
 */
export function extractJoinCode(text: string): string {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const labelIndex = upperCaseText.lastIndexOf(INVITE_CODE_LABEL.toUpperCase());
  if (labelIndex === -1) return upperCaseText.replace(SEPARATORS, '');
  return upperCaseText
    .slice(labelIndex + INVITE_CODE_LABEL.length)
    .replace(SEPARATORS, '')
    .slice(0, JOIN_CODE_LENGTH);
}
