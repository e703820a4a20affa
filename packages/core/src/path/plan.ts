import { daysBetween } from '../calendar';
import type { Course } from '../course';
import { masteryGap } from '../drill';
import { sumOf } from '../lists';
import type { Day, Learner } from '../records';

/** What a session gains once mistakes, which cost their variations, and short sessions count. */
const VARIATIONS_PER_SESSION = 5;

/** Null with no exam date, or once it has passed. */
export function daysToExam({ preferences }: Learner, today: Day): number | null {
  const days = preferences.examDate ? daysBetween(today, preferences.examDate) : -1;
  return days >= 0 ? days : null;
}

export interface DailyPlan {
  daysLeft: number;
  sessionsPerDay: number;
  sessionsToday: number;
}

/** The pace that masters the whole course, locked chapters included, by the exam date. */
export function dailyPlan(course: Course, learner: Learner, today: Day): DailyPlan | null {
  const daysLeft = daysToExam(learner, today);
  if (daysLeft === null) return null;
  const variations = sumOf(course.concepts, (concept) => masteryGap(learner, concept).variations);
  const sessionsToday = learner.activeDays.get(today) ?? 0;
  // Counted from this morning, so that the goal does not shrink while the learner works at it.
  const sessions = Math.ceil(variations / VARIATIONS_PER_SESSION) + sessionsToday;
  const sessionsPerDay = Math.max(1, Math.ceil(sessions / Math.max(1, daysLeft)));
  return { daysLeft, sessionsPerDay, sessionsToday };
}
