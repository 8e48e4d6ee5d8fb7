const { PORT } = require('./e2e/site');
const { launchOptions, PHONE } = require('./scripts/chromium');

// The tests make their shops with the app's own services, in the browser's time zone.
process.env.TZ = PHONE.timezoneId;
require('./scripts/node/standIns');

module.exports = {
  testDir: 'e2e',
  fullyParallel: true,
  workers: require('node:os').availableParallelism(),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: launchOptions(),
    // Only the tests of starting offline wait for the app's files to be stored.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'node e2e/site.js', port: PORT },
};
