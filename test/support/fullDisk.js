import { sqliteProbe } from '../../scripts/node/expoSqlite';

const FULL = 'database or disk is full';

/** Fails every statement that `matches` until the returned function is called. */
export function failStatements(matches, message = FULL) {
  sqliteProbe.onStatement = (source) => {
    if (matches(source)) throw new Error(message);
  };
  return () => (sqliteProbe.onStatement = null);
}

/**
 * Runs `action` with its first statement failing, then its second, and so on until it succeeds.
 * Calls `afterFailure` each time, and resolves to the number of failures.
 */
export async function failEachStatement(action, afterFailure) {
  const warnings = jest.spyOn(console, 'warn').mockImplementation(() => {});
  for (let failures = 0; ; failures += 1) {
    let count = 0;
    const stop = failStatements(() => count++ === failures);
    const error = await action().then(
      () => null,
      (thrown) => thrown,
    );
    stop();
    if (!error) {
      warnings.mockRestore();
      return failures;
    }
    expect(error.message).toBe(FULL);
    await afterFailure();
  }
}
