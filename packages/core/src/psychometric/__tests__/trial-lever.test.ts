import {
  BOARD_SIZE,
  createLeverState,
  getLeverScore,
  LEVER_RULES,
  LEVER_TRACKS,
  meetsPassMark,
  moveStylus,
} from '..';
import { seeded } from '../../random';

const { start, end, points } = LEVER_TRACKS.scored;

const offsetFromStart = (distance) => ({ x: start.x, y: start.y + distance });

function scoreMoves(targets, intervalMs = 100) {
  const state = targets.reduce(
    (current, target, index) => moveStylus(current, target, (index + 1) * intervalMs),
    createLeverState('scored'),
  );
  return { test: 'lever', ...getLeverScore(state) };
}

test.each(['warmUp', 'scored'])('the %s track fits on the board', (mode) => {
  const coordinates = LEVER_TRACKS[mode].points.flatMap(({ x, y }) => [x, y]);
  expect(Math.min(...coordinates)).toBeGreaterThan(LEVER_RULES.trackWidth / 2);
  expect(Math.max(...coordinates)).toBeLessThan(BOARD_SIZE - LEVER_RULES.trackWidth / 2);
});

test('following the centre line covers the track with no errors', () => {
  expect(scoreMoves(points)).toMatchObject({ covered: 1, errors: 0, errorMs: 0, accuracy: 1 });
});

test('one excursion is one error, timed until the stylus returns', () => {
  const score = scoreMoves([offsetFromStart(4), offsetFromStart(8), start]);
  expect(score).toMatchObject({ errors: 1, errorMs: 200 });
});

test('a short excursion still passes', () => {
  expect(meetsPassMark(scoreMoves([offsetFromStart(8), ...points]))).toBe(true);
});

test('jitter on the edge is one error', () => {
  expect(scoreMoves([3.6, 3.4, 3.6, 3.4, 3.6].map(offsetFromStart)).errors).toBe(1);
});

test('a stylus left off the track accumulates error time until the timeout', () => {
  expect(scoreMoves([offsetFromStart(8)], 1000).errorMs).toBe(59_000);
});

test('a single fast move across a bend is an error', () => {
  expect(scoreMoves([points[62]]).errors).toBeGreaterThan(0);
});

test('a shortcut to the finish does not cover the track', () => {
  expect(scoreMoves([end]).covered).toBeLessThan(0.1);
});

test('moves after the finish change nothing', () => {
  expect(scoreMoves([...points, start])).toEqual(scoreMoves(points));
});

test('moves after the timeout change nothing', () => {
  expect(scoreMoves(points, 1000)).toEqual(scoreMoves(points.slice(0, 60), 1000));
});

test('a trial with no input fails', () => {
  expect(meetsPassMark(scoreMoves([]))).toBe(false);
});

test.each(['a', 'b', 'c', 'd', 'e'])('random swipes fail (seed %s)', (seed) => {
  const random = seeded(seed);
  const targets = Array.from({ length: 300 }, () => ({
    x: random() * BOARD_SIZE,
    y: random() * BOARD_SIZE,
  }));
  expect(meetsPassMark(scoreMoves(targets, 16))).toBe(false);
});
