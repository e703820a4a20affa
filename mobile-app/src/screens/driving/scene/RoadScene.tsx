import { ACTOR_SIZES, isPresent, type ActorKind, type Route } from '@pista-b/core/driving';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { AHEAD_SHARE, getScale, type Viewport } from './camera';
import { getSceneFrame, type SceneFrame } from './frame';
import { MovingPlacement } from './Placement';
import { Scenery } from './Scenery';
import { ActorSprite, PlayerSprite, SPRITE_PADDING } from './Sprite';

const BLINK_PERIOD_MS = 800;

interface LayerProps {
  session: DrivingSession;
  frame: SharedValue<SceneFrame>;
  scale: number;
}

const getSpriteSize = (kind: ActorKind, scale: number) =>
  (Math.max(ACTOR_SIZES[kind].length, ACTOR_SIZES[kind].width) + 2 * SPRITE_PADDING) * scale;

function Actors({ route, session, frame, scale }: LayerProps & { route: Route }) {
  const presence = useStore(
    session,
    useShallow(({ current }) => current.actors.map(isPresent)),
  );
  return route.mapJson.actors.map(
    ({ kind }, index) =>
      presence[index] && (
        <MovingPlacement
          key={index}
          frame={frame}
          actorIndex={index}
          scale={scale}
          size={getSpriteSize(kind, scale)}
        >
          <ActorSprite kind={kind} colorIndex={index} scale={scale} />
        </MovingPlacement>
      ),
  );
}

function PlayerCar({ session, frame, scale }: LayerProps) {
  const isBraking = useStore(session, ({ heldControls }) => heldControls.includes('brake'));
  const litIndicator = useStore(session, ({ current }) =>
    current.elapsedMs % BLINK_PERIOD_MS < BLINK_PERIOD_MS / 2
      ? current.car.indicator?.side
      : undefined,
  );
  return (
    <MovingPlacement frame={frame} scale={scale} size={getSpriteSize('car', scale)}>
      <PlayerSprite litIndicator={litIndicator} isBraking={isBraking} scale={scale} />
    </MovingPlacement>
  );
}

interface Props {
  route: Route;
  session: DrivingSession;
  viewport: Viewport;
}

/** The road from above, with the car pointing up. Frames move it by transforms, with no render. */
export const RoadScene = memo(function RoadScene({ route, session, viewport }: Props) {
  const { road } = route.mapJson;
  const scale = getScale(route, viewport);
  const frame = useSharedValue(getSceneFrame(road, session.getState()));
  useEffect(
    () => session.subscribe((state) => frame.set(getSceneFrame(road, state))),
    [session, frame, road],
  );

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, heading } = frame.get().camera;
    return {
      transform: [
        { rotate: `${(-heading).toFixed(4)}rad` },
        { translateX: -x * scale },
        { translateY: -y * scale },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.origin,
        { left: viewport.width / 2, top: viewport.height * AHEAD_SHARE },
        cameraStyle,
      ]}
    >
      <Scenery route={route} session={session} viewport={viewport} scale={scale} />
      <Actors route={route} session={session} frame={frame} scale={scale} />
      <PlayerCar session={session} frame={frame} scale={scale} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    width: 1,
    height: 1,
    pointerEvents: 'none',
    // Gives the scene its own compositing layer in a browser, so moving it repaints nothing.
    backfaceVisibility: 'hidden',
  },
});
