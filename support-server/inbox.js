// A folder with each message in `<id>.json`. Any other file there is one still being written.
const { randomUUID } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const fs = require('node:fs/promises');
const path = require('node:path');

/** Linking a finished file never replaces an earlier one, and never leaves half a message. */
async function storeOnce(folder, message) {
  const unfinished = path.join(folder, `.${randomUUID()}`);
  try {
    await fs.writeFile(unfinished, JSON.stringify(message), { flush: true, mode: 0o600 });
    await fs.link(unfinished, path.join(folder, `${message.id}.json`));
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await fs.rm(unfinished, { force: true });
  }
}

const messagesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map((name) => JSON.parse(readFileSync(path.join(folder, name))));

module.exports = { messagesIn, storeOnce };
