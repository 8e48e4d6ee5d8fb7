// Builds the app for the given platforms into dist/, with no network and no SDK.
const { spawnSync } = require('node:child_process');

for (const platform of process.argv.slice(2)) {
  // Metro's cache would otherwise keep the EXPO_PUBLIC_ settings of an earlier build.
  const options = ['--platform', platform, '--output-dir', `dist/${platform}`, '--clear'];
  // Hermes' compiler is not shipped for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...options],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
