import { randomUUID } from 'node:crypto';
import { LEVER_TRACKS } from '@pista-b/core/psychometric';
import { expect, test } from '../support/fixtures';
import {
  advanceClock,
  brakeAfterStimulus,
  brakeEarly,
  createTouchscreen,
  dragStylus,
  followLeverTrack,
  openPsychoHub,
  openPsychoTest,
  passPsychoTest,
  playReaction,
  skipCountdown,
  startScoredTrial,
  waitForResult,
} from '../support/psychometric';
import { getServerRecords } from '../support/server-records';

const createReactionRecord = (meanMs, index = 0) => ({
  kind: 'psychoAttempt',
  id: randomUUID(),
  data: {
    test: 'reaction',
    meanMs,
    hits: 10,
    errors: 0,
    accuracy: 1,
    at: `2026-03-0${index + 1}T15:00:00Z`,
    day: `2026-03-0${index + 1}`,
  },
});

async function signIn({ stack, phone }, profile) {
  const account = await stack.newAccount(profile);
  await phone.page.clock.install();
  await phone.signIn(account);
  return account;
}

const getIndicator = (phone, measure) => phone.page.getByTestId(`indicator-${measure}`);

const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('acceptance 6: a free learner who starts a second reaction attempt gets the Paywall', async ({
  stack,
  phone,
}) => {
  await signIn({ stack, phone });
  await openPsychoTest(phone, 'reaction');
  await phone.expectText('Este es tu intento gratis.');
  await passPsychoTest(phone, 'reaction');

  await phone.tapControl('Intentar de nuevo');

  await phone.expectText('Pista B Premium');
});

test('the hub locks only the test whose free attempt is used', async ({ stack, phone }) => {
  await signIn({ stack, phone }, { history: [createReactionRecord(350)] });
  await openPsychoTest(phone, 'reaction');
  await phone.expectText('Pista B Premium');

  await phone.tapControl('Salir');
  await phone.tapControl('Punteado');

  await phone.expectText('Este es tu intento gratis.');
});

test('a locked test still shows its result beside the pass mark', async ({ stack, phone }) => {
  await signIn({ stack, phone }, { history: [createReactionRecord(350)] });
  await openPsychoHub(phone);

  await phone.tapControl('Ver resultado');

  await expect(getIndicator(phone, 'meanMs')).toHaveText('350 ms');
  await phone.expectText('Marca: máx. 430 ms');
});

test('the hub shows the attempt count and the best result', async ({ stack, phone }) => {
  await signIn(
    { stack, phone },
    { premium: true, history: [480, 310, 390].map(createReactionRecord) },
  );

  await openPsychoHub(phone);

  await expect(phone.page.getByTestId('reaction-summary')).toContainText(
    /Intentos usados\s*3\s*Mejor resultado\s*310 ms/,
  );
});

test('the history chart lists attempts from oldest to newest', async ({ stack, phone }) => {
  await signIn(
    { stack, phone },
    { premium: true, history: [480, 310, 390].map(createReactionRecord) },
  );

  await openPsychoTest(phone, 'reaction');

  await expect(phone.getControl(/por intento: 480 ms; 310 ms; 390 ms$/, 'img')).toBeVisible();
});

test('a false start is an error and stays out of the mean', async ({ stack, phone }) => {
  await signIn({ stack, phone });
  await openPsychoTest(phone, 'reaction');
  await startScoredTrial(phone, 'reaction');

  await brakeEarly(phone);
  await playReaction(phone, 'scored');
  await waitForResult(phone);

  await expect(getIndicator(phone, 'errors')).toHaveText('1');
  await expect(getIndicator(phone, 'meanMs')).toHaveText(/^3[01]\d ms$/);
});

test('touching each hole where it is drawn scores 45 hits', async ({ stack, phone }) => {
  await signIn({ stack, phone });
  await openPsychoTest(phone, 'pointer');

  await passPsychoTest(phone, 'pointer');

  await expect(getIndicator(phone, 'hits')).toHaveText('45');
  await expect(getIndicator(phone, 'contactMs')).toHaveText('9 s');
  await phone.expectText(/^Cumple la marca/);
});

test('a pointer trial with no input ends below the pass mark', async ({ stack, phone }) => {
  await signIn({ stack, phone });
  await openPsychoTest(phone, 'pointer');
  await startScoredTrial(phone, 'pointer');

  await skipCountdown(phone);
  await advanceClock(phone.page, 30_000);
  await waitForResult(phone);

  await phone.expectText('No cumple la marca');
});

test('two thumbs cover the lever track, and one excursion is one error', async ({
  stack,
  phone,
}) => {
  const { start } = LEVER_TRACKS.scored;
  await signIn({ stack, phone });
  await openPsychoTest(phone, 'lever');
  await startScoredTrial(phone, 'lever');
  await skipCountdown(phone);

  const touchscreen = await createTouchscreen(phone.page);
  await dragStylus(phone.page, touchscreen, start, [{ x: start.x, y: start.y - 10 }, start]);
  await followLeverTrack(phone.page, 'scored');
  await waitForResult(phone);

  await expect(getIndicator(phone, 'covered')).toHaveText('100%');
  await expect(getIndicator(phone, 'errors')).toHaveText('1');
  await phone.expectText(/^Cumple la marca/);
});

const INTERRUPTIONS = {
  leaving: (phone) => phone.tapControl('Salir'),
  async backgrounding({ page }) {
    await setVisibility(page, 'hidden');
    await advanceClock(page, 60_000);
    await setVisibility(page, 'visible');
  },
};

for (const [name, interruptTrial] of Object.entries(INTERRUPTIONS)) {
  test(`${name} during a trial does not use the free attempt`, async ({ stack, phone }) => {
    await signIn({ stack, phone });
    await openPsychoTest(phone, 'reaction');
    await startScoredTrial(phone, 'reaction');
    await brakeAfterStimulus(phone, 300);

    await interruptTrial(phone);

    await phone.expectText('Test interrumpido');
    await phone.page.clock.resume();
    await phone.launchApp();
    await openPsychoTest(phone, 'reaction');
    await phone.expectText('Este es tu intento gratis.');
  });
}

test('a result stored offline survives a restart and then syncs', async ({ stack, phone }) => {
  const account = await signIn({ stack, phone });
  await phone.page.route('**/api/**', (route) => route.abort());
  await openPsychoTest(phone, 'reaction');
  await passPsychoTest(phone, 'reaction');
  await phone.launchApp();
  await phone.expectText(/^Sin conexión · \d+ cambios? por enviar/);
  expect(await getServerRecords(account, 'psychoAttempt')).toEqual([]);

  await phone.page.unroute('**/api/**');
  await setVisibility(phone.page, 'visible');
  await phone.waitForSync();

  expect(await getServerRecords(account, 'psychoAttempt')).toMatchObject([
    { test: 'reaction', hits: 10, errors: 0, accuracy: 1 },
  ]);
});
