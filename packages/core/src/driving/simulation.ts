import { createActorState, stepActors } from './actors';
import { stepCar } from './car';
import type { ControlInput } from './controls';
import { INITIAL_COUNTERS, stepCounters } from './counters';
import { detectViolations } from './detectors';
import { isParked } from './detectors/parking';
import type { Route } from './route';
import type { DrivingState } from './state';
import { stepTrafficLight } from './traffic-lights';
import { STEP_MS } from './units';
import { VIOLATION_RULES } from './violations';

export const createDrivingState = ({ mapJson, rules }: Route): DrivingState => ({
  elapsedMs: 0,
  car: { ...rules.start, yaw: 0, speed: 0, targetOffset: rules.start.offset, indicator: null },
  actors: mapJson.actors.map((actor) => createActorState(mapJson.road, actor)),
  trafficLights: rules.trafficLights.map((light) => ({ light, elapsedMs: 0 })),
  counters: INITIAL_COUNTERS,
  violations: [],
  isFinished: false,
});

/** Advances a drive by `STEP_MS`. The same inputs always give the same drive. */
export function stepDriving(
  route: Route,
  previous: DrivingState,
  input: ControlInput,
): DrivingState {
  if (previous.isFinished) return previous;
  const car = stepCar(route, previous.car, input);
  const actors = stepActors(route.mapJson.road, previous.actors, car);
  const current: DrivingState = {
    ...previous,
    elapsedMs: previous.elapsedMs + STEP_MS,
    car,
    actors,
    trafficLights: previous.trafficLights.map((light) => stepTrafficLight(light, car)),
    counters: stepCounters(route, previous.counters, car, actors),
  };

  const at = current.elapsedMs / 1000;
  const detected = detectViolations({ route, previous, current }).map((type) => ({ type, at }));
  return {
    ...current,
    violations: detected.length > 0 ? [...previous.violations, ...detected] : previous.violations,
    isFinished:
      car.distance >= route.rules.finishDistance ||
      isParked(route, current) ||
      detected.some(({ type }) => VIOLATION_RULES[type].endsDrive),
  };
}

export const countReachedCheckpoints = ({ rules }: Route, { car }: DrivingState) =>
  rules.checkpoints.filter((distance) => distance <= car.distance).length;
