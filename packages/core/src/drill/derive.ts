import type { Course, CourseTopic } from '../course';
import { groupedBy } from '../lists';
import {
  learnerWith,
  NEW_LEARNER,
  ofKind,
  withId,
  type Answer,
  type ConceptProgress,
  type Draft,
  type Learner,
  type WithId,
} from '../records';
import { answersFrom, type Choice } from './answers';
import { compareAnswers, foldAnswers } from './fold';
import { stateFrom, stateOf } from './mastery';

const answersByConcept = (records: readonly Draft[]) =>
  groupedBy(ofKind(records, 'answer').map(withId), (answer) => answer.conceptId);

/** Concepts for which `records` bring an answer older than one that is already folded in. */
export function conceptsToReplay(learner: Learner, records: readonly Draft[]): string[] {
  return [...answersByConcept(records)]
    .filter(([conceptId, answers]) => {
      const last = learner.concepts.get(conceptId)?.last;
      return last && answers.some((answer) => compareAnswers(answer, last) < 0);
    })
    .map(([conceptId]) => conceptId);
}

function foldIn(learner: Learner, records: readonly Draft[], replay: readonly WithId<Answer>[]) {
  const histories = groupedBy(replay, (answer) => answer.conceptId);
  const folded = new Map<string, ConceptProgress>();
  for (const [conceptId, answers] of answersByConcept(records)) {
    const history = histories.get(conceptId);
    const progress = history
      ? foldAnswers([...history, ...answers])
      : foldAnswers(answers, learner.concepts.get(conceptId));
    if (progress) folded.set(conceptId, progress);
  }
  return folded;
}

const topicsReadIn = (records: readonly Draft[]) =>
  new Set([
    ...ofKind(records, 'topicReading').map(({ data }) => data.topicId),
    ...ofKind(records, 'topicCompletion').flatMap(({ id, data }) => (data.readDone ? [id] : [])),
  ]);

/** Brings each topic's completion, and its concepts' states, in line with `folded` and `read`. */
function settle(
  topics: Iterable<Pick<CourseTopic, 'id' | 'concepts'>>,
  learner: Learner,
  folded = new Map<string, ConceptProgress>(),
  read = new Set<string>(),
): Draft[] {
  const completions: Draft[] = [];
  const changed = new Map(folded);
  const progressOf = (id: string) => folded.get(id) ?? learner.concepts.get(id);
  for (const topic of topics) {
    const before = learner.topics.get(topic.id) ?? { readDone: false, quizDone: false };
    const after = {
      readDone: before.readDone || read.has(topic.id),
      quizDone: topic.concepts.length > 0 && topic.concepts.every(({ id }) => progressOf(id)),
    };
    if (after.readDone !== before.readDone || after.quizDone !== before.quizDone) {
      completions.push({ kind: 'topicCompletion', id: topic.id, data: after });
    }
    for (const { id } of topic.concepts) {
      const progress = progressOf(id);
      if (!progress) continue;
      const state = stateFrom(progress.correctVariations, after);
      if (state !== progress.state) changed.set(id, { ...progress, state });
    }
  }
  return [
    ...completions,
    ...[...changed].map(([id, data]): Draft => ({ kind: 'conceptProgress', id, data })),
  ];
}

/**
 * The progress and completions that change when `records` join the learner's. `replay` holds the
 * earlier answers of each concept that `conceptsToReplay` named.
 */
export function deriveProgress(
  course: Course,
  learner: Learner,
  records: readonly Draft[],
  replay: readonly WithId<Answer>[] = [],
): Draft[] {
  const folded = foldIn(learner, records, replay);
  const read = topicsReadIn(records);
  const touched = new Set([
    ...read,
    ...[...folded.keys()].flatMap((id) => course.concept(id)?.topicId ?? []),
  ]);
  // A topic from a newer bundle keeps its reading until this device has that bundle too.
  const topics = [...touched].map((id) => course.topic(id) ?? { id, concepts: [] });
  return settle(topics, learner, folded, read);
}

/** What changes when the learner's records meet another version of the course. */
export const deriveForNewCourse = (course: Course, learner: Learner) =>
  settle(course.topics, learner);

/** Where a choice will leave its concept, so that feedback can say so before the write. */
export function stateAfter(course: Course, learner: Learner, choice: Choice, now: number) {
  const derived = deriveProgress(course, learner, answersFrom([choice], learner, now));
  return stateOf(learnerWith(NEW_LEARNER, derived), choice.question.concept);
}
