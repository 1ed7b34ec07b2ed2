import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '~/common/ui';
import { failureCode } from '../lib/failure';
import { useUnfinishedWork } from './useServices';

/**
 * Runs what the owner asked for, from the first question to the result. A
 * failure is named in a toast, and a reload waits until it is over.
 */
export function useAttempt(): (work: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const unfinished = useUnfinishedWork();
  return useCallback(
    async work => {
      try {
        await unfinished.track(work());
      } catch (error) {
        const code = failureCode(error);
        if (code !== 'cancelled') toast(t(`failures.${code}`), 'danger');
      }
    },
    [t, toast, unfinished]
  );
}
