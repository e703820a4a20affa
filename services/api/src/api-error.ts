import type { ErrorCode, ErrorReply } from '@pista-b/core/api';

const STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  google_refused: 401,
  signed_out: 401,
  account_deleted: 401,
  premium_required: 402,
  not_found: 404,
  email_taken: 409,
  email_unverified: 409,
  cursor_unknown: 409,
  purchase_pending: 409,
  purchase_taken: 409,
  no_wheels: 409,
  too_large: 413,
  purchase_refused: 422,
  too_many_tries: 429,
  internal: 500,
  unavailable: 503,
};

/** A failure that the caller is told about. Its `cause` goes only to the log. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }

  get status(): number {
    return STATUS[this.code];
  }

  get reply(): ErrorReply {
    return { error: { code: this.code, message: this.message } };
  }
}

export const signedOut = () =>
  new ApiError('signed_out', 'The bearer token is missing, invalid or revoked.');

export const unreachable = (service: string, cause: unknown) =>
  new ApiError('unavailable', `${service} is unavailable. Try again later.`, cause);

export const notSetUp = (service: string) =>
  new ApiError('unavailable', `${service} is not set up on this server.`);
