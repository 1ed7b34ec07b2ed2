import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup, SwitchRow, useSheets, useToast } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJob } from '../../hooks/useJob';
import { useJournal } from '../../hooks/useJournal';
import { useLock } from '../../hooks/useLock';
import { useSettings } from '../../hooks/useSettings';
import { checkEverything } from '../../lib/checkup/checkup';
import { updateSettings } from '../../lib/settings/settings';
import CheckupSheet from './CheckupSheet';

export default function SecurityRows(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const { biometricLock } = useSettings();
  const { ask } = useLock();
  const { show } = useSheets();
  const attempt = useAttempt();
  const runJob = useJob();
  const toast = useToast();

  const handleLockChange = (on: boolean): Promise<void> =>
    attempt(async () => {
      const answer = on
        ? await ask(t('lock.setting.onReason'))
        : await ask(t('lock.setting.offReason'), 'success');
      if (answer === 'success') {
        await updateSettings(journal, { biometricLock: on });
      } else if (answer !== 'cancelled') {
        toast(t(`lock.setting.${answer}`), 'danger');
      }
    });

  const handleCheck = (): Promise<void> =>
    attempt(async () => {
      const checkup = await runJob(t('checkup.checking'), job =>
        checkEverything(journal, job)
      );
      await show(close => (
        <CheckupSheet checkup={checkup} onDone={() => close()} />
      ));
    });

  return (
    <RowGroup title={t('lock.setting.group')}>
      <SwitchRow
        icon="fingerprint"
        label={t('lock.setting.label')}
        hint={t('lock.setting.hint')}
        value={biometricLock}
        onChange={handleLockChange}
      />
      <LinkRow
        icon="shield-check-outline"
        label={t('checkup.label')}
        hint={t('checkup.hint')}
        onPress={handleCheck}
      />
    </RowGroup>
  );
}
