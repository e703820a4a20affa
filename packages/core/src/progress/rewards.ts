import type { Course } from '../course';
import { STREAK_ID, type Draft, type Learner } from '../records';
import { newlyEarned } from './achievements';
import { latestStreak } from './streak';

/** The achievement and streak records that going from `before` to `after` earns. */
export function deriveRewards(course: Course, before: Learner, after: Learner, now: number) {
  const unlockedAt = new Date(now).toISOString();
  const rewards = newlyEarned(course, after).map((id): Draft => ({
    kind: 'achievement',
    id,
    data: { unlockedAt },
  }));
  const streak = after.activeDays.size > before.activeDays.size && latestStreak(after.activeDays);
  if (streak) rewards.push({ kind: 'streak', id: STREAK_ID, data: streak });
  return rewards;
}
