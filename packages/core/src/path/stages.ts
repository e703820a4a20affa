import { isChapterLocked, needsPremium } from '../access';
import type { Course, CourseChapter } from '../course';
import { countStates } from '../drill';
import {
  hasPassedPractical,
  MOCKS_TO_PASS,
  passedExams,
  passedRouteIds,
  ROUTE_COUNT,
  triedPsychoTests,
} from '../progress';
import { PSYCHO_TESTS, type Learner } from '../records';

export type Stage = { have: number; need: number; locked: boolean } & (
  | { kind: 'chapter'; chapter: CourseChapter }
  | { kind: 'routes' | 'psychoTests' | 'practicalExam' | 'mockExams' | 'finalExam' }
);

/** The whole preparation, in the order in which the next step walks it. */
export const stagesOf = (course: Course, learner: Learner): Stage[] => [
  ...course.chapters.map((chapter): Stage => ({
    kind: 'chapter',
    chapter,
    have: countStates(learner, chapter.concepts).mastered,
    need: chapter.concepts.length,
    locked: isChapterLocked(learner, chapter),
  })),
  {
    kind: 'routes',
    have: passedRouteIds(learner.routeRuns).size,
    need: ROUTE_COUNT,
    locked: false,
  },
  {
    kind: 'psychoTests',
    have: triedPsychoTests(learner).size,
    need: PSYCHO_TESTS.length,
    locked: false,
  },
  {
    kind: 'practicalExam',
    have: Number(hasPassedPractical(learner)),
    need: 1,
    locked: needsPremium(learner, { kind: 'practicalExam' }),
  },
  {
    kind: 'mockExams',
    have: Math.min(MOCKS_TO_PASS, passedExams(learner, 'mock').length),
    need: MOCKS_TO_PASS,
    locked: needsPremium(learner, { kind: 'mockExam' }),
  },
  {
    kind: 'finalExam',
    have: Math.min(1, passedExams(learner, 'final').length),
    need: 1,
    locked: needsPremium(learner, { kind: 'finalExam' }),
  },
];
