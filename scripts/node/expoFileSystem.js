// The part of expo-file-system that the app uses, on Node's files. It refuses what a phone refuses.
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { phoneStorage } = require('./phoneStorage');

class Entry {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  delete() {
    fs.unlinkSync(this.path);
  }
  async copy(target, { overwrite } = {}) {
    await fs.promises.copyFile(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
  open() {
    const descriptor = fs.openSync(this.path);
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

const folder = (name) => new Directory(pathToFileURL(phoneStorage.path(name)).href);

const Paths = {
  get document() {
    return folder('documents');
  },
  get cache() {
    return folder('cache');
  },
};

module.exports = { Directory, File, FileMode: { ReadOnly: 'r' }, Paths };
