import type { ExamAttempt, ExamKind } from '@pista-b/core/records';

export const EXAM_TITLES: Record<ExamKind, string> = { mock: 'Ensayo', final: 'Examen Final' };

/** The mid-sentence form of EXAM_TITLES. */
export const EXAM_NOUNS: Record<ExamKind, string> = { mock: 'ensayo', final: 'Examen Final' };

const PASSED = { label: 'Aprobado', tone: 'success', icon: 'checkmark-circle-outline' } as const;
const FAILED = { label: 'Reprobado', tone: 'danger', icon: 'close-circle-outline' } as const;

export const getOutcome = ({ passed }: ExamAttempt) => (passed ? PASSED : FAILED);

export const formatScore = ({ points, maxPoints }: ExamAttempt) =>
  `${points} de ${maxPoints} puntos`;
