import { SYNC_LIMITS } from '@pista-b/core/api';
import { json, Router, type RequestHandler } from 'express';

import type { HttpSettings } from '../config/server.config';
import type { AccountController } from '../controllers/account.controller';
import type { ContentController } from '../controllers/content.controller';
import type { EntitlementController } from '../controllers/entitlement.controller';
import type { HealthController } from '../controllers/health.controller';
import type { SyncController } from '../controllers/sync.controller';
import type { TutorController } from '../controllers/tutor.controller';
import { limitByAccount, limitByAddress } from '../middleware/rate-limit.middleware';

/** Room for Apple's notifications, which carry certificate chains. */
const BODY_BYTES = 64_000;
/** Each one is work for a store or the model, even when it ends in a refusal. */
const OUTSIDE_CALLS_PER_MINUTE = 20;

interface Controllers {
  account: AccountController;
  sync: SyncController;
  entitlement: EntitlementController;
  tutor: TutorController;
  content: ContentController;
  health: HealthController;
}

export function apiRoutes(
  { account, sync, entitlement, tutor, content, health }: Controllers,
  requireSignIn: RequestHandler,
  { requestsPerMinute }: HttpSettings,
): Router {
  const body = json({ limit: BODY_BYTES });
  const syncBody = json({ limit: SYNC_LIMITS.bytes });
  const anyone = limitByAddress(requestsPerMinute.address);
  const downloads = limitByAddress(requestsPerMinute.address);
  const signedIn = [requireSignIn, limitByAccount(requestsPerMinute.account)];
  const costly = () => limitByAccount(OUTSIDE_CALLS_PER_MINUTE);

  return Router()
    .post('/sync', ...signedIn, syncBody, sync.exchange)
    .post('/auth/register', anyone, body, account.signUp)
    .post('/auth/login', anyone, body, account.signIn)
    .post('/auth/google', anyone, body, account.signInWithGoogle)
    .post('/auth/code', anyone, body, account.sendCode)
    .post('/auth/reset', anyone, body, account.resetPassword)
    .post('/auth/logout', requireSignIn, account.signOut)
    .delete('/account', requireSignIn, account.erase)
    .post('/entitlements', ...signedIn, costly(), body, entitlement.grant)
    .post('/apple/notifications', anyone, body, entitlement.hearFromApple)
    .post('/tutor', ...signedIn, costly(), body, tutor.explain)
    .get('/content/version', content.sendVersion)
    .get('/content/bundle', downloads, content.sendBundle)
    .get('/health', health.report);
}
