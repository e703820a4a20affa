import { SYNC_LIMITS, type SyncReply, type SyncRequest } from '@pista-b/core/api';
import { DERIVED_KINDS } from '@pista-b/core/records';

import { ApiError } from '../api-error';
import type { Clock } from '../time';
import { formatCursor, parseCursor } from './cursor';
import type { LedgerService } from './ledger.service';
import { keyOf, mergePush } from './merge-push';

const cursorUnknown = () =>
  new ApiError('cursor_unknown', 'This server has no such cursor. Push and pull everything again.');

export class SyncService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly now: Clock,
  ) {}

  async exchange(accountId: string, request: SyncRequest): Promise<Omit<SyncReply, 'rejected'>> {
    const { user, head, newer, corrections } = await this.push(accountId, request);

    const owed = corrections.filter(({ kind }) => !DERIVED_KINDS.has(kind));
    const room = SYNC_LIMITS.page - owed.length;
    // The device holds the winner of every key that it pushed, or gets it as a correction.
    const pushed = new Set(request.changes.map(keyOf));
    const news = newer
      .slice(0, room)
      .map(({ change }) => change)
      .filter((change) => !pushed.has(keyOf(change)));

    const firstLeft = newer[room];
    const cursor = firstLeft ? { ...head, position: firstLeft.position - 1 } : head;
    return {
      cursor: formatCursor(cursor),
      hasMore: firstLeft !== undefined,
      records: [...news, ...owed],
      user,
    };
  }

  private push(accountId: string, { cursor, changes }: SyncRequest) {
    const after = parseCursor(cursor);
    if (!after) throw cursorUnknown();

    const lookup = { keys: changes, after, limit: SYNC_LIMITS.page + 1 };
    return this.ledger.update(accountId, lookup, ({ knowsCursor, stored, newer }) => {
      if (!knowsCursor) throw cursorUnknown();
      return { ...mergePush(changes, stored, this.now()), newer };
    });
  }
}
