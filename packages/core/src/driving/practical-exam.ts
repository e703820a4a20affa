import type { RouteRun } from '../records';
import type { Route } from './route';
import { getWorseResult, type DriveResult } from './scoring';

/** A practical exam under way. It stays on its device until it ends. */
export interface OpenPracticalExam {
  id: string;
  runs: (RouteRun & DriveResult)[];
  /** The worst unfinished drive of the current route, kept in case the app is killed. */
  partialResult: DriveResult | null;
}

export const createPracticalExam = (id: string): OpenPracticalExam => ({
  id,
  runs: [],
  partialResult: null,
});

/** Undefined once every route has been driven. */
export const getNextExamRoute = (routes: readonly Route[], { runs }: OpenPracticalExam) =>
  routes.find(({ id }) => !runs.some(({ routeId }) => routeId === id));

const getCountedResult = ({ partialResult }: OpenPracticalExam, result: DriveResult) =>
  partialResult ? getWorseResult(partialResult, result) : result;

export const recordPartialResult = (
  exam: OpenPracticalExam,
  result: DriveResult,
): OpenPracticalExam => ({
  ...exam,
  partialResult: getCountedResult(exam, result),
});

/** A route that already has a run keeps it: the exam allows no retries. */
export function recordExamRun(
  exam: OpenPracticalExam,
  result: DriveResult,
  drive: Pick<RouteRun, 'routeId' | 'finishedAt' | 'day'>,
): OpenPracticalExam {
  if (exam.runs.some(({ routeId }) => routeId === drive.routeId)) return exam;
  const run = {
    ...drive,
    ...getCountedResult(exam, result),
    mode: 'exam' as const,
    examId: exam.id,
  };
  return { id: exam.id, runs: [...exam.runs, run], partialResult: null };
}

export const canEndPracticalExam = ({ runs }: OpenPracticalExam) =>
  runs.some(({ passed }) => !passed);
