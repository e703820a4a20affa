import fc from 'fast-check';
import { createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { conceptsToReplay, deriveProgress, foldAnswers } from '..';
import { learnerWith, NEW_LEARNER, withId } from '../../records';

const course = createSampleCourse();

const answerArbitrary = fc.record({
  variation: fc.integer({ min: 1, max: 3 }),
  correct: fc.boolean(),
  order: fc.nat(8),
  at: fc.nat(2_000_000_000).map((timeMs) => new Date(timeMs).toISOString()),
});

const createAnswerRecord = (answer, index) => ({
  kind: 'answer',
  id: `answer-${index}`,
  data: { ...answer, conceptId: '1.1.1', questionId: `1.1.1.${answer.variation}` },
});

test('progress does not depend on the order in which answers arrive', () => {
  const property = fc.property(fc.array(answerArbitrary, { minLength: 1 }), (answers) => {
    let learner = NEW_LEARNER;
    const storedAnswers = [];
    for (const record of answers.map(createAnswerRecord)) {
      const replay = conceptsToReplay(learner, [record]).length > 0 ? storedAnswers : [];
      learner = learnerWith(learner, deriveProgress(course, learner, [record], replay));
      storedAnswers.push(withId(record));
    }
    expect(learner.concepts.get('1.1.1')).toEqual(foldAnswers(storedAnswers));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a new answer is the latest even after the clock is set back', () => {
  const learner = new SimulatedLearner(course)
    .answerCorrectly('1.1.1.1')
    .advanceDays(-3)
    .answerIncorrectly('1.1.1.2');
  expect(learner.getConceptState('1.1.1')).toBe('reinforce');
});
