import { PREMIUM_PRODUCT_ID } from '@pista-b/core/api';
import { startTestSystem } from '../support/test-system';

const RECEIPT = {
  platform: 'android',
  productId: PREMIUM_PRODUCT_ID,
  purchaseToken: 'dev-purchase:1',
};
const PAID_PURCHASE = { state: 'paid', receipt: RECEIPT };
let system, billing, device;

const queuePurchase = (purchase) => device.account.seat.journal.write({ device: { purchase } });

beforeEach(async () => {
  system = await startTestSystem();
  billing = { restore: jest.fn(), finish: jest.fn() };
  device = await system.registerDevice({ billing });
});

afterEach(() => system.stop());

describe('a receipt that is queued while the server fails', () => {
  beforeEach(async () => {
    system.backend.fail('500');
    await queuePurchase(PAID_PURCHASE);
    await device.syncRecords();
    system.backend.fail(null);
  });

  test('grants Premium after a restart', async () => {
    await device.launchApp();
    await device.syncRecords();
    expect(device.snapshot).toMatchObject({
      learner: { premium: true },
      device: { purchase: null },
    });
  });

  test('is finished at the store only after the server grants Premium', async () => {
    expect(billing.finish).not.toHaveBeenCalled();
    await device.syncRecords();
    expect(billing.finish).toHaveBeenCalledWith(RECEIPT);
  });
});

test('a pending purchase grants Premium once the store reports it as paid', async () => {
  billing.restore.mockResolvedValueOnce({ state: 'pending' }).mockResolvedValue(PAID_PURCHASE);
  await queuePurchase({ state: 'pending' });
  await device.syncRecords();
  expect(device.snapshot.learner.premium).toBe(false);
  await device.syncRecords();
  expect(device.snapshot.learner.premium).toBe(true);
});

test('a receipt that the server refuses leaves the queue and grants nothing', async () => {
  await queuePurchase({ state: 'paid', receipt: { ...RECEIPT, purchaseToken: 'unknown' } });
  expect(await device.syncRecords()).toBe('purchase_refused');
  expect(device.snapshot).toMatchObject({
    learner: { premium: false },
    device: { purchase: null },
  });
});
