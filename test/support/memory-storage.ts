import initSqlJs from 'sql.js';

/** Real SQLite behind expo-sqlite's interface. Its files outlive their connections, as on a disk. */
export function memoryStorage() {
  const files = new Map();
  return {
    files,
    erase: async (name) => void files.delete(name),

    async open(name) {
      const { Database } = await initSqlJs();
      if (!files.has(name)) files.set(name, new Database());
      const file = files.get(name);
      return {
        execAsync: async (source) => void file.exec(source),
        runAsync: async (source, values) => file.run(source, values),
        closeAsync: async () => undefined,

        async getAllAsync(source, bound) {
          const [{ columns, values } = { values: [] }] = file.exec(source, bound);
          return values.map((row) =>
            Object.fromEntries(columns.map((column, at) => [column, row[at]])),
          );
        },

        async withTransactionAsync(task) {
          file.exec('BEGIN');
          try {
            await task();
            file.exec('COMMIT');
          } catch (error) {
            file.exec('ROLLBACK');
            throw error;
          }
        },
      };
    },
  };
}
