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

/**
 * Returns the entries whose title or opened letter contains each of `words`,
 * which come from `searchWords`.
 */
type EntrySearch = (words: string[]) => Entry[];

interface SearchResult {
  words: string[];
  entries: Entry[];
}

function applyFilters(
  entries: Entry[],
  { categories, states, contents }: Filters,
  now: number
): Entry[] {
  let filtered = entries;
  if (categories.length > 0) {
    filtered = filtered.filter(({ capsule }) =>
      categories.includes(capsule.category)
    );
  }
  if (states.length > 0) {
    filtered = filtered.filter(({ capsule }) =>
      states.includes(capsuleState(capsule, now))
    );
  }
  if (contents.length > 0) {
    filtered = filtered.filter(entry =>
      entry.contents.some(type => contents.includes(type))
    );
  }
  return filtered;
}

const filterByWord = (entries: Entry[], word: string): Entry[] =>
  entries.filter(
    ({ foldedTitle, letter }) =>
      foldedTitle.includes(word) || letter?.folded.includes(word)
  );

/** Whether every match of `words` is also a match of `previousWords`. */
const isNarrowerQuery = (words: string[], previousWords: string[]): boolean =>
  previousWords.every(previous => words.some(word => word.includes(previous)));

/**
 * Creates a search over one snapshot's `orders`. A query that extends the
 * previous one scans only the previous matches, and Backspace reuses an earlier
 * result, so each snapshot needs its own search. That cache never changes a
 * result, so the search is safe to call in a render.
 */
export function createEntrySearch(
  orders: Orders,
  { filters, sort }: { filters: Filters; sort: Sort },
  now: number
): EntrySearch {
  const { key, descending } = SORTS[sort];
  const filtered = applyFilters(orders[key], filters, now);
  const emptyQueryResult: SearchResult = {
    words: [],
    entries: descending ? filtered.slice().reverse() : filtered
  };
  // From the broadest query to the narrowest.
  let cachedResults: SearchResult[] = [];

  return words => {
    cachedResults = cachedResults.filter(result =>
      isNarrowerQuery(words, result.words)
    );
    const base = cachedResults.at(-1) ?? emptyQueryResult;
    let { entries } = base;
    for (const word of words) {
      if (!base.words.includes(word)) entries = filterByWord(entries, word);
    }
    if (entries !== base.entries) cachedResults.push({ words, entries });
    return entries;
  };
}

/**
 * The latest unlock time that has passed. Every state was then what it is now,
 * so a list that filters by it needs no new selection on other clock ticks.
 */
export function lastUnlock({ unlockAt: sorted }: Orders, now: number): number {
  const due = countLeading(sorted, entry => entry.capsule.unlockAt <= now);
  return sorted[due - 1]?.capsule.unlockAt ?? -Infinity;
}
