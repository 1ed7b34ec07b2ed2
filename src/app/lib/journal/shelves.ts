// A phone normally has one shelf, number 1. An unreadable shelf is never wiped:
// recovery fills the next number, which counts once it names its key.
import { failureCode } from '../failure';
import type { Services } from '../services';
import { readSettings } from '../settings/settings';
import {
  type Database,
  databaseVersion,
  migrate,
  openDatabase
} from '../storage/database';
import { MIGRATIONS } from '../storage/migrations';
import { masterKey } from '../storage/schema';
import { countRecords } from './contents';
import type { Shelf } from './journal';

export type FoundShelf = { number: number } & (
  | { state: 'inUse'; shelf: Shelf; named: typeof masterKey.$inferSelect }
  | { state: 'unused' | 'newer' | 'unreadable' }
);

const databaseName = (number: number): string => `journal-${number}.db`;

const mediaRoot = ({ files }: Services): string => `${files.documents}/media`;

/** Opens a shelf, making it first if need be. */
export async function openShelf(
  services: Services,
  number: number
): Promise<Shelf> {
  const mediaFolder = `${mediaRoot(services)}/${number}`;
  await services.files.makeFolder(mediaFolder);
  const database = await openDatabase(services.sql, databaseName(number));
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { database, mediaFolder };
}

/** The newest shelf that counts. It is left open only when it is in use. */
export async function findShelf(services: Services): Promise<FoundShelf> {
  const names = await services.files.list(mediaRoot(services));
  const newest = Math.max(1, ...names.map(Number).filter(Number.isInteger));
  for (let number = newest; ; number--) {
    const found = await inspect(services, number);
    if (found.state !== 'unused' || number === 1) return found;
    // A recovery that never committed: its staged media belongs to no one.
    await services.files.remove(`${mediaRoot(services)}/${number}`);
  }
}

async function inspect(
  services: Services,
  number: number
): Promise<FoundShelf> {
  const mediaFolder = `${mediaRoot(services)}/${number}`;
  let database: Database | undefined;
  let found: FoundShelf = { number, state: 'unreadable' };
  try {
    database = await openDatabase(services.sql, databaseName(number));
    found = await classify(services, number, { database, mediaFolder });
  } catch (error) {
    if (failureCode(error) === 'noSpace') throw error;
  } finally {
    if (found.state !== 'inUse') await database?.close();
  }
  return found;
}

async function classify(
  { files }: Services,
  number: number,
  shelf: Shelf
): Promise<FoundShelf> {
  const { database, mediaFolder } = shelf;
  const hasMedia = async (): Promise<boolean> =>
    (await files.list(mediaFolder)).length > 0;

  const version = await databaseVersion(database);
  if (version > MIGRATIONS.length) return { number, state: 'newer' };
  if (version === 0) {
    return { number, state: (await hasMedia()) ? 'unreadable' : 'unused' };
  }

  await migrate(database);
  const [named] = await database.read(db => db.select().from(masterKey));
  // The lock is one of the settings, so nothing can be shown without them.
  await database.read(readSettings);
  if (named) return { number, state: 'inUse', shelf, named };

  // Only a recovery writes media before it names its key.
  const holdsData =
    Object.values(await database.read(countRecords)).some(Boolean) ||
    (number === 1 && (await hasMedia()));
  return { number, state: holdsData ? 'unreadable' : 'unused' };
}
