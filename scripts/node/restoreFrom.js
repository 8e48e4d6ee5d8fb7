const { pathToFileURL } = require('node:url');
const { checkBackup } = require('../../src/services/backup/checkBackup');
const { restoreBackup } = require('../../src/services/backup/restore');
const { phoneStorage } = require('./phoneStorage');

/** The path of a place in the app's storage. */
const pathOf = (place) => phoneStorage.path('documents', ...place);

/** A whole restore of the file at a path, with no question between the check and the swap. */
async function restoreFrom(register, file) {
  const backup = await checkBackup(pathToFileURL(file).href);
  return restoreBackup(register, backup).finally(backup.close);
}

module.exports = { pathOf, restoreFrom };
