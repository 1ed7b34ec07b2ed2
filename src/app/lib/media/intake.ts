import { filetypemime, register } from 'magic-bytes.js';
import { readFile, removeQuietly, requireSpace } from '../bytes/fileStreams';
import { readUpTo } from '../bytes/ranges';
import { Failure } from '../failure';
import { type Job, pace } from '../job';
import type { Journal } from '../journal/journal';
import type { Files } from '../services/files';
import type { PlainMedia } from '../services/media';
import {
  type SealedFile,
  sweepFiles,
  writeSealedFile
} from '../storage/sealedFiles';

export const MAX_VIDEO_BYTES = 500_000_000;
export const MAX_VOICE_SECONDS = 600;

const SIGNATURE_BYTES = 64;

// The library lacks the brand of 10-bit HEIF photos.
register(
  'heif',
  [...'ftypheix'].map(letter => `0x${letter.charCodeAt(0).toString(16)}`),
  { mime: 'image/heif', extension: 'heic' },
  4
);

/** Measures a picked file, or refuses it without reading it through. */
export async function inspectMedia(
  files: Files,
  { kind, uri, mime }: PlainMedia
): Promise<Pick<SealedFile, 'mime' | 'bytes'>> {
  const bytes = await files.size(uri);
  if (bytes === null) throw new Failure('fileVanished');
  if (bytes === 0) throw new Failure('fileEmpty');
  if (kind === 'video' && bytes > MAX_VIDEO_BYTES) {
    throw new Failure('videoTooLarge');
  }
  if (kind !== 'photo') return { mime, bytes };

  const signature = await readFile(files, uri, source =>
    readUpTo(source, SIGNATURE_BYTES)
  );
  const found = filetypemime([...signature]).find(type =>
    type.startsWith('image/')
  );
  if (!found) throw new Failure('notAPicture');
  return { mime: found, bytes };
}

/**
 * Moves a picked file into the journal, in the order that survives a crash:
 * seal it under a new name, `commit` its row, then remove the plain copy. After
 * a failure the plain copy is still there to try again.
 */
export async function takeIn<T>(
  journal: Journal,
  table: SealedFile['table'],
  media: PlainMedia,
  commit: (sealed: SealedFile) => Promise<T>,
  job?: Job
): Promise<T> {
  const { services } = journal;
  const { mime, bytes } = await inspectMedia(services.files, media);
  await requireSpace(services.files, 2 * bytes);

  const owner = { table, id: services.ciphers.randomId() };
  const written = await readFile(services.files, media.uri, source =>
    writeSealedFile(journal, owner, source, pace(services, bytes, job))
  );
  try {
    const result = await commit({ ...owner, ...written, mime });
    await removeQuietly(services.files, media.uri);
    return result;
  } catch (error) {
    await sweepFiles(journal, [written.file]);
    throw error;
  }
}
