import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { unreachable } from '../api-error';
import { DEADLINE_MS, withinDeadline } from './deadline';
import type { PlayStore, Refund, Verdict } from './gateways';

export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PLAY_ORIGIN = 'https://androidpublisher.googleapis.com';

const PURCHASED = 0;
const CANCELLED = 1;
const PENDING = 2;
const BAD_TOKEN_STATUSES = [400, 404, 410];

interface PlaySettings {
  packageName: string;
  serviceAccount: { getAccessToken(): Promise<{ token?: string | null }> };
  origin?: string;
}

interface ProductPurchase {
  purchaseState?: number;
  acknowledgementState?: number;
  productId?: string;
  obfuscatedExternalAccountId?: string;
}

interface VoidedPage {
  voidedPurchases?: { purchaseToken: string; voidedTimeMillis: string }[];
  tokenPagination?: { nextPageToken?: string };
}

interface PlayFailure {
  error?: { errors?: { reason?: string }[] };
}

/** Any other failure, a wrong package name included, is not the buyer's fault. */
function isBadToken(error: unknown): boolean {
  if (!isAxiosError<PlayFailure | null>(error) || !error.response) return false;
  const { status, data } = error.response;
  const reason = data?.error?.errors?.[0]?.reason;
  return BAD_TOKEN_STATUSES.includes(status) && reason !== 'applicationNotFound';
}

function failAsUnavailable(error: unknown): never {
  throw unreachable('Google Play', error);
}

function verdictOn(purchaseId: string, found: ProductPurchase): Verdict {
  if (found.productId && found.productId !== PREMIUM_PRODUCT_ID) return { state: 'unknown' };
  switch (found.purchaseState) {
    case PURCHASED: {
      const buyerId = found.obfuscatedExternalAccountId;
      const acknowledged = found.acknowledgementState === 1;
      return { state: 'purchased', purchase: { purchaseId, buyerId, acknowledged } };
    }
    case CANCELLED:
      return { state: 'refunded', refund: { purchaseId, reversed: false, decidedAt: new Date() } };
    case PENDING:
      return { state: 'pending' };
    default:
      return { state: 'unknown' };
  }
}

const pathOf = (token: string) =>
  `/products/${PREMIUM_PRODUCT_ID}/tokens/${encodeURIComponent(token)}`;

export class PlayGateway implements PlayStore {
  constructor(private readonly settings: PlaySettings) {}

  async verify(token: string): Promise<Verdict> {
    try {
      return verdictOn(token, await this.call<ProductPurchase>({ url: pathOf(token) }));
    } catch (error) {
      return isBadToken(error) ? { state: 'unknown' } : failAsUnavailable(error);
    }
  }

  async acknowledge(token: string): Promise<void> {
    const url = `${pathOf(token)}:acknowledge`;
    await this.call({ method: 'POST', url, data: {} }).catch(failAsUnavailable);
  }

  /** Google lists the last 30 days. */
  async recentRefunds(): Promise<Refund[]> {
    const refunds: Refund[] = [];
    let token: string | undefined;
    do {
      const request = { url: '/voidedpurchases', params: { token } };
      const page = await this.call<VoidedPage>(request).catch(failAsUnavailable);
      for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases ?? []) {
        const decidedAt = new Date(Number(voidedTimeMillis));
        refunds.push({ purchaseId: purchaseToken, reversed: false, decidedAt });
      }
      token = page.tokenPagination?.nextPageToken;
    } while (token);
    return refunds;
  }

  private async call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const { origin = PLAY_ORIGIN, packageName, serviceAccount } = this.settings;
    const signal = AbortSignal.timeout(DEADLINE_MS);
    const { token } = await withinDeadline(serviceAccount.getAccessToken());
    const reply = await axios.request<Reply>({
      ...request,
      baseURL: `${origin}/androidpublisher/v3/applications/${packageName}/purchases`,
      headers: { Authorization: `Bearer ${token ?? ''}` },
      signal,
    });
    return reply.data;
  }
}
