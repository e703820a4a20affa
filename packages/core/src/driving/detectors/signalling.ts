import { findLaneChange } from '../car';
import { hasPassedLine, type Detector, type Transition } from './detector';

function findUnsignalledChange({ route, previous, current }: Transition) {
  const change = findLaneChange(route.mapJson.road, previous.car, current.car);
  return change?.side === previous.car.indicator?.side ? undefined : change;
}

export const detectUnsignalledLaneChange: Detector = (transition) => {
  const change = findUnsignalledChange(transition);
  return change !== undefined && change.from.kind !== 'parking' && change.to.kind !== 'parking';
};

export const detectUnsignalledPullOut: Detector = (transition) =>
  findUnsignalledChange(transition)?.from.kind === 'parking';

export const detectUnsignalledPullOver: Detector = (transition) =>
  findUnsignalledChange(transition)?.to.kind === 'parking';

export const detectUnsignalledTurn: Detector = (transition) => {
  const { indicator } = transition.current.car;
  return transition.route.rules.turnSignals.some(
    ({ side, from, to }) =>
      hasPassedLine(transition, to) && (indicator?.side !== side || indicator.sinceDistance > from),
  );
};
