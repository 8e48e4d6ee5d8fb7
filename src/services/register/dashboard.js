import { shiftDay } from '../../utils/days';
import { orderRows } from './orderLists';

const PENDING = "orders INDEXED BY ordersPending WHERE status = 'pending'";

const COUNTS = `SELECT
  (SELECT count FROM tally WHERE kind = 'customers') AS customers,
  (SELECT count FROM tally WHERE kind = 'pending') AS pending,
  (SELECT sum(count) FROM tally WHERE kind IN ('done', 'delivered')) AS completed,
  (SELECT count FROM tally WHERE kind = 'done') AS ready,
  (SELECT owed FROM tally WHERE kind = 'done') AS toCollect,
  (SELECT count(*) FROM ${PENDING} AND deliveryDate = $today) AS dueToday,
  (SELECT count(*) FROM ${PENDING} AND deliveryDate < $today) AS overdue,
  (SELECT count(*) FROM orders WHERE deliveryDate = $today AND status <> 'pending') AS doneToday,
  (SELECT json_group_object(deliveryDate, count) FROM (
     SELECT deliveryDate, count(*) AS count FROM ${PENDING}
     AND deliveryDate > $today AND deliveryDate <= $lastDay GROUP BY deliveryDate)) AS pendingByDay,
  notBackedUpSince
  FROM registerState`;

const SECTIONS = {
  dueToday: { source: `${PENDING} AND deliveryDate = $today`, sorted: 'deliveryDate, orderNo' },
  overdue: { source: `${PENDING} AND deliveryDate < $today`, sorted: 'deliveryDate, orderNo' },
  ready: {
    source: "orders INDEXED BY ordersReady WHERE status = 'done'",
    sorted: 'completedAt, orderNo',
  },
};

// One statement for all three lists, since each trip to the database delays the screen.
const ROWS = Object.entries(SECTIONS)
  .map(([name, { source, sorted }]) => {
    const pick = `SELECT rowid FROM ${source} ORDER BY ${sorted} LIMIT $${name}`;
    return `SELECT * FROM (${orderRows(pick, `'${name}' AS section,`)} ORDER BY ${sorted} LIMIT -1)`;
  })
  .join(' UNION ALL ');

/** `limits` says how many rows to read of dueToday, overdue and ready. */
export async function getDashboard(sql, { today, limits }) {
  const days = [1, 2, 3, 4, 5, 6, 7].map((ahead) => shiftDay(today, ahead));
  const { pendingByDay, notBackedUpSince, ...counts } = await sql.first(COUNTS, {
    today,
    lastDay: days[6],
  });
  const rows = await sql.all(ROWS, { today, ...limits });
  const byDay = JSON.parse(pendingByDay);
  return {
    today,
    counts,
    notBackedUpSince,
    week: days.map((day) => ({ day, count: byDay[day] ?? 0 })),
    rows: Object.fromEntries(
      Object.keys(SECTIONS).map((name) => [name, rows.filter((row) => row.section === name)]),
    ),
  };
}
