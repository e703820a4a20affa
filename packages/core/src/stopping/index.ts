export const SPEED_RANGE_KMH = { min: 10, max: 120, step: 5 } as const;

export type RoadCondition = 'dry' | 'wet';

const REACTION_TIME_SECONDS = 1;
const GRAVITY = 9.81;
const FRICTION_COEFFICIENTS: Record<RoadCondition, number> = { dry: 0.7, wet: 0.4 };

export interface StoppingDistance {
  reactionMeters: number;
  brakingMeters: number;
  totalMeters: number;
}

export function calculateStoppingDistance(
  speedKmh: number,
  roadCondition: RoadCondition,
): StoppingDistance {
  const metersPerSecond = speedKmh / 3.6;
  const reactionMeters = metersPerSecond * REACTION_TIME_SECONDS;
  const brakingMeters = metersPerSecond ** 2 / (2 * GRAVITY * FRICTION_COEFFICIENTS[roadCondition]);
  return { reactionMeters, brakingMeters, totalMeters: reactionMeters + brakingMeters };
}

/** Rounds `speedKmh` to the nearest step and clamps it to `SPEED_RANGE_KMH`. */
export function normalizeSpeed(speedKmh: number): number {
  const { min, max, step } = SPEED_RANGE_KMH;
  return Math.min(max, Math.max(min, Math.round(speedKmh / step) * step));
}
