import { groupedBy, sortedBy } from '../lists';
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
import { passedRouteIds, ROUTE_COUNT } from './milestones';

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

/** Runs that share an `examId` become one result, dated by the last of them. */
function createDrivingResults(routeRuns: Learner['routeRuns']): ActivityResult[] {
  const runsByExamId = groupedBy(routeRuns, (run) => run.examId);
  return [...runsByExamId].flatMap(([examId, runs]): ActivityResult[] => {
    const lastRun = runs.at(-1);
    if (!examId || !lastRun) return runs.map(createRouteResult);
    const { finishedAt, day } = lastRun;
    const passedRouteCount = passedRouteIds(runs).size;
    const passed = passedRouteCount >= ROUTE_COUNT;
    return [{ kind: 'practicalExam', id: examId, finishedAt, day, passed, passedRouteCount }];
  });
}

/** Every exam, practical exam, route and psychometric test, newest first. */
export function getResultHistory(learner: Learner): ActivityResult[] {
  const results = [
    ...learner.examAttempts.map(createExamResult),
    ...createDrivingResults(learner.routeRuns),
    ...learner.psychoAttempts.map(createPsychoResult),
  ];
  return sortedBy(results, ({ finishedAt }) => -Date.parse(finishedAt));
}
