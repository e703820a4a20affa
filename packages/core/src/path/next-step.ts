import { needsPremium, unlockedChapters, unlockedConcepts } from '../access';
import { daysBetween, type Moment } from '../calendar';
import type { Course, CourseConcept } from '../course';
import { drawSession, hasRead, stateOf, tiersOf } from '../drill';
import { groupedBy, sortedBy } from '../lists';
import {
  finalExamGate,
  hasPassedPractical,
  isMet,
  MOCKS_TO_PASS,
  passedExams,
  passedRouteIds,
  triedPsychoTests,
} from '../progress';
import { PSYCHO_TESTS, type Day, type Learner } from '../records';
import { daysToExam } from './plan';
import type { OpenActivity, Step } from './step';
import { getStepWording, type Wording } from './wording';

/**
 * Below this size, reading the next topic precedes reinforcement and fills the session. Otherwise a
 * learner who keeps missing one concept gets a series of one-question sessions.
 */
const MIN_REINFORCE_SESSION_SIZE = 5;

/** Nearest first: within so many days of the exam, an ensayo every so many days. */
const REHEARSALS = [
  { within: 3, every: 1 },
  { within: 7, every: 2 },
  { within: 14, every: 4 },
  { within: 30, every: 7 },
];

function getSessionStep(kind: 'reinforce' | 'practise' | 'review', concepts: CourseConcept[]) {
  const byTopic = groupedBy(concepts, (concept) => concept.topic);
  const [topic] = sortedBy([...byTopic], ([, own]) => -own.length)[0] ?? [];
  return topic && { kind, focus: { count: concepts.length, topic, otherTopics: byTopic.size - 1 } };
}

function getRehearsalStep(learner: Learner, today: Day): Step | undefined {
  // The one free ensayo is worth more after the free chapter, and none helps before any study.
  if (!learner.premium || learner.concepts.size === 0) return undefined;
  const daysLeft = daysToExam(learner, today);
  const pace = daysLeft !== null && REHEARSALS.find(({ within }) => daysLeft <= within);
  if (!pace) return undefined;
  const last = learner.examAttempts.at(-1);
  if (last && daysBetween(last.day, today) < pace.every) return undefined;
  return { kind: 'rehearse', daysLeft };
}

function getStudyStep(course: Course, learner: Learner, now: number): Step | undefined {
  const drawn = drawSession(course, learner, { kind: 'course' }, now).map(({ concept }) => concept);
  const { practice, fresh } = tiersOf(drawn, learner, now);
  const topics = unlockedChapters(course, learner).flatMap((chapter) => chapter.topics);
  for (const topic of topics.filter((topic) => !hasRead(learner, topic))) {
    if (learner.topics.get(topic.id)?.quizDone) return { kind: 'read', topic, before: 'mastery' };
    if (fresh.some((concept) => concept.topic === topic)) {
      return { kind: 'read', topic, before: 'questions' };
    }
  }
  return (
    getSessionStep('practise', [...practice, ...fresh]) ??
    getSessionStep('review', tiersOf(unlockedConcepts(course, learner), learner, now).fading)
  );
}

function getPracticeStep(course: Course, learner: Learner): Step | undefined {
  const passed = passedRouteIds(learner.routeRuns);
  const route = course.routes.find(({ id }) => !passed.has(id));
  if (route && !needsPremium(learner, { kind: 'route', routeId: route.id })) {
    return { kind: 'route', route };
  }
  const test = PSYCHO_TESTS.find((test) => !triedPsychoTests(learner).has(test));
  if (test) return { kind: 'psychoTest', test };
  if (hasPassedPractical(learner) || needsPremium(learner, { kind: 'practicalExam' })) {
    return undefined;
  }
  return { kind: 'practicalExam' };
}

function getExamStep(course: Course, learner: Learner): Step {
  if (passedExams(learner, 'final').length > 0) return { kind: 'certificate' };
  const toPass = MOCKS_TO_PASS - passedExams(learner, 'mock').length;
  if (toPass > 0 && !needsPremium(learner, { kind: 'mockExam' }))
    return { kind: 'mockExam', toPass };
  return { kind: finalExamGate(course, learner).every(isMet) ? 'finalExam' : 'freeWorkDone' };
}

function getReinforceStep(course: Course, learner: Learner): Step | undefined {
  const isWeak = (concept: CourseConcept) => stateOf(learner, concept) === 'reinforce';
  return getSessionStep('reinforce', unlockedConcepts(course, learner).filter(isWeak));
}

function selectStep(course: Course, learner: Learner, { now, today }: Moment): Step {
  const studyStep = getStudyStep(course, learner, now);
  const sessionSize = drawSession(course, learner, { kind: 'studied' }, now).length;
  const shouldReadFirst = studyStep?.kind === 'read' && sessionSize < MIN_REINFORCE_SESSION_SIZE;
  const reinforceStep = shouldReadFirst ? undefined : getReinforceStep(course, learner);
  return (
    reinforceStep ??
    getRehearsalStep(learner, today) ??
    studyStep ??
    getPracticeStep(course, learner) ??
    getExamStep(course, learner)
  );
}

/** Returns the recommended step and its wording. It is never locked while unlocked work remains. */
export function getNextStep(
  course: Course,
  learner: Learner,
  openActivity: OpenActivity | null,
  moment: Moment,
): Step & Wording {
  const step: Step = openActivity
    ? { kind: 'resume', activity: openActivity }
    : selectStep(course, learner, moment);
  return { ...step, ...getStepWording(step) };
}
