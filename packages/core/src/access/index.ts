import type { Chapter, Course } from '../course';
import type { Learner, PsychoTest } from '../records';

const FREE_ROUTE_ID = 1;

export type Offering =
  | { kind: 'chapter'; chapter: Chapter }
  | { kind: 'route'; routeId: number }
  | { kind: 'psychoTest'; test: PsychoTest }
  | { kind: 'mockExam' | 'finalExam' | 'practicalExam' | 'tutor' };

/** Decides every padlock in the app. */
export function needsPremium(learner: Learner, offering: Offering): boolean {
  if (learner.premium) return false;
  switch (offering.kind) {
    case 'chapter':
      return !offering.chapter.free;
    case 'route':
      return offering.routeId !== FREE_ROUTE_ID;
    case 'psychoTest':
      return learner.psychoAttempts.some(({ test }) => test === offering.test);
    case 'mockExam':
      return learner.examAttempts.some(
        ({ kind, answers }) => kind === 'mock' && answers.some((answer) => answer !== null),
      );
    case 'finalExam':
    case 'practicalExam':
    case 'tutor':
      return true;
  }
}

export const isChapterLocked = (learner: Learner, chapter: Chapter) =>
  needsPremium(learner, { kind: 'chapter', chapter });

export const unlockedChapters = (course: Course, learner: Learner) =>
  course.chapters.filter((chapter) => !isChapterLocked(learner, chapter));

export const unlockedConcepts = (course: Course, learner: Learner) =>
  unlockedChapters(course, learner).flatMap((chapter) => chapter.concepts);
