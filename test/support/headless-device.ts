import { randomUUID } from 'node:crypto';
import { localDay } from '@pista-b/core/calendar';
import { ApiClient } from '@pista-b/mobile-app/src/services/api/api-client';
import { httpTransport } from '@pista-b/mobile-app/src/services/api/transport';
import { startAccountStore } from '@pista-b/mobile-app/src/stores/account-store';
import { MemoryStorage } from './memory-storage';

const ignoreListener = () => () => undefined;

/** The app's real account store, storage layer and sync code, without React Native. */
export class HeadlessDevice {
  storage = new MemoryStorage();
  isOnline = true;
  sendsRequestsTwice = false;
  #savedSignIn = null;

  constructor({ apiUrl, bundle, billing = null, reminders = null, clockOffsetMs = 0, timeoutMs }) {
    const sendRequest = httpTransport(apiUrl, timeoutMs);
    this.world = {
      api: new ApiClient(async (request) => {
        if (!this.isOnline) return { ok: false, problem: 'offline' };
        if (this.sendsRequestsTwice) await sendRequest(request);
        return sendRequest(request);
      }),
      storage: this.storage,
      vault: {
        read: async () => this.#savedSignIn,
        write: async (signIn) => {
          this.#savedSignIn = signIn;
        },
      },
      billing,
      reminders,
      documents: { eraseSaved: () => undefined },
      connectivity: { isOnline: async () => this.isOnline, onChange: ignoreListener },
      clock: { now: () => Date.now() + clockOffsetMs, dayOf: (timeMs) => localDay(timeMs, 0) },
      builtInBundle: bundle,
      newId: randomUUID,
      onForeground: ignoreListener,
    };
  }

  get account() {
    return this.store.getState();
  }

  get snapshot() {
    return this.account.seat.journal.snapshot;
  }

  /** Starts the app from its stored data, closing the previous instance if there is one. */
  async launchApp() {
    await this.closeApp();
    this.store = await startAccountStore(this.world);
    return this;
  }

  async closeApp() {
    await this.store?.getState().seat?.close();
  }

  /** Resolves to the sync's `Problem`, or null on success. */
  async syncRecords() {
    return this.account.seat.sync.syncNow();
  }

  /** Resolves to the answer's id once it is committed. */
  async answerQuestion(questionId, chosenIndex = 0) {
    const { course, journal } = this.account.seat;
    const question = course.question(questionId);
    const choice = { id: randomUUID(), question, chosenIndex, context: 'quiz', contextId: 'quiz' };
    await journal.write({ choices: [choice] });
    return choice.id;
  }

  readTopic(topicId) {
    const now = this.world.clock.now();
    const data = { topicId, finishedAt: new Date(now).toISOString(), day: localDay(now, 0) };
    return this.writeRecord({ kind: 'topicReading', id: randomUUID(), data });
  }

  setPreference(name, value) {
    return this.writeRecord({ kind: 'preference', id: name, data: { value } });
  }

  writeRecord(record) {
    return this.account.seat.journal.write({ records: [record] });
  }

  async getStoredAnswerIds() {
    const connection = await this.storage.open(`${this.account.seat.userId}.db`);
    const rows = await connection.getAllAsync(
      `SELECT id FROM records WHERE kind = 'answer' ORDER BY id`,
    );
    return rows.map(({ id }) => id);
  }
}
