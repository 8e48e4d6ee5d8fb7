// Takes the pictures in docs/screenshots from the web build, on a made-up shop.
const { launchOptions, PHONE } = require('./chromium');

process.env.TZ = PHONE.timezoneId;
require('./node/loadApp');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { showGarment } = require('../src/utils/show');
const { browserUser } = require('./drive/browserUser');
const { stepsFor, wordsIn } = require('./drive/steps');
const { writeSampleBackup } = require('./sampleShop');
const { serve } = require('./serve');

const NOW = Date.parse('2027-01-06T16:20+05:00');
const SHOP = { customers: 120, orders: 400, pending: 30, seed: 3, now: NOW };
const TOAST_MS = 6000;

async function tour(page, language, backup) {
  const t = wordsIn(language);
  const user = browserUser(page);
  async function shoot(name) {
    await page.waitForTimeout(400);
    await page.screenshot({ path: `docs/screenshots/${name}-${language}.png` });
  }

  await user.restore(backup);
  await user.seeButton(t('order.new'));
  await page
    .getByRole('button', { name: t('moves.markDone') })
    .nth(1)
    .tap();
  const [orderNo] = (await page.getByRole('status').getByText(/#\d+/).first().innerText()).match(
    /#\d+/,
  );
  await shoot('dashboard');
  await page.clock.runFor(TOAST_MS);
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 3000);
  await page.waitForTimeout(300);
  await page.mouse.wheel(0, 3000);
  await shoot('week');
  await user.tap(t('orders.title'));
  await user.type(t('common.search'), orderNo);
  await page
    .getByRole('button', { name: new RegExp(`^${t('moves.reopen')}.*${orderNo}\\b`) })
    .waitFor();
  await user.open(orderNo);
  await user.see(t('timeline.done'));
  await shoot('order');
  await user.tap(t('common.back'));
  await user.see(t('pdf.export'));
  await user.tap(t('common.back'));
  await user.tap(t('accounts.title'));
  await shoot('accounts');
  await user.tap(t('common.back'));
  await user.tap(t('order.new'));
  await user.open(/03\d\d \d{7}/);
  await user.type(t('order.garment'), showGarment(language, 'Shalwar kameez'));
  await user.choose(showGarment(language, 'Shalwar kameez'));
  await stepsFor(user, language).chooseDay('tomorrow');
  await page.mouse.wheel(0, -3000);
  await shoot('form');
  await user.tap(t('measurements.add'));
  for (const key of '41½18¼23¾15¼40') await user.tap(key);
  await shoot('measurements');
}

async function main() {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'screenshots-'));
  const server = await serve('dist/web');
  const browser = await chromium.launch(launchOptions());
  for (const language of ['en', 'ur']) {
    const out = path.join(scratch, `${language}.db`);
    await writeSampleBackup({ ...SHOP, language, urduPercent: language === 'ur' ? 100 : 0, out });
    const viewport = { width: 360, height: 720 };
    const page = await browser.newPage({ ...PHONE, viewport, deviceScaleFactor: 1.5 });
    await page.clock.install({ time: NOW });
    await page.goto(server.url);
    await tour(page, language, out);
  }
  await browser.close();
  server.close();
  fs.rmSync(scratch, { recursive: true });
}

main();
