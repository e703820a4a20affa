import { sortedBy } from '../lists';
import { meetsPassMark } from '../psychometric';
import type {
  Day,
  ExamAttempt,
  Instant,
  Learner,
  PsychoAttempt,
  RouteRun,
  WithId,
} from '../records';
import { getPracticalReports, type PracticalReport } from './milestones';

type ResultDetails =
  | { kind: 'exam'; attempt: ExamAttempt }
  | { kind: 'practicalExam'; passedRouteCount: number }
  | { kind: 'route'; run: RouteRun }
  | { kind: 'psychoTest'; attempt: PsychoAttempt };

/** One entry of the results history. `id` is the record's id, or a practical exam's `examId`. */
export type ActivityResult = ResultDetails & {
  id: string;
  finishedAt: Instant;
  day: Day;
  passed: boolean;
};

function createExamResult(attempt: WithId<ExamAttempt>): ActivityResult {
  const { id, submittedAt, day, passed } = attempt;
  return { kind: 'exam', id, finishedAt: submittedAt, day, passed, attempt };
}

function createPsychoResult(attempt: WithId<PsychoAttempt>): ActivityResult {
  const { id, at, day } = attempt;
  return { kind: 'psychoTest', id, finishedAt: at, day, passed: meetsPassMark(attempt), attempt };
}

function createRouteResult(run: WithId<RouteRun>): ActivityResult {
  const { id, finishedAt, day, passed } = run;
  return { kind: 'route', id, finishedAt, day, passed, run };
}

function createPracticalExamResult(report: PracticalReport): ActivityResult {
  const { examId: id, finishedAt, day, passed, passedCount: passedRouteCount } = report;
  return { kind: 'practicalExam', id, finishedAt, day, passed, passedRouteCount };
}

/** Every exam, practical exam, route and psychometric test, newest first. */
export function getResultHistory(learner: Learner): ActivityResult[] {
  const results = [
    ...learner.examAttempts.map(createExamResult),
    ...learner.routeRuns.filter(({ examId }) => !examId).map(createRouteResult),
    ...getPracticalReports(learner.routeRuns).map(createPracticalExamResult),
    ...learner.psychoAttempts.map(createPsychoResult),
  ];
  return sortedBy(results, ({ finishedAt }) => -Date.parse(finishedAt));
}
