import { hasTimedOut, type OpenExam } from '@pista-b/core/exam';
import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ui';
import { useExamCountdown } from '../../hooks/useExamCountdown';
import { useExam } from '../../stores/exam-store';
import { EXAM_NOUNS } from './exam-text';

function AutoSubmit({ exam }: { exam: OpenExam }) {
  const isExpired = useExamCountdown(exam) === 0;
  const submitExam = useExam((state) => state.submitExam);
  useEffect(() => {
    if (isExpired) submitExam();
  }, [isExpired, submitExam]);
  return null;
}

function TimeoutDialog() {
  const navigation = useNavigation();
  const attempt = useExam((state) => state.isResultPending && state.submittedAttempt);
  const clearPendingResult = useExam((state) => state.clearPendingResult);
  if (!attempt || !hasTimedOut(attempt)) return null;

  const openResult = () => {
    clearPendingResult();
    navigation.navigate('ExamResult', { attemptId: attempt.id });
  };
  return (
    <ConfirmDialog
      title="Se acabó el tiempo"
      message={`Entregamos tu ${EXAM_NOUNS[attempt.kind]} tal como lo dejaste.`}
      confirm={{ label: 'Ver resultado', onPress: openResult }}
      cancelLabel="Más tarde"
      onCancel={clearPendingResult}
    />
  );
}

function ExamDeadline({ isRootScreen }: { isRootScreen: boolean }) {
  const exam = useExam((state) => state.exam);
  if (exam) return <AutoSubmit exam={exam} />;
  // Deferred until the stack is at its root, so that it never interrupts a route or a timed test.
  return isRootScreen && <TimeoutDialog />;
}

/** A stack navigator `layout` that submits an expired exam regardless of the focused screen. */
export const renderWithExamDeadline = (props: { state: NavigationState; children: ReactNode }) => (
  <>
    {props.children}
    <ExamDeadline isRootScreen={props.state.index === 0} />
  </>
);
