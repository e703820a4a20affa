import { createOpenExam } from '..';
import { course } from '../../../../../test/support/course';
import { NEW_LEARNER } from '../../records';

export { course };

export const STARTED_AT_MS = Date.parse('2027-03-01T12:00:00Z');

export const createBlankExam = (id = 'exam') =>
  createOpenExam(course, NEW_LEARNER, { id, kind: 'mock', now: STARTED_AT_MS });

/** Answers every question correctly, except those in `wrongIds` and `blankIds`. */
export function answerExam(exam, { wrongIds = [], blankIds = [] } = {}) {
  const answers = exam.questionIds.map((id) => {
    if (blankIds.includes(id)) return null;
    const { correctIndex, options } = course.question(id);
    return wrongIds.includes(id) ? (correctIndex + 1) % options.length : correctIndex;
  });
  return { ...exam, answers };
}
