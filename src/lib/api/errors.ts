import { AppError, getErrorCode, type AppErrorCode } from '@/lib/domain/errors';

import type { Schemas } from './types';

type ServerErrorCode = Schemas['ErrorCode'];

const APP_ERROR_CODES: Record<ServerErrorCode, AppErrorCode> = {
  invalid_request: 'invalid_request',
  payload_too_large: 'invalid_request',
  unauthorized: 'claim_revoked',
  forbidden: 'forbidden',
  claim_revoked: 'claim_revoked',
  group_not_found: 'group_not_found',
  participant_not_found: 'participant_not_found',
  photo_not_found: 'invalid_photo',
  join_request_not_found: 'participant_not_found',
  route_not_found: 'server_unavailable',
  join_code_taken: 'unexpected',
  already_claimed: 'already_claimed',
  phone_already_has_claim: 'phone_already_has_claim',
  duplicate_name: 'duplicate_name',
  limit_exceeded: 'invalid_request',
  group_frozen: 'group_frozen',
  group_changed: 'group_changed',
  stale_draw: 'group_changed',
  invalid_draw: 'unexpected',
  unclaimed_participants: 'unclaimed_participants',
  not_drawn: 'not_drawn',
  wishlist_closed: 'wishlist_closed',
  invalid_photo: 'invalid_photo',
  rate_limited: 'rate_limited',
  service_unavailable: 'server_unavailable',
  internal_error: 'server_unavailable',
};

/** The codes whose text for the user depends on the field, keyed by `code field`. */
const FIELD_ERROR_CODES: Partial<Record<`${ServerErrorCode} ${string}`, AppErrorCode>> = {
  'limit_exceeded participants': 'participant_limit',
  'limit_exceeded joinRequests': 'participant_limit',
  'limit_exceeded exclusions': 'exclusion_limit',
  'payload_too_large photo': 'invalid_photo',
};

const TRANSIENT_CODES: readonly AppErrorCode[] = [
  'offline',
  'server_unavailable',
  'rate_limited',
  'unexpected',
];

/** An error response of the API itself, as opposed to one of a proxy or a captive portal. */
class ApiError extends AppError {
  readonly serverCode: ServerErrorCode;

  constructor({ code, field, message }: Schemas['ErrorBody']) {
    super(FIELD_ERROR_CODES[`${code} ${field}`] ?? APP_ERROR_CODES[code], `${code}: ${message}`);
    this.serverCode = code;
  }
}

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  const code = typeof body === 'object' && body !== null && 'code' in body ? body.code : null;
  return Object.keys(APP_ERROR_CODES).some((serverCode) => serverCode === code);
}

export function createResponseError(status: number, body: unknown): AppError {
  if (isErrorBody(body)) return new ApiError(body);
  return new AppError('server_unavailable', `HTTP ${status} response without a known error code`);
}

export function hasServerCode(error: unknown, ...serverCodes: ServerErrorCode[]): boolean {
  return error instanceof ApiError && serverCodes.includes(error.serverCode);
}

/** Returns a rejection handler that resolves to null for `serverCodes` and rethrows the rest. */
export function ignoreServerCodes(...serverCodes: ServerErrorCode[]): (error: unknown) => null {
  return (error) => {
    if (hasServerCode(error, ...serverCodes)) return null;
    throw error;
  };
}

/** Whether the same request may succeed later. It may also have been applied already. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}
