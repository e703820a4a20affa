import type { Course } from '../course';
import { countStates, masteryPercent } from '../drill';
import { sumOf } from '../lists';
import { PSYCHO_TESTS, type Learner } from '../records';
import {
  hasPassedPractical,
  passedExams,
  passedRouteIds,
  ROUTE_COUNT,
  triedPsychoTests,
} from './milestones';
import { longestStreak } from './streak';

/** Codes are stored in learners' records: never rename one. */
export const ACHIEVEMENT_CODES = [
  'first-session',
  'first-mastery',
  'first-chapter',
  'half-course',
  'whole-course',
  'fifty-sessions',
  'streak-3',
  'streak-7',
  'streak-30',
  'first-route',
  'all-routes',
  'practical-exam',
  'all-psycho-tests',
  'first-mock',
  'perfect-exam',
  'final-exam',
] as const;
export type AchievementCode = (typeof ACHIEVEMENT_CODES)[number];

const sessionCount = (learner: Learner) => sumOf(learner.activeDays.values(), (count) => count);

const IS_EARNED: Record<AchievementCode, (learner: Learner, course: Course) => boolean> = {
  'first-session': (learner) => sessionCount(learner) >= 1,
  'first-mastery': (learner, { concepts }) => countStates(learner, concepts).mastered >= 1,
  'first-chapter': (learner, { chapters }) =>
    chapters.some(({ concepts }) => masteryPercent(learner, concepts) === 100),
  'half-course': (learner, { concepts }) => masteryPercent(learner, concepts) >= 50,
  'whole-course': (learner, { concepts }) => masteryPercent(learner, concepts) === 100,
  'fifty-sessions': (learner) => sessionCount(learner) >= 50,
  'streak-3': ({ activeDays }) => longestStreak(activeDays) >= 3,
  'streak-7': ({ activeDays }) => longestStreak(activeDays) >= 7,
  'streak-30': ({ activeDays }) => longestStreak(activeDays) >= 30,
  'first-route': ({ routeRuns }) => passedRouteIds(routeRuns).size >= 1,
  'all-routes': ({ routeRuns }) => passedRouteIds(routeRuns).size >= ROUTE_COUNT,
  'practical-exam': hasPassedPractical,
  'all-psycho-tests': (learner) => triedPsychoTests(learner).size === PSYCHO_TESTS.length,
  'first-mock': (learner) => passedExams(learner, 'mock').length >= 1,
  'perfect-exam': ({ examAttempts }) => examAttempts.some((exam) => exam.points === exam.maxPoints),
  'final-exam': (learner) => passedExams(learner, 'final').length >= 1,
};

export const newlyEarned = (course: Course, learner: Learner) =>
  ACHIEVEMENT_CODES.filter(
    (code) => !learner.achievements.has(code) && IS_EARNED[code](learner, course),
  );
