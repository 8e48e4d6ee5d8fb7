import { AS_TYPED, GARMENT_PRESETS } from '../../constants/garments';
import { findGarment, withLayout } from '../../rules/garments';
import { FieldProblems, Problem } from '../../rules/problems';
import { parseGarmentLayout, parseGarmentType } from '../../rules/records';

// Recent enough to follow the seasons, and the same work in any shop.
const RECENT_ORDERS = 200;

/** Removed types are included: measurements saved under them stay in use. */
export const listGarmentTypes = async (sql) =>
  (await sql.all('SELECT * FROM garmentType ORDER BY sortOrder')).map(withLayout);

/** The types with their `lastPrice` and `lastQuantity`, the most used first. */
export async function listGarmentChoices(sql) {
  const types = await sql.all(
    `SELECT garmentType.*, last.totalPrice + last.discount AS lastPrice, last.quantity AS lastQuantity
     FROM garmentType
     LEFT JOIN orders AS last ON last.rowid = (
       SELECT rowid FROM orders WHERE garmentTypeId = garmentType.id AND totalPrice > 0 AND altersId IS NULL
       ORDER BY orderNo DESC LIMIT 1)
     LEFT JOIN (
       SELECT garmentTypeId AS usedId, count(*) AS uses
       FROM (SELECT garmentTypeId FROM orders ORDER BY orderNo DESC LIMIT ${RECENT_ORDERS})
       GROUP BY garmentTypeId) ON usedId = garmentType.id
     ORDER BY uses DESC, sortOrder`,
  );
  return types.map(withLayout);
}

const nameTaken = (code) => new FieldProblems({ name: new Problem(code) });

/** The id of the type with this name, which is made if there is none. */
export async function garmentTypeNamed({ sql, newId }, name) {
  const types = await listGarmentTypes(sql);
  const found = findGarment(types, name);
  if (found) return found.id;
  const id = newId();
  await sql.insert('garmentType', { id, name, isPreset: 0, sortOrder: types.length });
  return id;
}

/** Adding the name of a removed type brings that type back. */
export async function addGarmentType(tx, typed) {
  const { name } = parseGarmentType(typed);
  const same = findGarment(await listGarmentTypes(tx.sql), name);
  if (same && !same.isRemoved) throw nameTaken('garmentExists');
  await tx.sql.update('garmentType', await garmentTypeNamed(tx, name), { isRemoved: 0 });
}

/** A preset follows the app's language for as long as it has its own name in `language`. */
export async function renameGarmentType({ sql }, id, typed, language) {
  const { name } = parseGarmentType(typed);
  const same = findGarment(await listGarmentTypes(sql), name);
  if (same && same.id !== id) throw nameTaken(same.isRemoved ? 'garmentRemoved' : 'garmentExists');
  const preset = GARMENT_PRESETS.find(
    (candidate) => candidate.id === id && candidate[language] === name,
  );
  const asTyped = GARMENT_PRESETS.some(({ en }) => en === name) ? name + AS_TYPED : name;
  await sql.update('garmentType', id, { name: preset?.en ?? asTyped, isPreset: preset ? 1 : 0 });
}

export const removeGarmentType = ({ sql }, id) => sql.update('garmentType', id, { isRemoved: 1 });

export function setGarmentLayout({ sql }, id, typed) {
  const { fields, styleSet } = parseGarmentLayout(typed);
  return sql.update('garmentType', id, { fields: JSON.stringify(fields), styleSet });
}
