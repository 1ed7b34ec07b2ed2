import { eq } from 'drizzle-orm';
import type { RecordFrame, TextField } from '../archive/frames';
import { unlessDamaged } from '../failure';
import type { Journal } from '../journal/journal';
import type { PlainMedia } from '../services/media';
import { type Place, unsealField } from '../storage/fields';
import { capsules, predictions, projects } from '../storage/schema';
import type { PhotoRole } from '../traveler/kinds';
import { placeOf, type StoredMedia } from './inventory';

/** A stored text or file that no longer decrypts. */
export interface DamagedPart {
  /** The kind and id of the record that it belongs to. */
  kind: RecordFrame['frame'];
  id: string;
  part: TextField | PlainMedia['kind'] | PhotoRole;
  place: Place;
}

export interface Damage extends DamagedPart {
  /** Null for a prediction, and where the title is itself damaged. */
  title: string | null;
  createdAt: number;
}

export const damagedFile = (item: StoredMedia): DamagedPart => ({
  place: placeOf(item),
  ...(item.frame === 'attachment'
    ? { kind: 'capsule', id: item.capsuleId, part: item.kind }
    : { kind: 'project', id: item.projectId, part: item.role })
});

/** Adds what the owner knows the record by. */
export async function nameDamage(
  journal: Journal,
  damaged: DamagedPart
): Promise<Damage> {
  const { kind, id } = damaged;
  const table = {
    capsule: capsules,
    project: projects,
    prediction: predictions
  }[kind];
  const [row]: { createdAt: number; title?: Uint8Array }[] = await journal.read(
    db => db.select().from(table).where(eq(table.id, id))
  );
  const title =
    row?.title && kind !== 'prediction'
      ? await unlessDamaged(
          unsealField(journal, `${kind}s/${id}/title`, row.title)
        )
      : null;
  return { ...damaged, title, createdAt: row?.createdAt ?? 0 };
}
