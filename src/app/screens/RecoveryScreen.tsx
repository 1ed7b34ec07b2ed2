import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/common/ui';
import Pending from '../components/Pending';
import type { Trouble } from '../contexts/JournalContext';

/** Stands in for the whole app while the journal cannot be opened. */
export default function RecoveryScreen({
  trouble,
  onRelaunch
}: {
  trouble: Trouble;
  onRelaunch: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('recovery.title')}>
      <Pending
        failure={trouble.status === 'failed' ? trouble.failure : 'unexpected'}
        retry={onRelaunch}
      />
    </Screen>
  );
}
