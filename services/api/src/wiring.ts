import { createSecretKey } from 'node:crypto';

import type { Bundle } from '@pista-b/core/course';
import type { Logger } from 'pino';

import { expressApp } from './app';
import type { ApiSettings } from './config/server.config';
import { AccountController } from './controllers/account.controller';
import { ContentController } from './controllers/content.controller';
import { EntitlementController } from './controllers/entitlement.controller';
import { HealthController } from './controllers/health.controller';
import { SyncController } from './controllers/sync.controller';
import { TutorController } from './controllers/tutor.controller';
import type { Gateways } from './gateways/gateways';
import { requireSignIn } from './middleware/signed-in.middleware';
import type { Repositories } from './repositories/repositories';
import { apiRoutes } from './routes/api.routes';
import { AccountService } from './services/account.service';
import { CodeService } from './services/code.service';
import { EntitlementService } from './services/entitlement.service';
import { GoogleService } from './services/google.service';
import { LedgerService } from './services/ledger.service';
import { RefundService } from './services/refund.service';
import { SignInService } from './services/sign-in.service';
import { SyncService } from './services/sync.service';
import { TriesService } from './services/tries.service';
import { TutorService } from './services/tutor.service';
import { UpkeepService } from './services/upkeep.service';
import type { Clock } from './time';

/** All that the API takes from outside, besides its storage. */
export interface World {
  settings: ApiSettings;
  bundle: Bundle;
  gateways: Gateways;
  logger: Logger;
  now: Clock;
}

function wireServices(stored: Repositories, { settings, bundle, gateways, logger, now }: World) {
  const { accounts, entitlements } = stored;
  const { mailer, google, stores, model } = gateways;
  const { jwtSecret, bcryptRounds } = settings;
  const secret = createSecretKey(jwtSecret, 'utf8');

  const signIns = new SignInService(stored.signIns, accounts, secret);
  const tries = new TriesService(stored.tries, now);
  const codes = new CodeService({ accounts, codes: stored.codes, tries, mailer, secret, now });
  const ledger = new LedgerService(stored.records);
  return {
    signIns,
    tries,
    codes,
    accounts: new AccountService({ accounts, signIns, tries, codes, bcryptRounds, now }),
    google: new GoogleService(accounts, signIns, google, now),
    sync: new SyncService(ledger, now),
    tutor: new TutorService(ledger, bundle, model, now),
    entitlements: new EntitlementService({ accounts, entitlements, stores, logger, now }),
    refunds: new RefundService(entitlements, stores),
  };
}

export function wireApi(repositories: Repositories, world: World) {
  const { settings, bundle, logger } = world;
  const { signIns, tries, codes, accounts, google, sync, tutor, entitlements, refunds } =
    wireServices(repositories, world);

  const controllers = {
    account: new AccountController(accounts, google, codes, signIns),
    sync: new SyncController(sync),
    entitlement: new EntitlementController(entitlements, refunds),
    tutor: new TutorController(tutor),
    content: new ContentController(bundle),
    health: new HealthController(repositories.ping),
  };
  const chores = {
    'ask Google Play for refunds': () => refunds.askGooglePlay(),
    'acknowledge purchases': () => entitlements.retryAcknowledgements(),
    'forget expired tries': () => tries.forgetExpired(),
  };
  return {
    app: expressApp(apiRoutes(controllers, requireSignIn(signIns), settings), settings, logger),
    upkeep: new UpkeepService(chores, logger),
  };
}
