import type { Services } from '../services';
import { readSettings, updateSettings } from '../settings/settings';
import { sweepPlainFiles } from '../storage/scratch';
import { sweepFolder } from '../storage/sealedFiles';
import { createJournal, type Journal } from './journal';
import { createMasterKey, nameMasterKey, opensCheckValue } from './masterKey';
import { findShelf, type FoundShelf, openShelf } from './shelves';

/**
 * Runs `work` on a journal with a new key. Nothing old is touched unless `work`
 * commits `clearRecords`. Launch again afterwards.
 */
export type Recover = (
  work: (journal: Journal) => Promise<unknown>
) => Promise<void>;

export type Launch =
  | {
      status: 'ready';
      journal: Journal;
      /** Removes sealed files that a crash left. Safe beside any other work. */
      sweep: () => Promise<void>;
      /** Resolves if part of the database later proves unreadable. */
      whenCorrupt: Promise<Recover>;
    }
  | { status: 'keyLost' | 'unreadable'; recover: Recover }
  | { status: 'keystoreBusy' | 'newer' };

/** Opens what the owner has stored, or says why it cannot be opened. */
export async function launch(services: Services): Promise<Launch> {
  await sweepPlainFiles(services.files);
  let found = await findShelf(services);
  if (found.state === 'unused') {
    await withNewKey(
      services,
      found.number
    )(journal => journal.write('records', db => nameMasterKey(journal, db)));
    found = await findShelf(services);
  }
  if (found.state === 'newer') return { status: 'newer' };
  if (found.state !== 'inUse') {
    return {
      status: 'unreadable',
      recover: withNewKey(services, found.number + 1)
    };
  }

  let result: Launch | undefined;
  try {
    result = await withStoredKey(services, found);
    return result;
  } finally {
    if (result?.status !== 'ready') await found.shelf.database.close();
  }
}

async function withStoredKey(
  services: Services,
  { number, shelf, named }: FoundShelf & { state: 'inUse' }
): Promise<Launch> {
  const bytes = await services.keystore.read(named.id).catch(() => undefined);
  if (bytes === undefined) return { status: 'keystoreBusy' };

  const { database, mediaFolder } = shelf;
  // Listed before any write starts, so no file being written is among them.
  const names = await services.files.list(mediaFolder);
  const sweep = (): Promise<void> =>
    sweepFolder({ services, mediaFolder, read: database.read }, names);

  const journal =
    bytes && createJournal(services, shelf, { id: named.id, bytes });
  if (!journal || !(await opensCheckValue(journal, named.checkValue))) {
    // A restore that died must not take the room that the next one needs.
    await sweep();
    return { status: 'keyLost', recover: withNewKey(services, number) };
  }
  const whenCorrupt = database.whenCorrupt.then((): Recover => async work => {
    // The next shelf would start with the lock off, and without premium.
    const kept = await database.read(readSettings).catch(() => null);
    await withNewKey(
      services,
      number + 1
    )(async next => {
      if (kept) await updateSettings(next, kept);
      await work(next);
    });
    await database.close();
  });
  return { status: 'ready', journal, sweep, whenCorrupt };
}

const withNewKey =
  (services: Services, shelfNumber: number): Recover =>
  async work => {
    const key = await createMasterKey(services);
    const shelf = await openShelf(services, shelfNumber);
    await work(createJournal(services, shelf, key)).finally(
      shelf.database.close
    );
  };
