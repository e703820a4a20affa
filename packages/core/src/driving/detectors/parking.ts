import { getCarLane } from '../car';
import { isWithin } from '../geometry';
import type { Route } from '../route';
import type { DrivingState } from '../state';
import type { Detector } from './detector';
import { getOverhang } from './position';

const PARKED_AFTER_MS = 2000;
const MAX_KERB_GAP = 0.3;

/** Whether the car has come to rest beside the kerb, on a route that ends by parking. */
export const isParked = ({ mapJson, rules }: Route, { car, counters }: DrivingState) =>
  rules.parking !== undefined &&
  car.distance >= rules.parking.prohibited.from &&
  counters.stoppedMs >= PARKED_AFTER_MS &&
  getCarLane(mapJson.road, car).kind === 'parking';

export const detectProhibitedParking: Detector = ({ route, current }) =>
  route.rules.parking !== undefined &&
  isParked(route, current) &&
  isWithin(current.car.distance, route.rules.parking.prohibited);

export const detectFarFromKerb: Detector = ({ route, current }) =>
  isParked(route, current) && -getOverhang(route.mapJson.road, current.car) > MAX_KERB_GAP;

export const detectMissedParking: Detector = ({ route: { rules }, current }) =>
  rules.parking !== undefined && current.car.distance >= rules.finishDistance;
