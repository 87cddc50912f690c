import { AccessHandlePoolVFS as PoolVfs } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;

function asResultCode(operation) {
  try {
    return operation();
  } catch (error) {
    return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
  }
}

/**
 * expo-sqlite's browser file layer throws when the disk is full. The exception passes through SQLite in the middle of
 * a commit, which then cannot roll back. Metro gives the worker this class instead, which reports a result code.
 */
export class AccessHandlePoolVFS extends PoolVfs {
  static async create(name, module) {
    const vfs = new AccessHandlePoolVFS(name, module);
    await vfs.isReady();
    return vfs;
  }

  jWrite(...args) {
    return asResultCode(() => {
      // The pool calls it an I/O error when the browser takes only some of the bytes, as it does on a full disk.
      const result = super.jWrite(...args);
      return result === SQLITE_IOERR ? SQLITE_FULL : result;
    });
  }

  jTruncate(...args) {
    return asResultCode(() => super.jTruncate(...args));
  }

  jSync(...args) {
    return asResultCode(() => super.jSync(...args));
  }
}
