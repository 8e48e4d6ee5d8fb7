import { test as base, expect } from '@playwright/test';
import { browserUser } from './user';

// Headless Chromium shows no print preview and has no WhatsApp, so these note what they were given.
function noteHandOvers() {
  window.print = () => (window.top.handedOver = document.body.textContent);
  window.open = (link) => (window.handedOver = link);
}

/** Every test also fails on an uncaught error, or on any request that leaves the app's origin. */
export const test = base.extend({
  async user({ page, context, baseURL }, use) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') faults.push(request.url());
    });
    await context.addInitScript(noteHandOvers);
    await use(browserUser(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
