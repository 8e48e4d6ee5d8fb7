import fs from 'node:fs';
import { sqliteProbe } from '../../scripts/node/expoSqlite';
import { phoneStorage } from '../../scripts/node/phoneStorage';

// Hermes has none, so plurals must come out right without it.
delete Intl.PluralRules;

const roots = [];

/** Gives the app an empty phone. Every test starts with one. */
export const newPhone = () => roots.push(phoneStorage.use());

beforeEach(() => {
  sqliteProbe.onStatement = null;
  newPhone();
});

afterAll(() => roots.forEach((root) => fs.rmSync(root, { recursive: true, force: true })));
