import type { CourseConcept } from '../course';
import { sortedBy } from '../lists';
import type { ConceptProgress, Learner } from '../records';
import { isProven } from './mastery';
import { isFading, recallChance } from './memory';

/** Concepts by how urgently they should be asked, each list in the order of asking. */
export interface Tiers {
  reinforce: CourseConcept[];
  practice: CourseConcept[];
  fresh: CourseConcept[];
  rest: CourseConcept[];
  /** The part of `rest` that is due for review. */
  fading: CourseConcept[];
}

export function tiersOf(concepts: readonly CourseConcept[], learner: Learner, now: number): Tiers {
  const met = concepts.flatMap((concept) => {
    const progress = learner.concepts.get(concept.id);
    return progress ? [{ concept, progress }] : [];
  });
  const tier = (
    belongs: (progress: ConceptProgress) => boolean,
    rank: (progress: ConceptProgress) => number,
  ) =>
    sortedBy(
      met.filter(({ progress }) => belongs(progress)),
      ({ progress }) => rank(progress),
    ).map(({ concept }) => concept);
  const oldestFirst = (progress: ConceptProgress) => progress.last.order;
  const faintestFirst = (progress: ConceptProgress) => recallChance(progress, now);

  return {
    reinforce: tier(({ state }) => state === 'reinforce', oldestFirst),
    // A proven concept that waits only for its topic goes with the rest. Otherwise a learner who
    // skips the reading would get the same ten concepts for ever.
    practice: tier((progress) => progress.state === 'practice' && !isProven(progress), oldestFirst),
    fresh: concepts.filter((concept) => !learner.concepts.has(concept.id)),
    rest: tier(isProven, faintestFirst),
    fading: tier((progress) => isProven(progress) && isFading(progress, now), faintestFirst),
  };
}
