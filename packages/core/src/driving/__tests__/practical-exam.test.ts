import {
  canEndPracticalExam,
  createPracticalExam,
  getNextExamRoute,
  recordExamRun,
  recordPartialResult,
  scoreDrive,
} from '..';
import { getPracticalReports } from '../../progress';

const ROUTES = Array.from({ length: 14 }, (_, index) => ({ id: index + 1 }));
const FINISH_TIME = { finishedAt: '2027-01-09T15:00:00.000Z', day: '2027-01-09' };

const createResult = (...types) => scoreDrive(types.map((type, at) => ({ type, at })));
const PASSED_100 = createResult();
const PASSED_95 = createResult('solidLine');
const PASSED_75 = createResult(...Array(5).fill('solidLine'));
const FAILED_80 = createResult('redLight');

const finishNextRoute = (exam, result) =>
  recordExamRun(exam, result, { routeId: getNextExamRoute(ROUTES, exam).id, ...FINISH_TIME });

const createExam = (results, examId = 'exam-1') =>
  results.reduce(finishNextRoute, createPracticalExam(examId));

test('a failed route is followed by the next one', () => {
  expect(getNextExamRoute(ROUTES, createExam([FAILED_80])).id).toBe(2);
});

test('a second drive of a finished route is ignored', () => {
  const exam = createExam([FAILED_80]);
  expect(recordExamRun(exam, PASSED_100, { routeId: 1, ...FINISH_TIME })).toEqual(exam);
});

describe('an interrupted route', () => {
  const interruptRoute = (...partialResults) =>
    partialResults.reduce(recordPartialResult, createExam([]));

  test('starts again', () => {
    expect(getNextExamRoute(ROUTES, interruptRoute(PASSED_95)).id).toBe(1);
  });

  test.each([
    ['the first drive when it was worse', [PASSED_95], PASSED_100, PASSED_95],
    ['the second drive when it is worse', [PASSED_95], PASSED_75, PASSED_75],
    ['a failed drive over a passed one with fewer points', [FAILED_80], PASSED_75, FAILED_80],
    ['the worst of several interrupted drives', [FAILED_80, PASSED_95], PASSED_100, FAILED_80],
  ])('scores %s', (_name, partialResults, finalResult, expected) => {
    expect(finishNextRoute(interruptRoute(...partialResults), finalResult).runs).toMatchObject([
      expected,
    ]);
  });

  test('does not affect the route after it', () => {
    const exam = [PASSED_100, PASSED_100].reduce(finishNextRoute, interruptRoute(FAILED_80));
    expect(exam.runs[1]).toMatchObject(PASSED_100);
  });
});

test('an exam can be ended early only after a failed route', () => {
  const exams = [createExam([PASSED_75]), createExam([FAILED_80, PASSED_100])];
  expect(exams.map(canEndPracticalExam)).toEqual([false, true]);
});

describe('the report', () => {
  const getVerdicts = (runs) => getPracticalReports(runs).map(({ passed }) => passed);

  test('passes when all 14 routes pass', () => {
    expect(getVerdicts(createExam(Array(14).fill(PASSED_75)).runs)).toEqual([true]);
  });

  test('does not combine the passed routes of two exams', () => {
    const passes = Array(13).fill(PASSED_100);
    const exams = [
      createExam([FAILED_80, ...passes]),
      createExam([...passes, FAILED_80], 'exam-2'),
    ];
    expect(getVerdicts(exams.flatMap(({ runs }) => runs))).toEqual([false, false]);
  });

  test('averages only the routes that were driven', () => {
    expect(getPracticalReports(createExam([PASSED_100, FAILED_80]).runs)).toMatchObject([
      { averageScore: 90, passedCount: 1 },
    ]);
  });

  test('leaves out single runs', () => {
    expect(getPracticalReports([{ routeId: 1, mode: 'single', ...PASSED_100 }])).toEqual([]);
  });
});
