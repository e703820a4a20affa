import { getCarPose, STEP_MS, type Pose, type Road } from '@pista-b/core/driving';
import type { DrivingSessionState } from '../../../stores/driving-session-store';
import { getCameraPose } from './camera';

export interface SceneFrame {
  camera: Pose;
  car: Pose;
  actors: Pose[];
}

/** Poses between the last two steps, so that motion is smooth at any refresh rate. */
export function getSceneFrame(
  road: Road,
  { previous, current, remainderMs }: DrivingSessionState,
): SceneFrame {
  const interpolate = (from: number, to: number) => from + ((to - from) * remainderMs) / STEP_MS;
  const interpolatePose = (from: Pose, to: Pose): Pose => ({
    x: interpolate(from.x, to.x),
    y: interpolate(from.y, to.y),
    heading: interpolate(from.heading, to.heading),
  });
  return {
    camera: getCameraPose(road, interpolate(previous.car.distance, current.car.distance)),
    car: interpolatePose(getCarPose(road, previous.car), getCarPose(road, current.car)),
    actors: current.actors.map(({ pose }, index) =>
      interpolatePose(previous.actors[index]?.pose ?? pose, pose),
    ),
  };
}
