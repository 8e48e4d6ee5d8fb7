// More of a tailor's day. Each journey runs in the browser and on the phone's code path.
import { stepsFor } from '../../scripts/drive/steps';
import { dueIn, shopWithCustomer, shopWithOrder, startShop } from './shops';

const AWKWARD_NAME = '<b>Ali</b> & "Sons" {{shop}} $t(common.save) $& O\'Neil; --';

const wholeOrder = (language) => async (user) => {
  const { t, rupees, ...steps } = await shopWithOrder(user, language);
  const named = (action) => `${t(`moves.${action}`)}: #1 Ali Raza`;
  await user.see('Madina Tailors');
  await user.seeDirection(language === 'ur' ? 'rtl' : 'ltr');
  await user.tap(named('markDone'));
  await user.see(t('moves.done', { order: '#1 Ali Raza' }));
  await user.tap(t('moves.undo'));
  await steps.seeCounts(1, 1, 0);
  await user.tap(named('markDone'));
  await user.see(t('dashboard.allDone.title'));
  await user.see(t('dashboard.toCollect', { amount: rupees('2,000') }));

  await user.tap(named('markDelivered'));
  await user.tap(t('moves.markDelivered'));
  await user.see(t('problems.chooseOne'));
  await user.choose(t('payment.shares.part'));
  await user.type(t('payment.amount'), '2001');
  await user.tap(t('moves.markDelivered'));
  await user.see(t('problems.paymentOverBalance'));
  await user.type(t('payment.amount'), '۱۵۰۰');
  await user.tap(t('moves.markDelivered'));
  await user.notSee(t('dashboard.ready'));

  await user.restart();
  await user.tap(`${t('dashboard.completed')}: 1`);
  await user.see(rupees('500'));
  await user.open('#1');
  await user.see(t('timeline.reopened'));
  await user.seeLabel(`${t('money.received')}: ${rupees('2,500')}`);
  await user.see(t('timeline.awaitingPayment', { amount: rupees('500') }));
  await user.tap(t('payment.receive'));
  await user.choose(t('payment.shares.all'));
  await user.tap(t('payment.receive'));
  await user.see(t('timeline.closed'));

  await user.tap(t('common.edit'));
  await user.choose(t('status.pending'));
  await steps.save();
  await user.tap(t('questions.wasReceived.yes'));
  await user.see(
    t('timeline.changedFrom', {
      label: t('order.status'),
      before: t('status.delivered'),
      after: t('status.pending'),
    }),
  );
  await user.seeButton(t('moves.markDone'));
};

