import { LIMITS, MIN_PARTICIPANT_COUNT } from './limits';
import { formatCount } from './text';

/** The text that users see for each failure. */
const USER_MESSAGES = {
  offline: 'Connection needed. Check your connection and try again.',
  server_unavailable: 'Giftwink can’t be reached right now. Try again in a moment.',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  group_not_found: 'Group not found. It has ended or was deleted.',
  participant_not_found: 'That person is no longer in this group.',
  already_claimed: 'Already claimed. Someone else has just picked that name.',
  phone_already_has_claim: 'This phone already has a name in this group.',
  claim_revoked: 'Your name was released. Pick it again to continue.',
  forbidden: 'This phone isn’t allowed to do that.',
  duplicate_name: 'That name is already in the group.',
  participant_limit: `A group can have up to ${formatCount(LIMITS.participantCount, 'person', 'people')}.`,
  exclusion_limit: `A group can have up to ${formatCount(LIMITS.exclusionCount, 'exclusion')}.`,
  group_frozen: 'Names have been drawn, so people and exclusions can’t change.',
  group_changed: 'The group changed just now, so nothing was drawn. Check it and draw again.',
  too_few_participants: `A draw needs at least ${MIN_PARTICIPANT_COUNT} people.`,
  unclaimed_participants: 'Not everyone has joined yet.',
  draw_impossible: 'These exclusions make a draw impossible.',
  not_drawn: 'Names haven’t been drawn yet.',
  wishlist_closed: 'The exchange date has passed, so wishes can’t change.',
  invalid_photo: 'That photo couldn’t be read. Try a different one.',
  invalid_request: 'That couldn’t be saved. Check what you typed and try again.',
  unexpected: 'That didn’t work, and nothing was changed. Try again.',
} as const;

export type AppErrorCode = keyof typeof USER_MESSAGES;

/** A failure that the user can be told about. `message` is technical and never displayed. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

export function getMessageForCode(code: AppErrorCode): string {
  return USER_MESSAGES[code];
}

export function getErrorMessage(error: unknown): string {
  return getMessageForCode(getErrorCode(error));
}
