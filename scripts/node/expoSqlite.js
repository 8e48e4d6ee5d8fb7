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
  const prepared = new Map();

  const statement = (method) => async (source, parameters) => {
    const values = unprefixed(parameters);
    sqliteProbe.onStatement?.(source, values, database);
    if (method === 'exec') return void database.exec(source);
    if (source.startsWith('PRAGMA') || !prepared.has(source))
      prepared.set(source, database.prepare(source));
    return prepared.get(source)[method](values) ?? null;
  };

  return {
    database,
    execAsync: statement('exec'),
    runAsync: statement('run'),
    getAllAsync: statement('all'),
    getFirstAsync: statement('get'),
    closeAsync: async () => void database.close(),
  };
}

async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  sqliteProbe.onStatement?.('-- copy the whole database', {}, destDatabase.database);
  await sourceDatabase.database.backup(destDatabase.database.name);
}

module.exports = { backupDatabaseAsync, openDatabaseAsync, sqliteProbe };
