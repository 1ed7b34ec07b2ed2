import { createContext, type ReactNode } from 'react';
import Pending from '../components/Pending';
import { useRecords } from '../hooks/useRecords';
import type { Journal } from '../lib/journal/journal';
import { readSettings, type Settings } from '../lib/settings/settings';

export const SettingsContext = createContext<Settings | null>(null);

const loadSettings = (journal: Journal): Promise<Settings> =>
  journal.read(readSettings);

/** Shows nothing before it has loaded, since the lock is one of the settings. */
export function SettingsProvider({
  children
}: {
  children: ReactNode;
}): ReactNode {
  const { data, failure, retry } = useRecords(loadSettings);
  if (!data) return failure && <Pending failure={failure} retry={retry} />;
  return <SettingsContext value={data}>{children}</SettingsContext>;
}
