import type { Clock } from '~/app/lib/services/clock';
import type { Files } from '~/app/lib/services/files';
import type { Recorder, VoicePlayer } from '~/app/lib/services/voice';
import type { Handset } from '../handset/handset';
import { measureDuration, unload } from './duration';
import { recordStream, stopTracks } from './recording';
import { requirePermission } from './systemScreens';

const STATUS_MS = 100;
const SILENCE_DECIBELS = -60;

function loudness(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const decibels =
    20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Its timer follows the handset, so letting time pass reaches the limit. */
export const createRecorder = (
  handset: Handset,
  files: Files,
  clock: Clock
): Recorder => ({
  async start(maxSeconds, onStatus) {
    requirePermission(handset, 'microphone');
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audio = new AudioContext();
    const analyser = audio.createAnalyser();
    audio.createMediaStreamSource(stream).connect(analyser);

    const { stop, finished } = recordStream(handset, files, stream);
    const startedAt = clock.uptime();
    const timer = setInterval(() => {
      const seconds = Math.min(maxSeconds, (clock.uptime() - startedAt) / 1000);
      onStatus({ seconds, level: loudness(analyser) });
      if (seconds === maxSeconds) stop();
    }, STATUS_MS);

    return {
      stop,
      finished: finished.finally(() => {
        clearInterval(timer);
        stopTracks(stream);
        void audio.close();
      })
    };
  }
});

export const voicePlayer: VoicePlayer = {
  load(displayUri, onStatus) {
    const audio = new Audio(displayUri);
    let released = false;
    audio.addEventListener('error', () => {
      if (released) return;
      onStatus({
        playing: false,
        seconds: 0,
        durationSec: null,
        unplayable: true
      });
    });
    const measured = measureDuration(audio).then(durationSec => {
      const report = (): void => {
        if (released) return;
        const { paused, currentTime: seconds } = audio;
        onStatus({ playing: !paused, seconds, durationSec });
      };
      audio.onplay = audio.onpause = audio.ontimeupdate = report;
      report();
    });
    // `play` rejects when a pause overtakes it, which is no fault.
    const whenMeasured = (action: () => unknown): void =>
      void measured.then(() => released || action()).catch(() => {});
    return {
      play: () => whenMeasured(() => audio.play()),
      pause: () => whenMeasured(() => audio.pause()),
      seek: seconds => whenMeasured(() => (audio.currentTime = seconds)),
      release() {
        released = true;
        unload(audio);
      }
    };
  }
};
