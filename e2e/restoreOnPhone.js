// Restores a backup through the phone's code path, and prints the register that results.
require('../scripts/node/register');
const fs = require('node:fs');
const { pathToFileURL } = require('node:url');
const { dumpRegister } = require('../scripts/faults/audit');
const { phoneStorage } = require('../scripts/node/phoneStorage');
const { restoreFrom } = require('../scripts/node/restoreFrom');
const { openRegister } = require('../src/services/database/openRegister');

(async () => {
  const root = phoneStorage.use();
  const register = await openRegister();
  await restoreFrom(register, pathToFileURL(process.argv[2]).href);
  console.log(JSON.stringify(await register.read(dumpRegister)));
  fs.rmSync(root, { recursive: true });
})();
