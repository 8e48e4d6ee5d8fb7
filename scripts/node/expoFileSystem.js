// The part of expo-file-system that the app uses, on Node's files. It refuses what a phone refuses.
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { phoneStorage } = require('./phoneStorage');

// Another app's files, such as a memory card's, are under this address and in the folder `outside`.
const OUTSIDE = 'content://outside';

class Entry {
  constructor(base, ...names) {
    const uri = base.uri ?? base;
    this.isOutside = uri.startsWith(OUTSIDE);
    const start = this.isOutside
      ? phoneStorage.path('outside', uri.slice(OUTSIDE.length))
      : fileURLToPath(uri);
    this.path = path.join(start, ...names);
  }
  get uri() {
    if (!this.isOutside) return pathToFileURL(this.path).href;
    return `${OUTSIDE}/${path.relative(phoneStorage.path('outside'), this.path)}`;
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
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get modificationTime() {
    return fs.statSync(this.path).mtimeMs;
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
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(contents, { encoding } = {}) {
    fs.writeFileSync(this.path, contents, { encoding });
  }
  delete() {
    fs.unlinkSync(this.path);
  }
  /** As on a phone, overwriting deletes the target first. */
  placeIn(target, { overwrite } = {}) {
    const place = target instanceof Directory ? path.join(target.path, this.name) : target.path;
    if (overwrite) fs.rmSync(place, { force: true });
    if (fs.existsSync(place)) throw new Error('The destination already exists');
    return place;
  }
  async copy(target, options) {
    await fs.promises.copyFile(this.path, this.placeIn(target, options));
  }
  async move(target, options) {
    await fs.promises.rename(this.path, this.placeIn(target, options));
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = Buffer.allocUnsafeSlow(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    return new Directory(OUTSIDE, 'card');
  }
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
  get availableDiskSpace() {
    const { bavail, bsize } = fs.statfsSync(phoneStorage.root);
    return bavail * bsize;
  },
};

module.exports = { Directory, File, FileMode: { ReadOnly: 'r', WriteOnly: 'w' }, Paths };
