import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/common/ui';

/**
 * Asks before a form with unsaved input is left. Call the result once the form
 * is saved, to leave without the question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leaving =
      saved.current ||
      (await confirm({
        ...t('common.leave', { returnObjects: true }),
        icon: 'pencil-off-outline',
        destructive: true
      }));
    if (leaving) navigation.dispatch(data.action);
  });
  return () => void (saved.current = true);
}
