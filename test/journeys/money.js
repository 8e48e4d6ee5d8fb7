// Money, and putting it right. Each journey runs in the browser and on the phone's code path.
import { moveOrder } from '../../src/services/register/orderStatus';
import { dueIn, startShop } from './shops';

/** On the page of order #1, for Rs 3,000 with Rs 1,000 paid unless `changes` say otherwise. */
async function onOrder(user, changes, then) {
  const steps = await startShop(user, async (shop, ali) => {
    const id = await shop.order(ali, { ...dueIn(0), ...changes });
    await then?.(shop, id);
  });
  await user.tap('Orders');
  await user.seeButton('Export PDF');
  await user.open('#1');
  await user.see('Placed');
  return steps;
}

const markDone = (shop, id) => shop.write(moveOrder, id, 'done');

async function receive(user, amount) {
  await user.tap('Receive payment');
  await user.type('Amount received', amount);
  await user.tap('Receive payment');
}

export const moneyJourneys = {
  async 'a mistaken delivery is undone with its money, and later set back by Edit'(user) {
    const steps = await onOrder(user, {}, markDone);
    for (const isUndone of [true, false]) {
      await user.tap('Mark delivered');
      await user.choose('All');
      await user.tap('Mark delivered');
      await user.seeLabel('Balance: Rs 0');
      if (!isUndone) break;
      await user.tap('Undo');
      await user.seeLabel('Balance: Rs 2,000');
    }
    await user.tap('Edit');
    await user.choose('Done');
    await steps.save();
    await user.see('Did you really receive Rs 2,000?');
    await user.tap('No, take it back');
    await user.seeLabel('Balance: Rs 2,000');
    await user.notSee('Undo');
  },

  async 'a wrong amount is taken back, and a lower price offers a refund'(user) {
    const steps = await onOrder(user, { price: 5000 });
    await receive(user, '2000');
    await user.tap('Take back: Rs 2,000');
    await user.see('Take back Rs 2,000?');
    await user.tap('Take back');
    await user.see('Taken back');
    await receive(user, '200');
    await user.seeLabel('Received: Rs 1,200');
    await user.seeLabel('Balance: Rs 3,800');
    await user.tap('Edit');
    await user.seeTyped('Advance paid', '1000');
    await user.type('Total price', '900');
    await steps.save();
    await user.see('Refund Rs 300?');
    await user.tap('Cancel');
    await user.type('Total price', '1100');
    await steps.save();
    await user.see('Refund Rs 100?');
    await user.tap('Refund');
    await user.see('Refunded');
    await user.seeLabel('Received: Rs 1,100');
  },

  async 'a discount and a refund show on the timeline and the receipt'(user, expect) {
    await onOrder(user);
    for (const [action, amount] of [
      ['Discount', '500'],
      ['Refund', '200'],
    ]) {
      await user.tap(action);
      await user.type('Amount', '9000');
      await user.tap(action);
      await user.see(/^That is more than/);
      await user.type('Amount', amount);
      await user.tap(action);
      await user.seeButton('Undo');
    }
    await user.seeLabel('Balance: Rs 1,700');
    await user.see('Discount given');
    expect(await user.printed('Receipt')).toMatch(
      /Balance\s*Rs 1,700.*Rs 3,000.*Discount\s*−Rs 500.*Total\s*Rs 2,500.*Advance.*Rs 1,000.*Refund.*−Rs 200/s,
    );
  },

  async 'an order without a price gets one at hand-over, with the rest discounted'(user) {
    await onOrder(user, { price: '', advance: '' }, markDone);
    await user.see('No price');
    await user.tap('Mark delivered');
    await user.type('Total price', '2200');
    await user.choose('Discount the rest');
    await user.type('Amount received', '2000');
    await user.see('Discount: Rs 200');
    await user.tap('Mark delivered');
    await user.seeLabel('Total: Rs 2,000');
    await user.see('Nothing left to do');
  },

  async 'a debt shows on the Dashboard and in Accounts, is reminded of, and is paid in one sum'(
    user,
    expect,
  ) {
    const steps = await startShop(user, async (shop, ali) => {
      await shop.order(ali, dueIn(3));
      await shop.deliver(await shop.order(ali, dueIn(0)));
    });
    await user.open('Owed after delivery: Rs 2,000');
    await user.seeLabel('Received today: Rs 2,000');
    await user.seeLabel('This month: Rs 2,000');
    await user.seeLabel('Owed after delivery: Rs 2,000');
    await user.tap('Remind: Ali Raza');
    expect(decodeURIComponent(await user.linkFrom('WhatsApp'))).toContain(
      'Rs 2,000 is due on order #2.',
    );
    await user.open('1 order · 0 days');
    await user.seeLabel('Balance of all orders: Rs 4,000');
    await user.tap('Receive payment');
    await user.type('Amount received', '2500');
    await user.see('Rs 500');
    await user.tap('Receive payment');
    await user.seeLabel('Balance of all orders: Rs 1,500');
    await steps.back();
    await user.see('Payment · #1, #2');
    await user.tap(/ 20\d\d: Rs 4,500$/);
    await user.seeLabel('Received: Rs 4,500');
    await user.open(/^\w+day \d+ /);
    await user.see('Advance · #2');
    expect(await user.printed('Export PDF')).toMatch(
      /The whole month, in rupees\s*4,500.*Ali Raza\s*#1 #2\s*Payment\s*2,500/s,
    );
    await steps.back();
    await user.seeLabel('Owed after delivery: Rs 0');
    await steps.back();
    await steps.seeCounts(1, 1, 1);
    await user.notSee(/^Owed after delivery/);
  },

  async 'ready orders go out together with one payment, and pieces one by one'(user) {
    const steps = await startShop(user, async (shop, ali) => {
      for (const id of await shop.slip(ali, {
        ...dueIn(0),
        lines: [{ quantity: 3 }, { garment: 'Waistcoat' }],
      }))
        await markDone(shop, id);
    });
    await user.tap('Mark delivered: #1 Ali Raza');
    await user.tick('#2 · Waistcoat');
    await user.see('The balance is Rs 5,000.');
    await user.tap('One fewer: Pieces taken');
    await user.choose('All');
    await user.tap('Mark delivered');
    await user.see('2 of 3 taken');
    await user.tap('Completed: 2');
    await user.see('Delivered');
    await user.tick('Awaiting pickup');
    await user.notSee('Delivered');
    await steps.back();
    await user.tap('Mark delivered: #1 Ali Raza');
    await user.see('It is fully paid.');
    await user.tap('Mark delivered');
    await user.notSee('Ready for pickup');
  },
};
