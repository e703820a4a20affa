import { canEndPracticalExam, type OpenPracticalExam, type Route } from '@pista-b/core/driving';
import { ROUTE_COUNT } from '@pista-b/core/progress';
import { useState } from 'react';
import { AppBar, Button, Card, ConfirmDialog, Notice, Screen, Text } from '../../components/ui';
import { usePracticalExam } from '../../stores/practical-exam-store';
import { DriveSummary } from './DriveSummary';
import { RouteBriefing } from './RouteBriefing';

interface Props {
  exam: OpenPracticalExam;
  nextRoute: Route;
  onDrive: () => void;
}

/** Between two routes of an exam: the result of the last one, and what comes next. */
export function PracticalExamProgress({ exam, nextRoute, onDrive }: Props) {
  const endExamEarly = usePracticalExam((state) => state.endExamEarly);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const lastRun = exam.runs.at(-1);
  return (
    <Screen
      header={<AppBar closes title={`Examen práctico: ${exam.runs.length} de ${ROUTE_COUNT}`} />}
      footer={
        <>
          <Button label={`Comenzar ruta ${nextRoute.id}`} onPress={onDrive} />
          {canEndPracticalExam(exam) && (
            <Button kind="quiet" label="Terminar examen" onPress={() => setIsConfirmingEnd(true)} />
          )}
        </>
      }
    >
      {exam.partialResult && (
        <Notice
          tone="warning"
          title={`La ruta ${nextRoute.id} quedó interrumpida`}
          detail={`Llevabas ${exam.partialResult.score} puntos. Empieza de nuevo y cuenta el peor recorrido.`}
        />
      )}
      {lastRun && !exam.partialResult ? (
        <>
          <DriveSummary result={lastRun} />
          <Card>
            <Text variant="label" tone="primary">{`Sigue la ruta ${nextRoute.id}`}</Text>
            <Text variant="heading" role="heading">
              {nextRoute.title}
            </Text>
            <Text tone="neutral">{nextRoute.briefing}</Text>
          </Card>
        </>
      ) : (
        <RouteBriefing route={nextRoute} />
      )}
      {isConfirmingEnd && (
        <ConfirmDialog
          title="¿Terminar el examen?"
          message="Quedará reprobado y verás el informe de las rutas que manejaste. Después podrás rendir uno nuevo."
          confirm={{ label: 'Terminar y ver informe', onPress: () => void endExamEarly() }}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}
