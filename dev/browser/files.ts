import mimeTypes from 'mime';
import { writeFile } from '~/app/lib/bytes/fileStreams';
import type { Files } from '~/app/lib/services/files';
import { withDiskLimit } from '../handset/disk';
import type { Handset } from '../handset/handset';
import { fileAt, folderAt, namesIn, removeAt, unlessAbsent } from './opfs';
import { writerOf } from './writing';

export interface BrowserFiles extends Files {
  /** Readable until the file is removed. */
  blob(uri: string): Promise<Blob>;
  /** Makes the app's own plain copy of something, as a phone's picker does. */
  takeCopy(source: Blob): Promise<string>;
}

const PICKED_FOLDER = '/cache/picked';

/** A larger pick is read where it lies, behind an empty file of its name. */
const MAX_COPIED_BYTES = 16_000_000;

export const newPickedUri = (mime: string): string =>
  `${PICKED_FOLDER}/${crypto.randomUUID()}.${mimeTypes.getExtension(mime) ?? 'bin'}`;

export const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

export function createBrowserFiles(handset: Handset): BrowserFiles {
  const largePicks = new Map<string, Blob>();
  const displayed = new Set<{ uri: string; url: string }>();

  const blob = async (uri: string): Promise<Blob> =>
    largePicks.get(uri) ?? (await fileAt(uri)).getFile();

  const files = withDiskLimit(handset, {
    documents: '/documents',
    cache: '/cache',
    async open(uri) {
      const file = await blob(uri);
      return {
        size: file.size,
        read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
        close: async () => {}
      };
    },
    async create(uri) {
      if (await unlessAbsent(fileAt(uri))) throw new Error('The file exists');
      return writerOf(await fileAt(uri, { create: true }));
    },
    makeFolder: async uri => void (await folderAt(uri, { create: true })),
    size: async uri => (await unlessAbsent(blob(uri)))?.size ?? null,
    list: namesIn,
    async remove(uri) {
      await removeAt(uri);
      const isGone = (file: string): boolean =>
        `${file}/`.startsWith(`${uri}/`);
      for (const file of largePicks.keys()) {
        if (isGone(file)) largePicks.delete(file);
      }
      for (const shown of displayed) {
        if (!isGone(shown.uri)) continue;
        URL.revokeObjectURL(shown.url);
        displayed.delete(shown);
      }
    },
    async freeSpace() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    leftovers: async () => [PICKED_FOLDER],
    async displayUri(uri, mime) {
      const file = await blob(uri);
      const url = URL.createObjectURL(file.slice(0, file.size, mime));
      displayed.add({ uri, url });
      return url;
    }
  });

  return {
    ...files,
    blob,
    async takeCopy(source) {
      const uri = newPickedUri(source.type);
      await writeFile(files, uri, async sink => {
        if (source.size > MAX_COPIED_BYTES) largePicks.set(uri, source);
        else await sink.write(await bytesOf(source));
      });
      return uri;
    }
  };
}
