import { SYNC_LIMITS } from '@pista-b/core/api';

import { BACKENDS, onPostgres } from './support/backends';
import { outcome, times } from './support/client';
import { answer, answers, EARLIER, idsOf, LATER, preference } from './support/records';

describe.each(BACKENDS)('the cursor %s', (_where, backend) => {
  const api = backend();

  test('brings only what is new', async () => {
    const phone = await api.register();
    const start = await phone.sync();
    const { cursor } = await phone.sync([answer()], start.cursor);
    const fromTablet = answer();
    await phone.sync([fromTablet]);
    const next = await phone.sync([answer()], cursor);

    expect(next.records).toEqual([fromTablet]);
    expect(await phone.sync([], next.cursor)).toMatchObject({ records: [], cursor: next.cursor });
  });

  test('pages a long history, with no page over the limit', async () => {
    const phone = await api.register();
    const history = [...answers(1999), preference('reminderOn', true, LATER)];
    for (const start of [0, 500, 1000, 1500]) await phone.sync(history.slice(start, start + 500));

    const pages = [await phone.sync([preference('reminderOn', false, EARLIER)])];
    while (pages.at(-1).hasMore) pages.push(await phone.sync([], pages.at(-1).cursor));

    const { page } = SYNC_LIMITS;
    expect(pages.map(({ records }) => records.length)).toEqual([page, page, 1]);
    expect(pages[0].records.at(-1)).toEqual(history.at(-1));
    expect([...new Set(idsOf(pages.flatMap(({ records }) => records)))]).toEqual(idsOf(history));
  });

  test('skips and repeats nothing while eight devices push at once', async () => {
    const account = await api.register();
    const pushed = [];
    const devices = await times(8, async () => {
      const device = { cursor: null, held: [] };
      for (let round = 0; round < 6; round++) {
        const changes = answers(3);
        pushed.push(...changes);
        const { cursor, records } = await account.sync(changes, device.cursor);
        Object.assign(device, { cursor, held: [...device.held, ...changes, ...records] });
      }
      return device;
    });

    for (const { cursor, held } of devices) {
      const { records } = await account.sync([], cursor);
      expect(idsOf([...held, ...records])).toEqual(idsOf(pushed));
    }
  });

  test("is refused when it is ahead of the server's or made up, and stores nothing", async () => {
    const phone = await api.register();
    const { cursor } = await phone.sync([answer()]);

    for (const unknown of [`9${cursor}`, '999', 'yesterday', '1.\0']) {
      expect(outcome(await phone.send([answer()], unknown))).toBe('409 cursor_unknown');
    }
    expect((await phone.sync()).records).toHaveLength(1);
  });
});

describe('after a backup is restored', () => {
  const api = onPostgres();
  const TABLES = ['accounts', 'sign_ins', 'records', 'revisions'];
  const forTables = (statement) => api.sql(TABLES.map(statement).join(';'));

  const backUp = () => forTables((table) => `CREATE TABLE saved_${table} AS TABLE ${table}`);
  async function restore() {
    await api.sql('DELETE FROM accounts');
    await forTables((table) => `INSERT INTO ${table} TABLE saved_${table}`);
    await forTables((table) => `DROP TABLE saved_${table}`);
  }

  test('a lost cursor stays unknown even once another device pushes past it', async () => {
    const phone = await api.register();
    const saved = await phone.sync(answers(2));
    await backUp();
    const lost = await phone.sync(answers(2), saved.cursor);
    await restore();
    expect(outcome(await phone.send([], lost.cursor))).toBe('409 cursor_unknown');

    const { cursor } = await phone.sync(answers(2), saved.cursor);
    await phone.sync(answers(5), cursor);
    expect(outcome(await phone.send([], lost.cursor))).toBe('409 cursor_unknown');
  });

  test('a missing account is signed out, and never told that it was deleted', async () => {
    await backUp();
    const phone = await api.register();
    await restore();

    expect(outcome(await phone.send())).toBe('401 signed_out');
  });
});
