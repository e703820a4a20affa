import type { RequestHandler } from 'express';

import type { EntitlementService } from '../services/entitlement.service';
import type { RefundService } from '../services/refund.service';
import { readAppleNotification, readReceipt } from '../validators/entitlement.validator';

export class EntitlementController {
  constructor(
    private readonly entitlements: EntitlementService,
    private readonly refunds: RefundService,
  ) {}

  grant: RequestHandler = async (request, response) => {
    const { accountId } = response.locals.caller;
    response.json({ user: await this.entitlements.grant(accountId, readReceipt(request.body)) });
  };

  hearFromApple: RequestHandler = async (request, response) => {
    await this.refunds.hearFromApple(readAppleNotification(request.body).signedPayload);
    response.sendStatus(200);
  };
}
