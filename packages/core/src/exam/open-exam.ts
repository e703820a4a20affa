import type { ExamAttempt, WithId } from '../records';

/** An exam under way. It stays on its device until it is submitted. */
export type OpenExam = WithId<
  Pick<ExamAttempt, 'kind' | 'questionIds' | 'doubleIds' | 'answers' | 'startedAt'>
>;
