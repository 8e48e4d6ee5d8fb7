const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** The folder that stands for the phone's app storage when the services run on Node. */
const phoneStorage = {
  root: null,
  /** Points the stand-ins at `root`, or at a new empty folder. */
  use(root = fs.mkdtempSync(path.join(os.tmpdir(), 'tailor-'))) {
    for (const folder of ['documents', 'cache', 'outside/card'])
      fs.mkdirSync(path.join(root, folder), { recursive: true });
    this.root = root;
    return root;
  },
  path(...names) {
    return path.join(this.root, ...names);
  },
};

module.exports = { phoneStorage };
