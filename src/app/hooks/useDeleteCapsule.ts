import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '~/common/ui';
import { type Capsule, deleteCapsule } from '../lib/capsules/capsules';
import { useAttempt } from './useAttempt';
import { useJournal } from './useJournal';

/** Deletes a capsule once the owner has confirmed. */
export function useDeleteCapsule(): (capsule: Capsule) => Promise<void> {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  return useCallback(
    ({ id, title }) =>
      attempt(async () => {
        const confirmed = await confirm({
          title: t('capsule.delete.title'),
          icon: 'trash-can-outline',
          message: t('capsule.delete.message', {
            title: title ?? t('capsule.damagedTitle')
          }),
          confirmLabel: t('common.delete'),
          destructive: true
        });
        if (!confirmed) return;
        await deleteCapsule(journal, id);
        toast(t('capsule.delete.done'));
      }),
    [attempt, confirm, journal, t, toast]
  );
}
