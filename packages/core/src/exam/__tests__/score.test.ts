import fc from 'fast-check';
import { getExamScore } from '..';
import { answerExam, course, createBlankExam } from './fixtures';

const examArbitrary = fc.uuid().map(createBlankExam);

const selectIds = ({ questionIds, doubleIds }, singleCount, doubleCount) => [
  ...questionIds.filter((id) => !doubleIds.includes(id)).slice(0, singleCount),
  ...doubleIds.slice(0, doubleCount),
];

test('a wrong answer costs 1 of the 38 points, or 2 if it is double', () => {
  fc.assert(
    fc.property(examArbitrary, fc.nat(32), fc.nat(3), (exam, singleCount, doubleCount) => {
      const wrongIds = selectIds(exam, singleCount, doubleCount);
      expect(getExamScore(course, answerExam(exam, { wrongIds }))).toMatchObject({
        points: 38 - singleCount - 2 * doubleCount,
        maxPoints: 38,
      });
    }),
    { seed: 1 },
  );
});

test('a blank answer scores the same as a wrong one', () => {
  fc.assert(
    fc.property(examArbitrary, fc.nat(32), fc.nat(3), (exam, singleCount, doubleCount) => {
      const ids = selectIds(exam, singleCount, doubleCount);
      expect(getExamScore(course, answerExam(exam, { blankIds: ids }))).toEqual(
        getExamScore(course, answerExam(exam, { wrongIds: ids })),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  { points: 33, passed: true },
  { points: 32, passed: false },
])('$points points give passed=$passed for any mix of single and double mistakes', (expected) => {
  const lostPoints = 38 - expected.points;
  fc.assert(
    fc.property(examArbitrary, fc.nat(Math.floor(lostPoints / 2)), (exam, doubleCount) => {
      const wrongIds = selectIds(exam, lostPoints - 2 * doubleCount, doubleCount);
      expect(getExamScore(course, answerExam(exam, { wrongIds }))).toMatchObject(expected);
    }),
    { seed: 1 },
  );
});

test('an exam with no answers scores 0 of 38', () => {
  expect(getExamScore(course, createBlankExam())).toEqual({
    points: 0,
    maxPoints: 38,
    passed: false,
  });
});
