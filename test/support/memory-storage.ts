import initSqlJs from 'sql.js';

/** Real SQLite behind expo-sqlite's interface. Databases outlive their connections. */
export class MemoryStorage {
  databases = new Map();
  /** Once this many more statements have run, every statement throws. */
  statementsUntilFailure = Infinity;

  async erase(name) {
    this.databases.delete(name);
  }

  async open(name) {
    const { Database } = await initSqlJs();
    if (!this.databases.has(name)) this.databases.set(name, new Database());
    const database = this.databases.get(name);

    const runStatement = async (source, parameters) => {
      if (this.statementsUntilFailure-- <= 0) throw new Error('Simulated storage failure.');
      const [result] = database.exec(source, parameters);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
      );
    };

    return {
      execAsync: runStatement,
      runAsync: runStatement,
      getAllAsync: runStatement,
      closeAsync: async () => undefined,

      async withTransactionAsync(task) {
        database.exec('BEGIN');
        try {
          await task();
          await runStatement('COMMIT');
        } catch (error) {
          database.exec('ROLLBACK');
          throw error;
        }
      },
    };
  }
}
