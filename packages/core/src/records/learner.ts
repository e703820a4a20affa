import type {
  Achievement,
  ConceptProgress,
  Day,
  Draft,
  ExamAttempt,
  Instant,
  Preferences,
  PsychoAttempt,
  RecordKind,
  RouteRun,
  TopicCompletion,
  TutorNote,
  WithId,
} from './records';
import { sortedBy } from '../lists';

/**
 * All that the rules need to know of one learner. It holds no answers or sessions, so its size
 * does not follow the length of the history. Lists run from oldest to newest.
 */
export interface Learner {
  premium: boolean;
  concepts: ReadonlyMap<string, ConceptProgress>;
  topics: ReadonlyMap<string, TopicCompletion>;
  achievements: ReadonlyMap<string, Achievement>;
  routeRuns: readonly WithId<RouteRun>[];
  psychoAttempts: readonly WithId<PsychoAttempt>[];
  examAttempts: readonly WithId<ExamAttempt>[];
  tutorNotes: readonly WithId<TutorNote>[];
  preferences: Preferences;
  /** Each day with an activity, and how many quiz sessions it had. */
  activeDays: ReadonlyMap<Day, number>;
}

/** The kinds that a Learner holds whole. */
export const LEARNER_KINDS: readonly RecordKind[] = [
  'conceptProgress',
  'topicCompletion',
  'achievement',
  'routeRun',
  'psychoAttempt',
  'examAttempt',
  'tutorNote',
  'preference',
];

export const NEW_LEARNER: Learner = {
  premium: false,
  concepts: new Map(),
  topics: new Map(),
  achievements: new Map(),
  routeRuns: [],
  psychoAttempts: [],
  examAttempts: [],
  tutorNotes: [],
  preferences: { reminderOn: false, examDate: null, certificateName: '' },
  activeDays: new Map(),
};

export const ofKind = <Item extends Draft, Kind extends RecordKind>(
  records: readonly Item[],
  kind: Kind,
) => records.filter((record): record is Extract<Item, { kind: Kind }> => record.kind === kind);

interface Keyed<Data> {
  id: string;
  data: Data;
}

export const withId = <Data>({ id, data }: Keyed<Data>): WithId<Data> => ({ ...data, id });

function mapWith<Data>(map: ReadonlyMap<string, Data>, records: Keyed<Data>[]) {
  if (records.length === 0) return map;
  const next = new Map(map);
  for (const { id, data } of records) next.set(id, data);
  return next;
}

function listWith<Data>(
  list: readonly WithId<Data>[],
  records: Keyed<Data>[],
  timeOf: (data: Data) => Instant,
) {
  if (records.length === 0) return list;
  return sortedBy([...list, ...records.map(withId)], (item) => Date.parse(timeOf(item)));
}

function daysWith(days: Learner['activeDays'], records: readonly Draft[]) {
  let next: Map<Day, number> | undefined;
  for (const { kind, data } of records) {
    if (!('day' in data)) continue;
    next ??= new Map(days);
    next.set(data.day, (next.get(data.day) ?? 0) + (kind === 'quizSession' ? 1 : 0));
  }
  return next ?? days;
}

/** The learner after `records`, each of which is new or replaces the one with its id. */
export const learnerWith = (learner: Learner, records: readonly Draft[]): Learner => ({
  premium: learner.premium,
  concepts: mapWith(learner.concepts, ofKind(records, 'conceptProgress')),
  topics: mapWith(learner.topics, ofKind(records, 'topicCompletion')),
  achievements: mapWith(learner.achievements, ofKind(records, 'achievement')),
  routeRuns: listWith(learner.routeRuns, ofKind(records, 'routeRun'), (run) => run.finishedAt),
  psychoAttempts: listWith(
    learner.psychoAttempts,
    ofKind(records, 'psychoAttempt'),
    (test) => test.at,
  ),
  examAttempts: listWith(
    learner.examAttempts,
    ofKind(records, 'examAttempt'),
    (exam) => exam.submittedAt,
  ),
  tutorNotes: listWith(learner.tutorNotes, ofKind(records, 'tutorNote'), (note) => note.createdAt),
  preferences: ofKind(records, 'preference').reduce<Preferences>(
    (preferences, { id, data }) => ({ ...preferences, [id]: data.value }),
    learner.preferences,
  ),
  activeDays: daysWith(learner.activeDays, records),
});
