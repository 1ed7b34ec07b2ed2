// After expo-file-system's FileSystem{Path,File,Directory,FileHandle}.kt and
// .swift, and CopyMoveStrategy.kt.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { codedError, folders, isIos, nativeBytes, phone, uriOf } from './phone';

const PROVIDER = 'content://provider/document/';

/** How the system hands over a file or folder from outside the app. */
export const outsideUri = path =>
  isIos ? uriOf(path) : PROVIDER + Buffer.from(path).toString('hex');

export function pathOf(uri) {
  if (/[^\x21-\x7e]|[[\]{}|^`"<>]/.test(uri)) {
    throw new Error('Illegal character in path');
  }
  if (!uri.startsWith(PROVIDER)) return fileURLToPath(uri).replace(/\/$/, '');
  // A provider's ids are opaque: no name can be read from them or added.
  const [, id] = /^([\da-f]+)\/?$/.exec(uri.slice(PROVIDER.length));
  return Buffer.from(id, 'hex').toString();
}

class Entry {
  constructor(uri) {
    this.path = pathOf(uri);
    this.providerUri = uri.startsWith(PROVIDER) ? uri : null;
  }
  validatePath() {}
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${this.providerUri ?? uriOf(this.path)}/`;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  listAsRecords() {
    return [...fs.readdirSync(this.path, { withFileTypes: true })].map(
      entry => ({
        isDirectory: entry.isDirectory(),
        uri: outsideUri(join(this.path, entry.name))
      })
    );
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw codedError('ERR_UNABLE_TO_CREATE');
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return this.providerUri ?? uriOf(this.path);
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  rename(name) {
    const path = join(dirname(this.path), name);
    fs.renameSync(this.path, path);
    this.path = path;
  }
  async copy(to) {
    await new Promise(resolve => setTimeout(resolve));
    const intoFolder = to instanceof FileSystemDirectory;
    const path = intoFolder ? join(to.path, basename(this.path)) : to.path;
    if (fs.existsSync(path)) {
      throw codedError(
        isIos ? 'ERR_UNEXPECTED' : 'ERR_DESTINATION_ALREADY_EXISTS'
      );
    }
    fs.copyFileSync(this.path, path);
    if (this.size > phone.freeBytes) {
      fs.truncateSync(path, phone.freeBytes);
      throw new Error('ENOSPC');
    }
    // A native function without a result gives null on Android.
    return isIos ? undefined : null;
  }
  open(mode = 'rw') {
    if (this.providerUri) throw new Error('Bad file descriptor');
    if (!isIos && mode !== 'r' && !this.exists) this.create();
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes) {
        const { length } = nativeBytes(bytes);
        if (length > (phone.freeBytes ?? Infinity)) throw new Error('ENOSPC');
        this.offset += fs.writeSync(descriptor, bytes, 0, length, this.offset);
      },
      close: () => fs.closeSync(descriptor)
    };
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  documentDirectory: `${uriOf(folders.documents)}/`,
  cacheDirectory: `${uriOf(folders.cache)}/`,
  get availableDiskSpace() {
    return phone.freeBytes;
  },
  async pickDirectoryAsync() {
    if (phone.cancelsSheets) {
      throw codedError(
        isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED'
      );
    }
    return { uri: outsideUri(folders.outside) };
  }
};

export const ExponentFileSystem = {
  deleteAsync: (uri, { idempotent = false }) =>
    fs.promises.rm(pathOf(uri), { recursive: true, force: idempotent }),
  readDirectoryAsync: async uri => [...fs.readdirSync(pathOf(uri))]
};
