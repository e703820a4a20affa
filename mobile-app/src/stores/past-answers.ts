import { compareAnswers, withQuestions } from '@pista-b/core/drill';
import { useCallback } from 'react';
import { useSeat } from './context';

/** Answers are not held in memory. This reads those on one concept, newest first. */
export function usePastAnswersLoader(conceptId: string) {
  const { course, journal } = useSeat();
  return useCallback(async () => {
    const answers = await journal.answersTo(conceptId);
    return withQuestions(course, answers.sort(compareAnswers).reverse());
  }, [course, journal, conceptId]);
}
