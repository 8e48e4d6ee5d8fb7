export const addEvent = (tx, orderId, type, note = {}) =>
  tx.sql.insert('orderEvent', {
    id: tx.newId(),
    orderId,
    type,
    at: tx.now,
    note: JSON.stringify(note),
  });

/** In the order that things happened, whatever the clock said. */
export async function listEvents(sql, orderId) {
  const events = await sql.all(
    'SELECT id, type, at, note FROM orderEvent WHERE orderId = $orderId ORDER BY sequence',
    { orderId },
  );
  return events.map((event) => ({ ...event, note: JSON.parse(event.note) }));
}
