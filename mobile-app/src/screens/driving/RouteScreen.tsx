import { needsPremium } from '@pista-b/core/access';
import type { DriveResult, Route } from '@pista-b/core/driving';
import { useState } from 'react';
import { AppBar, Button, Screen } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse, useWorld } from '../../stores/context';
import { useDrivingRecords } from '../../stores/driving-records-store';
import { useStudy } from '../../stores/study';
import { LockedActivity } from './LockedActivity';
import { RoutePlayer } from './player/RoutePlayer';
import { RouteBriefing } from './RouteBriefing';
import { RouteResult } from './RouteResult';

function RouteLesson({ route }: { route: Route }) {
  const world = useWorld();
  const saveRun = useDrivingRecords((state) => state.saveRun);
  const [run, setRun] = useState<{ id: string; result?: DriveResult } | null>(null);
  const startRun = () => setRun({ id: world.newId() });

  if (!run) {
    return (
      <Screen
        header={<AppBar title={`Ruta ${route.id}`} />}
        footer={<Button label="Comenzar ruta" onPress={startRun} />}
      >
        <RouteBriefing route={route} />
      </Screen>
    );
  }
  if (run.result)
    return <RouteResult route={route} runId={run.id} result={run.result} onRetry={startRun} />;
  return (
    <RoutePlayer
      route={route}
      checkpointRunId={run.id}
      leaveMessage="Este recorrido no se guardará. Podrás empezarlo de nuevo cuando quieras."
      onFinish={(result) =>
        void saveRun(run.id, route.id, result).then(() => setRun({ id: run.id, result }))
      }
    />
  );
}

export function RouteScreen({
  route: {
    params: { routeId },
  },
}: ScreenProps<'Route'>) {
  const route = found(useCourse().routes.find(({ id }) => id === routeId));
  const isLocked = useStudy(({ learner }) => needsPremium(learner, { kind: 'route', routeId }));
  return isLocked ? (
    <LockedActivity title={`Ruta ${routeId}`} />
  ) : (
    <RouteLesson key={routeId} route={route} />
  );
}
