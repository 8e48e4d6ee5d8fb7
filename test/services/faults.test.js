import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dumpRegister } from '../../scripts/faults/audit';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { deleteCustomer, editCustomer } from '../../src/services/register/customers';
import {
  addGarmentType,
  listGarmentTypes,
  removeGarmentType,
  renameGarmentType,
} from '../../src/services/register/garmentTypes';
import { saveMeasurementSet } from '../../src/services/register/measurementSets';
import { deleteOrder, editOrder } from '../../src/services/register/orders';
import { moveOrder, receivePayment } from '../../src/services/register/orderStatus';
import { saveShop } from '../../src/services/register/shop';
import { queueSupportMessage } from '../../src/services/register/supportMessages';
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
  'save measurements': ({ write, ali }) =>
    write(saveMeasurementSet, ali, { garmentTypeId: 'frock', unit: 'in', chest: '40' }),
  'place an order': ({ order, ali }) => order(ali),
  'edit an order': ({ write, ali, pending }) =>
    write(editOrder, pending, orderForm(ali, { quantity: '2' })),
  'delete an order': ({ write, pending }) => write(deleteOrder, pending),
  'mark done': ({ write, pending }) => write(moveOrder, pending, 'done'),
  reopen: ({ write, done }) => write(moveOrder, done, 'reopened'),
  'deliver with a payment': ({ write, done }) => write(moveOrder, done, 'delivered', '500'),
  'receive a payment': ({ write, done }) => write(receivePayment, done, '500'),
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
    const [pending, done] = [
      await shop.order(ali, { photoUri: await storePhoto() }),
      await shop.order(ali),
    ];
    await shop.write(moveOrder, done, 'done');
    const before = await shop.query(dumpRegister);
    const failures = await failEachStatement(
      () => WRITES[name]({ ...shop, ali, pending, done }),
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
  expect(await register.query(listGarmentTypes)).toHaveLength(10);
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
