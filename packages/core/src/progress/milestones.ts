import { needsPremium } from '../access';
import type { Course } from '../course';
import { countStates } from '../drill';
import { groupedBy } from '../lists';
import type { ExamKind, Learner, RouteRun } from '../records';

export const ROUTE_COUNT = 14;
export const MOCKS_TO_PASS = 3;
export const MASTERY_PERCENT_FOR_FINAL = 80;

export const passedRouteIds = (runs: readonly RouteRun[]) =>
  new Set(runs.filter((run) => run.passed).map((run) => run.routeId));

export function hasPassedPractical({ routeRuns }: Learner): boolean {
  const examRuns = routeRuns.filter((run) => run.examId);
  return [...groupedBy(examRuns, (run) => run.examId).values()].some(
    (runs) => passedRouteIds(runs).size >= ROUTE_COUNT,
  );
}

export const triedPsychoTests = ({ psychoAttempts }: Learner) =>
  new Set(psychoAttempts.map(({ test }) => test));

export const passedExams = (learner: Learner, kind: ExamKind) =>
  learner.examAttempts.filter((exam) => exam.kind === kind && exam.passed);

export interface Requirement {
  kind: 'theory' | 'routes' | 'practicalExam' | 'mockExams' | 'premium';
  have: number;
  need: number;
}

export const isMet = ({ have, need }: Pick<Requirement, 'have' | 'need'>) => have >= need;

/** The five requirements of the Final Exam. */
export const finalExamGate = (course: Course, learner: Learner): Requirement[] => [
  {
    kind: 'theory',
    have: countStates(learner, course.concepts).mastered,
    need: Math.ceil((course.concepts.length * MASTERY_PERCENT_FOR_FINAL) / 100),
  },
  { kind: 'routes', have: passedRouteIds(learner.routeRuns).size, need: ROUTE_COUNT },
  { kind: 'practicalExam', have: Number(hasPassedPractical(learner)), need: 1 },
  { kind: 'mockExams', have: passedExams(learner, 'mock').length, need: MOCKS_TO_PASS },
  { kind: 'premium', have: Number(!needsPremium(learner, { kind: 'finalExam' })), need: 1 },
];
