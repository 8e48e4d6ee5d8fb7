import { findGarment } from '../../rules/garments';
import { FieldProblems, Problem } from '../../rules/problems';
import { parseGarmentType } from '../../rules/records';

/** Removed types are included: measurements saved under them stay in use. */
export const listGarmentTypes = (sql) => sql.all('SELECT * FROM garmentType ORDER BY sortOrder');

const nameTaken = (code) => new FieldProblems({ name: new Problem(code) });

/** Adding the name of a removed type brings that type back. */
export async function addGarmentType(tx, typed) {
  const { name } = parseGarmentType(typed);
  const types = await listGarmentTypes(tx.sql);
  const same = findGarment(types, name);
  if (!same) {
    await tx.sql.insert('garmentType', {
      id: tx.newId(),
      name,
      isPreset: 0,
      sortOrder: types.length,
    });
  } else if (same.isRemoved) {
    await tx.sql.update('garmentType', same.id, { isRemoved: 0 });
  } else {
    throw nameTaken('garmentExists');
  }
}

export async function renameGarmentType(tx, id, typed) {
  const { name } = parseGarmentType(typed);
  const same = findGarment(await listGarmentTypes(tx.sql), name);
  if (same && same.id !== id) throw nameTaken(same.isRemoved ? 'garmentRemoved' : 'garmentExists');
  // A preset saved under its own name, in either language, stays a preset.
  if (!same?.isPreset) await tx.sql.update('garmentType', id, { name, isPreset: 0 });
}

export const removeGarmentType = (tx, id) => tx.sql.update('garmentType', id, { isRemoved: 1 });
