import type { Actor, ActorKind } from '@pista-b/core/driving';
import type { Piece } from '../assemble';
import { LEFT_OFFSET, ROADSIDE_OFFSET } from './segments';

/** Too short a gap for the player to cross in. */
const PLATOON_SPACING = 17;
/** Oncoming traffic leaves the scene this far behind the point at which the car triggered it. */
const EXIT_MARGIN = 30;
const CYCLIST_OFFSET = 1.5;

/** `count` vehicles on the same script, one behind another. */
export const createPlatoon = (count: number, leader: Actor): Actor[] =>
  Array.from({ length: count }, (_, index) => ({
    ...leader,
    start: leader.start - Math.sign(leader.end - leader.start) * index * PLATOON_SPACING,
  }));

export const createParkedVehicle = (
  distance: number,
  kind: ActorKind = 'car',
  offset = ROADSIDE_OFFSET,
): Actor => ({ kind, offset, start: distance, end: distance, speedKmh: 0, trigger: 0 });

/** The pieces below add no road: their `gaps` and `gap` are measured into the pieces that follow. */
export const addParkedVehicles =
  (gaps: number[], kind?: ActorKind, offset?: number): Piece =>
  (start) => ({
    actors: gaps.map((gap) => createParkedVehicle(start + gap, kind, offset)),
  });

export const addOncomingTraffic =
  (gaps: number[], kind: ActorKind = 'car'): Piece =>
  (start) => ({
    actors: gaps.map((gap) => ({
      kind,
      offset: LEFT_OFFSET,
      start: start + gap,
      end: start - EXIT_MARGIN,
      speedKmh: 40,
      trigger: start,
    })),
  });

export const addCyclist =
  (gap: number, rideLength: number): Piece =>
  (start) => ({
    actors: [
      {
        kind: 'cyclist',
        offset: CYCLIST_OFFSET,
        start: start + gap,
        end: start + gap + rideLength,
        speedKmh: 16,
        trigger: start,
      },
    ],
  });
