import type { Receipt } from '@pista-b/core/api';

import type { Refund } from '../gateways/gateways';
import type { Database } from './database';
import { FROM_LIVING_ACCOUNT } from './sql';

type Platform = Receipt['platform'];

export interface Entitlement extends Receipt {
  accountId: string;
  purchaseId: string;
  acknowledged: boolean;
  verifiedAt: Date;
}

export interface EntitlementRepository {
  /** Stores it unless the purchase has an owner. Says whether the account owns it afterwards. */
  claim(entitlement: Entitlement): Promise<boolean>;
  /** The ids of the purchases that wait for an acknowledgement and were not refunded. */
  unacknowledged(platform: Platform): Promise<string[]>;
  markAcknowledged(platform: Platform, purchaseId: string): Promise<void>;
  /** Keeps the latest decision on each purchase, in whatever order the news arrives. */
  noteRefund(platform: Platform, refund: Refund): Promise<void>;
  isRefunded(platform: Platform, purchaseId: string): Promise<boolean>;
}

export class SqlEntitlementRepository implements EntitlementRepository {
  constructor(private readonly database: Database) {}

  async claim(claim: Entitlement) {
    const owned = await this.database.rows(
      `INSERT INTO entitlements
         (account_id, platform, purchase_id, product_id, purchase_token, acknowledged, verified_at)
       SELECT id, $2, $3, $4, $5, $6, $7 ${FROM_LIVING_ACCOUNT}
       ON CONFLICT (platform, purchase_id) DO UPDATE SET acknowledged = $6
       WHERE entitlements.account_id = $1
       RETURNING account_id`,
      [
        claim.accountId,
        claim.platform,
        claim.purchaseId,
        claim.productId,
        claim.purchaseToken,
        claim.acknowledged,
        claim.verifiedAt,
      ],
    );
    return owned.length > 0;
  }

  async unacknowledged(platform: Platform) {
    const waiting = await this.database.rows<{ id: string }>(
      'SELECT purchase_id AS id FROM active_entitlements WHERE platform = $1 AND NOT acknowledged',
      [platform],
    );
    return waiting.map(({ id }) => id);
  }

  async markAcknowledged(platform: Platform, purchaseId: string) {
    await this.database.rows(
      'UPDATE entitlements SET acknowledged = true WHERE platform = $1 AND purchase_id = $2',
      [platform, purchaseId],
    );
  }

  async noteRefund(platform: Platform, { purchaseId, reversed, decidedAt }: Refund) {
    await this.database.rows(
      `INSERT INTO refunds (platform, purchase_id, reversed, decided_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (platform, purchase_id) DO UPDATE SET reversed = $3, decided_at = $4
       WHERE refunds.decided_at < $4`,
      [platform, purchaseId, reversed, decidedAt],
    );
  }

  async isRefunded(platform: Platform, purchaseId: string) {
    const found = await this.database.rows(
      'SELECT FROM refunds WHERE platform = $1 AND purchase_id = $2 AND NOT reversed',
      [platform, purchaseId],
    );
    return found.length > 0;
  }
}
