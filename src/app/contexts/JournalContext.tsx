import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useState
} from 'react';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../hooks/useServices';
import type { FailureCode } from '../lib/failure';
import type { Journal } from '../lib/journal/journal';
import { type Launch, launch, type Recover } from '../lib/journal/launch';

/** Why the journal is not open. */
export type Trouble =
  | Exclude<Launch, { status: 'ready' }>
  | { status: 'failed'; failure: FailureCode }
  | { status: 'partlyUnreadable'; recover: Recover; carryOn: () => void };

export const JournalContext = createContext<Journal | null>(null);

/** Opens the journal once. To launch again, give it a new `key`. */
export function JournalProvider({
  renderTrouble,
  children
}: {
  renderTrouble: (trouble: Trouble) => ReactNode;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const { data: result, failure } = useLoaded(
    useCallback(() => launch(services), [services])
  );
  const [corruption, setCorruption] = useState<Trouble | null>(null);
  useEffect(() => {
    if (result?.status !== 'ready') return;
    void result.sweep();
    void result.whenCorrupt.then(recover =>
      setCorruption({
        status: 'partlyUnreadable',
        recover,
        carryOn: () => setCorruption(null)
      })
    );
  }, [result]);

  if (failure) return renderTrouble({ status: 'failed', failure });
  if (!result) return null;
  if (result.status !== 'ready') return renderTrouble(result);
  if (corruption) return renderTrouble(corruption);
  return <JournalContext value={result.journal}>{children}</JournalContext>;
}
