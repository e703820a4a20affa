import type { Score } from './pass-marks';
import {
  BOARD_SIZE,
  divideOrZero,
  getDistance,
  offsetPoint,
  roundToCentisecond,
  type Point,
  type TrialMode,
} from './trial';

const HOLE_COUNT = 3;
/** The window spans the angle between two holes, so it always exposes exactly one. */
const WINDOW_DEGREES = 360 / HOLE_COUNT;

/** Lengths are in board units. The window is centred at the bottom, nearest to the thumb. */
export const POINTER_RULES = {
  durationMs: { warmUp: 6000, scored: 30_000 },
  revolutionMs: 2000,
  center: { x: BOARD_SIZE / 2, y: BOARD_SIZE / 2 },
  orbitRadius: 33,
  holeRadius: 11,
  windowStartDegrees: 90 - WINDOW_DEGREES / 2,
  windowEndDegrees: 90 + WINDOW_DEGREES / 2,
} as const;

/** The time that one hole takes to cross the window. */
const CROSSING_MS = POINTER_RULES.revolutionMs / HOLE_COUNT;

export interface PointerState {
  durationMs: number;
  hitCount: number;
  errorCount: number;
  contactMs: number;
  /** Null unless a finger is down in a hole. */
  contactStartMs: number | null;
  lastHitCrossingIndex: number | null;
  lastOutcome: 'hit' | 'error' | null;
}

export const createPointerState = (mode: TrialMode): PointerState => ({
  durationMs: POINTER_RULES.durationMs[mode],
  hitCount: 0,
  errorCount: 0,
  contactMs: 0,
  contactStartMs: null,
  lastHitCrossingIndex: null,
  lastOutcome: null,
});

function getOrbitPoint(degreesPastWindowStart: number) {
  const { center, windowStartDegrees, orbitRadius } = POINTER_RULES;
  return offsetPoint(center, windowStartDegrees + degreesPastWindowStart, orbitRadius);
}

/** The holes' centres at elapsed time 0. The disc turns clockwise from there. */
export const INITIAL_HOLE_CENTERS = Array.from({ length: HOLE_COUNT }, (_, holeIndex) =>
  getOrbitPoint(holeIndex * WINDOW_DEGREES),
);

const getCrossingIndex = (elapsedMs: number) => Math.floor(elapsedMs / CROSSING_MS);

export const getExposedHoleCenter = (elapsedMs: number) =>
  getOrbitPoint((elapsedMs / CROSSING_MS - getCrossingIndex(elapsedMs)) * WINDOW_DEGREES);

/** Contact ends at `elapsedMs`, or when the hole left the window if that was earlier. */
export function releasePointer(state: PointerState, elapsedMs: number): PointerState {
  const { contactStartMs } = state;
  if (contactStartMs === null) return state;
  const crossingEndMs = (getCrossingIndex(contactStartMs) + 1) * CROSSING_MS;
  const contactMs = Math.min(elapsedMs, crossingEndMs) - contactStartMs;
  return { ...state, contactMs: state.contactMs + contactMs, contactStartMs: null };
}

/** The first press in the exposed hole is a hit. Any other press during the trial is an error. */
export function pressPointer(state: PointerState, point: Point, elapsedMs: number): PointerState {
  if (elapsedMs < 0 || elapsedMs >= state.durationMs) return state;
  const releasedState = releasePointer(state, elapsedMs);
  const crossingIndex = getCrossingIndex(elapsedMs);
  const isInHole = getDistance(point, getExposedHoleCenter(elapsedMs)) <= POINTER_RULES.holeRadius;
  if (!isInHole || crossingIndex === state.lastHitCrossingIndex) {
    return { ...releasedState, errorCount: state.errorCount + 1, lastOutcome: 'error' };
  }
  return {
    ...releasedState,
    hitCount: state.hitCount + 1,
    contactStartMs: elapsedMs,
    lastHitCrossingIndex: crossingIndex,
    lastOutcome: 'hit',
  };
}

export function getPointerScore(state: PointerState): Score {
  const { hitCount, errorCount, contactMs, durationMs } = releasePointer(state, state.durationMs);
  return {
    meanMs: Math.round(divideOrZero(contactMs, hitCount)),
    errors: errorCount,
    accuracy: divideOrZero(hitCount, hitCount + errorCount),
    hits: hitCount,
    contactMs: roundToCentisecond(contactMs),
    durationMs,
  };
}
