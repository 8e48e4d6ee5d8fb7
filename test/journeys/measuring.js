// Taking measurements. Each journey runs in the browser and on the phone's code path.
import { shopWithCustomer, startShop } from './shops';

export async function pressKeys(user, keys) {
  for (const key of keys) await user.tap({ '>': 'Next', '<': 'Erase' }[key] ?? key);
}

const SAVED = { length: '41', shoulder: '18', chest: '40', hip: '42' };

const measured = (shop, ali) => shop.measure(ali, SAVED, { notes: 'Loose' });

export const measuringJourneys = {
  async 'numbers go in on the keypad, with a slip put right, and reach the cutter'(user, expect) {
    const steps = await shopWithCustomer(user);
    await user.tap('Add measurements');
    await user.choose('Shalwar kameez');
    await pressKeys(user, '41½19<8¼>15.25>4>');
    await user.see('Chest looks unusual. Is it right?');
    await user.tick('Neck: Band');
    await steps.save();
    await user.see('Only one decimal place is allowed, like 15.5.');
    await user.tap('Make it 15¼');
    await steps.save();
    for (const label of ['Length: 41½', 'Shoulder: 18¼', 'Sleeves: –', 'Neck: 15¼', 'Chest: 4'])
      await user.seeLabel(label);

    await user.tap('New order');
    await user.choose('Shalwar kameez');
    await steps.chooseDay('tomorrow');
    await user.type('Total price', '1800');
    await steps.save();
    await user.tap('Cutting slip');
    await user.see('1 × Shalwar kameez');
    await user.see('Neck: Band');
    const printed = await user.printed('Export PDF');
    expect(printed).toMatch(/#1.*Ali Raza.*Shoulder\s*18¼.*Neck: Band/s);
    expect(printed).not.toMatch(/1,800|0300/);
    expect(await user.sharedText('Send as text')).toContain(
      'Length: 41½\nShoulder: 18¼\nNeck: 15¼',
    );
  },

  async 'saved numbers are seen before they change, and History brings them back'(user) {
    const steps = await shopWithCustomer(user, measured);
    await user.tap('Add measurements');
    await user.choose('Frock');
    await pressKeys(user, '50');
    await user.tap('Garment: Frock');
    await user.choose('Kurta pajama');
    await user.see('These numbers are not saved');
    await user.notSee('Keep the numbers');
    await user.tap('Discard');
    await user.seeTyped('Length', '41');
    await user.seeTyped('Hip', '42');
    await pressKeys(user, '48>');
    await user.see('Length was 41 last time. Is this right?');
    await steps.save();
    await user.seeLabel('Length: 48');
    await user.see('Loose');

    await user.tap('Edit: Kurta pajama');
    await user.tap('History');
    await user.see('Length: 41 to 48');
    await user.tap('Bring these back');
    await steps.save();
    await user.seeLabel('Length: 41');
    await user.tap('Edit: Kurta pajama');
    await user.tap('Delete');
    await user.see('Delete the Kurta pajama measurements?');
    await user.tap('Delete');
    await user.seeButton('Add measurements');
    await user.notSee('Loose');
  },

  async 'the chosen unit stays, and a new garment takes the body from another set'(user) {
    const steps = await shopWithCustomer(user, measured);
    await user.tap('Add measurements');
    await user.choose('Centimetres');
    await user.choose('Sherwani');
    await pressKeys(user, '110');
    await user.tap('Copy body measurements');
    await steps.save();
    await user.see(/^Centimetres · /);
    await user.seeLabel('Length: 110');
    await user.seeLabel('Chest: 101.6');
  },

  async 'a typed garment is measured under its own name, and the choice stays while it is typed on'(
    user,
  ) {
    const steps = await shopWithCustomer(user, measured);
    await user.tap('New order');
    await user.type('Garment', 'Coat');
    await steps.measure({ chest: '44' }, { hasGarment: true });
    await user.seeButton('Measured today');
    await user.type('Garment', 'Coat, lined');
    await user.seeButton('Coat set');
    await steps.chooseDay('today');
    await steps.save();
    await user.seeLabel('Chest: 44');

    await user.tap('Edit');
    await user.tap('Garment: Coat, lined');
    await user.choose('Kurta pajama');
    await steps.save();
    await user.see('Which measurements?');
    await user.tap('Change to this');
    await user.tap('Correct measurements');
    await pressKeys(user, '¾');
    await steps.save();
    await user.seeLabel('Length: 41¾');
    await user.notSee('Use the new numbers');
    await steps.back();
    await user.seeLabel('Length: 41');

    await user.tap('Edit: Kurta pajama');
    await pressKeys(user, '42');
    await steps.save();
    await user.open('#1');
    await user.see(/^The customer has been measured since\.\sLength: 41¾ to 42$/);
    await user.tap('Use the new numbers');
    await user.seeLabel('Length: 42');
  },

  async "a garment's fields are chosen, ordered and added to"(user) {
    const steps = await startShop(user);
    await user.tap('Settings');
    await user.tap('Garment types');
    await user.tap('Fields: Kurta pajama');
    await user.tap('Move up: Shoulder');
    await user.tap('Remove: Length');
    await user.type('A field of your own', 'Side no. 2');
    await steps.save();
    await user.seeButton('Add garment type');
    await steps.back();
    await user.seeButton('Garment types');
    await steps.back();
    await steps.openCustomer();
    await user.tap('Add measurements');
    await user.choose('Kurta pajama');
    await pressKeys(user, '18');
    await user.type('Side no. 2', '9 1/4');
    await user.open('More');
    await pressKeys(user, '40');
    await steps.save();
    for (const label of ['Shoulder: 18', 'Side no. 2: 9¼', 'Length: 40'])
      await user.seeLabel(label);
  },
};
