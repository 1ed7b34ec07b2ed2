import type { PlainMedia } from './media';

export interface RecordingStatus {
  seconds: number;
  /** Loudness from 0 to 1. */
  level: number;
}

export interface Recording {
  stop(): void;
  /**
   * What was recorded, once `stop`, the time limit, an interruption or
   * leaving the app has ended it.
   */
  finished: Promise<PlainMedia>;
}

export interface Recorder {
  /** Needs the microphone permission. */
  start(
    maxSeconds: number,
    onStatus: (status: RecordingStatus) => void
  ): Promise<Recording>;
}

export interface PlaybackStatus {
  playing: boolean;
  seconds: number;
  /** Null until the player knows it. */
  durationSec: number | null;
  /** Set when the phone cannot decode the file. */
  unplayable?: true;
}

export interface Playback {
  /** Starts again from the beginning once the end was reached. */
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  release(): void;
}

export interface VoicePlayer {
  /** `displayUri` comes from `Files.displayUri`. */
  load(
    displayUri: string,
    onStatus: (status: PlaybackStatus) => void
  ): Playback;
}
