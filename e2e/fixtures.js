import { expect, test as base } from '@playwright/test';
import fs from 'node:fs';
import { placeFiles, registerHeader } from '../scripts/drive/browserStorage';
import { browserUser } from '../scripts/drive/browserUser';
import { phoneStorage } from '../scripts/node/phoneStorage';
import { PORT } from './site';

// Headless Chromium shows no print preview and has no WhatsApp, so these note what they were given.
function noteHandOvers() {
  window.print = () => (window.top.handedOver = document.body.textContent);
  navigator.clipboard.writeText = async (text) => (window.handedOver = text);
  window.open = (link) => (window.handedOver = link);
}

/** Every test also fails on an uncaught error, or on any request that leaves the app's origin. */
export const test = base.extend({
  header: [
    async ({ browser }, use) => {
      const page = await browser.newPage({ baseURL: `http://localhost:${PORT}` });
      const header = await registerHeader(page);
      await page.close();
      await use(header);
    },
    { scope: 'worker' },
  ],

  async user({ page, context, baseURL, header }, use) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') faults.push(request.url());
    });
    await context.addInitScript(noteHandOvers);
    const root = phoneStorage.use();
    /** Starts the app, with whatever `prepare` has put on the stand-in phone. */
    async function start(prepare) {
      await prepare?.();
      if (prepare) await placeFiles(page, header, phoneStorage.path('documents'));
      await page.goto('/');
    }
    await use({ ...browserUser(page), start });
    fs.rmSync(root, { recursive: true });
    expect(faults).toEqual([]);
  },
});

export { expect };
