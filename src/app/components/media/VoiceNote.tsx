import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { usePlayer } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import type { Playback, PlaybackStatus } from '../../lib/services/voice';
import PlayerCard, { type PlayerProps } from './PlayerCard';
import SeekBar from './SeekBar';

const AT_REST: PlaybackStatus = {
  playing: false,
  seconds: 0,
  durationSec: null
};

/** Play starts over when no more than this is left. */
const END_SECONDS = 0.25;

export default function VoiceNote({
  attachment,
  name: given,
  action
}: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { voicePlayer } = useServices();
  const playback = useRef<Playback>(null);
  const [{ playing, seconds, durationSec, unplayable }, setStatus] =
    useState(AT_REST);
  const name = given ?? t('media.audio');
  const total = durationSec ?? attachment.durationSec ?? 0;

  // Released, not paused: a phone resumes a paused player by itself.
  const stop = useCallback(() => {
    playback.current?.release();
    playback.current = null;
    setStatus(status => ({ ...status, playing: false }));
  }, []);
  const { prepare, failure } = usePlayer(attachment, stop);

  const handlePlay = async (): Promise<void> => {
    const uri = await prepare(t('media.unsealing.audio'));
    if (uri === null) return;
    if (!playback.current) {
      playback.current = voicePlayer.load(uri, setStatus);
      if (seconds > 0 && seconds < total - END_SECONDS) {
        playback.current.seek(seconds);
      }
    }
    playback.current.play();
  };
  const handleSeek = (to: number): void => {
    setStatus(status => ({ ...status, seconds: to }));
    playback.current?.seek(to);
  };

  return (
    <PlayerCard
      name={name}
      detail={`${format.duration(seconds)} / ${format.duration(total)}`}
      action={action}
      failure={unplayable ? 'unplayable' : failure}
    >
      <View className="flex-row items-center gap-5 pr-2">
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'media.pause' : 'media.play', { name })}
          size={28}
          tone="onPrimary"
          className="size-12 bg-primary"
          onPress={playing ? () => playback.current?.pause() : handlePlay}
        />
        <View className="flex-1">
          <SeekBar
            label={t('media.seek', { name })}
            seconds={seconds}
            total={total}
            onSeek={handleSeek}
          />
        </View>
      </View>
    </PlayerCard>
  );
}
