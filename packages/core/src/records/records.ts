/** An instant in ISO 8601. */
export type Instant = string;
/** A local calendar day, as "2027-01-31". */
export type Day = string;

export const CONCEPT_STATES = ['reinforce', 'practice', 'new', 'mastered'] as const;
export type ConceptState = (typeof CONCEPT_STATES)[number];

export const ANSWER_CONTEXTS = ['quiz', 'mock', 'final', 'route'] as const;
export type AnswerContext = (typeof ANSWER_CONTEXTS)[number];

export const PSYCHO_TESTS = ['reaction', 'pointer', 'lever'] as const;
export type PsychoTest = (typeof PSYCHO_TESTS)[number];

export const EXAM_KINDS = ['mock', 'final'] as const;
export type ExamKind = (typeof EXAM_KINDS)[number];

export interface Answer {
  questionId: string;
  conceptId: string;
  variation: number;
  context: AnswerContext;
  contextId: string;
  /** In the bundle's order, whatever order the options were shown in. */
  chosenIndex: number;
  correct: boolean;
  at: Instant;
  /** Sorts answers even when a device's clock is wrong or goes back. */
  order: number;
}

export interface QuizSession {
  questionIds: string[];
  startedAt: Instant;
  completedAt: Instant;
  day: Day;
}

/** One turn through a topic's last page. Reading it again on a later day counts for that day. */
export interface TopicReading {
  topicId: string;
  finishedAt: Instant;
  day: Day;
}

/** Keyed by topic id. */
export interface TopicCompletion {
  readDone: boolean;
  quizDone: boolean;
}

export interface Mistake {
  questionId: string;
  chosenIndex: number;
}

/** Keyed by concept id. Derived from answers, and stored so that start-up replays none. */
export interface ConceptProgress {
  state: ConceptState;
  /** Variations answered right since the last mistake. */
  correctVariations: number[];
  lastWrongAt: Instant | null;
  /** The newest answer folded in. */
  last: { id: string; order: number; at: Instant };
  mistakeCount: number;
  /** Mistakes not yet put right. */
  openMistakes: (Mistake & Pick<Answer, 'contextId'>)[];
  /** The `order` of the newest answer to each variation. */
  seen: Record<number, number>;
  /** FSRS's memory state. */
  memory: { stability: number; difficulty: number };
}

export interface RouteRun {
  routeId: number;
  mode: 'single' | 'exam';
  /** Shared by the runs of one practical exam. */
  examId?: string;
  score: number;
  /** `at` is in seconds from the start of the drive. */
  violations: { type: string; at: number }[];
  passed: boolean;
  finishedAt: Instant;
  day: Day;
}

export interface PsychoAttempt {
  test: PsychoTest;
  meanMs: number;
  errors: number;
  /** From 0 to 1. */
  accuracy: number;
  hits?: number;
  /** Pointer: time spent touching inside holes. */
  contactMs?: number;
  /** Lever: time spent off the track. */
  errorMs?: number;
  /** Lever: the share of the track that was covered, from 0 to 1. */
  covered?: number;
  durationMs?: number;
  at: Instant;
  day: Day;
}

export interface ExamAttempt {
  kind: ExamKind;
  questionIds: string[];
  doubleIds: string[];
  answers: (number | null)[];
  startedAt: Instant;
  submittedAt: Instant;
  points: number;
  maxPoints: number;
  passed: boolean;
  day: Day;
}

/** Keyed by its code. */
export interface Achievement {
  unlockedAt: Instant;
}

/** Written by the server alone. */
export interface TutorNote {
  conceptId: string;
  body: string;
  createdAt: Instant;
}

export interface Preferences {
  reminderOn: boolean;
  examDate: Day | null;
  certificateName: string;
}

/** Keyed by the preference's name, so that two devices can each change a different one. */
export interface Preference {
  value: Preferences[keyof Preferences];
}

export const STREAK_ID = 'current';

/** Derived on the device, and pushed for the server's copy of the user. */
export interface Streak {
  streakDays: number;
  lastActiveDate: Day;
}

/** Each kind of record, with the `data` that it carries. */
export interface RecordData {
  answer: Answer;
  quizSession: QuizSession;
  topicReading: TopicReading;
  topicCompletion: TopicCompletion;
  conceptProgress: ConceptProgress;
  routeRun: RouteRun;
  psychoAttempt: PsychoAttempt;
  examAttempt: ExamAttempt;
  achievement: Achievement;
  tutorNote: TutorNote;
  preference: Preference;
  streak: Streak;
}

export type RecordKind = keyof RecordData;

/** A record before it is stamped with the time of its write. */
export type Draft<K extends RecordKind = RecordKind> = {
  [Kind in K]: { kind: Kind; id: string; data: RecordData[Kind] };
}[K];

/** A record as it is stored and synced. */
export type Change<K extends RecordKind = RecordKind> = Draft<K> & { updatedAt: Instant };

export type WithId<Data> = Data & { id: string };
