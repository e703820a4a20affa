import type { SyncReply } from '@pista-b/core/api';
import type { Course } from '@pista-b/core/course';
import {
  answersFrom,
  conceptsToReplay,
  deriveForNewCourse,
  deriveProgress,
  type Choice,
} from '@pista-b/core/drill';
import { deriveRewards } from '@pista-b/core/progress';
import { learnerWith, type Change, type Draft, type Learner } from '@pista-b/core/records';
import type { Clock, Unsubscribe } from '../world';
import { Database, type Sql, type Storage } from './database';
import { loadDeviceState, putDeviceState, type DeviceState } from './device-state-table';
import { JOURNAL_MIGRATIONS } from './journal-schema';
import * as outbox from './outbox-table';
import { newsAmong } from './pulled';
import { answersTo, latestStamp, loadLearner, putRecords } from './records-table';

/** What the learner did, to be committed as a whole. */
export interface Entry {
  choices?: readonly Choice[];
  records?: readonly Draft[];
  device?: Partial<DeviceState>;
}

/** The journal's contents as of its last commit. */
export interface Snapshot {
  learner: Learner;
  device: DeviceState;
  unsent: outbox.Unsent;
}

const fileOf = (userId: string) => `${userId}.db`;

function snapshotOf(learner: Learner, device: DeviceState, unsent: outbox.Unsent): Snapshot {
  const premium = device.user?.premium ?? false;
  return {
    learner: premium === learner.premium ? learner : { ...learner, premium },
    device,
    unsent,
  };
}

/**
 * One account's records on this device. A record, all that derives from it and its place in the
 * outbox commit together, whether it was made here or pulled.
 */
export class Journal {
  private readonly listeners = new Set<(snapshot: Snapshot) => void>();

  private constructor(
    private readonly database: Database,
    private readonly course: Course,
    private readonly clock: Clock,
    private current: Snapshot,
  ) {}

  static async open(
    { storage, clock }: { storage: Storage; clock: Clock },
    course: Course,
    userId: string,
  ) {
    const database = await Database.open(storage, fileOf(userId), JOURNAL_MIGRATIONS);
    const [learner, device, unsent] = await database.use((sql) =>
      Promise.all([
        loadLearner(sql),
        loadDeviceState(sql),
        outbox.countUnsent(sql),
        outbox.retryRejected(sql),
      ]),
    );
    const journal = new Journal(database, course, clock, snapshotOf(learner, device, unsent));
    if (device.courseVersion !== course.version) {
      const records = deriveForNewCourse(course, learner);
      await journal.write({ records, device: { courseVersion: course.version } });
    }
    return journal;
  }

  static erase(storage: Storage, userId: string) {
    return storage.erase(fileOf(userId));
  }

  get snapshot() {
    return this.current;
  }

  onCommit(listener: (snapshot: Snapshot) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  write(entry: Entry) {
    return this.commit((sql) => this.apply(sql, entry, []));
  }

  /** Takes in records and state that came from the server. */
  receive(pulled: readonly Change[], device: Partial<DeviceState>) {
    return this.commit((sql) => this.apply(sql, { device }, pulled));
  }

  nextParcel() {
    return this.database.use(outbox.nextParcel);
  }

  receiveReply(parcel: outbox.Parcel, { records, rejected, cursor, user }: SyncReply) {
    return this.commit(async (sql) => {
      await outbox.markDelivered(sql, parcel, rejected);
      return this.apply(sql, { device: { cursor, user } }, records);
    });
  }

  /** For a server that has lost some of its past: everything is pushed and pulled again. */
  startOver() {
    return this.commit(async (sql) => {
      await outbox.enqueueEverything(sql);
      return this.apply(sql, { device: { cursor: null } }, []);
    });
  }

  answersTo(conceptId: string) {
    return this.database.use((sql) => answersTo(sql, [conceptId]));
  }

  close() {
    this.listeners.clear();
    return this.database.close();
  }

  private commit(change: (sql: Sql) => Promise<Snapshot>) {
    return this.database.use(async (sql) => {
      let next = this.current;
      await sql.withTransactionAsync(async () => {
        next = await change(sql);
      });
      this.current = next;
      for (const listener of this.listeners) listener(next);
    });
  }

  private async apply(sql: Sql, entry: Entry, pulled: readonly Change[]): Promise<Snapshot> {
    const before = this.current.learner;
    const now = this.clock.now();
    const made = [...answersFrom(entry.choices ?? [], before, now), ...(entry.records ?? [])];
    const news = await newsAmong(sql, pulled);
    const learner = made.length + news.length > 0 ? await this.addRecords(sql, made, news) : before;
    if (entry.device) await putDeviceState(sql, entry.device);
    const device = { ...this.current.device, ...entry.device };
    return snapshotOf(learner, device, await outbox.countUnsent(sql));
  }

  private async addRecords(sql: Sql, made: Draft[], news: Change[]): Promise<Learner> {
    const before = this.current.learner;
    const now = this.clock.now();
    const arrived = [...made, ...news];
    const replay = await answersTo(sql, conceptsToReplay(before, arrived));
    const derived = deriveProgress(this.course, before, arrived, replay);
    // A pulled completion has lent its `readDone` to the derived one, and is not kept itself.
    const kept = news.filter(({ kind }) => kind !== 'topicCompletion');
    const after = learnerWith(before, [...made, ...kept, ...derived]);
    const rewards = deriveRewards(this.course, before, after, now);

    const ours = [...made, ...derived, ...rewards];
    // A write must outrank the version that it replaces, even when this clock is the slower one.
    const updatedAt = new Date(Math.max(now, (await latestStamp(sql, ours)) + 1)).toISOString();
    const changes = ours.map((draft): Change => ({ ...draft, updatedAt }));
    await putRecords(sql, [...kept, ...changes]);
    await outbox.enqueue(sql, changes);
    return learnerWith(after, rewards);
  }
}
