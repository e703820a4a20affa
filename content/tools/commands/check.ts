import { runChecks, type CheckOptions } from '../checks';
import { WHOLE_COURSE, type Draft } from '../draft';
import { figuresOf } from '../output/figures';
import { chapterAt, readSources } from '../sources';
import type { Outcome } from './run';

export function checkCourse(root: string, options: CheckOptions = {}): Outcome & { draft: Draft } {
  const { chapterId } = options;
  const { draft, problems } = readSources(root);

  // What an unread file holds would only show up as more faults, in files that are sound.
  const unread = problems.filter(
    ({ place }) => chapterId === undefined || (chapterAt(place) ?? chapterId) === chapterId,
  );
  if (unread.length) return { draft, problems: unread };

  if (chapterId !== undefined && !draft.bundle.chapters.some(({ id }) => id === chapterId)) {
    return { draft, problems: [{ place: WHOLE_COURSE, message: `has no chapter ${chapterId}` }] };
  }
  // Chapters that each lean a little the same way can make the whole bank guessable.
  const failsElsewhere =
    chapterId !== undefined && (problems.length > 0 || runChecks(draft, {}).length > 0);
  return {
    draft,
    figures: figuresOf(draft, chapterId),
    problems: runChecks(draft, options),
    success: failsElsewhere
      ? 'This chapter passes, but the whole course does not build: check again with no number.'
      : 'Every check passes.',
  };
}
