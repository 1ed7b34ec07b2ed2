import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJob } from '../../hooks/useJob';
import { useJournal } from '../../hooks/useJournal';
import { useLock } from '../../hooks/useLock';
import { makePlainCopy } from '../../lib/media/plainCopy';
import { shareAndRemove } from '../../lib/storage/scratch';
import type { SealedFile } from '../../lib/storage/sealedFiles';

/** Offers a file in the share sheet, exactly as it was attached. */
export default function ShareOriginal({
  sealed,
  ...button
}: Pick<ComponentProps<typeof IconButton>, 'label' | 'tone'> & {
  sealed: SealedFile;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const runJob = useJob();
  const { waitUntilUncovered } = useLock();
  const handlePress = (): Promise<void> =>
    attempt(async () => {
      const copy = await runJob(t('media.preparing'), job =>
        makePlainCopy(journal, sealed, job)
      );
      // The app can lock during the job, and a share sheet renders above it.
      await waitUntilUncovered();
      await shareAndRemove(journal.services, copy, sealed.mime);
    });
  return (
    <IconButton
      icon="share-variant-outline"
      onPress={handlePress}
      {...button}
    />
  );
}
