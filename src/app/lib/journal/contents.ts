import { notInArray } from 'drizzle-orm';
import type { Db } from '../storage/database';
import {
  attachments,
  capsules,
  drafts,
  masterKey,
  predictions,
  projectPhotos,
  projects,
  sealDays
} from '../storage/schema';
import { sweepFiles } from '../storage/sealedFiles';
import type { Journal } from './journal';
import { nameMasterKey } from './masterKey';

export interface RecordCounts {
  capsules: number;
  projects: number;
  predictions: number;
}

export const countRecords = async (db: Db): Promise<RecordCounts> => ({
  capsules: await db.$count(capsules),
  projects: await db.$count(projects),
  predictions: await db.$count(predictions)
});

/** Whether the journal has a new key, after a loss, that is not yet named. */
export async function isRecovering(journal: Journal, db: Db): Promise<boolean> {
  const [named] = await db.select({ id: masterKey.id }).from(masterKey);
  return named?.id !== journal.key.id;
}

/**
 * Deletes every record within a write, and gives the files to sweep once it has
 * committed. Settings stay. So does the draft, unless the journal has a new key
 * after a loss: that key then takes over, in the same transaction.
 */
export async function clearRecords(
  journal: Journal,
  db: Db
): Promise<string[]> {
  if (await isRecovering(journal, db)) {
    await db.delete(drafts);
    await nameMasterKey(journal, db);
  }
  const draftIds = db.select({ id: drafts.id }).from(drafts);
  const released = [
    ...(await db
      .delete(attachments)
      .where(notInArray(attachments.capsuleId, draftIds))
      .returning({ file: attachments.file })),
    ...(await db.delete(projectPhotos).returning({ file: projectPhotos.file }))
  ];
  for (const table of [capsules, projects, predictions, sealDays]) {
    await db.delete(table);
  }
  return released.map(row => row.file);
}

/** Gives up what can no longer be read. Run it through launch's `recover`. */
export async function startOver(journal: Journal): Promise<void> {
  await sweepFiles(
    journal,
    await journal.write('records', db => clearRecords(journal, db))
  );
}
