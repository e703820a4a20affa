import type { Answer, ConceptProgress, WithId } from '../records';
import { isProven, stateFrom } from './mastery';
import { memoryAfter } from './memory';

type Position = Pick<WithId<Answer>, 'order' | 'id'>;

/** Ids break ties by code unit, not by locale, so that every device agrees. */
export const compareAnswers = (a: Position, b: Position) =>
  a.order - b.order || Number(a.id > b.id) - Number(a.id < b.id);

function step(before: ConceptProgress | undefined, answer: WithId<Answer>): ConceptProgress {
  const { id, order, at, correct, variation, questionId, chosenIndex, contextId } = answer;
  const correctVariations = correct
    ? [...new Set([...(before?.correctVariations ?? []), variation])]
    : [];
  const openMistakes = (before?.openMistakes ?? []).filter((old) => old.questionId !== questionId);
  if (!correct) openMistakes.push({ questionId, chosenIndex, contextId });
  return {
    state: stateFrom(correctVariations),
    correctVariations,
    lastWrongAt: correct ? (before?.lastWrongAt ?? null) : at,
    last: { id, order, at },
    mistakeCount: (before?.mistakeCount ?? 0) + (correct ? 0 : 1),
    openMistakes: isProven({ correctVariations }) ? [] : openMistakes,
    seen: { ...before?.seen, [variation]: order },
    memory: memoryAfter(before, correct, Date.parse(at)),
  };
}

/**
 * One concept's progress after its `answers`, which may come in any order but must all be newer
 * than `start`. It stops short of Mastered, which depends on the topic.
 */
export const foldAnswers = (answers: readonly WithId<Answer>[], start?: ConceptProgress) =>
  [...answers].sort(compareAnswers).reduce<ConceptProgress | undefined>(step, start);
