import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, useDismissGuard, useToast } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJob } from '../../hooks/useJob';
import { useJournal } from '../../hooks/useJournal';
import type { Picture } from '../../hooks/useMeasuredPhoto';
import { usePickedPhoto } from '../../hooks/usePickedPhoto';
import type { PlainMedia } from '../../lib/services/media';
import type { PhotoRole } from '../../lib/traveler/kinds';
import { type Project, setProjectPhoto } from '../../lib/traveler/projects';
import PhotoPicker from './PhotoPicker';
import { PROJECT_LOOKS } from './projectLooks';

/** Adds or replaces a photo, once the owner has seen the new one. */
export default function PhotoSheet({
  project,
  of,
  ghost,
  onDone
}: {
  project: Project;
  of: PhotoRole;
  ghost: Picture | null;
  /** Settles once the sheet has closed. */
  onDone: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const runJob = useJob();
  const toast = useToast();
  const picked = usePickedPhoto();
  const { media } = picked;
  useDismissGuard(picked.uri !== null);
  const replacing = project[of] !== null;

  const save = async (photo: PlainMedia): Promise<void> => {
    await runJob(t('traveler.photo.saving'), job =>
      setProjectPhoto(journal, project.id, of, photo, job)
    );
    toast(t(`traveler.photo.saved.${of}`));
    await onDone();
  };

  return (
    <Sheet
      compact
      title={t(`traveler.photos.${of}`)}
      {...PROJECT_LOOKS[project.type]}
      actions={
        <Button
          label={t('traveler.photo.use')}
          disabled={!media}
          onPress={() => media && attempt(() => save(media))}
        />
      }
    >
      <PhotoPicker of={of} picked={picked} ghost={ghost} />
      {replacing && (
        <Text variant="secondary" tone="muted">
          {t('traveler.photo.replaceWarning')}
        </Text>
      )}
    </Sheet>
  );
}
