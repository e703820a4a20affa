import { createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { dailyPlan, stagesOf } from '..';
import { addDays } from '../../calendar';

const course = createSampleCourse();
const getPlan = ({ state, today }) => dailyPlan(course, state, today);
let learner;

beforeEach(() => {
  learner = new SimulatedLearner(course, { premium: false });
  learner.setExamDate(addDays(learner.today, 3));
});

test('the plan divides the remaining sessions by the remaining days', () => {
  expect(getPlan(learner)).toEqual({ daysLeft: 3, sessionsPerDay: 4, sessionsToday: 0 });
});

test("a completed session counts towards today's goal without lowering it", () => {
  learner.completeSession({ kind: 'course' });
  expect(getPlan(learner)).toEqual({ daysLeft: 3, sessionsPerDay: 4, sessionsToday: 1 });
});

test('there is no plan without an exam date', () => {
  expect(getPlan(learner.setExamDate(null))).toBeNull();
});

test('there is no plan after the exam date', () => {
  expect(getPlan(learner.advanceDays(4))).toBeNull();
});

test('a chapter stage counts its mastered concepts', () => {
  const [{ have, need }] = stagesOf(course, learner.masterTopics('1.1').state);
  expect({ have, need }).toEqual({ have: 5, need: 15 });
});

test('Premium stages are locked for a free learner', () => {
  const lockedStages = stagesOf(course, learner.state).filter(({ locked }) => locked);
  expect(lockedStages.map(({ kind }) => kind)).toEqual(['chapter', 'practicalExam', 'finalExam']);
});
