import { AudioModule, type AudioRecorder, RecordingPresets } from 'expo-audio';
import { removeQuietly } from '~/app/lib/bytes/fileStreams';
import type { PlainMedia } from '~/app/lib/services/media';
import type {
  Recorder,
  Recording,
  RecordingStatus
} from '~/app/lib/services/voice';
import { setAudioMode } from './audioMode';
import { files } from './files';
import { system } from './system';

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const POLL_MS = 100;
const SILENCE_DB = -60;

// Android cannot finish a file before its encoder has given any sound. So Stop
// waits for a safe length, and what the system cuts off at once is not kept.
const SAFE_SECONDS = 1;
const EMPTY_SECONDS = 0.3;

const toLevel = (decibels: number = SILENCE_DB): number =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));

/** Closes the file and frees the microphone. What is on disk stays. */
async function close(native: AudioRecorder): Promise<void> {
  await Promise.allSettled([native.stop()]);
  native.release();
  await Promise.allSettled([setAudioMode('playing')]);
}

function follow(
  native: AudioRecorder,
  uri: string,
  onStatus: (status: RecordingStatus) => void
): Recording {
  let seconds = 0;
  const measure = (): RecordingStatus => {
    const { durationMillis, metering } = native.getStatus();
    // A recorder that has stopped says zero.
    seconds = Math.max(seconds, durationMillis / 1000);
    return { seconds, level: toLevel(metering) };
  };

  let stop = (): void => {};
  const ended = new Promise<void>(resolve => (stop = resolve));
  let asked = false;
  const stopOnceSafe = (): void => {
    asked = true;
    if (seconds >= SAFE_SECONDS) stop();
  };

  // A call or leaving the app only pauses the recorder, and it would start
  // again by itself, behind the lock too.
  const poll = setInterval(() => {
    if (!native.isRecording) return stop();
    onStatus(measure());
    if (asked) stopOnceSafe();
  }, POLL_MS);
  const stopIfAway = (): void => {
    if (system.presence() === 'background') stop();
  };
  const unwatch = system.onPresence(stopIfAway);
  stopIfAway();
  const updates = native.addListener('recordingStatusUpdate', update => {
    if (update.isFinished) stop();
  });

  const finish = async (): Promise<PlainMedia> => {
    clearInterval(poll);
    unwatch();
    updates.remove();
    const durationSec = Math.max(1, Math.round(measure().seconds));
    await close(native);
    if (seconds < EMPTY_SECONDS) {
      await removeQuietly(files, uri);
      throw new Error('Nothing was recorded');
    }
    return { kind: 'audio', uri, mime: 'audio/mp4', durationSec };
  };
  return { stop: stopOnceSafe, finished: ended.then(finish) };
}

export const recorder: Recorder = {
  async start(maxSeconds, onStatus) {
    await setAudioMode('recording');
    const native = new AudioModule.AudioRecorder({
      ...OPTIONS,
      ...OPTIONS[system.os]
    });
    try {
      // Without options, iOS would record over its previous file.
      await native.prepareToRecordAsync(OPTIONS);
      native.record({ forDuration: maxSeconds });
      // During a phone call iOS refuses without an error.
      if (!native.isRecording || !native.uri) {
        throw new Error('The microphone is not available');
      }
      return follow(native, native.uri, onStatus);
    } catch (error) {
      await close(native);
      throw error;
    }
  }
};
