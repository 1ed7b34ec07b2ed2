import { Mutex } from 'async-mutex';
import { type Capsule, listUnopened } from '../capsules/capsules';
import type { Journal } from '../journal/journal';

interface UnopenedPages {
  /** The soonest `count`. It reads only those that it does not hold yet. */
  first(count: number): Promise<Capsule[]>;
  /** Call it when the records have changed. */
  forget(): void;
}

export function createUnopenedPages(journal: Journal): UnopenedPages {
  const turns = new Mutex();
  let held: Capsule[] = [];
  return {
    forget: () => void turns.runExclusive(() => (held = [])),
    first: count =>
      turns.runExclusive(async () => {
        const page = await listUnopened(journal, {
          after: held.at(-1),
          limit: Math.max(0, count - held.length)
        });
        return (held = held.concat(page));
      })
  };
}
