import { DAY_MS, localDay } from '@pista-b/core/calendar';
import { answersFrom, deriveProgress, drawSession } from '@pista-b/core/drill';
import { getNextStep } from '@pista-b/core/path';
import { learnerWith, NEW_LEARNER } from '@pista-b/core/records';

/** Applies core's rules to an in-memory `Learner`, with a manual clock. Mutators return `this`. */
export class SimulatedLearner {
  now = Date.parse('2027-03-01T12:00:00Z');
  #recordCount = 0;

  constructor(course, { premium = true } = {}) {
    this.course = course;
    this.state = { ...NEW_LEARNER, premium };
  }

  get today() {
    return localDay(this.now, 0);
  }

  applyRecords(records) {
    const derivedRecords = deriveProgress(this.course, this.state, records);
    this.state = learnerWith(this.state, [...records, ...derivedRecords]);
    return this;
  }

  recordActivity(kind, data) {
    const at = new Date(this.now).toISOString();
    const timestamps = { at, finishedAt: at, submittedAt: at, day: this.today };
    return this.applyRecords([{ kind, id: this.#createId(), data: { ...timestamps, ...data } }]);
  }

  answerCorrectly(...questionIds) {
    for (const id of questionIds) this.#answerQuestion(this.course.question(id), true);
    return this;
  }

  answerIncorrectly(...questionIds) {
    for (const id of questionIds) this.#answerQuestion(this.course.question(id), false);
    return this;
  }

  answerTwoVariations(...conceptIds) {
    for (const id of conceptIds) {
      const [first, second] = this.course.concept(id).questions;
      this.answerCorrectly(first.id, second.id);
    }
    return this;
  }

  readTopics(...topicIds) {
    for (const topicId of topicIds) this.recordActivity('topicReading', { topicId });
    return this;
  }

  masterTopics(...topicIds) {
    const concepts = topicIds.flatMap((id) => this.course.topic(id).concepts);
    return this.readTopics(...topicIds).answerTwoVariations(...concepts.map(({ id }) => id));
  }

  setExamDate(day) {
    return this.applyRecords([{ kind: 'preference', id: 'examDate', data: { value: day } }]);
  }

  advanceDays(dayCount) {
    this.now += dayCount * DAY_MS;
    return this;
  }

  drawQuestions(scope) {
    return drawSession(this.course, this.state, scope, this.now);
  }

  /** Returns the questions that were asked. */
  completeSession(scope, isCorrect = () => true) {
    const questions = this.drawQuestions(scope);
    for (const question of questions) this.#answerQuestion(question, isCorrect(question));
    this.recordActivity('quizSession', {});
    return questions;
  }

  getConceptState(conceptId) {
    return this.state.concepts.get(conceptId)?.state ?? 'new';
  }

  getNextStep(openActivity = null) {
    return getNextStep(this.course, this.state, openActivity, { now: this.now, today: this.today });
  }

  #answerQuestion(question, isCorrect) {
    const chosenIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
    const choice = {
      id: this.#createId(),
      question,
      chosenIndex,
      context: 'quiz',
      contextId: 'quiz',
    };
    this.now += 1000;
    this.applyRecords(answersFrom([choice], this.state, this.now));
  }

  #createId() {
    return `record-${this.#recordCount++}`;
  }
}
