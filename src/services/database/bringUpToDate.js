import { areSearchKeysStale, remakeSearchKeys } from '../register/searchKeys';
import { migrate } from './migrations';

/** The one path from any released format to today's, for the register and for a backup's copy. */
export async function bringUpToDate(connection, options) {
  await migrate(connection, options);
  if (await connection.query(areSearchKeysStale)) await connection.transact(remakeSearchKeys);
}
