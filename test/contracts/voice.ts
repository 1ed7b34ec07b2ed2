import { isSwept } from './pickers';
import { outcome, until } from './support';

/** Starts a recording, and waits until it has caught some sound. */
async function startRecording({ media, recorder }, maxSeconds) {
  await media.requestPermission('microphone');
  const heard = [];
  const recording = await recorder.start(maxSeconds, status =>
    heard.push(status)
  );
  await until(() => heard.at(-1)?.seconds >= 0.4);
  return { ...recording, heard };
}

async function load({ files, voicePlayer }, { uri, mime }) {
  const heard = [];
  const playback = voicePlayer.load(await files.displayUri(uri, mime), status =>
    heard.push(status)
  );
  const status = () => heard.at(-1);
  await until(() => status()?.durationSec);
  return { ...playback, heard, status };
}

async function playableSeconds(services, note) {
  const { status, release } = await load(services, note);
  release();
  return status().durationSec;
}

const loadNote = async (services, seconds) =>
  load(services, await (await startRecording(services, seconds)).finished);

export const recorder = {
  async 'needs the microphone permission'({ recorder, expect }) {
    expect(await outcome(recorder.start(60, () => {}))).toBe('rejected');
  },

  async 'records until it is stopped, into a new file each time'(services) {
    const { files, expect } = services;
    const notes = [];
    while (notes.length < 2) {
      const { stop, finished, heard } = await startRecording(services, 60);
      stop();
      stop();
      notes.push(await finished);
      expect(heard.every(({ level }) => level >= 0 && level <= 1)).toBe(true);
    }
    expect(new Set(notes.map(({ uri }) => uri)).size).toBe(2);
    expect([notes[0].kind, notes[0].mime.split('/')[0]]).toEqual([
      'audio',
      'audio'
    ]);
    expect(await playableSeconds(services, notes[0])).toBeGreaterThan(0);
    expect(await isSwept(files, notes[0].uri)).toBe(true);
  },

  async 'ends by itself at the limit, and knows its length'(services) {
    const { finished } = await startRecording(services, 2);
    services.expect((await finished).durationSec).toBeGreaterThanOrEqual(2);
  },

  async 'keeps what it has when the owner leaves'(services) {
    const { finished } = await startRecording(services, 600);
    await services.owner.leave();
    const note = await finished;
    await services.owner.comeBack();
    services.expect(await playableSeconds(services, note)).toBeGreaterThan(0);
  }
};

export const voicePlayer = {
  async 'waits for Play, pauses and seeks'(services) {
    const { expect } = services;
    const { play, pause, seek, release, status, heard } = await loadNote(
      services,
      2
    );
    expect(status()).toMatchObject({ playing: false, seconds: 0 });
    play();
    await until(() => status().playing);
    pause();
    await until(() => !status().playing);
    seek(1);
    await until(() => status().seconds === 1);
    const from = heard.length;
    play();
    await until(() => status().seconds > 1);
    expect(heard.slice(from).every(({ seconds }) => seconds >= 1)).toBe(true);
    release();
  },

  async 'starts over after the end'(services) {
    const { play, release, status, heard } = await loadNote(services, 1);
    play();
    await until(() => !status().playing && status().seconds > 0);
    const { length, [length - 1]: end } = heard;
    play();
    await until(() => heard.slice(length).some(({ playing }) => playing));
    const restart = heard.slice(length).find(({ playing }) => playing);
    services.expect(restart.seconds).toBeLessThan(end.seconds);
    release();
  }
};
