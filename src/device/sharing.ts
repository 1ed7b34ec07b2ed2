import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import { removeQuietly, requireSpace } from '~/app/lib/bytes/fileStreams';
import { Failure } from '~/app/lib/failure';
import type { Job } from '~/app/lib/job';
import type { Sharing } from '~/app/lib/services/sharing';
import { copyIntoInbox, encodedUri, files, INBOX } from './files';

const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const NAME_TAKEN = ['ERR_DESTINATION_ALREADY_EXISTS'];
const PROGRESS_MS = 200;

/** Gives null for the native errors that are answers, not faults. */
const unless = <T>(codes: string[], work: Promise<T>): Promise<T | null> =>
  work.catch((error: { code: string }) => {
    if (codes.includes(error.code)) return null;
    throw error;
  });

async function copyIfNameIsFree(
  file: File,
  folder: Directory
): Promise<boolean> {
  // Android's folders have no paths to look at: only the copy can tell.
  if (Platform.OS === 'ios' && new File(folder, file.name).exists) return false;
  const earlier = new Set(folder.list().map(({ uri }) => uri));
  const copied = file.copy(folder).then(() => true);
  try {
    return (await unless(NAME_TAKEN, copied)) ?? false;
  } catch (error) {
    // The library leaves what it wrote, which would pass for a whole backup.
    const added = folder.list().filter(({ uri }) => !earlier.has(uri));
    if (added.length === 1 && added[0] instanceof File) added[0].delete();
    await requireSpace(files, file.size);
    throw error;
  }
}

/** The library neither reports on a copy nor stops one. */
function watchCopy(
  copying: Promise<void>,
  uri: string,
  bytes: number,
  { signal, onProgress }: Job
): Promise<void> {
  const timer = setInterval(() => {
    if (bytes > 0) onProgress?.(Math.min(1, new File(uri).size / bytes));
  }, PROGRESS_MS);
  return new Promise<void>((resolve, reject) => {
    copying.then(
      () => (signal?.aborted ? removeQuietly(files, uri) : resolve()),
      reject
    );
    signal?.addEventListener('abort', () => reject(new Failure('cancelled')));
  }).finally(() => clearInterval(timer));
}

export const sharing: Sharing = {
  async shareFile(uri, mimeType) {
    await shareAsync(encodedUri(uri), { mimeType });
    return { stillNeeded: Platform.OS === 'android' };
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async saveToFolder(uri) {
    const folder = await unless(CANCELLED, Directory.pickDirectoryAsync());
    if (!folder) return 'cancelled';
    // A copy takes its source's name, so the source is renamed meanwhile.
    const file = new File(uri);
    const { base, name, ext } = Paths.parse(file);
    try {
      for (let copy = 2; !(await copyIfNameIsFree(file, folder)); copy++) {
        file.rename(`${name}-${copy}${ext}`);
      }
      return 'saved';
    } finally {
      if (file.name !== base) file.rename(base);
    }
  },

  async pickFile(run = copy => copy({})) {
    // The library's own copy would block the screen. iOS has already made one.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    if (Platform.OS === 'ios') return picked.uri;

    const bytes = picked.size ?? 0;
    await requireSpace(files, bytes);
    const uri = `${INBOX}/${randomUUID()}`;
    await run(job =>
      watchCopy(copyIntoInbox(picked.uri, uri), uri, bytes, job)
    );
    return uri;
  }
};
