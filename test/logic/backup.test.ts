import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { testFile, unlockFile } from '~/app/lib/backup/archiveFile';
import { createBackup } from '~/app/lib/backup/backup';
import { markBackupSaved, readBackupStatus } from '~/app/lib/backup/lastBackup';
import { deleteCapsule } from '~/app/lib/capsules/capsules';
import { attachToDraft, startDraft } from '~/app/lib/drafts/draft';
import { updateSettings } from '~/app/lib/settings/settings';
import { createProject, setProjectPhoto } from '~/app/lib/traveler/projects';
import { cancelAt, digest, openPhone } from '../support/archives';
import { DAY, letter, sealCapsule, START } from '../support/phone';
import {
  CHUNK,
  decryptFile,
  fileOf,
  oneOfEach,
  PASSPHRASE,
  readFrames
} from '../support/referenceFormat';

let phone, journal;
beforeEach(async () => {
  phone = await openPhone();
  ({ journal } = phone);
});

const sealVideo = (bytes = randomBytes(2_500_000)) =>
  sealCapsule(journal, {}, [phone.pick('video', bytes)]);

describe('the file', () => {
  test('an independent reader finds every field, with records before media', async () => {
    const [capsule, attachment, project, photo, ...others] = oneOfEach({
      capsule: { body: ' 👩‍👧 “x”\r\n\0\ud83d ' }
    });
    await phone.restore(
      fileOf([capsule, attachment, project, photo, ...others])
    );
    expect(readFrames(await phone.backUp())).toEqual([
      {
        frame: 'summary',
        kind: 'backup',
        createdAt: '2030-03-14T10:00:00.000Z',
        counts: {
          capsule: 1,
          attachment: 1,
          project: 1,
          projectPhoto: 1,
          prediction: 1,
          sealDay: 1,
          settings: 1
        },
        mediaBytes: 14
      },
      ...[capsule, project, ...others, attachment, photo]
    ]);
  });

  test.each([-1, 0, 1])(
    'both readers agree when it ends %i bytes from a full chunk',
    async offset => {
      const id = await sealVideo(randomBytes(2_000_000));
      const frames = decryptFile(await phone.backUp()).length - 2_000_000;
      await deleteCapsule(journal, id);
      const video = randomBytes(2 * CHUNK + offset - frames);
      await sealVideo(video);

      const file = await phone.backUp();
      expect(decryptFile(file).length).toBe(2 * CHUNK + offset);
      expect(digest(readFrames(file).at(-1).media)).toBe(digest(video));
      await phone.restore(file);
      expect((await phone.contents()).attachments[0].media).toBe(digest(video));
    }
  );

  test('it has a fresh salt and IV each time, and holds no draft', async () => {
    await attachToDraft(
      journal,
      await startDraft(journal, letter()),
      phone.pick()
    );
    const [first, second] = [await phone.backUp(), await phone.backUp()];
    expect(first.subarray(10, 26)).not.toEqual(second.subarray(10, 26));
    expect(first.subarray(26, 38)).not.toEqual(second.subarray(26, 38));
    expect(readFrames(first).map(each => each.frame)).toEqual([
      'summary',
      'settings'
    ]);
  });

  test.each([
    ['audio/webm;codecs=opus', 'audio/webm;codecs=opus'],
    ['text/html', 'application/octet-stream'],
    ['', 'application/octet-stream']
  ])('a stored type of "%s" is written as %s', async (mime, written) => {
    await sealCapsule(journal, {}, [{ ...phone.pick('audio'), mime }]);
    expect(readFrames(await phone.backUp()).at(-1).mime).toBe(written);
  });
});

