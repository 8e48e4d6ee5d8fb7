const { checkBackup } = require('../../src/services/backup/checkBackup');
const { restoreBackup } = require('../../src/services/backup/restore');

/** A whole restore, with no question between the check and the swap. */
async function restoreFrom(register, uri) {
  const checked = await checkBackup(uri);
  await restoreBackup(register, checked).finally(checked.close);
}

module.exports = { restoreFrom };
