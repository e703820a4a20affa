import { liveQuestions, type Draft } from '../draft';
import { playStrategies } from '../guessing/play';

const MAX_TWO_OPTION_PERCENT = 5;

export function twoOptionExcess({ bundle }: Draft, chapterId?: number): string[] {
  const questions = liveQuestions(bundle, chapterId);
  const ids = questions.filter(({ options }) => options.length === 2).map(({ id }) => id);
  if (100 * ids.length <= MAX_TWO_OPTION_PERCENT * questions.length) return [];
  return [
    `more than ${MAX_TWO_OPTION_PERCENT}% of the questions have two options: ${ids.join(', ')}`,
  ];
}

/** Below chance fails too: a learner can rule out the option that is seldom right. */
export const winningGuesses = ({ bundle }: Draft, chapterId?: number): string[] =>
  playStrategies(liveQuestions(bundle, chapterId))
    .filter(({ fails }) => fails)
    .map(
      ({ strategy, score, chance }) =>
        `guessing "${strategy}" scores ${score.toFixed(1)}% where chance is ${chance.toFixed(1)}%`,
    );
