import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Touchable } from '~/common/ui';
import { usePhotoViewer } from '../../hooks/usePhotoViewer';
import type { Attachment } from '../../lib/capsules/attachments';
import Players from '../media/Players';
import SealedPhoto from '../media/SealedPhoto';

interface Props {
  attachments: Attachment[];
  onRemove: (id: string, name: string) => unknown;
}

function PhotoPreview({
  photo,
  index,
  onOpen,
  onRemove
}: Pick<Props, 'onRemove'> & {
  photo: Attachment;
  index: number;
  onOpen: (index: number) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const name = t('media.numbered', {
    name: t('media.photo'),
    number: index + 1
  });
  return (
    <View key={photo.id} className="aspect-square w-1/3 p-1">
      <Touchable
        aria-label={name}
        className="flex-1 overflow-hidden rounded-xl bg-skeleton"
        onPress={() => onOpen(index)}
      >
        <SealedPhoto sealed={photo} label="" contentFit="cover" />
      </Touchable>
      <Touchable
        aria-label={t('create.attach.remove', { name })}
        className="absolute right-0 top-0 items-center justify-center"
        onPress={() => onRemove(photo.id, name)}
      >
        <View className="size-6 items-center justify-center rounded-full bg-black/70">
          <Icon name="close" size={16} tone="white" />
        </View>
      </Touchable>
    </View>
  );
}

// Adding a photo must not re-render the previews before it.
const KeptPhotoPreview = memo(
  PhotoPreview,
  (before, after) =>
    before.photo.id === after.photo.id &&
    before.index === after.index &&
    before.onOpen === after.onOpen &&
    before.onRemove === after.onRemove
);

function AttachmentPreviews({ attachments, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const showPhotos = usePhotoViewer();
  const photos = attachments.filter(({ kind }) => kind === 'photo');

  const latest = useRef(photos);
  useEffect(() => void (latest.current = photos));
  const handleOpen = useCallback(
    (index: number) => showPhotos(latest.current, index),
    [showPhotos]
  );

  const renderRemove = ({ id }: Attachment, name: string): ReactElement => (
    <IconButton
      icon="trash-can-outline"
      label={t('create.attach.remove', { name })}
      onPress={() => onRemove(id, name)}
    />
  );

  return (
    <>
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap items-start">
          {photos.map((photo, index) => (
            <KeptPhotoPreview
              key={photo.id}
              photo={photo}
              index={index}
              onOpen={handleOpen}
              onRemove={onRemove}
            />
          ))}
        </View>
      )}
      {(['video', 'audio'] as const).map(kind => (
        <Players
          key={kind}
          kind={kind}
          attachments={attachments}
          renderAction={renderRemove}
        />
      ))}
    </>
  );
}

const ids = ({ attachments }: Props): string =>
  attachments.map(({ id }) => id).join();

// Each autosave reads the draft again, which must not redraw fifty photos.
export default memo(
  AttachmentPreviews,
  (before, after) =>
    before.onRemove === after.onRemove && ids(before) === ids(after)
);
