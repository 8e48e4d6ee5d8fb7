import { isPhotoName } from '../../rules/photos';
import { asProblem, Problem } from '../../rules/problems';
import { isSound, schemaOf, schemaOfFormat } from '../database/soundness';
import { listPhotosInUse } from '../register/photos';
import { layoutOf } from './layouts';
import { summaryOf } from './summary';

const schemas = {};

async function expectedSchema(version) {
  schemas[version] ??= await schemaOfFormat(version, layoutOf(version).tables);
  return schemas[version];
}

export const isDamage = (error) => asProblem(error).code === 'registerDamaged';

/** Whether the records of a backup can be restored. Back up and Restore both ask this. */
export async function areRecordsWhole(copy, version, onProgress) {
  // First, so that no trigger or view from a stranger's file ever runs.
  const schema = await copy.query(schemaOf);
  if (!/backup(Info|Photo)/.test(schema)) throw new Problem('notBackup');
  return (
    schema === (await expectedSchema(version)) &&
    (await isSound(copy, onProgress)) &&
    (await copy.query(listPhotosInUse)).every(isPhotoName) &&
    (await copy.query(summaryOf)) !== null
  );
}
