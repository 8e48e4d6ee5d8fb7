import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dumpRegister } from '../../scripts/faults/audit';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { handOverOf } from '../../scripts/sampleShop/slips';
import { deleteCustomer, editCustomer } from '../../src/services/register/customers';
import {
  addGarmentType,
  listGarmentTypes,
  removeGarmentType,
  renameGarmentType,
  setGarmentLayout,
} from '../../src/services/register/garmentTypes';
import {
  deleteMeasurementSet,
  listMeasurementSets,
} from '../../src/services/register/measurementSets';
import {
  correctMeasurements,
  deleteOrder,
  editOrder,
  setNewDate,
  takeNewMeasurements,
} from '../../src/services/register/orderEdits';
import { giveDiscount, giveRefund } from '../../src/services/register/orderMoney';
import { handOver, moveOrder } from '../../src/services/register/orderStatus';
import { takeBack } from '../../src/services/register/payments';
import { saveShop } from '../../src/services/register/shop';
import { queueSupportMessage } from '../../src/services/register/supportMessages';
import { undo } from '../../src/services/register/undo';
import { openRegister } from '../../src/services/upgrade';
import { failEachStatement } from '../support/fullDisk';
import { openShop, orderForm, storePhoto } from '../support/shop';

const WRITES = {
  'save the shop': ({ write }) =>
    write(saveShop, { name: 'New', language: 'ur', defaultUnit: 'cm' }),
  'add a customer': ({ customer }) => customer(),
  'edit a customer': ({ write, ali }) =>
    write(editCustomer, ali, { name: 'Ali', phone: '03007654321' }),
  'delete a customer': ({ write, ali }) => write(deleteCustomer, ali),
  'change measurements': ({ measure, ali }) => measure(ali, { chest: '44' }),
  'measure a new garment': ({ measure, ali }) => measure(ali, { chest: '44' }, { garment: 'Coat' }),
  'delete measurements': ({ write, setId }) => write(deleteMeasurementSet, setId),
  'book a slip': ({ slip, ali }) => slip(ali, { advance: 4000, lines: [{}, {}] }),
  'edit an order': ({ write, ali, pending }) =>
    write(editOrder, pending, orderForm(ali, { price: 500 }), { refund: true }),
  'set a new date': ({ write, pending }) => write(setNewDate, pending, '2027-02-01'),
  'take new measurements': ({ write, pending }) => write(takeNewMeasurements, pending),
  'correct measurements': ({ write, pending }) =>
    write(correctMeasurements, pending, { unit: 'in', values: { hip: '9' }, styles: [] }),
  'delete an order': ({ write, pending }) => write(deleteOrder, pending, 'givenBack'),
  'mark done': ({ write, pending }) => write(moveOrder, pending, 'done'),
  reopen: ({ write, done }) => write(moveOrder, done, 'reopened'),
  undo: ({ write, undoSteps }) => write(undo, undoSteps),
  'deliver with a payment and a discount': ({ write, done }) =>
    write(handOver, handOverOf(done, 500, 'discount')),
  'spread a payment': ({ pay, done, pending }) => pay([done, pending], 2500),
  'take a payment back': ({ write }) => write(takeBack, 1),
  'give a discount': ({ write, done }) =>
    write(giveDiscount, done, { amount: 2500 }, { refund: true }),
  'give a refund': ({ write, done }) => write(giveRefund, done, { amount: 500, lowersTotal: true }),
  "choose a garment's fields": ({ write }) =>
    write(setGarmentLayout, 'frock', { fields: ['hip'], styleSet: 'none' }),
  'add a garment type': ({ write }) => write(addGarmentType, { name: 'Abaya' }),
  'rename a garment type': ({ write }) => write(renameGarmentType, 'frock', { name: 'Gown' }),
  'remove a garment type': ({ write }) => write(removeGarmentType, 'frock'),
  'queue a message': ({ write }) => write(queueSupportMessage, { body: 'Hello' }),
};

test.each(Object.keys(WRITES))(
  'whichever statement fails, "%s" saves nothing and says so',
  async (name) => {
    const shop = await openShop();
    const ali = await shop.customer({ photoUri: await storePhoto() });
    await shop.measure(ali, { chest: '40' });
    const [pending, done] = [
      await shop.order(ali, { photoUri: await storePhoto() }),
      await shop.order(ali),
    ];
    await shop.measure(ali, { chest: '42' });
    const undoSteps = await shop.write(moveOrder, done, 'done');
    const [{ id: setId }] = await shop.query(listMeasurementSets, ali);
    const before = await shop.query(dumpRegister);
    const failures = await failEachStatement(
      () => WRITES[name]({ ...shop, ali, pending, done, setId, undoSteps }),
      async () => expect(await shop.query(dumpRegister)).toEqual(before),
    );
    expect(failures).toBeGreaterThanOrEqual(3);
    expect(await shop.query(dumpRegister)).not.toEqual(before);
  },
);

test('a database that really is full refuses the write, and works again once there is room', async () => {
  const shop = await openShop();
  const ali = await shop.customer();
  await shop.register.hold((sql) => sql.exec('VACUUM; PRAGMA max_page_count = 1'));
  const longOrder = () => shop.order(ali, { notes: '🧵'.repeat(2000) });
  await expect(longOrder()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  await shop.register.hold((sql) => sql.exec('PRAGMA max_page_count = 9999'));
  expect((await shop.orderById(await longOrder())).orderNo).toBe(1);
});

test('a first start that fails part-way is finished by the next', async () => {
  let register;
  await failEachStatement(
    async () => (register = await openRegister()),
    () => {},
  );
  expect(await register.query(listGarmentTypes)).toHaveLength(11);
});

describe('a database that cannot be opened is left exactly as it was', () => {
  async function expectRefusedUntouched(message) {
    const file = phoneStorage.path('documents', 'register.db');
    const before = fs.readFileSync(file);
    await expect(openRegister()).rejects.toMatchObject({ message });
    expect(fs.readFileSync(file).equals(before)).toBe(true);
  }

  test('when it is newer', async () => {
    const shop = await openShop();
    await shop.register.hold((sql) => sql.exec('PRAGMA user_version = 99'));
    await shop.register.close();
    await expectRefusedUntouched('databaseNewer');
  });

  test('when it is damaged', async () => {
    fs.writeFileSync(phoneStorage.path('documents', 'register.db'), 'ledger'.repeat(999));
    await expectRefusedUntouched('file is not a database');
  });
});

test('SIGKILL during writes, restores and migrations loses nothing', () => {
  const output = execFileSync(
    process.execPath,
    ['scripts/killTest.js', '--rounds', '5', '--seed', '1'],
    { encoding: 'utf8' },
  );
  expect(output).toMatch(
    /5 kills during writes.*\n5 kills during restores.*\n5 kills during migrations/,
  );
});
