import { readShop } from '../../rules/records';

export const getShop = (sql) => sql.first('SELECT * FROM shop');

export async function saveShop(sql, typed) {
  const shop = readShop(typed);
  if (await getShop(sql)) await sql.update('shop', 'shop', shop);
  else await sql.insert('shop', { ...shop, id: 'shop', createdAt: sql.now });
  return getShop(sql);
}
