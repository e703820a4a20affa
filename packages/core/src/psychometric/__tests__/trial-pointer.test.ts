import {
  createPointerState,
  getExposedHoleCenter,
  getPointerScore,
  meetsPassMark,
  pressPointer,
  releasePointer,
} from '..';

const CROSSING_MS = 2000 / 3;
const WINDOW_CENTER = { x: 50, y: 83 };

function scoreTaps(taps) {
  let state = createPointerState('scored');
  for (const { atMs, holdMs = 100, point = getExposedHoleCenter(atMs) } of taps) {
    state = releasePointer(pressPointer(state, point, atMs), atMs + holdMs);
  }
  return { test: 'pointer', ...getPointerScore(state) };
}

const createPeriodicTaps = ({ intervalMs, holdMs }) =>
  Array.from({ length: Math.ceil(40_000 / intervalMs) }, (_, index) => ({
    atMs: (index + 0.5) * intervalMs,
    holdMs,
    point: WINDOW_CENTER,
  }));

test('45 holes cross the centre of the window in a trial', () => {
  const score = scoreTaps(createPeriodicTaps({ intervalMs: CROSSING_MS, holdMs: 100 }));
  expect(score).toMatchObject({ hits: 45, errors: 0, contactMs: 4500, meanMs: 100, accuracy: 1 });
});

test.each([
  [100, true],
  [50, false],
])('hitting every hole for %i ms passes: %s', (holdMs, expected) => {
  const score = scoreTaps(createPeriodicTaps({ intervalMs: CROSSING_MS, holdMs }));
  expect(meetsPassMark(score)).toBe(expected);
});

test('a press on the disc is an error', () => {
  const score = scoreTaps([{ atMs: 10, point: WINDOW_CENTER }]);
  expect(score).toMatchObject({ hits: 0, errors: 1, contactMs: 0 });
});

test('a second press in the same hole is an error', () => {
  expect(scoreTaps([{ atMs: 100 }, { atMs: 400 }])).toMatchObject({ hits: 1, errors: 1 });
});

test('contact ends when the hole leaves the window', () => {
  expect(scoreTaps([{ atMs: 500, holdMs: 20_000 }]).contactMs).toBe(170);
});

test('a contact still open at the timeout is counted', () => {
  const state = pressPointer(createPointerState('scored'), getExposedHoleCenter(29_800), 29_800);
  expect(getPointerScore(state).contactMs).toBe(200);
});

test.each([-1, 30_000])('a press at %i ms is outside the trial and ignored', (atMs) => {
  expect(scoreTaps([{ atMs }])).toMatchObject({ hits: 0, errors: 0 });
});

test('a trial with no input fails', () => {
  expect(meetsPassMark(scoreTaps([]))).toBe(false);
});

test.each([50, 100, 150, 222, 250, 333, 400, 500])('tapping every %i ms fails', (intervalMs) => {
  const taps = createPeriodicTaps({ intervalMs, holdMs: intervalMs - 1 });
  expect(meetsPassMark(scoreTaps(taps))).toBe(false);
});
