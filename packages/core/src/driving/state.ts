import type { ActorState } from './actors';
import type { Car } from './car';
import type { Counters } from './counters';
import type { TrafficLightState } from './traffic-lights';
import type { Violation } from './violations';

export interface DrivingState {
  elapsedMs: number;
  car: Car;
  actors: readonly ActorState[];
  trafficLights: readonly TrafficLightState[];
  counters: Counters;
  violations: readonly Violation[];
  isFinished: boolean;
}
