import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/common/ui';
import type { Autosave } from '../../lib/drafts/autosave';

/**
 * Lets the form close once all of it is saved, and asks when it cannot be. It
 * is a component so that a save does not redraw the form.
 */
export default function LeaveGuard({
  autosave,
  waiting
}: {
  autosave: Autosave;
  /** How many attachments are not encrypted into the draft. */
  waiting: number;
}): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const state = useSyncExternalStore(autosave.subscribe, autosave.state);

  const mayLeave = async (): Promise<boolean> => {
    const losses = [
      !(await autosave.flush()) && t('create.leave.words'),
      waiting > 0 && t('create.leave.attachments', { count: waiting })
    ].filter(Boolean);
    return (
      losses.length === 0 ||
      confirm({
        title: t('create.leave.title'),
        icon: 'alert-outline',
        message: losses.join(' '),
        confirmLabel: t('create.leave.confirm'),
        cancelLabel: t('create.leave.stay'),
        destructive: true
      })
    );
  };
  usePreventRemove(
    waiting > 0 || (state !== 'untouched' && state !== 'saved'),
    async ({ data }) => {
      if (await mayLeave()) navigation.dispatch(data.action);
    }
  );
  return null;
}
