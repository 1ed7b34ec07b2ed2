import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, ErrorText, Icon, Text } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useCamera } from '../../hooks/useCamera';
import type { Picture } from '../../hooks/useMeasuredPhoto';
import { useMediaAccess } from '../../hooks/useMediaAccess';
import type { PickedPhoto } from '../../hooks/usePickedPhoto';
import { useServices } from '../../hooks/useServices';
import type { PhotoRole } from '../../lib/traveler/kinds';
import AccessDenied from '../AccessDenied';
import PrivateImage from '../media/PrivateImage';

/** The whole sensor of a phone held upright. */
const SENSOR_ASPECT = 3 / 4;

/** Takes or chooses one photo, and shows it. */
export default function PhotoPicker({
  of,
  picked,
  ghost
}: {
  of: PhotoRole;
  picked: PickedPhoto;
  /** The photo to match, shown faintly in the camera. */
  ghost?: Picture | null;
}): ReactElement {
  const { t } = useTranslation();
  const { media } = useServices();
  const attempt = useAttempt();
  const openCamera = useCamera();
  const camera = useMediaAccess('camera');
  const library = useMediaAccess('photos');

  const handleTake = async (): Promise<void> => {
    if (!(await camera.ask())) return;
    // The picture covers the viewfinder just as an after photo covers the
    // before. So in a viewfinder of the ghost's shape, what matches stays matched.
    const taken = await openCamera({
      photoOnly: true,
      aspect: ghost?.aspect ?? SENSOR_ASPECT,
      overlay: ghost && (
        <View className="absolute inset-0 opacity-40">
          <PrivateImage uri={ghost.uri} label={t('traveler.photos.before')} />
        </View>
      )
    });
    if (taken) await picked.take(taken);
  };
  const handleChoose = async (): Promise<void> => {
    const [chosen] = (await library.ask()) ? await media.pick('onePhoto') : [];
    if (chosen) await picked.take(chosen);
  };

  return (
    <View className="gap-2">
      {picked.uri ? (
        <View className="h-56 overflow-hidden rounded-xl bg-black">
          <PrivateImage
            key={picked.uri}
            uri={picked.uri}
            label={t(`traveler.photos.${of}`)}
            contentFit="contain"
            loading="eager"
            onLoad={picked.onShown}
            onError={() => picked.refuse('notAPicture')}
          />
        </View>
      ) : (
        <View
          className={`min-h-36 items-center justify-center gap-2 rounded-xl border border-dashed bg-card p-4 ${picked.failure ? 'border-danger' : 'border-hint'}`}
        >
          <Icon name="image-filter-center-focus" size={36} tone="hint" />
          <Text variant="secondary" tone="muted" className="text-center">
            {t(`traveler.photo.tips.${ghost ? 'after' : 'before'}`)}
          </Text>
        </View>
      )}
      <ErrorText
        message={picked.failure ? t(`failures.${picked.failure}`) : undefined}
      />
      <ButtonRow>
        <Button
          mode="tinted"
          icon="camera-outline"
          label={t('traveler.photo.take')}

          disabled={camera.denied}
          onPress={() => attempt(handleTake)}
        />
        <Button
          mode="tinted"
          icon="image-outline"
          label={t('traveler.photo.choose')}

          disabled={library.denied}
          onPress={() => attempt(handleChoose)}
        />
      </ButtonRow>
      <AccessDenied camera={camera.denied} photos={library.denied} />
    </View>
  );
}
