import { parseSearch } from '../../rules/search';
import { keyset, searchRows } from './customerSearch';
import { PAGE_SIZE, pageOf } from './paging';

const EVERYONE = { from: 'customer INDEXED BY customerByName', where: 'true', rank: 0 };

const SORTED = 'searchName, phoneNormalized, customer.rowid';
const IS_LATER = `(${SORTED}) > ($lastName, $lastPhone, $lastPosition)`;

/** One page of customers, by name, or with the best matches of `searchText` first. */
export async function listCustomers(sql, { searchText = '', size = PAGE_SIZE }, after) {
  const place = {
    lastRank: after?.rank,
    lastName: after?.searchName,
    lastPhone: after?.phoneNormalized,
    lastPosition: after?.position,
  };

  function readStage(stage, values, limit) {
    const { order, later } = keyset(stage, SORTED, IS_LATER, after);
    return sql.records(
      [
        'rank',
        'position',
        'id',
        'name',
        'phone',
        'bookNo',
        'photoUri',
        'searchName',
        'phoneNormalized',
        'openOrders',
      ],
      `SELECT *, (SELECT count(*) FROM orders WHERE customerId = customer.id AND status <> 'delivered') AS openOrders
       FROM (SELECT customer.rowid AS position, ${stage.rank} AS rank FROM ${stage.from}
             WHERE ${stage.where} AND ${later} ORDER BY ${order} LIMIT $limit)
       CROSS JOIN customer ON customer.rowid = position ORDER BY rank, ${SORTED}`,
      { ...values, ...place, limit },
    );
  }

  const search = parseSearch(searchText);
  return pageOf(
    await (search
      ? searchRows(sql, search, { size, after }, readStage)
      : readStage(EVERYONE, {}, size)),
    size,
  );
}
