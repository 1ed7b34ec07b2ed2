import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import {
  deleteCapsule,
  findCapsule,
  listUnopened,
  openCapsule
} from '~/app/lib/capsules/capsules';
import { attachAll, attachInterruptedPick } from '~/app/lib/drafts/attaching';
import { createAutosave } from '~/app/lib/drafts/autosave';
import {
  attachToDraft,
  discardDraft,
  loadDraft,
  removeFromDraft,
  saveDraft,
  sealDraft,
  startDraft
} from '~/app/lib/drafts/draft';
import { getDefaultFields, suggestDraft } from '~/app/lib/drafts/suggestions';
import { inspectMedia } from '~/app/lib/media/intake';
import { updateSettings } from '~/app/lib/settings/settings';
import { drafts } from '~/app/lib/storage/schema';
import {
  createPhone,
  letter,
  MINUTE,
  photoBytes,
  plainBytes,
  sealCapsule,
  START
} from '../support/phone';

let phone, journal, id;
beforeEach(async () => {
  phone = createPhone();
  journal = await phone.open();
  id = await startDraft(journal, letter());
});

const sealedCount = async () =>
  (await listUnopened(journal, { offset: 0, limit: 100 })).length;
const failures = items => items.map(({ failure }) => failure);

/** A video of zeros that takes no disk. */
function videoOf(bytes) {
  const video = phone.pick('video');
  fs.truncateSync(video.uri, bytes);
  return video;
}

describe('sealing', () => {
  test.each([
    ['titleEmpty', { title: '' }],
    ['titleEmpty', { title: ' \n\u200B' }],
    ['titleTooLong', { title: 'x'.repeat(81) }],
    ['bodyTooLong', { body: 'x'.repeat(20_001) }],
    ['contentMissing', { body: ' \n' }],
    ['dateTooSoon', { unlockAt: START + MINUTE - 1 }],
    ['dateTooFar', { unlockAt: Date.UTC(10_000, 0) }]
  ])('refuses %s and keeps the draft', async (code, changes) => {
    const fields = letter(changes);
    await saveDraft(journal, id, fields);
    await expect(sealDraft(journal, id, fields)).rejects.toThrow(code);
    expect(await loadDraft(journal)).toMatchObject({ id, fields });
    expect(await sealedCount()).toBe(0);
  });

  test('takes each limit itself, counted in code points', async () => {
    const [title, body] = ['🌊'.repeat(80), '🌊'.repeat(20_000)];
    const unlockAt = START + MINUTE;
    await sealDraft(journal, id, letter({ title, body, unlockAt }));
    expect(await findCapsule(journal, id)).toMatchObject({ title, unlockAt });
    expect(await openCapsule(journal, id, { early: true })).toBe(body);
  });

  test('makes one line of a title, whatever it was pasted from', async () => {
    const title = 'a\r\nb\u2028c\u2029d\ve\u0085f\0';
    await sealDraft(journal, id, letter({ title }));
    expect((await findCapsule(journal, id)).title).toBe('a b c d e f');
  });

  test('checks the date again, since time passes in the form', async () => {
    const fields = letter({ unlockAt: START + 2 * MINUTE });
    phone.pass(MINUTE + 1);
    await expect(sealDraft(journal, id, fields)).rejects.toThrow('dateTooSoon');
  });

  test('takes an attachment in place of text, without touching its file', async () => {
    await attachToDraft(journal, id, phone.pick());
    const open = jest.spyOn(phone.services.files, 'open');
    await sealDraft(journal, id, letter({ body: '' }));
    expect(await findCapsule(journal, id)).toMatchObject({ hasText: false });
    expect(open).not.toHaveBeenCalled();
  });

  test('a double tap seals once', async () => {
    await Promise.all([1, 2].map(() => sealDraft(journal, id, letter())));
    expect(await sealedCount()).toBe(1);
  });

  test('a late autosave revives nothing, and spares the next draft', async () => {
    await sealDraft(journal, id, letter());
    await saveDraft(journal, id, letter({ body: 'Late' }));
    expect(await loadDraft(journal)).toBeNull();

    await startDraft(journal, letter({ body: 'Next' }));
    await saveDraft(journal, id, letter({ body: 'Late' }));
    expect((await loadDraft(journal)).fields.body).toBe('Next');
    expect(await openCapsule(journal, id, { early: true })).toBe(letter().body);
  });

  test('the free plan holds 20, opened ones too, until a delete or Premium', async () => {
    const first = await sealCapsule(journal);
    await openCapsule(journal, first, { early: true });
    for (let count = 1; count < 20; count++) await sealCapsule(journal);

    await expect(sealCapsule(journal, {}, [phone.pick()])).rejects.toThrow(
      'limitReached'
    );
    const kept = await loadDraft(journal);
    expect(kept).toMatchObject({ fields: letter(), attachments: [{}] });

    await deleteCapsule(journal, first);
    await sealDraft(journal, kept.id, kept.fields);
    await expect(sealCapsule(journal)).rejects.toThrow('limitReached');
    await updateSettings(journal, { premium: true });
    await sealCapsule(journal);
    expect(await sealedCount()).toBe(21);
  });
});

