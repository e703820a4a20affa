import { needsPremium } from '../access';
import type { Course } from '../course';
import { countStates } from '../drill';
import { groupedBy, sortedBy, sumOf } from '../lists';
import type { Day, ExamKind, Instant, Learner, RouteRun } from '../records';

export const ROUTE_COUNT = 14;
export const MOCKS_TO_PASS = 3;
export const MASTERY_PERCENT_FOR_FINAL = 80;

export const passedRouteIds = (runs: readonly RouteRun[]) =>
  new Set(runs.filter((run) => run.passed).map((run) => run.routeId));

export interface PracticalReport {
  examId: string;
  /** In route order. An exam that was ended early has fewer than `ROUTE_COUNT`. */
  runs: RouteRun[];
  passedCount: number;
  passed: boolean;
  averageScore: number;
  /** `finishedAt` and `day` are those of the last drive. */
  finishedAt: Instant;
  day: Day;
}

/** One report for each ended exam, in the order of `routeRuns`. */
export function getPracticalReports(routeRuns: readonly RouteRun[]): PracticalReport[] {
  return [...groupedBy(routeRuns, ({ examId }) => examId)].flatMap(([examId, examRuns]) => {
    const runs = sortedBy(examRuns, ({ routeId }) => routeId);
    const lastRun = runs.at(-1);
    if (examId === undefined || !lastRun) return [];
    const passedCount = passedRouteIds(runs).size;
    return {
      examId,
      runs,
      passedCount,
      passed: passedCount >= ROUTE_COUNT,
      averageScore: Math.round(sumOf(runs, ({ score }) => score) / runs.length),
      finishedAt: lastRun.finishedAt,
      day: lastRun.day,
    };
  });
}

export const hasPassedPractical = ({ routeRuns }: Learner) =>
  getPracticalReports(routeRuns).some(({ passed }) => passed);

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