export const everydayJourneys = {
  'an order from a wrong tap to a part payment and back, in English': wholeOrder('en'),
  'an order from a wrong tap to a part payment and back, in Urdu': wholeOrder('ur'),

  async 'a new customer and their measurements are added without losing the order'(user) {
    const steps = await startShop(user);
    await user.tap('New order');
    await steps.fillOrder({ total: 'Rs. 4,500/-' });
    await user.type('Customer', 'Sana Raza');
    await user.tap('New customer');
    await user.seeTyped('Name', 'Sana Raza');
    await user.type('Phone', '+92 300 1234567');
    await user.see('This number also belongs to Ali Raza. You can still save.');
    await steps.save();
    await steps.measure({ chest: '40.5' }, { hasGarment: true });
    await user.tap('Measured today');
    await user.seeLabel('Chest: 40½');
    await steps.save();
    await user.seeLabel('Balance: Rs 3,500');
    await user.see('Sana Raza');
    await user.seeLabel('Chest: 40½');
    await steps.back();
    await steps.seeCounts(2, 1, 0);
  },

  async 'a name is found in the other script, and one that is not found is added from the search'(
    user,
    expect,
  ) {
    const steps = await startShop(user, async (shop) => {
      await shop.order(await shop.customer({ name: 'بلال' }), dueIn(1));
      await shop.order(await shop.customer({ name: 'Bilal Khan', phone: '03217654321' }), dueIn(1));
    });
    await user.tap('Orders');
    await user.type('Search', 'bilal');
    await user.see('Sounds like');
    await user.see('بلال');
    expect(await user.printed('Export PDF')).toContain('Total of 1 order');
    await user.type('Search', 'Hina 0345 1112223');
    await user.tap('Add this customer');
    await user.seeTyped('Name', 'Hina');
    await user.seeTyped('Phone', '0345 1112223');
    await user.type('Book number', '417');
    await steps.save();
    await user.see('No. 417');

    await user.tap('Add family member');
    await user.type('Book number', '417');
    await user.see('This book number also belongs to Hina. You can still save.');
    await user.type('Name', 'hina');
    await steps.save();
    await user.see('Hina is already here');
    await user.tap('Cancel');
    await user.type('Name', 'Zara');
    await steps.save();
    await user.seeButton('On the same phone: Hina');
  },

  async 'an edit says what changed, and a deleted order is gone'(user) {
    const steps = await shopWithOrder(user);
    await user.open('Ali Raza');
    await user.tap('Edit');
    await steps.save();
    await user.see('Placed');
    await user.notSee('Edited');
    await user.tap('Edit');
    await user.pickDate('Other day', '2098-01-05');
    await user.tap('Garment: Kurta pajama');
    await user.type('Garment', 'Abaya');
    await steps.save();
    await user.see(/^Delivery date: \d+ \w+ to 5 Jan 2098$/);
    await user.see('Garment: Kurta pajama to Abaya');
    await steps.back();
    await user.see('Nothing is due today');
    await user.tap('Orders');
    await user.open('#1');
    await user.tap('Delete');
    await user.choose('Kept');
    await user.tap('Delete');
    await user.see('No orders to export');
  },

  async 'errors stand on their fields, and Back asks before it discards'(user) {
    const steps = stepsFor(user);
    await steps.setUpShop();
    await user.tap('New customer');
    await steps.fillCustomer(' ', '0300123');
    await steps.save();
    await user.see('Fill this in.');
    await user.see('A phone number has 10 to 13 digits.');
    await steps.back();
    await user.tap('Keep editing');
    await user.seeTyped('Phone', '0300123');
    await steps.back();
    await user.tap('Discard');
    await steps.seeCounts(0, 0, 0);
    await user.restart();
    await steps.seeCounts(0, 0, 0);
  },

  async 'forms that were open when the app was killed come back with their text'(user) {
    const steps = stepsFor(user);
    await steps.setUpShop();
    await user.tap('New order');
    await steps.fillOrder();
    await user.tap('New customer');
    await steps.fillCustomer();
    await user.restart();
    await user.seeTyped('Name', 'Ali Raza');
    await steps.save();
    await user.seeTyped('Total price', '3000');
    await steps.save();
    await user.see('Order #1');
    await user.restart();
    await steps.seeCounts(1, 1, 0);
  },

  async 'switching the unit asks whether to convert or keep the numbers'(user) {
    await shopWithCustomer(user);
    await user.tap('Add measurements');
    await user.choose('Frock');
    await user.type('Chest', '40');
    await user.tap('Unit: Inches');
    await user.tap('Convert');
    await user.seeTyped('Chest', '101.6');
    await user.tap('Unit: Centimetres');
    await user.tap('Keep the numbers');
    await user.tap('Save');
    await user.seeLabel('Chest: 101.6');
    await user.see(/^Inches · /);
  },

  async 'garment types are added, renamed and removed'(user) {
    const steps = await shopWithOrder(user);
    await user.tap('Settings');
    await user.tap('Garment types');
    await user.tap('Add garment type');
    await user.type('Name', 'Abaya');
    await steps.save();
    await user.tap('Rename: Abaya');
    await user.type('Name', 'Gown');
    await steps.save();
    await user.see('Gown');
    await user.tap('Remove: Kurta pajama');
    await user.tap('Remove');
    await user.notSee('Kurta pajama');
    await steps.back();
    await steps.back();
    await user.see('Kurta pajama');
  },

  async 'awkward text stays text on screen, in the toast, the receipt and the message'(
    user,
    expect,
  ) {
    const steps = stepsFor(user);
    await steps.setUpShop();
    await steps.addCustomer(AWKWARD_NAME);
    await steps.takeOrder();
    await user.see(AWKWARD_NAME);
    expect(await user.printed('Receipt')).toContain(AWKWARD_NAME);
    await user.tap('Mark done');
    await user.see(`#1 ${AWKWARD_NAME} is done`);
    await user.tap('Message');
    const link = new URL(await user.linkFrom('WhatsApp'));
    expect([...link.searchParams]).toEqual([
      ['phone', '923001234567'],
      [
        'text',
        `Assalam o Alaikum ${AWKWARD_NAME}. Your order #1 (Kurta pajama) is ready. The balance is Rs 2,000. Thank you, Madina Tailors`,
      ],
    ]);
  },

  async 'a backup is restored over later work, and that work is brought back'(user) {
    const steps = await shopWithOrder(user);
    await user.tap('Settings');
    const file = await user.backUp();
    await user.tap('Yes, it is sent');
    await steps.back();
    await steps.addCustomer('Sana Iqbal', '03211234567');
    await steps.back();
    await user.tap('Settings');
    await user.pickFile('Restore', 'package.json');
    await user.see('That file is not a backup from this app.');
    await user.tap('Close');
    await user.pickFile('Restore', file);
    await user.see('This backup is older than your latest work.');
    await user.seeLabel(/^On this phone, Madina Tailors, .*Customers: 2, Orders: 1$/);
    await user.seeLabel(/^In the backup, Madina Tailors, .*Customers: 1, Orders: 1$/);
    await user.tap('Restore');
    await user.see('The backup is restored');
    await steps.back();
    await steps.seeCounts(1, 1, 0);
    await user.restart();
    await user.tap('Settings');
    await user.pickFile('Restore', 'test/fixtures/version1-plain/backup.db');
    await user.see('This backup is of another shop.');
    await user.tap('Cancel');
    await user.tap('Bring back earlier data');
    await user.see(/Customers: 2/);
    await user.tap('Before a restore');
    await user.see('Restore this data?');
    await user.tap('Restore');
    await user.see('The backup is restored');
    await user.restart();
    await steps.seeCounts(2, 1, 0);
  },

  async 'a version 1 backup is restored on the first-run screen'(user) {
    await user.start();
    await user.pickFile('Restore', 'test/fixtures/version1-plain/backup.db');
    await user.see('Sample Tailors (made up)');
    await user.see('Restore this data?');
    await user.tap('Restore');
    await stepsFor(user).seeCounts(3, 2, 4);
  },
};
