import { useSyncExternalStore } from 'react';
import { useProvided } from '~/common/ui';
import { ServicesContext } from '../contexts/ServicesContext';

/** A value that follows the clock. Only a change in it redraws the caller. */
export function useNow<T extends string | number | boolean | null>(
  select: (now: number) => T
): T {
  const { ticker } = useProvided(ServicesContext);
  return useSyncExternalStore(ticker.subscribe, () => select(ticker.now()));
}
