import type { Permission } from '~/app/lib/services/system';
import type { Access, Handset } from './handset';

interface Permissions {
  permission(access: Access): Promise<Permission>;
  requestPermission(access: Access): Promise<Permission>;
}

export function setPermission(
  handset: Handset,
  access: Access,
  permission: Permission
): void {
  handset.set({
    permissions: { ...handset.get().permissions, [access]: permission }
  });
}

/** Like a phone, it asks once: after that only its settings change an answer. */
export const createPermissions = (handset: Handset): Permissions => ({
  permission: async access => handset.get().permissions[access],
  async requestPermission(access) {
    const { permissions, promptAnswer } = handset.get();
    if (permissions[access] !== 'undecided') return permissions[access];
    setPermission(handset, access, promptAnswer);
    return promptAnswer;
  }
});
