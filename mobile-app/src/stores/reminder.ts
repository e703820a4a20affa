import { createLane } from '../services/lane';
import type { Journal, Snapshot } from '../services/storage/journal';
import type { Reminders } from '../services/world';

/**
 * Keeps this device's daily reminder in line with the preference, which may change on another
 * device. Returns what silences it at sign-out.
 */
export function followReminder(reminders: Reminders | null, journal: Journal) {
  const inTurn = createLane();
  let scheduled: boolean | undefined;

  function schedule(on: boolean) {
    if (!reminders || on === scheduled) return;
    scheduled = on;
    inTurn(async () => reminders.setDaily(on && (await reminders.allow()))).catch(() => {
      scheduled = undefined;
    });
  }

  const follow = ({ learner }: Snapshot) => schedule(learner.preferences.reminderOn);
  follow(journal.snapshot);
  journal.onCommit(follow);
  return () => schedule(false);
}
