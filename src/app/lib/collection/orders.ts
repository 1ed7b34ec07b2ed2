// Every order is kept sorted as entries arrive. Sorting 10,000 titles at once
// would freeze a phone, where each comparison is a call to the system.
import type { Entry } from './entries';

export type SortKey = 'unlockAt' | 'createdAt' | 'title';

/** The same entries, ascending by each key. */
export type Orders = Record<SortKey, Entry[]>;

type Compare = (a: Entry, b: Entry) => number;

const eachOrder = (make: (key: SortKey) => Entry[]): Orders => ({
  unlockAt: make('unlockAt'),
  createdAt: make('createdAt'),
  title: make('title')
});

export const NO_ENTRIES = eachOrder(() => []);

const byCreation: Compare = ({ capsule: a }, { capsule: b }) =>
  a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** How many entries pass `test`, in an order that puts those first. */
export function countLeading(
  sorted: Entry[],
  test: (entry: Entry) => boolean
): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(sorted[middle] as Entry)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function mergeInto(sorted: Entry[], added: Entry[], compare: Compare): Entry[] {
  const parts: Entry[][] = [];
  let from = 0;
  for (const entry of [...added].sort(compare)) {
    const to = countLeading(sorted, other => compare(other, entry) < 0);
    parts.push(sorted.slice(from, to), [entry]);
    from = to;
  }
  return ([] as Entry[]).concat(...parts, sorted.slice(from));
}

export function withEntries(
  orders: Orders,
  added: Entry[],
  compareTitles: (a: string, b: string) => number
): Orders {
  const compare: Record<SortKey, Compare> = {
    createdAt: byCreation,
    unlockAt: (a, b) =>
      a.capsule.unlockAt - b.capsule.unlockAt || byCreation(a, b),
    title: (a, b) =>
      compareTitles(a.capsule.title ?? '', b.capsule.title ?? '') ||
      byCreation(a, b)
  };
  return eachOrder(key => mergeInto(orders[key], added, compare[key]));
}

export const keepEntries = (
  orders: Orders,
  keep: (entry: Entry) => boolean
): Orders => eachOrder(key => orders[key].filter(keep));
