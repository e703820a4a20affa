import Joi from 'joi';
import {
  ACTOR_KINDS,
  ENVIRONMENTS,
  INSTRUCTION_KINDS,
  LANE_KINDS,
  LANE_LINES,
  LIGHT_COLORS,
  MARKING_KINDS,
  QUIZ_QUESTION_COUNT,
  SIDES,
  STOP_KINDS,
} from '../driving';
import type { Actor, Instruction, Route, RouteMap, RouteRules, TrafficLight } from '../driving';

const text = Joi.string().required();
// Joi rejects a number with 17 significant digits as unsafe, and computed geometry has them.
const signed = Joi.number().unsafe().required();
const distance = signed.min(0);
const positive = signed.positive();

const createEnum = (values: readonly string[]) => text.valid(...values);
const createList = (item: Joi.Schema) => Joi.array().items(item.optional()).required();

const createPathSchema = (segmentKeys: Joi.SchemaMap = {}) =>
  Joi.object({
    origin: Joi.object({ x: signed, y: signed, heading: signed }).required(),
    segments: createList(Joi.object({ length: positive, curvature: signed, ...segmentKeys })).min(
      1,
    ),
  });

const roadSchema = createPathSchema({
  lanes: createList(
    Joi.object({ kind: createEnum(LANE_KINDS), offset: signed, width: positive }),
  ).min(1),
  laneLine: createEnum(LANE_LINES),
  isTurn: Joi.boolean(),
});

const actorSchema = Joi.object<Actor>({
  kind: createEnum(ACTOR_KINDS),
  path: createPathSchema(),
  offset: signed,
  start: signed,
  end: signed,
  speedKmh: signed.min(0),
  trigger: distance,
  priority: Joi.object({ line: distance, until: signed }),
});

const mapSchema = Joi.object<RouteMap>({
  environment: createEnum(ENVIRONMENTS),
  road: roadSchema.required(),
  sideRoads: createList(roadSchema),
  markings: createList(Joi.object({ kind: createEnum(MARKING_KINDS), distance })),
  signs: createList(Joi.object({ imageRef: text, distance })),
  actors: createList(actorSchema),
});

const intervalSchema = Joi.object({ from: distance, to: signed.min(Joi.ref('from')) }).required();

const trafficLightSchema = Joi.object<TrafficLight>({
  line: distance,
  trigger: distance.max(Joi.ref('line')),
  phases: createList(Joi.object({ color: createEnum(LIGHT_COLORS), durationMs: positive })),
});

const instructionSchema = Joi.object<Instruction>({
  kind: createEnum(INSTRUCTION_KINDS),
  text,
  until: distance,
  target: distance.optional(),
  imageRef: text.optional(),
  laneOffset: signed.optional(),
});

const rulesSchema = Joi.object<RouteRules>({
  start: Joi.object({ distance, offset: signed }).required(),
  finishDistance: signed.greater(Joi.ref('start.distance')),
  isTutorial: Joi.boolean().required(),
  speedLimits: createList(Joi.object({ distance, kmh: positive }))
    .min(1)
    .sort({ by: 'distance' }),
  stops: createList(Joi.object({ kind: createEnum(STOP_KINDS), line: distance })),
  trafficLights: createList(trafficLightSchema),
  turnSignals: createList(intervalSchema.keys({ side: createEnum(SIDES), cancelAt: distance })),
  instructions: createList(instructionSchema).min(1).sort({ by: 'until' }),
  checkpoints: createList(distance).sort(),
  parking: Joi.object({ prohibited: intervalSchema, bay: intervalSchema }),
});

export const routeSchema = Joi.object<Route>({
  id: Joi.number().integer().min(1).required(),
  title: text,
  briefing: text,
  mapJson: mapSchema.required(),
  rules: rulesSchema.required(),
  checkpointQuestionIds: createList(text).length(Joi.ref('rules.checkpoints.length')),
  quizQuestionIds: createList(text).length(QUIZ_QUESTION_COUNT),
});
