import { parseStyles, withLayout } from '../../rules/garments';
import { chosenSet, hasSameNumbers, parseNumbers } from '../../rules/measurements';
import { parseFields } from '../../rules/problems';
import { parseName } from '../../rules/text';
import { isSame } from '../../utils/paths';
import { requireCustomer } from './customers';
import { garmentTypeNamed } from './garmentTypes';

const withLists = (set) => ({
  ...set,
  values: JSON.parse(set.values),
  styles: JSON.parse(set.styles),
});

/** Each with its garment's name and `fields`. */
export async function listMeasurementSets(sql, customerId) {
  const sets = await sql.all(
    `SELECT measurementSet.*, garmentType.name AS garmentName, fields
     FROM measurementSet JOIN garmentType ON garmentType.id = garmentTypeId
     WHERE customerId = $customerId ORDER BY sortOrder`,
    { customerId },
  );
  return sets.map((set) => ({
    ...withLists(set),
    fields: withLayout({ id: set.garmentTypeId, fields: set.fields }).fields,
  }));
}

/** What a set held before, newest first. */
export const listVersions = async (sql, setId) =>
  (
    await sql.all('SELECT * FROM measurementVersion WHERE setId = $setId ORDER BY sequence DESC', {
      setId,
    })
  ).map(withLists);

/** Saves under the garment that `typed.garment` names, and resolves to that type's id. */
export async function saveMeasurementSet(tx, customerId, typed) {
  const { sql } = tx;
  const { garment } = parseFields({ garment: parseName }, typed);
  const set = { ...parseNumbers(typed), styles: parseStyles(typed.styles ?? []) };
  await requireCustomer(sql, customerId);

  const garmentTypeId = await garmentTypeNamed(tx, garment);
  const before = chosenSet(await listMeasurementSets(sql, customerId), garmentTypeId);
  if (before && hasSameNumbers(before, set) && isSame(before.styles, set.styles))
    return garmentTypeId;
  const columns = {
    ...set,
    values: JSON.stringify(set.values),
    styles: JSON.stringify(set.styles),
    updatedAt: tx.now,
  };
  if (before) {
    await sql.run(
      `INSERT INTO measurementVersion (setId, unit, "values", styles, notes, updatedAt)
       SELECT id, unit, "values", styles, notes, updatedAt FROM measurementSet WHERE id = $id`,
      before,
    );
    await sql.update('measurementSet', before.id, columns);
  } else {
    await sql.insert('measurementSet', { ...columns, id: tx.newId(), customerId, garmentTypeId });
  }
  return garmentTypeId;
}

/** Its history goes too. Orders keep their copies. */
export const deleteMeasurementSet = ({ sql }, id) =>
  sql.run('DELETE FROM measurementSet WHERE id = $id', { id });
