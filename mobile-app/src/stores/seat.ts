import type { Course } from '@pista-b/core/course';
import { createStore, type StoreApi } from 'zustand';
import type { AccountApi } from '../services/api/account-api';
import type { SignOutReason } from '../services/api/problem';
import { createLane } from '../services/lane';
import type { Entry, Journal, Snapshot } from '../services/storage/journal';
import { exchangeRecords } from '../services/sync/exchange';
import { deliverPurchase } from '../services/sync/purchases';
import { SyncScheduler, type SyncStatus } from '../services/sync/scheduler';
import type { SavedSignIn, World } from '../services/world';
import { followReminder } from './reminder';

export interface StudyState extends Snapshot {
  syncStatus: SyncStatus;
  /** Set while a write has failed and waits to be tried again. */
  retrySave: (() => void) | null;
}

/** Everything that belongs to one sign-in, and ends with it. */
export interface Seat {
  userId: string;
  world: World;
  course: Course;
  api: AccountApi;
  journal: Journal;
  sync: SyncScheduler;
  study: StoreApi<StudyState>;
  /**
   * Commits an entry, and syncs if it holds records. It never rejects: a failed write is shown to
   * the learner and kept, with those behind it, until a retry works.
   */
  save: (entry: Entry) => Promise<void>;
  close: () => Promise<void>;
}

export function openSeat(
  world: World,
  course: Course,
  journal: Journal,
  { userId, token }: SavedSignIn,
  onRefused: (reason: SignOutReason) => void,
): Seat {
  const api = world.api.forAccount(token, onRefused);
  const study = createStore<StudyState>(() => ({
    ...journal.snapshot,
    syncStatus: 'syncing',
    retrySave: null,
  }));
  journal.onCommit((snapshot) => study.setState(snapshot));

  const sync = new SyncScheduler(
    async () =>
      (await exchangeRecords(api, journal)) ?? deliverPurchase(world.billing, api, journal),
    (syncStatus) => study.setState({ syncStatus }),
  );
  sync.start(world);
  const silenceReminder = followReminder(world.reminders, journal);

  async function writeUntilSaved(entry: Entry): Promise<void> {
    try {
      await journal.write(entry);
    } catch {
      await new Promise<void>((retrySave) => study.setState({ retrySave }));
      study.setState({ retrySave: null });
      await writeUntilSaved(entry);
    }
  }

  const inTurn = createLane();
  return {
    userId,
    world,
    course,
    api,
    journal,
    sync,
    study,
    async save(entry) {
      await inTurn(() => writeUntilSaved(entry));
      if (entry.records?.length) void sync.syncNow();
    },
    close() {
      sync.stop();
      silenceReminder();
      return journal.close();
    },
  };
}
