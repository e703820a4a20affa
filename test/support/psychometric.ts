import {
  LEVER_TRACKS,
  POINTER_RULES,
  PSYCHO_TEST_NAMES,
  REACTION_RULES,
} from '@pista-b/core/psychometric';

const FRAME_MS = 16;
const COUNTDOWN_MS = 3000;
const FEEDBACK_MS = 1000;
const CROSSING_MS = POINTER_RULES.revolutionMs / 3;
const THUMB_PIXELS_PER_UNIT = 2.5;
const LEVER_POINTS_PER_MOVE = 3;
const LEVER_MOVES_PER_STROKE = 6;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Playwright's touchscreen can only tap with one finger, so this uses Chromium's protocol. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points, options) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
      ...options,
    });
  return {
    press: (points, options) => dispatchTouch('touchStart', points, options),
    move: (points) => dispatchTouch('touchMove', points),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Starts from Inicio. */
export async function openPsychoHub(phone) {
  await phone.tapControl('Tu camino');
  await phone.tapControl('Tests psicométricos');
}

/** Starts from Inicio. */
export async function openPsychoTest(phone, test) {
  await openPsychoHub(phone);
  await phone.tapControl(PSYCHO_TEST_NAMES[test]);
}

/** `pauseAt` rejects a time in the past, so the margin covers a slow round trip. */
async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 10_000);
}

/** Advances the paused clock by `durationMs` and draws only the last frames. */
export async function advanceClock(page, durationMs) {
  await page.clock.fastForward(Math.round(durationMs) - FRAME_MS);
  await page.clock.runFor(FRAME_MS);
}

async function runFramesUntil(page, isDone) {
  while (!(await isDone())) await page.clock.runFor(FRAME_MS);
}

/** Returns within one frame of the start of a pointer or lever trial. */
export async function skipCountdown(phone) {
  await phone.expectText('Comienza en 3');
  await phone.page.clock.runFor(10 * FRAME_MS);
  await advanceClock(phone.page, COUNTDOWN_MS - 10 * FRAME_MS);
  await runFramesUntil(phone.page, () => phone.getText(/^Comienza en/).isHidden());
}

export async function brakeAfterStimulus(phone, reactionMs) {
  const { page } = phone;
  const isStimulusShown = () =>
    page.getByTestId('stimulus').evaluate((element) => element.style.opacity === '1');
  await phone.expectText('Frena con la luz roja');
  await page.clock.fastForward(REACTION_RULES.maxDelayMs);
  await runFramesUntil(page, isStimulusShown);
  await page.clock.runFor(FRAME_MS + reactionMs);
  await phone.getControl('Freno').tap();
  await phone.expectText(/^[\d.]+ ms$/);
  await page.clock.runFor(FEEDBACK_MS);
}

export async function brakeEarly(phone) {
  await phone.expectText('Frena con la luz roja');
  await phone.getControl('Freno').tap();
  await phone.expectText('Te adelantaste');
  await phone.page.clock.runFor(FEEDBACK_MS);
}

export async function playReaction(phone, mode) {
  for (let hitIndex = 0; hitIndex < REACTION_RULES.requiredHits[mode]; hitIndex++) {
    await brakeAfterStimulus(phone, 300);
  }
}

/** The window is at the bottom of the disc, so the exposed hole is the lowest one on screen. */
async function findExposedHole(page) {
  const centers = await Promise.all((await page.getByTestId('pointer-hole').all()).map(getCenter));
  return centers.sort((first, second) => second.y - first.y)[0];
}

/** Holds a finger in every hole for 200 ms. */
async function playPointer(phone, mode) {
  const { page } = phone;
  const touchscreen = await createTouchscreen(page);
  const holeCount = Math.round(POINTER_RULES.durationMs[mode] / CROSSING_MS);
  await skipCountdown(phone);
  for (let holeIndex = 0; holeIndex < holeCount; holeIndex++) {
    await advanceClock(page, 200);
    await touchscreen.press([await findExposedHole(page)]);
    await page.clock.fastForward(200);
    await touchscreen.release();
    await advanceClock(page, CROSSING_MS - 400);
  }
}

/** Moves the stylus from `origin` through `targets` in one stroke of both thumbs. */
export async function dragStylus(page, touchscreen, origin, targets) {
  const leftThumb = await getCenter(page.getByTestId('lever-pad-y'));
  const rightThumb = await getCenter(page.getByTestId('lever-pad-x'));
  await touchscreen.press([leftThumb, rightThumb]);
  for (const target of targets) {
    await touchscreen.move([
      { x: leftThumb.x, y: leftThumb.y + (target.y - origin.y) * THUMB_PIXELS_PER_UNIT },
      { x: rightThumb.x + (target.x - origin.x) * THUMB_PIXELS_PER_UNIT, y: rightThumb.y },
    ]);
    await advanceClock(page, 250);
  }
  await touchscreen.release();
}

/** Follows the centre line from the start of the track. */
export async function followLeverTrack(page, mode) {
  const touchscreen = await createTouchscreen(page);
  const { start, end, points } = LEVER_TRACKS[mode];
  const targets = [...points.filter((_, index) => index % LEVER_POINTS_PER_MOVE === 0), end];
  let origin = start;
  while (targets.length > 0) {
    const strokeTargets = targets.splice(0, LEVER_MOVES_PER_STROKE);
    await dragStylus(page, touchscreen, origin, strokeTargets);
    origin = strokeTargets.at(-1);
  }
}

async function playLever(phone, mode) {
  await skipCountdown(phone);
  await followLeverTrack(phone.page, mode);
}

const PLAYERS = { reaction: playReaction, pointer: playPointer, lever: playLever };

/**
 * From the start screen of `test`, pauses the clock, plays the warm-up and starts the scored
 * trial. Call `page.clock.install()` before the page opens.
 */
export async function startScoredTrial(phone, test) {
  await phone.expectText('Cómo se hace');
  await pauseClock(phone.page);
  await phone.tapControl(/^(Comenzar calentamiento|Intentar de nuevo)/);
  await PLAYERS[test](phone, 'warmUp');
  await phone.tapControl('Comenzar test');
}

/** Waits for the result screen and resumes the clock. */
export async function waitForResult(phone) {
  await phone.page.clock.resume();
  await phone.expectText(/^Resultado de práctica/);
}

/** Plays a passing attempt at `test`, with the same preconditions as `startScoredTrial`. */
export async function passPsychoTest(phone, test) {
  await startScoredTrial(phone, test);
  await PLAYERS[test](phone, 'scored');
  await waitForResult(phone);
}
