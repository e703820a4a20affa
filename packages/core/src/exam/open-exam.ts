import { needsPremium } from '../access';
import type { Course } from '../course';
import { finalExamGate, isMet } from '../progress';
import { seeded } from '../random';
import type { Day, ExamAttempt, ExamKind, Learner, WithId } from '../records';
import { drawExam } from './draw';
import { EXAM_DURATION_MS } from './format';
import { getExamScore } from './score';
import { getRemainingMs } from './time';

/** An exam under way. It stays on its device until it is submitted. */
export type OpenExam = WithId<
  Pick<ExamAttempt, 'kind' | 'questionIds' | 'doubleIds' | 'answers' | 'startedAt'>
>;

export const canStartExam = (course: Course, learner: Learner, kind: ExamKind) =>
  kind === 'mock'
    ? !needsPremium(learner, { kind: 'mockExam' })
    : finalExamGate(course, learner).every(isMet);

/** `id` also seeds the draw. */
export function createOpenExam(
  course: Course,
  learner: Learner,
  { id, kind, now }: { id: string; kind: ExamKind; now: number },
): OpenExam {
  const { questionIds, doubleIds } = drawExam(course, learner, seeded(id));
  const answers = questionIds.map(() => null);
  return { id, kind, questionIds, doubleIds, answers, startedAt: new Date(now).toISOString() };
}

/** If `now` is past the deadline, `submittedAt` and `day` are those of the deadline. */
export function createExamAttempt(
  course: Course,
  exam: OpenExam,
  now: number,
  getLocalDay: (epochMs: number) => Day,
): ExamAttempt {
  const { kind, questionIds, doubleIds, answers, startedAt } = exam;
  const submittedAtMs = Date.parse(startedAt) + EXAM_DURATION_MS - getRemainingMs(exam, now);
  return {
    kind,
    questionIds,
    doubleIds,
    answers,
    startedAt,
    submittedAt: new Date(submittedAtMs).toISOString(),
    day: getLocalDay(submittedAtMs),
    ...getExamScore(course, exam),
  };
}
