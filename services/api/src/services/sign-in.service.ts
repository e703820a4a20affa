import { randomUUID, type KeyObject } from 'node:crypto';

import type { SignIn } from '@pista-b/core/api';
import jwt from 'jsonwebtoken';

import { ApiError, signedOut } from '../api-error';
import type { Account, AccountRepository } from '../repositories/account.repository';
import type { Caller, SignInRepository } from '../repositories/sign-in.repository';

export type { Caller };

/** Bearer tokens. Each names a stored sign-in, and lasts until that one is revoked. */
export class SignInService {
  constructor(
    private readonly signIns: SignInRepository,
    private readonly accounts: AccountRepository,
    private readonly secret: KeyObject,
  ) {}

  async open({ user, generation }: Account): Promise<SignIn> {
    const signInId = randomUUID();
    await this.signIns.open({ accountId: user.id, signInId }, generation);
    return { token: jwt.sign({}, this.secret, { subject: user.id, jwtid: signInId }), user };
  }

  async identify(token: string): Promise<Caller> {
    const caller = this.holderOf(token);
    if (!caller) throw signedOut();
    if (await this.signIns.isOpen(caller)) return caller;

    // Devices erase their data on this code, so an account that is merely missing never gets it.
    if (await this.accounts.wasErased(caller.accountId)) {
      throw new ApiError('account_deleted', 'This account was deleted.');
    }
    throw signedOut();
  }

  close(caller: Caller): Promise<void> {
    return this.signIns.close(caller);
  }

  private holderOf(token: string): Caller | null {
    try {
      const claims = jwt.verify(token, this.secret, { algorithms: ['HS256'] });
      if (typeof claims === 'string' || !claims.sub || !claims.jti) return null;
      return { accountId: claims.sub, signInId: claims.jti };
    } catch {
      return null;
    }
  }
}
