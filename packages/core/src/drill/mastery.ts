import type { CourseConcept, CourseTopic } from '../course';
import type { ConceptProgress, ConceptState, Learner, TopicCompletion } from '../records';

export const VARIATIONS_TO_MASTER = 2;

/** Whether the learner's own part is done: what may remain is the rest of the topic. */
export const isProven = ({ correctVariations }: Pick<ConceptProgress, 'correctVariations'>) =>
  correctVariations.length >= VARIATIONS_TO_MASTER;

export function stateFrom(correctVariations: number[], topic?: TopicCompletion): ConceptState {
  if (correctVariations.length === 0) return 'reinforce';
  const topicComplete = topic?.readDone && topic.quizDone;
  return topicComplete && isProven({ correctVariations }) ? 'mastered' : 'practice';
}

export const stateOf = (learner: Learner, concept: CourseConcept): ConceptState =>
  learner.concepts.get(concept.id)?.state ?? 'new';

export const hasRead = (learner: Learner, topic: CourseTopic) =>
  learner.topics.get(topic.id)?.readDone ?? false;

export type StateCounts = Record<ConceptState, number>;

export function countStates(learner: Learner, concepts: readonly CourseConcept[]): StateCounts {
  const counts = { reinforce: 0, practice: 0, new: 0, mastered: 0 };
  for (const concept of concepts) counts[stateOf(learner, concept)]++;
  return counts;
}

/** Rounded down, so that 100% means every concept. */
export const masteryPercent = (learner: Learner, concepts: readonly CourseConcept[]) =>
  Math.floor((countStates(learner, concepts).mastered * 100) / concepts.length);

/** What stands between a concept and Mastered. */
export interface MasteryGap {
  variations: number;
  reading: boolean;
  /** Other concepts of its topic that have never been answered. */
  unansweredSiblings: number;
}

export function masteryGap(learner: Learner, concept: CourseConcept): MasteryGap {
  const earned = learner.concepts.get(concept.id)?.correctVariations.length ?? 0;
  return {
    variations: Math.max(0, VARIATIONS_TO_MASTER - earned),
    reading: !hasRead(learner, concept.topic),
    unansweredSiblings: concept.topic.concepts.filter(
      (other) => other !== concept && !learner.concepts.has(other.id),
    ).length,
  };
}
