import { stepsFor, wordsIn } from '../scripts/drive/steps';
import { expect, test } from './fixtures';
import { due, openShop, scrollBy, TODAY } from './shops';

const EID_WEEK = [
  ...due(60, TODAY),
  ...due(300, '2027-01-02'),
  ...due(8, TODAY, { doneOn: '2027-01-04' }),
];

const numbersOf = (page, action) =>
  page
    .getByRole('button', { name: action })
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((button) => Number(button.ariaLabel.match(/#(\d+)/)[1])),
    );

test('the lists, the progress and the week say where the work stands', async ({ user, page }) => {
  await openShop(user, [
    ...due(1, '2027-01-05'),
    ...due(1, '2027-01-02'),
    ...due(1, TODAY, { quantity: 2 }),
    ...due(1, TODAY, { doneOn: '2027-01-04' }),
    ...due(2, '2027-01-08', { quantity: 2 }),
  ]);
  for (const text of [
    'Wednesday 6 January',
    '1 of 2 done',
    '2 × Frock',
    '1 day late',
    '4 days late',
    '2 days',
    'Rs 2,000 to collect',
  ])
    await user.see(text);
  expect(await numbersOf(page, 'Mark done')).toEqual([3, 2, 1]);

  for (const [button, numbers] of [
    ['Pending: 5', [2, 1, 3, 5, 6]],
    ['Completed: 1', [4]],
    ['Friday 8 January: 4 pieces', [5, 6]],
  ]) {
    if (button.startsWith('Friday')) await scrollBy(page, 900);
    await user.tap(button);
    await user.seeButton('Export PDF');
    await expect.poll(() => numbersOf(page, /: #/)).toEqual(numbers);
    await user.tap('Back');
  }
});

for (const language of ['en', 'ur']) {
  test(`Eid week: the first screen shows counts, due orders and that some are late (${language})`, async ({
    user,
  }) => {
    const t = wordsIn(language);
    await openShop(user, EID_WEEK, { language });
    const buttons = [
      `${t('dashboard.pending')}: 360`,
      ...[1, 2, 3].map((n) => `${t('moves.markDone')}: #${n} Customer ${n}`),
      t('order.new'),
      t('settings.title'),
    ];
    for (const name of buttons) await expect(user.button(name)).toBeInViewport({ ratio: 1 });
    await expect(user.text(t('dashboard.overdueAlert', { count: 300 }))).toBeInViewport({
      ratio: 1,
    });
    await user.open(t('dashboard.overdueAlert', { count: 300 }));
    await expect(user.button(`${t('moves.markDone')}: #61 Customer 61`)).toBeInViewport();
  });
}

test('Eid week: no section buries another, and every order is reached in a virtualized list', async ({
  user,
  page,
}) => {
  await openShop(user, EID_WEEK);
  await scrollBy(page, 1400);
  await user.see('Next 7 days');
  await scrollBy(page, -1400);
  const seen = new Set();
  const more = page.getByRole('button', { name: /^Show \d+ more/ });
  const isOnScreen = (button) =>
    button.getBoundingClientRect().top > 0 && button.getBoundingClientRect().top < 640;
  for (let scrolls = 0; scrolls < 100 && seen.size < EID_WEEK.length; scrolls += 1) {
    for (const button of await more.elementHandles())
      if (await button.evaluate(isOnScreen)) await button.tap();
    await page.waitForTimeout(150);
    const shown = await numbersOf(page, /: #/);
    expect(shown.length).toBeLessThan(40);
    shown.forEach((number) => seen.add(number));
    await scrollBy(page, 450);
  }
  expect(seen.size).toBe(EID_WEEK.length);
});

test("at midnight today's orders become overdue, and tomorrow's come due", async ({
  user,
  page,
}) => {
  await openShop(user, [...due(1, TODAY), ...due(1, '2027-01-07')], { time: `${TODAY}T23:59:00` });
  await user.seeButton('Mark done: #1 Customer 1');
  await user.notSee('Overdue');
  await page.clock.fastForward('02:00');
  await user.see('Thursday 7 January');
  await user.see('1 day late');
  expect(await numbersOf(page, 'Mark done')).toEqual([2, 1]);
});

test('at 02:00 in Karachi it is already today, for the list and for a new order', async ({
  user,
}) => {
  await openShop(user, due(1, TODAY), { time: `${TODAY}T02:00` });
  await user.see('0 of 1 done');
  await user.tap('New order');
  await user.seeTyped('Order date', TODAY);
});

test('a change of clock is followed, also while another screen is open', async ({ user, page }) => {
  await openShop(user, due(1, TODAY));
  await user.tap('Settings');
  await page.clock.setSystemTime(new Date('2027-01-09T09:00+05:00'));
  await user.tap('Back');
  await user.see('3 days late');
});

test.describe('away from Karachi', () => {
  // Chromium takes one override at a time, and this test sets its own.
  test.use({ timezoneId: '' });

  test('a change of time zone is followed', async ({ user, page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Karachi' });
    await openShop(user, due(1, TODAY), { time: `${TODAY}T02:00` });
    await user.see('Wednesday 6 January');
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await user.see('Tuesday 5 January');
    await user.see('Nothing is due today');
  });
});

test('coming back keeps the scroll position, with no flash of zeros', async ({ user, page }) => {
  await openShop(user, EID_WEEK);
  await scrollBy(page, 520);
  const row = user.button('Mark done: #63 Customer 63');
  const before = await row.boundingBox();
  await page.evaluate(() => {
    const note = () => (window.flashed ||= !document.querySelector('[aria-label$="Customer 63"]'));
    new MutationObserver(note).observe(document.body, {
      childList: true,
      subtree: true,
      attributes: true,
    });
  });
  await user.open('Customer 63');
  await user.tap('Receive payment');
  await user.type('Amount received', '250');
  await user.tap('Receive payment');
  await user.see('Payment received');
  await user.tap('Back');
  await user.see('Rs 1,750');
  expect(await row.boundingBox()).toEqual(before);
  expect(await page.evaluate(() => window.flashed)).toBe(false);
});

test('a week of work without a backup brings a button into the band, which a backup clears', async ({
  user,
  page,
}) => {
  const reminder = 'No backup of recent work';
  await openShop(user, due(1, TODAY));
  await user.tap('Mark done: #1 Customer 1');
  await stepsFor(user).seeCounts(1, 0, 1);
  await page.clock.setSystemTime(new Date('2027-01-12T10:00+05:00'));
  await user.see('6 days');
  await expect(user.button(reminder)).toHaveCount(0);
  await page.clock.setSystemTime(new Date('2027-01-13T10:00+05:00'));
  await user.tap(reminder);
  await user.backUp();
  await user.tap('Yes, it is sent');
  await user.tap('Back');
  await user.see('7 days');
  await expect(user.button(reminder)).toHaveCount(0);
});
