import { getRecentMistakes } from '..';

const createAnswer = (order, questionId, chosenIndex) => ({
  id: `answer-${order}`,
  order,
  questionId,
  chosenIndex,
  correct: chosenIndex === 0,
});

test('correct answers are excluded', () => {
  const answers = [createAnswer(1, 'a', 1), createAnswer(2, 'b', 0)];
  expect(getRecentMistakes(answers, 5)).toEqual([{ questionId: 'a', chosenIndex: 1 }]);
});

test('the limit keeps the newest mistakes', () => {
  const answers = [createAnswer(2, 'b', 1), createAnswer(1, 'a', 1), createAnswer(3, 'c', 1)];
  expect(getRecentMistakes(answers, 2).map(({ questionId }) => questionId)).toEqual(['c', 'b']);
});

test('the same wrong option of a question is listed once', () => {
  const answers = [createAnswer(1, 'a', 1), createAnswer(2, 'a', 2), createAnswer(3, 'a', 1)];
  expect(getRecentMistakes(answers, 5).map(({ chosenIndex }) => chosenIndex)).toEqual([1, 2]);
});
