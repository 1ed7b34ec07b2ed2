import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/common/ui';
import type { Attaching } from '../../hooks/useAttaching';
import type { Autosave } from '../../lib/drafts/autosave';

/**
 * Lets the form close once all of it is saved, and asks when it cannot be. It
 * is a component so that a save does not redraw the form.
 */
export default function LeaveGuard({
  autosave,
  attaching: { source, waiting }
}: {
  autosave: Autosave;
  attaching: Attaching;
}): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const state = useSyncExternalStore(autosave.subscribe, autosave.state);
  // A tapped alert must not close the form beneath the camera or the recorder.
  const capturing = source === 'camera' || source === 'microphone';

  const mayLeave = async (): Promise<boolean> => {
    const losses = [
      !(await autosave.flush()) && t('create.leave.words'),
      waiting.length > 0 &&
        t('create.leave.attachments', { count: waiting.length })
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
    capturing ||
      waiting.length > 0 ||
      (state !== 'untouched' && state !== 'saved'),
    async ({ data }) => {
      if (!capturing && (await mayLeave())) navigation.dispatch(data.action);
    }
  );
  return null;
}
