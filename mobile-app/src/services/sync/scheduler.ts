import type { Problem } from '../api/problem';
import { createLane } from '../lane';
import type { Unsubscribe, World } from '../world';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

/** Decides when to sync: one round at a time, and again with a growing wait after a failure. */
export class SyncScheduler {
  /** Other calls that bring a fresh user take a turn too, so that an older reply cannot undo them. */
  readonly inTurn = createLane();
  private waiting: Promise<Problem | null> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;
  private watchers: Unsubscribe[] = [];

  constructor(
    private readonly round: () => Promise<Problem | null>,
    private readonly onStatus: (status: SyncStatus) => void,
  ) {}

  /** Syncs now, on each reconnect and on each return to the foreground. */
  start(world: Pick<World, 'connectivity' | 'onForeground'>) {
    const sync = () => void this.syncNow();
    this.watchers = [world.connectivity.onChange(sync), world.onForeground(sync)];
    sync();
  }

  /** Settles after a round that starts later than this call. Calls that wait together share it. */
  syncNow(): Promise<Problem | null> {
    this.waiting ??= this.inTurn(() => {
      this.waiting = null;
      return this.run();
    });
    return this.waiting;
  }

  stop() {
    this.stopped = true;
    for (const unwatch of this.watchers) unwatch();
    clearTimeout(this.retry);
  }

  private async run(): Promise<Problem | null> {
    clearTimeout(this.retry);
    if (this.stopped) return 'signed_out';
    this.onStatus('syncing');
    // A round throws when the device cannot store a reply, which a later round fetches again.
    const problem = await this.round().catch((): Problem => 'internal');
    this.failures = problem ? this.failures + 1 : 0;
    if (problem) this.retryLater();
    this.onStatus(problem === null ? 'idle' : problem === 'offline' ? 'offline' : 'failed');
    return problem;
  }

  private retryLater() {
    if (this.stopped) return;
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    this.retry = setTimeout(() => void this.syncNow(), wait);
  }
}
