import { ApiError, notSetUp } from '../api-error';
import type { Stores } from '../gateways/gateways';
import type { EntitlementRepository } from '../repositories/entitlement.repository';

/** Learns of refunds: Apple announces them, and Google Play has to be asked. */
export class RefundService {
  constructor(
    private readonly entitlements: EntitlementRepository,
    private readonly stores: Stores,
  ) {}

  async hearFromApple(signedPayload: string): Promise<void> {
    if (!this.stores.ios) throw notSetUp('The App Store');
    const news = await this.stores.ios.readNotification(signedPayload);
    if (!news) throw new ApiError('invalid_request', 'Apple did not sign this for this app.');
    if (news.refund) await this.entitlements.noteRefund('ios', news.refund);
  }

  async askGooglePlay(): Promise<void> {
    for (const refund of (await this.stores.android?.recentRefunds()) ?? []) {
      await this.entitlements.noteRefund('android', refund);
    }
  }
}
