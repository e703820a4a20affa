import type {
  Account,
  AccountRepository,
  NewAccount,
} from '@pista-b/api/repositories/account.repository';

import { accountOf, type Holdings, type Memory } from './memory';

const NEW_USER = {
  premium: false,
  premiumSince: null,
  streakDays: 0,
  lastActiveDate: null,
  wheels: 0,
  reminderOn: false,
};

const newHoldings = ({ id, email, createdAt, ...keys }: NewAccount): Holdings => ({
  account: { ...keys, generation: 0, user: { id, email, createdAt, ...NEW_USER } },
  signIns: new Map(),
  code: null,
  records: new Map(),
  revisions: [],
  entitlements: [],
});

export function memoryAccounts(memory: Memory): AccountRepository {
  const find = (matches: (account: Account) => boolean) =>
    [...memory.accounts.values()].find(({ account }) => matches(account));
  const found = (holdings?: Holdings) =>
    Promise.resolve(holdings ? accountOf(memory, holdings) : null);

  return {
    add(added) {
      const clashes = ({ user, googleId }: Account) =>
        user.email === added.email || (googleId !== null && googleId === added.googleId);
      if (!find(clashes)) memory.accounts.set(added.id, newHoldings(added));
      return found(memory.accounts.get(added.id));
    },
    withId: (id) => found(memory.accounts.get(id)),
    withEmail: (email) => found(find(({ user }) => user.email === email)),
    withGoogleId: (googleId) => found(find((account) => account.googleId === googleId)),
    linkGoogle(id, googleId) {
      const holdings = memory.accounts.get(id);
      if (holdings) holdings.account.googleId = googleId;
      return found(holdings);
    },
    handOver(id, keys) {
      const holdings = memory.accounts.get(id);
      if (holdings) {
        const generation = holdings.account.generation + 1;
        holdings.account = { ...holdings.account, ...keys, emailProven: true, generation };
        holdings.code = null;
      }
      return found(holdings);
    },
    erase(id) {
      const email = memory.accounts.get(id)?.account.user.email;
      memory.tries = memory.tries.filter((tries) => tries.email !== email);
      if (memory.accounts.delete(id)) memory.erased.add(id);
      return Promise.resolve();
    },
    wasErased: (id) => Promise.resolve(memory.erased.has(id)),
  };
}
