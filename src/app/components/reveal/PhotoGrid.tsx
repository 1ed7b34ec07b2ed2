import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '~/common/ui';
import { usePhotoViewer } from '../../hooks/usePhotoViewer';
import { usePlainCopy } from '../../hooks/usePlainCopy';
import type { SealedFile } from '../../lib/storage/sealedFiles';
import { CopiedPhoto } from '../media/SealedPhoto';

const COLUMNS = 3;

function Thumbnail({
  photo,
  name,
  isFullWidth,
  onPress
}: {
  photo: SealedFile;
  name: string;
  isFullWidth: boolean;
  onPress: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const copy = usePlainCopy(photo);
  return (
    <Touchable
      aria-label={
        copy.failure === 'damaged' ? t('media.damaged', { name }) : name
      }
      className="flex-1 overflow-hidden"
      onPress={onPress}
    >
      <CopiedPhoto
        copy={copy}
        label=""
        contentFit="cover"
        // Early resizing fits the view, and `cover` then upscales the result.
        enforceEarlyResizing={!isFullWidth}
      />
    </Touchable>
  );
}

/** Rows of three. The photos left over lead, larger, so that no row has a gap. */
export default function PhotoGrid({
  photos
}: {
  photos: SealedFile[];
}): ReactElement {
  const { t } = useTranslation();
  const showPhotos = usePhotoViewer();
  // False in the first render: thumbnails mount in time slices, after the letter.
  const showsThumbnails = useDeferredValue(true, false);
  const total = photos.length;
  const leading = total % COLUMNS;
  return (
    <View className="overflow-hidden rounded-3xl">
      {/* On a phone, a stretched child of a wrapping row loses its shape. */}
      <View className="-m-0.5 flex-row flex-wrap items-start">
        {photos.map((photo, index) => {
          const across = index < leading ? leading : COLUMNS;
          return (
            <View
              key={photo.id}
              style={{
                width: `${Math.floor(10_000 / across) / 100}%`,
                aspectRatio: across === 1 ? 4 / 3 : 1
              }}
            >
              <View className="absolute inset-0.5 bg-skeleton">
                {showsThumbnails && (
                  <Thumbnail
                    photo={photo}
                    name={t('media.photoOf', { number: index + 1, total })}
                    isFullWidth={across === 1}
                    onPress={() =>
                      showPhotos(photos, index, { shareable: true })
                    }
                  />
                )}
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}
