/** Resolves to the event's number. */
export const addEvent = ({ sql, now, newId }, orderId, type, note = {}) =>
  sql.insert('orderEvent', { id: newId(), orderId, type, at: now, note: JSON.stringify(note) });

/** The `latest` events, in the order that they happened whatever the clock said, with their money. */
export async function listEvents(sql, orderId, latest = -1) {
  const events = await sql.all(
    `SELECT sequence, type, at, note,
       (SELECT json_object('receiptNo', receiptNo, 'amount', amount, 'isTakenBack', isTakenBack)
        FROM payment WHERE orderId = $orderId AND eventNo = orderEvent.sequence) AS payment
     FROM orderEvent WHERE orderId = $orderId ORDER BY sequence DESC LIMIT $latest`,
    { orderId, latest },
  );
  return events.reverse().map((event) => ({
    ...event,
    note: JSON.parse(event.note),
    payment: JSON.parse(event.payment),
  }));
}

export const changeIn = (event, field) =>
  event.note.changes?.find((change) => change.field === field);
