import { normalizePhone } from '../../rules/phones';
import { Problem } from '../../rules/problems';
import { parseCustomer } from '../../rules/records';
import { parseSearch, searchKey } from '../../rules/search';
import { PAGE_SIZE, pageOf } from './paging';
import { settleBeforeDelete } from './payments';
import { releasePhotos } from './photos';

/** Takes its parameters from `parseSearch`, and needs only the customerByName index. */
export const customerMatches = (search) =>
  search.phonePart === null
    ? 'instr(searchName, $name)'
    : `(instr(phoneNormalized, $phonePart) OR instr(searchName, $name)
        ${search.phoneStart === search.phonePart ? '' : 'OR instr(phoneNormalized, $phoneStart) = 1'})`;

export const getCustomer = (sql, id) => sql.first('SELECT * FROM customer WHERE id = $id', { id });

export async function requireCustomer(sql, id) {
  const customer = await getCustomer(sql, id);
  if (!customer) throw new Problem('recordGone');
  return customer;
}

export async function listCustomers(sql, { searchText = '', size = PAGE_SIZE }, after) {
  const search = parseSearch(searchText);
  const conditions = [
    search && customerMatches(search),
    after && '(searchName, phoneNormalized, rowid) > ($searchName, $phoneNormalized, $position)',
  ].filter(Boolean);
  const rows = await sql.all(
    `SELECT rowid AS position, id, name, phone, photoUri, searchName, phoneNormalized,
       (SELECT count(*) FROM orders WHERE customerId = customer.id AND status <> 'delivered') AS openOrders
     FROM customer INDEXED BY customerByName
     WHERE ${conditions.join(' AND ') || 'true'}
     ORDER BY searchName, phoneNormalized, rowid LIMIT $size`,
    { ...after, ...search, size },
  );
  return pageOf(rows, size);
}

/** Other customers on the same number: a warning, since families share a phone. */
export const listSharingPhone = (sql, { phone, exceptId = '' }) =>
  sql.all('SELECT name FROM customer WHERE phoneNormalized = $number AND id <> $exceptId LIMIT 5', {
    number: normalizePhone(phone),
    exceptId,
  });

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

function columnsFrom(tx, typed) {
  const customer = parseCustomer(typed);
  return {
    ...customer,
    searchName: searchKey(customer.name),
    phoneNormalized: normalizePhone(customer.phone),
    updatedAt: tx.now,
  };
}

export async function addCustomer(tx, typed) {
  const id = tx.newId();
  await tx.sql.insert('customer', { ...columnsFrom(tx, typed), id, createdAt: tx.now });
  return id;
}

export async function editCustomer(tx, id, typed) {
  const columns = columnsFrom(tx, typed);
  const before = await requireCustomer(tx.sql, id);
  await tx.sql.update('customer', id, columns);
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
