// What the page remembers of a file: no letters and no media, only where they
// are, so that memory stays flat however large the file is.
import {
  type FrameOf,
  type MediaFrame,
  type RecordFrame,
  textOf
} from '~/app/lib/archive/frames';
import { deriveArchiveKey, readHeader } from '~/app/lib/archive/header';
import {
  type Archive,
  checkOutline,
  frameAt,
  listEntries,
  openArchive
} from '~/app/lib/archive/reader';
import { findPayload } from '~/app/lib/archive/zipReader';
import type { ByteRange } from '~/app/lib/bytes/ranges';
import { failureCode } from '~/app/lib/failure';
import { pace } from '~/app/lib/job';
import { browserEventLoop } from './eventLoop';
import { ciphers } from './webCiphers';

export interface ListedMedia {
  frame: MediaFrame;
  media: ByteRange;
}

export interface Listed<Kind extends RecordFrame['frame']> {
  frame: FrameOf<Kind>;
  start: number;
  files: ListedMedia[];
}

export interface Listing {
  archive: Archive;
  capsules: Listed<'capsule'>[];
  projects: Listed<'project'>[];
  predictions: FrameOf<'prediction'>[];
  /** Whether damage ended the list early. */
  partial: boolean;
}

/** Refuses a file that no passphrase could open. */
export async function payloadOf(file: Blob): Promise<ByteRange> {
  const payload = await findPayload({
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer())
  });
  await readHeader(payload);
  return payload;
}

async function fill(
  listing: Listing,
  onProgress: (share: number) => void
): Promise<void> {
  const { archive, capsules, projects, predictions } = listing;
  const attachments = new Map<string, ListedMedia[]>();
  const photos = new Map<string, ListedMedia[]>();
  const step = pace(
    { clock: { uptime: () => performance.now() }, system: browserEventLoop },
    archive.plain.size,
    { onProgress }
  );
  const next = listEntries(archive);
  for (let entry = await next(); entry; entry = await next()) {
    const { frame, start, media } = entry;
    const files: ListedMedia[] = [];
    if (frame.frame === 'capsule') {
      capsules.push({ frame: { ...frame, body: '' }, start, files });
      attachments.set(frame.id, files);
    } else if (frame.frame === 'project') {
      projects.push({ frame, start, files });
      photos.set(frame.id, files);
    } else if (frame.frame === 'prediction') {
      predictions.push(frame);
    } else if (frame.frame === 'attachment') {
      attachments.get(frame.capsuleId)?.push({ frame, media });
    } else if (frame.frame === 'projectPhoto') {
      photos.get(frame.projectId)?.push({ frame, media });
    }
    await step(entry.frameBytes + media.size);
  }
}

/** This page is the last resort, so it keeps all that lies before any damage. */
export async function listFile(
  payload: ByteRange,
  passphrase: string,
  onProgress: (share: number) => void
): Promise<Listing> {
  const header = await readHeader(payload);
  const key = await deriveArchiveKey(ciphers, header, passphrase);
  const archive = await openArchive(ciphers, payload, key);
  const listing: Listing = {
    archive,
    capsules: [],
    projects: [],
    predictions: [],
    partial: false
  };
  try {
    // A cut file also has false lengths: the outline tells which came first.
    await fill(listing, onProgress).finally(() => checkOutline(archive));
  } catch (error) {
    if (failureCode(error) !== 'passphraseOrDamage') throw error;
    listing.partial = true;
  }
  listing.capsules.sort((a, b) => a.frame.unlockAt - b.frame.unlockAt);
  listing.projects.sort((a, b) => a.frame.createdAt - b.frame.createdAt);
  listing.predictions.sort((a, b) => a.revealAt - b.revealAt);
  // Keeps sorting and the caller's rendering in separate tasks.
  await browserEventLoop.yieldToEventLoop();
  return listing;
}

/** Null when the letter was lost before the file was made. */
export const readLetter = async (
  archive: Archive,
  { start }: Listed<'capsule'>
): Promise<string | null> =>
  textOf((await frameAt(archive, start)) as FrameOf<'capsule'>, 'body');
