// The part of expo-sqlite that the app uses, on real SQLite through better-sqlite3.
const path = require('node:path');
const { fileURLToPath } = require('node:url');
const Database = require('better-sqlite3');
const { phoneStorage } = require('./phoneStorage');

/** Tests set `onStatement` to watch statements, or to fail one by throwing. */
const sqliteProbe = { onStatement: null };

const unprefixed = (parameters = {}) =>
  Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name.slice(1), value ?? null]),
  );

async function openDatabaseAsync(name, options, directory) {
  const folder = directory ? fileURLToPath(directory) : phoneStorage.path('documents');
  const database = new Database(name === ':memory:' ? name : path.join(folder, name));
  // As on a phone, and unlike better-sqlite3's own default.
  database.pragma('foreign_keys = OFF');
  // expo-sqlite does not turn on SQLite's defensive mode either.
  database.unsafeMode();

  async function prepareAsync(source) {
    const statement = database.prepare(source);
    return {
      async executeAsync(parameters) {
        const values = unprefixed(parameters);
        sqliteProbe.onStatement?.(source, values, database);
        if (!statement.reader) return { lastInsertRowId: statement.run(values).lastInsertRowid };
        const rows = statement.all(values);
        return { getAllAsync: async () => rows };
      },
      async finalizeAsync() {},
    };
  }

  return {
    database,
    prepareAsync,
    async execAsync(source) {
      sqliteProbe.onStatement?.(source, {}, database);
      database.exec(source);
    },
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
}

async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  sqliteProbe.onStatement?.('-- copy the whole database', {}, destDatabase.database);
  // In one step, as expo-sqlite does it.
  await sourceDatabase.database.backup(destDatabase.database.name, { progress: () => 2 ** 31 - 1 });
}

module.exports = { backupDatabaseAsync, openDatabaseAsync, sqliteProbe };

Object.defineProperty(module.exports, 'defaultDatabaseDirectory', {
  get: () => phoneStorage.path('documents'),
});
