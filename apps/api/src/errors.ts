export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthorized: 401,
  insufficient_credits: 402,
  premium_required: 402,
  assistant_locked: 402,
  not_found: 404,
  brand_kit_deleted: 409,
  purchase_pending: 409,
  purchase_already_used: 409,
  unlock_conflict: 409,
  design_deleted: 409,
  design_stale: 409,
  write_conflict: 409,
  export_conflict: 409,
  payload_too_large: 413,
  image_too_large: 413,
  storage_limit_reached: 413,
  unsupported_media_type: 415,
  invalid_request: 422,
  code_invalid: 422,
  code_expired: 422,
  code_attempts_exceeded: 422,
  credentials_invalid: 422,
  purchase_rejected: 422,
  prompt_blocked: 422,
  brand_kit_not_found: 422,
  category_not_found: 422,
  media_not_found: 422,
  brand_kit_limit_reached: 422,
  design_limit_reached: 422,
  design_not_found: 422,
  copy_unavailable: 422,
  video_invalid: 422,
  music_track_not_found: 422,
  render_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  // Not 503, which makes the app postpone its whole sync, although only files are affected.
  storage_unavailable: 500,
  database_unavailable: 503,
  code_delivery_failed: 503,
  purchase_verification_failed: 503,
  rendering_unavailable: 503,
  not_ready: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

type ApiErrorOptions = ErrorOptions & { retryAfterSec?: number };

/** An expected failure. `code` and `message` are sent to the client; `cause` is only logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }
}
