import type { Course, CourseConcept, CourseQuestion } from '../course';
import { sortedBy } from '../lists';
import type { Learner, Mistake } from '../records';

export interface AnsweredQuestion {
  question: CourseQuestion;
  chosenIndex: number;
}

export const isRight = ({ question, chosenIndex }: AnsweredQuestion) =>
  chosenIndex === question.correctIndex;

/** Leaves out the answers to questions that this course does not have. */
export const withQuestions = <Picked extends Mistake>(course: Course, picks: readonly Picked[]) =>
  picks.flatMap((pick) => {
    const question = course.question(pick.questionId);
    return question ? [{ ...pick, question }] : [];
  });

/**
 * In course order. A mistake is put right by answering that question well, or by proving its
 * concept again.
 */
export const openMistakes = (course: Course, learner: Learner) =>
  withQuestions(
    course,
    course.concepts.flatMap(({ id }) => learner.concepts.get(id)?.openMistakes ?? []),
  ).filter(({ question }) => !question.retired);

export interface WeakConcept {
  concept: CourseConcept;
  mistakeCount: number;
}

/** The concepts under Reinforce, most mistakes first. */
export function weakConcepts(course: Course, learner: Learner): WeakConcept[] {
  const weak = course.concepts.flatMap((concept) => {
    const progress = learner.concepts.get(concept.id);
    return progress?.state === 'reinforce'
      ? [{ concept, mistakeCount: progress.mistakeCount }]
      : [];
  });
  return sortedBy(weak, ({ mistakeCount }) => -mistakeCount);
}
