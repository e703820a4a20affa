import type { Course, CourseConcept, CourseQuestion, CourseTopic } from '../course';
import type { ConceptState, Instant, Learner } from '../records';
import { drawSession, type DrillScope } from './draw';
import { hasRead, masteryGap, stateOf } from './mastery';
import { isRight, withQuestions, type AnsweredQuestion } from './mistakes';

/** A session under way. It stays on its device. */
export interface OpenQuiz {
  id: string;
  scope: DrillScope;
  startedAt: Instant;
  questionIds: string[];
  answers: { questionId: string; chosenIndex: number }[];
  /** Covers whole topics, since one answer can complete a topic and master its other concepts. */
  statesBefore: Record<string, ConceptState>;
}

const topicsOf = (questions: CourseQuestion[]) => [
  ...new Set(questions.map(({ concept }) => concept.topic)),
];

/** Null when the scope has nothing to ask. */
export function openQuiz(
  course: Course,
  learner: Learner,
  { id, scope, now }: { id: string; scope: DrillScope; now: number },
): OpenQuiz | null {
  const questions = drawSession(course, learner, scope, now);
  if (questions.length === 0) return null;
  const concepts = topicsOf(questions).flatMap((topic) => topic.concepts);
  return {
    id,
    scope,
    startedAt: new Date(now).toISOString(),
    questionIds: questions.map((question) => question.id),
    answers: [],
    statesBefore: Object.fromEntries(
      concepts.map((concept) => [concept.id, stateOf(learner, concept)]),
    ),
  };
}

/** Skips the questions that an update has retired since the session began. */
export const questionsLeft = (course: Course, quiz: OpenQuiz): CourseQuestion[] =>
  quiz.questionIds
    .filter((id) => !quiz.answers.some(({ questionId }) => questionId === id))
    .flatMap((id) => course.question(id) ?? [])
    .filter(({ retired }) => !retired);

export const hasScope = (quiz: OpenQuiz | null, scope: DrillScope) =>
  JSON.stringify(quiz?.scope) === JSON.stringify(scope);

export interface ConceptMove {
  concept: CourseConcept;
  from: ConceptState;
  to: ConceptState;
}

export interface QuizSummary {
  answered: number;
  mistakes: AnsweredQuestion[];
  moves: ConceptMove[];
  /** Unread topics, with how many concepts the reading alone would master. */
  readings: { topic: CourseTopic; wouldMaster: number }[];
}

export function summaryOf(course: Course, learner: Learner, quiz: OpenQuiz): QuizSummary {
  const answered = withQuestions(course, quiz.answers);
  const topics = topicsOf(answered.map(({ question }) => question));
  const waitsOnlyForReading = (concept: CourseConcept) => {
    const gap = masteryGap(learner, concept);
    return gap.variations === 0 && gap.unansweredSiblings === 0;
  };
  return {
    answered: answered.length,
    mistakes: answered.filter((answer) => !isRight(answer)),
    moves: topics
      .flatMap((topic) => topic.concepts)
      .map((concept) => ({
        concept,
        from: quiz.statesBefore[concept.id] ?? 'new',
        to: stateOf(learner, concept),
      }))
      .filter(({ from, to }) => from !== to),
    readings: topics
      .filter((topic) => !hasRead(learner, topic))
      .map((topic) => ({ topic, wouldMaster: topic.concepts.filter(waitsOnlyForReading).length })),
  };
}
