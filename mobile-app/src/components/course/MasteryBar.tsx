import type { CourseConcept } from '@pista-b/core/course';
import { countStates } from '@pista-b/core/drill';
import type { Learner } from '@pista-b/core/records';
import { useLearner } from '../../stores/study';
import { ProgressBar } from '../ui';

export function masteryShares(learner: Learner, concepts: readonly CourseConcept[]) {
  const { mastered, practice, reinforce } = countStates(learner, concepts);
  return { done: mastered / concepts.length, started: (practice + reinforce) / concepts.length };
}

export const MasteryBar = ({ concepts }: { concepts: readonly CourseConcept[] }) => (
  <ProgressBar {...masteryShares(useLearner(), concepts)} />
);
