import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, usePress } from '~/common/ui';
import { useServices } from '../../hooks/useServices';
import { type UnlockedFile, unlockFile } from '../../lib/backup/archiveFile';
import { failureCode } from '../../lib/failure';
import PassphraseField from './PassphraseField';

/** Asks for a picked file's passphrase until it is right. */
export default function UnlockFileSheet({
  uri,
  onUnlocked
}: {
  uri: string;
  onUnlocked: (file: UnlockedFile) => void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [passphrase, setPassphrase] = useState('');
  const [message, setMessage] = useState<string>();
  const [handleUnlock, busy] = usePress(async () => {
    setMessage(undefined);
    try {
      onUnlocked(await unlockFile(services, uri, passphrase));
    } catch (error) {
      setMessage(t(`failures.${failureCode(error)}`));
    }
  });
  return (
    <Sheet
      compact
      title={t('backup.passphrase.unlockTitle')}
      icon="key-variant"
      actions={
        <Button
          label={t('backup.passphrase.unlock')}
          busy={busy}
          onPress={handleUnlock}
        />
      }
    >
      <Text tone="muted">{t('backup.passphrase.enter')}</Text>
      <PassphraseField
        label={t('backup.passphrase.label')}
        value={passphrase}
        error={message}
        onChangeText={setPassphrase}
        onSubmitEditing={handleUnlock}
      />
    </Sheet>
  );
}
