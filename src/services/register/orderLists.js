import { parseSearch } from '../../rules/search';
import { FEW_CUSTOMERS, keyset, searchRows } from './customerSearch';
import { PAGE_SIZE, pageOf } from './paging';

const OWN_COLUMNS =
  'id orderNo garmentLabel quantity piecesTaken deliveryDate status totalPrice advancePaid discount completedAt';

/** Everything that a row shows. */
export const ROW_COLUMNS = {
  ...Object.fromEntries(OWN_COLUMNS.split(' ').map((column) => [column, `orders.${column}`])),
  customerName: 'customer.name',
  customerPhone: 'customer.phone',
};

/** The FROM of the rows that `picked` selects, each by its rowid as `position`. */
export const rowsOf = (picked) =>
  `FROM (${picked}) CROSS JOIN orders ON orders.rowid = position CROSS JOIN customer ON customer.id = customerId`;

const STATUS_FILTERS = {
  all: null,
  pending: "status = 'pending'",
  done: "status <> 'pending'",
  ready: "status = 'done'",
};

const DATE_INDEXES = { pending: 'ordersPending', ready: 'ordersReadyByDate' };

// `5` is an order or a book number, and not every phone with a 5 in it.
const FEWEST_PHONE_DIGITS = 3;

const inView = ({ filter = 'all', from, to, customerId }) =>
  [
    STATUS_FILTERS[filter],
    from && 'deliveryDate >= $from',
    to && 'deliveryDate <= $to',
    customerId && 'customerId = $customerId',
  ]
    .filter(Boolean)
    .join(' AND ') || 'true';

const byDate = (view) =>
  `orders INDEXED BY ${view.customerId ? 'ordersByCustomer' : (DATE_INDEXES[view.filter] ?? 'ordersByDate')}`;

/** Reads the orders of a view that `source` selects with its `from` and `where`, by its `rank`. */
function readOrders(sql, view, after, source, values) {
  const sorted = view.latestFirst ? 'deliveryDate DESC, orderNo DESC' : 'deliveryDate, orderNo';
  const isLater = `(deliveryDate, orderNo) ${view.latestFirst ? '<' : '>'} ($lastDate, $lastNo)`;
  const { order, later } = keyset(source, sorted, isLater, after);
  const picked = `SELECT orders.rowid AS position, ${source.rank} AS rank FROM ${source.from}
    WHERE ${source.where} AND ${inView(view)} AND ${later} ORDER BY ${order} LIMIT $limit`;
  const columns = Object.entries(ROW_COLUMNS).map(([name, column]) => `${column} AS ${name}`);
  return sql.records(
    ['rank', ...Object.keys(ROW_COLUMNS)],
    `SELECT rank, ${columns} ${rowsOf(picked)} ORDER BY rank, ${sorted}`,
    {
      ...view,
      ...values,
      lastRank: after?.rank,
      lastDate: after?.deliveryDate,
      lastNo: after?.orderNo,
    },
  );
}

/**
 * The orders of a search stage's customers. A few customers are gone through one by one. For many,
 * the orders are walked by date, where a page fills up soon.
 */
async function ordersOfStage(sql, view, stage, values) {
  const { from, where, rank } = stage;
  const probe = `SELECT count(*) AS count FROM (SELECT 1 FROM ${from} WHERE ${where} LIMIT ${FEW_CUSTOMERS})`;
  const isMany =
    typeof rank === 'number' && (await sql.first(probe, values)).count === FEW_CUSTOMERS;
  return isMany
    ? {
        rank,
        from: byDate(view),
        where: `EXISTS (SELECT 1 FROM customer WHERE id = customerId AND ${where})`,
      }
    : {
        rank,
        where,
        from: `${from} CROSS JOIN orders INDEXED BY ordersByCustomer ON customerId = customer.id`,
      };
}

/**
 * One page of the orders in a view: `filter`, `searchText`, `customerId`, the days `from` and `to`,
 * and `latestFirst`. An order whose number was typed comes first, and `onlyId` looks up one row.
 */
export async function listOrders(sql, view, after) {
  const { searchText = '', size = PAGE_SIZE, isExact } = view;
  const read = (source, values) => readOrders(sql, view, after, source, { limit: size, ...values });
  if (view.onlyId) {
    const found = await read({ from: 'orders', where: 'id = $onlyId', rank: 0 });
    return { rows: found.map(({ rank, ...row }) => row) };
  }
  const search = parseSearch(searchText);
  if (!search) return pageOf(await read({ from: byDate(view), where: 'true', rank: 0 }), size);

  const numbered =
    search.orderNo && !after
      ? await read({ from: 'orders', where: 'orderNo = $orderNo', rank: -1 }, search)
      : [];
  if (search.isOrderNoOnly) return { rows: numbered, next: null };
  const options = { size, after, isExact, fewestDigits: FEWEST_PHONE_DIGITS };
  const rows = await searchRows(sql, search, options, async (stage, values, limit) => {
    const source = await ordersOfStage(sql, view, stage, values);
    return read(
      { ...source, where: `${source.where} AND orderNo IS NOT $orderNo` },
      { ...values, limit },
    );
  });
  return { ...pageOf(rows, size), rows: [...numbered, ...rows] };
}
