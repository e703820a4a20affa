import { ACHIEVEMENT_CODES, deriveRewards, newlyEarned } from '..';
import { addDays } from '../../calendar';
import { learnerWith, NEW_LEARNER, PSYCHO_TESTS } from '../../records';

const chapters = ['a', 'b', 'c'].map((id) => ({ concepts: [{ id: `${id}1` }, { id: `${id}2` }] }));
const course = { chapters, concepts: chapters.flatMap(({ concepts }) => concepts) };
const CHAPTER_CONCEPT_COUNT = course.chapters[0].concepts.length;
const NOW = '2027-01-10T15:00:00.000Z';

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));
const createLearner = (fields) => ({ ...NEW_LEARNER, ...fields });

const completeSessions = (count) => createLearner({ activeDays: new Map([['2027-01-01', count]]) });

const studyConsecutiveDays = (count) =>
  createLearner({
    activeDays: new Map(createList(count, (index) => [addDays('2027-01-01', index), 0])),
  });

const masterConcepts = (count) =>
  createLearner({
    concepts: new Map(course.concepts.slice(0, count).map(({ id }) => [id, { state: 'mastered' }])),
  });

const passRoutes = (count, examId) =>
  createLearner({
    routeRuns: createList(count, (index) => ({ routeId: index + 1, passed: true, examId })),
  });

const passExamRoutes = (count) => passRoutes(count, 'exam-1');

const tryPsychoTests = (count) =>
  createLearner({ psychoAttempts: PSYCHO_TESTS.slice(0, count).map((test) => ({ test })) });

const scoreExam = (points, kind = 'mock') =>
  createLearner({ examAttempts: [{ kind, points, maxPoints: 38, passed: points >= 33 }] });

const scoreFinalExam = (points) => scoreExam(points, 'final');

const THRESHOLDS = {
  'first-session': [completeSessions, 1],
  'fifty-sessions': [completeSessions, 50],
  'first-mastery': [masterConcepts, 1],
  'first-chapter': [masterConcepts, CHAPTER_CONCEPT_COUNT],
  'half-course': [masterConcepts, course.concepts.length / 2],
  'whole-course': [masterConcepts, course.concepts.length],
  'streak-3': [studyConsecutiveDays, 3],
  'streak-7': [studyConsecutiveDays, 7],
  'streak-30': [studyConsecutiveDays, 30],
  'first-route': [passRoutes, 1],
  'all-routes': [passRoutes, 14],
  'practical-exam': [passExamRoutes, 14],
  'all-psycho-tests': [tryPsychoTests, 3],
  'first-mock': [scoreExam, 33],
  'perfect-exam': [scoreExam, 38],
  'final-exam': [scoreFinalExam, 33],
};

test('a new learner has earned nothing', () => {
  expect(newlyEarned(course, NEW_LEARNER)).toEqual([]);
});

test.each(ACHIEVEMENT_CODES)('%s is earned at its threshold and not before', (code) => {
  const [createLearnerAt, threshold] = THRESHOLDS[code];
  expect(newlyEarned(course, createLearnerAt(threshold - 1))).not.toContain(code);
  expect(newlyEarned(course, createLearnerAt(threshold))).toContain(code);
});

test('passing every route outside an exam does not earn practical-exam', () => {
  expect(newlyEarned(course, passRoutes(14))).not.toContain('practical-exam');
});

test('an achievement records when it was unlocked', () => {
  expect(deriveRewards(course, NEW_LEARNER, masterConcepts(1), Date.parse(NOW))).toEqual([
    { kind: 'achievement', id: 'first-mastery', data: { unlockedAt: NOW } },
  ]);
});

test('an achievement is awarded only once', () => {
  const learner = masterConcepts(1);
  const rewards = deriveRewards(course, NEW_LEARNER, learner, Date.parse(NOW));
  expect(newlyEarned(course, learnerWith(learner, rewards))).toEqual([]);
});
