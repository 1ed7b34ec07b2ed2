import { useProvided } from '~/common/ui';
import { LockContext, type LockStatus } from '../contexts/LockContext';

export const useLock = (): LockStatus => useProvided(LockContext);