describe('the draft', () => {
  const isOwn = async () => (await loadDraft(journal)).hasOwnContent;

  test('counts as the owner’s only once they have put something in it', async () => {
    id = await suggestDraft(journal, { title: 'Future Letter' });
    expect(await isOwn()).toBe(false);
    const photo = await attachToDraft(journal, id, phone.pick());
    expect(await isOwn()).toBe(true);
    await removeFromDraft(journal, photo.id);
    await saveDraft(journal, id, letter({ title: '', body: ' ' }));
    expect(await isOwn()).toBe(false);
    await saveDraft(journal, id, letter({ title: 'Mine', body: '' }));
    expect(await isOwn()).toBe(true);
  });

  test.each([
    [null, 'personal', '2028-05-31'],
    ['weeklyReflection', 'personal', '2027-06-07'],
    ['futureLetter', 'personal', '2028-05-31'],
    ['gratitudeSnapshot', 'memories', '2027-06-30'],
    ['goalCheckpoint', 'goals', '2027-08-31'],
    ['familyMemory', 'family', '2032-05-31']
  ])('from %s is %s and opens on %s', (templateId, category, day) => {
    expect(
      getDefaultFields(Date.parse('2027-05-31T09:30:45'), templateId)
    ).toMatchObject({
      templateId,
      category,
      title: '',
      body: '',
      unlockAt: Date.parse(`${day}T09:30:00`)
    });
  });

  test('keeps its attachments when its words are damaged', async () => {
    await attachToDraft(journal, id, phone.pick());
    await journal.write('draft', db =>
      db.update(drafts).set({ fields: randomBytes(80) })
    );
    expect(await loadDraft(journal)).toMatchObject({
      fields: null,
      attachments: [{ kind: 'photo' }],
      hasOwnContent: true
    });
  });

  test.each([discardDraft, suggestDraft])('%p removes its files', async end => {
    await attachToDraft(journal, id, phone.pick());
    await end(journal);
    expect(phone.filesIn('documents/media')).toEqual([]);
  });
});

describe('autosave', () => {
  const storedBody = async () => (await loadDraft(journal)).fields.body;
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  test('waits for a pause, but never more than three seconds', async () => {
    const autosave = createAutosave(journal, id);
    const saved = jest.fn();
    journal.onChange('draft', saved);
    for (let key = 1; key <= 35; key++) {
      autosave.change(letter({ body: `${key}` }));
      await jest.advanceTimersByTimeAsync(100);
    }
    expect([await storedBody(), autosave.state()]).toEqual(['30', 'saving']);
    await jest.advanceTimersByTimeAsync(400);
    expect([await storedBody(), autosave.state()]).toEqual(['35', 'saved']);
    expect(saved).toHaveBeenCalledTimes(2);
  });

  test('names a failure, and keeps the words for the next try', async () => {
    const autosave = createAutosave(journal, id);
    jest.spyOn(journal, 'write').mockRejectedValueOnce(new Error('I/O'));
    autosave.change(letter({ body: 'Precious' }));
    expect(await autosave.flush()).toBe(false);
    expect(autosave.state()).toBe('unexpected');
    expect(await autosave.flush()).toBe(true);
    expect(await storedBody()).toBe('Precious');
  });
});

