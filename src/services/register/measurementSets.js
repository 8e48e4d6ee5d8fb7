import { parseMeasurementSet } from '../../rules/measurements';

export async function listMeasurementSets(sql, customerId) {
  const sets = await sql.all(
    `SELECT measurementSet.*, garmentType.name AS garmentName
     FROM measurementSet JOIN garmentType ON garmentType.id = garmentTypeId
     WHERE customerId = $customerId ORDER BY sortOrder`,
    { customerId },
  );
  return sets.map((set) => ({ ...set, values: JSON.parse(set.values) }));
}

export async function saveMeasurementSet(tx, customerId, typed) {
  const set = parseMeasurementSet(typed);
  await tx.sql.run(
    `INSERT INTO measurementSet (id, customerId, garmentTypeId, unit, "values", notes, updatedAt)
     VALUES ($id, $customerId, $garmentTypeId, $unit, $values, $notes, $now)
     ON CONFLICT (customerId, garmentTypeId)
     DO UPDATE SET unit = $unit, "values" = $values, notes = $notes, updatedAt = $now`,
    { ...set, id: tx.newId(), customerId, values: JSON.stringify(set.values), now: tx.now },
  );
  return set.garmentTypeId;
}
