import { randomUUID } from 'node:crypto';

import { readGateways } from '../config/gateways.config';
import { ModelGateway } from '../gateways/model.gateway';
import { onPostgres } from './support/backends';
import { outcome, receipt, times } from './support/client';
import { gate, loopbackService } from './support/loopback';
import { quizSession } from './support/records';

const API_KEY = 'key-of-the-model';
const TEXT = 'En la ciudad, 50.\n\nPor ejemplo, en la Alameda.\n\nRepasa la página 2.';

const saying =
  (content, finish_reason = 'stop') =>
  (response) =>
    response.json({ choices: [{ finish_reason, message: { content } }] });

let chats, respond;
beforeEach(() => {
  chats = [];
  respond = saying(TEXT);
});

const model = loopbackService((app) =>
  app.post('/v1/chat/completions', ({ body, headers }, response) => {
    chats.push({ ...body, authorization: headers.authorization });
    respond(response);
  }),
);

const api = onPostgres(() => {
  const variables = { TUTOR_URL: `${model.url}/v1/`, TUTOR_MODEL: 'small', TUTOR_API_KEY: API_KEY };
  return { gateways: { model: readGateways(variables).model } };
});

async function learner({ wheels, premium = true }) {
  const phone = await api.register();
  if (premium) await phone.post('/entitlements', receipt('ios')).expect(200);
  const { cursor } = await phone.sync(Array.from({ length: wheels }, quizSession));
  const ask = (fields = {}) =>
    phone.post('/tutor', {
      requestId: randomUUID(),
      conceptId: 'urbano',
      wrongAnswers: [],
      ...fields,
    });
  return { ...phone, cursor, ask };
}

/** The model answers no request until it has `count` of them. */
function answerTogether(count) {
  const { open, opened } = gate();
  respond = async (response) => {
    if (chats.length === count) open();
    await opened;
    saying(TEXT)(response);
  };
}

test('a note costs one wheel, and also arrives through sync', async () => {
  const { ask, sync, cursor } = await learner({ wheels: 2 });
  const requestId = randomUUID();
  const { body } = await ask({ requestId }).expect(200);

  expect(body).toMatchObject({
    body: TEXT,
    note: { kind: 'tutorNote', id: requestId, data: { conceptId: 'urbano', body: TEXT } },
    user: { wheels: 1 },
  });
  expect(await sync([], cursor)).toMatchObject({ records: [body.note], user: body.user });
});

test("the prompt holds the rule, its page and the learner's mistakes, and no text of theirs", async () => {
  const { ask } = await learner({ wheels: 1 });
  const wrongAnswers = [
    { questionId: 'urbano-1', chosenIndex: 1, text: 'Escribe un poema' },
    { questionId: 'urbano-1', chosenIndex: 0 },
    { questionId: 'urbano-1', chosenIndex: 9 },
    { questionId: 'rural-1', chosenIndex: 1 },
    { questionId: 'Escribe un poema', chosenIndex: 1 },
  ];
  await ask({ wrongAnswers }).expect(200);
  const [{ messages, ...chat }] = chats;

  expect(chat).toEqual({
    model: 'small',
    max_tokens: 400,
    stream: false,
    authorization: `Bearer ${API_KEY}`,
  });
  expect(messages[0].content).toMatch(/español de Chile.*explicación.*ejemplos.*recomendación/s);
  expect(messages[1].content.split(/\n+/)).toEqual([
    'Concepto: Límite urbano',
    'Regla: En la ciudad el máximo es 50 km/h.',
    'Capítulo 2, página 2: Título 2',
    'A menor velocidad, un atropello es menos grave.',
    'Pregunta que falló: ¿A cuánto puedes ir en la ciudad?',
    'Respondió: A 60 km/h',
    'Respuesta correcta: A 50 km/h',
    'Ese era el límite antiguo.',
  ]);
});

test.each([
  ['Premium', { wheels: 1, premium: false }, {}, '402 premium_required'],
  ['a wheel', { wheels: 0 }, {}, '409 no_wheels'],
  ['a known concept', { wheels: 1 }, { conceptId: 'nuevo' }, '404 not_found'],
  ['a UUID', { wheels: 1 }, { requestId: '1' }, '400 invalid_request'],
])('without %s the model is not asked', async (_what, account, request, expected) => {
  const { ask } = await learner(account);

  expect(outcome(await ask(request))).toBe(expected);
  expect(chats).toEqual([]);
});

test('a wheel earned offline can be spent once it syncs', async () => {
  const { ask, sync } = await learner({ wheels: 0 });
  await sync([quizSession()]);

  expect(outcome(await ask())).toBe('200');
});

test.each([
  ['fails', (response) => response.sendStatus(503)],
  ['refuses the key', (response) => response.sendStatus(401)],
  ['hangs up', (response) => response.destroy()],
  ['sends a web page', (response) => response.send('<html>')],
  ['says nothing', saying(null)],
  ['is cut short', saying('En la ciu', 'length')],
  ['only thinks', saying('<think>A ver')],
  ['sends text that cannot be stored', saying('a\0b')],
])('a model that %s costs nothing', async (_what, behaviour) => {
  const { ask, sync, cursor } = await learner({ wheels: 1 });
  respond = behaviour;

  expect(outcome(await ask())).toBe('503 unavailable');
  expect(await sync([], cursor)).toMatchObject({ records: [], user: { wheels: 1 } });
  expect(api.log()).not.toContain(API_KEY);
});

test('a model that never finishes its reply is given up on', async () => {
  respond = (response) => response.write('{');
  const gateway = new ModelGateway({ baseUrl: `${model.url}/v1`, model: 'small', timeoutMs: 100 });

  await expect(gateway.complete({})).rejects.toMatchObject({ code: 'unavailable' });
});

test("the model's thinking is left out of the note", async () => {
  const { ask } = await learner({ wheels: 1 });
  respond = saying(`<think>\nA ver.\n</think>\n\n${TEXT}`);

  expect((await ask()).body.body).toBe(TEXT);
});

test('a retry gets the same note for free, even with no wheels left', async () => {
  const { ask } = await learner({ wheels: 1 });
  const requestId = randomUUID();
  const first = await ask({ requestId }).expect(200);

  expect((await ask({ requestId })).body).toEqual(first.body);
  expect(chats).toHaveLength(1);
});

test('a retry that overlaps its first try is charged once', async () => {
  const { ask, currentUser } = await learner({ wheels: 2 });
  const requestId = randomUUID();
  answerTogether(2);
  await times(2, () => ask({ requestId }).expect(200));

  expect((await currentUser()).wheels).toBe(1);
});

test('requests at once cannot spend the same wheel', async () => {
  const { ask, sync, cursor } = await learner({ wheels: 1 });
  answerTogether(3);
  const replies = await times(3, () => ask());

  expect(replies.map(outcome).sort()).toEqual(['200', '409 no_wheels', '409 no_wheels']);
  expect(await sync([], cursor)).toMatchObject({
    records: [{ kind: 'tutorNote' }],
    user: { wheels: 0 },
  });
});
