import type { AccountApi } from '../api/account-api';
import type { Problem } from '../api/problem';
import type { Journal } from '../storage/journal';
import type { Parcel } from '../storage/outbox-table';

const NOTHING: Parcel = { entries: [], changes: [] };

/** Pushes and pulls until neither side has more. Null once they are level. */
export async function exchangeRecords(api: AccountApi, journal: Journal): Promise<Problem | null> {
  let parcel = await journal.nextParcel();
  for (;;) {
    const { cursor } = journal.snapshot.device;
    const reply = await api.sync({ cursor, changes: parcel.changes });
    if (!reply.ok) {
      if (reply.problem !== 'cursor_unknown' || cursor === null) return reply.problem;
      await journal.startOver();
      return exchangeRecords(api, journal);
    }
    await journal.receiveReply(parcel, reply.data);
    // Each page changes the derived records again, so they wait for the last one.
    parcel = reply.data.hasMore ? NOTHING : await journal.nextParcel();
    if (!reply.data.hasMore && parcel.changes.length === 0) return null;
  }
}
