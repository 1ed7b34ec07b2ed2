import { requireSpace } from '~/app/lib/bytes/fileStreams';
import type { Sharing } from '~/app/lib/services/sharing';
import type { Handset } from '../handset/handset';
import type { BrowserFiles } from './files';
import { splitPath } from './opfs';
import { chooseFiles, underSystemScreen } from './systemScreens';

async function download(source: Blob, name: string): Promise<void> {
  // A copy, since the app may remove its file before the download has read it.
  const href = URL.createObjectURL(await new Response(source.stream()).blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Whatever is shared or saved arrives as a download. */
export function createSharing(handset: Handset, files: BrowserFiles): Sharing {
  const offer = (source: Blob, name: string): Promise<'saved' | 'cancelled'> =>
    underSystemScreen(handset, async () => {
      if (handset.get().shareSheet === 'cancels') return 'cancelled';
      await download(source, name);
      return 'saved';
    });
  const saveToFolder: Sharing['saveToFolder'] = async uri =>
    offer(await files.blob(uri), splitPath(uri)[1]);

  return {
    saveToFolder,
    async shareFile(uri) {
      await saveToFolder(uri);
      return { stillNeeded: handset.get().os === 'android' };
    },
    async shareText(text) {
      await offer(new Blob([text]), 'Amberpost.txt');
    },
    async pickFile() {
      const [file] = await chooseFiles(handset);
      if (!file) return null;
      await requireSpace(files, file.size);
      return files.takeCopy(file);
    }
  };
}
