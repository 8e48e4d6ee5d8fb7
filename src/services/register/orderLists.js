import { parseSearch } from '../../rules/search';
import { customerMatches } from './customers';
import { PAGE_SIZE, pageOf } from './paging';

const OWN_COLUMNS =
  'id orderNo garmentLabel quantity piecesTaken deliveryDate status totalPrice advancePaid discount completedAt';

/** Everything that a row shows. */
export const ROW_COLUMNS = {
  ...Object.fromEntries(OWN_COLUMNS.split(' ').map((column) => [column, `orders.${column}`])),
  customerName: 'customer.name',
  customerPhone: 'customer.phone',
};

/** The FROM of the rows whose rowids `picked` selects. */
export const rowsOf = (picked) =>
  `FROM orders CROSS JOIN customer ON customer.id = customerId WHERE orders.rowid IN (${picked})`;

const orderRows = (picked) =>
  `SELECT ${Object.entries(ROW_COLUMNS).map(([name, column]) => `${column} AS ${name}`)} ${rowsOf(picked)}`;

const STATUS_FILTERS = {
  all: null,
  pending: "status = 'pending'",
  done: "status <> 'pending'",
  ready: "status = 'done'",
};

const DATE_INDEXES = { pending: 'ordersPending', ready: 'ordersReadyByDate' };

const FEW_CUSTOMERS = 400;

const filterConditions = ({ filter = 'all', from, to, customerId }) => [
  STATUS_FILTERS[filter],
  from && 'deliveryDate >= $from',
  to && 'deliveryDate <= $to',
  customerId && 'customerId = $customerId',
];

const where = (conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

/**
 * A search that matches few customers starts from them. One that matches many walks the orders by
 * date instead, where a page fills up soon. Either way it reads a small part of a large shop.
 */
async function planList(sql, view, search) {
  if (view.customerId) return { index: 'ordersByCustomer' };
  const byDate = DATE_INDEXES[view.filter] ?? 'ordersByDate';
  if (!search) return { index: byDate };
  const matches = customerMatches(search);
  if (view.filter !== 'pending') {
    const { found, count } = await sql.first(
      `SELECT json_group_array(rowid) AS found, count(*) AS count
       FROM (SELECT rowid FROM customer WHERE ${matches} LIMIT ${FEW_CUSTOMERS})`,
      search,
    );
    if (count < FEW_CUSTOMERS) {
      const ids = 'SELECT id FROM customer WHERE rowid IN (SELECT value FROM json_each($found))';
      return { index: 'ordersByCustomer', condition: `customerId IN (${ids})`, found };
    }
  }
  return {
    index: byDate,
    condition: `EXISTS (SELECT 1 FROM customer WHERE id = customerId AND ${matches})`,
  };
}

/**
 * One page of the orders in a view: `filter`, `searchText`, `customerId`, the days `from` and `to`,
 * and `latestFirst`. An order whose number was typed comes before everything else.
 */
export async function listOrders(sql, view, after) {
  const { searchText = '', size = PAGE_SIZE, latestFirst } = view;
  if (view.onlyId) {
    const only = where(['id = $onlyId', ...filterConditions(view)]);
    return { rows: await sql.all(orderRows(`SELECT rowid FROM orders WHERE ${only}`), view) };
  }
  const search = parseSearch(searchText);
  const { index, condition, found } = await planList(sql, view, search);
  const values = {
    ...view,
    ...search,
    found,
    size,
    lastDate: after?.deliveryDate,
    lastNo: after?.orderNo,
  };
  const hasNumber = Boolean(search?.orderNo);
  const conditions = [
    ...filterConditions(view),
    condition,
    hasNumber && 'orderNo <> $orderNo',
    after && `(deliveryDate, orderNo) ${latestFirst ? '<' : '>'} ($lastDate, $lastNo)`,
  ];
  const sorted = latestFirst ? 'deliveryDate DESC, orderNo DESC' : 'deliveryDate, orderNo';
  const pick = `SELECT rowid FROM orders INDEXED BY ${index} WHERE ${where(conditions)}
    ORDER BY ${sorted} LIMIT $size`;
  const page = pageOf(await sql.all(`${orderRows(pick)} ORDER BY ${sorted}`, values), size);
  if (after || !hasNumber) return page;

  const numbered = where(['orderNo = $orderNo', ...filterConditions(view)]);
  const exact = await sql.all(orderRows(`SELECT rowid FROM orders WHERE ${numbered}`), values);
  return { ...page, rows: [...exact, ...page.rows] };
}
