import { useCallback, useEffect } from 'react';
import type { Change, Journal } from '../lib/journal/journal';
import { useJournal } from './useJournal';
import { type Loaded, useLoaded } from './useLoaded';

/**
 * A query that runs again after each change, also out of view, so that going
 * back never shows old data. `query` must be a module function or a callback.
 */
export function useRecords<T>(
  query: (journal: Journal) => Promise<T>,
  change: Change = 'records'
): Loaded<T> {
  const journal = useJournal();
  const loaded = useLoaded(useCallback(() => query(journal), [journal, query]));
  const { retry: reload } = loaded;
  useEffect(() => journal.onChange(change, reload), [change, journal, reload]);
  return loaded;
}
