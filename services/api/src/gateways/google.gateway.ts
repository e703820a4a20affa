import { cleanEmail } from '@pista-b/core/api';
import type { OAuth2Client } from 'google-auth-library';

import { unreachable } from '../api-error';
import { withinDeadline } from './deadline';
import type { GoogleIdentity, GoogleSignIn } from './gateways';

export class GoogleGateway implements GoogleSignIn {
  constructor(
    private readonly client: OAuth2Client,
    private readonly clientIds: string[],
  ) {}

  async identify(idToken: string): Promise<GoogleIdentity | null> {
    const claims = await this.verifiedClaims(idToken);
    if (!claims?.email || claims.email_verified !== true) return null;

    const email = cleanEmail(claims.email);
    const hostedByGoogle = email.endsWith('@gmail.com') || Boolean(claims.hd);
    return { googleId: claims.sub, email, hostedByGoogle };
  }

  private async verifiedClaims(idToken: string) {
    // The client caches the keys. Fetching them first tells an outage from a bad token.
    await withinDeadline(this.client.getFederatedSignonCertsAsync()).catch((error: unknown) => {
      throw unreachable('Google sign-in', error);
    });
    try {
      const ticket = await this.client.verifyIdToken({ idToken, audience: this.clientIds });
      return ticket.getPayload();
    } catch {
      // The library's message quotes the token, so it must not reach the log.
      return undefined;
    }
  }
}
