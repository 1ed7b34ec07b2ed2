import { eq, type SQL } from 'drizzle-orm';
import type { Journal } from '../journal/journal';
import type { Db } from '../storage/database';
import { attachments } from '../storage/schema';
import type { SealedFile } from '../storage/sealedFiles';

export type Attachment = typeof attachments.$inferSelect & SealedFile;

/** Those of a capsule or a draft, in the order they were added. */
export async function listAttachments(
  journal: Journal,
  capsuleId: string
): Promise<Attachment[]> {
  const rows = await journal.read(db =>
    db
      .select()
      .from(attachments)
      .where(eq(attachments.capsuleId, capsuleId))
      .orderBy(attachments.position)
  );
  return rows.map(row => ({ ...row, table: 'attachments' }));
}

/** Deletes rows within a write, and gives the files to sweep after it. */
export async function deleteAttachments(db: Db, where: SQL): Promise<string[]> {
  const rows = await db
    .delete(attachments)
    .where(where)
    .returning({ file: attachments.file });
  return rows.map(row => row.file);
}
