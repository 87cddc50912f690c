/**
 * react-native-zip-archive's native module on real files, following its Java and Objective-C sources. The library's
 * own JavaScript runs on top of it.
 */
const fs = require('node:fs');
const path = require('node:path');
const { crc32 } = require('node:zlib');
const JSZip = require('jszip');
const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');

const { phoneDisk } = require('./expoFileSystem');

const android = Platform.OS === 'android';
const failure = (code, message) => Object.assign(new Error(message), { code });
const noSpace = (code, onIos) => failure(code, android ? 'write failed: ENOSPC (No space left on device)' : onIos);

const withSlashes = (name) => name.replaceAll('\\', '/');

/** One flag for all operations; each new one clears it. */
let cancelled = false;

async function nextEntry() {
  nativeZip.beforeEntry();
  await new Promise((resolve) => setTimeout(resolve));
  if (cancelled) throw failure('ERR_CANCELLED', 'Operation cancelled');
}

async function entriesOf(source) {
  cancelled = false;
  try {
    return Object.values((await JSZip.loadAsync(fs.readFileSync(source))).files);
  } catch {
    throw android
      ? failure('ERR_CORRUPT_ARCHIVE', 'Zip headers not found')
      : failure('ERR_FILE_NOT_FOUND', 'failed to open zip file');
  }
}

const nativeModule = {
  addListener() {},
  removeListeners() {},
  cancel: async () => void (cancelled = true),

  /** A folder's content goes to the top of the zip. Paths are taken as they are, with no decoding. */
  async zipFiles([folder], target) {
    cancelled = false;
    const zip = new JSZip();
    for (const name of fs.readdirSync(folder, { recursive: true })) {
      await nextEntry();
      if (phoneDisk.full) throw noSpace('ERR_ZIP', 'unable to zip');
      if (fs.statSync(path.join(folder, name)).isFile())
        zip.file(name, fs.readFileSync(path.join(folder, name), 'base64'), { base64: true });
    }
    fs.writeFileSync(target, await zip.generateAsync({ type: 'nodebuffer' }));
    return target;
  },

  listContents: async (source) =>
    (await entriesOf(source)).map(({ name, dir, _data }) => ({
      path: name,
      size: _data.uncompressedSize ?? 0,
      isDirectory: dir,
      isEncrypted: false,
    })),

  async unzip(source, target, _charset, selection) {
    const isWanted = ({ name }) =>
      selection.some((wanted) => `${withSlashes(name)}/`.startsWith(withSlashes(wanted).replace(/\/?$/, '/')));
    const entries = (await entriesOf(source)).filter((entry) => !entry.dir && isWanted(entry));
    if (entries.length === 0)
      throw failure('ERR_INVALID_ARGS', 'None of the requested entries were found in the archive');
    for (const [index, entry] of entries.entries()) {
      await nextEntry();
      if (phoneDisk.full) throw noSpace('ERR_UNZIP', 'failed to write extracted file');
      const [expected, bytes] = [entry._data.crc32 >>> 0, await entry.async('nodebuffer')];
      const place = path.join(target, android ? withSlashes(entry.name) : entry.name);
      fs.mkdirSync(path.dirname(place), { recursive: true });
      fs.writeFileSync(place, nativeZip.losesLastWrite ? bytes.subarray(1) : bytes);
      if (crc32(bytes) !== expected) {
        throw android
          ? failure('ERR_UNZIP', `Reached end of entry, but crc verification failed for ${entry.name}`)
          : failure('ERR_CORRUPT_ARCHIVE', 'failed to extract zip entry (wrong password or corrupt archive)');
      }
      DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: (index + 1) / entries.length });
    }
    return target;
  },
};

/** What a test can arrange, after `install`. */
const nativeZip = {
  beforeEntry() {},
  /** iOS does not look at the result of closing a file. */
  losesLastWrite: false,
  install() {
    NativeModules.RNZipArchive = nativeModule;
    Object.assign(nativeZip, { beforeEntry() {}, losesLastWrite: false });
  },
};

module.exports = { nativeZip };
