import { PREMIUM_PRODUCT_ID, SYNC_LIMITS, type Credentials } from '@pista-b/core/api';
import type { Draft } from '@pista-b/core/records';
import { ApiClient } from '@pista-b/mobile-app/src/services/api/api-client';
import type { Outcome } from '@pista-b/mobile-app/src/services/api/problem';
import { httpTransport } from '@pista-b/mobile-app/src/services/api/transport';

export interface Profile extends Credentials {
  premium?: boolean;
  history?: Draft[];
}

export function dataOf<Data>(outcome: Outcome<Data>): Data {
  if (!outcome.ok) throw new Error(`The API answered ${outcome.problem}.`);
  return outcome.data;
}

/** Makes an ordinary account through the public API. Null if the address already has one. */
export async function enrol(apiUrl: string, { email, password, premium, history = [] }: Profile) {
  const client = new ApiClient(httpTransport(apiUrl));
  const registered = await client.register({ email, password });
  if (!registered.ok && registered.problem === 'email_taken') return null;
  const { token, user } = dataOf(registered);
  const api = client.forAccount(token, () => undefined);

  if (premium) {
    const purchaseToken = `dev-purchase:${user.id}`;
    dataOf(await api.redeem({ platform: 'android', productId: PREMIUM_PRODUCT_ID, purchaseToken }));
  }
  const unsent = history.map((draft) => ({ ...draft, updatedAt: user.createdAt }));
  let cursor: string | null = null;
  while (unsent.length > 0) {
    ({ cursor } = dataOf(
      await api.sync({ cursor, changes: unsent.splice(0, SYNC_LIMITS.changes) }),
    ));
  }
  return api;
}
