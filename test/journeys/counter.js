// At the counter, with every tap and key counted. Each runs in the browser and on the phone's code path.
import { stepsFor, wordsIn } from '../../scripts/drive/steps';
import { showWeekday } from '../../src/utils/show';
import { pressKeys } from './measuring';
import { dueIn, shopWithCustomer, startShop } from './shops';

/** A user who counts presses. Typing is its keys, and a tap on the box unless `isFocused`. */
function counting(user) {
  const presses = { taps: 0, keys: 0 };
  const tapping = (step) => (name) => {
    presses.taps += 1;
    return user[step](name);
  };
  return {
    ...user,
    presses,
    ...Object.fromEntries(
      ['tap', 'choose', 'tick', 'open', 'linkFrom'].map((step) => [step, tapping(step)]),
    ),
    type(label, text) {
      presses.taps += 1;
      presses.keys += text.length;
      return user.type(label, text);
    },
  };
}

async function withPastOrder(shop, ali) {
  await shop.measure(ali, { chest: '40' }, { styles: ['collar.band'] });
  const id = await shop.order(ali, {
    ...dueIn(-20),
    quantity: 2,
    price: 3600,
    notes: 'White latha',
    styles: ['hem.round'],
  });
  await shop.deliver(id, 0, 'all');
}

export const counterJourneys = {
  async 'a new customer with two garments, measured and styled, takes at most 110 presses and one receipt'(
    user,
    expect,
  ) {
    await startShop(user);
    const tailor = counting(user);
    const steps = stepsFor(tailor);
    await tailor.tap('New order');
    await user.seeButton('Save');
    await tailor.tap('New customer');
    await steps.fillCustomer('Usman Butt', '03217654321');
    await steps.save();
    await user.seeButton('Change');
    await tailor.choose('Shalwar kameez');
    for (let times = 0; times < 2; times += 1) await tailor.tap('One more: Quantity');
    await tailor.type('Total price', '5400');
    await tailor.tap('Add measurements');
    await pressKeys(tailor, '41½18¼23¾15¼40>36>24½9¼9>39>7½');
    for (const style of ['Neck: Band', 'Hem: Round', 'Pockets: Front']) await tailor.tick(style);
    await steps.save();
    await tailor.tap('Add garment');
    await tailor.tap('More: Garment types');
    await tailor.choose('Waistcoat');
    await tailor.type('Total price', '3000');
    await tailor.tap('Add measurements');
    await pressKeys(tailor, '28');
    await tailor.tap('Copy body measurements');
    await steps.save();
    await user.seeButton('Add garment');
    await steps.chooseDay('tomorrow');
    await tailor.type('Advance paid', '6000');
    await steps.save();
    await user.see('#2 · Waistcoat');
    await user.seeLabel('Trouser bottom: 7½');
    expect(tailor.presses.taps + tailor.presses.keys).toBeLessThanOrEqual(110);
    expect(await user.printed('Receipt')).toMatch(
      /#1 #2.*Usman Butt.*Balance\s*Rs 2,400.*3 × Shalwar kameez.*Rs 5,400.*Waistcoat.*Rs 3,000.*Rs 8,400.*Advance.*Rs 6,000/s,
    );
    await user.tap('Message');
    await user.see(
      /#1 \(3 × Shalwar kameez\): Rs 5,400\s#2 \(Waistcoat\): Rs 3,000.*\s.*\s.*\sThe balance is Rs 2,400/,
    );
  },

  async 'a rarely used garment is still offered once its whole name is typed'(user) {
    await shopWithCustomer(user);
    await user.tap('New order');
    await user.type('Garment', 'waistcoat');
    await user.choose('Waistcoat');
    await user.seeButton('Garment: Waistcoat');
  },

  async 'the same as last time takes three taps'(user, expect) {
    await shopWithCustomer(user, withPastOrder);
    const tailor = counting(user);
    await tailor.tap('Order again');
    await stepsFor(tailor).chooseDay('tomorrow');
    await tailor.tap('Save');
    for (const text of ['Order #2', '2 × Kurta pajama', 'White latha', 'Hem: Round'])
      await user.see(text);
    for (const label of ['Balance: Rs 3,600', 'Chest: 40']) await user.seeLabel(label);
    expect(tailor.presses).toEqual({ taps: 3, keys: 0 });
  },

  async 'one suit at the usual rate takes at most seven taps, and no key for the price'(
    user,
    expect,
  ) {
    await startShop(user, withPastOrder);
    const tailor = counting(user);
    await tailor.tap('New order');
    await user.seeButton('Save');
    await tailor.open('Ali Raza');
    await tailor.choose('Kurta pajama');
    await stepsFor(tailor).chooseDay('tomorrow');
    await tailor.type('Advance paid', '1000');
    await tailor.tap('Save');
    await user.seeLabel('Total: Rs 1,800');
    await user.see('Neck: Band');
    expect(tailor.presses).toEqual({ taps: 6, keys: 4 });
  },

  async 'a late order is moved and the message written in four taps'(user, expect) {
    await startShop(user, (shop, ali) => shop.order(ali, dueIn(-2)));
    const tailor = counting(user);
    await tailor.open('Ali Raza');
    await tailor.tap('New date');
    await stepsFor(tailor).chooseDay('tomorrow');
    await user.see(/will be ready on/);
    const link = decodeURIComponent(await tailor.linkFrom('WhatsApp'));
    expect(link).toContain(
      `will be ready on ${showWeekday(wordsIn('en'), dueIn(1).deliveryDate)}, `,
    );
    await user.see(/^Delivery date: .* to /);
    expect(tailor.presses).toEqual({ taps: 4, keys: 0 });
  },

  async 'a slip with a line for a family member survives a kill and a mistake'(user) {
    const steps = await shopWithCustomer(user, withPastOrder);
    await user.tap('New order');
    await user.type('Advance paid', '4000');
    await user.choose('Kurta pajama');
    await user.tap('Add garment');
    await user.tap('Add garment');
    await user.tap('Remove garment');
    await user.choose('Kurta pajama');
    await user.tap('Style, notes, photo');
    await user.tap('Add family member');
    await user.seeTyped('Phone', '03001234567');
    await user.type('Name', 'Hamza');
    await steps.save();
    await user.see('For Hamza');
    await user.restart();
    await user.see('For Hamza');
    await steps.save();
    await user.see('The advance cannot be more than the total.');
    await user.see('Choose a day.');
    await user.tap('One more: Quantity');
    await user.notSee('The advance cannot be more than the total.');
    await steps.chooseDay('today');
    await steps.save();
    await user.open('#3 · 2 × Kurta pajama');
    await user.see('Hamza');
    await user.see('No measurements');
    await user.seeLabel('Balance: Rs 1,400');
  },

  async 'an alteration is a linked order with the same measurements, at no charge'(user) {
    const steps = await shopWithCustomer(user, async (shop, ali) => {
      await withPastOrder(shop, ali);
      await shop.measure(ali, { chest: '44' });
    });
    await user.open('#1');
    await user.tap('Alteration');
    await steps.chooseDay('today');
    await steps.save();
    await user.see('An alteration of');
    await user.see('No price');
    await user.seeLabel('Chest: 40');
    await steps.back();
    await user.see('Its alteration');
    await user.see('Nothing left to do');
  },
};
