import { expect } from '@playwright/test';
import { course } from './course';
import { installPageDriver } from './driver-page';
import { DECISION_MS, simulateDrive } from './driver-policy';

const KEY_CODES = {
  accelerate: 'ArrowUp',
  brake: 'ArrowDown',
  steerLeft: 'ArrowLeft',
  steerRight: 'ArrowRight',
  indicatorLeft: 'KeyQ',
  indicatorRight: 'KeyE',
  laneLeft: 'KeyA',
  laneRight: 'KeyD',
};

const BUTTON_NAMES = {
  accelerate: 'Acelerar',
  brake: 'Frenar',
  steerLeft: 'Volante a la izquierda',
  steerRight: 'Volante a la derecha',
  indicatorLeft: 'Señalizar a la izquierda',
  indicatorRight: 'Señalizar a la derecha',
  laneLeft: 'Pista izquierda',
  laneRight: 'Pista derecha',
};

export const getRoute = (routeId) => course.routes.find(({ id }) => id === routeId);

/** From any tab to the route's briefing. */
export async function openRoute(phone, routeId) {
  await phone.openTab('Práctica');
  await phone.tapControl(getRoute(routeId).title);
}

/** Waits for the player's frame loop to start, and gives it its first timestamp. */
async function waitForPlayer(phone) {
  await expect(phone.getControl('Acelerar')).toBeVisible();
  await phone.page.evaluate(() => globalThis.pageDriver.runFrame(0));
}

/** Taps "Comenzar ruta". From then on the drive's time passes only through this module. */
export async function startDrive(phone) {
  await expect(phone.getControl('Comenzar ruta')).toBeVisible();
  await phone.page.evaluate(installPageDriver, KEY_CODES);
  await phone.page.evaluate(() => globalThis.pageDriver.holdFrames());
  await phone.tapControl('Comenzar ruta');
  await waitForPlayer(phone);
}

export const advanceDrive = (phone, durationMs) =>
  phone.page.evaluate(
    ([frameCount, frameMs]) => {
      for (let index = 0; index < frameCount; index++) globalThis.pageDriver.runFrame(frameMs);
    },
    [durationMs / DECISION_MS, DECISION_MS],
  );

const playWithKeys = (phone, decisions) =>
  phone.page.evaluate(
    ([decisions, frameMs]) => {
      const { setKeys, runFrame } = globalThis.pageDriver;
      for (const controls of decisions) {
        setKeys(controls);
        runFrame(frameMs);
      }
      setKeys([]);
    },
    [decisions, DECISION_MS],
  );

/** Plays through the on-screen buttons, with one real touch point for each control in use. */
export async function playWithTouches(phone, decisions) {
  const session = await phone.page.context().newCDPSession(phone.page);
  const touchPoints = {};
  for (const [id, [control, name]] of Object.entries(BUTTON_NAMES).entries()) {
    const { x, y, width, height } = await phone.getControl(name).boundingBox();
    touchPoints[control] = { id, x: x + width / 2, y: y + height / 2 };
  }
  const dispatchTouches = (type, controls) =>
    controls.length > 0 &&
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: controls.map((control) => touchPoints[control]),
    });

  let touchedControls = [];
  let heldMs = 0;
  for (const controls of decisions) {
    if (controls.join() !== touchedControls.join()) {
      await advanceDrive(phone, heldMs);
      await dispatchTouches(
        'touchEnd',
        touchedControls.filter((control) => !controls.includes(control)),
      );
      await dispatchTouches('touchStart', controls);
      touchedControls = controls;
      heldMs = 0;
    }
    heldMs += DECISION_MS;
  }
  await advanceDrive(phone, heldMs);
  await dispatchTouches('touchEnd', touchedControls);
}

/**
 * From a screen with "Comenzar ruta", drives the route to its end: to a score of 100, unless
 * another `driver` is given. It answers the checkpoints, which the practical exam does not have.
 */
export async function driveRoute(
  phone,
  routeId,
  { driver, isExam = false, play = playWithKeys } = {},
) {
  const { legs } = simulateDrive(getRoute(routeId), driver);
  const [firstLeg, ...laterLegs] = isExam ? [legs.flat()] : legs;
  await startDrive(phone);
  await play(phone, firstLeg);
  for (const leg of laterLegs) {
    await phone.answerQuestion();
    await phone.tapControl('Seguir manejando');
    await waitForPlayer(phone);
    await play(phone, leg);
  }
  await expect(phone.page.getByTestId('live-score')).toBeHidden();
  await phone.page.evaluate(() => globalThis.pageDriver.releaseFrames());
}

/** From a route's result, answers its closing quiz and returns to the result. */
export async function answerClosingQuiz(phone, routeId) {
  await phone.tapControl('Responder');
  for (const questionId of getRoute(routeId).quizQuestionIds) {
    expect((await phone.answerQuestion()).id).toBe(questionId);
    await phone.showNextQuestion();
  }
}

/** From the practical exam's opening screen to its report. */
export async function passPracticalExam(phone) {
  await phone.tapControl('Comenzar examen');
  for (const { id } of course.routes) await driveRoute(phone, id, { isExam: true });
}
