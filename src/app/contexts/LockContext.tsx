import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore
} from 'react';
import { Curtain } from '~/common/ui';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { createLock, type Lock } from '../lib/lock/lock';
import { isCovered, type LockState } from '../lib/lock/rules';
import type { Presence } from '../lib/services/system';

export interface LockStatus extends Pick<Lock, 'ask' | 'waitUntilUncovered'> {
  /**
   * Whether the lock hides the app. With the lock on, that includes any time
   * away, since a tap on an alert can arrive before the app knows it is back.
   */
  locked: boolean;
}

export const LockContext = createContext<LockStatus | null>(null);

/** The children stay mounted beneath the cover, so no unsaved work is lost. */
export function LockProvider({
  renderCover,
  children
}: {
  renderCover: (state: LockState) => ReactElement;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const { system } = services;
  const { biometricLock: enabled } = useSettings();
  const [lock] = useState(() => createLock(services, enabled));
  const state = useSyncExternalStore(lock.subscribe, lock.state);

  useEffect(() => {
    const follow = (presence: Presence): void =>
      lock.tell({ type: 'presence', presence });
    follow(system.presence());
    return system.onPresence(follow);
  }, [lock, system]);

  useEffect(() => {
    lock.tell({ type: 'setting', enabled });
    return enabled ? system.shieldScreen() : undefined;
  }, [enabled, lock, system]);

  const covered = isCovered(state);

  // Native modals render above the cover. They are hidden during a short
  // absence, which preserves their state, and dismissed once the app locks.
  useEffect(() => {
    return covered ? system.hideNativeModals() : undefined;
  }, [covered, system]);
  useEffect(() => {
    if (state.locked) system.dismissNativeModals();
  }, [state.locked, system]);

  const status = useMemo(
    () => ({
      locked: covered,
      ask: lock.ask,
      waitUntilUncovered: lock.waitUntilUncovered
    }),
    [lock, covered]
  );
  return (
    <LockContext value={status}>
      <Curtain cover={covered ? renderCover(state) : null}>{children}</Curtain>
    </LockContext>
  );
}
