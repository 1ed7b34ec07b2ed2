import { useCallback, useMemo, useState } from 'react';
import type { Capsule } from '../lib/capsules/capsules';
import { dayOf } from '../lib/time/days';
import { type Overview, readOverview } from '../lib/timeline/overview';
import { createUnopenedPages } from '../lib/timeline/pages';
import { useJournal } from './useJournal';
import type { Loaded } from './useLoaded';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

export interface Timeline extends Overview {
  /** The unopened capsules that the owner has scrolled to, soonest first. */
  capsules: Capsule[];
  /** Null once they are all there. */
  loadMore: (() => void) | null;
}

/** Launch decrypts this many titles, however many there are. */
const FIRST_PAGE = 20;
const NEXT_PAGE = 100;

export function useTimeline(): Loaded<Timeline> {
  const journal = useJournal();
  const today = useNow(dayOf);
  const pages = useMemo(() => createUnopenedPages(journal), [journal]);
  const [count, setCount] = useState(FIRST_PAGE);

  return useRecords(
    useCallback(async () => {
      const capsules = await pages.first(count);
      return {
        ...(await readOverview(journal, today)),
        capsules,
        loadMore:
          capsules.length < count ? null : () => setCount(count + NEXT_PAGE)
      };
    }, [count, journal, pages, today])
  );
}
