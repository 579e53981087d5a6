import type { Schemas } from '@/lib/api/types';

const STATUS_BY_CODE: Record<Schemas['ErrorCode'], number> = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  claim_revoked: 403,
  group_not_found: 404,
  participant_not_found: 404,
  photo_not_found: 404,
  join_request_not_found: 404,
  route_not_found: 404,
  join_code_taken: 409,
  already_claimed: 409,
  phone_already_has_claim: 409,
  duplicate_name: 409,
  group_frozen: 409,
  group_changed: 409,
  stale_draw: 409,
  unclaimed_participants: 409,
  not_drawn: 409,
  wishlist_closed: 409,
  payload_too_large: 413,
  limit_exceeded: 422,
  invalid_draw: 422,
  invalid_photo: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** A refusal, with the status and the body that the Rust server gives it. */
export class RequestError extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorBody'];

  constructor(code: Schemas['ErrorCode'], field: string | null = null) {
    super(`The request was refused with ${code}`);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, field, message: this.message };
  }

  toResponse(): Response {
    return new Response(JSON.stringify(this.body), { status: this.status });
  }
}
