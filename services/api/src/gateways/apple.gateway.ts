import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';

import { unreachable } from '../api-error';
import { withinDeadline } from './deadline';
import type { AppStore, Refund, Verdict } from './gateways';

interface AppleSettings {
  bundleId: string;
  appId: number;
  roots: Buffer[];
  acceptSandbox: boolean;
  /** Whether to ask Apple if a signing certificate was revoked. */
  onlineChecks: boolean;
}

const REFUND_NEWS: ReadonlySet<string | undefined> = new Set([
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REVOKE,
  NotificationTypeV2.REFUND_REVERSED,
]);

const isRefusal = (error: unknown) =>
  error instanceof VerificationException &&
  error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;

export class AppleGateway implements AppStore {
  private readonly verifiers: SignedDataVerifier[];

  constructor({ roots, onlineChecks, acceptSandbox, bundleId, appId }: AppleSettings) {
    // Never Xcode or LocalTesting: for those the library checks no signature.
    const environments = [Environment.PRODUCTION, ...(acceptSandbox ? [Environment.SANDBOX] : [])];
    this.verifiers = environments.map(
      (environment) => new SignedDataVerifier(roots, onlineChecks, environment, bundleId, appId),
    );
  }

  async verify(signedTransaction: string): Promise<Verdict> {
    const transaction = await this.premiumTransaction(signedTransaction);
    const purchaseId = transaction?.originalTransactionId;
    if (!purchaseId) return { state: 'unknown' };

    if (transaction.revocationDate) {
      const decidedAt = new Date(transaction.revocationDate);
      return { state: 'refunded', refund: { purchaseId, reversed: false, decidedAt } };
    }
    const buyerId = transaction.appAccountToken?.toLowerCase();
    return { state: 'purchased', purchase: { purchaseId, buyerId, acknowledged: true } };
  }

  async readNotification(signedPayload: string): Promise<{ refund?: Refund } | null> {
    const news = await this.decode((apple) => apple.verifyAndDecodeNotification(signedPayload));
    if (!news) return null;

    const { notificationType, signedDate, data } = news;
    if (!REFUND_NEWS.has(notificationType) || !signedDate || !data?.signedTransactionInfo)
      return {};
    const transaction = await this.premiumTransaction(data.signedTransactionInfo);
    const purchaseId = transaction?.originalTransactionId;
    if (!purchaseId) return {};

    const reversed = notificationType === NotificationTypeV2.REFUND_REVERSED;
    return { refund: { purchaseId, reversed, decidedAt: new Date(signedDate) } };
  }

  private async premiumTransaction(signed: string) {
    const transaction = await this.decode((apple) => apple.verifyAndDecodeTransaction(signed));
    const isPremium =
      transaction?.productId === PREMIUM_PRODUCT_ID && transaction.type === Type.NON_CONSUMABLE;
    return isPremium ? transaction : null;
  }

  /** The payload as the first environment that accepts it reads it, or null if none does. */
  private async decode<Payload>(read: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const verifier of this.verifiers) {
      try {
        return await withinDeadline(read(verifier));
      } catch (error) {
        if (!isRefusal(error)) throw unreachable('The App Store', error);
      }
    }
    return null;
  }
}
