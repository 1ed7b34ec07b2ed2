import { Mutex } from 'async-mutex';
import { type Capsule, findCapsules, listUnopened } from '../capsules/capsules';
import type { Journal } from '../journal/journal';
import { changeLogFor } from '../storage/changeLog';

interface UnopenedPages {
  /** The soonest `count`. It reads only those that are new to it or changed. */
  first(count: number): Promise<Capsule[]>;
}

/** After more changes than this, as from a restore, it starts afresh. */
const MAX_CHANGES = 100;

const changeLog = changeLogFor('timeline');

const bySoonest = (a: Capsule, b: Capsule): number =>
  a.unlockAt - b.unlockAt || (a.id < b.id ? -1 : 1);

/** The start of the list as it is now, up to where `held` ended. */
async function withChanges(
  journal: Journal,
  held: Capsule[]
): Promise<Capsule[]> {
  const ids = await journal.read(changeLog.take);
  if (ids.length === 0) return held;
  if (ids.length > MAX_CHANGES) return [];
  const kept = held.filter(({ id }) => !ids.includes(id));
  const last = kept.at(-1);
  if (!last) return [];
  return (await findCapsules(journal, ids))
    .filter(
      capsule => capsule.openedAt === null && bySoonest(capsule, last) < 0
    )
    .concat(kept)
    .sort(bySoonest);
}

export function createUnopenedPages(journal: Journal): UnopenedPages {
  const turns = new Mutex();
  let launching = true;
  /** Null while the log does not cover what was read last. */
  let held: Capsule[] | null = null;

  const readFirst = async (count: number): Promise<Capsule[]> => {
    // Launch does not wait for the log to be set up.
    if (launching) {
      launching = false;
      return listUnopened(journal, { limit: count });
    }
    const before = held;
    // A failure below may have emptied the log.
    held = null;
    if (!before) await journal.read(changeLog.start);
    const kept = await withChanges(journal, before ?? []);
    const page = await listUnopened(journal, {
      after: kept.at(-1),
      limit: Math.max(0, count - kept.length)
    });
    return (held = kept.concat(page).slice(0, count));
  };
  return { first: count => turns.runExclusive(() => readFirst(count)) };
}
