import { countAnswered, getExamBreakdown } from '@pista-b/core/exam';
import { useDeferredValue } from 'react';
import { AppBar, Notice, Screen } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useExam } from '../../stores/exam-store';
import { useStudy } from '../../stores/study';
import { EXAM_NOUNS } from './exam-text';
import { ResultActions } from './ResultActions';
import { ResultBreakdown } from './ResultBreakdown';
import { ScoreCard } from './ScoreCard';

/** Also resolves an attempt whose commit is still pending. */
function useExamAttempt(attemptId: string) {
  const submittedAttempt = useExam((state) => state.submittedAttempt);
  return useStudy(({ learner }) =>
    submittedAttempt?.id === attemptId
      ? submittedAttempt
      : learner.examAttempts.find(({ id }) => id === attemptId),
  );
}

export function ExamResultScreen({ route }: ScreenProps<'ExamResult'>) {
  const course = useCourse();
  const attempt = found(useExamAttempt(route.params.attemptId));
  // A blank attempt does not consume the free mock exam, so its review would expose the whole bank.
  const isBlank = countAnswered(attempt) === 0;
  const breakdown = isBlank ? [] : getExamBreakdown(course, attempt);
  const mistakes = breakdown.flatMap((result) => result.mistakes);
  // The breakdown holds most of the views, so it mounts in a deferred render after the score.
  const isInitialRender = useDeferredValue(false, true);

  return (
    <Screen
      header={<AppBar closes title={`Resultado del ${EXAM_NOUNS[attempt.kind]}`} />}
      footer={<ResultActions attempt={attempt} mistakes={mistakes} />}
    >
      <ScoreCard attempt={attempt} />
      {isBlank && (
        <Notice
          tone="primary"
          title="No respondiste ninguna pregunta"
          detail="No hay nada que revisar. Puedes rendirlo de nuevo cuando quieras."
        />
      )}
      {!isBlank && !isInitialRender && <ResultBreakdown attempt={attempt} breakdown={breakdown} />}
    </Screen>
  );
}
