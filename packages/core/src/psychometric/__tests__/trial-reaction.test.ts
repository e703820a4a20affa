import {
  applyReactionEvent,
  createReactionState,
  drawStimulusDelayMs,
  getReactionScore,
  meetsLimit,
  meetsPassMark,
  PASS_MARKS,
} from '..';

const PAINTED = { kind: 'stimulusPainted', atMs: 5000 };
const FEEDBACK_ENDED = { kind: 'feedbackEnded' };
const FALSE_START = [{ kind: 'brakePressed', atMs: 4000 }, FEEDBACK_ENDED];
const NO_RESPONSE = [PAINTED, { kind: 'responseTimedOut' }, FEEDBACK_ENDED];

const createPress = (delayMs) => ({ kind: 'brakePressed', atMs: PAINTED.atMs + delayMs });
const createRound = (delayMs) => [PAINTED, createPress(delayMs), FEEDBACK_ENDED];
const repeatEvents = (count, events) => Array(count).fill(events).flat();
const applyEvents = (events, mode = 'scored') =>
  events.reduce(applyReactionEvent, createReactionState(mode));
const scoreEvents = (events) => ({ test: 'reaction', ...getReactionScore(applyEvents(events)) });

test('the mean runs from each painted stimulus to its press', () => {
  expect(scoreEvents([...createRound(250), ...createRound(350)]).meanMs).toBe(300);
});

test('ten reactions of 300 ms pass', () => {
  expect(meetsPassMark(scoreEvents(repeatEvents(10, createRound(300))))).toBe(true);
});

test.each([
  ['warmUp', 2],
  ['scored', 10],
])('a %s trial finishes after %i reactions', (mode, expectedHits) => {
  const state = applyEvents(repeatEvents(20, createRound(300)), mode);
  expect(state.phase.kind).toBe('finished');
  expect(state.reactionTimesMs).toHaveLength(expectedHits);
});

test.each([
  ['before the stimulus', FALSE_START],
  ['under 100 ms after the stimulus', createRound(99)],
  ['over 2 s after the stimulus', createRound(2001)],
])('a press %s is an error and stays out of the mean', (_, events) => {
  expect(scoreEvents([...events, ...createRound(300)])).toMatchObject({
    errors: 1,
    hits: 1,
    meanMs: 300,
    accuracy: 0.5,
  });
});

test('a second press on one stimulus is ignored', () => {
  const score = scoreEvents([PAINTED, createPress(300), createPress(400)]);
  expect(score).toMatchObject({ hits: 1, errors: 0, meanMs: 300 });
});

test('a stimulus painted just after a false start cannot be answered', () => {
  expect(scoreEvents([createPress(-5), PAINTED, createPress(300)]).hits).toBe(0);
});

test.each([
  [3, true],
  [4, false],
])('after %i false starts, ten fast reactions pass: %s', (errorCount, expected) => {
  const events = [...repeatEvents(errorCount, FALSE_START), ...repeatEvents(10, createRound(300))];
  expect(meetsPassMark(scoreEvents(events))).toBe(expected);
});

test('pressing both before and after every stimulus fails', () => {
  const events = repeatEvents(50, [...FALSE_START, ...createRound(150)]);
  expect(meetsPassMark(scoreEvents(events))).toBe(false);
});

test('a trial with no input finishes by itself', () => {
  expect(applyEvents(repeatEvents(4, NO_RESPONSE)).phase.kind).toBe('finished');
});

test('a trial with no input meets none of the limits', () => {
  const score = scoreEvents(repeatEvents(4, NO_RESPONSE));
  expect(PASS_MARKS.reaction.filter((limit) => meetsLimit(score, limit))).toEqual([]);
});

test('the delay before a stimulus ranges from 1.5 to 4 s', () => {
  expect([0, 1].map((value) => drawStimulusDelayMs(() => value))).toEqual([1500, 4000]);
});
