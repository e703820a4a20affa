import { HOUR } from '../time';
import { BACKENDS } from './support/backends';
import { outcome, receipt, times } from './support/client';
import { answer } from './support/records';

describe.each(BACKENDS)('a purchase %s', (_where, backend) => {
  const api = backend();

  test("reaches the account's other devices, and keeps the free tier's progress", async () => {
    const phone = await api.register();
    const given = answer();
    await phone.sync([given]);
    const { body } = await phone.post('/entitlements', receipt('ios')).expect(200);

    const premiumSince = new Date(api.clock.now()).toISOString();
    expect(body.user).toEqual({ ...phone.user, premium: true, premiumSince });
    const tablet = api.device((await api.login(phone.email)).body);
    expect(await tablet.sync()).toMatchObject({ user: body.user, records: [given] });
  });

  test('sent again changes nothing', async () => {
    const [phone, bought] = [await api.register(), receipt('android')];
    const first = await phone.post('/entitlements', bought).expect(200);
    api.clock.advance(HOUR);

    expect((await phone.post('/entitlements', bought)).body).toEqual(first.body);
  });

  test('goes to one of the accounts that race for it, and to another after a deletion', async () => {
    const [rivals, bought] = [await times(3, () => api.register()), receipt('ios')];
    const outcomes = (await times(3, (n) => rivals[n].post('/entitlements', bought))).map(outcome);
    const [winner, loser] = ['200', '409 purchase_taken'].map((is) => rivals[outcomes.indexOf(is)]);

    expect(outcomes.sort()).toEqual(['200', '409 purchase_taken', '409 purchase_taken']);
    expect((await loser.currentUser()).premium).toBe(false);
    await winner.deleteAccount().expect(204);
    expect(outcome(await loser.post('/entitlements', bought))).toBe('200');
  });

  test.each([
    ['of another product', { productId: 'cl.pistab.stickers' }, '422 purchase_refused'],
    ['from no known store', { platform: 'web' }, '400 invalid_request'],
    ['whose token holds a NUL', { purchaseToken: 'dev-purchase:\0' }, '400 invalid_request'],
    ['whose token is too long', { purchaseToken: 'x'.repeat(3000) }, '400 invalid_request'],
  ])('%s is refused', async (_what, fields, expected) => {
    const phone = await api.register();
    const reply = await phone.post('/entitlements', { ...receipt('android'), ...fields });

    expect(outcome(reply)).toBe(expected);
  });
});
