import { Failure } from '../failure';
import type { Files } from '../services/files';
import { type ByteRange, fromStart } from './ranges';
import { limitReadSize } from './slices';
import { type ByteSink, type ByteSource, CHUNK_BYTES } from './streams';

/** Throws `noSpace` when the system knows that `bytes` will not fit. */
export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const free = await files.freeSpace();
  if (free !== null && free < bytes) throw new Failure('noSpace');
}

/** For clean-up, which must not hide a result: launch sweeps what is left. */
export const removeQuietly = (files: Files, uri: string): Promise<void> =>
  files.remove(uri).catch(() => {});

function throwReadFailed(): never {
  throw new Failure('readFailed');
}

/** Opens `uri` for the duration of `consume`. I/O errors throw `readFailed`. */
export async function openFile<T>(
  files: Files,
  uri: string,
  consume: (file: ByteRange) => Promise<T>
): Promise<T> {
  const reader = await files.open(uri).catch(throwReadFailed);
  try {
    return await consume({
      size: reader.size,
      read: (offset, length) =>
        reader.read(offset, length).catch(throwReadFailed)
    });
  } finally {
    // A close error must not turn a committed restore into a failure.
    await reader.close().catch(() => {});
  }
}

export const readFile = <T>(
  files: Files,
  uri: string,
  consume: (source: ByteSource) => Promise<T>
): Promise<T> =>
  openFile(files, uri, file => consume(limitReadSize(fromStart(file))));

/** Writes a new file whole, or leaves none. */
export async function writeFile<T>(
  files: Files,
  uri: string,
  produce: (sink: ByteSink) => Promise<T>
): Promise<T> {
  try {
    const writer = await files.create(uri);
    return await produce(writer).finally(() => writer.close());
  } catch (error) {
    try {
      // Systems word a full disk differently, so ask instead of parsing.
      if (!(error instanceof Failure)) {
        await requireSpace(files, 2 * CHUNK_BYTES);
      }
      throw error;
    } finally {
      await removeQuietly(files, uri);
    }
  }
}
