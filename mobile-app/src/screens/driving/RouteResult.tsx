import type { DriveResult, Route } from '@pista-b/core/driving';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QuizProgress } from '../../components/question/QuizProgress';
import { AppBar, Button, ListCard, ListRow, Screen } from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { DriveSummary } from './DriveSummary';
import { RouteQuestion } from './RouteQuestion';

/** The route after this one, or the practical exam after the last. */
function NextActivityButton({ routeId }: { routeId: number }) {
  const navigation = useNavigation<ScreenProps<'Route'>['navigation']>();
  const getAccess = useLock();
  const nextRoute = useCourse().routes.find(({ id }) => id > routeId);
  const { locked, onPress } = nextRoute
    ? getAccess({ kind: 'route', routeId: nextRoute.id }, () =>
        navigation.setParams({ routeId: nextRoute.id }),
      )
    : getAccess({ kind: 'practicalExam' }, () => navigation.replace('PracticalExam'));
  return (
    <Button
      label={nextRoute ? 'Siguiente ruta' : 'Ir al examen práctico'}
      icon={locked ? 'lock-closed-outline' : undefined}
      onPress={onPress}
    />
  );
}

interface Props {
  route: Route;
  runId: string;
  result: DriveResult;
  onRetry: () => void;
}

/** The score and violations of a drive, and its closing quiz. */
export function RouteResult({ route, runId, result, onRetry }: Props) {
  const [quizResults, setQuizResults] = useState<boolean[] | null>(null);
  const questionCount = route.quizQuestionIds.length;
  const questionId = quizResults && route.quizQuestionIds[quizResults.length];

  if (quizResults && questionId) {
    return (
      <RouteQuestion
        key={questionId}
        header={
          <AppBar closes>
            <QuizProgress
              results={quizResults}
              questionNumber={quizResults.length + 1}
              questionCount={questionCount}
            />
          </AppBar>
        }
        questionId={questionId}
        runId={runId}
        continueLabel="Continuar"
        onContinue={(isCorrect) => setQuizResults([...quizResults, isCorrect])}
      />
    );
  }

  const isRetryNext = quizResults !== null && !result.passed;
  return (
    <Screen
      header={<AppBar closes title={`Ruta ${route.id}`} />}
      footer={
        <>
          {!quizResults && (
            <Button
              label={`Responder ${questionCount} preguntas`}
              onPress={() => setQuizResults([])}
            />
          )}
          {quizResults && result.passed && <NextActivityButton routeId={route.id} />}
          <Button kind={isRetryNext ? 'primary' : 'quiet'} label="Repetir ruta" onPress={onRetry} />
        </>
      }
    >
      <DriveSummary result={result} />
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          title="Preguntas de cierre"
          subtitle={
            quizResults
              ? `${quizResults.filter(Boolean).length} de ${questionCount} correctas`
              : 'Repasan lo que practicaste y no cambian tu puntaje.'
          }
        />
      </ListCard>
    </Screen>
  );
}
