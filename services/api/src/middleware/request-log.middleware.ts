import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** One line per request. Headers, query strings and bodies can hold secrets and are left out. */
export const logRequests = (logger: Logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }: Request) => ({
        id,
        method,
        path: originalUrl.split('?', 1)[0],
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // pino-http makes up an error for each 5xx. The real one is logged where it is answered.
      err: () => undefined,
    },
  });
