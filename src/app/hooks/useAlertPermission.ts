import { useCallback, useEffect } from 'react';
import type { Permission } from '../lib/services/system';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

/**
 * Whether alerts may be shown. It is read again after `askForAlerts`, and on
 * resume, since the owner may come from the system's settings.
 */
export function useAlertPermission(): Permission | undefined {
  const { notifier, system } = useServices();
  const { data, retry } = useRecords(
    useCallback(() => notifier.permission(), [notifier])
  );
  useEffect(
    () => system.onPresence(presence => presence === 'active' && retry()),
    [retry, system]
  );
  return data;
}
