import { referenceFaults } from '@pista-b/core/bundle-schema';
import { inChapter, placed, WHOLE_COURSE, type Draft, type Problem } from '../draft';
import { twoOptionExcess, winningGuesses } from './bank';
import { historyFaults, versionSetBack } from './history';
import { markdownFaults } from './markdown';
import { pictureFaults } from './pictures';
import { repeatedOptions, twinStems } from './questions';
import { shapeFaults } from './shape';
import { sizeShortfalls } from './size';
import { wordingFaults } from './wording';

export interface CheckOptions {
  /** Leaves out the faults of everything but this chapter. */
  chapterId?: number;
  /** Ids of published questions in which a typo was fixed. */
  corrected?: string[];
}

/** Each names the records at fault. */
const RECORD_CHECKS = [
  referenceFaults,
  shapeFaults,
  repeatedOptions,
  twinStems,
  wordingFaults,
  markdownFaults,
  pictureFaults,
];

/** Each judges the course, or one chapter, as a whole. */
const COURSE_CHECKS = [sizeShortfalls, twoOptionExcess, winningGuesses, versionSetBack];

export function runChecks(draft: Draft, { chapterId, corrected = [] }: CheckOptions): Problem[] {
  const faults = [
    ...RECORD_CHECKS.flatMap((check) => check(draft.bundle)),
    ...historyFaults(draft, corrected),
  ];
  return [
    ...faults
      // A route's id is a number too, but not a chapter's.
      .filter(({ kind, id }) =>
        kind === 'route' ? chapterId === undefined : inChapter(id, chapterId),
      )
      .map((fault) => placed(draft, fault)),
    ...COURSE_CHECKS.flatMap((check) => check(draft, chapterId)).map((message) => ({
      place: WHOLE_COURSE,
      message,
    })),
  ];
}
