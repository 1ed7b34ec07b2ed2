// Turns stored rows and files into frames. All records go before any media, so
// that a reader has every letter after the first few chunks.
import type { RecordFrame, TextField } from '../archive/frames';
import type { FrameWriter } from '../archive/writer';
import { nowhere } from '../bytes/streams';
import { unlessDamaged } from '../failure';
import type { Step } from '../job';
import type { Journal } from '../journal/journal';
import { type Place, unsealField } from '../storage/fields';
import { capsules, predictions, projects } from '../storage/schema';
import { tryReadSealedFile } from '../storage/sealedFiles';
import { damagedFile, type DamagedPart } from './damage';
import { forEachRow, type Inventory } from './inventory';
import { isLostText } from './lost';

/** Keeps a frame valid for a reader that ignores its `lost` field. */
const STAND_IN = '?';

const DISCARD: FrameWriter = { add: async () => {}, media: nowhere };

/**
 * Gives the damage that `leftOut` does not excuse. From the first such damage
 * on it only checks, so as to name all of it, and the output is of no use.
 */
export async function packFrames(
  journal: Journal,
  { summary, whichCapsules, media, habits }: Inventory,
  leftOut: Set<Place>,
  output: FrameWriter,
  step: Step
): Promise<DamagedPart[]> {
  const damage: DamagedPart[] = [];
  const writer = (): FrameWriter => (damage.length === 0 ? output : DISCARD);

  const unsealTexts = async <Field extends TextField>(
    kind: RecordFrame['frame'],
    row: { id: string } & Record<NoInfer<Field>, Uint8Array>,
    fields: Field[]
  ): Promise<Record<Field, string> & Pick<RecordFrame, 'lost'>> => {
    const texts = {} as Record<Field, string>;
    const lost: Field[] = [];
    for (const part of fields) {
      const place = `${kind}s/${row.id}/${part}` as Place;
      const text = await unlessDamaged(unsealField(journal, place, row[part]));
      texts[part] = text ?? STAND_IN;
      if (text !== null) continue;
      lost.push(part);
      if (!leftOut.has(place) && !isLostText(row[part])) {
        damage.push({ kind, id: row.id, part, place });
      }
    }
    await step(0);
    return { ...texts, lost: lost.length > 0 ? lost : undefined };
  };

  await forEachRow(
    journal,
    db => db.select().from(capsules).where(whichCapsules).orderBy(capsules.id),
    async row => {
      const texts = await unsealTexts('capsule', row, ['title', 'body']);
      await writer().add({ ...row, ...texts, frame: 'capsule' });
    }
  );

  if (summary.kind === 'backup') {
    const withBefore = new Set(
      media.flatMap(item =>
        item.frame === 'projectPhoto' && item.role === 'before'
          ? item.projectId
          : []
      )
    );
    await forEachRow(
      journal,
      db => db.select().from(projects).orderBy(projects.id),
      async row => {
        const texts = await unsealTexts('project', row, ['title']);
        if (!withBefore.has(row.id))
          texts.lost = [...(texts.lost ?? []), 'before'];
        await writer().add({ ...row, ...texts, frame: 'project' });
      }
    );
    await forEachRow(
      journal,
      db => db.select().from(predictions).orderBy(predictions.id),
      async row => {
        const texts = await unsealTexts('prediction', row, ['statement']);
        await writer().add({ ...row, ...texts, frame: 'prediction' });
      }
    );
  }
  for (const frame of habits) await writer().add(frame);

  for (const item of media) {
    await writer().add(item);
    const isCopied = await tryReadSealedFile(
      journal,
      item,
      writer().media,
      step
    );
    if (!isCopied) damage.push(damagedFile(item));
  }
  return damage;
}
