import { getFrontDistance } from '../car';
import type { Route } from '../route';
import type { DrivingState } from '../state';

/** How far the bumper may overhang a line before the car has passed it. */
const LINE_TOLERANCE = 1.5;

export interface Transition {
  route: Route;
  previous: DrivingState;
  current: DrivingState;
}

/** True only on the step in which its violation begins, so that each one counts once. */
export type Detector = (transition: Transition) => boolean;

export const hasBecomeTrue = (
  { previous, current }: Transition,
  predicate: (state: DrivingState) => boolean,
) => predicate(current) && !predicate(previous);

export const hasPassedLine = (transition: Transition, line: number) =>
  hasBecomeTrue(transition, ({ car }) => getFrontDistance(car) > line + LINE_TOLERANCE);
