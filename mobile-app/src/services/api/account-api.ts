import type {
  Receipt,
  SyncReply,
  SyncRequest,
  TutorReply,
  TutorRequest,
  User,
} from '@pista-b/core/api';
import type { SignOutReason } from './problem';
import type { Transport } from './transport';

/** The calls of one sign-in, so that a late 401 can never end a later one. */
export class AccountApi {
  constructor(
    private readonly transport: Transport,
    private readonly token: string,
    private readonly onRefused: (reason: SignOutReason) => void,
  ) {}

  sync(request: SyncRequest) {
    return this.send<SyncReply>('POST', '/sync', request);
  }

  redeem(receipt: Receipt) {
    return this.send<{ user: User }>('POST', '/entitlements', receipt);
  }

  askTutor(request: TutorRequest) {
    return this.send<TutorReply>('POST', '/tutor', request);
  }

  logOut() {
    return this.send<unknown>('POST', '/auth/logout');
  }

  deleteAccount() {
    return this.send<unknown>('DELETE', '/account');
  }

  private async send<Data>(method: 'POST' | 'DELETE', url: string, data?: object) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const outcome = await this.transport<Data>({ method, url, data, headers });
    if (
      !outcome.ok &&
      (outcome.problem === 'signed_out' || outcome.problem === 'account_deleted')
    ) {
      this.onRefused(outcome.problem);
    }
    return outcome;
  }
}
