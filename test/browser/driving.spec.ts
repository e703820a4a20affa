import {
  advanceDrive,
  answerClosingQuiz,
  driveRoute,
  getRoute,
  openRoute,
  passPracticalExam,
  playWithTouches,
  startDrive,
} from '../support/driver';
import { createDriver, DECISION_MS } from '../support/driver-policy';
import { expect, test } from '../support/fixtures';
import { getServerRecords } from '../support/server-records';

const holdControls = (seconds, ...controls) => Array((seconds * 1000) / DECISION_MS).fill(controls);

const UNSIGNALLED_PULL_OUT = [['laneLeft'], ...holdControls(4, 'accelerate')];
const leaveRoad = () => ['accelerate', 'steerRight'];

const getLiveScore = (phone) => phone.page.getByTestId('live-score');
const getFinalScore = (phone) => phone.page.getByTestId('final-score');
const getSpeed = (phone) => phone.page.getByTestId('speed');

test.describe('route 1', () => {
  let account;

  test.beforeEach(async ({ stack, phone }) => {
    account = await stack.newAccount();
    await phone.signIn(account);
    await openRoute(phone, 1);
  });

  test('acceptance 7: an unsignalled lane change shows a toast and costs 5 points', async ({
    phone,
  }) => {
    await startDrive(phone);
    await playWithTouches(phone, [['indicatorLeft'], ...UNSIGNALLED_PULL_OUT]);
    await expect(getLiveScore(phone)).toHaveText('100');

    await playWithTouches(phone, [['laneLeft'], ...holdControls(3)]);
    await expect(phone.page.getByRole('alert')).toContainText('Cambio de pista sin señalizar');
    await expect(getLiveScore(phone)).toHaveText('95');
  });

  test('a violation vibrates the phone once', async ({ phone }) => {
    await phone.page.evaluate(() => {
      globalThis.vibrationCount = 0;
      navigator.vibrate = () => ++globalThis.vibrationCount;
    });
    await startDrive(phone);
    await playWithTouches(phone, UNSIGNALLED_PULL_OUT);
    await expect(getLiveScore(phone)).toHaveText('95');
    await advanceDrive(phone, 2000);
    expect(await phone.page.evaluate(() => globalThis.vibrationCount)).toBe(1);
  });

  test('one thumb steers while the other accelerates', async ({ phone }) => {
    await startDrive(phone);
    await playWithTouches(phone, holdControls(3, 'accelerate', 'steerLeft'));
    await expect(getSpeed(phone)).toHaveText('24');
    await phone.expectText('Salida a la pista sin señalizar');
  });

  test('the on-screen controls alone drive it to 100 points', async ({ phone }) => {
    await driveRoute(phone, 1, { play: playWithTouches });
    await expect(getFinalScore(phone)).toHaveText('100');
  });

  test('the result gives the municipal class of an unsignalled lane change', async ({ phone }) => {
    await driveRoute(phone, 1, { driver: createDriver('indicators') });
    await phone.expectText('En el examen municipal es un error grave.');
  });

  test('a drive and its answers made offline reach the server on reconnection', async ({
    phone,
  }) => {
    await phone.setOffline(true);
    await driveRoute(phone, 1);
    await answerClosingQuiz(phone, 1);
    await phone.expectText('3 de 3 correctas');
    await phone.setOffline(false);

    await expect
      .poll(() => getServerRecords(account, 'routeRun'))
      .toMatchObject([{ routeId: 1, mode: 'single', score: 100, passed: true }]);
    expect(await getServerRecords(account, 'answer')).toMatchObject(
      Array(4).fill({ context: 'route', correct: true }),
    );
  });

  test('going to the background pauses the drive', async ({ phone }) => {
    await startDrive(phone);
    await phone.page.keyboard.down('ArrowUp');
    await advanceDrive(phone, 1000);
    await phone.page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await phone.expectText('En pausa');
    await advanceDrive(phone, 3000);
    await expect(getSpeed(phone)).toHaveText('8');
  });

  test('leaving a drive asks first', async ({ phone }) => {
    await phone.tapControl('Comenzar ruta');
    await phone.tapControl('Pausar');
    await phone.tapControl('Salir');
    await phone.expectText('¿Salir de la ruta?');
    await phone.tapControl('Salir de la ruta');
    await phone.expectText('0 de 14 rutas aprobadas');
  });
});

