import { centreOf } from '../scripts/drive/browserUser';
import { stepsFor } from '../scripts/drive/steps';
import { expect, test } from './fixtures';
import { doubleTap, due, openShop, TODAY } from './shops';

const timeline = (page) => page.getByRole('listitem');

for (const gapMs of [0, 150, 400]) {
  test(`a double tap ${gapMs} ms apart on the Dashboard marks one order, once`, async ({
    user,
    page,
  }) => {
    await openShop(user, due(4, TODAY));
    await doubleTap(user, 'Mark done: #1 Customer 1', gapMs);
    await user.seeButton('Mark delivered: #1 Customer 1');
    await stepsFor(user).seeCounts(4, 3, 1);
    await user.open('#1');
    await expect(timeline(page)).toHaveText([/Placed/, /Marked done/, /Waiting for pickup/]);
  });
}

test('a double tap on the lowest row does not reach Undo', async ({ user }) => {
  await openShop(user, due(5, TODAY));
  await doubleTap(user, 'Mark done: #5 Customer 5');
  await user.seeButton('Undo');
  await user.page.waitForTimeout(1200);
  await stepsFor(user).seeCounts(5, 4, 1);
});

test('quick taps on five rows mark all five', async ({ user, page }) => {
  await openShop(user, due(8, TODAY));
  const numbers = [1, 2, 3, 4, 5];
  const spots = await Promise.all(
    numbers.map((n) => centreOf(user.button(`Mark done: #${n} Customer ${n}`))),
  );
  for (const spot of spots) {
    await page.touchscreen.tap(...spot);
    await page.waitForTimeout(200);
  }
  await stepsFor(user).seeCounts(8, 3, 5);
  for (const n of [6, 7, 8]) await user.seeButton(`Mark done: #${n} Customer ${n}`);
});

test('a double tap in the Orders list does not toggle back, and a later tap does', async ({
  user,
  page,
}) => {
  await openShop(user, due(2, TODAY));
  await user.tap('Orders');
  await doubleTap(user, 'Mark done: #1 Customer 1');
  await page.waitForTimeout(1200);
  await user.tap('Reopen: #1 Customer 1');
  await user.open('#1');
  await expect(timeline(page)).toHaveText([
    /Placed/,
    /Marked done/,
    /Reopened/,
    /Waiting to be stitched, due today/,
  ]);
});

test("a double tap on the order's page does not reach the button that takes its place", async ({
  user,
  page,
}) => {
  await openShop(user, due(1, '2027-01-04'));
  await user.open('#1');
  await doubleTap(user, 'Mark done', 300);
  await expect(timeline(page)).toHaveText([
    /Placed/,
    /Marked done.*6 Jan, 10:0\d am.*2 days late/,
    /Waiting for pickup/,
  ]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on Mark delivered only asks', async ({ user, page }) => {
  await openShop(user, due(2, '2027-01-08', { doneOn: TODAY, advance: 3000 }));
  await doubleTap(user, 'Mark delivered: #1 Customer 1');
  await user.see('It is fully paid.');
  await user.tap('Cancel');
  await user.open('#1');
  await expect(timeline(page)).toHaveText([/Placed/, /2 days early/, /Waiting for pickup/]);
});

test('a double tap on Save saves once, and does not mark the new order done', async ({
  user,
  page,
}) => {
  const steps = stepsFor(user);
  await openShop(user, due(1, '2027-02-01'));
  await user.tap('New order');
  await user.open('Customer 1');
  await steps.fillOrder();
  await doubleTap(user, 'Save', 250);
  await expect(timeline(page)).toHaveCount(2);
  await steps.back();
  await steps.seeCounts(1, 2, 0);
});

test('Undo is announced, and is offered for about six seconds', async ({ user, page }) => {
  await openShop(user, due(1, TODAY));
  await user.tap('Mark done: #1 Customer 1');
  await expect(page.getByRole('status')).toContainText('#1 Customer 1 is done');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  await user.seeButton('Undo');
  await page.clock.runFor(3100);
  await user.notSee('Undo');
});

test('marking done gives one haptic tick', async ({ user, page }) => {
  await openShop(user, due(1, TODAY));
  await page.evaluate(() => {
    window.ticks = 0;
    navigator.vibrate = () => (window.ticks += 1);
  });
  await doubleTap(user, 'Mark done: #1 Customer 1');
  await user.seeButton('Mark delivered: #1 Customer 1');
  expect(await page.evaluate(() => window.ticks)).toBe(1);
});

test('with storage full the row stays pending and says so, and works once there is room', async ({
  user,
  page,
  context,
  baseURL,
}) => {
  const steps = stepsFor(user);
  const browser = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  await openShop(user, due(1, TODAY));
  await setQuota(1);
  await user.tap('Mark done: #1 Customer 1');
  await user.see(steps.t('problems.storageFull'));
  await steps.seeCounts(1, 1, 0);

  await setQuota(undefined);
  await user.tap('Mark done: #1 Customer 1');
  await steps.seeCounts(1, 0, 1);
  await page.reload();
  await user.open('#1');
  await expect(timeline(page)).toHaveText([/Placed/, /Marked done/, /Waiting for pickup/]);
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the tick is ${isAnimated ? '' : 'not '}animated with reduced motion at ${reducedMotion}`, async ({
    user,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openShop(user, due(1, TODAY));
    await page.evaluate(() => {
      window.scales = new Set();
      const note = (changes) =>
        changes.forEach(
          ({ target }) =>
            target.style.transform.startsWith('scale') && window.scales.add(target.style.transform),
        );
      new MutationObserver(note).observe(document.body, {
        subtree: true,
        attributeFilter: ['style'],
      });
    });
    await user.tap('Mark done: #1 Customer 1');
    await user.seeButton('Mark delivered: #1 Customer 1');
    expect(await page.evaluate(() => window.scales.size > 1)).toBe(isAnimated);
  });
}
