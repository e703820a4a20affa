import { ACTOR_SIZES, getParallelTraffic, isPresent } from '../actors';
import { CAR_SIZE, getCarLane, getCarPose } from '../car';
import { areOverlapping } from '../geometry';
import type { Detector, Transition } from './detector';

const MIN_CYCLIST_CLEARANCE = 1.5;

/** The vehicles that the car drew level with during this step. */
function getOvertakenVehicles({ route, previous, current }: Transition) {
  const { road } = route.mapJson;
  const actorsAhead = getParallelTraffic(road, previous.actors, previous.car)
    .filter(({ ahead }) => ahead > 0)
    .map(({ actor }) => actor);
  return getParallelTraffic(road, current.actors, current.car).filter(
    ({ actor, ahead }) => ahead <= 0 && actorsAhead.includes(actor),
  );
}

export const detectClosePass: Detector = (transition) =>
  getOvertakenVehicles(transition).some(({ actor, offset }) => {
    const halfWidths = (CAR_SIZE.width + ACTOR_SIZES[actor.kind].width) / 2;
    const clearance = Math.abs(offset - transition.current.car.offset) - halfWidths;
    return actor.kind === 'cyclist' && clearance < MIN_CYCLIST_CLEARANCE;
  });

export const detectShoulderPass: Detector = (transition) =>
  getCarLane(transition.route.mapJson.road, transition.current.car).kind === 'shoulder' &&
  getOvertakenVehicles(transition).length > 0;

export const detectCollision: Detector = ({ route, current }) => {
  const carBounds = { ...getCarPose(route.mapJson.road, current.car), ...CAR_SIZE };
  return current.actors
    .filter(isPresent)
    .some(({ actor, pose }) => areOverlapping(carBounds, { ...pose, ...ACTOR_SIZES[actor.kind] }));
};
