import type { Logger } from 'pino';

import { HOUR } from '../time';

/** Runs chores at start and every hour. Each is safe to repeat, so instances need no agreement. */
export class UpkeepService {
  private timer?: NodeJS.Timeout;
  private round = Promise.resolve();

  constructor(
    private readonly chores: Record<string, () => Promise<void>>,
    private readonly logger: Logger,
  ) {}

  start(): void {
    this.round = this.runChores();
    this.timer = setInterval(() => {
      this.round = this.runChores();
    }, HOUR);
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    return this.round;
  }

  private async runChores(): Promise<void> {
    for (const [chore, run] of Object.entries(this.chores)) {
      await run().catch((failure: unknown) => {
        this.logger.warn({ chore, failure }, 'a chore failed');
      });
    }
  }
}
