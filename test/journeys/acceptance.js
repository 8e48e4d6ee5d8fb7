// The twelve acceptance checks. Each runs in the browser and on the phone's code path.
import { stepsFor } from '../../scripts/drive/steps';
import { shopWithCustomer, shopWithOrder } from './shops';

async function takeFirstOrder(steps) {
  await steps.addCustomer();
  await steps.takeOrder();
  await steps.back();
  await steps.back();
}

export const acceptanceChecks = {
  async '1. A fresh install shows the shop name and 0/0/0'(user) {
    const steps = stepsFor(user);
    await steps.setUpShop('Madina Tailors');
    await user.see('Madina Tailors');
    await steps.seeCounts(0, 0, 0);
    await user.seeButton('Add your first customer');
  },

  async '2. A customer with a camera photo is one row with a thumbnail'(user) {
    const steps = stepsFor(user);
    await steps.setUpShop();
    await user.tap('New customer');
    await steps.fillCustomer();
    await user.takePhoto();
    await steps.save();
    await user.seeButton('Add measurements');
    await steps.back();
    await user.see('No orders yet');
    await user.tap('Customers: 1');
    await user.see('Ali Raza');
    await user.seePhoto({ width: 1024, height: 768 });
  },

  async '3. Search lists only matching phones, and says No match'(user) {
    const steps = stepsFor(user);
    await steps.setUpShop();
    for (const customer of [
      ['Ali Raza', '03001234567'],
      ['Sana Iqbal', '+92 300 7654321'],
      ['Bilal Ahmed', '0321 1300456'],
    ]) {
      await steps.addCustomer(...customer);
      await steps.back();
    }
    await user.tap('Customers');
    await user.see('Bilal Ahmed');
    await user.type('Search', '0300');
    await user.notSee('Bilal Ahmed');
    await user.see('Ali Raza');
    await user.see('Sana Iqbal');
    await user.type('Search', 'zzz');
    await user.see('No match');
  },

  async '4. A saved kurta set reopens with its values and date'(user) {
    const steps = await shopWithCustomer(user);
    await steps.measure({ chest: '40', waist: '34' });
    await user.tap('Add measurements');
    await user.choose('Kurta pajama');
    await user.seeTyped('Chest', '40');
    await user.seeTyped('Waist', '34');
    await user.see(/^Last updated \d+ \w+, \d+:\d\d [ap]m$/);
  },

  async '5. Chest 0 blocks Save with an error on the field'(user) {
    const steps = await shopWithCustomer(user);
    await steps.measure({ chest: '0' });
    await user.see('It must be more than 0.');
    await user.seeTyped('Chest', '0');
  },

  async '6. An order due today is pending, listed, with its balance'(user) {
    const steps = await shopWithCustomer(user);
    await steps.takeOrder();
    await steps.back();
    await steps.home();
    await steps.seeCounts(1, 1, 0);
    await user.see('0 of 1 done');
    await user.seeButton('Mark done: #1 Ali Raza');
    await user.see('Rs 2,000');
  },

  async '7. One tap marks it done, in the counts and the timeline, and a restart keeps it'(user) {
    const steps = await shopWithOrder(user);
    await user.tap('Mark done: #1 Ali Raza');
    await steps.seeCounts(1, 0, 1);
    await user.restart();
    await steps.seeCounts(1, 0, 1);
    await user.open('Ali Raza');
    await user.see('Marked done');
    await user.see('On time');
  },

  async "8. An order keeps its measurements when the customer's change"(user) {
    const steps = await shopWithCustomer(user);
    await steps.measure({ chest: '40' });
    await steps.takeOrder();
    await steps.back();
    await steps.measure({ chest: '42' });
    await user.seeLabel('Chest: 42');
    await user.open('#1');
    await user.see('Timeline');
    await user.seeLabel('Chest: 40');
  },

  async '9. Export hands over a PDF with both pending orders and the shop header'(user, expect) {
    const steps = await shopWithCustomer(user);
    for (const total of ['3100', '3200', '3300']) {
      await steps.takeOrder({ total });
      await steps.back();
    }
    await user.tap('Mark done: #3 Ali Raza');
    await steps.home();
    await user.tap('Pending: 2');
    const document = await user.printed('Export PDF');
    for (const text of ['Madina Tailors', '3,100', '3,200', '6,300'])
      expect(document).toContain(text);
    expect(document).not.toContain('3,300');
  },

  async '10. Deleting a customer deletes their order and updates the counts'(user) {
    const steps = await shopWithOrder(user);
    await user.tap('Customers');
    await user.open('Ali Raza');
    await user.tap('Edit');
    await user.tap('Delete');
    await user.see('Their orders (1) and measurements will be deleted too.');
    await user.see('Rs 2,000 is still owed.');
    await user.tap('Delete');
    await user.see('No customers yet');
    await steps.back();
    await steps.seeCounts(0, 0, 0);
  },

  async '11. In airplane mode everything saves, and a message is queued'(user) {
    const steps = stepsFor(user);
    await steps.setUpShop();
    await user.goOffline();
    await takeFirstOrder(steps);
    await steps.seeCounts(1, 1, 0);
    await user.tap('Settings');
    await user.tap('Contact us');
    await user.type('Message', 'Salaam');
    await user.tap('Send');
    await user.see('Queued');
    await user.seeTyped('Message', '');
    await user.goOnline();
    await user.see('Sent');
  },

  async '12. Urdu gives Urdu labels and a right-to-left layout'(user) {
    await stepsFor(user).setUpShop();
    await user.seeDirection('ltr');
    await user.tap('Settings');
    await user.choose('اردو');
    await user.seeDirection('rtl');
    await user.restart();
    await stepsFor(user, 'ur').seeCounts(0, 0, 0);
    await user.seeButton('نیا آرڈر');
    await user.seeDirection('rtl');
  },
};
