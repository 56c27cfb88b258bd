/** Real SQLite for tests and benchmarks, behind the interface that expo-sqlite has. */
import { DatabaseSync } from 'node:sqlite';

export function openNodeFile(path = ':memory:') {
  const database = new DatabaseSync(path);
  const prepared = new Map();
  return {
    exec: (script) => database.exec(script),
    // Each statement is prepared once, as in the app.
    async getAllAsync(source, parameters) {
      if (!prepared.has(source)) prepared.set(source, database.prepare(source));
      return prepared
        .get(source)
        .all(...parameters)
        .map((record) => ({ ...record }));
    },
    closeAsync: async () => database.close(),
  };
}
