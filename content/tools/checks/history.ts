import { faultsOf, type Fault } from '@pista-b/core/bundle-schema';
import type { Draft } from '../draft';
import { fingerprint, KEY_MARK } from '../published';

const RETIRE = 'restore it, mark it "retired: true" and add a new variation';

/** Whether a stored `chosenIndex` would point at another option, or be marked another way. */
function isRearranged(before: string, now: string): boolean {
  const layout = (print: string) => print.replace(/\w/g, '');
  const hashes = (print: string) => print.replace(KEY_MARK, '').split(' ');
  const earlier = hashes(before);
  return (
    layout(before) !== layout(now) ||
    hashes(now).some((hash, index) => hash !== earlier[index] && earlier.includes(hash))
  );
}

/**
 * Learners' answers are stored as indexes, so a published question keeps its options and key.
 * `corrected` lists the questions whose options the editor has reworded without changing their meaning.
 */
export function historyFaults({ bundle, published }: Draft, corrected: string[]): Fault[] {
  const current = new Map(bundle.questions.map((question) => [question.id, fingerprint(question)]));
  const known = Object.entries(published.questions).map(([id, before]) => ({ id, before }));
  return faultsOf('question', known, ({ id, before }) => {
    const now = current.get(id);
    if (now === undefined) return [`is published but has vanished; ${RETIRE}`];
    if (isRearranged(before, now))
      return [`is published, and its key or option order changed; ${RETIRE}`];
    if (now === before || corrected.includes(id)) return [];
    return [
      `is published, and an option's text changed; for a typo, run "npm run content:publish -- --typo ${id}"; otherwise ${RETIRE}`,
    ];
  });
}

export const versionSetBack = ({ bundle, published }: Draft): string[] =>
  bundle.version < published.version
    ? [`course.yaml says version ${bundle.version}, but version ${published.version} is published`]
    : [];
