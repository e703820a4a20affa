import type { ErrorRequestHandler, RequestHandler } from 'express';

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

export const answerFailure: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const failure = explain(error);
  if (failure.status >= 500) request.log.error({ failure }, failure.message);
  response.status(failure.status).json(failure.reply);
};
