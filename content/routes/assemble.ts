import { getPathPose, getTotalLength } from '@pista-b/core/driving';
import type { Pose, RoadSegment, Route, RouteMap, RouteRules } from '@pista-b/core/driving';

const ORIGIN: Pose = { x: 0, y: 0, heading: 0 };
/** Leaves road in view behind the car. */
const START_DISTANCE = 30;

/** What one piece adds to a route, in the route's own distances and coordinates. */
export type RouteParts = Partial<
  Omit<RouteMap, 'environment' | 'road'> &
    Omit<RouteRules, 'start' | 'isTutorial'> &
    Pick<Route, 'checkpointQuestionIds'> & { segments: RoadSegment[] }
>;

/** Takes the distance and the pose at which the previous piece ended. */
export type Piece = (start: number, origin: Pose) => RouteParts;

export interface RouteSource extends Pick<Route, 'id' | 'title' | 'briefing' | 'quizQuestionIds'> {
  environment?: RouteMap['environment'];
  speedLimitKmh?: number;
  startOffset?: number;
  isTutorial?: boolean;
  pieces: Piece[];
}

export function assembleRoute({
  environment = 'urban',
  speedLimitKmh = 50,
  startOffset = 0,
  isTutorial = false,
  pieces,
  ...description
}: RouteSource): Route {
  const segments: RoadSegment[] = [];
  const road = { origin: ORIGIN, segments };
  const parts: RouteParts[] = [];
  for (const piece of pieces) {
    const start = getTotalLength(segments);
    const part = piece(start, getPathPose(road, start));
    parts.push(part);
    segments.push(...(part.segments ?? []));
  }

  const { finishDistance, parking } = parts.at(-1) ?? {};
  if (finishDistance === undefined) {
    throw new Error(`The last piece of route ${description.id} must set finishDistance.`);
  }
  return {
    ...description,
    checkpointQuestionIds: parts.flatMap((part) => part.checkpointQuestionIds ?? []),
    mapJson: {
      environment,
      road,
      sideRoads: parts.flatMap((part) => part.sideRoads ?? []),
      markings: parts.flatMap((part) => part.markings ?? []),
      signs: parts.flatMap((part) => part.signs ?? []),
      actors: parts.flatMap((part) => part.actors ?? []),
    },
    rules: {
      start: { distance: START_DISTANCE, offset: startOffset },
      finishDistance,
      parking,
      isTutorial,
      speedLimits: [
        { distance: 0, kmh: speedLimitKmh },
        ...parts.flatMap((part) => part.speedLimits ?? []),
      ],
      stops: parts.flatMap((part) => part.stops ?? []),
      trafficLights: parts.flatMap((part) => part.trafficLights ?? []),
      turnSignals: parts.flatMap((part) => part.turnSignals ?? []),
      instructions: parts.flatMap((part) => part.instructions ?? []),
      checkpoints: parts.flatMap((part) => part.checkpoints ?? []),
    },
  };
}
