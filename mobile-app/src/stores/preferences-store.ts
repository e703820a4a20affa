import type { Preferences } from '@pista-b/core/records';
import { seatStore } from './context';

interface PreferencesState {
  setPreference: <Name extends keyof Preferences>(
    name: Name,
    value: Preferences[Name],
  ) => Promise<void>;
  /** False when the system does not let the app show notifications. */
  setReminder: (on: boolean) => Promise<boolean>;
}

export const usePreferences = seatStore<PreferencesState>(({ save, world }) => (_set, get) => ({
  setPreference: (name, value) =>
    save({ records: [{ kind: 'preference', id: name, data: { value } }] }),

  async setReminder(on) {
    if (on && (await world.reminders?.allow().catch(() => false)) === false) return false;
    await get().setPreference('reminderOn', on);
    return true;
  },
}));
