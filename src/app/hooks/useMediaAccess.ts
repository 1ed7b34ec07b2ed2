import { useCallback, useEffect, useState } from 'react';
import type { MediaAccess } from '../lib/services/media';
import { usePresence } from './usePresence';
import { useServices } from './useServices';

export interface Access {
  /** Only the system's settings can allow it now. Show `AccessDenied`. */
  denied: boolean;
  /** Shows the system's prompt if need be. Call it at the moment of use. */
  ask: () => Promise<boolean>;
}

/** Follows one permission, which can change while the app is away. */
export function useMediaAccess(access: MediaAccess): Access {
  const { media } = useServices();
  const active = usePresence() === 'active';
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    if (!active) return;
    media.permission(access).then(
      permission => setDenied(permission === 'denied'),
      // The option stays on offer, and `ask` finds out.
      () => setDenied(false)
    );
  }, [access, active, media]);

  const ask = useCallback(async () => {
    const permission = await media.requestPermission(access);
    setDenied(permission === 'denied');
    return permission === 'granted';
  }, [access, media]);
  return { denied, ask };
}