describe('writing', () => {
  test('it needs premium and a passphrase of eight characters', async () => {
    await expect(phone.backUp({ passphrase: ' seven77 ' })).rejects.toThrow(
      'passphraseTooShort'
    );
    await updateSettings(journal, { premium: false });
    await expect(phone.backUp()).rejects.toThrow('premiumNeeded');
  });

  test('progress only rises, ends at 1, and the key is derived once', async () => {
    await sealVideo();
    const derive = jest.spyOn(phone.services.ciphers, 'deriveKey');
    const shares = [];
    await phone.backUp({ onProgress: share => shares.push(share) });
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.slice(-2)).toEqual([expect.closeTo(1, 2), 1]);
    expect(derive).toHaveBeenCalledTimes(1);
  });

  test('a delete waits for the backup that is under way', async () => {
    const id = await sealVideo();
    let deletion;
    const file = await phone.backUp({
      onProgress: () => (deletion ??= deleteCapsule(journal, id))
    });
    await deletion;
    expect(readFrames(file).at(-1).media.length).toBe(2_500_000);
    expect(phone.filesIn('documents/media')).toEqual([]);
  });

  test.each([0, 0.3, 0.8, 1])('Cancel at %d leaves no file', async share => {
    await sealVideo();
    const before = phone.disk();
    await expect(phone.backUp(cancelAt(share))).rejects.toThrow('cancelled');
    expect(phone.disk()).toEqual(before);
  });

  test('too little space is said before anything is written', async () => {
    await sealVideo();
    const { length } = await phone.backUp();
    phone.handset.set({ freeBytes: length - 1 });
    const create = jest.spyOn(phone.services.files, 'create');
    await expect(phone.backUp()).rejects.toThrow('noSpace');
    expect(create).not.toHaveBeenCalled();
    phone.handset.set({ freeBytes: length + 10_000 });
    expect((await phone.backUp()).length).toBe(length);
  });

  test('a disk that fills meanwhile leaves no file', async () => {
    await sealVideo();
    const onProgress = share =>
      share > 0.3 && phone.handset.set({ freeBytes: 10 });
    await expect(phone.backUp({ onProgress })).rejects.toThrow('noSpace');
    expect(phone.filesIn('cache')).toEqual([]);
  });

  test.each(['backUp', 'export'])(
    '%s discards a file that does not read back',
    async action => {
      const id = await sealVideo(randomBytes(3_500_000));
      const { create } = phone.services.files;
      phone.services.files.create = async uri => {
        const writer = await create(uri);
        const close = async () => {
          await writer.close();
          const bytes = fs.readFileSync(uri);
          bytes[1.5 * CHUNK] ^= 1;
          fs.writeFileSync(uri, bytes);
        };
        return { ...writer, close };
      };
      await expect(
        action === 'export' ? phone.export(id) : phone.backUp()
      ).rejects.toThrow('readBackFailed');
      expect(phone.filesIn('cache')).toEqual([]);
    }
  );
});

test('Test a backup finds a flaw deep in the media, and changes nothing', async () => {
  await sealVideo(randomBytes(3_500_000));
  const file = await phone.backUp();
  const before = phone.disk();
  const check = () =>
    phone.withPicked(file, async uri =>
      testFile(
        phone.services,
        await unlockFile(phone.services, uri, PASSPHRASE)
      )
    );
  await check();
  file[1.5 * CHUNK] ^= 1;
  await expect(check()).rejects.toThrow('passphraseOrDamage');
  expect(phone.disk()).toEqual(before);
});

test('a backup counts only once it is saved, and from when it was made', async () => {
  await sealCapsule(journal);
  const { summary, file } = await createBackup(journal, PASSPHRASE);
  expect(file.uri).toMatch(/\/Amberpost-2030-03-14\.amberpost$/);
  phone.pass(DAY);
  await sealCapsule(journal);
  expect(await readBackupStatus(journal)).toMatchObject({
    lastBackupAt: null,
    since: { capsules: 2 }
  });
  await markBackupSaved(journal, summary);
  expect(await readBackupStatus(journal)).toEqual({
    lastBackupAt: START,
    since: { capsules: 1, projects: 0, predictions: 0 }
  });
});

test('a project counts as new again once it has a photo that the backup lacks', async () => {
  const id = await createProject(
    journal,
    { title: 'Fig', type: 'plantGrowth', targetDate: '2031-01-01' },
    phone.pick()
  );
  await markBackupSaved(journal, { createdAt: START });
  phone.pass(DAY);
  expect((await readBackupStatus(journal)).since.projects).toBe(0);
  await setProjectPhoto(journal, id, 'after', phone.pick());
  expect((await readBackupStatus(journal)).since.projects).toBe(1);
});
