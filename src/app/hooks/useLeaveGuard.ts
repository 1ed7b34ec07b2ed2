import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '~/common/ui';

/**
 * Asks before a form with unsaved input is left. Call the result once the form
 * is saved, to leave without the question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leaving = saved.current || (await confirmDiscard());
    if (leaving) navigation.dispatch(data.action);
  });
  return () => void (saved.current = true);
}
