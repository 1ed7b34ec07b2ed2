import { useEffect } from 'react';
import { reloadInNewTimeZone } from '../lib/time/zoneChange';
import { useServices, useUnfinishedWork } from './useServices';

export function useTimeZoneReload(): void {
  const services = useServices();
  const unfinished = useUnfinishedWork();
  useEffect(
    () => reloadInNewTimeZone(services, unfinished),
    [services, unfinished]
  );
}
