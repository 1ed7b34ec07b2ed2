import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Touchable } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { usePlayer } from '../../hooks/usePlayer';
import { useNativeViews } from '../../hooks/useServices';
import PlayerCard, { type PlayerProps } from './PlayerCard';

/** It stays encrypted until Play, so a large video never delays its screen. */
export default function VideoCard({
  attachment,
  name: given,
  action
}: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { Video } = useNativeViews();
  const [uri, setUri] = useState<string | null>(null);
  const [unplayable, setUnplayable] = useState(false);
  const stop = useCallback(() => setUri(null), []);
  const { prepare, failure } = usePlayer(attachment, stop);
  const name = given ?? t('media.video');
  const { durationSec, bytes } = attachment;

  const handlePlay = async (): Promise<void> => {
    setUnplayable(false);
    setUri(await prepare(t('media.unsealing.video')));
  };
  const handleError = (): void => {
    setUnplayable(true);
    stop();
  };

  return (
    <PlayerCard
      name={name}
      detail={[durationSec && format.duration(durationSec), format.bytes(bytes)]
        .filter(Boolean)
        .join(' · ')}
      action={action}
      failure={unplayable ? 'unplayable' : failure}
    >
      {/* Square while it plays, which suits upright and wide videos alike. */}
      <View
        className="overflow-hidden rounded-xl bg-black"
        style={{ aspectRatio: uri ? 1 : 16 / 9 }}
      >
        {uri ? (
          <Video uri={uri} label={name} onError={handleError} />
        ) : (
          <Touchable
            aria-label={t('media.play', { name })}
            className="flex-1 items-center justify-center"
            onPress={handlePlay}
          >
            <View className="size-16 items-center justify-center rounded-full bg-primary">
              <Icon name="play" size={40} tone="onPrimary" />
            </View>
          </Touchable>
        )}
      </View>
    </PlayerCard>
  );
}
