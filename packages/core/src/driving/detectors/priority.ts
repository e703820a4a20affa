import { getPriorityLine, hasTrafficBehind, isOnFoot } from '../actors';
import { findLaneChange } from '../car';
import { hasStoppedAt } from '../counters';
import { getLightColor } from '../traffic-lights';
import { hasPassedLine, type Detector, type Transition } from './detector';

const MIN_MERGE_GAP = 25;

const findMissedStop = (transition: Transition) =>
  transition.route.rules.stops.find(
    (stop) =>
      hasPassedLine(transition, stop.line) && !hasStoppedAt(transition.current.counters, stop),
  );

export const detectMissedStop: Detector = (transition) =>
  findMissedStop(transition)?.kind === 'stopSign';

export const detectMissedRailwayStop: Detector = (transition) =>
  findMissedStop(transition)?.kind === 'railway';

export const detectRedLight: Detector = (transition) =>
  transition.current.trafficLights.some(
    (state) => hasPassedLine(transition, state.light.line) && getLightColor(state) === 'red',
  );

const getObstructedActors = (transition: Transition) =>
  transition.current.actors.filter((state) => {
    const line = getPriorityLine(state);
    return line !== undefined && hasPassedLine(transition, line);
  });

export const detectFailedToYield: Detector = (transition) =>
  getObstructedActors(transition).some(({ actor }) => !isOnFoot(actor));

export const detectPedestrianPriority: Detector = (transition) =>
  getObstructedActors(transition).some(({ actor }) => isOnFoot(actor));

export const detectUnsafeLaneChange: Detector = ({ route, previous, current }) => {
  const { road } = route.mapJson;
  const change = findLaneChange(road, previous.car, current.car);
  return change !== undefined && hasTrafficBehind(road, current, change.to.offset, MIN_MERGE_GAP);
};
