// Drives the web build with the same steps that test/phone/user.js gives the phone's code path.
import { expect } from '@playwright/test';
import { DIRECTION_MARKS, exactly } from './steps';

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

export function browserUser(page) {
  // A dialog covers the screen, and comes after it in the page.
  const control = (role, name) => page.getByRole(role, { name: exactly(name) }).last();
  const text = (words) => page.getByText(exactly(words)).filter({ visible: true });
  const input = (label) =>
    page
      .locator('input, textarea')
      .and(page.getByLabel(label, { exact: true }))
      .filter({ visible: true })
      .last();
  const tap = (name) => control('button', name).tap();

  async function pickFile(button, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
    await chooser.setFiles(file);
  }

  /** Taps a button, and resolves to what the page then handed to the browser. */
  async function handedOver(button) {
    await page.evaluate(() => delete window.handedOver);
    await tap(button);
    return (await page.waitForFunction(() => window.handedOver)).jsonValue();
  }

  return {
    page,
    text,
    tap,
    pickFile,
    button: (name) => control('button', name),
    choose: (name) => control('radio', name).tap(),
    tick: (name) => control('checkbox', name).tap(),
    open: (words) => text(words).first().tap(),
    type: (label, value) => input(label).fill(value),
    pickDate: (label, day) => input(label).fill(day),
    see: (words) => expect(text(words).first()).toBeVisible(),
    notSee: (words) => expect(text(words)).toHaveCount(0),
    seeButton: (name) => expect(control('button', name)).toBeVisible(),
    seeLabel: (label) => expect(control('group', label)).toBeVisible(),
    seeTyped: (label, value) => expect(input(label)).toHaveValue(exactly(value)),
    linkFrom: handedOver,
    printed: async (button) => (await handedOver(button)).replace(DIRECTION_MARKS, ''),
    sharedText: handedOver,

    async seeDirection(direction) {
      await expect(page.locator('html')).toHaveAttribute('dir', direction);
      const settingsOrBack = page.getByRole('button').first();
      const isBack = /^(Back|واپس)$/.test(await settingsOrBack.getAttribute('aria-label'));
      expect((await settingsOrBack.boundingBox()).x < 100).toBe(isBack === (direction === 'ltr'));
    },
    async goOffline() {
      await page.getByRole('button').first().waitFor();
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),
    async restart() {
      await page.waitForTimeout(400);
      await page.reload();
    },
    async takePhoto() {
      const picture = await page.evaluate(() =>
        Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 }).toDataURL(),
      );
      await pickFile('Take photo', {
        name: 'camera.png',
        mimeType: 'image/png',
        buffer: Buffer.from(picture.split(',')[1], 'base64'),
      });
      await expect(control('button', 'Remove photo')).toBeVisible();
    },
    /** Opens a thumbnail full size, checks the photo, and closes it. */
    async seePhoto({ width, height }) {
      await tap('Open photo');
      const photo = page.getByRole('img', { name: 'Photo' }).last();
      await expect
        .poll(() => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
        .toEqual([width, height]);
      await tap('Close');
    },
    /** Picks a backup, waits for its check, and confirms. */
    async restore(file, wait = { timeout: 60_000 }) {
      await pickFile('Restore', file);
      await text('Restore this data?').waitFor(wait);
      await tap('Restore');
    },
    async backUp() {
      const [download] = await Promise.all([page.waitForEvent('download'), tap('Back up')]);
      expect(download.suggestedFilename()).toMatch(/^tailor-register-\d{4}-\d\d-\d\d\.db$/);
      return download.path();
    },
  };
}
