import { readMeasurementSet } from '../../rules/measurements';

export async function listMeasurementSets(sql, customerId) {
  const sets = await sql.all(
    `SELECT measurementSet.*, garmentType.name AS garmentName
     FROM measurementSet JOIN garmentType ON garmentType.id = garmentTypeId
     WHERE customerId = $customerId ORDER BY sortOrder`,
    { customerId },
  );
  return sets.map((set) => ({ ...set, values: JSON.parse(set.values) }));
}

export async function saveMeasurementSet(sql, customerId, typed) {
  const set = readMeasurementSet(typed);
  await sql.run(
    `INSERT INTO measurementSet (id, customerId, garmentTypeId, unit, "values", notes, updatedAt)
     VALUES ($id, $customerId, $garmentTypeId, $unit, $values, $notes, $now)
     ON CONFLICT (customerId, garmentTypeId)
     DO UPDATE SET unit = $unit, "values" = $values, notes = $notes, updatedAt = $now`,
    { ...set, id: sql.newId(), customerId, values: JSON.stringify(set.values), now: sql.now },
  );
  return set.garmentTypeId;
}
