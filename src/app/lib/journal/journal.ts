import { Mutex } from 'async-mutex';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/clock';
import type { Database, DbWork } from '../storage/database';

export interface MasterKey {
  id: string;
  bytes: Uint8Array;
}

/**
 * The topic of a write. Autosaves (`draft`) and scheduler state (`alerts`) are
 * separate from `records`, whose listeners reload screens and reschedule alerts.
 */
export type Change = 'alerts' | 'draft' | 'records';

/** A database and the folder of the sealed files that it names. */
export interface Shelf {
  database: Database;
  mediaFolder: string;
}

/** Everything that the owner has stored, open for use. */
export interface Journal {
  services: Services;
  key: MasterKey;
  mediaFolder: string;
  /** Queued. `work` must not call `read` or `write`, or it waits forever. */
  read<T>(work: DbWork<T>): Promise<T>;
  /** Like `read`, in one transaction. Listeners hear of it once it commits. */
  write<T>(change: Change, work: DbWork<T>): Promise<T>;
  /** Makes every other write wait. `work` writes through the journal it gets. */
  exclusively<T>(work: (journal: Journal) => Promise<T>): Promise<T>;
  /**
   * Calls listeners once per topic, after `work` settles. `work` writes through
   * the journal it gets, and must await every write. Each commits separately.
   */
  batchNotifications<T>(work: (journal: Journal) => Promise<T>): Promise<T>;
  onChange(change: Change, listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export function createJournal(
  services: Services,
  { database, mediaFolder }: Shelf,
  key: MasterKey
): Journal {
  const listeners: Record<Change, Set<() => void>> = {
    alerts: new Set(),
    draft: new Set(),
    records: new Set()
  };
  const createView = (
    writers: Mutex,
    notifyListeners: (change: Change) => void
  ): Journal => ({
    services,
    key,
    mediaFolder,
    read: database.read,
    async write(change, work) {
      const result = await writers.runExclusive(() => database.transact(work));
      notifyListeners(change);
      return result;
    },
    exclusively: work =>
      writers.runExclusive(() =>
        work(createView(new Mutex(), notifyListeners))
      ),
    async batchNotifications(work) {
      const changes = new Set<Change>();
      try {
        return await work(createView(writers, change => changes.add(change)));
      } finally {
        for (const change of changes) notifyListeners(change);
      }
    },
    onChange(change, listener) {
      listeners[change].add(listener);
      return () => void listeners[change].delete(listener);
    },
    close: database.close
  });
  return createView(new Mutex(), change =>
    listeners[change].forEach(listener => listener())
  );
}
