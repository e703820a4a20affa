import type { Question } from '@pista-b/core/course';
import { STRATEGIES, type Strategy } from './strategies';

/** How far from chance, in percentage points, a strategy may always be. */
export const TOLERANCE = 5;
const STANDARD_ERRORS = 3;

/** A strategy's result on the questions where it tells options apart. Figures are percentages. */
export interface Score {
  strategy: string;
  played: number;
  score: number;
  chance: number;
  /** The distance from chance at which it fails. */
  limit: number;
  fails: boolean;
  /** Ids of the questions that push the score away from chance. */
  pushers: string[];
}

function guess({ rate }: Strategy, question: Question) {
  const ratings = rate(question);
  const best = Math.max(...ratings);
  const tied = ratings.filter((rating) => rating === best).length;
  if (tied === ratings.length) return [];
  const chance = 1 / ratings.length;
  const score = ratings[question.correctIndex] === best ? 1 / tied : 0;
  // With the key placed at random, the guess earns 1/tied with probability tied × chance.
  const variance = chance / tied - chance ** 2;
  return [{ id: question.id, score, chance, variance }];
}

function play(strategy: Strategy, questions: Question[]): Score {
  const guesses = questions.flatMap((question) => guess(strategy, question));
  const total = (field: 'score' | 'chance' | 'variance') =>
    guesses.reduce((sum, one) => sum + one[field], 0);
  const percent = (sum: number) => (guesses.length ? (100 * sum) / guesses.length : 0);

  const score = percent(total('score'));
  const chance = percent(total('chance'));
  const limit = Math.max(TOLERANCE, STANDARD_ERRORS * percent(Math.sqrt(total('variance'))));
  const pushers = guesses
    .filter((one) => Math.sign(one.score - one.chance) === Math.sign(score - chance))
    .map(({ id }) => id);
  const fails = Math.abs(score - chance) >= limit;
  return { strategy: strategy.name, played: guesses.length, score, chance, limit, fails, pushers };
}

export const playStrategies = (questions: Question[]) =>
  STRATEGIES.map((strategy) => play(strategy, questions));
