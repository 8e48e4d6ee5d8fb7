/** What tells one register from another. `shopSince` is the same in every copy of a shop. */
export const summaryOf = (sql) =>
  sql.first(
    `SELECT shop.name AS shopName, shop.createdAt AS shopSince, registerState.*,
       (SELECT count FROM tally WHERE kind = 'customers') AS customers,
       (SELECT sum(count) FROM tally WHERE kind <> 'customers') AS orders
     FROM shop, registerState`,
  );

export const isSameShop = (first, second) => first.shopSince === second.shopSince;

export const holdsSameWork = (first, second) =>
  isSameShop(first, second) &&
  first.revision === second.revision &&
  first.workedAt === second.workedAt;

/** Why restoring `file` over `phone` deserves a second look, or null. */
export function warningFor(phone, file) {
  if (!phone) return null;
  if (!isSameShop(phone, file)) return 'otherShop';
  return phone.workedAt > file.workedAt || phone.revision > file.revision ? 'older' : null;
}
