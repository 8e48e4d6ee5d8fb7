import { asProblem, Problem } from '../rules/problems';
import { readJson, writeJson } from './device/jsonFiles';

// A file of its own, since the database may be what failed.
const FILE = ['device', 'errors.json'];
const KEPT_ERRORS = 5;
const KEPT_FRAMES = 4;

const SQLITE_PHRASE =
  /(?:CHECK|UNIQUE|NOT NULL|FOREIGN KEY) constraint failed|disk I\/O error|database is locked|no such (?:table|column)|unable to open database/;

let recent = [];

/** An error's message can quote what was typed, so only its kind and its place in the code are kept. */
function describe(error) {
  const { name = 'Error', message = '', stack = '' } = error instanceof Error ? error : {};
  const frames = stack
    .replace(message, '')
    .split('\n')
    .map((line) => line.match(/^\s*at (?:([\w.$<> ]+) \()?.*?([\w.-]+:\d+:\d+)\)?$/))
    .filter(Boolean)
    .map(([, caller, place]) => [caller, place].filter(Boolean).join(' ').slice(0, 100));
  return [name, message.match(SQLITE_PHRASE)?.[0], ...frames.slice(0, KEPT_FRAMES)].filter(Boolean);
}

/** Keeps an unexpected error, and returns the problem to show for it. */
export function noteFailure(error, code) {
  const problem = asProblem(error, code);
  if (!(error instanceof Problem)) {
    const entry = [`${new Date().toISOString()} ${problem.code}`, ...describe(error)].join('\n  ');
    recent = [...recent, entry].slice(-KEPT_ERRORS);
    writeJson(...FILE, recent).catch(() => {});
  }
  return problem;
}

/** The last few errors and crashes as text, oldest first. */
export const recentErrors = () => recent.join('\n');

export async function loadErrorLog() {
  recent = [...new Set([...((await readJson(...FILE)) ?? []), ...recent])].slice(-KEPT_ERRORS);
}
