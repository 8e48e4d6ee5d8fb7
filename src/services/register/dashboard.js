import { mapValues } from '../../utils/collections';
import { dateOf, shiftDay } from '../../utils/days';
import { remembered } from '../../utils/remembered';
import { ROW_COLUMNS, rowsOf } from './orderLists';

/** An order that has been ready for longer than this is a long wait. */
export const LONG_WAIT_DAYS = 30;

const PENDING = "orders INDEXED BY ordersPending WHERE status = 'pending'";
const READY = "orders INDEXED BY ordersReady WHERE status = 'done'";

const tallyOf = (column, kind) => `(SELECT ${column} FROM tally WHERE kind = '${kind}')`;

const COUNTS = {
  customers: tallyOf('count', 'customers'),
  pending: tallyOf('count', 'pending'),
  completed: `${tallyOf('count', 'done')} + ${tallyOf('count', 'delivered')}`,
  ready: tallyOf('count', 'done'),
  toCollect: tallyOf('owed', 'done'),
  owedAfterDelivery: tallyOf('owed', 'delivered'),
  dueToday: `(SELECT count(*) FROM ${PENDING} AND deliveryDate = $today)`,
  overdue: `(SELECT count(*) FROM ${PENDING} AND deliveryDate < $today)`,
  doneToday: "(SELECT count(*) FROM orders WHERE deliveryDate = $today AND status <> 'pending')",
  // The recent ones are counted, since a shop that never taps Delivered has years of the others.
  longWaits: `${tallyOf('count', 'done')} - (SELECT count(*) FROM ${READY} AND completedAt >= $recent)`,
};

const SECTIONS = {
  dueToday: { source: `${PENDING} AND deliveryDate = $today`, sorted: 'deliveryDate, orderNo' },
  overdue: { source: `${PENDING} AND deliveryDate < $today`, sorted: 'deliveryDate, orderNo' },
  ready: { source: READY, sorted: 'completedAt DESC, orderNo DESC' },
};

const jsonObject = (expressions) =>
  `json_object(${Object.entries(expressions).map(([name, expression]) => `'${name}', ${expression}`)})`;

function sectionRows({ source, sorted }, name) {
  const row = jsonObject({ ...ROW_COLUMNS, section: `'${name}'` });
  const picked = `SELECT rowid AS position FROM ${source} ORDER BY ${sorted} LIMIT $${name}`;
  return `json((SELECT json_group_array(${row} ORDER BY ${sorted}) ${rowsOf(picked)}))`;
}

// One statement and one value, since each trip to the database delays the screen.
const DASHBOARD = `SELECT ${jsonObject({
  counts: jsonObject(COUNTS),
  rows: jsonObject(mapValues(SECTIONS, sectionRows)),
  piecesByDay: `json((SELECT json_group_object(deliveryDate, pieces) FROM (
    SELECT deliveryDate, sum(quantity) AS pieces FROM ${PENDING}
    AND deliveryDate > $today AND deliveryDate <= $lastDay GROUP BY deliveryDate)))`,
  notBackedUpSince: 'notBackedUpSince',
})} AS dashboard FROM registerState`;

const daysAround = remembered((today) => ({
  days: [1, 2, 3, 4, 5, 6, 7].map((ahead) => shiftDay(today, ahead)),
  recent: dateOf(shiftDay(today, -LONG_WAIT_DAYS)).getTime(),
}));

/** `limits` says how many rows to read of dueToday, overdue and ready. */
export async function getDashboard(sql, { today, limits }) {
  const { days, recent } = daysAround(today);
  const { dashboard } = await sql.first(DASHBOARD, { today, lastDay: days[6], recent, ...limits });
  const { piecesByDay, ...found } = JSON.parse(dashboard);
  return { ...found, today, week: days.map((day) => ({ day, pieces: piecesByDay[day] ?? 0 })) };
}
