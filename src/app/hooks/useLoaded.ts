import { useCallback, useEffect, useState } from 'react';
import { type FailureCode, failureCode } from '../lib/failure';

export interface Loaded<T> {
  /** Undefined until the first load ends. It stays while a later one runs. */
  data: T | undefined;
  failure: FailureCode | null;
  retry: () => void;
}

/** Runs `load` again whenever it changes. Only the latest result counts. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [state, setState] = useState<Omit<Loaded<T>, 'retry'>>({
    data: undefined,
    failure: null
  });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let current = true;
    load().then(
      data => current && setState({ data, failure: null }),
      (error: unknown) =>
        current && setState({ data: undefined, failure: failureCode(error) })
    );
    return () => void (current = false);
  }, [load, attempt]);
  const retry = useCallback(() => setAttempt(count => count + 1), []);
  return { ...state, retry };
}
