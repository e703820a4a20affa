import type { Course, CourseQuestion } from '../course';
import { sumOf } from '../lists';
import type { ExamAttempt } from '../records';
import { EXAM_MAX_POINTS, EXAM_PASS_POINTS } from './format';

export type ExamAnswers = Pick<ExamAttempt, 'questionIds' | 'doubleIds' | 'answers'>;

export interface GradedAnswer {
  question: CourseQuestion;
  /** Null for a question left blank. */
  chosenIndex: number | null;
  isCorrect: boolean;
  isDouble: boolean;
}

export const countAnswered = ({ answers }: ExamAnswers) =>
  answers.filter((answer) => answer !== null).length;

/** Omits questions that `course` lacks, which an attempt from a newer bundle may reference. */
export const gradeAnswers = (course: Course, exam: ExamAnswers): GradedAnswer[] =>
  exam.questionIds.flatMap((id, index) => {
    const question = course.question(id);
    if (!question) return [];
    const chosenIndex = exam.answers[index] ?? null;
    const isCorrect = chosenIndex === question.correctIndex;
    return { question, chosenIndex, isCorrect, isDouble: exam.doubleIds.includes(id) };
  });

export function getExamScore(
  course: Course,
  exam: ExamAnswers,
): Pick<ExamAttempt, 'points' | 'maxPoints' | 'passed'> {
  const correctAnswers = gradeAnswers(course, exam).filter(({ isCorrect }) => isCorrect);
  const points = sumOf(correctAnswers, ({ isDouble }) => (isDouble ? 2 : 1));
  return { points, maxPoints: EXAM_MAX_POINTS, passed: points >= EXAM_PASS_POINTS };
}
