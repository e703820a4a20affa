import type { Bundle } from '@pista-b/core/course';
import { Database, type Storage } from './database';

/** Released migrations never change: add another to the end. */
const MIGRATIONS = [
  `CREATE TABLE bundle (
     only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
     version INTEGER NOT NULL,
     json TEXT NOT NULL
   )`,
];

/** Holds the downloaded course, which all the accounts on a device share. */
export class BundleShelf {
  private constructor(private readonly database: Database) {}

  static async open(storage: Storage) {
    return new BundleShelf(await Database.open(storage, 'content.db', MIGRATIONS));
  }

  async newerThan(version: number): Promise<Bundle | undefined> {
    const [row] = await this.database.use((sql) =>
      sql.getAllAsync<{ json: string }>('SELECT json FROM bundle WHERE version > ?', [version]),
    );
    return row && (JSON.parse(row.json) as Bundle);
  }

  async put(bundle: Bundle) {
    await this.database.use((sql) =>
      sql.runAsync('REPLACE INTO bundle VALUES (1, ?, ?)', [
        bundle.version,
        JSON.stringify(bundle),
      ]),
    );
  }
}
