import type { RequestHandler } from 'express';

import type { Caller, SignInService } from '../services/sign-in.service';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on the routes behind `requireSignIn`. */
    caller: Caller;
  }
}

export const requireSignIn =
  (signIns: SignInService): RequestHandler =>
  async (request, response, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    response.locals.caller = await signIns.identify(token);
    next();
  };
