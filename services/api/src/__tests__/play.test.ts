import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';

import { PlayGateway } from '../gateways/play.gateway';
import { onPostgres, startInstance } from './support/backends';
import { outcome, receipt } from './support/client';
import { loopbackService } from './support/loopback';

const ACCESS_TOKEN = 'service-account-access-token';
const BASE = '/androidpublisher/v3/applications/cl.pistab.app/purchases';
const PURCHASE = `${BASE}/products/${PREMIUM_PRODUCT_ID}/tokens/:token`;

const purchases = new Map();
const voided = [];
let outage, phone;

const refuse = (response, { status, reason }) =>
  response.status(status).json({ error: { code: status, errors: [{ reason }] } });

const play = loopbackService((app) => {
  app.use((request, response, next) => {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) response.sendStatus(401);
    else if (request.method === outage?.method) refuse(response, outage);
    else next();
  });
  app.get(PURCHASE, ({ params }, response) => {
    if (purchases.has(params.token)) response.json(purchases.get(params.token));
    else refuse(response, { status: 404, reason: 'purchaseTokenNotFound' });
  });
  app.post(`${PURCHASE}\\:acknowledge`, ({ params }, response) => {
    purchases.get(params.token).acknowledgementState++;
    response.sendStatus(204);
  });
  app.get(`${BASE}/voidedpurchases`, ({ query }, response) => {
    const page = Number(query.token ?? 0);
    const tokenPagination = voided[page + 1] && { nextPageToken: String(page + 1) };
    response.json({ voidedPurchases: voided[page] && [voided[page]], tokenPagination });
  });
});

function withPlay() {
  const serviceAccount = { getAccessToken: () => Promise.resolve({ token: ACCESS_TOKEN }) };
  const android = new PlayGateway({
    packageName: 'cl.pistab.app',
    serviceAccount,
    origin: play.url,
  });
  return { gateways: { stores: { android } } };
}

const api = onPostgres(withPlay);
beforeEach(async () => {
  outage = null;
  phone = await api.register();
});

function buy(fields = {}) {
  const token = `AO-J1/${randomUUID()}?`;
  purchases.set(token, { purchaseState: 0, acknowledgementState: 0, ...fields });
  return token;
}

const claim = (token) => phone.post('/entitlements', receipt('android', token));
const acknowledgements = (token) => purchases.get(token).acknowledgementState;

/** A server does its chores when it starts, and finishes them before it stops. */
const runUpkeep = async () => (await startInstance(api.databaseUrl, withPlay())).stop();

test('a purchase grants Premium and is acknowledged once', async () => {
  const token = buy({ obfuscatedExternalAccountId: phone.user.id });

  expect((await claim(token)).body.user.premium).toBe(true);
  await claim(token).expect(200);
  await runUpkeep();
  expect(acknowledgements(token)).toBe(1);
});

test('a failed acknowledgement is retried from the database, by any instance', async () => {
  const token = buy();
  outage = { method: 'POST', status: 500 };
  expect((await claim(token)).body.user.premium).toBe(true);
  expect(acknowledgements(token)).toBe(0);

  outage = null;
  await runUpkeep();
  expect(acknowledgements(token)).toBe(1);
});

test('a pending purchase is neither granted nor acknowledged until it is paid', async () => {
  const token = buy({ purchaseState: 2 });
  expect(outcome(await claim(token))).toBe('409 purchase_pending');
  expect((await phone.currentUser()).premium).toBe(false);
  expect(acknowledgements(token)).toBe(0);

  purchases.get(token).purchaseState = 0;
  expect(outcome(await claim(token))).toBe('200');
});

test("a cancelled purchase, another product's or a made-up one grants nothing", async () => {
  const tokens = [buy({ purchaseState: 1 }), buy({ productId: 'stickers' }), 'made-up', '..'];
  for (const token of tokens) expect(outcome(await claim(token))).toBe('422 purchase_refused');

  expect((await phone.currentUser()).premium).toBe(false);
});

test('a purchase made for another account is refused', async () => {
  const token = buy({ obfuscatedExternalAccountId: (await api.register()).user.id });
  expect(outcome(await claim(token))).toBe('409 purchase_taken');
});

test.each([
  [400, 'purchaseTokenDoesNotMatchProductId', '422 purchase_refused'],
  [410, 'purchaseTokenNoLongerValid', '422 purchase_refused'],
  [401, 'permissionDenied', '503 unavailable'],
  [404, 'applicationNotFound', '503 unavailable'],
  [500, 'backendError', '503 unavailable'],
])("Google's %i %s becomes %s, and no token is logged", async (status, reason, expected) => {
  outage = { method: 'GET', status, reason };

  expect(outcome(await claim(buy()))).toBe(expected);
  expect(api.log()).not.toMatch(new RegExp(`${ACCESS_TOKEN}|AO-J1`));
});

test('a purchase on any page of the voided list loses Premium for good', async () => {
  const token = buy();
  await claim(token).expect(200);
  for (const purchaseToken of [buy(), buy(), token]) {
    voided.push({ purchaseToken, voidedTimeMillis: '1780000000000' });
  }
  await runUpkeep();

  expect((await phone.currentUser()).premium).toBe(false);
  expect(outcome(await claim(token))).toBe('422 purchase_refused');
});
