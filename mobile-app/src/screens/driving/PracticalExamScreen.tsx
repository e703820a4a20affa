import { needsPremium } from '@pista-b/core/access';
import { getNextExamRoute } from '@pista-b/core/driving';
import { useState } from 'react';
import { useCourse, useWorld } from '../../stores/context';
import { usePracticalExam } from '../../stores/practical-exam-store';
import { useStudy } from '../../stores/study';
import { LockedActivity } from './LockedActivity';
import { RoutePlayer } from './player/RoutePlayer';
import { PracticalExamIntro } from './PracticalExamIntro';
import { PracticalExamProgress } from './PracticalExamProgress';
import { PracticalReportView } from './PracticalReportScreen';

/** Follows one exam, the open one or else a new one, from its start to its report. */
export function PracticalExamScreen() {
  const world = useWorld();
  const { routes } = useCourse();
  const { startExam, savePartialResult, saveExamRun } = usePracticalExam((state) => state);
  const exam = useStudy(({ device }) => device.openPracticalExam);
  const [examId] = useState(() => exam?.id ?? world.newId());
  const [startedRouteId, setStartedRouteId] = useState<number>();
  const isLocked = useStudy(({ learner }) => needsPremium(learner, { kind: 'practicalExam' }));
  const hasEnded = useStudy(({ learner }) =>
    learner.routeRuns.some((run) => run.examId === examId),
  );
  const route = exam && getNextExamRoute(routes, exam);

  if (hasEnded) return <PracticalReportView examId={examId} />;
  if (isLocked) return <LockedActivity title="Examen práctico" />;
  if (!route) return <PracticalExamIntro onStart={() => void startExam(examId)} />;
  if (route.id !== startedRouteId) {
    return (
      <PracticalExamProgress
        exam={exam}
        nextRoute={route}
        onDrive={() => setStartedRouteId(route.id)}
      />
    );
  }
  return (
    <RoutePlayer
      route={route}
      leaveMessage="El examen queda guardado. Esta ruta empezará de nuevo y contará el peor de tus recorridos."
      onViolation={(partialResult) => void savePartialResult(partialResult)}
      onFinish={(result) => void saveExamRun(route.id, result)}
    />
  );
}
