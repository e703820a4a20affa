import { openLog } from '@pista-b/api/config/logger.config';
import type { Mail } from '@pista-b/api/gateways/gateways';
import { listen } from '@pista-b/api/listen';
import type { Repositories } from '@pista-b/api/repositories/repositories';
import type { Clock } from '@pista-b/api/time';
import { wireApi } from '@pista-b/api/wiring';
import type { Bundle } from '@pista-b/core/course';
import type { Change } from '@pista-b/core/records';

import { DEV_SETTINGS, standIns } from '../../../dev/server/stand-ins';
import { memoryCodes, memorySignIns, memoryTries } from './access';
import { memoryAccounts } from './accounts';
import { memoryEntitlements } from './entitlements';
import { withFaults, type Fault } from './faults';
import { emptyMemory, type Memory } from './memory';
import { memoryRecords } from './records';

export interface MemoryBackend {
  url: string;
  mailbox: Mail[];
  /** Every request fails this way until the next call. "dropReply" is handled before it fails. */
  fail(fault: Fault | null): void;
  /** All that is stored for an account, derived kinds included. */
  recordsOf(accountId: string): Change[];
  /** Takes a backup, and returns the function that restores it. */
  backUp(): () => void;
  stop(): Promise<void>;
}

const memoryRepositories = (memory: Memory): Repositories => ({
  accounts: memoryAccounts(memory),
  signIns: memorySignIns(memory),
  codes: memoryCodes(memory),
  tries: memoryTries(memory),
  records: memoryRecords(memory),
  entitlements: memoryEntitlements(memory),
  ping: () => Promise.resolve(),
});

/** The real Express app and services, on in-memory repositories and the dev stand-ins. */
export async function startMemoryBackend(options: {
  bundle: Bundle;
  now?: Clock;
}): Promise<MemoryBackend> {
  const { bundle, now = Date.now } = options;
  const memory = emptyMemory();
  const { gateways, mailbox } = standIns();
  const world = {
    settings: DEV_SETTINGS,
    bundle,
    gateways,
    logger: openLog('error', process.stderr),
    now,
  };
  const { handle, fail, hangUp } = withFaults(wireApi(memoryRepositories(memory), world).app);
  const listener = await listen(handle, 0, '127.0.0.1');

  return {
    url: `http://127.0.0.1:${listener.port}`,
    mailbox,
    fail,
    recordsOf: (accountId) =>
      Array.from(memory.accounts.get(accountId)?.records.values() ?? [], ({ change }) => change),
    backUp() {
      const backup = structuredClone(memory);
      return () => {
        Object.assign(memory, structuredClone(backup));
      };
    },
    stop() {
      hangUp();
      return listener.stop();
    },
  };
}
