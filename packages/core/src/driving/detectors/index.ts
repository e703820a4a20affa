import { VIOLATION_TYPES, type ViolationType } from '../violations';
import { detectClosePass, detectCollision, detectShoulderPass } from './clearance';
import type { Detector, Transition } from './detector';
import { detectFarFromKerb, detectMissedParking, detectProhibitedParking } from './parking';
import {
  detectKerbStrike,
  detectOffRoad,
  detectRoadsideDriving,
  detectSolidLine,
  detectWrongLane,
  detectWrongWay,
} from './position';
import {
  detectFailedToYield,
  detectMissedRailwayStop,
  detectMissedStop,
  detectPedestrianPriority,
  detectRedLight,
  detectUnsafeLaneChange,
} from './priority';
import {
  detectUnsignalledLaneChange,
  detectUnsignalledPullOut,
  detectUnsignalledPullOver,
  detectUnsignalledTurn,
} from './signalling';
import { detectFastTurn, detectSpeeding, detectTimeout } from './speed';

const DETECTORS: Record<ViolationType, Detector> = {
  unsignalledLaneChange: detectUnsignalledLaneChange,
  unsignalledPullOut: detectUnsignalledPullOut,
  unsignalledPullOver: detectUnsignalledPullOver,
  unsignalledTurn: detectUnsignalledTurn,
  fastTurn: detectFastTurn,
  solidLine: detectSolidLine,
  wrongLane: detectWrongLane,
  roadsideDriving: detectRoadsideDriving,
  kerbStrike: detectKerbStrike,
  farFromKerb: detectFarFromKerb,
  speeding: detectSpeeding,
  missedStop: detectMissedStop,
  missedRailwayStop: detectMissedRailwayStop,
  redLight: detectRedLight,
  failedToYield: detectFailedToYield,
  pedestrianPriority: detectPedestrianPriority,
  unsafeLaneChange: detectUnsafeLaneChange,
  closePass: detectClosePass,
  wrongWay: detectWrongWay,
  shoulderPass: detectShoulderPass,
  prohibitedParking: detectProhibitedParking,
  missedParking: detectMissedParking,
  collision: detectCollision,
  offRoad: detectOffRoad,
  timeout: detectTimeout,
};

export const detectViolations = (transition: Transition) =>
  VIOLATION_TYPES.filter((type) => DETECTORS[type](transition));
