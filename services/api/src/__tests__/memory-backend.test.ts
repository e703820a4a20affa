import { inMemory } from './support/backends';
import { outcome } from './support/client';
import { answer, answers } from './support/records';

const api = inMemory();
let phone;
beforeEach(async () => {
  api.fail(null);
  phone = await api.register();
});

test.each([
  ['401', '401 signed_out'],
  ['500', '500 internal'],
])('set to %s, it refuses and stores nothing', async (fault, expected) => {
  api.fail(fault);

  expect(outcome(await phone.send([answer()]))).toBe(expected);
  expect(api.recordsOf(phone.user.id)).toEqual([]);
});

test('set to time out, it neither answers nor stores', async () => {
  api.fail('timeout');

  await expect(phone.send([answer()]).timeout(200)).rejects.toThrow('Timeout');
  expect(api.recordsOf(phone.user.id)).toEqual([]);
});

test('set to drop replies, it stores the push and loses a reply of any size', async () => {
  api.fail('dropReply');

  await expect(phone.send(answers(300))).rejects.toThrow('socket hang up');
  await expect(phone.send()).rejects.toThrow('socket hang up');
  expect(api.recordsOf(phone.user.id)).toHaveLength(300);
});

test('restoring a backup forgets what came after it', async () => {
  const kept = answer();
  await phone.sync([kept]);
  const restore = api.backUp();
  const { cursor } = await phone.sync([answer()]);
  restore();

  expect(outcome(await phone.send([], cursor))).toBe('409 cursor_unknown');
  expect((await phone.sync()).records).toEqual([kept]);
});
