import type { Category } from '../capsules/categories';
import { type CapsuleState, capsuleState } from '../capsules/rules';
import type { ContentType, Entry } from './entries';
import { countLeading, type Orders, type SortKey } from './orders';

/** A capsule must have one of the chosen values in each group that has any. */
export interface Filters {
  categories: Category[];
  states: CapsuleState[];
  contents: ContentType[];
}

export const NO_FILTERS: Filters = { categories: [], states: [], contents: [] };

export const SORTS = {
  newest: { key: 'createdAt', descending: true },
  oldest: { key: 'createdAt', descending: false },
  soonest: { key: 'unlockAt', descending: false },
  latest: { key: 'unlockAt', descending: true },
  aToZ: { key: 'title', descending: false },
  zToA: { key: 'title', descending: true }
} as const satisfies Record<string, { key: SortKey; descending: boolean }>;

export type Sort = keyof typeof SORTS;

interface Selection {
  /** From `searchWords`. Each must be in the title or in the opened letter. */
  words: string[];
  filters: Filters;
  sort: Sort;
}

export function selectEntries(
  orders: Orders,
  { words, filters: { categories, states, contents }, sort }: Selection,
  now: number
): Entry[] {
  const { key, descending } = SORTS[sort];
  let found = orders[key];
  if (categories.length > 0) {
    found = found.filter(({ capsule }) =>
      categories.includes(capsule.category)
    );
  }
  if (states.length > 0) {
    found = found.filter(({ capsule }) =>
      states.includes(capsuleState(capsule, now))
    );
  }
  if (contents.length > 0) {
    found = found.filter(entry =>
      entry.contents.some(type => contents.includes(type))
    );
  }
  for (const word of words) {
    found = found.filter(
      ({ foldedTitle, letter }) =>
        foldedTitle.includes(word) || letter?.folded.includes(word)
    );
  }
  return descending ? found.slice().reverse() : found;
}

/**
 * The latest unlock time that has passed. Every state was then what it is now,
 * so a list that filters by it needs no new selection on other clock ticks.
 */
export function lastUnlock({ unlockAt: sorted }: Orders, now: number): number {
  const due = countLeading(sorted, entry => entry.capsule.unlockAt <= now);
  return sorted[due - 1]?.capsule.unlockAt ?? -Infinity;
}
