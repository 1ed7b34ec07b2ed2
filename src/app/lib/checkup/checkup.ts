// Check my capsules: decrypts everything into nowhere, and changes nothing.
import type { TextField } from '../archive/frames';
import {
  type Damage,
  damagedFile,
  type DamagedPart,
  nameDamage
} from '../backup/damage';
import { forEachRow, takeInventory } from '../backup/inventory';
import { nowhere } from '../bytes/streams';
import { type Draft, loadDraft } from '../drafts/draft';
import { unlessDamaged } from '../failure';
import { type Job, mapPaced, pace, type Step } from '../job';
import { countRecords, type RecordCounts } from '../journal/contents';
import type { Journal } from '../journal/journal';
import { type Place, unsealField } from '../storage/fields';
import { capsules, predictions, projects } from '../storage/schema';
import { tryReadSealedFile } from '../storage/sealedFiles';
import { listProjectsLackingBefore } from '../traveler/projects';

export interface Checkup {
  checked: RecordCounts & { files: number };
  damage: Damage[];
  draftDamage: DamagedPart['part'][];
}

/** On the ring, a record counts as much as this many bytes of media. */
const RECORD_WEIGHT = 50_000;

async function checkTexts(
  journal: Journal,
  step: Step
): Promise<DamagedPart[]> {
  const damaged: DamagedPart[] = [];
  const checking =
    <Field extends TextField>(kind: DamagedPart['kind'], ...parts: Field[]) =>
    async (row: { id: string } & Record<Field, Uint8Array>): Promise<void> => {
      for (const part of parts) {
        const place = `${kind}s/${row.id}/${part}` as Place;
        const text = await unlessDamaged(
          unsealField(journal, place, row[part])
        );
        if (text === null) damaged.push({ kind, id: row.id, part, place });
      }
      await step(RECORD_WEIGHT);
    };
  await forEachRow(
    journal,
    db => db.select().from(capsules).orderBy(capsules.id),
    checking('capsule', 'title', 'body')
  );
  await forEachRow(
    journal,
    db => db.select().from(projects).orderBy(projects.id),
    checking('project', 'title')
  );
  await forEachRow(
    journal,
    db => db.select().from(predictions).orderBy(predictions.id),
    checking('prediction', 'statement')
  );
  return damaged;
}

async function checkDraft(
  journal: Journal,
  { fields, attachments }: Draft,
  step: Step
): Promise<Checkup['draftDamage']> {
  const parts: Checkup['draftDamage'] = fields ? [] : ['body'];
  for (const file of attachments) {
    if (!(await tryReadSealedFile(journal, file, nowhere, step)))
      parts.push(file.kind);
  }
  return parts;
}

/** Writes wait meanwhile, so a file that is being deleted is never damage. */
export const checkEverything = (
  journal: Journal,
  job?: Job
): Promise<Checkup> =>
  journal.exclusively(async () => {
    const records = await journal.read(countRecords);
    const { media } = await takeInventory(journal, null, new Set());
    const draft = await loadDraft(journal);
    const files = [...media, ...(draft?.attachments ?? [])];
    const total = files.reduce(
      (sum, { bytes }) => sum + bytes,
      RECORD_WEIGHT *
        (records.capsules + records.projects + records.predictions)
    );
    const step = pace(journal.services, total, job);

    const damaged = await checkTexts(journal, step);
    for (const file of media) {
      if (!(await tryReadSealedFile(journal, file, nowhere, step))) {
        damaged.push(damagedFile(file));
      }
    }
    for (const { before } of await listProjectsLackingBefore(journal)) {
      damaged.push(damagedFile({ ...before, frame: 'projectPhoto' }));
    }
    return {
      checked: { ...records, files: files.length },
      draftDamage: draft ? await checkDraft(journal, draft, step) : [],
      damage: await mapPaced(journal.services, damaged, part =>
        nameDamage(journal, part)
      )
    };
  });
