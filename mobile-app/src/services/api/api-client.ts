import type { Credentials, PasswordReset, SignIn } from '@pista-b/core/api';
import { AccountApi } from './account-api';
import type { SignOutReason } from './problem';
import type { Transport } from './transport';

/** The calls that need no sign-in. */
export class ApiClient {
  constructor(private readonly send: Transport) {}

  register(data: Credentials) {
    return this.send<SignIn>({ method: 'POST', url: '/auth/register', data });
  }

  logIn(data: Credentials) {
    return this.send<SignIn>({ method: 'POST', url: '/auth/login', data });
  }

  logInWithGoogle(idToken: string) {
    return this.send<SignIn>({ method: 'POST', url: '/auth/google', data: { idToken } });
  }

  mailCode(email: string) {
    return this.send<unknown>({ method: 'POST', url: '/auth/code', data: { email } });
  }

  resetPassword(data: PasswordReset) {
    return this.send<SignIn>({ method: 'POST', url: '/auth/reset', data });
  }

  contentVersion() {
    return this.send<{ version: number }>({ url: '/content/version' });
  }

  contentBundle() {
    return this.send<unknown>({ url: '/content/bundle' });
  }

  forAccount(token: string, onRefused: (reason: SignOutReason) => void) {
    return new AccountApi(this.send, token, onRefused);
  }
}
