import { randomUUID } from 'node:crypto';

import type { SignIn } from '@pista-b/core/api';

import { ApiError, notSetUp, signedOut } from '../api-error';
import type { GoogleIdentity, GoogleSignIn } from '../gateways/gateways';
import type { AccountRepository } from '../repositories/account.repository';
import type { Clock } from '../time';
import type { SignInService } from './sign-in.service';

export class GoogleService {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly signIns: SignInService,
    private readonly google: GoogleSignIn | undefined,
    private readonly now: Clock,
  ) {}

  async signIn(idToken: string): Promise<SignIn> {
    if (!this.google) throw notSetUp('Google sign-in');
    const identity = await this.google.identify(idToken);
    if (!identity) {
      throw new ApiError('google_refused', 'The ID token is invalid or its e-mail is unverified.');
    }
    const account =
      (await this.accounts.withGoogleId(identity.googleId)) ??
      (await this.addAccount(identity)) ??
      (await this.linkAccount(identity));
    if (!account) throw signedOut();
    return this.signIns.open(account);
  }

  private addAccount({ email, googleId, hostedByGoogle }: GoogleIdentity) {
    return this.accounts.add({
      id: randomUUID(),
      email,
      emailProven: hostedByGoogle,
      passwordHash: null,
      googleId,
      createdAt: new Date(this.now()).toISOString(),
    });
  }

  private async linkAccount({ email, googleId, hostedByGoogle }: GoogleIdentity) {
    const account = await this.accounts.withEmail(email);
    if (!account || account.googleId === googleId) return account;
    if (account.googleId) {
      throw new ApiError('google_refused', 'This e-mail is linked to another Google account.');
    }
    if (account.emailProven) return this.accounts.linkGoogle(account.user.id, googleId);
    if (!hostedByGoogle) {
      throw new ApiError('email_unverified', 'Prove this e-mail with a mailed code first.');
    }
    // A stranger may have registered this address, so their password and sign-ins end here.
    return this.accounts.handOver(account.user.id, { passwordHash: null, googleId });
  }
}
