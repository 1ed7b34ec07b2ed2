import { useSyncExternalStore } from 'react';
import type { Presence } from '../lib/services/system';
import { useServices } from './useServices';

export function usePresence(): Presence {
  const { system } = useServices();
  return useSyncExternalStore(system.onPresence, system.presence);
}
