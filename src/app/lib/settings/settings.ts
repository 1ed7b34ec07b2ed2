import { Failure } from '../failure';
import type { Journal } from '../journal/journal';
import type { Db } from '../storage/database';
import { settings } from '../storage/schema';

export type Settings = typeof settings.$inferSelect;

export async function readSettings(db: Db): Promise<Settings> {
  const [row] = await db.select().from(settings);
  if (!row) throw new Failure('damaged');
  return row;
}

export async function updateSettings(
  journal: Journal,
  changes: Partial<Settings>
): Promise<void> {
  await journal.write('records', db => db.update(settings).set(changes));
}
