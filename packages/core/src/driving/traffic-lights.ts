import { getFrontDistance, type Car } from './car';
import type { LightColor, TrafficLight } from './route';
import { STEP_MS } from './units';

export interface TrafficLightState {
  light: TrafficLight;
  /** Since the car reached the light's trigger. */
  elapsedMs: number;
}

export const stepTrafficLight = (state: TrafficLightState, car: Car): TrafficLightState =>
  getFrontDistance(car) < state.light.trigger
    ? state
    : { light: state.light, elapsedMs: state.elapsedMs + STEP_MS };

export function getLightColor({ light, elapsedMs }: TrafficLightState): LightColor {
  let phaseEndMs = 0;
  for (const { color, durationMs } of light.phases) {
    phaseEndMs += durationMs;
    if (elapsedMs < phaseEndMs) return color;
  }
  return 'green';
}
