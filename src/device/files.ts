import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { removeQuietly } from '~/app/lib/bytes/fileStreams';
import type { Files } from '~/app/lib/services/files';
import { bareBytes } from './bytes';

const folderUri = ({ uri }: Directory): string => uri.replace(/\/$/, '');

const documents = folderUri(Paths.document);
const cache = folderUri(Paths.cache);

/** Where the other adapters put the plain files that they make themselves. */
export const INBOX = `${cache}/inbox`;
export const PICKER_FOLDER = `${cache}/ImagePicker`;

const PLAIN_FOLDERS = [
  INBOX,
  PICKER_FOLDER,
  ...['Camera', 'ExpoAudio', 'Audio', 'DocumentPicker'].map(
    name => `${cache}/${name}`
  )
];

/** The URI with its letters percent-encoded, as other libraries need it. */
export const encodedUri = (uri: string): string => new File(uri).uri;

export const files: Files = {
  documents,
  cache,

  async open(uri) {
    const file = new File(uri);
    // In any other mode Android would create a missing file.
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close()
    };
  },

  async create(uri) {
    const file = new File(uri);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async bytes => handle.writeBytes(bareBytes(bytes)),
      close: async () => handle.close()
    };
  },

  makeFolder: async uri =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),

  async size(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  // `Directory.list` builds a native object for each entry on the JavaScript
  // thread, which would stall launch for a journal of thousands of files.
  async list(uri) {
    const folder = new Directory(uri);
    return folder.exists ? readDirectoryAsync(folder.uri) : [];
  },

  async remove(uri) {
    const file = new File(uri);
    const entry = file.exists ? file : new Directory(uri);
    if (!entry.exists) return;
    // `delete` holds the JavaScript thread while a large video's space is freed.
    // `deleteAsync` does not, but on iOS it can refuse a file in `tmp`.
    if ([documents, cache].some(folder => uri.startsWith(`${folder}/`))) {
      await deleteAsync(entry.uri, { idempotent: true });
    } else {
      entry.delete();
    }
  },

  freeSpace: async () => Paths.availableDiskSpace ?? null,

  async leftovers() {
    if (Platform.OS === 'android') return PLAIN_FOLDERS;
    // The system's pickers put their copies in the app's `tmp` folder.
    const tmp = folderUri(new Directory(Paths.document.parentDirectory, 'tmp'));
    const names = await files.list(tmp).catch(() => []);
    return [...PLAIN_FOLDERS, ...names.map(name => Paths.join(tmp, name))];
  },

  displayUri: async uri => encodedUri(uri)
};

/** Copies a file from outside the app to `uri`, and leaves no part on failure. */
export async function copyIntoInbox(
  source: string,
  uri: string
): Promise<void> {
  await files.makeFolder(INBOX);
  try {
    await new File(source).copy(new File(uri));
  } catch (error) {
    await removeQuietly(files, uri);
    throw error;
  }
}
