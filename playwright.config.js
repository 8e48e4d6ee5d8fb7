const { launchOptions, PHONE } = require('./scripts/chromium');

const PORT = 8391;

module.exports = {
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'node scripts/serve.js', port: PORT, env: { PORT } },
};
