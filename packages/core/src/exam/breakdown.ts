import { isChapterLocked } from '../access';
import type { Course, CourseChapter } from '../course';
import { groupedBy, sortedBy } from '../lists';
import type { Learner } from '../records';
import { createLastSeenLookup } from './recency';
import { gradeAnswers, type ExamAnswers, type GradedAnswer } from './score';

export interface ChapterResult {
  chapter: CourseChapter;
  /** One per concept. */
  answers: GradedAnswer[];
  /** The wrong and blank entries of `answers`. */
  mistakes: GradedAnswer[];
}

/** Sorted by descending mistake count, then by course order. */
export function getExamBreakdown(course: Course, exam: ExamAnswers): ChapterResult[] {
  const answersByChapter = groupedBy(
    gradeAnswers(course, exam),
    ({ question }) => question.concept.topic.chapter,
  );
  const results = course.chapters.flatMap((chapter) => {
    const answers = answersByChapter.get(chapter);
    if (!answers) return [];
    return { chapter, answers, mistakes: answers.filter(({ isCorrect }) => !isCorrect) };
  });
  return sortedBy(results, ({ mistakes }) => -mistakes.length);
}

/**
 * The question ids of the `mistakes` in unlocked chapters. A session takes only the first
 * SESSION_SIZE, so they are sorted least recently seen first and the next session continues the list.
 */
export function getDrillQuestionIds(learner: Learner, mistakes: readonly GradedAnswer[]) {
  const questions = mistakes
    .map(({ question }) => question)
    .filter(({ concept }) => !isChapterLocked(learner, concept.topic.chapter));
  return sortedBy(questions, createLastSeenLookup(learner)).map(({ id }) => id);
}
