import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import {
  attachToDraft,
  loadDraft,
  sealDraft,
  startDraft
} from '~/app/lib/drafts/draft';
import { launch } from '~/app/lib/journal/launch';
import { readSettings, updateSettings } from '~/app/lib/settings/settings';
import { cancelAt, contentsOf, digest, openPhone } from '../support/archives';
import { letter, photoBytes, plainBytes, sealCapsule } from '../support/phone';
import {
  CHUNK,
  fileOf,
  frame,
  idOf,
  oneOfEach
} from '../support/referenceFormat';

let phone, journal;
beforeEach(async () => {
  phone = await openPhone();
  ({ journal } = phone);
});

const large = fileOf(
  oneOfEach({ projectPhoto: { media: randomBytes(3_500_000) } })
);

describe('Replace all', () => {
  test("it keeps the phone's premium, lock and draft, and nothing else", async () => {
    await updateSettings(journal, {
      purchaseToken: 'mine',
      biometricLock: true
    });
    await sealCapsule(journal, {}, [phone.pick()]);
    await attachToDraft(
      journal,
      await startDraft(journal, letter()),
      phone.pick()
    );
    const draft = await loadDraft(journal);
    const heard = jest.fn();
    journal.onChange('records', heard);

    await phone.restore(fileOf(oneOfEach()));
    expect(await phone.contents()).toMatchObject({
      capsules: [{ title: 'Lake' }],
      sealDays: ['2020-01-02']
    });
    expect(await journal.read(readSettings)).toMatchObject({
      premium: true,
      purchaseToken: 'mine',
      biometricLock: true,
      dailyReminder: true,
      reminderTime: '07:30',
      lastBackupAt: Date.parse('2030-03-01T12:00:00Z')
    });
    expect(await loadDraft(journal)).toEqual(draft);
    expect(phone.filesIn('documents/media')).toHaveLength(3);
    expect(heard).toHaveBeenCalledTimes(1);
  });

  test('it copes with a disk that gives short reads', async () => {
    await phone.restore(large);
    const expected = await phone.contents();
    const { open } = phone.services.files;
    phone.services.files.open = async uri => {
      const reader = await open(uri);
      return {
        ...reader,
        read: (offset, length) => reader.read(offset, Math.ceil(length / 3))
      };
    };
    await phone.restore(await phone.backUp());
    expect(await phone.contents()).toEqual(expected);
  });
});

describe.each(['replace', 'merge'])('%s', mode => {
  let before;
  beforeEach(async () => {
    await sealCapsule(journal, {}, [phone.pick()]);
    before = phone.disk();
  });

  test('it needs premium', async () => {
    await updateSettings(journal, { premium: false });
    await expect(phone.restore(large, mode)).rejects.toThrow('premiumNeeded');
  });

  test.each([0, 0.5, 1])('Cancel at %d changes nothing', async share => {
    await expect(phone.restore(large, mode, cancelAt(share))).rejects.toThrow(
      'cancelled'
    );
    expect(phone.disk()).toEqual(before);
  });

  test('too little space is said before anything is written', async () => {
    phone.handset.set({ freeBytes: 3_400_000 });
    const create = jest.spyOn(phone.services.files, 'create');
    await expect(phone.restore(large, mode)).rejects.toThrow('noSpace');
    expect(create).not.toHaveBeenCalled();
  });

  test('a disk that fills meanwhile changes nothing', async () => {
    const onProgress = share =>
      share > 0.5 && phone.handset.set({ freeBytes: 10 });
    await expect(phone.restore(large, mode, { onProgress })).rejects.toThrow(
      'noSpace'
    );
    expect(phone.disk()).toEqual(before);
  });

  test('1,000 capsules take few statements', async () => {
    let statements = 0;
    const { open } = phone.services.sql;
    phone.services.sql.open = async name => {
      const connection = await open(name);
      return {
        ...connection,
        query: (...query) => (statements++, connection.query(...query))
      };
    };
    await journal.close();
    const into = await phone.open();
    const many = Array.from({ length: 1000 }, (_, i) =>
      frame.capsule({ id: idOf(i) })
    );
    await phone.restore(fileOf(many), mode, { into });
    expect(statements).toBeLessThan(70);
    expect((await contentsOf(into)).capsules).toHaveLength(
      mode === 'merge' ? 1001 : 1000
    );
  });

  test("a capsule with the draft's ids arrives, and the draft is kept too", async () => {
    const photo = photoBytes();
    const id = await startDraft(journal, letter({ title: 'Still writing' }));
    const attached = await attachToDraft(
      journal,
      id,
      phone.pick('photo', photo)
    );
    const file = fileOf([
      frame.capsule({ id }),
      frame.attachment({ id: attached.id, capsuleId: id })
    ]);
    await phone.restore(file, mode);

    const draft = await loadDraft(journal);
    expect(draft.fields.title).toBe('Still writing');
    expect(draft.attachments).toHaveLength(1);
    expect(await plainBytes(journal, draft.attachments[0])).toEqual(photo);
    await sealDraft(journal, draft.id, draft.fields);
    const { capsules, attachments } = await phone.contents();
    expect(capsules.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Lake', 'Still writing'])
    );
    expect(
      attachments.filter(({ capsuleId }) => capsuleId === id)
    ).toMatchObject([{ id: attached.id, media: digest('picture') }]);
    expect(phone.filesIn('documents/media')).toHaveLength(attachments.length);
  });
});

describe.each(['keyLost', 'unreadable'])('after launch says %s', status => {
  const recoverWith = async (file, mode = 'replace') => {
    const result = await launch(phone.services);
    expect(result.status).toBe(status);
    await result.recover(into => phone.restore(file, mode, { into }));
  };
  beforeEach(async () => {
    await updateSettings(journal, { premium: false });
    await sealCapsule(journal, {}, [phone.pick()]);
    await attachToDraft(
      journal,
      await startDraft(journal, letter()),
      phone.pick()
    );
    await journal.close();
    if (status === 'keyLost') {
      await phone.services.keystore.write(journal.key.id, randomBytes(32));
    } else {
      fs.writeFileSync(phone.filesIn('documents/SQLite')[0], randomBytes(5000));
    }
  });

  test('a backup restores without premium', async () => {
    await recoverWith(large);
    const other = await openPhone();
    await other.restore(large);
    const recovered = await phone.open();
    expect(await contentsOf(recovered)).toEqual(await other.contents());
    expect(await loadDraft(recovered)).toBeNull();
    expect((await recovered.read(readSettings)).premium).toBe(false);
  });

  test('a damaged backup or a merge leaves the old data where it was', async () => {
    const media = phone.filesIn('documents/media');
    const flawed = Buffer.from(large);
    flawed[2.5 * CHUNK] ^= 1;
    await expect(recoverWith(flawed)).rejects.toThrow('passphraseOrDamage');
    await expect(recoverWith(large, 'merge')).rejects.toThrow('unexpected');
    expect((await launch(phone.services)).status).toBe(status);
    expect(phone.filesIn('documents/media')).toEqual(media);
  });
});
