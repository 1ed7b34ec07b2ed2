// Restore and import. All of the file is verified and its media staged before
// any row changes, and the rows then change in one transaction.
import { eq } from 'drizzle-orm';
import { hasMedia, type Summary } from '../archive/frames';
import { type Archive, listEntries, readThrough } from '../archive/reader';
import { requireSpace } from '../bytes/fileStreams';
import { loadDraft } from '../drafts/draft';
import { Failure } from '../failure';
import { type Job, pace, type Step } from '../job';
import { clearRecords, isRecovering } from '../journal/contents';
import type { Journal } from '../journal/journal';
import { requireCapsuleSlot, requirePremium } from '../premium/limits';
import type { Files } from '../services/files';
import type { Db } from '../storage/database';
import { capsules, settings } from '../storage/schema';
import { sweepFiles } from '../storage/sealedFiles';
import { type UnlockedFile, withArchive } from './archiveFile';
import { clashesWith, renameDraft } from './draftClash';
import { type Staging, startStaging } from './staging';
import { storeMedia, storeRecords } from './storing';

export type RestoreMode = 'replace' | 'merge';

/** Records take their own room, and as much again for indexes and rollback. */
const DATABASE_GROWTH = 2;

const recordBytes = ({ plain, summary }: Archive): number =>
  plain.size - summary.mediaBytes;

async function requireAllowed(
  journal: Journal,
  db: Db,
  { kind }: Summary,
  mode: RestoreMode
): Promise<void> {
  if (kind === 'export' && mode === 'replace')
    throw new Failure('archiveForeign');
  if (await isRecovering(journal, db)) {
    // Merged rows would lie beside rows that the new key cannot open.
    if (mode === 'merge') throw new Failure('unexpected');
  } else if (kind === 'backup') {
    await requirePremium(db);
  }
}

async function requireSlotFor(db: Db, id: string): Promise<void> {
  if ((await db.$count(capsules, eq(capsules.id, id))) === 0) {
    await requireCapsuleSlot(db);
  }
}

/** Only when all of the file will not fit is it searched for what is held. */
async function requireRoom(
  files: Files,
  archive: Archive,
  staging: Staging | null,
  step: Step
): Promise<void> {
  let needed =
    archive.summary.mediaBytes + DATABASE_GROWTH * recordBytes(archive);
  if (staging) {
    const free = (await files.freeSpace()) ?? Infinity;
    const next = listEntries(archive);
    while (needed > free) {
      const entry = await next();
      if (!entry) break;
      if (hasMedia(entry.frame) && (await staging.isHeld(entry.frame))) {
        needed -= entry.frame.bytes;
      }
      await step(0);
    }
  }
  await requireSpace(files, needed);
}

async function restore(
  journal: Journal,
  archive: Archive,
  mode: RestoreMode,
  job?: Job
): Promise<void> {
  const { services } = journal;
  const { summary } = archive;
  await journal.read(db => requireAllowed(journal, db, summary, mode));

  const merging = mode === 'merge';
  const draft = await loadDraft(journal);
  const keepsDraft = !(await journal.read(db => isRecovering(journal, db)));
  const step = pace(services, archive.plain.size + recordBytes(archive), job);
  const staging = startStaging(journal, { merging, draftId: draft?.id }, step);
  await requireRoom(services.files, archive, merging ? staging : null, step);

  let released: string[];
  try {
    let clash = false;
    await readThrough(archive, step, async (frame, media) => {
      if (summary.kind === 'export' && frame.frame === 'capsule') {
        await journal.read(db => requireSlotFor(db, frame.id));
      }
      clash ||= draft !== null && clashesWith(draft, frame);
      await staging.take(frame, media);
    });
    if (draft && clash && keepsDraft) await renameDraft(journal, draft, step);

    released = await journal.write('records', async db => {
      const files = merging
        ? staging.superseded
        : await clearRecords(journal, db);
      await storeRecords(journal, db, archive, { merging }, step);
      await storeMedia(db, staging, step);
      // All that the phone now holds is in this very backup.
      if (!merging)
        await db.update(settings).set({ lastBackupAt: summary.createdAt });
      await step(Infinity);
      return files;
    });
  } catch (error) {
    await sweepFiles(journal, staging.written);
    throw error;
  }
  await sweepFiles(journal, released);
}

/**
 * Restores a backup, or with `merge` imports an export: all of it or nothing.
 * Other writes wait meanwhile. A backup needs premium, except to replace through
 * launch's `recover`. An export is free, within the free plan's limit.
 */
export const restoreFile = (
  journal: Journal,
  file: UnlockedFile,
  mode: RestoreMode,
  job?: Job
): Promise<void> =>
  journal.exclusively(alone =>
    withArchive(journal.services, file, archive =>
      restore(alone, archive, mode, job)
    )
  );
