import type { EntitlementRepository } from '@pista-b/api/repositories/entitlement.repository';

import { activeEntitlements, isRefunded, purchaseKey, type Memory } from './memory';

export function memoryEntitlements(memory: Memory): EntitlementRepository {
  const find = (platform: string, purchaseId: string) =>
    [...memory.accounts.values()]
      .flatMap(({ entitlements }) => entitlements)
      .find((each) => each.platform === platform && each.purchaseId === purchaseId);

  return {
    claim(claim) {
      const { platform, purchaseId, accountId } = claim;
      if (!find(platform, purchaseId)) memory.accounts.get(accountId)?.entitlements.push(claim);
      return Promise.resolve(find(platform, purchaseId)?.accountId === accountId);
    },
    unacknowledged(platform) {
      const waiting = [...memory.accounts.values()]
        .flatMap((holdings) => activeEntitlements(memory, holdings))
        .filter((each) => each.platform === platform && !each.acknowledged);
      return Promise.resolve(waiting.map(({ purchaseId }) => purchaseId));
    },
    markAcknowledged(platform, purchaseId) {
      const entitlement = find(platform, purchaseId);
      if (entitlement) entitlement.acknowledged = true;
      return Promise.resolve();
    },
    noteRefund(platform, refund) {
      const key = purchaseKey(platform, refund.purchaseId);
      const earlier = memory.refunds.get(key);
      if (!earlier || earlier.decidedAt < refund.decidedAt) memory.refunds.set(key, refund);
      return Promise.resolve();
    },
    isRefunded: (platform, purchaseId) => Promise.resolve(isRefunded(memory, platform, purchaseId)),
  };
}
