import type { Refund } from '@pista-b/api/gateways/gateways';
import type { Account } from '@pista-b/api/repositories/account.repository';
import type { MailedCode } from '@pista-b/api/repositories/code.repository';
import type { Entitlement } from '@pista-b/api/repositories/entitlement.repository';
import type { Cursor, Revision } from '@pista-b/api/repositories/record.repository';

/** An account with all that it owns, so that removing it removes the rest. */
export interface Holdings {
  account: Account;
  /** Each sign-in's generation, by id. */
  signIns: Map<string, number>;
  code: MailedCode | null;
  records: Map<string, Revision['entries'][number]>;
  /** Oldest first. */
  revisions: Cursor[];
  entitlements: Entitlement[];
}

export interface Memory {
  accounts: Map<string, Holdings>;
  erased: Set<string>;
  tries: { email: string; action: string; count: number; expiresAt: Date }[];
  refunds: Map<string, Refund>;
}

export const emptyMemory = (): Memory => ({
  accounts: new Map(),
  erased: new Set(),
  tries: [],
  refunds: new Map(),
});

export const purchaseKey = (platform: string, purchaseId: string) => `${platform}/${purchaseId}`;

export const isRefunded = (memory: Memory, platform: string, purchaseId: string) =>
  memory.refunds.get(purchaseKey(platform, purchaseId))?.reversed === false;

export const activeEntitlements = (memory: Memory, { entitlements }: Holdings) =>
  entitlements.filter(({ platform, purchaseId }) => !isRefunded(memory, platform, purchaseId));

export function accountOf(memory: Memory, holdings: Holdings): Account {
  const premiumSince = activeEntitlements(memory, holdings)[0]?.verifiedAt.toISOString() ?? null;
  const user = { ...holdings.account.user, premium: premiumSince !== null, premiumSince };
  return { ...holdings.account, user };
}
