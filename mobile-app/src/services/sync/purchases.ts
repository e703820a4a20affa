import type { AccountApi } from '../api/account-api';
import type { Problem } from '../api/problem';
import type { Journal } from '../storage/journal';
import type { Billing } from '../world';

export const isFinalRefusal = (problem: Problem | null) =>
  problem === 'purchase_refused' || problem === 'purchase_taken';

/**
 * Takes the queued purchase, if there is one, a step nearer to Premium. It leaves the queue only
 * when the server grants it or refuses it for good, or the store no longer knows of it.
 */
export async function deliverPurchase(
  billing: Billing | null,
  api: AccountApi,
  journal: Journal,
): Promise<Problem | null> {
  let { purchase } = journal.snapshot.device;
  if (purchase?.state === 'pending' && billing) {
    purchase = await billing.restore();
    await journal.write({ device: { purchase } });
  }
  if (purchase?.state !== 'paid') return null;

  const outcome = await api.redeem(purchase.receipt);
  if (!outcome.ok) {
    if (isFinalRefusal(outcome.problem)) await journal.write({ device: { purchase: null } });
    return outcome.problem;
  }
  await journal.write({ device: { user: outcome.data.user } });
  await billing?.finish(purchase.receipt);
  await journal.write({ device: { purchase: null } });
  return null;
}
