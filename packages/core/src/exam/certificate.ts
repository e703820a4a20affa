import { sortedBy } from '../lists';
import { passedExams } from '../progress';
import type { Learner } from '../records';

/** The passed Final Exam with the most points, and the earliest of those on a tie. */
export const getCertifiedAttempt = (learner: Learner) =>
  sortedBy(passedExams(learner, 'final'), ({ points }) => -points)[0];
