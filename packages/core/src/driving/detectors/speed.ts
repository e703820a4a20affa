import { locateSegments } from '../geometry';
import { convertToKmh } from '../units';
import { hasBecomeTrue, type Detector } from './detector';

/** How long the speed warning shows before speeding counts. */
const SPEEDING_GRACE_MS = 3000;
const MAX_TURN_SPEED_KMH = 30;
const DRIVE_TIMEOUT_MS = 6 * 60_000;

export const detectSpeeding: Detector = (transition) =>
  hasBecomeTrue(transition, ({ counters }) => counters.speedingMs >= SPEEDING_GRACE_MS);

/** The speed is measured at the middle of the turn. */
export const detectFastTurn: Detector = (transition) =>
  Math.round(convertToKmh(transition.current.car.speed)) > MAX_TURN_SPEED_KMH &&
  locateSegments(transition.route.mapJson.road).some(
    ({ segment, from, to }) =>
      segment.isTurn && hasBecomeTrue(transition, ({ car }) => car.distance >= (from + to) / 2),
  );

export const detectTimeout: Detector = ({ current }) => current.elapsedMs >= DRIVE_TIMEOUT_MS;
