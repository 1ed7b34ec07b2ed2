import { type Reader, unzipRaw } from 'unzipit';
import { type ByteRange, partOf, readPart } from '../bytes/ranges';
import { CHUNK_BYTES, startsWith, utf8 } from '../bytes/streams';
import { Failure } from '../failure';
import { ARCHIVE_EXTENSION, PAYLOAD_NAME } from './header';

const ZIP_SIGNATURE = utf8('PK');
const STORED = 0;

/** An export names its payload here, in the header of its first entry. */
const FIRST_NAME_OFFSET = 30;

/** The .amberpost bytes of a file: all of it, or the payload of its ZIP. */
export async function findPayload(file: ByteRange): Promise<ByteRange> {
  const head = await readPart(file, 0, FIRST_NAME_OFFSET + PAYLOAD_NAME.length);
  const isExport = startsWith(
    head.subarray(FIRST_NAME_OFFSET),
    utf8(PAYLOAD_NAME)
  );
  if (!isExport && !startsWith(head, ZIP_SIGNATURE)) return file;

  const payload = await findInZip(file);
  if (payload) return payload;
  throw new Failure(isExport ? 'passphraseOrDamage' : 'archiveForeign');
}

/**
 * Goes by the central directory, because ciphertext can hold any ZIP signature.
 * Null when the ZIP is broken or holds nothing of Amberpost's.
 */
async function findInZip(file: ByteRange): Promise<ByteRange | null> {
  let payload: ByteRange | null = null;
  let lastRead: Promise<unknown> = Promise.resolve();
  const reader: Reader = {
    getLength: async () => file.size,
    async read(offset, length) {
      // A false size in the directory must not become an allocation.
      if (offset < 0 || length > CHUNK_BYTES) throw new RangeError();
      const reading = readPart(file, offset, length);
      lastRead = reading;
      return new Uint8Array(await reading);
    },
    // A stored entry is a plain range of the file, which can be read in place.
    async readStream(offset, length) {
      payload = partOf(file, offset, length);
      return new ReadableStream();
    }
  };

  try {
    const { entries } = await unzipRaw(reader);
    const [entry, ...others] = entries.filter(({ name }) =>
      name.endsWith(`.${ARCHIVE_EXTENSION}`)
    );
    if (!entry) return null;
    // The phone has no inflater.
    if (
      others.length > 0 ||
      entry.encrypted ||
      entry.compressionMethod !== STORED
    ) {
      throw new Failure('archiveRepacked');
    }
    await entry.stream();
    return payload;
  } catch (error) {
    if (error instanceof Failure) throw error;
    // A disk that failed says nothing about the file, so its error goes on.
    await lastRead;
    return null;
  }
}
