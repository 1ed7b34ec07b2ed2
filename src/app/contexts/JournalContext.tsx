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
import type { Services } from '../lib/services';

/** Why the journal is not open. */
export type Trouble =
  | Exclude<Launch, { status: 'ready' }>
  | { status: 'failed'; failure: FailureCode }
  | { status: 'partlyUnreadable'; recover: Recover; carryOn: () => void };

export const JournalContext = createContext<Journal | null>(null);

// Android can rebuild its activity, and so mount the app again, while a job
// runs on. A second launch would sweep the files that the job is writing.
const opened = new WeakMap<Services, Launch>();
const recovering = new WeakMap<Services, Promise<void>>();

const tracked =
  (services: Services, recover: Recover): Recover =>
  work => {
    const done = recover(work).then(() => void opened.delete(services));
    recovering.set(services, done);
    return done;
  };

async function launchOrRejoin(services: Services): Promise<Launch> {
  await Promise.allSettled([recovering.get(services)]);
  const result = opened.get(services) ?? (await launch(services));
  if (result.status === 'ready') opened.set(services, result);
  return 'recover' in result
    ? { ...result, recover: tracked(services, result.recover) }
    : result;
}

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
    useCallback(() => launchOrRejoin(services), [services])
  );
  const [corruption, setCorruption] = useState<Trouble | null>(null);
  useEffect(() => {
    if (result?.status !== 'ready') return;
    void result.sweep();
    void result.whenCorrupt.then(recover =>
      setCorruption({
        status: 'partlyUnreadable',
        recover: tracked(services, recover),
        carryOn: () => setCorruption(null)
      })
    );
  }, [result, services]);

  if (failure) return renderTrouble({ status: 'failed', failure });
  if (!result) return null;
  if (result.status !== 'ready') return renderTrouble(result);
  if (corruption) return renderTrouble(corruption);
  return <JournalContext value={result.journal}>{children}</JournalContext>;
}
