import { browserUser } from '../scripts/drive/browserUser';
import { stepsFor } from '../scripts/drive/steps';
import { dumpRegister } from '../scripts/faults/audit';
import { restoreFrom } from '../scripts/node/restoreFrom';
import { openRegister } from '../src/services/upgrade';
import { messagesIn } from '../support-server/inbox';
import { startShop } from '../test/journeys/shops';
import { expect, test } from './fixtures';
import { due, openShop, scrollBy, TODAY } from './shops';
import { INBOX } from './site';

test('a second tab says why it cannot open, and works once the first is closed', async ({
  user,
  page,
  context,
}) => {
  await openShop(user, due(1, TODAY));
  const second = browserUser(await context.newPage());
  await second.page.goto('/');
  await second.see(/open in another tab/);
  await page.close();
  await second.tap(/^Retry/);
  await stepsFor(second).seeCounts(1, 1, 0);
});

test('the browser is asked to keep the data', async ({ user, page }) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.askedToPersist = true)),
  );
  await page.goto('/');
  await user.seeButton('Save');
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("a browser's backup, photo included, passes the phone's checks and restores there", async ({
  user,
}) => {
  const steps = stepsFor(user);
  await steps.setUpShop('مدینہ ٹیلرز');
  await user.tap('New customer');
  await steps.fillCustomer("علی 🧵 O'Neil");
  await user.takePhoto();
  await steps.save();
  await steps.takeOrder();
  await steps.back();
  await steps.back();
  await user.tap('Settings');
  const onPhone = await openRegister();
  await restoreFrom(onPhone, await user.backUp());
  const restored = await onPhone.query(dumpRegister);
  expect(restored).toMatchObject({
    shop: [{ name: 'مدینہ ٹیلرز' }],
    customer: [{ name: "علی 🧵 O'Neil" }],
    orders: [{ totalPrice: 3000 }],
  });
  expect(restored.photos[restored.customer[0].photoUri]).toMatch(/^[0-9a-f]{64}$/);
});

test('long lists page to their end, sort both ways, and export in full', async ({ user, page }) => {
  await openShop(user, [...due(99, '2027-02-01'), ...due(1, '2027-02-02')]);
  await user.tap('Pending: 100');
  await user.see('Customer 1');
  expect(await user.printed('Export PDF')).toMatch(
    /Customer 100.*Total of all 100 orders, in rupees\s*300,000/s,
  );
  await expect(async () => {
    await scrollBy(page, 3000);
    await expect(user.text('Customer 100')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await user.tap('Sort: earliest delivery first');
  await expect(user.text('Customer 99')).toBeInViewport();
  await user.type('Search', '#42');
  await expect(page.getByRole('button', { name: 'Mark done' })).toHaveCount(1);
  await user.see('Customer 42');
});

test('an export past the limit asks for dates', async ({ user }) => {
  await openShop(user, [...due(4999, '2026-06-01'), ...due(2, TODAY)]);
  await user.tap('Orders');
  await user.tap('Export PDF');
  await user.see(/^One PDF holds up to 5,000 orders/);
  await user.pickDate('From', '2027-01-01');
  expect(await user.printed('Export PDF')).toContain('Total of all 2 orders');
});

test('each page of a PDF is one A4 sheet, with the longest names in both scripts', async ({
  user,
  page,
  context,
}) => {
  const names = [
    'Ali Raza',
    'WM'.repeat(30),
    'صاحبزادہ محمد عبدالرحمن خان قریشی نقشبندی اعوان',
    'Muhammad Abdul Rehman',
  ];
  await openShop(
    user,
    Array.from({ length: 200 }, (_, index) => ({
      deliveryDate: TODAY,
      name: names[index % 4],
      price: 10_000_000,
    })),
    { language: 'ur' },
  );
  await user.tap('آرڈر');
  await user.printed('پی ڈی ایف بنائیں');
  const sheet = await context.newPage();
  await sheet.goto('/metadata.json');
  await sheet.setContent(await page.locator('#print-frame').getAttribute('srcdoc'), {
    waitUntil: 'networkidle',
  });
  const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(await sheet.locator('section').count());
  expect(pdf).toMatch(/MediaBox \[0 0 59[45]\.?\d* 84[12]/);
  expect(pdf).toContain('NotoNastaliqUrdu');
});

test('a message that is redirected to an ordinary page is not called sent, and goes by itself later', async ({
  user,
  page,
  baseURL,
}) => {
  await openShop(user, due(1, TODAY));
  await page.route(
    '**/support',
    (route) =>
      route.fulfill({
        status: 301,
        headers: { location: `${baseURL}/metadata.json`, 'cache-control': 'no-store' },
      }),
    { times: 1 },
  );
  await user.tap('Settings');
  await user.tap('Contact us');
  await user.type('Message', 'Redirected');
  await Promise.all([page.waitForResponse('**/metadata.json'), user.tap('Send')]);
  await user.seeButton('Send again');
  await user.see('Queued');
  await expect(async () => {
    await page.clock.fastForward(31_000);
    await expect(user.text('Sent')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(messagesIn(INBOX).map(({ body }) => body)).toContain('Redirected');
});

test('rows draw thumbnails, and let go of their addresses', async ({ user, page }) => {
  await page.addInitScript(() => {
    window.addresses = new Set();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => [...window.addresses.add(createObjectURL(blob))].at(-1);
    URL.revokeObjectURL = (address) => window.addresses.delete(address) && revokeObjectURL(address);
  });
  await startShop(user);
  await user.tap('New customer');
  await stepsFor(user).fillCustomer('Sana');
  await user.takePhoto();
  await user.tap('Save');
  await expect
    .poll(() => page.getByRole('img', { name: 'Photo' }).evaluate((image) => image.naturalWidth))
    .toBe(192);
  await user.tap('Back');
  await expect.poll(() => page.evaluate(() => window.addresses.size)).toBe(0);
});
