import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import type { Change, Journal } from '../lib/journal/journal';
import { useJournal } from './useJournal';
import { type Loaded, useLoaded } from './useLoaded';

/**
 * A query that runs again after each change. A screen out of view catches up
 * when it returns. `query` must be stable: a module function or a callback.
 */
export function useRecords<T>(
  query: (journal: Journal) => Promise<T>,
  change: Change = 'records'
): Loaded<T> {
  const journal = useJournal();
  const navigation = useContext(NavigationContext);
  const loaded = useLoaded(useCallback(() => query(journal), [journal, query]));
  const { retry: reload } = loaded;

  useEffect(() => {
    let stale = false;
    const catchUp = (): void => {
      if (!stale || navigation?.isFocused() === false) return;
      stale = false;
      reload();
    };
    const stopFocus = navigation?.addListener('focus', catchUp);
    const stopChanges = journal.onChange(change, () => {
      stale = true;
      catchUp();
    });
    return () => {
      stopFocus?.();
      stopChanges();
    };
  }, [change, journal, navigation, reload]);

  return loaded;
}
