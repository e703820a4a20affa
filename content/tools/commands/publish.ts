import { recordPublication, writeBundle } from '../output/files';
import { digestOf } from '../published';
import { checkCourse } from './check';
import type { Outcome } from './run';

/** `corrected` holds the ids of published questions in which an option's typo was fixed. */
export function publishCourse(root: string, corrected: string[] = []): Outcome {
  const { draft, figures, problems } = checkCourse(root, { corrected });
  if (problems.length) return { figures, problems };

  const { published } = draft;
  if (digestOf(draft.bundle) === published.digest) {
    return {
      figures,
      problems,
      success: `Nothing has changed since version ${published.version}.`,
    };
  }

  const bundle = {
    ...draft.bundle,
    version: Math.max(draft.bundle.version, published.version + 1),
  };
  const unwritten = writeBundle(root, { ...draft, bundle });
  if (!unwritten.length) recordPublication(root, bundle);
  return {
    figures,
    problems: unwritten,
    success: `Published version ${bundle.version}. Commit course.yaml and published.json with the sources.`,
  };
}
