import { fsrs, Rating } from 'ts-fsrs';
import { DAY_MS } from '../calendar';
import type { ConceptProgress } from '../records';

/** FSRS's usual 0.9 would recall each concept two days after it is mastered; this gives a week. */
const FADING_BELOW = 0.8;

const model = fsrs();

/** Never negative, which FSRS refuses: a device's clock can run behind an earlier answer. */
const daysSince = (progress: ConceptProgress, now: number) =>
  Math.max(0, (now - Date.parse(progress.last.at)) / DAY_MS);

export function memoryAfter(
  progress: ConceptProgress | undefined,
  correct: boolean,
  now: number,
): ConceptProgress['memory'] {
  // Whole days, because FSRS treats exactly 0 as a repeat within one sitting.
  const elapsed = progress ? Math.round(daysSince(progress, now)) : 0;
  return model.next_state(progress?.memory ?? null, elapsed, correct ? Rating.Good : Rating.Again);
}

/** The chance, from 0 to 1, that the learner still remembers the concept. */
export const recallChance = (progress: ConceptProgress, now: number) =>
  model.forgetting_curve(daysSince(progress, now), progress.memory.stability);

export const isFading = (progress: ConceptProgress, now: number) =>
  recallChance(progress, now) < FADING_BELOW;
