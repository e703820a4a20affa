import { randomUUID } from 'node:crypto';
import { course, expect, History, test } from '../support/fixtures';

const TUTOR_URL = '**/api/tutor';
const [concept] = course.concepts;
const [correctQuestion, failedQuestion] = concept.questions;

/** Signs in with Premium, one weak concept and `wheelCount` wheels, and opens the tutor. */
async function openTutor(phone, stack, { wheelCount }) {
  const history = new History(course);
  for (let count = 0; count < wheelCount; count++) {
    history.session([correctQuestion, failedQuestion], (question) => question === correctQuestion);
  }
  const account = await stack.newAccount({ premium: true, history: history.records });
  await phone.signIn(account);
  await phone.tapControl('Tutor con IA');
  return account;
}

const getNotes = (phone) => phone.page.getByRole('article');

const expectWheelCount = (phone, count) => phone.expectText(new RegExp(`^${count} ruedas?$`));

const interceptNextRequest = (phone, handler) => phone.page.route(TUTOR_URL, handler, { times: 1 });

const rejectNextRequest = (phone, status, code) =>
  interceptNextRequest(phone, (route) =>
    route.fulfill({ status, json: { error: { code, message: code } } }),
  );

/** The server stores the note and charges the wheel, but the app sees a network error. */
const dropNextResponse = (phone) =>
  interceptNextRequest(phone, async (route) => {
    await route.fetch();
    await route.abort();
  });

async function tapAndGetRequestBody(phone, controlName) {
  const request = phone.page.waitForRequest(TUTOR_URL);
  await phone.tapControl(controlName);
  return (await request).postDataJSON();
}

test('a request spends one wheel and shows a note attributed to an AI', async ({
  phone,
  stack,
}) => {
  await openTutor(phone, stack, { wheelCount: 2 });
  await phone.tapControl(concept.title);
  await expect(getNotes(phone)).toContainText(concept.rule);
  await expect(getNotes(phone)).toContainText('lo escribió una IA');
  await expectWheelCount(phone, 1);
});

test("a request sends the learner's wrong answers", async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 1 });
  const chosenIndex = (failedQuestion.correctIndex + 1) % failedQuestion.options.length;
  expect(await tapAndGetRequestBody(phone, concept.title)).toEqual({
    requestId: expect.any(String),
    conceptId: concept.id,
    wrongAnswers: [{ questionId: failedQuestion.id, chosenIndex }],
  });
});

test("a note links to the concept's page", async ({ phone, stack }) => {
  const page = concept.topic.chapter.reading[correctQuestion.reviewPage - 1];
  await openTutor(phone, stack, { wheelCount: 1 });
  await phone.tapControl(concept.title);
  await expect(getNotes(phone)).toBeVisible();
  await phone.tapControl(`Repasar pág. ${page.number}`, 'link');
  await expect(phone.getControl(page.title, 'heading')).toBeVisible();
});

test('markup in a note is shown as plain text', async ({ phone, stack }) => {
  const body = '**Ojo** <b>aquí</b> [enlace](/ruta)';
  await openTutor(phone, stack, { wheelCount: 1 });
  await interceptNextRequest(phone, async (route) => {
    const json = await (await route.fetch()).json();
    json.note.data.body = body;
    await route.fulfill({ json });
  });
  await phone.tapControl(concept.title);
  await expect(getNotes(phone)).toContainText(body);
});

test('a second request adds a note and spends another wheel', async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 2 });
  await phone.tapControl(concept.title);
  await phone.tapControl('Pedir otra');
  await expectWheelCount(phone, 0);
  await expect(getNotes(phone)).toHaveCount(2);
});

test('a note is readable after a restart with no connection', async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 1 });
  await phone.tapControl(concept.title);
  await expect(getNotes(phone)).toBeVisible();
  await phone.page.route('**/api/**', (route) => route.abort());
  await phone.launchApp();
  await phone.tapControl('Tutor con IA');
  await phone.openTab('Guardadas');
  await phone.tapControl(concept.title);
  await expect(getNotes(phone)).toContainText(concept.rule);
});

test('an offline request shows "Sin conexión" and costs nothing', async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 1 });
  await phone.setOffline(true);
  await phone.tapControl(concept.title);
  await phone.expectText('Sin conexión');
  await expectWheelCount(phone, 1);
});

test('a wheel earned offline can be spent on reconnect', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount({ premium: true }));
  await phone.page.route('**/api/**', (route) => route.abort());
  await phone.openChapter(1);
  await phone.tapControl('Comenzar sesión');
  const [question] = await phone.finishSession((index) => index > 0);
  await phone.launchApp();
  await phone.tapControl('Tutor con IA');
  await expectWheelCount(phone, 1);

  await phone.page.unrouteAll();
  await phone.tapControl(question.concept.title);
  await expect(getNotes(phone)).toBeVisible();
  await expectWheelCount(phone, 0);
});

test('a retry reuses its requestId', async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 1 });
  await interceptNextRequest(phone, (route) => route.abort());
  const firstRequest = await tapAndGetRequestBody(phone, concept.title);
  const retryRequest = await tapAndGetRequestBody(phone, 'Reintentar');
  expect(retryRequest.requestId).toBe(firstRequest.requestId);
});

test('a retry after a restart reuses its requestId', async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 1 });
  await interceptNextRequest(phone, (route) => route.abort());
  const firstRequest = await tapAndGetRequestBody(phone, concept.title);
  await phone.launchApp();
  await phone.tapControl('Tutor con IA');
  const retryRequest = await tapAndGetRequestBody(phone, concept.title);
  expect(retryRequest.requestId).toBe(firstRequest.requestId);
});

test('a retry after a lost response is not charged twice', async ({ phone, stack }) => {
  await openTutor(phone, stack, { wheelCount: 2 });
  await dropNextResponse(phone);
  await phone.tapControl(concept.title);
  await phone.tapControl('Reintentar');
  await expect(phone.getControl('Pedir otra')).toBeVisible();
  await phone.launchApp();
  await phone.waitForSync();
  await expectWheelCount(phone, 1);
});

test('a wheel spent on another device shows the 409 notice', async ({ phone, stack }) => {
  const { api } = await openTutor(phone, stack, { wheelCount: 1 });
  await api.askTutor({
    requestId: randomUUID(),
    conceptId: course.concepts[1].id,
    wrongAnswers: [],
  });
  await phone.tapControl(concept.title);
  await phone.expectText('No te quedan ruedas');
  await expect(phone.getControl('Practicar y ganar una rueda')).toBeVisible();
});

for (const [status, code, expectedTitle] of [
  [402, 'premium_required', 'El tutor es parte de Premium'],
  [503, 'unavailable', 'El tutor no está disponible'],
]) {
  test(`a ${status} response shows its notice`, async ({ phone, stack }) => {
    await openTutor(phone, stack, { wheelCount: 1 });
    await rejectNextRequest(phone, status, code);
    await phone.tapControl(concept.title);
    await expect(phone.page.getByRole('alert')).toContainText(expectedTitle);
  });
}
