import { outcome, readText, until, writeText } from './support';

const PHOTO = { name: 'lake.jpg', mime: 'image/jpeg', content: 'a photo' };
const VIDEO = { name: 'lake.mp4', mime: 'video/mp4', content: 'a video' };
const BACKUP = {
  name: 'my backup (ñ).amberpost',
  mime: 'application/octet-stream',
  content: 'a backup'
};

/** Whether launch would clear the file away, had a crash left it. */
export async function isSwept(files, uri) {
  for (const leftover of await files.leftovers()) await files.remove(leftover);
  return (await files.size(uri)) === null;
}

export const media = {
  async 'asks for each permission by itself'({ media, owner, expect }) {
    expect(await media.permission('photos')).toBe('granted');
    expect(await media.permission('camera')).toBe('undecided');
    expect(await media.requestPermission('camera')).toBe('granted');
    expect(await media.permission('microphone')).toBe('undecided');
    await owner.refusePrompts();
    expect(await media.requestPermission('microphone')).toBe('denied');
    expect(await media.requestPermission('microphone')).toBe('denied');
    expect(await media.permission('microphone')).toBe('denied');
    expect(await media.permission('camera')).toBe('granted');
  },

  async 'gives its own copies, in order'({ media, files, owner, expect }) {
    await owner.choose([VIDEO, PHOTO]);
    const picked = await media.pick('photosAndVideos');
    expect(picked).toMatchObject([
      { kind: 'video', mime: 'video/mp4' },
      { kind: 'photo', mime: 'image/jpeg', durationSec: null }
    ]);
    expect(await readText(files, picked[0].uri)).toBe('a video');
    expect(await readText(files, picked[1].uri)).toBe('a photo');
    expect(await isSwept(files, picked[0].uri)).toBe(true);
  },

  async 'gives nothing on cancel, and keeps earlier picks'({
    media,
    files,
    owner,
    expect
  }) {
    await owner.choose([PHOTO]);
    const [earlier] = await media.pick('onePhoto');
    await owner.choose([]);
    expect(await media.pick('onePhoto')).toEqual([]);
    expect(await media.interruptedPick()).toEqual([]);
    expect(await readText(files, earlier.uri)).toBe('a photo');
  }
};

const OUTGOING = { name: 'Año-未来.txt', content: 'a letter' };

const outgoing = files =>
  writeText(files, `${files.cache}/out/${OUTGOING.name}`, OUTGOING.content);

async function received(owner, count) {
  await until(async () => (await owner.received()).length >= count);
  return owner.received();
}

export const sharing = {
  async 'shares a file under its name'({
    sharing,
    files,
    system,
    owner,
    expect
  }) {
    const result = await sharing.shareFile(await outgoing(files), 'text/plain');
    expect(result).toEqual({ stillNeeded: system.os === 'android' });
    expect(await received(owner, 1)).toEqual([OUTGOING]);
  },

  async 'shares text'({ sharing, owner, expect }) {
    await sharing.shareText('Querido yo');
    expect(await received(owner, 1)).toMatchObject([{ content: 'Querido yo' }]);
  },

  async 'saves a copy each time, and leaves the file'({
    sharing,
    files,
    owner,
    expect
  }) {
    const uri = await outgoing(files);
    for (const count of [1, 2, 3]) {
      expect(await sharing.saveToFolder(uri)).toBe('saved');
      const copies = await received(owner, count);
      expect(copies.map(copy => copy.content)).toEqual(
        Array(count).fill('a letter')
      );
    }
    expect(await readText(files, uri)).toBe('a letter');
  },

  async 'tells a cancelled save, but not a cancelled share'({
    sharing,
    files,
    owner,
    expect
  }) {
    const uri = await outgoing(files);
    await owner.cancelSheets();
    expect(await sharing.saveToFolder(uri)).toBe('cancelled');
    expect(await outcome(sharing.shareFile(uri, 'text/plain'))).toBe(
      'resolved'
    );
    expect(await owner.received()).toEqual([]);
  },

  async 'gives its own copy of a picked file, or null'({
    sharing,
    files,
    owner,
    expect
  }) {
    await owner.choose([BACKUP]);
    const uri = await sharing.pickFile();
    expect(await readText(files, uri)).toBe('a backup');
    expect(await isSwept(files, uri)).toBe(true);
    await owner.choose([]);
    expect(await sharing.pickFile()).toBe(null);
  }
};
