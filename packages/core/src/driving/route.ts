/**
 * A route as the bundle stores it. Lengths are in metres and angles in radians, clockwise. A
 * `distance` runs along the main road's reference line, and an `offset` to the right of that line.
 */
export interface Route {
  id: number;
  title: string;
  /** What the route teaches, shown before the drive. */
  briefing: string;
  mapJson: RouteMap;
  rules: RouteRules;
  /** One for each of `rules.checkpoints`. */
  checkpointQuestionIds: string[];
  quizQuestionIds: string[];
}

export const QUIZ_QUESTION_COUNT = 3;

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export const ENVIRONMENTS = ['urban', 'rural'] as const;

export interface RouteMap {
  environment: (typeof ENVIRONMENTS)[number];
  road: Road;
  /** Drawn, but not part of the drive. */
  sideRoads: Road[];
  markings: Marking[];
  signs: RoadSign[];
  actors: Actor[];
}

/** In screen axes: y grows downwards, and heading 0 points up. */
export interface Pose {
  x: number;
  y: number;
  heading: number;
}

export interface PathSegment {
  length: number;
  /** 1 / radius: positive bends right, and 0 is straight. */
  curvature: number;
}

export interface Path<Segment extends PathSegment = PathSegment> {
  origin: Pose;
  segments: Segment[];
}

export const LANE_KINDS = ['forward', 'oncoming', 'parking', 'shoulder', 'railway'] as const;

export interface Lane {
  kind: (typeof LANE_KINDS)[number];
  offset: number;
  width: number;
}

export const LANE_LINES = ['dashed', 'solid', 'none'] as const;

export interface RoadSegment extends PathSegment {
  /** From left to right. */
  lanes: Lane[];
  /** The line between traffic lanes. Junctions have none. */
  laneLine: (typeof LANE_LINES)[number];
  /** The car follows any other curve unaided, but a turn only while the player steers into it. */
  isTurn?: boolean;
}

export type Road = Path<RoadSegment>;

export const MARKING_KINDS = ['stopLine', 'yieldLine', 'zebra', 'finishLine'] as const;

export interface Marking {
  kind: (typeof MARKING_KINDS)[number];
  distance: number;
}

export interface RoadSign {
  imageRef: string;
  distance: number;
}

export const ACTOR_KINDS = [
  'car',
  'truck',
  'schoolVan',
  'train',
  'cyclist',
  'pedestrian',
  'child',
] as const;
export type ActorKind = (typeof ACTOR_KINDS)[number];

/** Another road user. It moves from `start` to `end` of its path once the car reaches `trigger`. */
export interface Actor {
  kind: ActorKind;
  /** Defaults to the main road. */
  path?: Path;
  offset: number;
  start: number;
  end: number;
  speedKmh: number;
  trigger: number;
  /** The car must not pass `line` from the trigger until the actor reaches `until` on its path. */
  priority?: { line: number; until: number };
}

export interface RouteRules {
  start: { distance: number; offset: number };
  finishDistance: number;
  /** Whether the player is told which control to use next. */
  isTutorial: boolean;
  /** In order of distance, the first at 0. */
  speedLimits: SpeedLimit[];
  stops: MandatoryStop[];
  trafficLights: TrafficLight[];
  turnSignals: TurnSignal[];
  /** In order of `until`. */
  instructions: Instruction[];
  checkpoints: number[];
  /** Makes the drive end by parking, before `finishDistance`. */
  parking?: { prohibited: Interval; bay: Interval };
}

export interface Interval {
  from: number;
  to: number;
}

export interface SpeedLimit {
  distance: number;
  kmh: number;
}

export const STOP_KINDS = ['stopSign', 'railway'] as const;

export interface MandatoryStop {
  kind: (typeof STOP_KINDS)[number];
  line: number;
}

export const LIGHT_COLORS = ['red', 'amber', 'green'] as const;
export type LightColor = (typeof LIGHT_COLORS)[number];

/** Holds its first phase until the car reaches `trigger`, and stays green after its last. */
export interface TrafficLight {
  line: number;
  trigger: number;
  phases: { color: LightColor; durationMs: number }[];
}

/** The indicator must be on from `from` to `to`. It cancels itself at `cancelAt`. */
export interface TurnSignal extends Interval {
  side: Side;
  cancelAt: number;
}

export const INSTRUCTION_KINDS = ['straight', 'left', 'right', 'slow', 'finish'] as const;

export interface Instruction {
  kind: (typeof INSTRUCTION_KINDS)[number];
  text: string;
  /** Shown until the car's front reaches this distance. */
  until: number;
  /** The distance to count down to. */
  target?: number;
  /** A sign to show beside the text. */
  imageRef?: string;
  /** The lane that the car must be in at `until`. */
  laneOffset?: number;
}
