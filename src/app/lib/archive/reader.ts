// The one reader of the .amberpost file: for restore, import, reading back and
// the opener. It trusts nothing in the file, even after decryption.
import type { z } from 'zod';
import { type ByteRange, fromStart, partOf, readPart } from '../bytes/ranges';
import { type ByteSource, nowhere, pipe } from '../bytes/streams';
import { unseal } from '../codec/codec';
import { Failure, failureCode } from '../failure';
import type { Step } from '../job';
import type { Ciphers } from '../services/ciphers';
import {
  contentFrame,
  type Frame,
  hasMedia,
  LENGTH_BYTES,
  MAX_FRAME_BYTES,
  type Summary,
  summaryFrame
} from './frames';
import { readHeader } from './header';
import { requireValid, startTally } from './tally';

interface Plaintext {
  ciphers: Ciphers;
  plain: ByteRange;
}

export interface Archive extends Plaintext {
  summary: Summary;
  /** Where the frame after the summary starts. */
  contentStart: number;
}

interface Entry {
  frame: Frame;
  /** Where `frameAt` finds it again. */
  start: number;
  frameBytes: number;
  /** What follows the frame. It is decrypted only if it is read. */
  media: ByteRange;
}

/** The cipher cannot tell a wrong key from a changed byte. */
function blamePassphraseOrFile(error: unknown): never {
  throw failureCode(error) === 'damaged'
    ? new Failure('passphraseOrDamage')
    : error;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own error would quote the text.
    throw new Failure('archiveInvalid');
  }
}

async function readFrame<Value>(
  { ciphers, plain }: Plaintext,
  schema: z.ZodType<Value>,
  start: number
): Promise<{ value: Value; end: number }> {
  const prefix = await readPart(plain, start, LENGTH_BYTES);
  requireValid(prefix.length === LENGTH_BYTES);
  const length = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
  requireValid(length > 0 && length <= MAX_FRAME_BYTES);
  const json = await readPart(plain, start + LENGTH_BYTES, length);
  requireValid(json.length === length);
  const parsed = schema.safeParse(parseJson(ciphers.decodeText(json)));
  requireValid(parsed.success);
  return { value: parsed.data, end: start + LENGTH_BYTES + length };
}

/** Reads as far as the summary, which proves the key. */
export async function openArchive(
  ciphers: Ciphers,
  payload: ByteRange,
  key: Uint8Array
): Promise<Archive> {
  const context = await readHeader(payload);
  const { size, read } = await unseal(
    { ciphers, key, context },
    partOf(payload, context.length)
  ).catch(blamePassphraseOrFile);
  const plain: ByteRange = {
    size,
    read: (offset, length) => read(offset, length).catch(blamePassphraseOrFile)
  };
  const { value, end } = await readFrame({ ciphers, plain }, summaryFrame, 0);
  return { ciphers, plain, summary: value, contentStart: end };
}

/** Refuses a cut or lengthened file, or an impossible summary, at once. */
export async function checkOutline({ plain, summary }: Archive): Promise<void> {
  await plain.read(plain.size - 1, 1);
  requireValid(summary.mediaBytes < plain.size);
  startTally(summary);
}

/**
 * Gives the function that reads the next frame, seeking past media. It gives
 * null at the end, once the totals have matched the summary.
 */
export function listEntries(archive: Archive): () => Promise<Entry | null> {
  const tally = startTally(archive.summary);
  let offset = archive.contentStart;
  return async () => {
    if (offset === archive.plain.size) {
      tally.finish();
      return null;
    }
    const { value: frame, end } = await readFrame(
      archive,
      contentFrame,
      offset
    );
    tally.add(frame);
    const mediaBytes = hasMedia(frame) ? frame.bytes : 0;
    const media = partOf(archive.plain, end, mediaBytes);
    requireValid(media.size === mediaBytes);
    const start = offset;
    offset = end + media.size;
    return { frame, start, frameBytes: end - start, media };
  };
}

/** For a caller that listed a frame and did not keep it. */
export const frameAt = async (
  archive: Archive,
  start: number
): Promise<Frame> => (await readFrame(archive, contentFrame, start)).value;

/** Verifies every byte, including the media that `visit` leaves unread. */
export async function readThrough(
  archive: Archive,
  step: Step,
  visit?: (frame: Frame, media: ByteSource) => Promise<void>
): Promise<void> {
  const next = listEntries(archive);
  for (let entry = await next(); entry; entry = await next()) {
    await step(entry.frameBytes);
    const media = fromStart(entry.media);
    await visit?.(entry.frame, media);
    await pipe(media, nowhere, step);
  }
}
