// The sample voice note: the opening of Brahms's lullaby, as a WAV file.
import { Buffer } from 'buffer';

const RATE = 16_000;
const BEAT_SECONDS = 1 / 3;

/** Semitones above middle C, and how many beats each is held. */
const PITCHES = [4, 4, 7, 4, 4, 7, 4, 7, 12, 11, 9, 9, 7];
const BEATS = [1, 1, 4, 1, 1, 4, 1, 1, 2, 3, 1, 2, 5];

export const TUNE_SECONDS = Math.round(
  BEATS.reduce((sum, beats) => sum + beats) * BEAT_SECONDS
);

function hum(pitch: number, index: number): Uint8Array {
  const length = Math.round(BEATS[index]! * BEAT_SECONDS * RATE);
  const turn = (2 * Math.PI * 261.63 * 2 ** (pitch / 12)) / RATE;
  const samples = Int16Array.from({ length }, (_, at) => {
    const phase = at * turn + 0.5 * Math.sin((at / RATE) * 32);
    const swell = Math.sqrt(Math.sin((Math.PI * at) / length));
    return 7000 * swell * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  });
  return new Uint8Array(samples.buffer);
}

export function hummedTune(): Uint8Array {
  const sound = Buffer.concat(PITCHES.map(hum));
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + sound.length, 4);
  header.writeUInt32LE(16, 16);
  // Plain samples, one channel.
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  // Bytes a second, bytes a sample, bits a sample.
  header.writeUInt32LE(2 * RATE, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(sound.length, 40);
  return Buffer.concat([header, sound]);
}
