import type { Choice } from '@pista-b/core/drill';
import {
  canStartExam,
  createExamAttempt,
  createOpenExam,
  getRemainingMs,
  gradeAnswers,
  type OpenExam,
} from '@pista-b/core/exam';
import type { ExamAttempt, ExamKind, WithId } from '@pista-b/core/records';
import { seatStore } from './context';

interface ExamState {
  exam: OpenExam | null;
  questionIndex: number;
  /** True from `submitExam` until its commit. The answers are read-only meanwhile. */
  isSubmitting: boolean;
  /** The last submitted attempt, until its result is opened or dismissed. */
  pendingResult: WithId<ExamAttempt> | null;
  /** No-op while an exam is open, or if `kind` is locked. */
  startExam: (kind: ExamKind) => void;
  showQuestion: (questionIndex: number) => void;
  chooseOption: (chosenIndex: number) => void;
  /** Idempotent: the learner and the deadline may both call it. */
  submitExam: () => Promise<void>;
  clearPendingResult: () => void;
}

const getResumeIndex = (exam: OpenExam | null) => Math.max(0, exam?.answers.indexOf(null) ?? 0);

export const useExam = seatStore<ExamState>(({ course, journal, save, world }) => (set, get) => {
  const { clock } = world;
  const storedExam = journal.snapshot.device.openExam;

  const createChoices = (exam: OpenExam): Choice[] =>
    gradeAnswers(course, exam).flatMap(({ question, chosenIndex }) =>
      chosenIndex === null
        ? []
        : { id: world.newId(), question, chosenIndex, context: exam.kind, contextId: exam.id },
    );

  return {
    exam: storedExam,
    questionIndex: getResumeIndex(storedExam),
    isSubmitting: false,
    pendingResult: null,

    startExam(kind) {
      const { learner } = journal.snapshot;
      if (get().exam || !canStartExam(course, learner, kind)) return;
      const exam = createOpenExam(course, learner, { id: world.newId(), kind, now: clock.now() });
      set({ exam, questionIndex: 0, pendingResult: null });
      void save({ device: { openExam: exam } });
    },

    showQuestion: (questionIndex) => set({ questionIndex }),

    chooseOption(chosenIndex) {
      const { exam, questionIndex, isSubmitting } = get();
      if (!exam || isSubmitting || getRemainingMs(exam, clock.now()) === 0) return;
      const answers = [...exam.answers];
      answers[questionIndex] = chosenIndex;
      const openExam = { ...exam, answers };
      set({ exam: openExam });
      void save({ device: { openExam } });
    },

    async submitExam() {
      const { exam, isSubmitting } = get();
      if (!exam || isSubmitting) return;
      set({ isSubmitting: true });
      const attempt = createExamAttempt(course, exam, clock.now(), (ms) => clock.dayOf(ms));
      await save({
        choices: createChoices(exam),
        records: [{ kind: 'examAttempt', id: exam.id, data: attempt }],
        device: { openExam: null },
      });
      set({ exam: null, isSubmitting: false, pendingResult: { ...attempt, id: exam.id } });
    },

    clearPendingResult: () => set({ pendingResult: null }),
  };
});
