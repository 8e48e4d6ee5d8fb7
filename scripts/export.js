// Builds the app for the given platforms into dist/, with no network and no SDK.
const { execFileSync } = require('node:child_process');
const { makeInstallable } = require('./installable');

function exportApp(platform, { project = '.', out = `dist/${platform}`, env } = {}) {
  const options = ['--platform', platform, '--output-dir', out];
  // Hermes' compiler is not shipped for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: project,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

async function exportWeb({ out = 'dist/web', env } = {}) {
  exportApp('web', { out, env });
  await makeInstallable(out);
}

module.exports = { exportApp, exportWeb };

if (require.main === module) {
  for (const platform of process.argv.slice(2)) {
    if (platform === 'web') exportWeb();
    else exportApp(platform);
  }
}
