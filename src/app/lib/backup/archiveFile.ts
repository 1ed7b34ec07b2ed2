// A backup or an export on the phone's disk. Nothing here changes the journal.
import type { Summary } from '../archive/frames';
import { deriveArchiveKey, readHeader } from '../archive/header';
import {
  type Archive,
  checkOutline,
  openArchive,
  readThrough
} from '../archive/reader';
import { findPayload } from '../archive/zipReader';
import { openFile } from '../bytes/fileStreams';
import type { ByteRange } from '../bytes/ranges';
import { Failure } from '../failure';
import { type Job, pace } from '../job';
import type { Services } from '../services';

/** A file whose passphrase was right. It holds nothing open. */
export interface UnlockedFile {
  uri: string;
  key: Uint8Array;
  summary: Summary;
}

async function withPayload<T>(
  { files }: Services,
  uri: string,
  work: (payload: ByteRange) => Promise<T>
): Promise<T> {
  if ((await files.size(uri)) === null) throw new Failure('fileVanished');
  return openFile(files, uri, async file => work(await findPayload(file)));
}

export const withArchive = <T>(
  services: Services,
  { uri, key }: Pick<UnlockedFile, 'uri' | 'key'>,
  work: (archive: Archive) => Promise<T>
): Promise<T> =>
  withPayload(services, uri, async payload => {
    const archive = await openArchive(services.ciphers, payload, key);
    await checkOutline(archive);
    return work(archive);
  });

/** Refuses a file that no passphrase could open, before one is asked for. */
export async function inspectFile(
  services: Services,
  uri: string
): Promise<void> {
  await withPayload(services, uri, readHeader);
}

/** Tries a passphrase, and gives the file's kind, date and counts. */
export async function unlockFile(
  services: Services,
  uri: string,
  passphrase: string
): Promise<UnlockedFile> {
  const header = await withPayload(services, uri, readHeader);
  const key = await deriveArchiveKey(services.ciphers, header, passphrase);
  return withArchive(services, { uri, key }, async ({ summary }) => ({
    uri,
    key,
    summary
  }));
}

/** Reads a file through as a restore would, and changes nothing. */
export const testFile = (
  services: Services,
  file: UnlockedFile,
  job?: Job
): Promise<void> =>
  withArchive(services, file, archive =>
    readThrough(
      archive,
      pace(services, archive.plain.size - archive.contentStart, job)
    )
  );
