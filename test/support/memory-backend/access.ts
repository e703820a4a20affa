import type { CodeRepository } from '@pista-b/api/repositories/code.repository';
import type { SignInRepository } from '@pista-b/api/repositories/sign-in.repository';
import type { TriesRepository } from '@pista-b/api/repositories/tries.repository';

import type { Memory } from './memory';

export const memorySignIns = (memory: Memory): SignInRepository => ({
  open({ accountId, signInId }, generation) {
    memory.accounts.get(accountId)?.signIns.set(signInId, generation);
    return Promise.resolve();
  },
  isOpen({ accountId, signInId }) {
    const holdings = memory.accounts.get(accountId);
    if (!holdings) return Promise.resolve(false);
    return Promise.resolve(holdings.signIns.get(signInId) === holdings.account.generation);
  },
  close({ accountId, signInId }) {
    memory.accounts.get(accountId)?.signIns.delete(signInId);
    return Promise.resolve();
  },
});

export const memoryCodes = (memory: Memory): CodeRepository => ({
  replace(accountId, code) {
    const holdings = memory.accounts.get(accountId);
    if (holdings) holdings.code = { ...code };
    return Promise.resolve();
  },
  redeem(accountId, codeHash, now) {
    const code = memory.accounts.get(accountId)?.code;
    if (!code || code.triesLeft === 0 || code.expiresAt <= now) return Promise.resolve(false);
    const matches = code.codeHash === codeHash;
    code.triesLeft = matches ? 0 : code.triesLeft - 1;
    return Promise.resolve(matches);
  },
});

export function memoryTries(memory: Memory): TriesRepository {
  const dropExpired = (now: Date) => {
    memory.tries = memory.tries.filter(({ expiresAt }) => expiresAt > now);
  };
  return {
    count({ email, action, at, expiresAt }) {
      dropExpired(at);
      const earlier = memory.tries.find((each) => each.email === email && each.action === action);
      if (earlier) return Promise.resolve(++earlier.count);
      memory.tries.push({ email, action, count: 1, expiresAt });
      return Promise.resolve(1);
    },
    forget(email, action) {
      memory.tries = memory.tries.filter((each) => each.email !== email || each.action !== action);
      return Promise.resolve();
    },
    forgetExpired(now) {
      dropExpired(now);
      return Promise.resolve();
    },
  };
}
