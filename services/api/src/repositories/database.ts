import { runner } from 'node-pg-migrate';
import { DatabaseError, Pool, type QueryConfig, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

import { unreachable } from '../api-error';
import { MIGRATIONS_DIR } from '../paths';
import { SECOND } from '../time';

/** SQLSTATE classes for a lost connection, exhausted resources and a shutdown. */
const OUTAGE = /^(08|53|57)/;

const isOutage = (error: unknown) =>
  !(error instanceof DatabaseError) || OUTAGE.test(error.code ?? '');

/** Every write is a single statement, so no request holds a connection or a lock while it works. */
export class Database {
  private readonly pool: Pool;

  constructor(
    url: string,
    private readonly logger: Logger,
  ) {
    this.pool = new Pool({
      connectionString: url,
      connectionTimeoutMillis: 5 * SECOND,
      keepAlive: true,
    });
    // The pool replaces a connection that breaks. Unheard, this event would end the process.
    this.pool.on('error', (failure) => {
      logger.warn({ failure }, 'lost an idle database connection');
    });
  }

  /** An instance that starts while another one migrates waits for it. */
  async migrate(): Promise<void> {
    const dbClient = await this.pool.connect().catch((cause: unknown) => {
      throw new Error('Cannot connect to PostgreSQL. Check DATABASE_URL.', { cause });
    });
    try {
      const applied = await runner({
        dbClient,
        dir: MIGRATIONS_DIR,
        direction: 'up',
        migrationsTable: 'migrations',
        advisoryLockMode: 'wait',
        log: this.logger.debug.bind(this.logger),
      });
      for (const { name } of applied) this.logger.info({ migration: name }, 'migrated');
    } finally {
      dbClient.release();
    }
  }

  /** A statement with a `name` is planned once per connection. */
  async rows<Row extends QueryResultRow>(
    statement: string | Pick<QueryConfig, 'name' | 'text'>,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const named = typeof statement === 'string' ? { text: statement } : statement;
    const query = { ...named, values, query_timeout: 10 * SECOND };
    try {
      return (await this.pool.query<Row>(query)).rows;
    } catch (error) {
      throw isOutage(error) ? unreachable('The database', error) : error;
    }
  }

  async ping(): Promise<void> {
    await this.rows('SELECT 1');
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
