// After expo-audio's AudioModule, AudioRecorder and AudioPlayer, .kt and .swift.
// A sound file here holds only its length in seconds.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { pathOf } from './fileSystem';
import {
  askPermission,
  folders,
  isIos,
  phone,
  put,
  readPermission
} from './phone';

const { EventEmitter } = globalThis.expo;
const TICK_SECONDS = 0.02;

/** Runs in steps while it is on, and refuses every call once released. */
class Machine extends EventEmitter {
  seconds = 0;
  timer = null;
  switchOn() {
    this.timer ??= setInterval(() => {
      this.seconds += TICK_SECONDS;
      this.tick();
    }, TICK_SECONDS * 1000);
  }
  switchOff() {
    this.requireAlive();
    clearInterval(this.timer);
    this.timer = null;
  }
  requireAlive() {
    if (this.released) throw new Error('The shared object was released');
  }
  release() {
    this.switchOff();
    this.released = true;
    phone.recorders.delete(this);
    phone.players.delete(this);
  }
}

class AudioRecorder extends Machine {
  constructor(options) {
    super();
    if (!options.outputFormat) throw new Error('Failed to create recorder');
    phone.recorders.add(this);
  }
  async prepareToRecordAsync({ isMeteringEnabled }) {
    this.metering = isMeteringEnabled ? -30 : undefined;
    const folder = `${folders.cache}/${isIos ? 'ExpoAudio' : 'Audio'}`;
    this.uri = put(`${folder}/recording-${randomUUID()}.m4a`, 'unfinished');
  }
  get isRecording() {
    this.requireAlive();
    return this.timer !== null;
  }
  record({ forDuration }) {
    if (!readPermission('microphone').granted) throw new Error('No permission');
    this.limit = forDuration;
    this.isOpen = !isIos || (phone.audioMode.allowsRecording && !phone.inCall);
    if (this.isOpen) this.switchOn();
  }
  tick() {
    if (this.seconds >= this.limit) this.stop();
  }
  getStatus() {
    this.requireAlive();
    return { durationMillis: this.seconds * 1000, metering: this.metering };
  }
  async stop() {
    this.switchOff();
    if (!this.isOpen) return;
    this.isOpen = this.pausedBySystem = false;
    put(pathOf(this.uri), String(this.seconds));
    this.seconds = 0;
    this.emit('recordingStatusUpdate', { isFinished: true, url: this.uri });
  }
}

class AudioPlayer extends Machine {
  duration = 0;
  isLoaded = false;
  constructor({ uri }) {
    super();
    phone.players.add(this);
    const duration = Number(fs.readFileSync(pathOf(uri), 'utf8'));
    setTimeout(() => {
      Object.assign(this, { duration, isLoaded: true });
      this.report();
    });
  }
  report(extra = {}) {
    const { duration, isLoaded, seconds: currentTime, timer } = this;
    const status = { duration, isLoaded, currentTime, playing: timer !== null };
    this.emit('playbackStatusUpdate', { ...status, ...extra });
  }
  tick() {
    if (this.seconds < this.duration) return this.report();
    this.seconds = this.duration;
    this.switchOff();
    this.report({ didJustFinish: true });
  }
  /** At the end it stays there. With the silent switch on, iOS needs the mode. */
  play() {
    this.requireAlive();
    if (this.seconds >= this.duration) return;
    if (!isIos || phone.audioMode.playsInSilentMode) this.switchOn();
  }
  pause() {
    this.switchOff();
    this.report();
  }
  async seekTo(seconds) {
    this.requireAlive();
    this.seconds = seconds;
    this.report();
  }
  remove() {
    phone.players.delete(this);
  }
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder,
  async setAudioModeAsync(mode) {
    if (mode.allowsRecording && !mode.playsInSilentMode) {
      throw new Error('Impossible audio mode');
    }
    phone.audioMode = mode;
  },
  getRecordingPermissionsAsync: async () => readPermission('microphone'),
  requestRecordingPermissionsAsync: async () => askPermission('microphone')
};

const machines = () => [...phone.recorders, ...phone.players];

export const isSounding = () => machines().some(({ timer }) => timer !== null);

/** What a call or leaving the app does. */
export function interruptAudio() {
  for (const machine of machines().filter(({ timer }) => timer !== null)) {
    machine.pausedBySystem = true;
    machine.switchOff();
    machine.report?.();
  }
}

/** Afterwards they start again, even if the app has paused them meanwhile. */
export function resumeAudio() {
  for (const machine of machines().filter(each => each.pausedBySystem)) {
    machine.pausedBySystem = false;
    machine.switchOn();
  }
}
