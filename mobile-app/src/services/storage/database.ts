import { createLane } from '../lane';

type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface Storage {
  open(name: string): Promise<Sql>;
  erase(name: string): Promise<void>;
}

/**
 * One SQLite file. Its connection is shared, so a stray query would fall inside another caller's
 * transaction: all access takes turns.
 */
export class Database {
  private readonly inTurn = createLane();

  private constructor(private readonly sql: Sql) {}

  /** `migrations` only ever grows: SQLite's `user_version` counts those already applied. */
  static async open(storage: Storage, name: string, migrations: readonly string[]) {
    const sql = await storage.open(name);
    await sql.execAsync('PRAGMA journal_mode = WAL');
    const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    for (const [index, migration] of [...migrations.entries()].slice(row?.user_version)) {
      await sql.withTransactionAsync(() =>
        sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
      );
    }
    return new Database(sql);
  }

  use<Result>(task: (sql: Sql) => Promise<Result>) {
    return this.inTurn(() => task(this.sql));
  }

  close() {
    return this.use((sql) => sql.closeAsync());
  }
}
