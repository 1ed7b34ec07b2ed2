// The one codec, from a title to a whole backup. docs/format.md specifies it.
import { type ByteRange, partOf, readPart } from '../bytes/ranges';
import { drainSlices, readFromSlices, SLICE_BYTES } from '../bytes/slices';
import { type ByteSink, CHUNK_BYTES, concat, NO_BYTES } from '../bytes/streams';
import { Failure } from '../failure';
import type { Ciphers, GcmParams } from '../services/ciphers';

const IV_BYTES = 12;
const TAG_BYTES = 16;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

export interface Envelope {
  ciphers: Ciphers;
  key: Uint8Array;
  /** Ties the sealed bytes to their place, so they open nowhere else. */
  context: Uint8Array;
}

function chunkParams(
  { key, context }: Envelope,
  iv: Uint8Array,
  index: number,
  last: boolean
): GcmParams {
  const nonce = new Uint8Array(iv);
  const view = new DataView(nonce.buffer);
  // 32 bits of counter cover four petabytes.
  view.setUint32(IV_BYTES - 4, view.getUint32(IV_BYTES - 4) ^ index);
  return {
    key,
    nonce,
    associatedData: concat([context, iv, Uint8Array.of(last ? 1 : 0)])
  };
}

/** Seals all that `produce` writes, at least one byte, into `output`. */
export async function seal<T>(
  envelope: Envelope,
  output: ByteSink,
  produce: (plain: ByteSink) => Promise<T>
): Promise<T> {
  const iv = envelope.ciphers.randomBytes(IV_BYTES);
  let index = 0;
  const pendingParts: Uint8Array[] = [];
  let remainingBytes = CHUNK_BYTES;
  let hasIncompleteChunk = false;

  const encryptChunk = async (last: boolean): Promise<void> => {
    // Set only if `produce` caught a write error. The output is then corrupt.
    if (hasIncompleteChunk) throw new Failure('unexpected');
    hasIncompleteChunk = true;
    await envelope.ciphers.encrypt(
      chunkParams(envelope, iv, index++, last),
      drainSlices(pendingParts),
      output
    );
    hasIncompleteChunk = false;
    remainingBytes = CHUNK_BYTES;
  };

  await output.write(iv);
  const result = await produce({
    async write(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        // A full chunk waits for the next byte: only the end marks the last.
        if (remainingBytes === 0) await encryptChunk(false);
        const maxLength = Math.min(remainingBytes, SLICE_BYTES);
        const part = bytes.subarray(offset, offset + maxLength);
        pendingParts.push(part);
        remainingBytes -= part.length;
        offset += part.length;
      }
    }
  });
  if (pendingParts.length === 0) throw new Failure('fileEmpty');
  await encryptChunk(true);
  return result;
}

async function decryptChunk(
  envelope: Envelope,
  iv: Uint8Array,
  index: number,
  last: boolean,
  chunk: ByteRange
): Promise<Uint8Array[]> {
  if (chunk.size <= TAG_BYTES) throw new Failure('damaged');
  const slices = await envelope.ciphers.decrypt(
    chunkParams(envelope, iv, index, last),
    chunk
  );
  if (!slices) throw new Failure('damaged');
  return slices;
}

/**
 * The plaintext of `input`. Each byte is verified before it is handed out, and
 * reads throw `damaged`. The whole is sound only once all of it was read, and
 * `size` is proven only by reading the last byte.
 */
export async function unseal(
  envelope: Envelope,
  input: ByteRange
): Promise<ByteRange> {
  const chunks = Math.ceil((input.size - IV_BYTES) / SEALED_CHUNK_BYTES);
  if (chunks < 1) throw new Failure('damaged');
  const startOf = (index: number): number =>
    IV_BYTES + index * SEALED_CHUNK_BYTES;
  const last = chunks - 1;
  // A last chunk too short to hold a byte still counts one, so reading fails.
  const size =
    last * CHUNK_BYTES + Math.max(1, input.size - startOf(last) - TAG_BYTES);
  const iv = await readPart(input, 0, IV_BYTES);
  let cached: { index: number; slices: Uint8Array[] } | null = null;

  return {
    size,
    async read(offset, length) {
      if (offset >= size) {
        // The reader of a large file is in the old generation by now, so its
        // last chunk would stay allocated until a full garbage collection.
        cached = null;
        return NO_BYTES;
      }
      const index = Math.floor(offset / CHUNK_BYTES);
      if (cached?.index !== index) {
        // Lets the previous chunk be garbage collected during decryption.
        cached = null;
        const chunk = partOf(input, startOf(index), SEALED_CHUNK_BYTES);
        cached = {
          index,
          slices: await decryptChunk(envelope, iv, index, index === last, chunk)
        };
      }
      return readFromSlices(cached.slices, offset % CHUNK_BYTES, length);
    }
  };
}
