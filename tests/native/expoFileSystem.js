/**
 * expo-file-system's native module on a temporary folder, following its Swift and Kotlin sources. The library's own
 * `File`, `Directory` and `Paths` run on top of it, and the files are real: `fileURLToPath(uri)` finds them.
 */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { Platform } = require('react-native');

const android = Platform.OS === 'android';
const failure = (code, message) => Object.assign(new Error(message), { code });
const uriOf = (place) => pathToFileURL(place).href.replace(/[[\]|^]/g, encodeURIComponent);
const statOf = (place) => fs.statSync(place, { throwIfNoEntry: false });

let root = '';
const provided = new Map();

/** What a test can arrange. It is reset after each test. */
const phoneDisk = {
  /** While set, a write stops half way and fails. */
  full: false,
  /** The folder that the user picks; null cancels. */
  pickedFolder: null,

  /** The URI of a folder, which is made. The space in its path catches a forgotten decoding. */
  folder(name) {
    root ||= fs.mkdtempSync(path.join(os.tmpdir(), 'audit phone-'));
    fs.mkdirSync(path.join(root, name), { recursive: true });
    return `${uriOf(path.join(root, name))}/`;
  },
  /** Writes a file such as `Caches/DocumentPicker/1.pdf`, and returns its URI. */
  write(name, content) {
    const place = path.join(fileURLToPath(phoneDisk.folder(path.dirname(name))), path.basename(name));
    fs.writeFileSync(place, content);
    return uriOf(place);
  },
  read: (uri) => fs.readFileSync(pathOf(uri)),
  /** Another Android app's file. That app alone chooses its name and URI, and may send it through a pipe. */
  provide(name, content, { tail = provided.size + 1, piped = false } = {}) {
    const uri = `content://other.app/files/${tail}`;
    const place = fileURLToPath(phoneDisk.write(`Other app/${provided.size}${path.extname(name)}`, content));
    provided.set(uri, { place, name, piped });
    return uri;
  },
  nameOf: (uri) => provided.get(uri)?.name,
  reset() {
    if (root) fs.rmSync(root, { recursive: true, force: true });
    root = '';
    provided.clear();
    Object.assign(phoneDisk, { full: false, pickedFolder: null });
  },
};

function pathOf(uri) {
  if (uri.startsWith('content:')) return provided.get(uri)?.place ?? '/no such provider';
  // java.net.URI.create
  if (android && /[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}

function store(place, bytes, append) {
  const written = phoneDisk.full ? bytes.subarray(0, bytes.length >> 1) : bytes;
  fs.writeFileSync(place, written, { flag: append ? 'a' : 'w' });
  if (phoneDisk.full) throw new Error(android ? 'ENOSPC (No space left on device)' : 'There isn’t enough space.');
}

class FileSystemPath {
  constructor(uri) {
    this.address = uri;
  }
  get place() {
    return pathOf(this.address);
  }
  validatePath() {}
  delete() {
    if (!statOf(this.place)) throw failure('ERR_UNABLE_TO_DELETE', 'path does not exist');
    fs.rmSync(this.place, { recursive: true });
  }
  targetOf(destination, { overwrite = false } = {}) {
    const into = destination instanceof FileSystemDirectory && (this instanceof FileSystemFile || destination.exists);
    const name = phoneDisk.nameOf(this.address) ?? path.basename(this.place);
    const target = into ? path.join(destination.place, name) : destination.place;
    if (!statOf(path.dirname(target))) throw failure('ERR_DESTINATION_DOES_NOT_EXIST', 'Destination does not exist');
    if (statOf(target) && !overwrite) {
      throw failure(android ? 'ERR_DESTINATION_ALREADY_EXISTS' : 'ERR_UNEXPECTED', 'Destination already exists');
    }
    fs.rmSync(target, { recursive: true, force: true });
    return target;
  }
  copySync(destination, options) {
    const target = this.targetOf(destination, options);
    if (provided.get(this.address)?.piped) store(target, Buffer.alloc(0));
    else if (this instanceof FileSystemFile) store(target, fs.readFileSync(this.place));
    else fs.cpSync(this.place, target, { recursive: true });
  }
  moveSync(destination, options) {
    const target = this.targetOf(destination, options);
    fs.renameSync(this.place, target);
    this.address = uriOf(target);
  }
  async copy(destination, options) {
    await Promise.resolve();
    this.copySync(destination, options);
  }
  async move(destination, options) {
    await Promise.resolve();
    this.moveSync(destination, options);
  }
  rename(name) {
    this.moveSync(new FileSystemFile(uriOf(path.join(path.dirname(this.place), name))));
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return this.address.replace(/\/$/, '');
  }
  get exists() {
    return statOf(this.place)?.isFile() ?? false;
  }
  /** The typings promise 0 for a missing file, but both platforms give null. */
  get size() {
    return statOf(this.place)?.size ?? null;
  }
  get type() {
    return { '.pdf': 'application/pdf', '.jpg': 'image/jpeg', '.csv': 'text/csv' }[path.extname(this.place)] ?? null;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw failure('ERR_UNABLE_TO_CREATE', 'it already exists');
    if (intermediates) fs.mkdirSync(path.dirname(this.place), { recursive: true });
    fs.writeFileSync(this.place, '');
  }
  write(content, { encoding = 'utf8', append = false } = {}) {
    store(this.place, Buffer.from(content, encoding), append);
  }
  bytesSync() {
    return Uint8Array.from(fs.readFileSync(this.place));
  }
  textSync() {
    return fs.readFileSync(this.place, 'utf8');
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return this.textSync();
  }
  async base64() {
    return fs.readFileSync(this.place, 'base64');
  }
  open() {
    if (this.address.startsWith('content:')) throw new Error(`File handle is not supported for ${this.address}`);
    const bytes = this.bytesSync();
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        const part = bytes.slice(this.offset, this.offset + length);
        this.offset += part.length;
        return part;
      },
      close() {},
    };
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return this.address.replace(/\/?$/, '/');
  }
  get exists() {
    return statOf(this.place)?.isDirectory() ?? false;
  }
  get size() {
    if (!this.exists) return android ? 0 : null;
    const all = fs.readdirSync(this.place, { recursive: true }).map((name) => statOf(path.join(this.place, name)));
    return all.reduce((sum, stat) => sum + (stat.isFile() ? stat.size : 0), 0);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw failure('ERR_UNABLE_TO_CREATE', 'it already exists');
    fs.mkdirSync(this.place, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.place, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(path.join(this.place, entry.name)),
    }));
  }
}

const nativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return phoneDisk.folder('Documents');
  },
  get cacheDirectory() {
    return phoneDisk.folder('Caches');
  },
  get availableDiskSpace() {
    return phoneDisk.full ? 0 : 64 * 2 ** 30;
  },
  async pickDirectoryAsync() {
    if (phoneDisk.pickedFolder) return { uri: phoneDisk.pickedFolder };
    throw failure(android ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED', 'Cancelled by the user');
  },
};

/** The older API, which streams. */
const legacy = { copyAsync: async ({ from, to }) => store(pathOf(to), phoneDisk.read(from)) };

/** React Native's, as far as it reads a `content://` URI into a blob. */
class BlobRequest {
  open(_method, uri) {
    const name = phoneDisk.nameOf(uri);
    this.response = name === undefined ? null : { data: { name }, close() {} };
  }
  send() {
    void Promise.resolve().then(() => this.onloadend());
  }
}

module.exports = { nativeModule, legacy, BlobRequest, phoneDisk };