for (const name of [getRoute(2).title, 'Examen práctico']) {
  test(`"${name}" opens the Paywall for a free learner`, async ({ stack, phone }) => {
    await phone.signIn(await stack.newAccount());
    await phone.openTab('Práctica');
    await phone.tapControl(name);
    await expect(phone.getControl('Restaurar')).toBeVisible();
  });
}

test('passing a route leads to the next one', async ({ stack, phone }) => {
  await phone.signIn(await stack.newAccount({ premium: true }));
  await phone.openTab('Práctica');
  await phone.expectText(/^Se abre al aprobar la ruta 1$/);
  await phone.tapControl('Manejar la ruta 1');
  await driveRoute(phone, 1);
  await answerClosingQuiz(phone, 1);
  await phone.tapControl('Siguiente ruta');
  await phone.expectText(getRoute(2).briefing);
  await phone.tapControl('Volver');
  await expect(phone.getControl(getRoute(2).title)).toContainText('Disponible');
});

test.describe('the practical exam', () => {
  let account;

  async function openPracticalExam(phone) {
    await phone.openTab('Práctica');
    await phone.tapControl('Examen práctico');
  }

  async function endAfterFailedRoute(phone) {
    await phone.tapControl('Comenzar examen');
    await driveRoute(phone, 1, { isExam: true, driver: leaveRoad });
    await phone.tapControl('Terminar examen');
    await phone.tapControl('Terminar y ver informe');
  }

  test.beforeEach(async ({ stack, phone }) => {
    account = await stack.newAccount({ premium: true });
    await phone.signIn(account);
    await openPracticalExam(phone);
  });

  test('passes after all 14 routes, which sync as one exam', async ({ phone }) => {
    await passPracticalExam(phone);
    await phone.expectText('Examen aprobado');
    await expect.poll(() => getServerRecords(account, 'routeRun')).toHaveLength(14);
    const runs = await getServerRecords(account, 'routeRun');
    expect([...new Set(runs.map(({ examId }) => examId))]).toEqual([expect.any(String)]);
  });

  test('restarts a route after a kill and scores the worse drive', async ({ phone }) => {
    await phone.tapControl('Comenzar examen');
    await startDrive(phone);
    await playWithTouches(phone, UNSIGNALLED_PULL_OUT);
    // The player shows nothing when the violation is committed, so the notice is awaited first.
    await phone.tapControl('Pausar');
    await phone.tapControl('Salir');
    await phone.tapControl('Salir de la ruta');
    await openPracticalExam(phone);
    await phone.expectText('La ruta 1 quedó interrumpida');
    await startDrive(phone);

    await phone.launchApp();
    await openPracticalExam(phone);
    await driveRoute(phone, 1, { isExam: true });
    await expect(getFinalScore(phone)).toHaveText('95');
  });

  test('can be taken anew after it was ended early', async ({ phone }) => {
    await endAfterFailedRoute(phone);
    await phone.expectText('Examen reprobado');
    await phone.tapControl('Volver');
    await phone.tapControl('Examen práctico');
    await phone.expectText('Reprobado: 0 de 14 rutas');
    await phone.tapControl('Comenzar examen');
    await expect(phone.getControl('Comenzar ruta 1')).toBeVisible();
  });

  test('downloads a report with the violations and the disclaimer', async ({ phone }) => {
    await endAfterFailedRoute(phone);
    await phone.tapControl('Descargar PDF');
    const report = phone.page.frameLocator('#printed-document').locator('body');
    await expect(report).toContainText('Te saliste de la ruta');
    await expect(report).toContainText('herramienta educativa independiente');
  });

  test('says "Sin conexión" when its report is shared offline', async ({ phone }) => {
    await phone.setOffline(true);
    await endAfterFailedRoute(phone);
    await phone.tapControl('Compartir');
    await phone.expectText('Sin conexión');
  });
});
