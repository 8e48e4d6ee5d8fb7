import { parseShop } from '../../rules/records';

export const getShop = (sql) => sql.first('SELECT * FROM shop');

export async function saveShop(tx, typed) {
  const shop = parseShop(typed);
  if (await getShop(tx.sql)) await tx.sql.update('shop', 'shop', shop);
  else await tx.sql.insert('shop', { ...shop, id: 'shop', createdAt: tx.now });
  return getShop(tx.sql);
}
