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
  /** Set before its commit completes, so that the result does not wait for storage. */
  submittedAttempt: WithId<ExamAttempt> | null;
  /** True until the result of `submittedAttempt` is opened or dismissed. */
  isResultPending: boolean;
  /** No-op while an exam is open, or if `kind` is locked. */
  startExam: (kind: ExamKind) => void;
  showQuestion: (questionIndex: number) => void;
  chooseOption: (chosenIndex: number) => void;
  /** Idempotent: the learner and the deadline may both call it. */
  submitExam: () => void;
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
    submittedAttempt: null,
    isResultPending: false,

    startExam(kind) {
      const { learner } = journal.snapshot;
      if (get().exam || !canStartExam(course, learner, kind)) return;
      const exam = createOpenExam(course, learner, { id: world.newId(), kind, now: clock.now() });
      set({ exam, questionIndex: 0, submittedAttempt: null });
      void save({ device: { openExam: exam } });
    },

    showQuestion: (questionIndex) => set({ questionIndex }),

    chooseOption(chosenIndex) {
      const { exam, questionIndex } = get();
      if (!exam || getRemainingMs(exam, clock.now()) === 0) return;
      const answers = [...exam.answers];
      answers[questionIndex] = chosenIndex;
      const openExam = { ...exam, answers };
      set({ exam: openExam });
      void save({ device: { openExam } });
    },

    submitExam() {
      const { exam } = get();
      if (!exam) return;
      const attempt = createExamAttempt(course, exam, clock.now(), (ms) => clock.dayOf(ms));
      set({ exam: null, submittedAttempt: { ...attempt, id: exam.id }, isResultPending: true });
      void save({
        choices: createChoices(exam),
        records: [{ kind: 'examAttempt', id: exam.id, data: attempt }],
        device: { openExam: null },
      });
    },

    clearPendingResult: () => set({ isResultPending: false }),
  };
});
