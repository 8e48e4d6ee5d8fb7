import { monthOf, shiftMonth } from '../../utils/days';

const MONTHS_SHOWN = 12;

/** `debtors` is how many of those who owe after delivery to list, largest debt first. */
export async function getAccounts(sql, { today, debtors }) {
  const months = Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    shiftMonth(monthOf(today), index + 1 - MONTHS_SHOWN),
  );
  const { byMonth, ...totals } = await sql.first(
    `SELECT (SELECT total(amount) FROM takings WHERE day = $today) AS receivedToday,
       (SELECT owed FROM tally WHERE kind = 'delivered') AS owed,
       (SELECT json_group_object(month, amount) FROM (
          SELECT substr(day, 1, 7) AS month, sum(amount) AS amount FROM takings
          WHERE day > $firstMonth GROUP BY month)) AS byMonth`,
    { today, firstMonth: months[0] },
  );
  const owing = await sql.all(
    `SELECT customer.id, name, phone, largest.owed, count(*) AS orders, min(deliveredAt) AS since
     FROM (SELECT * FROM debt ORDER BY owed DESC LIMIT $debtors + 1) AS largest
     CROSS JOIN customer ON customer.id = largest.customerId
     CROSS JOIN orders ON orders.customerId = customer.id AND status = 'delivered' AND totalPrice > advancePaid
     GROUP BY customer.id ORDER BY largest.owed DESC, name`,
    { debtors },
  );
  const amounts = JSON.parse(byMonth);
  return {
    ...totals,
    months: months.map((month) => ({ month, amount: amounts[month] ?? 0 })),
    debtors: owing.slice(0, debtors),
    hasMoreDebtors: owing.length > debtors,
  };
}

const daysIn = (month) => ({ from: `${month}-01`, to: `${month}-31` });

/** The days of a month on which money changed hands, newest first. */
export const listTakings = (sql, month) =>
  sql.all(
    `SELECT day, amount FROM takings WHERE day BETWEEN $from AND $to
     AND EXISTS (SELECT 1 FROM payment WHERE payment.day = takings.day AND NOT isTakenBack) ORDER BY day DESC`,
    daysIn(month),
  );

/** Each sum that changed hands, newest first. A deleted order's has no name and no numbers. */
export async function listReceipts(sql, { from, to = from, limit }) {
  const receipts = await sql.all(
    `SELECT receiptNo, day, kind, sum(amount) AS amount, max(orderId) AS orderId,
       json_group_array(DISTINCT name) FILTER (WHERE name IS NOT NULL) AS names,
       json_group_array(orderNo) FILTER (WHERE orderNo IS NOT NULL) AS orderNos
     FROM payment LEFT JOIN orders ON orders.id = orderId LEFT JOIN customer ON customer.id = customerId
     WHERE day BETWEEN $from AND $to AND NOT isTakenBack
     GROUP BY day, receiptNo ORDER BY day DESC, receiptNo DESC LIMIT $limit`,
    { from, to, limit },
  );
  return receipts.map((receipt) => ({
    ...receipt,
    names: JSON.parse(receipt.names),
    orderNos: JSON.parse(receipt.orderNos).sort((first, second) => first - second),
  }));
}

export const listMonthReceipts = (sql, month, limit) =>
  listReceipts(sql, { ...daysIn(month), limit });
