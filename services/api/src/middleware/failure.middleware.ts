import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from '../api-error';

/** What Express and its body parser say about a request that they cannot read. */
interface ReadFailure {
  status?: number;
  type?: string;
  limit?: number;
  message?: string;
}

function explain(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const failure: ReadFailure = typeof error === 'object' && error ? error : {};
  const { status = 500, type, limit, message = '' } = failure;
  if (status >= 500) return new ApiError('internal', 'The server failed unexpectedly.', error);
  if (limit) return new ApiError('too_large', `The body is larger than ${limit} bytes.`);
  const cause = type === 'entity.parse.failed' ? 'its body is not a valid JSON object' : message;
  return new ApiError('invalid_request', `The request cannot be read: ${cause}.`);
}

export const refuseUnknownPath: RequestHandler = (request) => {
  throw new ApiError('not_found', `There is no ${request.method} ${request.path}.`);
};

export const answerFailures =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, { method, path }, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const failure = explain(error);
    if (failure.status >= 500) logger.error({ method, path, failure }, failure.message);
    response.status(failure.status).json(failure.reply);
  };
