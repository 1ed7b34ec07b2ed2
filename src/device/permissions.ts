import type { PermissionResponse } from 'expo';
import type { Permission } from '~/app/lib/services/system';

/**
 * Android says `denied` of notifications before it has ever asked, and leaves
 * `granted` true when they are switched off.
 */
export function currentPermission({
  status,
  canAskAgain
}: PermissionResponse): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

/** A refusal is a refusal, although Android would ask once more. */
export const promptAnswer = ({ status }: PermissionResponse): Permission =>
  status === 'granted' ? 'granted' : 'denied';