describe('attaching', () => {
  test('refuses bad files, removes their copies, and takes the rest', async () => {
    const vanished = phone.pick();
    fs.rmSync(vanished.uri);
    const bytes = photoBytes();
    const { waiting, refused } = await attachAll(journal, id, [
      phone.pick('photo', Buffer.alloc(0)),
      vanished,
      videoOf(500_000_001),
      phone.pick('photo', Buffer.from('Not a picture at all')),
      phone.pick('photo', bytes)
    ]);
    expect(waiting).toEqual([]);
    expect(failures(refused)).toEqual([
      'fileEmpty',
      'fileVanished',
      'videoTooLarge',
      'notAPicture'
    ]);
    const [photo, ...others] = (await loadDraft(journal)).attachments;
    expect([await plainBytes(journal, photo), others]).toEqual([bytes, []]);
    expect(phone.filesIn('cache')).toEqual([]);
  });

  test.each(['heic', 'heix', 'mif1'])(
    'takes a HEIF photo of brand %s',
    async brand => {
      const photo = phone.pick(
        'photo',
        Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0`)
      );
      expect(await inspectMedia(phone.services.files, photo)).toMatchObject({
        mime: 'image/heif'
      });
    }
  );

  test('takes a video of exactly 500 MB', async () => {
    expect(
      await inspectMedia(phone.services.files, videoOf(500_000_000))
    ).toMatchObject({ bytes: 500_000_000 });
  });

  test('a file waits until twice its size is free', async () => {
    const video = videoOf(5000);
    phone.handset.set({ freeBytes: 9999 });
    expect(await attachAll(journal, id, [video])).toEqual({
      waiting: [{ media: video, failure: 'noSpace' }],
      refused: []
    });
    phone.handset.set({ freeBytes: 10_000 });
    expect((await attachAll(journal, id, [video])).waiting).toEqual([]);
    expect((await loadDraft(journal)).attachments).toHaveLength(1);
    expect(phone.filesIn('cache')).toEqual([]);
  });

  test('several files share one progress, by their sizes', async () => {
    const shares = [];
    await attachAll(journal, id, [videoOf(1000), videoOf(3000)], {
      onProgress: share => shares.push(share)
    });
    expect([...new Set(shares)]).toEqual([0.25, 1]);
  });

  test.each([
    ['drops what the library still has', false, []],
    ['keeps what the owner just made', true, ['cancelled', 'cancelled']]
  ])('Cancel %s', async (_, precious, kept) => {
    const controller = new AbortController();
    const batch = [videoOf(1000), videoOf(3_000_000), videoOf(1000)];
    const { waiting, refused } = await attachAll(journal, id, batch, {
      precious,
      signal: controller.signal,
      onProgress: share => share > 0.1 && controller.abort()
    });
    expect([failures(waiting), refused]).toEqual([kept, []]);
    expect(phone.filesIn('cache')).toHaveLength(kept.length);
    expect(phone.filesIn('documents/media')).toHaveLength(1);
  });

  test('a recording that ran over the limit is not thrown away', async () => {
    const video = videoOf(500_000_001);
    const left = await attachAll(journal, id, [video], { precious: true });
    expect(failures(left.waiting)).toEqual(['videoTooLarge']);
    expect(phone.filesIn('cache')).toEqual([video.uri]);
  });

  test('an interrupted pick that cannot land leaves no plain copy', async () => {
    phone.handset.set({ freeBytes: 0 });
    await expect(
      attachInterruptedPick(journal, [phone.pick()])
    ).rejects.toThrow('noSpace');
    phone.handset.set({ freeBytes: null });
    await discardDraft(journal);
    expect(await attachInterruptedPick(journal, [phone.pick()])).toBe(false);
    expect(phone.filesIn('cache')).toEqual([]);
  });
});
