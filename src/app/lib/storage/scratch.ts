// The one cache folder that decrypted and outgoing files are written to.
import sanitize from 'sanitize-filename';
import { removeQuietly, writeFile } from '../bytes/fileStreams';
import type { ByteSink } from '../bytes/streams';
import type { Services } from '../services';
import type { Files } from '../services/files';

export interface ScratchFile {
  uri: string;
  remove(): Promise<void>;
}

export interface FileName {
  /** Any text. It is made valid on every system. */
  stem: string;
  extension: string;
}

/** Four bytes each still leave room for an extension within 255 bytes. */
const MAX_STEM_LENGTH = 56;

const scratchFolder = (files: Files): string => `${files.cache}/scratch`;

function safeName({ stem, extension }: FileName): string {
  // Also what means something in a URI, or reverses the name on screen.
  const plain = stem.replace(/[%#[\]{}^`\u202A-\u202E\u2066-\u2069]/g, '');
  const short = [...sanitize(plain)].slice(0, MAX_STEM_LENGTH).join('');
  const name = sanitize(short.replace(/\s+/g, '-').replace(/^[.-]+|-+$/g, ''));
  return `${name || 'Amberpost'}.${extension}`;
}

/** Writes a file whole, in a folder of its own, or leaves nothing. */
export async function writeScratchFile(
  { ciphers, files }: Services,
  name: FileName,
  produce: (sink: ByteSink) => Promise<unknown>
): Promise<ScratchFile> {
  const folder = `${scratchFolder(files)}/${ciphers.randomId()}`;
  const uri = `${folder}/${safeName(name)}`;
  const remove = (): Promise<void> => removeQuietly(files, folder);
  try {
    await writeFile(files, uri, produce);
  } catch (error) {
    await remove();
    throw error;
  }
  return { uri, remove };
}

/** Offers a file and removes it, or leaves that to launch if it is in use. */
export async function shareAndRemove(
  { sharing }: Services,
  file: ScratchFile,
  mime: string
): Promise<void> {
  let stillNeeded = false;
  try {
    ({ stillNeeded } = await sharing.shareFile(file.uri, mime));
  } finally {
    if (!stillNeeded) await file.remove();
  }
}

/** Removes every plain file that an earlier run left behind. */
export async function sweepPlainFiles(files: Files): Promise<void> {
  await removeQuietly(files, scratchFolder(files));
  for (const uri of await files.leftovers().catch(() => [])) {
    await removeQuietly(files, uri);
  }
}
