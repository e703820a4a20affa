import { LEVER_TRACKS, type LeverTrack } from './lever-tracks';
import type { Score } from './pass-marks';
import { divideOrZero, getDistance, roundToCentisecond, type Point, type TrialMode } from './trial';

/** Lengths are in board units. */
export const LEVER_RULES = {
  durationMs: { warmUp: 15_000, scored: 60_000 },
  trackWidth: 11,
  stylusRadius: 2,
} as const;

/** The distance from the centre line at which the stylus touches the track's edge. */
const EDGE_DISTANCE = LEVER_RULES.trackWidth / 2 - LEVER_RULES.stylusRadius;
/** Smaller than EDGE_DISTANCE, so that jitter on the edge counts as one error. */
const REENTRY_DISTANCE = EDGE_DISTANCE - 0.5;
/** The stylus may rejoin the track this many points ahead. Beyond that it is still off track. */
const LOOKAHEAD_POINTS = 20;
/** The finish mark fills the end of the track, so it covers this many of the last points. */
const FINISH_POINTS = 3;

export interface LeverState {
  track: LeverTrack;
  durationMs: number;
  position: Point;
  elapsedMs: number;
  /** The index of the furthest track point reached. */
  progressIndex: number;
  isOffTrack: boolean;
  errorCount: number;
  errorMs: number;
}

export const createLeverState = (mode: TrialMode): LeverState => ({
  track: LEVER_TRACKS[mode],
  durationMs: LEVER_RULES.durationMs[mode],
  position: LEVER_TRACKS[mode].start,
  elapsedMs: 0,
  progressIndex: 0,
  isOffTrack: false,
  errorCount: 0,
  errorMs: 0,
});

const getCoveredRatio = ({ progressIndex, track }: LeverState) =>
  Math.min(1, progressIndex / (track.points.length - FINISH_POINTS));

export const isLeverFinished = (state: LeverState) =>
  getCoveredRatio(state) === 1 || state.elapsedMs >= state.durationMs;

function findNearestPoint(points: readonly Point[], position: Point) {
  const distances = points.map((point) => getDistance(point, position));
  const distance = Math.min(...distances);
  return { index: distances.indexOf(distance), distance };
}

function applyPosition(state: LeverState, position: Point): LeverState {
  const reachablePoints = state.track.points.slice(0, state.progressIndex + LOOKAHEAD_POINTS);
  const { index, distance } = findNearestPoint(reachablePoints, position);
  const isOffTrack = distance > (state.isOffTrack ? REENTRY_DISTANCE : EDGE_DISTANCE);
  return {
    ...state,
    position,
    isOffTrack,
    progressIndex: isOffTrack ? state.progressIndex : Math.max(state.progressIndex, index),
    errorCount: state.errorCount + (isOffTrack && !state.isOffTrack ? 1 : 0),
  };
}

/**
 * Advances the time to `elapsedMs`, then moves the stylus in a straight line to `target`. The line
 * is checked at every board unit, so a fast swipe cannot cross an edge undetected.
 */
export function moveStylus(state: LeverState, target: Point, elapsedMs: number): LeverState {
  const origin = state.position;
  const stepCount = Math.ceil(getDistance(origin, target));
  let nextState = advanceTime(state, elapsedMs);
  for (let step = 1; step <= stepCount && !isLeverFinished(nextState); step++) {
    nextState = applyPosition(nextState, {
      x: origin.x + ((target.x - origin.x) * step) / stepCount,
      y: origin.y + ((target.y - origin.y) * step) / stepCount,
    });
  }
  return nextState;
}

function advanceTime(state: LeverState, targetMs: number): LeverState {
  if (isLeverFinished(state) || targetMs <= state.elapsedMs) return state;
  const elapsedMs = Math.min(targetMs, state.durationMs);
  const offTrackMs = state.isOffTrack ? elapsedMs - state.elapsedMs : 0;
  return { ...state, elapsedMs, errorMs: state.errorMs + offTrackMs };
}

/** A stylus short of the finish is scored as if it stayed in its position until the timeout. */
export function getLeverScore(state: LeverState): Score {
  const { errorCount, errorMs, elapsedMs } = advanceTime(state, state.durationMs);
  const covered = getCoveredRatio(state);
  return {
    meanMs: Math.round(divideOrZero(errorMs, errorCount)),
    errors: errorCount,
    accuracy: covered * Math.max(0, 1 - divideOrZero(errorMs, elapsedMs)),
    errorMs: roundToCentisecond(errorMs),
    covered,
    durationMs: Math.round(elapsedMs),
  };
}
