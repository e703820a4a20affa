import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { HttpSettings } from './config/server.config';
import { answerFailures, refuseUnknownPath } from './middleware/failure.middleware';
import { logRequests } from './middleware/request-log.middleware';

const PREFLIGHT_SECONDS = 7200;

export function expressApp(routes: Router, { proxyHops }: HttpSettings, logger: Logger): Express {
  const app = express();
  app.set('trust proxy', proxyHops);
  // Only the bundle can be cached, and it brings its own tag.
  app.disable('etag');

  app.use(logRequests(logger), helmet(), compression());
  // Any origin may call: the API takes bearer tokens and sets no cookie.
  app.use(cors({ maxAge: PREFLIGHT_SECONDS }));
  app.use(routes, refuseUnknownPath, answerFailures(logger));
  return app;
}
