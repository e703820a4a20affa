import { randomUUID } from 'node:crypto';

import type { Credentials, PasswordReset, SignIn } from '@pista-b/core/api';
import { compare, hash } from 'bcryptjs';

import { ApiError, signedOut } from '../api-error';
import type { AccountRepository } from '../repositories/account.repository';
import type { Clock } from '../time';
import type { CodeService } from './code.service';
import type { SignInService } from './sign-in.service';
import type { TriesService } from './tries.service';

interface Needs {
  accounts: AccountRepository;
  signIns: SignInService;
  tries: TriesService;
  codes: CodeService;
  bcryptRounds: number;
  now: Clock;
}

/** Accounts as their e-mail and password open them. */
export class AccountService {
  constructor(private readonly needs: Needs) {}

  async signUp({ email, password }: Credentials): Promise<SignIn> {
    const { accounts, signIns, bcryptRounds, now } = this.needs;
    const account = await accounts.add({
      id: randomUUID(),
      email,
      emailProven: false,
      passwordHash: await hash(password, bcryptRounds),
      googleId: null,
      createdAt: new Date(now()).toISOString(),
    });
    if (!account) throw new ApiError('email_taken', 'This e-mail already has an account.');
    return signIns.open(account);
  }

  async signIn({ email, password }: Credentials): Promise<SignIn> {
    const { accounts, signIns, tries, bcryptRounds } = this.needs;
    await tries.spend(email, 'password');

    const account = await accounts.withEmail(email);
    // With no password to compare, a refusal still takes as long as any other.
    if (!account?.passwordHash) await hash(password, bcryptRounds);
    if (!account?.passwordHash || !(await compare(password, account.passwordHash))) {
      throw new ApiError('wrong_credentials', 'The e-mail or the password is wrong.');
    }
    await tries.forgive(email, 'password');
    return signIns.open(account);
  }

  async resetPassword({ email, code, password }: PasswordReset): Promise<SignIn> {
    const { accounts, signIns, tries, codes, bcryptRounds } = this.needs;
    const { user, googleId } = await codes.redeem(email, code);

    const passwordHash = await hash(password, bcryptRounds);
    const account = await accounts.handOver(user.id, { passwordHash, googleId });
    if (!account) throw signedOut();
    await tries.forgive(email, 'password');
    return signIns.open(account);
  }

  erase(accountId: string): Promise<void> {
    return this.needs.accounts.erase(accountId);
  }
}
