import { compareAnswers } from '../drill';
import type { Answer, Mistake, WithId } from '../records';

/** Up to `limit` distinct wrong answers, newest first. */
export function getRecentMistakes(answers: readonly WithId<Answer>[], limit: number): Mistake[] {
  const wrongAnswers = answers.filter(({ correct }) => !correct);
  const mistakesByKey = new Map<string, Mistake>();
  for (const { questionId, chosenIndex } of wrongAnswers.sort(compareAnswers).reverse()) {
    mistakesByKey.set(`${questionId}:${chosenIndex}`, { questionId, chosenIndex });
  }
  return [...mistakesByKey.values()].slice(0, limit);
}
