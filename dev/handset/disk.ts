import type { Files } from '~/app/lib/services/files';
import type { Handset } from './handset';

/** Makes real files run out of space where the handset says they do. */
export function withDiskLimit(handset: Handset, files: Files): Files {
  const written = new Map<string, number>();
  const spend = (uri: string, bytes: number): void => {
    const { freeBytes } = handset.get();
    if (freeBytes === null) return;
    if (bytes > freeBytes) throw new Error('No space left on device');
    written.set(uri, (written.get(uri) ?? 0) + bytes);
    handset.set({ freeBytes: freeBytes - bytes });
  };
  return {
    ...files,
    freeSpace: async () => handset.get().freeBytes ?? files.freeSpace(),
    async create(uri) {
      const writer = await files.create(uri);
      return {
        close: () => writer.close(),
        async write(bytes) {
          spend(uri, bytes.length);
          await writer.write(bytes);
        }
      };
    },
    async remove(uri) {
      await files.remove(uri);
      for (const [file, bytes] of written) {
        if (file !== uri && !file.startsWith(`${uri}/`)) continue;
        spend(file, -bytes);
        written.delete(file);
      }
    }
  };
}
