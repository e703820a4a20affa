import type { Problem } from '../services/api/problem';
import { isFinalRefusal } from '../services/sync/purchases';
import type { StorePurchase } from '../services/world';
import { seatStore } from './context';

export type PurchaseResult =
  'premium' | 'cancelled' | 'processing' | 'nothing_to_restore' | 'store_failed' | Problem;

interface PremiumState {
  busyWith: 'buy' | 'restore' | null;
  buy: () => Promise<PurchaseResult>;
  restore: () => Promise<PurchaseResult>;
}

export const usePremium = seatStore<PremiumState>(
  ({ journal, save, sync, userId, world }) =>
    (set, get) => {
      const { billing, connectivity } = world;
      const isPremium = () => journal.snapshot.learner.premium;
      const queue = (purchase: StorePurchase | null) => save({ device: { purchase } });

      async function deliver(): Promise<PurchaseResult> {
        const problem = await sync.syncNow();
        if (isPremium()) return 'premium';
        return isFinalRefusal(problem) ? problem : 'processing';
      }

      async function buy(): Promise<PurchaseResult> {
        if (!billing) return 'store_failed';
        if (journal.snapshot.device.purchase) return deliver();
        const purchase = await sync.inTurn(async () => {
          // Should the app die while the store's sheet is open, the next start asks the store.
          await queue({ state: 'pending' });
          const outcome = await billing.buy(userId);
          await queue(outcome);
          return outcome;
        });
        return purchase ? deliver() : 'cancelled';
      }

      /** Asks the server first, so that it works without a store. */
      async function restore(): Promise<PurchaseResult> {
        const problem = await sync.syncNow();
        if (problem) return problem;
        if (isPremium()) return 'premium';
        const purchase = await billing?.restore();
        if (!purchase) return 'nothing_to_restore';
        await sync.inTurn(() => queue(purchase));
        return deliver();
      }

      async function run(busyWith: 'buy' | 'restore', task: () => Promise<PurchaseResult>) {
        if (get().busyWith) return 'cancelled';
        set({ busyWith });
        try {
          return (await connectivity.isOnline()) ? await task() : 'offline';
        } catch {
          // A round finds out whether the store charged before it failed.
          void sync.syncNow();
          return 'store_failed';
        } finally {
          set({ busyWith: null });
        }
      }

      return { busyWith: null, buy: () => run('buy', buy), restore: () => run('restore', restore) };
    },
);
