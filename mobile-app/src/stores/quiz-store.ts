import type { CourseQuestion } from '@pista-b/core/course';
import {
  hasScope,
  openQuiz,
  questionsLeft,
  stateAfter,
  stateOf,
  type Choice,
  type DrillScope,
  type OpenQuiz,
} from '@pista-b/core/drill';
import type { ConceptState } from '@pista-b/core/records';
import type { Entry } from '../services/storage/journal';
import { seatStore } from './context';
import { momentOf } from './study';

interface Verdict {
  chosenIndex: number;
  from: ConceptState;
  to: ConceptState;
}

interface QuizState {
  quiz: OpenQuiz | null;
  /** Undefined once the session is over. */
  question: CourseQuestion | undefined;
  verdict: Verdict | null;
  /** Resumes the open session, unless `scope` asks for another. */
  begin: (scope?: DrillScope) => void;
  answer: (chosenIndex: number) => void;
  /** Moves on once the answer is committed. */
  advance: () => void;
}

export const useQuiz = seatStore<QuizState>(({ course, journal, save, world }) => (set, get) => {
  let saving: Promise<void> | null = null;

  /** The last answer ends the session in its own commit, so a kill cannot cost the wheel. */
  function entryFor(quiz: OpenQuiz): Entry {
    if (questionsLeft(course, quiz).length > 0) return { device: { openQuiz: quiz } };
    if (quiz.answers.length === 0) return { device: { openQuiz: null } };
    const { now, today } = momentOf(world.clock);
    const { id, questionIds, startedAt } = quiz;
    const data = { questionIds, startedAt, completedAt: new Date(now).toISOString(), day: today };
    return { records: [{ kind: 'quizSession', id, data }], device: { openQuiz: null } };
  }

  const show = (quiz: OpenQuiz | null) =>
    set({ quiz, question: quiz ? questionsLeft(course, quiz)[0] : undefined, verdict: null });

  return {
    quiz: null,
    question: undefined,
    verdict: null,

    begin(scope) {
      if (saving) return;
      const { learner, device } = journal.snapshot;
      const quiz =
        !scope || hasScope(device.openQuiz, scope)
          ? device.openQuiz
          : openQuiz(course, learner, { id: world.newId(), scope, now: world.clock.now() });
      if (quiz && quiz.id === get().quiz?.id) return;
      show(quiz);
      if (quiz) void save(entryFor(quiz));
    },

    answer(chosenIndex) {
      const { quiz: before, question, verdict } = get();
      if (!before || !question || verdict) return;
      const { learner } = journal.snapshot;
      const choice: Choice = {
        id: world.newId(),
        question,
        chosenIndex,
        context: 'quiz',
        contextId: before.id,
      };
      const answers = [...before.answers, { questionId: question.id, chosenIndex }];
      const quiz = { ...before, answers };
      const from = stateOf(learner, question.concept);
      set({
        quiz,
        verdict: { chosenIndex, from, to: stateAfter(course, learner, choice, world.clock.now()) },
      });
      saving = save({ choices: [choice], ...entryFor(quiz) }).then(() => {
        saving = null;
      });
    },

    advance() {
      const { quiz, verdict, advance } = get();
      if (saving) void saving.then(advance);
      else if (verdict) show(quiz);
    },
  };
});
