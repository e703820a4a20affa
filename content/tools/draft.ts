import { describeFault, describeRecord, type Fault } from '@pista-b/core/bundle-schema';
import type { Bundle, Question } from '@pista-b/core/course';
import type { Published } from './published';

/** The course as its sources give it, before any check. */
export interface Draft {
  bundle: Bundle;
  /** Ids of the questions that put the learner in a situation. */
  situations: Set<string>;
  /** Where each record is written, by `describeRecord`. */
  places: Map<string, string>;
  published: Published;
}

/** Something for an editor to fix. */
export interface Problem {
  /** A path within the content folder, with ":line:column" where they are known. */
  place: string;
  message: string;
}

/** The place of a problem that no one file causes. */
export const WHOLE_COURSE = 'course';

export const placed = ({ places }: Pick<Draft, 'places'>, fault: Fault): Problem => ({
  place: places.get(describeRecord(fault)) ?? WHOLE_COURSE,
  message: describeFault(fault),
});

/** Ids carry their chapter: "6", "6/3", "t6-velocidad", "c6-limite-urbano-1". No chapter means all. */
export const inChapter = (id: string | number, chapterId?: number) =>
  chapterId === undefined || new RegExp(`^[ct]?${chapterId}\\b`).test(String(id));

export const liveQuestions = ({ questions }: Bundle, chapterId?: number): Question[] =>
  questions.filter(({ id, retired }) => !retired && inChapter(id, chapterId));

export const SIGN_PREFIX = 'sign-';
