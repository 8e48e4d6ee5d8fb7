import { untilPause } from '../../utils/idle';
import { sweepScratch } from '../database/scratch';
import { copyFile, deleteFile, listFiles, sourceAt } from '../device/files';
import { noteFailure } from '../errorLog';
import { sweepPhotos } from '../register/photos';
import { pruneOutgoing } from './backUp';
import { checkBackup } from './checkBackup';
import { shelveCopy, sweepShelf } from './copyShelf';
import { keepDailyCopy } from './earlierCopies';
import { backUpToFolderIfDue } from './folderBackups';
import { inTurn, isTurnAwaited } from './turns';

/** Where format 1 kept what its last restore replaced. */
const REPLACED_FOLDER = 'replaced';

/** That file may be the only copy of its work, so it joins the earlier copies. */
export async function shelveReplacedData() {
  for (const name of await listFiles(REPLACED_FOLDER)) {
    const { summary, close } = await checkBackup(await sourceAt(REPLACED_FOLDER, name));
    await close();
    await shelveCopy('restore', async (place) => {
      // Copied, not moved: a file on the shelf counts as a leftover until it has its card.
      await copyFile([REPLACED_FOLDER, name], place);
      return { summary };
    });
    await deleteFile(REPLACED_FOLDER, name);
  }
}

async function sweepLeftovers(register) {
  await sweepScratch();
  await sweepShelf();
  await pruneOutgoing(register.now());
  // Format 1's scratch folder.
  for (const name of await listFiles('restoring')) await deleteFile('restoring', name);
  await register.query(sweepPhotos);
}

/**
 * Returns the function that does the idle-time jobs that are due, and resolves to the problems met.
 * One job's failure does not stop the next.
 */
export function createUpkeep(register) {
  let firstJobs = [sweepLeftovers, shelveReplacedData];
  return () =>
    inTurn(async () => {
      const jobs = [...firstJobs, keepDailyCopy, backUpToFolderIfDue];
      firstJobs = [];
      const problems = [];
      for (const job of jobs) {
        await job(register, () => untilPause(isTurnAwaited)).catch((error) =>
          problems.push(noteFailure(error, 'backupFailed')),
        );
      }
      return problems;
    });
}
