import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '~/common/ui';
import { useAttempt } from './useAttempt';

type DeleteIfConfirmed = (
  words: { title: string; message: string; done: string },
  remove: () => Promise<unknown>
) => Promise<void>;

/** Every deletion asks first, and says when it is done. */
export function useDeletion(): DeleteIfConfirmed {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  return useCallback(
    ({ title, message, done }, remove) =>
      attempt(async () => {
        const confirmed = await confirm({
          title,
          message,
          icon: 'trash-can-outline',
          confirmLabel: t('common.delete'),
          destructive: true
        });
        if (!confirmed) return;
        await remove();
        toast(done);
      }),
    [attempt, confirm, t, toast]
  );
}
