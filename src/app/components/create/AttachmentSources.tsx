import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Text, Touchable, useTheme } from '~/common/ui';
import { useCamera } from '../../hooks/useCamera';
import { useCaptureStage } from '../../hooks/useCaptureStage';
import { useMediaAccess } from '../../hooks/useMediaAccess';
import { stopPlaying } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import type { MediaAccess, PlainMedia } from '../../lib/services/media';
import AccessDenied from '../AccessDenied';
import VoiceStage from '../camera/VoiceStage';

const SOURCES = [
  { source: 'photos', icon: 'image-multiple-outline' },
  { source: 'camera', icon: 'camera-outline' },
  { source: 'microphone', icon: 'microphone-outline' }
] as const;

/** Library, Camera and Voice. Each asks for its permission when it is pressed. */
export default function AttachmentSources({
  busy,
  onAdd
}: {
  busy: MediaAccess | null;
  onAdd: (source: MediaAccess, obtain: () => Promise<PlainMedia[]>) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { media } = useServices();
  const showStage = useCaptureStage();
  const access = {
    photos: useMediaAccess('photos'),
    camera: useMediaAccess('camera'),
    microphone: useMediaAccess('microphone')
  };
  const open = {
    photos: () => media.pick('photosAndVideos'),
    camera: useCamera(),
    microphone: () => showStage(stage => <VoiceStage {...stage} />)
  };

  const obtain = async (source: MediaAccess): Promise<PlainMedia[]> => {
    if (!(await access[source].ask())) return [];
    // A preview that played on would end up in the recording.
    stopPlaying();
    return [(await open[source]()) ?? []].flat();
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            aria-label={t(`create.attach.sources.${source}`)}
            aria-busy={busy === source}
            className="min-w-20 grow items-center gap-1 rounded-xl bg-tint p-3"
            disabled={access[source].denied || busy !== null}
            onPress={() => onAdd(source, () => obtain(source))}
          >
            <View className="h-7 justify-center">
              {busy === source ? (
                <ActivityIndicator aria-hidden color={colors.onTint} />
              ) : (
                <Icon name={icon} size={24} tone="onTint" />
              )}
            </View>
            <Text variant="button" tone="onTint">
              {t(`create.attach.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <AccessDenied
        photos={access.photos.denied}
        camera={access.camera.denied}
        microphone={access.microphone.denied}
      />
    </>
  );
}
