// Titles and letters are encrypted, so SQLite can neither search nor sort them.
// The collection holds them in memory instead, and writes nothing anywhere.
import { type FailureCode, failureCode } from '../failure';
import { pace } from '../job';
import type { Journal } from '../journal/journal';
import type { Unsubscribe } from '../services/clock';
import { changeLogFor } from '../storage/changeLog';
import { createBacklog } from './backlog';
import { addLetters, type Entry, readEntries } from './entries';
import { keepEntries, NO_ENTRIES, type Orders, withEntries } from './orders';

export interface Snapshot {
  orders: Orders;
  /** What is still being decrypted. Every title comes before any letter. */
  reading: 'titles' | 'letters' | null;
  failure: FailureCode | null;
}

export interface Collection {
  snapshot(): Snapshot;
  subscribe(listener: () => void): Unsubscribe;
  /** Reads whatever is missing. After a failure, it starts afresh. */
  catchUp(): Promise<void>;
  /** From now on, opened letters are read too. */
  includeLetters(): Promise<void>;
}

const LETTERS_PER_PAGE = 50;

/** After the first page, the list is redrawn this often while more arrives. */
const PUBLISH_MS = 200;

const changeLog = changeLogFor('collection');

function createCollection(journal: Journal): Collection {
  const { clock, system } = journal.services;
  const { compare } = new Intl.Collator(system.region().languages, {
    numeric: true
  });
  const listeners = new Set<() => void>();
  let orders = NO_ENTRIES;
  let snapshot: Snapshot = { orders, reading: 'titles', failure: null };
  let log: 'unstarted' | 'unread' | 'read' = 'unstarted';
  let titlesToRead = createBacklog();
  let lettersToRead: Entry[] = [];
  let lettersWanted = false;
  let running: Promise<void> | null = null;

  const reading = (): Snapshot['reading'] => {
    if (!titlesToRead.isEmpty()) return 'titles';
    return lettersWanted && lettersToRead.length > 0 ? 'letters' : null;
  };

  const hasPendingWork = (): boolean => log !== 'read' || reading() !== null;

  const publish = (failure: FailureCode | null = null): void => {
    snapshot = { orders, reading: reading(), failure };
    listeners.forEach(listener => listener());
  };

  const readLog = async (): Promise<void> => {
    if (log === 'unstarted') await journal.read(changeLog.start);
    log = 'read';
    const ids = await journal.read(changeLog.take);
    if (ids.length === 0) return;
    const changed = new Set(ids);
    const unchanged = (entry: Entry): boolean => !changed.has(entry.capsule.id);
    orders = keepEntries(orders, unchanged);
    lettersToRead = lettersToRead.filter(unchanged);
    titlesToRead.addChanged(ids);
  };

  const readTitles = async (): Promise<void> => {
    const ids = await journal.read(titlesToRead.takePage);
    const entries = await readEntries(journal, ids);
    orders = withEntries(orders, entries, compare);
    lettersToRead.push(
      ...entries.filter(
        ({ capsule }) => capsule.hasText && capsule.openedAt !== null
      )
    );
  };

  const run = async (): Promise<void> => {
    const step = pace(journal.services, 0);
    let publishedAt = -Infinity;
    let failure: FailureCode | null = null;
    try {
      do {
        if (log !== 'read') await readLog();
        if (reading() === 'titles') await readTitles();
        else if (reading() === 'letters') {
          await addLetters(journal, lettersToRead.splice(0, LETTERS_PER_PAGE));
        }
        if (reading() && clock.uptime() - publishedAt >= PUBLISH_MS) {
          publish();
          // Counted from after the redraw, or a slow phone would do little else.
          await system.yieldToEventLoop();
          publishedAt = clock.uptime();
        }
        await step(0);
      } while (hasPendingWork());
    } catch (error) {
      failure = failureCode(error);
      log = 'unstarted';
      orders = NO_ENTRIES;
      titlesToRead = createBacklog();
      lettersToRead = [];
    }
    running = null;
    publish(failure);
  };

  const catchUp = async (): Promise<void> => {
    // A run always publishes, and each new snapshot repeats the search.
    if (hasPendingWork()) running ??= run();
    await running;
  };

  journal.onChange('records', () => {
    if (log === 'read') log = 'unread';
    void catchUp();
  });

  return {
    catchUp,
    snapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    includeLetters() {
      lettersWanted = true;
      // At once, so that no search looks finished before the first page.
      if (!running && reading()) publish();
      return catchUp();
    }
  };
}

const collections = new WeakMap<Journal, Collection>();

/** A journal has only one, since reading its change log empties that. */
export function collectionOf(journal: Journal): Collection {
  const collection = collections.get(journal) ?? createCollection(journal);
  collections.set(journal, collection);
  return collection;
}
