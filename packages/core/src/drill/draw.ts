import { isChapterLocked, unlockedConcepts } from '../access';
import type { Course, CourseConcept, CourseQuestion } from '../course';
import { groupedBy, sortedBy } from '../lists';
import type { Learner } from '../records';
import { hasRead } from './mastery';
import { tiersOf } from './tiers';

export const SESSION_SIZE = 10;

export type DrillScope =
  | { kind: 'chapter'; chapterId: number }
  | { kind: 'topic'; topicId: string }
  | { kind: 'course' }
  /** The course, less the new concepts whose reading is still to come. */
  | { kind: 'studied' }
  | { kind: 'review' }
  | { kind: 'mistakes'; questionIds: string[] };

/** One not yet right since the last mistake; among those, never seen first, then longest unseen. */
function nextVariation(concept: CourseConcept, learner: Learner): CourseQuestion | undefined {
  const progress = learner.concepts.get(concept.id);
  const byAge = sortedBy(concept.questions, ({ variation }) => progress?.seen[variation] ?? -1);
  return (
    byAge.find(({ variation }) => !progress?.correctVariations.includes(variation)) ?? byAge[0]
  );
}

function queueFor(
  scope: Exclude<DrillScope, { kind: 'mistakes' }>,
  course: Course,
  learner: Learner,
  now: number,
): CourseConcept[] {
  const unlocked = unlockedConcepts(course, learner);
  const wholeChapter = (chapterId: number | undefined) => {
    const own = unlocked.filter(({ topic }) => topic.chapterId === chapterId);
    const { reinforce, practice, fresh, rest } = tiersOf(own, learner, now);
    return [...reinforce, ...practice, ...fresh, ...rest];
  };

  switch (scope.kind) {
    case 'chapter':
      return wholeChapter(scope.chapterId);
    case 'topic':
      return sortedBy(wholeChapter(course.topic(scope.topicId)?.chapterId), ({ topicId }) =>
        topicId === scope.topicId ? 0 : 1,
      );
    case 'review':
      return tiersOf(unlocked, learner, now).fading;
    case 'course':
    case 'studied': {
      const { reinforce, practice, fresh, fading } = tiersOf(unlocked, learner, now);
      const ready = fresh.filter(({ topic }) => scope.kind === 'course' || hasRead(learner, topic));
      // Padding with concepts that are not due would demote them faster than a weak learner
      // masters the last ones.
      return [...reinforce, ...practice, ...ready, ...fading];
    }
  }
}

/** The missed questions themselves, with another variation standing in for a retired one. */
function askAgain(questionIds: string[], course: Course, learner: Learner): CourseQuestion[] {
  const missed = questionIds.flatMap((id) => course.question(id) ?? []);
  return [...groupedBy(missed, (question) => question.concept)]
    .filter(([concept]) => !isChapterLocked(learner, concept.topic.chapter))
    .flatMap(
      ([concept, own]) =>
        own.find(({ retired }) => !retired) ?? nextVariation(concept, learner) ?? [],
    );
}

/** A session's questions: at most ten, one per concept. */
export function drawSession(
  course: Course,
  learner: Learner,
  scope: DrillScope,
  now: number,
): CourseQuestion[] {
  if (scope.kind === 'mistakes') {
    return askAgain(scope.questionIds, course, learner).slice(0, SESSION_SIZE);
  }
  return queueFor(scope, course, learner, now)
    .slice(0, SESSION_SIZE)
    .flatMap((concept) => nextVariation(concept, learner) ?? []);
}
