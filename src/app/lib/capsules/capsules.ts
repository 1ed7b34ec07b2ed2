import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { Failure, unlessDamaged } from '../failure';
import { enforce, isBlank } from '../input';
import { mapPaced } from '../job';
import type { Journal } from '../journal/journal';
import type { Db } from '../storage/database';
import { sealField, unsealField } from '../storage/fields';
import { attachments, capsules } from '../storage/schema';
import { sweepFiles } from '../storage/sealedFiles';
import { deleteAttachments } from './attachments';
import { capsuleState, unlockRule } from './rules';

type CapsuleRow = typeof capsules.$inferSelect;

/** What may be shown of a capsule while it is locked. */
export interface Capsule extends Omit<CapsuleRow, 'title' | 'body'> {
  /** Null when the stored title is damaged. */
  title: string | null;
}

export interface PlainCapsule extends Omit<Capsule, 'hasText'> {
  title: string;
  body: string;
}

const { body: bodyColumn, ...outsideColumns } = getTableColumns(capsules);

export const toCapsuleRow = async (
  journal: Journal,
  { title, body, ...rest }: PlainCapsule
): Promise<CapsuleRow> => ({
  ...rest,
  hasText: !isBlank(body),
  title: await sealField(journal, `capsules/${rest.id}/title`, title),
  body: await sealField(journal, `capsules/${rest.id}/body`, body)
});

const toCapsule = async (
  journal: Journal,
  row: Omit<CapsuleRow, 'body'>
): Promise<Capsule> => ({
  ...row,
  title: await unlessDamaged(
    unsealField(journal, `capsules/${row.id}/title`, row.title)
  )
});

/** Those that still exist, in no particular order. */
export async function findCapsules(
  journal: Journal,
  ids: string[]
): Promise<Capsule[]> {
  const rows = await journal.read(db =>
    db.select(outsideColumns).from(capsules).where(inArray(capsules.id, ids))
  );
  return mapPaced(journal.services, rows, row => toCapsule(journal, row));
}

/** Null when it was deleted. */
export const findCapsule = async (
  journal: Journal,
  id: string
): Promise<Capsule | null> => (await findCapsules(journal, [id]))[0] ?? null;

/** A page of the unopened capsules, soonest first, from `after` on. */
export async function listUnopened(
  journal: Journal,
  {
    after,
    offset = 0,
    limit
  }: { after?: Capsule | undefined; offset?: number; limit: number }
): Promise<Capsule[]> {
  const rows = await journal.read(db =>
    db
      .select(outsideColumns)
      .from(capsules)
      .where(
        and(
          isNull(capsules.openedAt),
          after &&
            sql`(${capsules.unlockAt}, ${capsules.id}) > (${after.unlockAt}, ${after.id})`
        )
      )
      .orderBy(capsules.unlockAt, capsules.id)
      .limit(limit)
      .offset(offset)
  );
  return mapPaced(journal.services, rows, row => toCapsule(journal, row));
}

async function requireRow(db: Db, id: string): Promise<CapsuleRow> {
  const [row] = await db
    .select({ ...outsideColumns, body: bodyColumn })
    .from(capsules)
    .where(eq(capsules.id, id));
  if (!row) throw new Failure('notFound');
  return row;
}

/**
 * Gives the letter, and marks the capsule opened once that has decrypted. A
 * damaged letter gives null and changes nothing. Only `early` opens a locked
 * capsule. Reading an opened one again writes nothing.
 */
export async function openCapsule(
  journal: Journal,
  id: string,
  { early = false }: { early?: boolean } = {}
): Promise<string | null> {
  const now = journal.services.clock.now();
  const letterOf = (row: CapsuleRow): Promise<string | null> =>
    unlessDamaged(unsealField(journal, `capsules/${id}/body`, row.body));
  const stored = await journal.read(db => requireRow(db, id));
  if (stored.openedAt !== null) return letterOf(stored);

  const open = async (db: Db): Promise<string | null> => {
    const row = await requireRow(db, id);
    const state = capsuleState(row, now);
    if (state === 'locked' && !early) throw new Failure('stillLocked');
    const body = await letterOf(row);
    if (body !== null && state !== 'opened') {
      await db
        .update(capsules)
        .set({ openedAt: now, openedEarly: state === 'locked' })
        .where(eq(capsules.id, id));
    }
    return body;
  };
  return journal.write('records', open);
}

/** Moves the unlock date, to a later one only. */
export const postponeCapsule = (
  journal: Journal,
  id: string,
  unlockAt: number
): Promise<void> =>
  journal.write('records', async db => {
    const row = await requireRow(db, id);
    if (row.openedAt !== null) throw new Failure('alreadyOpened');
    if (unlockAt <= row.unlockAt) throw new Failure('dateNotLater');
    enforce(unlockRule(journal.services.clock.now()), unlockAt);
    await db.update(capsules).set({ unlockAt }).where(eq(capsules.id, id));
  });

export async function deleteCapsule(
  journal: Journal,
  id: string
): Promise<void> {
  const released = await journal.write('records', async db => {
    await requireRow(db, id);
    await db.delete(capsules).where(eq(capsules.id, id));
    return deleteAttachments(db, eq(attachments.capsuleId, id));
  });
  await sweepFiles(journal, released);
}
