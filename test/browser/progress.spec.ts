import { randomUUID } from 'node:crypto';
import { course, expect, History, test } from '../support/fixtures';

const failConcepts = (concepts) =>
  new History(course).session(
    concepts.map(({ questions }) => questions[0]),
    () => false,
  ).records;

function createReactionAttempt(day) {
  const score = { meanMs: 380, hits: 10, errors: 0, accuracy: 1 };
  const data = { test: 'reaction', ...score, at: `${day}T15:00:00.000Z`, day };
  return { kind: 'psychoAttempt', id: randomUUID(), data };
}

async function openProgress(phone, stack, profile) {
  await phone.signIn(await stack.newAccount(profile));
  await phone.openTab('Progreso');
}

test('a new account sees an empty state in each section', async ({ phone, stack }) => {
  await openProgress(phone, stack);
  await phone.expectText('Nada por reforzar');
  await phone.expectText('Aún no tienes resultados');
  await expect(phone.getControl('Racha actual: 0 días', 'group')).toBeVisible();
  await phone.expectText('Logros · 0 de 16');
});

test('improvement areas are ordered by mistake count', async ({ phone, stack }) => {
  const [first, second, third, fourth] = course.concepts;
  const history = failConcepts([first, second, third, third, fourth, fourth, fourth]);
  await openProgress(phone, stack, { history });
  await phone.tapControl('Ver los 4 conceptos');
  await expect(phone.getControl(/Capítulo 1/)).toContainText(
    [fourth, third, first, second].map(({ title }) => title),
  );
});

test('an improvement area opens its concept', async ({ phone, stack }) => {
  const [concept] = course.concepts;
  await openProgress(phone, stack, { history: failConcepts([concept]) });
  await phone.tapControl(concept.title);
  await phone.expectText(concept.rule);
});

test('a locked concept shows only its title and a padlock', async ({ phone, stack }) => {
  const [concept] = course.chapter(2).concepts;
  await openProgress(phone, stack, { history: failConcepts([concept]) });
  await expect(phone.getControl(concept.title)).toHaveAccessibleName(
    `${concept.title} Requiere Premium`,
  );
});

test('results of different kinds are listed newest first', async ({ phone, stack }) => {
  const history = new History(course)
    .at(Date.parse('2026-11-03T15:00:00Z'))
    .passExam('mock')
    .passRoutes('exam', course.routes.slice(0, 2)).records;
  history.push(createReactionAttempt('2026-11-04'));
  await openProgress(phone, stack, { premium: true, history });
  await expect(phone.getControl(/de noviembre/)).toHaveText([
    /Test de reacción.*380 ms.*Cumple/,
    /Examen práctico.*2 de 14 rutas aprobadas.*Reprobado/,
    /Ensayo.*37 de 38 puntos.*Aprobado/,
  ]);
});

test('an exam result opens its review', async ({ phone, stack }) => {
  await openProgress(phone, stack, { history: new History(course).passExam('mock').records });
  await phone.tapControl('Ensayo');
  await phone.expectText('Resultado del ensayo');
});

test('a practical exam result opens its report', async ({ phone, stack }) => {
  const history = new History(course).passRoutes('exam').records;
  await openProgress(phone, stack, { premium: true, history });
  await phone.tapControl('Examen práctico');
  await phone.expectText('Informe del examen práctico');
});

test('a psychometric result opens its test', async ({ phone, stack }) => {
  await openProgress(phone, stack, { history: [createReactionAttempt('2026-11-04')] });
  await phone.tapControl('Test de reacción');
  await expect(phone.getControl('Reacción', 'heading')).toBeVisible();
});

test('a route result shows its score and violation count', async ({ phone, stack }) => {
  const history = new History(course).passRoutes('single', course.routes.slice(0, 1)).records;
  await openProgress(phone, stack, { history });
  await phone.expectText('100 puntos · 0 faltas');
});

test('a long history renders its oldest result only after scrolling', async ({ phone, stack }) => {
  const history = new History(course).passExam('final');
  for (let count = 0; count < 199; count++) history.passExam('mock');
  await openProgress(phone, stack, { premium: true, history: history.records });
  await expect(phone.getControl('Ensayo')).toHaveCount(3);
  await phone.tapControl('Ver los 200 resultados');
  await phone.expectText('Historial de resultados');
  await expect(phone.getControl('Examen Final')).toHaveCount(0);
  await expect(async () => {
    await phone.getControl('Ensayo').last().scrollIntoViewIfNeeded();
    expect(await phone.getControl('Examen Final').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('the calendar marks a streak that spans two months', async ({ phone, stack }) => {
  const history = new History(course);
  for (const day of ['2026-10-30', '2026-10-31', '2026-11-01']) {
    history.at(Date.parse(`${day}T12:00:00Z`)).read([course.topics[0]]);
  }
  await phone.page.clock.install({ time: new Date('2026-11-02T12:00:00-03:00') });
  await openProgress(phone, stack, { history: history.records });
  await expect(phone.getControl('Racha actual: 3 días', 'group')).toBeVisible();
  await expect(phone.getControl(/estudiaste/, 'img')).toHaveText(['1']);
  await phone.tapControl('Mes anterior');
  await expect(phone.getControl(/estudiaste/, 'img')).toHaveText(['30', '31']);
});

test('a session completed offline at night syncs with its local day', async ({
  phone,
  newPhone,
  stack,
}) => {
  const account = await stack.newAccount();
  await phone.page.clock.install({ time: new Date('2026-09-05T23:30:00-04:00') });
  await phone.signIn(account);
  await phone.setOffline(true);
  await phone.openChapter(1);
  await phone.tapControl('Comenzar sesión');
  await phone.finishSession();

  const nextMorning = new Date('2026-09-06T09:00:00-03:00');
  await phone.page.clock.setSystemTime(nextMorning);
  await phone.setOffline(false);
  await phone.launchApp();
  await phone.waitForSync();

  const secondPhone = await newPhone();
  await secondPhone.page.clock.install({ time: nextMorning });
  await secondPhone.signIn(account);
  await secondPhone.openTab('Progreso');
  await expect(secondPhone.getControl(/estudiaste/, 'img')).toHaveText(['5']);
});

test('the grid labels earned and pending achievements', async ({ phone, stack }) => {
  await openProgress(phone, stack, { history: new History(course).passExam('mock').records });
  const tiles = phone.page.getByRole('listitem');
  await expect(tiles.filter({ hasText: 'Logrado' })).toHaveText([/Aprueba un ensayo/]);
  await expect(tiles.filter({ hasText: 'Pendiente' })).toHaveCount(15);
});
