import { rateLimit, type Options } from 'express-rate-limit';

import { ApiError } from '../api-error';
import { MINUTE } from '../time';

const perMinute = (limit: number, source: string): Partial<Options> => ({
  limit,
  windowMs: MINUTE,
  standardHeaders: true,
  legacyHeaders: false,
  handler: (_request, _response, next) => {
    next(new ApiError('too_many_tries', `Too many requests from this ${source}. Wait a minute.`));
  },
});

/** A carrier puts many phones behind one address, so this limit only stops floods. */
export const limitByAddress = (limit: number) => rateLimit(perMinute(limit, 'address'));

export const limitByAccount = (limit: number) =>
  rateLimit({
    ...perMinute(limit, 'account'),
    keyGenerator: (_request, response) => response.locals.caller.accountId,
  });
