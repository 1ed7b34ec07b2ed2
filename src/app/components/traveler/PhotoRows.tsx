import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, Row, RowGroup, useToast } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useJournal } from '../../hooks/useJournal';
import { usePhotoViewer } from '../../hooks/usePhotoViewer';
import { useNativeViews } from '../../hooks/useServices';
import { type ProjectPhoto, setPhotoDate } from '../../lib/traveler/projects';

/** What can be done with one photo of a project. */
export default function PhotoRows({
  photo,
  onReplace
}: {
  photo: ProjectPhoto;
  onReplace: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
  const showPhotos = usePhotoViewer();
  const { DateTimePicker } = useNativeViews();
  const { projectId, role, addedAt } = photo;

  const savePhotoDate = async (date: Date): Promise<void> => {
    await setPhotoDate(journal, projectId, role, date.getTime());
    toast(t('traveler.photo.dateChanged'));
  };

  return (
    <RowGroup title={t(`traveler.photos.${role}`)}>
      <Row icon="calendar-blank-outline" label={t('traveler.photo.taken')}>
        <DateTimePicker
          commitOnDismiss
          mode="date"
          label={t(`traveler.photo.date.${role}`)}
          value={new Date(addedAt)}
          text={format.date(addedAt)}
          onChange={date => attempt(() => savePhotoDate(date))}
        />
      </Row>
      <LinkRow
        icon="arrow-expand"
        label={t(`traveler.photo.view.${role}`)}
        onPress={() => showPhotos([photo], 0, { shareable: true })}
      />
      <LinkRow
        icon="camera-retake-outline"
        label={t(`traveler.photo.replace.${role}`)}
        onPress={onReplace}
      />
    </RowGroup>
  );
}
