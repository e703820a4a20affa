import { CAR_SIZE, findLaneChange, getCarLane, type Car } from '../car';
import { getEdges, getSegment } from '../road';
import type { Road } from '../route';
import { hasBecomeTrue, hasPassedLine, type Detector } from './detector';

const MAX_WRONG_WAY_METRES = 30;
const MAX_ROADSIDE_METRES = 80;
/** The overhang at which the whole car is off the paved surface. */
const OFF_ROAD_OVERHANG = CAR_SIZE.width;

/** How far the car's side is beyond the nearer edge of the road; negative while inside it. */
export function getOverhang(road: Road, { distance, offset }: Car): number {
  const { left, right } = getEdges(getSegment(road, distance).lanes);
  return Math.max(left - offset, offset - right) + CAR_SIZE.width / 2;
}

export const detectOffRoad: Detector = ({ route, current }) =>
  getOverhang(route.mapJson.road, current.car) > OFF_ROAD_OVERHANG;

export const detectKerbStrike: Detector = (transition) => {
  const { road } = transition.route.mapJson;
  const isInJunction = getSegment(road, transition.current.car.distance).laneLine === 'none';
  return (
    !isInJunction &&
    hasBecomeTrue(transition, ({ car }) => getOverhang(road, car) > 0) &&
    !detectOffRoad(transition)
  );
};

export const detectSolidLine: Detector = ({ route, previous, current }) => {
  const change = findLaneChange(route.mapJson.road, previous.car, current.car);
  return change?.laneLine === 'solid' && change.from.kind === 'forward';
};

export const detectWrongLane: Detector = (transition) => {
  const { mapJson, rules } = transition.route;
  return rules.instructions.some(
    ({ until, laneOffset }) =>
      laneOffset !== undefined &&
      hasPassedLine(transition, until) &&
      getCarLane(mapJson.road, transition.current.car).offset !== laneOffset,
  );
};

export const detectWrongWay: Detector = (transition) =>
  hasBecomeTrue(transition, ({ counters }) => counters.wrongWayMetres > MAX_WRONG_WAY_METRES);

export const detectRoadsideDriving: Detector = (transition) =>
  hasBecomeTrue(transition, ({ counters }) => counters.roadsideMetres > MAX_ROADSIDE_METRES);
