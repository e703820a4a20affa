import { countReachedCheckpoints, type Route } from '@pista-b/core/driving';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { AppBar, ConfirmDialog, FixedScreen } from '../../../components/ui';
import { useBackSwipeLock } from '../../../hooks/useBackSwipeLock';
import { useDrivingKeys } from '../../../hooks/useDrivingKeys';
import { useDrivingLoop } from '../../../hooks/useDrivingLoop';
import { found } from '../../../navigation/found';
import { createDrivingSession } from '../../../stores/driving-session-store';
import { RouteQuestion } from '../RouteQuestion';
import type { Viewport } from '../scene/camera';
import { SCENE_COLORS } from '../scene/palette';
import { RoadScene } from '../scene/RoadScene';
import { ControlPad } from './ControlPad';
import { DriveMessages } from './DriveMessages';
import { InstructionBanner } from './InstructionBanner';
import { LiveScore, Speedometer } from './Instruments';
import { PauseMenu } from './PauseMenu';
import { useDriveEvents, type DriveListeners } from './useDriveEvents';

interface Props extends DriveListeners {
  route: Route;
  /** The run that checkpoint answers belong to. Without it, the drive skips its checkpoints. */
  checkpointRunId?: string;
  /** Tells the learner what leaving before the finish costs. */
  leaveMessage: string;
}

/** One drive. It starts on mount, so a new drive needs a new instance. */
export function RoutePlayer({ route, checkpointRunId, leaveMessage, ...listeners }: Props) {
  const navigation = useNavigation();
  const [session] = useState(() => createDrivingSession(route, checkpointRunId !== undefined));
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const phase = useStore(session, (state) => state.phase);
  const checkpointCount = useStore(session, ({ current }) =>
    countReachedCheckpoints(route, current),
  );
  const { pauseDrive, resumeDrive } = session.getState();
  const hasOverlay = phase === 'paused' || phase === 'checkpoint';

  useBackSwipeLock(phase === 'running');
  useDrivingLoop(session);
  useDrivingKeys(session);
  useDriveEvents(session, listeners);
  usePreventRemove(true, ({ data }) => {
    pauseDrive();
    setLeaveAction(data.action);
  });

  function handleSceneLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers may be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setViewport(layout);
  }

  return (
    <>
      <View aria-hidden={hasOverlay} style={styles.player}>
        <FixedScreen header={<InstructionBanner route={route} session={session} />}>
          <View onLayout={handleSceneLayout} style={styles.scene}>
            {viewport && <RoadScene route={route} session={session} viewport={viewport} />}
            <Speedometer route={route} session={session} />
            <LiveScore session={session} />
            <DriveMessages route={route} session={session} />
          </View>
          <ControlPad session={session} />
        </FixedScreen>
      </View>
      {hasOverlay && (
        <View style={StyleSheet.absoluteFill}>
          {phase === 'paused' && !leaveAction && <PauseMenu route={route} onResume={resumeDrive} />}
          {phase === 'checkpoint' && checkpointRunId !== undefined && (
            <RouteQuestion
              header={<AppBar closes title="Punto de control" />}
              questionId={found(route.checkpointQuestionIds[checkpointCount - 1])}
              runId={checkpointRunId}
              continueLabel="Seguir manejando"
              onContinue={resumeDrive}
            />
          )}
        </View>
      )}
      {leaveAction && (
        <ConfirmDialog
          title="¿Salir de la ruta?"
          message={leaveMessage}
          confirm={{
            kind: 'danger',
            label: 'Salir de la ruta',
            onPress: () => navigation.dispatch(leaveAction),
          }}
          onCancel={() => setLeaveAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  scene: { flex: 1, overflow: 'hidden', backgroundColor: SCENE_COLORS.ground },
});
