import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks whether input that is not saved may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        ...t('common.leave', { returnObjects: true }),
        icon: 'pencil-off-outline',
        destructive: true
      }),
    [confirm, t]
  );
}
