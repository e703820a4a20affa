import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line per request. Headers, query strings and bodies can hold secrets and are left out. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  ({ method, path }, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      const status = response.writableEnded ? response.statusCode : null;
      logger.info({ method, path, status, ms: Math.round(performance.now() - start) }, 'request');
    });
    next();
  };
