import type { Score } from '@pista-b/core/psychometric';
import type { PsychoAttempt, PsychoTest } from '@pista-b/core/records';
import { seatStore } from './context';
import { momentOf, useLearner } from './study';

interface PsychometricState {
  /** Resolves once the attempt is committed on the device. */
  saveAttempt: (test: PsychoTest, score: Score) => Promise<PsychoAttempt>;
}

export const usePsychometric = seatStore<PsychometricState>(({ save, world }) => () => ({
  async saveAttempt(test, score) {
    const { now, today } = momentOf(world.clock);
    const attempt = { ...score, test, at: new Date(now).toISOString(), day: today };
    await save({ records: [{ kind: 'psychoAttempt', id: world.newId(), data: attempt }] });
    return attempt;
  },
}));

/** The stored attempts at `test`, from oldest to newest. */
export const usePsychoAttempts = (test: PsychoTest) =>
  useLearner().psychoAttempts.filter((attempt) => attempt.test === test);
