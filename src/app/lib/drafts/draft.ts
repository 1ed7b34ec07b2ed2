// There is one draft at most. It has the id of the capsule that it becomes.
import { and, eq, inArray, max, type SQL } from 'drizzle-orm';
import {
  type Attachment,
  deleteAttachments,
  listAttachments
} from '../capsules/attachments';
import { toCapsuleRow } from '../capsules/capsules';
import { type CapsuleFields, capsuleRules } from '../capsules/rules';
import { Failure, unlessDamaged } from '../failure';
import { enforce, isBlank } from '../input';
import type { Job } from '../job';
import type { Journal } from '../journal/journal';
import { takeIn } from '../media/intake';
import { requireCapsuleSlot } from '../premium/limits';
import type { PlainMedia } from '../services/media';
import type { Db } from '../storage/database';
import { sealField, unsealField } from '../storage/fields';
import { attachments, capsules, drafts, sealDays } from '../storage/schema';
import { type SealedFile, sweepFiles } from '../storage/sealedFiles';
import { dayOf } from '../time/days';

export interface Draft {
  id: string;
  /** Null when they are damaged. The attachments may still be sound. */
  fields: CapsuleFields | null;
  attachments: Attachment[];
  /** Whether replacing it would lose something that the owner put there. */
  hasOwnContent: boolean;
}

/** `suggested` marks fields that the app filled in. The first save drops it. */
type StoredFields = CapsuleFields & { suggested?: true };

const inDraft = (db: Db): SQL =>
  inArray(attachments.capsuleId, db.select({ id: drafts.id }).from(drafts));

export async function loadDraft(journal: Journal): Promise<Draft | null> {
  const [row] = await journal.read(db => db.select().from(drafts));
  if (!row) return null;
  const { id } = row;
  const attached = await listAttachments(journal, id);
  const draft = {
    id,
    attachments: attached,
    hasOwnContent: attached.length > 0
  };
  const stored = await unlessDamaged(
    unsealField<StoredFields>(journal, `drafts/${id}/fields`, row.fields)
  );
  if (!stored) return { ...draft, fields: null };
  const { suggested, ...fields } = stored;
  draft.hasOwnContent ||= !suggested && !isBlank(fields.title + fields.body);
  return { ...draft, fields };
}

async function replaceDraft(
  journal: Journal,
  next?: typeof drafts.$inferInsert
): Promise<void> {
  const released = await journal.write('draft', async db => {
    const files = await deleteAttachments(db, inDraft(db));
    await db.delete(drafts);
    if (next) await db.insert(drafts).values(next);
    return files;
  });
  await sweepFiles(journal, released);
}

/** Starts a draft in place of any other, and gives its id. */
export async function startDraft(
  journal: Journal,
  fields: StoredFields
): Promise<string> {
  const id = journal.services.ciphers.randomId();
  await replaceDraft(journal, {
    id,
    fields: await sealField(journal, `drafts/${id}/fields`, fields)
  });
  return id;
}

export const discardDraft = (journal: Journal): Promise<void> =>
  replaceDraft(journal);

/** Does nothing once the draft was sealed or discarded. */
export const saveDraft = (
  journal: Journal,
  id: string,
  fields: CapsuleFields
): Promise<void> =>
  journal.write('draft', async db => {
    await db
      .update(drafts)
      .set({ fields: await sealField(journal, `drafts/${id}/fields`, fields) })
      .where(eq(drafts.id, id));
  });

/** Encrypts a picked file into the draft, then removes the plain copy. */
export function attachToDraft(
  journal: Journal,
  draftId: string,
  media: PlainMedia,
  job?: Job
): Promise<Attachment> {
  const commit = (sealed: SealedFile): Promise<Attachment> =>
    journal.write('draft', async db => {
      if ((await db.$count(drafts, eq(drafts.id, draftId))) === 0) {
        throw new Failure('notFound');
      }
      const [last] = await db
        .select({ position: max(attachments.position) })
        .from(attachments)
        .where(eq(attachments.capsuleId, draftId));
      const attachment: Attachment = {
        ...sealed,
        capsuleId: draftId,
        position: (last?.position ?? -1) + 1,
        kind: media.kind,
        durationSec:
          media.durationSec && Math.max(1, Math.round(media.durationSec))
      };
      await db.insert(attachments).values(attachment);
      return attachment;
    });
  return takeIn(journal, 'attachments', media, commit, job);
}

export async function removeFromDraft(
  journal: Journal,
  attachmentId: string
): Promise<void> {
  const released = await journal.write('draft', db =>
    deleteAttachments(
      db,
      and(eq(attachments.id, attachmentId), inDraft(db)) as SQL
    )
  );
  await sweepFiles(journal, released);
}

/** Turns the draft into a capsule, in one transaction and only once. */
export const sealDraft = (
  journal: Journal,
  id: string,
  input: CapsuleFields
): Promise<void> =>
  journal.write('records', async db => {
    if ((await db.$count(drafts, eq(drafts.id, id))) === 0) {
      if ((await db.$count(capsules, eq(capsules.id, id))) > 0) return;
      throw new Failure('notFound');
    }
    const now = journal.services.clock.now();
    const attached = await db.$count(
      attachments,
      eq(attachments.capsuleId, id)
    );
    const fields = enforce(capsuleRules(now, attached), input);
    await requireCapsuleSlot(db);

    await db.insert(capsules).values(
      await toCapsuleRow(journal, {
        ...fields,
        id,
        createdAt: now,
        openedAt: null,
        openedEarly: false
      })
    );
    await db
      .insert(sealDays)
      .values({ day: dayOf(now) })
      .onConflictDoNothing();
    await db.delete(drafts);
  });
