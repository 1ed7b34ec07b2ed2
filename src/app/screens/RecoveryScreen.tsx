import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge, type Look, useConfirm } from '~/common/ui';
import Notice, { Explanation } from '../components/Notice';
import type { Trouble } from '../contexts/JournalContext';
import { useAttempt } from '../hooks/useAttempt';
import { useRestore } from '../hooks/useRestore';
import { startOver } from '../lib/journal/contents';
import type { Recover } from '../lib/journal/launch';

const LOOKS: Record<Trouble['status'], Look> = {
  failed: { hue: 'slate', icon: 'alert-outline' },
  keystoreBusy: { hue: 'slate', icon: 'key-outline' },
  keyLost: { hue: 'amber', icon: 'key-remove' },
  unreadable: { hue: 'amber', icon: 'database-alert-outline' },
  partlyUnreadable: { hue: 'amber', icon: 'database-alert-outline' },
  newer: { hue: 'blue', icon: 'update' }
};

/** Stands in for the whole app while the journal cannot be opened. */
export default function RecoveryScreen({
  trouble,
  onRelaunch
}: {
  trouble: Trouble;
  onRelaunch: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const restore = useRestore();
  const { status } = trouble;

  // A launch beside a recovery would sweep the files that it is writing.
  const [busy, setBusy] = useState(false);
  const alone = (work: () => Promise<void>): Promise<void> => {
    setBusy(true);
    return attempt(work).finally(() => setBusy(false));
  };

  const handleRestore = (recover: Recover): Promise<void> =>
    alone(async () => {
      if (await restore({ recover })) onRelaunch();
    });

  const handleStartOver = (recover: Recover): Promise<void> =>
    alone(async () => {
      const confirmed = await confirm({
        title: t('recovery.startOver.title'),
        icon: 'restart',
        message: t('recovery.startOver.message'),
        confirmLabel: t('recovery.startOver.confirm'),
        destructive: true
      });
      if (!confirmed) return;
      await recover(startOver);
      onRelaunch();
    });

  // A lost key does not come back, so there Restore is the main way on.
  const keyLost = status === 'keyLost';
  const retry = (
    <Button
      mode={keyLost ? 'tinted' : 'filled'}
      disabled={busy}
      label={t('carryOn' in trouble ? 'recovery.carryOn' : 'common.retry')}
      onPress={'carryOn' in trouble ? trouble.carryOn : onRelaunch}
    />
  );
  const actions =
    'recover' in trouble ? (
      <>
        {!keyLost && retry}
        <Button
          mode={keyLost ? 'filled' : 'tinted'}
          icon="backup-restore"
          disabled={busy}
          label={t('recovery.restore')}
          onPress={() => handleRestore(trouble.recover)}
        />
        {keyLost && retry}
        <Button
          mode="text"
          disabled={busy}
          label={t('recovery.startOver.label')}
          onPress={() => handleStartOver(trouble.recover)}
        />
      </>
    ) : (
      status !== 'newer' && retry
    );

  return (
    <Notice
      picture={<IconBadge {...LOOKS[status]} size={88} />}
      title={t(`recovery.${status}.title`)}
      actions={actions}
    >
      {status === 'failed' && (
        <Explanation text={t(`failures.${trouble.failure}`)} />
      )}
      <Explanation text={t(`recovery.${status}.text`)} />
    </Notice>
  );
}
