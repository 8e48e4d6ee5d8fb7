import { centreOf } from '../scripts/drive/browserUser';
import { wordsIn } from '../scripts/drive/steps';
import { moveOrder } from '../src/services/register/orderStatus';
import { saveShop } from '../src/services/register/shop';
import { openShop as openServices, SHOP_PROFILE } from '../test/support/shop';

export const TODAY = '2027-01-06';

export const due = (count, deliveryDate, more) =>
  Array.from({ length: count }, () => ({ deliveryDate, ...more }));

async function writeShop(orders, profile) {
  const shop = await openServices();
  await shop.register.hold((sql) => sql.exec('PRAGMA synchronous = OFF'));
  await shop.write(saveShop, { ...SHOP_PROFILE, ...profile });
  for (const [index, { name = `Customer ${index + 1}`, doneOn, ...order }] of orders.entries()) {
    shop.clock.now = Date.parse('2026-12-20T10:00');
    const customerId = await shop.customer({ name, phone: '0301 2345678' });
    const id = await shop.order(customerId, {
      garment: 'Frock',
      orderDate: '2020-01-01',
      ...order,
    });
    shop.clock.now = doneOn && Date.parse(`${doneOn}T12:00`);
    if (doneOn) await shop.write(moveOrder, id, 'done');
  }
  await shop.register.transact(({ sql }) =>
    sql.run('UPDATE registerState SET notBackedUpSince = NULL'),
  );
  await shop.register.close();
}

/** Opens the Dashboard of a shop with these orders, numbered from 1, at a time in Karachi. */
export async function openShop(user, orders, { time = `${TODAY}T10:00`, ...profile } = {}) {
  await user.page.clock.install({ time: new Date(time) });
  await user.start(() => writeShop(orders, profile));
  await user
    .button(new RegExp(`^${wordsIn(profile.language ?? 'en')('dashboard.pending')}: `))
    .waitFor();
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
