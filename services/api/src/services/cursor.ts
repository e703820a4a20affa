import type { Cursor } from '../repositories/record.repository';
import { UUID } from '../uuid';

export const START: Cursor = { position: 0, revision: null };

export const formatCursor = ({ position, revision }: Cursor) =>
  revision ? `${position}.${revision}` : '0';

/** Null when the text is nothing that `formatCursor` writes. */
export function parseCursor(text: string | null): Cursor | null {
  if (text === null || text === formatCursor(START)) return START;
  const [, position, revision = ''] = /^(\d{1,15})\.(.+)$/.exec(text) ?? [];
  return UUID.test(revision) ? { position: Number(position), revision } : null;
}
