import { randomUUID } from 'node:crypto';

import type { User } from '@pista-b/core/api';
import { DERIVED_KINDS, STREAK_ID, type Change } from '@pista-b/core/records';

import { signedOut } from '../api-error';
import type {
  Cursor,
  Lookup,
  RecordRepository,
  Revision,
  Snapshot,
} from '../repositories/record.repository';

/** The user once a change is stored. Sessions and notes are stored once, so they count once. */
function tally(user: User, { kind, id, data }: Change): User {
  if (kind === 'quizSession') return { ...user, wheels: user.wheels + 1 };
  if (kind === 'tutorNote') return { ...user, wheels: user.wheels - 1 };
  if (kind === 'streak' && id === STREAK_ID) {
    return { ...user, streakDays: data.streakDays, lastActiveDate: data.lastActiveDate };
  }
  if (kind === 'preference' && id === 'reminderOn') {
    return { ...user, reminderOn: data.value === true };
  }
  return user;
}

function revise({ user, head }: Snapshot, writes: Change[]): Revision {
  let { position } = head;
  const entries = writes.map((change) => ({
    change,
    position: DERIVED_KINDS.has(change.kind) ? null : ++position,
  }));
  return {
    parent: head.revision,
    head: { position, revision: randomUUID() },
    entries,
    user: writes.reduce(tally, user),
  };
}

/**
 * The only writer of records. An account's writes form one chain of revisions, so positions
 * become visible in order and what was decided on a snapshot still holds when it is stored.
 */
export class LedgerService {
  constructor(private readonly records: RecordRepository) {}

  async read(accountId: string, lookup: Lookup): Promise<Snapshot> {
    const snapshot = await this.records.read(accountId, lookup);
    if (!snapshot) throw signedOut();
    return snapshot;
  }

  /** Stores the writes that `decide` asks for. If another request wrote first, it decides again. */
  async update<Decision extends { writes: Change[] }>(
    accountId: string,
    lookup: Lookup,
    decide: (snapshot: Snapshot) => Decision,
  ): Promise<Decision & { user: User; head: Cursor }> {
    for (;;) {
      const snapshot = await this.read(accountId, lookup);
      const decision = decide(snapshot);
      if (decision.writes.length === 0) {
        return { ...decision, user: snapshot.user, head: snapshot.head };
      }
      const revision = revise(snapshot, decision.writes);
      if (await this.records.commit(revision)) {
        return { ...decision, user: revision.user, head: revision.head };
      }
    }
  }
}
