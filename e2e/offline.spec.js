import fs from 'node:fs';
import { writeServiceWorker } from '../scripts/installable';
import { serve } from '../scripts/serve';
import { shopWithOrder, startShop } from '../test/journeys/shops';
import { expect, test as base } from './fixtures';
import { BUILD } from './site';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A server of the test's own, which it can stop or give a new version. */
  async site({ browserName }, use, info) {
    const folder = info.outputPath(browserName);
    fs.cpSync(BUILD, folder, { recursive: true });
    const server = await serve(folder);
    await use({ ...server, folder });
    server.close();
  },
  baseURL: ({ site }, use) => use(site.url),
});

const isStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the installed app starts with no network and no server, and takes an order', async ({
  user,
  page,
  site,
}) => {
  const steps = await startShop(user);
  await isStored(page);
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  site.close();
  await page.context().setOffline(true);
  await page.reload();
  await steps.openCustomer();
  await steps.takeOrder();
  expect(await user.printed('Receipt')).toContain('Rs 2,000');
});

test('a new version leaves the open page alone, and takes over at the next start with the data', async ({
  user,
  page,
  site,
}) => {
  const steps = await shopWithOrder(user);
  await isStored(page);
  const index = `${site.folder}/index.html`;
  fs.writeFileSync(index, fs.readFileSync(index, 'utf8').replace('<body>', '<body data-new>'));
  await writeServiceWorker(site.folder);
  await page.reload();
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await user.tap('Mark done: #1 Ali Raza');
  await steps.seeCounts(1, 0, 1);
  await expect(page.locator('[data-new]')).toHaveCount(0);
  await page.reload();
  await expect(page.locator('[data-new]')).toHaveCount(1);
  await steps.seeCounts(1, 0, 1);
});
