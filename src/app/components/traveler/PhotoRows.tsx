import { type ReactElement, useState } from 'react';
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
  // An iPhone's picker goes on showing a refused date until it is made anew.
  const [refusals, setRefusals] = useState(0);

  const redate = async (date: Date): Promise<void> => {
    try {
      await setPhotoDate(journal, projectId, role, date.getTime());
    } catch (error) {
      setRefusals(refusals + 1);
      throw error;
    }
    toast(t('traveler.photo.dateChanged'));
  };

  return (
    <RowGroup title={t(`traveler.photos.${role}`)}>
      <Row icon="calendar-blank-outline" label={t('traveler.photo.taken')}>
        <DateTimePicker
          key={refusals}
          mode="date"
          label={t(`traveler.photo.date.${role}`)}
          value={new Date(addedAt)}
          text={format.date(addedAt)}
          onChange={date => attempt(() => redate(date))}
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
