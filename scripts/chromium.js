const fs = require('node:fs');
const path = require('node:path');

// The headless shell opens no window for each test, which halves their time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or a browser on PATH, or undefined for the one that Playwright installs. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
  ).find(fs.existsSync);

const launchOptions = () => ({ executablePath: findChromium() });

const PHONE = {
  viewport: { width: 360, height: 640 },
  isMobile: true,
  hasTouch: true,
  timezoneId: 'Asia/Karachi',
  locale: 'en-PK',
};

module.exports = { findChromium, launchOptions, PHONE };
