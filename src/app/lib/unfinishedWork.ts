import type { Unsubscribe } from './services/clock';

/** What a reload of the JavaScript would interrupt, and so has to wait for. */
export interface UnfinishedWork {
  /** Counts as unfinished until the result is called. */
  hold(): Unsubscribe;
  /** Counts as unfinished until `work` settles. */
  track<T>(work: Promise<T>): Promise<T>;
  isIdle(): boolean;
}

export function createUnfinishedWork(): UnfinishedWork {
  const holds = new Set<object>();
  const hold = (): Unsubscribe => {
    const token = {};
    holds.add(token);
    return () => void holds.delete(token);
  };
  return {
    hold,
    track: work => work.finally(hold()),
    isIdle: () => holds.size === 0
  };
}
