import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer
} from 'expo-audio';
import type { PlaybackStatus, VoicePlayer } from '~/app/lib/services/voice';
import { setAudioMode } from './audioMode';
import { system } from './system';

const UPDATE_MS = 100;

const whenLoaded = (player: AudioPlayer): Promise<void> =>
  new Promise(resolve => {
    if (player.isLoaded) return resolve();
    player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      if (isLoaded) resolve();
    });
  });

/** Without tolerances of zero, iOS lands wherever is quickest. */
const seekExactly = (player: AudioPlayer, seconds: number): Promise<void> =>
  player.seekTo(seconds, 0, 0);

// A native player that the system has paused starts again by itself, even after
// `pause`, and behind the lock too. So whenever the sound stops the player is
// released, and Play makes a new one at the same position.
export const voicePlayer: VoicePlayer = {
  load(uri, onStatus) {
    let status: PlaybackStatus = {
      playing: false,
      seconds: 0,
      durationSec: null
    };
    let current: AudioPlayer | null = null;

    const report = (changes: Partial<PlaybackStatus>): void =>
      onStatus((status = { ...status, ...changes }));

    const unload = (): void => {
      const player = current;
      current = null;
      player?.pause();
      player?.remove();
      player?.release();
    };

    const pause = (): void => {
      unload();
      report({ playing: false });
    };

    const handleUpdate = (update: AudioStatus): void => {
      const durationSec =
        update.duration > 0 ? update.duration : status.durationSec;
      if (update.error) {
        unload();
        onStatus({ ...status, playing: false, unplayable: true });
      } else if (update.didJustFinish) {
        unload();
        report({ playing: false, seconds: update.duration, durationSec });
      } else if (update.playing) {
        report({ playing: true, seconds: update.currentTime, durationSec });
      } else if (status.playing && !update.isBuffering) {
        unload();
        report({ playing: false, seconds: update.currentTime });
      } else {
        report({ durationSec });
      }
    };

    const open = (): AudioPlayer => {
      const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_MS });
      player.addListener('playbackStatusUpdate', update => {
        if (player === current) handleUpdate(update);
      });
      return player;
    };

    const play = async (): Promise<void> => {
      const player = (current ??= open());
      await Promise.all([setAudioMode('playing'), whenLoaded(player)]);
      if (player !== current) return;
      const left = (status.durationSec ?? Infinity) - status.seconds;
      await seekExactly(player, left * 1000 < UPDATE_MS ? 0 : status.seconds);
      if (player === current) player.play();
    };

    /** A player that fails shows as paused, so that Play tries again. */
    const attempt = (work: Promise<void>): void => {
      const player = current;
      work.catch(() => player === current && pause());
    };

    current = open();
    const unwatch = system.onPresence(presence => {
      if (presence === 'background') pause();
    });

    return {
      play: () => attempt(play()),
      pause,
      seek(seconds) {
        report({ seconds });
        if (current && status.playing) attempt(seekExactly(current, seconds));
      },
      release() {
        unwatch();
        unload();
      }
    };
  }
};
