import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText } from '~/common/ui';
import Notice, { Explanation } from '../components/Notice';
import WaxSeal from '../components/WaxSeal';
import { useLoaded } from '../hooks/useLoaded';
import { useLock } from '../hooks/useLock';
import { useServices } from '../hooks/useServices';
import { isPromptDue, type LockState } from '../lib/lock/rules';

/** The lock, and the bare cover that the app switcher shows before it. */
export default function LockScreen({
  state
}: {
  state: LockState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      picture={<WaxSeal size={128} />}
      title={t(state.locked ? 'lock.title' : 'lock.cover')}
      actions={
        // Room is kept, so the seal stays put as buttons come and go.
        <View className="min-h-40 justify-end gap-3">
          {state.locked && <Unlock state={state} />}
        </View>
      }
    >
      <StatusBar style="auto" />
    </Notice>
  );
}

function Unlock({ state }: { state: LockState }): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { ask } = useLock();
  const { data: enrollment } = useLoaded(
    useCallback(() => biometrics.enrollment(), [biometrics])
  );
  const due = isPromptDue(state);
  useEffect(() => {
    if (due) void ask(t('lock.reason'));
  }, [ask, due, t]);

  const { prompt } = state;
  if (prompt === 'noPasscode') {
    return (
      <>
        <Explanation text={t('lock.noPasscode')} />
        <Button
          label={t('lock.continue')}
          onPress={() => ask(t('lock.reason'), 'success')}
        />
      </>
    );
  }
  return (
    <>
      {enrollment === 'passcode' && (
        <Explanation text={t('lock.notEnrolled')} />
      )}
      {prompt === 'failed' && (
        <ErrorText message={t('lock.failed')} className="text-center" />
      )}
      {(prompt === 'failed' || prompt === 'cancelled') && (
        <>
          <Button
            icon="lock-open-outline"
            label={t('common.retry')}
            onPress={() => ask(t('lock.reason'))}
          />
          {/* Neither system lets an app skip to the passcode: its prompt offers it. */}
          <Button
            mode="tinted"
            icon="dialpad"
            label={t('lock.usePasscode')}
            onPress={() => ask(t('lock.passcodeReason'))}
          />
        </>
      )}
    </>
  );
}
