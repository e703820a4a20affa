import type { CourseQuestion, Question } from '../course';
import { seeded, shuffled } from '../random';
import type { AnswerContext, Draft, Learner } from '../records';

/** What a learner picked, before it becomes an Answer record. */
export interface Choice {
  id: string;
  question: CourseQuestion;
  chosenIndex: number;
  context: AnswerContext;
  contextId: string;
}

/** Each gets an order above every answer that this device knows, whatever its clock says. */
export function answersFrom(choices: readonly Choice[], learner: Learner, now: number) {
  let first = now;
  for (const { last } of learner.concepts.values()) first = Math.max(first, last.order + 1);
  return choices.map(
    ({ id, question, chosenIndex, context, contextId }, index): Draft<'answer'> => ({
      kind: 'answer',
      id,
      data: {
        questionId: question.id,
        conceptId: question.conceptId,
        variation: question.variation,
        context,
        contextId,
        chosenIndex,
        correct: chosenIndex === question.correctIndex,
        at: new Date(now).toISOString(),
        order: first + index,
      },
    }),
  );
}

/** The options' indexes as one session or exam shows them: the same on resume and in review. */
export const optionOrder = (question: Question, contextId: string): number[] =>
  shuffled([...question.options.keys()], seeded(`${contextId}:${question.id}`));
