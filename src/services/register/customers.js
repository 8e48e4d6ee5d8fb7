import { normalizePhone } from '../../rules/phones';
import { answerTo, Problem } from '../../rules/problems';
import { parseCustomer } from '../../rules/records';
import { nameKey, searchColumns } from '../../rules/search';
import { settleBeforeDelete } from './payments';
import { releasePhotos } from './photos';
import { storeSounds } from './searchKeys';

export const getCustomer = (sql, id) => sql.first('SELECT * FROM customer WHERE id = $id', { id });

export async function requireCustomer(sql, id) {
  const customer = await getCustomer(sql, id);
  if (!customer) throw new Problem('recordGone');
  return customer;
}

/** The names of others with the same `phone`, and with the same `bookNo`. Both only warn. */
export async function getNamesSharing(sql, { phone, bookNo, exceptId = '' }) {
  const names = async (column, key) =>
    (
      await sql.all(
        `SELECT name FROM customer WHERE ${column} = $key AND id <> $exceptId LIMIT 5`,
        { key, exceptId },
      )
    ).map(({ name }) => name);
  return {
    phone: await names('phoneNormalized', normalizePhone(phone)),
    bookNo: await names('bookKey', nameKey(bookNo)),
  };
}

/** The others on a customer's phone. */
export const listFamily = (sql, id) =>
  sql.all(
    `SELECT id, name FROM customer WHERE id <> $id
     AND phoneNormalized = (SELECT phoneNormalized FROM customer WHERE id = $id) ORDER BY createdAt LIMIT 20`,
    { id },
  );

/** What deleting this customer would take with them. */
export const getCustomerStake = (sql, id) =>
  sql.first(
    `SELECT count(*) AS orders, coalesce(sum(totalPrice - advancePaid), 0) AS owed,
       total(advancePaid) FILTER (WHERE status <> 'delivered') AS held
     FROM orders WHERE customerId = $id`,
    { id },
  );

function columnsFrom({ now }, typed) {
  const customer = parseCustomer(typed);
  return { ...customer, ...searchColumns(customer), updatedAt: now };
}

export async function addCustomer(tx, typed) {
  const customer = { ...columnsFrom(tx, typed), id: tx.newId(), createdAt: tx.now };
  await tx.sql.insert('customer', customer);
  await storeSounds(tx.sql, [customer]);
  return customer.id;
}

/** The same name on the same number is offered as the customer that is there already. */
export async function addOrFindCustomer(tx, typed, answers) {
  const same = await tx.sql.first(
    'SELECT id, name FROM customer WHERE searchName = $searchName AND phoneNormalized = $phoneNormalized LIMIT 1',
    columnsFrom(tx, typed),
  );
  return same && answerTo(answers, 'sameCustomer', { name: same.name })
    ? same.id
    : addCustomer(tx, typed);
}

export async function editCustomer(tx, id, typed) {
  const columns = columnsFrom(tx, typed);
  const before = await requireCustomer(tx.sql, id);
  await tx.sql.update('customer', id, columns);
  await tx.sql.run('DELETE FROM nameSound WHERE customerId = $id', { id });
  await storeSounds(tx.sql, [{ id, name: columns.name }]);
  releasePhotos(tx, [before.photoUri]);
  return id;
}

/** `fate` is that of the money on their orders that have not been delivered. */
export async function deleteCustomer(tx, id, fate = 'kept') {
  const open = await tx.sql.all(
    "SELECT id, advancePaid FROM orders WHERE customerId = $id AND status <> 'delivered'",
    { id },
  );
  await settleBeforeDelete(tx, open, fate);
  const owners = await tx.sql.all(
    `SELECT photoUri FROM customer WHERE id = $id
     UNION SELECT photoUri FROM orders WHERE customerId = $id`,
    { id },
  );
  await tx.sql.run('DELETE FROM customer WHERE id = $id', { id });
  releasePhotos(
    tx,
    owners.map((owner) => owner.photoUri),
  );
}
