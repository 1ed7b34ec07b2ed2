// The second half of a restore, inside its one transaction. Records are read
// from the file again, a batch at a time, so no letter waits in memory.
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { countFrames, hasMedia } from '../archive/frames';
import { type Archive, listEntries } from '../archive/reader';
import { requireValid } from '../archive/tally';
import type { Step } from '../job';
import type { Journal } from '../journal/journal';
import type { Db } from '../storage/database';
import {
  attachments,
  capsules,
  predictions,
  projectPhotos,
  projects,
  sealDays,
  settings
} from '../storage/schema';
import { PAGE_ROWS } from './inventory';
import { mergeCapsule, mergePrediction, mergeProject } from './mergeRules';
import type { Staging } from './staging';

type RecordTable = typeof capsules | typeof projects | typeof predictions;

interface Batch<Item> {
  add(item: Item): Promise<void>;
  flush(): Promise<void>;
}

function batchFor<Item>(
  store: (items: Item[]) => PromiseLike<unknown>
): Batch<Item> {
  const items: Item[] = [];
  const flush = async (): Promise<void> => {
    if (items.length > 0) await store(items.splice(0));
  };
  return {
    flush,
    async add(item) {
      if (items.push(item) === PAGE_ROWS) await flush();
    }
  };
}

async function upsert(
  db: Db,
  table: RecordTable,
  rows: RecordTable['$inferSelect'][]
): Promise<void> {
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table))
      .filter(name => name !== 'id')
      .map(name => [name, sql`excluded.${sql.identifier(name)}`])
  );
  await db
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set });
}

/** Merges the file's records into the tables, which Replace all has emptied. */
export async function storeRecords(
  journal: Journal,
  db: Db,
  archive: Archive,
  { merging }: { merging: boolean },
  step: Step
): Promise<void> {
  const recordsOf = <
    Incoming extends { id: string },
    Row extends RecordTable['$inferSelect']
  >(
    table: RecordTable & { $inferSelect: Row },
    merge: (
      journal: Journal,
      frame: Incoming,
      own: Row | undefined
    ) => Promise<Row>
  ): Batch<Incoming> =>
    batchFor(async frames => {
      const ids = frames.map(({ id }) => id);
      const found = merging
        ? await db
            .select()
            .from(table as RecordTable)
            .where(inArray(table.id, ids))
        : [];
      const ownRows = new Map(found.map(row => [row.id, row as Row]));
      const changed: Row[] = [];
      for (const frame of frames) {
        const own = ownRows.get(frame.id);
        const row = await merge(journal, frame, own);
        const columns = Object.keys(row) as (keyof Row)[];
        if (columns.some(name => row[name] !== own?.[name])) changed.push(row);
        await step(0);
      }
      if (changed.length > 0) await upsert(db, table, changed);
    });

  const batches = {
    capsule: recordsOf(capsules, mergeCapsule),
    project: recordsOf(projects, mergeProject),
    prediction: recordsOf(predictions, mergePrediction),
    sealDay: batchFor<{ day: string }>(days =>
      db.insert(sealDays).values(days).onConflictDoNothing()
    )
  };

  const { counts } = archive.summary;
  const next = listEntries(archive);
  let left = countFrames(counts) - counts.attachment - counts.projectPhoto;
  while (left > 0) {
    const entry = await next();
    requireValid(entry !== null);
    const { frame, frameBytes } = entry;
    if (frame.frame === 'capsule') await batches.capsule.add(frame);
    if (frame.frame === 'project') await batches.project.add(frame);
    if (frame.frame === 'prediction') await batches.prediction.add(frame);
    if (frame.frame === 'sealDay') await batches.sealDay.add(frame);
    if (frame.frame === 'settings' && !merging) {
      const { dailyReminder, reminderTime } = frame;
      await db.update(settings).set({ dailyReminder, reminderTime });
    }
    if (!hasMedia(frame)) left--;
    await step(frameBytes);
  }
  for (const batch of Object.values(batches)) await batch.flush();
}

/** Gives the staged files their rows. Their records must be stored first. */
export async function storeMedia(
  db: Db,
  staging: Staging,
  step: Step
): Promise<void> {
  const inBatches = async <Item>(
    items: Item[],
    store: (batch: Item[]) => PromiseLike<unknown>
  ): Promise<void> => {
    for (let start = 0; start < items.length; start += PAGE_ROWS) {
      await store(items.slice(start, start + PAGE_ROWS));
      await step(0);
    }
  };
  for (const table of [attachments, projectPhotos]) {
    await inBatches(staging.superseded, files =>
      db.delete(table).where(inArray(table.file, files))
    );
  }
  await inBatches(staging.attachments, rows =>
    db.insert(attachments).values(rows)
  );
  await inBatches(staging.projectPhotos, rows =>
    db.insert(projectPhotos).values(rows)
  );
}
