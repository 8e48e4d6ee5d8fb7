// A made-up shop that uses every feature, and a walk through each of its screens and dialogs.
import fs from 'node:fs';
import { stepsFor } from '../scripts/drive/steps';
import { PHOTO_FOLDER } from '../src/rules/photos';
import { writeFile } from '../src/services/device/files';
import { moveOrder } from '../src/services/register/orderStatus';
import { saveShop } from '../src/services/register/shop';
import { showGarment } from '../src/utils/show';
import { openShop, SHOP_PROFILE, TODAY } from '../test/support/shop';

const USUAL = {
  en: { shop: 'Madina Tailors', name: 'Usman Butt', other: 'Nadia Butt', notes: 'White cotton' },
  ur: { shop: 'مدینہ ٹیلرز', name: 'عثمان بٹ', other: 'نادیہ بٹ', notes: 'سفید لٹھا، 4 میٹر' },
};

const LONG_NAMES = {
  en: 'Sahibzada Muhammad Abdul Rehman Khan Qureshi Naqshbandi Awan',
  ur: 'صاحبزادہ محمد عبدالرحمن خان قریشی نقشبندی اعوان گوجرانوالوی',
};

export const usualShop = (language) => ({ ...USUAL[language], language, price: 5400, quantity: 3 });

/** The longest names, one of them in the other script, and the largest figures. */
export const extremeShop = (language) => ({
  ...USUAL[language],
  language,
  shop: LONG_NAMES[language],
  name: LONG_NAMES[language],
  other: LONG_NAMES[language === 'ur' ? 'en' : 'ur'],
  price: 10_000_000,
  quantity: 99,
});

const PHOTO = '00000000-0000-4000-8000-000000000000.jpg';
const BODY = { length: '41½', shoulder: '18¼', sleeves: '23¾', neck: '15¼', waist: '36' };
const KAMEEZ = { garment: 'Shalwar kameez', styles: ['collar.band', 'hem.round', 'pockets.front'] };

async function writeShop({ shop: shopName, language, name, other, notes, price, quantity }) {
  const shop = await openShop();
  const on = (day) => (shop.clock.now = Date.parse(`${day}T09:00`));
  await writeFile(PHOTO_FOLDER, PHOTO, fs.readFileSync('scripts/sampleShop/swatch.jpg'));
  on('2026-12-01');
  await shop.write(saveShop, { ...SHOP_PROFILE, name: shopName, language });
  const first = await shop.customer({ name, bookNo: '417', photoUri: PHOTO });
  const second = await shop.customer({ name: other });
  await shop.measure(first, { ...BODY, chest: '39' }, KAMEEZ);
  await shop.deliver(await shop.order(second, { price, deliveryDate: '2026-12-01' }), 500);
  on('2026-12-20');
  await shop.measure(first, { ...BODY, chest: '40', hem: '24½', trouserLength: '39' }, KAMEEZ);
  const lines = [{ garment: KAMEEZ.garment, quantity, price, notes }, { garment: 'Waistcoat' }];
  const [suit] = await shop.slip(first, { lines });
  await shop.order(second, { price, quantity, deliveryDate: '2027-01-02' });
  for (const id of await shop.slip(first, { lines })) await shop.write(moveOrder, id, 'done');
  on(TODAY);
  await shop.pay(suit, 500);
  await shop.register.close();
}

export async function startTourShop(user, shop) {
  await user.page.clock.install({ time: new Date(`${TODAY}T10:00`) });
  await user.start(() => writeShop(shop));
}

/** Calls `look(name)` on every screen and dialog. */
export async function tour(user, shop, look) {
  const { t, back } = stepsFor(user, shop.language);
  const cancel = () => user.tap(t('common.cancel'));
  const kameez = showGarment(shop.language, KAMEEZ.garment);
  const startingWith = (words) => new RegExp(`^\\P{L}*${words}`, 'u');

  /** Taps a button, and looks once `text` shows. */
  async function visit(name, button, text) {
    await user.tap(button);
    await user.see(text);
    await look(name);
  }

  async function delivery() {
    await user.page.mouse.move(150, 400);
    await user.page.mouse.wheel(0, 2000);
    await visit('delivery', startingWith(`${t('moves.markDelivered')}.*#6`), t('payment.question'));
    await cancel();
  }

  async function order() {
    await user.see('#2');
    await look('dashboard');
    await user.open('#2');
    await user.see(t('timeline.paid'));
    await look('order');
    await visit('payment', t('payment.receive'), t('payment.question'));
    await cancel();
    await visit('new-date', t('order.newDate'), t('order.otherDay'));
    await cancel();
    await visit('message', t('message.title'), t('message.whatsApp'));
    await user.tap(t('common.close'));
    await visit('refund', t('payment.refund'), t('payment.afterRefund'));
    await cancel();
    await visit('delete', t('common.delete'), t('money.givenBack'));
    await cancel();
    await visit('cutting-slip', t('order.cuttingSlip'), t('order.sendAsText'));
    await back();
    await back();
  }

  async function customer() {
    await visit('customers', t('customers.title'), t('customer.numbered', { bookNo: 417 }));
    await user.open(shop.name);
    await user.see(t('customer.owes'));
    await look('customer');
    await visit('measurements', `${t('common.edit')}: ${kameez}`, t('measurements.next'));
    await visit('history', t('measurements.history'), t('measurements.bringBack'));
    await user.tap(t('common.close'));
    await back();
    await visit('order-again', t('order.again'), t('order.addGarment'));
    await back();
    await visit('customer-form', t('common.edit'), t('customer.bookNo'));
    await back();
    await back();
    await user.seeTyped(t('common.search'), '');
    await back();
  }

  async function lists() {
    await visit('orders', t('orders.title'), t('status.done'));
    await visit('new-order', t('order.new'), t('order.addGarment'));
    await back();
    await user.see(t('pdf.export'));
    await back();
    await visit('accounts', t('accounts.title'), t('accounts.todaysPayments'));
    await visit('month', startingWith(t('calendar.months.11')), t('money.received'));
    await back();
    await user.see(t('accounts.byMonth'));
    await back();
  }

  async function settings() {
    await visit('settings', t('settings.title'), t('settings.language'));
    const saved = user.page.waitForEvent('download');
    await visit('backed-up', t('backup.backUp'), t('backup.sentQuestion'));
    await user.tap(t('backup.notSent'));
    await user.pickFile(t('backup.restore'), await (await saved).path());
    await user.see(t('backup.onPhone'));
    await look('restore');
    await cancel();
    await visit('contact', t('contact.title'), t('contact.send'));
    await back();
    await visit('garments', t('settings.garmentTypes'), kameez);
    await visit('fields', `${t('garments.fields')}: ${kameez}`, t('garments.ownField'));
  }

  await startTourShop(user, shop);
  for (const part of [order, delivery, customer, lists, settings]) await part();
}
