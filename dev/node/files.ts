import fs from 'node:fs';
import { dirname } from 'node:path';
import type { Files } from '~/app/lib/services/files';

/** Real files. As on a phone, reads and writes block, and removal does not. */
export function createNodeFiles(root: string): Files {
  const makeFolder = async (uri: string): Promise<void> =>
    void fs.mkdirSync(uri, { recursive: true });
  return {
    documents: `${root}/documents`,
    cache: `${root}/cache`,
    makeFolder,
    async open(uri) {
      const handle = fs.openSync(uri, 'r');
      const { size } = fs.fstatSync(handle);
      return {
        size,
        async read(offset, length) {
          const wanted = Math.max(0, Math.min(length, size - offset));
          const bytes = Buffer.allocUnsafeSlow(wanted);
          return bytes.subarray(
            0,
            fs.readSync(handle, bytes, 0, wanted, offset)
          );
        },
        close: async () => fs.closeSync(handle)
      };
    },
    async create(uri) {
      await makeFolder(dirname(uri));
      const handle = fs.openSync(uri, 'wx');
      return {
        write: async bytes => fs.writeFileSync(handle, bytes),
        close: async () => fs.closeSync(handle)
      };
    },
    async size(uri) {
      const stats = fs.statSync(uri, { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    list: async uri => (fs.existsSync(uri) ? [...fs.readdirSync(uri)] : []),
    remove: uri => fs.promises.rm(uri, { recursive: true, force: true }),
    async freeSpace() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    leftovers: async () => [`${root}/cache/picked`],
    displayUri: async uri => uri
  };
}
