// Shops that a journey starts from, written by the app's own services on the real clock.
import { stepsFor } from '../../scripts/drive/steps';
import { saveShop } from '../../src/services/register/shop';
import { dayOf, shiftDay } from '../../src/utils/days';
import { openShop, SHOP_PROFILE } from '../support/shop';

/** Starts the app on a shop with Ali Raza in it, and whatever `fill(shop, ali)` adds. */
export async function startShop(user, fill = () => {}, language = 'en') {
  await user.start(async () => {
    const shop = await openShop();
    shop.clock.now = Date.now();
    await shop.write(saveShop, { ...SHOP_PROFILE, language });
    await fill(shop, await shop.customer());
    await shop.register.close();
  }, language);
  return stepsFor(user, language);
}

/** The dates of an order that was taken a month ago, and is due `days` from today. */
export function dueIn(days) {
  const today = dayOf(Date.now());
  return { orderDate: shiftDay(today, -30), deliveryDate: shiftDay(today, days) };
}

/** On the Dashboard, with one order for Rs 3,000, due today, and Rs 1,000 paid. */
export const shopWithOrder = (user, language) =>
  startShop(user, (shop, ali) => shop.order(ali, dueIn(0)), language);

/** On Ali Raza's page. */
export async function shopWithCustomer(user, fill, language) {
  const steps = await startShop(user, fill, language);
  await steps.openCustomer();
  return steps;
}
