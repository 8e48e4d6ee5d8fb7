import { normalizePhone } from '../../rules/phones';
import { Problem } from '../../rules/problems';
import { readCustomer } from '../../rules/records';
import { readSearch, searchKey } from '../../rules/search';
import { PAGE_SIZE, pageOf } from './paging';
import { releasePhotos } from './photos';

/** Takes its parameters from `readSearch`, and needs only the customerByName index. */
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

export async function listCustomers(sql, { query = '', size = PAGE_SIZE }, after) {
  const search = readSearch(query);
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

/** What deleting this customer would take with them. */
export const getCustomerStake = (sql, id) =>
  sql.first(
    `SELECT count(*) AS orders, coalesce(sum(totalPrice - advancePaid), 0) AS owed
     FROM orders WHERE customerId = $id`,
    { id },
  );

function columnsFrom(sql, typed) {
  const customer = readCustomer(typed);
  return {
    ...customer,
    searchName: searchKey(customer.name),
    phoneNormalized: normalizePhone(customer.phone),
    updatedAt: sql.now,
  };
}

export async function addCustomer(sql, typed) {
  const id = sql.newId();
  await sql.insert('customer', { ...columnsFrom(sql, typed), id, createdAt: sql.now });
  return id;
}

export async function editCustomer(sql, id, typed) {
  const columns = columnsFrom(sql, typed);
  const before = await requireCustomer(sql, id);
  await sql.update('customer', id, columns);
  releasePhotos(sql, [before.photoUri]);
  return id;
}

export async function deleteCustomer(sql, id) {
  const owners = await sql.all(
    `SELECT photoUri FROM customer WHERE id = $id
     UNION SELECT photoUri FROM orders WHERE customerId = $id`,
    { id },
  );
  await sql.run('DELETE FROM customer WHERE id = $id', { id });
  releasePhotos(
    sql,
    owners.map((owner) => owner.photoUri),
  );
}
