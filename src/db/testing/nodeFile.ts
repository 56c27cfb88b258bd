/** Real SQLite for tests and benchmarks, behind the interface that expo-sqlite has. */
import { DatabaseSync } from 'node:sqlite';

export function openNodeFile(path = ':memory:') {
  const database = new DatabaseSync(path);
  return {
    getAllAsync: async (source, parameters) =>
      database
        .prepare(source)
        .all(...parameters)
        .map((record) => ({ ...record })),
    closeAsync: async () => database.close(),
  };
}
