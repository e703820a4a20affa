import { SYNC_LIMITS, type Rejection, type SyncRequest } from '@pista-b/core/api';
import { checkChange } from '@pista-b/core/record-schemas';
import type { Change } from '@pista-b/core/records';
import Joi from 'joi';

import { ApiError } from '../api-error';
import { bodyReader } from './body.validator';

const SERVER_KINDS = new Set(['user', 'entitlement', 'tutorNote']);

const readEnvelope = bodyReader<{ cursor: string | null; changes: unknown[] }>({
  cursor: Joi.string().allow(null),
  changes: Joi.array(),
});

const textOrEmpty = (value: unknown) => (typeof value === 'string' ? value : '');

function nameOf(sent: unknown): Omit<Rejection, 'reason'> {
  const fields: { kind?: unknown; id?: unknown } = typeof sent === 'object' && sent ? sent : {};
  return { kind: textOrEmpty(fields.kind), id: textOrEmpty(fields.id) };
}

/** A bad envelope fails the request. A bad record is set aside, and blocks no other. */
export function readSyncRequest(body: unknown): SyncRequest & { rejected: Rejection[] } {
  const envelope = readEnvelope(body);
  if (envelope.changes.length > SYNC_LIMITS.changes) {
    throw new ApiError('too_large', `A request takes at most ${SYNC_LIMITS.changes} changes.`);
  }

  const changes: Change[] = [];
  const rejected: Rejection[] = [];
  for (const sent of envelope.changes) {
    const name = nameOf(sent);
    const checked = SERVER_KINDS.has(name.kind)
      ? { reason: 'only the server writes this kind of record' }
      : checkChange(sent);
    if ('change' in checked) changes.push(checked.change);
    else rejected.push({ ...name, reason: checked.reason });
  }
  return { cursor: envelope.cursor, changes, rejected };
}
