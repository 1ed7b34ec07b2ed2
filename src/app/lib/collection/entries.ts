import { and, inArray, isNotNull } from 'drizzle-orm';
import { type Capsule, findCapsules } from '../capsules/capsules';
import { unlessDamaged } from '../failure';
import { mapPaced } from '../job';
import type { Journal } from '../journal/journal';
import { fold, type Searchable, searchable } from '../search/fold';
import { unsealField } from '../storage/fields';
import { attachments, capsules } from '../storage/schema';

export const CONTENT_TYPES = ['text', 'photo', 'video', 'audio'] as const;

export type ContentType = (typeof CONTENT_TYPES)[number];

/** A capsule as the list knows it. */
export interface Entry {
  capsule: Capsule;
  contents: ContentType[];
  foldedTitle: string;
  /** Only of an opened capsule, and only once a search has called for it. */
  letter: Searchable | null;
}

export async function readEntries(
  journal: Journal,
  ids: string[]
): Promise<Entry[]> {
  const entries = new Map<string, Entry>();
  for (const capsule of await findCapsules(journal, ids)) {
    entries.set(capsule.id, {
      capsule,
      contents: capsule.hasText ? ['text'] : [],
      foldedTitle: fold(capsule.title ?? ''),
      letter: null
    });
  }
  const attached = await journal.read(db =>
    db
      .selectDistinct({ id: attachments.capsuleId, kind: attachments.kind })
      .from(attachments)
      .where(inArray(attachments.capsuleId, ids))
  );
  for (const { id, kind } of attached) entries.get(id)?.contents.push(kind);
  return [...entries.values()];
}

/** Gives entries their letters. No unopened one even leaves the database. */
export async function addLetters(
  journal: Journal,
  entries: Entry[]
): Promise<void> {
  const ids = entries.map(entry => entry.capsule.id);
  const rows = await journal.read(db =>
    db
      .select({ id: capsules.id, body: capsules.body })
      .from(capsules)
      .where(and(inArray(capsules.id, ids), isNotNull(capsules.openedAt)))
  );
  await mapPaced(journal.services, rows, async ({ id, body }) => {
    const text = await unlessDamaged(
      unsealField(journal, `capsules/${id}/body`, body)
    );
    const entry = entries[ids.indexOf(id)];
    if (entry && text !== null) entry.letter = searchable(text);
  });
}
