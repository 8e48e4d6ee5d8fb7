import { execFileSync } from 'node:child_process';
import { test } from './fixtures';
import { centreOf } from './user';

export const TODAY = '2027-01-06';

export const due = (count, deliveryDate, more) =>
  Array.from({ length: count }, () => ({ deliveryDate, ...more }));

/** Opens the Dashboard of a shop with these orders, numbered from 1, at a time in Karachi. */
export async function openShop(user, orders, { time = `${TODAY}T10:00`, ...shop } = {}) {
  const out = test.info().outputPath('shop.db');
  execFileSync(process.execPath, ['e2e/writeShop.js'], {
    input: JSON.stringify({ out, shop, orders }),
    env: { ...process.env, TZ: 'Asia/Karachi' },
  });
  await user.page.clock.install({ time: new Date(`${time}+05:00`) });
  await user.page.goto('/');
  await user.restore(out);
  await user.button(/^(New order|نیا آرڈر)$/).waitFor({ timeout: 60_000 });
  // Starts as every day does, without the toast that a restore ends with.
  await user.page.reload();
  await user.button(/^(Pending|زیرِ التوا): /).waitFor();
}

/** Two real touches at one place on the screen, whatever is there by the second. */
export async function doubleTap(user, name, gapMs = 150) {
  await user.button(name).tap({ trial: true });
  const spot = await centreOf(user.button(name));
  await user.page.touchscreen.tap(...spot);
  await user.page.waitForTimeout(gapMs);
  await user.page.touchscreen.tap(...spot);
}

export async function scrollBy(page, distance) {
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(150);
}
