import Joi from 'joi';

import {
  ANSWER_CONTEXTS,
  CONCEPT_STATES,
  EXAM_KINDS,
  PSYCHO_TESTS,
  type ConceptProgress,
  type Preferences,
  type RecordData,
  type RecordKind,
} from '../records';
import { amount, count, day, flag, id, instant, listOf, share } from './fields';

const PREFERENCE_VALUES: Record<keyof Preferences, Joi.Schema> = {
  reminderOn: flag,
  examDate: day.allow(null),
  certificateName: Joi.string().allow(''),
};

/** The rest of a concept's progress is a device's working state, which no other device reads. */
type Checked = Omit<RecordData, 'conceptProgress'> & {
  conceptProgress: Pick<ConceptProgress, 'state' | 'correctVariations' | 'lastWrongAt'>;
};

/** The fields of each kind's `data`. The type keeps them in step with the records' own. */
export const DATA_FIELDS: { [Kind in RecordKind]: Record<keyof Checked[Kind], Joi.Schema> } = {
  answer: {
    questionId: id,
    conceptId: id,
    variation: count,
    context: Joi.valid(...ANSWER_CONTEXTS),
    contextId: id,
    chosenIndex: count,
    correct: flag,
    at: instant,
    order: count,
  },
  quizSession: { questionIds: listOf(id), startedAt: instant, completedAt: instant, day },
  topicReading: { topicId: id, finishedAt: instant, day },
  topicCompletion: { readDone: flag, quizDone: flag },
  conceptProgress: {
    state: Joi.valid(...CONCEPT_STATES),
    correctVariations: listOf(count),
    lastWrongAt: instant.allow(null).optional(),
  },
  routeRun: {
    routeId: count,
    mode: Joi.valid('single', 'exam'),
    examId: id.optional(),
    score: count.max(100),
    violations: listOf(Joi.object({ type: id, at: amount })),
    passed: flag,
    finishedAt: instant,
    day,
  },
  psychoAttempt: {
    test: Joi.valid(...PSYCHO_TESTS),
    meanMs: amount,
    errors: count,
    accuracy: share,
    hits: count.optional(),
    contactMs: amount.optional(),
    errorMs: amount.optional(),
    covered: share.optional(),
    durationMs: amount.optional(),
    at: instant,
    day,
  },
  examAttempt: {
    kind: Joi.valid(...EXAM_KINDS),
    questionIds: listOf(id),
    doubleIds: listOf(id),
    answers: listOf(count.allow(null)),
    startedAt: instant,
    submittedAt: instant,
    points: count,
    maxPoints: count,
    passed: flag,
    day,
  },
  achievement: { unlockedAt: instant },
  tutorNote: { conceptId: id, body: Joi.string(), createdAt: instant },
  preference: {
    // A preference that only a newer app knows may hold anything.
    value: Joi.when('/id', {
      switch: Object.entries(PREFERENCE_VALUES).map(([is, then]) => ({ is, then })),
    }),
  },
  streak: { streakDays: count, lastActiveDate: day },
};
