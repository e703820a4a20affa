import { PREMIUM_PRODUCT_ID, type Receipt, type User } from '@pista-b/core/api';
import type { Logger } from 'pino';

import { ApiError, notSetUp, signedOut } from '../api-error';
import type { Purchase, Stores } from '../gateways/gateways';
import type { AccountRepository } from '../repositories/account.repository';
import type { EntitlementRepository } from '../repositories/entitlement.repository';
import type { Clock } from '../time';
import { UUID } from '../uuid';

interface Needs {
  accounts: AccountRepository;
  entitlements: EntitlementRepository;
  stores: Stores;
  logger: Logger;
  now: Clock;
}

const refused = (why: string) => new ApiError('purchase_refused', why);
const refunded = () => refused('This purchase was refunded or cancelled.');
const taken = () => new ApiError('purchase_taken', 'This purchase belongs to another account.');

export class EntitlementService {
  constructor(private readonly needs: Needs) {}

  async grant(accountId: string, receipt: Receipt): Promise<User> {
    const { accounts, entitlements, now } = this.needs;
    const { purchaseId, buyerId, acknowledged } = await this.verify(receipt);

    // A purchase names its buyer for ever, so it is free again once that account is deleted.
    if (buyerId !== accountId && (await this.isLivingAccount(buyerId))) throw taken();
    const claim = { ...receipt, accountId, purchaseId, acknowledged, verifiedAt: new Date(now()) };
    if (!(await entitlements.claim(claim))) throw taken();
    if (!acknowledged) await this.acknowledge(purchaseId);

    const account = await accounts.withId(accountId);
    if (!account) throw signedOut();
    return account.user;
  }

  /** Google Play refunds a purchase that nobody acknowledges within three days. */
  async retryAcknowledgements(): Promise<void> {
    for (const purchaseId of await this.needs.entitlements.unacknowledged('android')) {
      await this.acknowledge(purchaseId);
    }
  }

  private async verify({ platform, productId, purchaseToken }: Receipt): Promise<Purchase> {
    const { entitlements, stores } = this.needs;
    if (productId !== PREMIUM_PRODUCT_ID) throw refused('This product is not Premium.');
    const store = stores[platform];
    if (!store) throw notSetUp(`The store for ${platform}`);

    const verdict = await store.verify(purchaseToken);
    switch (verdict.state) {
      case 'unknown':
        throw refused('The store does not know this as a purchase of Premium.');
      case 'pending':
        throw new ApiError('purchase_pending', 'The store is still waiting for the payment.');
      case 'refunded':
        await entitlements.noteRefund(platform, verdict.refund);
        throw refunded();
      case 'purchased':
        if (await entitlements.isRefunded(platform, verdict.purchase.purchaseId)) throw refunded();
        return verdict.purchase;
    }
  }

  private async isLivingAccount(id = ''): Promise<boolean> {
    return UUID.test(id) && (await this.needs.accounts.withId(id)) !== null;
  }

  /** The buyer has Premium whether or not this works: what fails waits for the next retry. */
  private async acknowledge(purchaseId: string): Promise<void> {
    const { entitlements, stores, logger } = this.needs;
    if (!stores.android) return;
    try {
      await stores.android.acknowledge(purchaseId);
      await entitlements.markAcknowledged('android', purchaseId);
    } catch (failure) {
      logger.warn({ failure }, 'could not acknowledge a purchase');
    }
  }
}
