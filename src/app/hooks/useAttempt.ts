import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice, useToast } from '~/common/ui';
import { failureCode } from '../lib/failure';
import { useUnfinishedWork } from './useServices';

type Attempt = (
  work: () => Promise<unknown>,
  /** Names a failure in a sheet, for work that the owner may not sit through. */
  failureTitle?: string
) => Promise<void>;

/**
 * Runs what the owner asked for, from the first question to the result. A
 * failure is named in a toast, and a reload waits until it is over.
 */
export function useAttempt(): Attempt {
  const { t } = useTranslation();
  const toast = useToast();
  const notice = useNotice();
  const unfinished = useUnfinishedWork();
  return useCallback(
    async (work, title) => {
      const release = unfinished.hold();
      try {
        await work();
      } catch (error) {
        const code = failureCode(error);
        if (code === 'cancelled') return;
        const message = t(`failures.${code}`);
        if (!title) toast(message, 'danger');
        else await notice({ title, message, icon: 'alert', hue: 'red' });
      } finally {
        release();
      }
    },
    [notice, t, toast, unfinished]
  );
}
