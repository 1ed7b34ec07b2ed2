import { inArray } from 'drizzle-orm';
import { openFile, removeQuietly, writeFile } from '../bytes/fileStreams';
import { fromStart } from '../bytes/ranges';
import {
  type ByteSink,
  type ByteSource,
  nowhere,
  pipe
} from '../bytes/streams';
import { seal, unseal } from '../codec/codec';
import { Failure, failureCode, unlessDamaged } from '../failure';
import { mapPaced, pace, type Step } from '../job';
import type { Journal } from '../journal/journal';
import { isIntact } from './database';
import { envelopeFor } from './fields';
import { attachments, projectPhotos } from './schema';

/** The row that a sealed file belongs to. */
interface FileOwner {
  table: 'attachments' | 'projectPhotos';
  id: string;
}

export interface SealedFile extends FileOwner {
  /** A random name in the journal's media folder, never used twice. */
  file: string;
  mime: string;
  /** Of the plaintext. */
  bytes: number;
}

/** Sweeping needs no key. */
type Store = Pick<Journal, 'services' | 'mediaFolder' | 'read'>;

const SWEEP_BATCH = 200;

/**
 * Seals `source` under a new name. Commit the row that names it next, and hand
 * the name to `sweepFiles` if that fails.
 */
export async function writeSealedFile(
  journal: Journal,
  { table, id }: FileOwner,
  source: ByteSource,
  step: Step
): Promise<Pick<SealedFile, 'file' | 'bytes'>> {
  const { ciphers, files } = journal.services;
  const file = ciphers.randomId();
  const envelope = envelopeFor(journal, `${table}/${id}/file`);
  const bytes = await writeFile(
    files,
    `${journal.mediaFolder}/${file}`,
    output => seal(envelope, output, plain => pipe(source, plain, step))
  );
  return { file, bytes };
}

/** Hands over the plaintext. A missing or altered file throws `damaged`. */
export async function openSealedFile<T>(
  journal: Journal,
  { table, id, file }: SealedFile,
  consume: (plain: ByteSource) => Promise<T>
): Promise<T> {
  const { files } = journal.services;
  const uri = `${journal.mediaFolder}/${file}`;
  if ((await files.size(uri)) === null) throw new Failure('damaged');
  const envelope = envelopeFor(journal, `${table}/${id}/file`);
  return openFile(files, uri, async input =>
    consume(fromStart(await unseal(envelope, input)))
  );
}

/** Decrypts into `sink`. A missing or altered file throws `damaged`. */
export async function readSealedFile(
  journal: Journal,
  sealed: SealedFile,
  sink: ByteSink,
  step: Step
): Promise<void> {
  const moved = await openSealedFile(journal, sealed, plain =>
    pipe(plain, sink, step)
  );
  if (moved !== sealed.bytes) throw new Failure('damaged');
}

/** Returns whether the whole file decrypts. I/O errors throw `readFailed`. */
export const verifySealedFile = async (
  journal: Journal,
  sealed: SealedFile,
  step: Step
): Promise<boolean> =>
  (await unlessDamaged(readSealedFile(journal, sealed, nowhere, step))) !==
  null;

async function canReadAgain(
  journal: Journal,
  sealed: SealedFile,
  step: Step
): Promise<boolean> {
  try {
    return await verifySealedFile(journal, sealed, () => step(0));
  } catch (error) {
    if (failureCode(error) === 'readFailed') return false;
    throw error;
  }
}

/**
 * Like `readSealedFile`, but returns false when the file fails verification or
 * two consecutive reads of it fail. A transient I/O error throws `readFailed`.
 */
export async function tryReadSealedFile(
  journal: Journal,
  sealed: SealedFile,
  sink: ByteSink,
  step: Step
): Promise<boolean> {
  try {
    await readSealedFile(journal, sealed, sink, step);
    return true;
  } catch (error) {
    const code = failureCode(error);
    if (code === 'damaged') return false;
    if (code === 'readFailed' && !(await canReadAgain(journal, sealed, step))) {
      return false;
    }
    throw error;
  }
}

/**
 * Removes those of `names` that no row names. It is the only way that a sealed
 * file goes, so a row cannot lose its file. What it misses, launch sweeps.
 */
export async function sweepFiles(store: Store, names: string[]): Promise<void> {
  const { services, mediaFolder } = store;
  await mapPaced(services, await findStrays(store, names), name =>
    removeQuietly(services.files, `${mediaFolder}/${name}`)
  );
}

/**
 * Sweeps a whole folder's names. A damaged index can hide a row without any
 * error, so nothing goes until SQLite has vouched for both tables.
 */
export async function sweepFolder(
  store: Store,
  names: string[]
): Promise<void> {
  const strays = await findStrays(store, names);
  if (strays.length === 0) return;
  const intact = await store
    .read(
      async db =>
        (await isIntact(db, attachments)) && isIntact(db, projectPhotos)
    )
    .catch(() => false);
  if (intact) await sweepFiles(store, strays);
}

/** A name that could not be looked up counts as in use. */
async function findStrays(store: Store, names: string[]): Promise<string[]> {
  const step = pace(store.services, names.length);
  const strays: string[] = [];
  for (let start = 0; start < names.length; start += SWEEP_BATCH) {
    const batch = names.slice(start, start + SWEEP_BATCH);
    const inUse = await namesInUse(store, batch).catch(() => new Set(batch));
    strays.push(...batch.filter(name => !inUse.has(name)));
    await step(batch.length);
  }
  return strays;
}

async function namesInUse(store: Store, names: string[]): Promise<Set<string>> {
  const rows = await store.read(db =>
    db
      .select({ file: attachments.file })
      .from(attachments)
      .where(inArray(attachments.file, names))
      .unionAll(
        db
          .select({ file: projectPhotos.file })
          .from(projectPhotos)
          .where(inArray(projectPhotos.file, names))
      )
  );
  return new Set(rows.map(row => row.file));
}
