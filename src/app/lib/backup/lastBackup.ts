import { gt, inArray, or, type SQL } from 'drizzle-orm';
import type { Summary } from '../archive/frames';
import type { RecordCounts } from '../journal/contents';
import type { Journal } from '../journal/journal';
import { readSettings, updateSettings } from '../settings/settings';
import {
  capsules,
  predictions,
  projectPhotos,
  projects
} from '../storage/schema';

export interface BackupStatus {
  lastBackupAt: number | null;
  /** What was made after the last backup, or everything when there is none. */
  since: RecordCounts;
}

export const readBackupStatus = (journal: Journal): Promise<BackupStatus> =>
  journal.read(async db => {
    const { lastBackupAt } = await readSettings(db);
    const countSince = (
      table: typeof capsules | typeof projects | typeof predictions,
      changed?: SQL
    ): PromiseLike<number> =>
      db.$count(
        table,
        lastBackupAt === null
          ? undefined
          : or(gt(table.createdAt, lastBackupAt), changed)
      );
    const withNewPhoto = db
      .select({ id: projectPhotos.projectId })
      .from(projectPhotos)
      .where(gt(projectPhotos.addedAt, lastBackupAt ?? 0));
    return {
      lastBackupAt,
      since: {
        capsules: await countSince(capsules),
        projects: await countSince(
          projects,
          inArray(projects.id, withNewPhoto)
        ),
        predictions: await countSince(predictions)
      }
    };
  });

/**
 * Call it once the file was copied to a folder, or the owner says that it was
 * saved: the share sheet cannot tell. The date is that of the file's contents.
 */
export const markBackupSaved = (
  journal: Journal,
  { createdAt }: Summary
): Promise<void> => updateSettings(journal, { lastBackupAt: createdAt });
