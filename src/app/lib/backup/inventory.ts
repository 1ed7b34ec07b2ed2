// What goes into a backup or an export. Other writes must wait meanwhile.
import { count, desc, eq, exists, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import {
  countFrames,
  type FrameOf,
  type MediaFrame,
  safeMime,
  type Summary
} from '../archive/frames';
import { pace } from '../job';
import type { Journal } from '../journal/journal';
import { readSettings } from '../settings/settings';
import type { Db } from '../storage/database';
import type { Place } from '../storage/fields';
import {
  attachments,
  capsules,
  predictions,
  projectPhotos,
  projects,
  sealDays
} from '../storage/schema';
import type { SealedFile } from '../storage/sealedFiles';

export type StoredMedia = MediaFrame & SealedFile;

export interface Inventory {
  summary: Summary;
  /** Picks the capsule of an export. */
  whichCapsules: SQL | undefined;
  media: StoredMedia[];
  habits: FrameOf<'sealDay' | 'settings'>[];
  /** Slightly more than the finished file will take. */
  bytes: number;
}

/** Fifty of the longest letters are a few megabytes. */
export const PAGE_ROWS = 50;

/** Covers a frame's length and all its fields but the sealed texts. */
const FRAME_ALLOWANCE = 512;
/** Covers the headers, the summary and an export's manifest. */
const FILE_ALLOWANCE = 4096;
/** Covers the tag of each chunk. */
const SEALED_GROWTH = 1.000_016;

interface Pageable<Row> {
  limit(rows: number): { offset(rows: number): PromiseLike<Row[]> };
}

/** Visits the rows of an ordered query, holding one page at a time. */
export async function forEachRow<Row>(
  journal: Journal,
  query: (db: Db) => Pageable<Row>,
  visit: (row: Row) => unknown
): Promise<void> {
  const step = pace(journal.services, 0);
  for (let offset = 0; ; offset += PAGE_ROWS) {
    const rows = await journal.read(async db =>
      query(db).limit(PAGE_ROWS).offset(offset)
    );
    for (const row of rows) await visit(row);
    if (rows.length < PAGE_ROWS) return;
    await step(0);
  }
}

export const placeOf = ({ table, id }: SealedFile): Place =>
  `${table}/${id}/file`;

/** The draft's attachments have no capsule yet, and stay out. */
async function listMedia(
  journal: Journal,
  capsuleId: string | null
): Promise<StoredMedia[]> {
  const media: StoredMedia[] = [];
  await forEachRow(
    journal,
    db =>
      db
        .select()
        .from(attachments)
        .where(
          capsuleId === null
            ? exists(
                db
                  .select({ id: capsules.id })
                  .from(capsules)
                  .where(eq(capsules.id, attachments.capsuleId))
              )
            : eq(attachments.capsuleId, capsuleId)
        )
        .orderBy(attachments.capsuleId, attachments.position),
    row =>
      media.push({
        ...row,
        mime: safeMime(row.mime),
        frame: 'attachment',
        table: 'attachments'
      })
  );
  if (capsuleId !== null) return media;
  await forEachRow(
    journal,
    db =>
      db
        .select()
        .from(projectPhotos)
        .orderBy(projectPhotos.projectId, desc(projectPhotos.role)),
    row =>
      media.push({
        ...row,
        mime: safeMime(row.mime),
        frame: 'projectPhoto',
        table: 'projectPhotos'
      })
  );
  return media;
}

async function listHabits(db: Db): Promise<Inventory['habits']> {
  const { dailyReminder, reminderTime } = await readSettings(db);
  const days = await db.select().from(sealDays).orderBy(sealDays.day);
  return [
    ...days.map(({ day }) => ({ frame: 'sealDay' as const, day })),
    { frame: 'settings', dailyReminder, reminderTime }
  ];
}

/** Lists one capsule, or everything for a null id, without the files named. */
export async function takeInventory(
  journal: Journal,
  capsuleId: string | null,
  leftOut: Set<Place>
): Promise<Inventory> {
  const whole = capsuleId === null;
  const whichCapsules = whole ? undefined : eq(capsules.id, capsuleId);
  const habits = whole ? await journal.read(listHabits) : [];
  const media = (await listMedia(journal, capsuleId)).filter(
    item => !leftOut.has(placeOf(item))
  );

  let textBytes = 0;
  const measure = async (
    table: SQLiteTable,
    size: SQL,
    where?: SQL
  ): Promise<number> => {
    const [found] = await journal.read(db =>
      db
        .select({ rows: count(), bytes: sql<number>`total(${size})` })
        .from(table)
        .where(where)
    );
    textBytes += found?.bytes ?? 0;
    return found?.rows ?? 0;
  };
  const counts: Summary['counts'] = {
    capsule: await measure(
      capsules,
      sql`length(${capsules.title}) + length(${capsules.body})`,
      whichCapsules
    ),
    attachment: 0,
    project: whole
      ? await measure(projects, sql`length(${projects.title})`)
      : 0,
    projectPhoto: 0,
    prediction: whole
      ? await measure(predictions, sql`length(${predictions.statement})`)
      : 0,
    sealDay: 0,
    settings: 0
  };
  for (const { frame } of [...media, ...habits]) counts[frame]++;

  const mediaBytes = media.reduce((sum, item) => sum + item.bytes, 0);
  const plainBytes =
    mediaBytes + textBytes + countFrames(counts) * FRAME_ALLOWANCE;
  return {
    summary: {
      frame: 'summary',
      kind: whole ? 'backup' : 'export',
      createdAt: journal.services.clock.now(),
      counts,
      mediaBytes
    },
    whichCapsules,
    media,
    habits,
    bytes: Math.ceil(plainBytes * SEALED_GROWTH) + FILE_ALLOWANCE
  };
}
