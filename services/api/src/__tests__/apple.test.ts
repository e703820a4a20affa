import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';

import { AppleGateway } from '../gateways/apple.gateway';
import { appleSigner } from './support/apple-signer';
import { onPostgres } from './support/backends';
import { outcome, receipt, times } from './support/client';
import { loopbackService } from './support/loopback';

const APP = { bundleId: 'cl.pistab.app', appAppleId: 1234, environment: 'Production' };
const SIGNED_AT = Date.parse('2026-05-01');

const brokenOcsp = loopbackService((app) =>
  app.use((_request, response) => response.sendStatus(503)),
);
let apple, phone;

function withApple(settings = {}) {
  const ios = new AppleGateway({
    bundleId: APP.bundleId,
    appId: APP.appAppleId,
    roots: [apple.root],
    acceptSandbox: false,
    onlineChecks: false,
    ...settings,
  });
  return { gateways: { stores: { ios } } };
}

const api = onPostgres(async () => {
  apple = await appleSigner(brokenOcsp.url);
  return withApple();
});
beforeEach(async () => {
  phone = await api.register();
});

const transaction = (fields = {}) => ({
  ...APP,
  originalTransactionId: randomUUID(),
  productId: PREMIUM_PRODUCT_ID,
  type: 'Non-Consumable',
  inAppOwnershipType: 'PURCHASED',
  signedDate: SIGNED_AT,
  ...fields,
});

const claim = (device, bought, signer = apple) =>
  device.post('/entitlements', receipt('ios', signer.sign(bought)));

function notify(notificationType, bought, { signer = apple, signedDate = SIGNED_AT + 1 } = {}) {
  const data = { ...APP, signedTransactionInfo: signer.sign(bought) };
  const signedPayload = signer.sign({ notificationType, signedDate, data });
  return api.post('/apple/notifications', { signedPayload });
}

const isPremium = async () => (await phone.currentUser()).premium;

test('a transaction that Apple signed grants Premium', async () => {
  const bought = transaction({ appAccountToken: phone.user.id.toUpperCase() });
  expect((await claim(phone, bought)).body.user.premium).toBe(true);
});

test.each([
  ["another product's transaction", { productId: 'cl.pistab.stickers' }],
  ["another app's transaction", { bundleId: 'com.example.other' }],
  ['a consumable', { type: 'Consumable' }],
  ['a revoked transaction', { revocationDate: SIGNED_AT }],
  ['a Sandbox transaction', { environment: 'Sandbox' }],
  ['an Xcode transaction', { environment: 'Xcode' }],
])('%s grants nothing', async (_what, fields) => {
  expect(outcome(await claim(phone, transaction(fields)))).toBe('422 purchase_refused');
  expect(await isPremium()).toBe(false);
});

test('a forged or altered transaction grants nothing', async () => {
  const forged = (await appleSigner(brokenOcsp.url)).sign(transaction());
  const [header, , signature] = apple.sign(transaction({ productId: 'other' })).split('.');
  const altered = [header, forged.split('.')[1], signature].join('.');

  for (const token of [forged, altered, 'dev-purchase:1']) {
    const reply = await phone.post('/entitlements', receipt('ios', token));
    expect(outcome(reply)).toBe('422 purchase_refused');
  }
});

test('Sandbox counts where the settings accept it', async () => {
  const review = await api.another(withApple({ acceptSandbox: true }));
  const bought = transaction({ environment: 'Sandbox' });

  expect(outcome(await claim(review.device(phone), bought))).toBe('200');
});

test("an outage of Apple's certificate check is not a refusal", async () => {
  const online = await api.another(withApple({ onlineChecks: true }));
  expect(outcome(await claim(online.device(phone), transaction()))).toBe('503 unavailable');
});

test('a purchase that names another buyer is theirs until they delete their account', async () => {
  const buyer = await api.register();
  const bought = transaction({ appAccountToken: buyer.user.id });
  expect(outcome(await claim(phone, bought))).toBe('409 purchase_taken');

  await buyer.deleteAccount().expect(204);
  expect(outcome(await claim(phone, bought))).toBe('200');
});

test.each(['REFUND', 'REVOKE'])('%s ends Premium, and the old receipt with it', async (news) => {
  const bought = transaction();
  await claim(phone, bought).expect(200);
  await notify(news, bought).expect(200);

  expect(await phone.currentUser()).toMatchObject({ premium: false, premiumSince: null });
  expect(outcome(await claim(phone, bought))).toBe('422 purchase_refused');
  await phone.deleteAccount().expect(204);
  expect(outcome(await claim(await api.register(), bought))).toBe('422 purchase_refused');
});

test('a reversed refund gives Premium back, even if the refund is announced again', async () => {
  const bought = transaction();
  await claim(phone, bought).expect(200);
  await notify('REFUND', bought).expect(200);
  await notify('REFUND_REVERSED', bought, { signedDate: SIGNED_AT + 2 }).expect(200);
  await notify('REFUND', bought).expect(200);

  expect(await isPremium()).toBe(true);
});

test('the refund of one purchase leaves the Premium of another', async () => {
  const purchases = [transaction(), transaction()];
  await times(2, (n) => claim(phone, purchases[n]).expect(200));
  await notify('REFUND', purchases[0]).expect(200);

  expect(await isPremium()).toBe(true);
});

test('a forged notification, or one about something else, takes nothing away', async () => {
  const bought = transaction();
  await claim(phone, bought).expect(200);
  await notify('REFUND', bought, { signer: await appleSigner(brokenOcsp.url) }).expect(400);
  await notify('REFUND_DECLINED', bought).expect(200);

  expect(await isPremium()).toBe(true);
});
