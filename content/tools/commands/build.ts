import { writeBundle } from '../output/files';
import { digestOf } from '../published';
import { checkCourse } from './check';
import type { Outcome } from './run';

export function buildCourse(root: string): Outcome {
  const { draft, figures, problems } = checkCourse(root);
  if (problems.length) return { figures, problems };
  const state =
    digestOf(draft.bundle) === draft.published.digest ? 'as published' : 'with unpublished changes';
  return {
    figures,
    problems: writeBundle(root, draft),
    success: `Wrote content/bundle.json: version ${draft.bundle.version}, ${state}.`,
  };
}
