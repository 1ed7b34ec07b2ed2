import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { eq } from 'drizzle-orm';
import { listAttachments } from '~/app/lib/capsules/attachments';
import {
  deleteCapsule,
  findCapsule,
  listUnopened,
  openCapsule,
  postponeCapsule
} from '~/app/lib/capsules/capsules';
import { capsuleState } from '~/app/lib/capsules/rules';
import { startDraft } from '~/app/lib/drafts/draft';
import { makePlainCopy } from '~/app/lib/media/plainCopy';
import { capsules } from '~/app/lib/storage/schema';
import {
  createPhone,
  DAY,
  letter,
  photoBytes,
  plainBytes,
  sealCapsule,
  START
} from '../support/phone';

let phone, journal;
beforeEach(async () => {
  phone = createPhone();
  journal = await phone.open();
});

const everythingStored = () =>
  Buffer.concat(phone.filesIn().map(path => fs.readFileSync(path)));

const rowOf = async id =>
  (
    await journal.read(db =>
      db.select().from(capsules).where(eq(capsules.id, id))
    )
  )[0];

test('a capsule opens whole on its date, after a relaunch', async () => {
  const files = [photoBytes(), randomBytes(2_500_000), randomBytes(900)];
  const id = await sealCapsule(
    journal,
    { body: '  Línea 1\r\n👩‍👧 שלום \ud83d ' },
    ['photo', 'video', 'audio'].map((kind, i) => phone.pick(kind, files[i]))
  );
  await journal.close();
  journal = await phone.open();

  phone.pass(7 * DAY - 1);
  await expect(openCapsule(journal, id)).rejects.toThrow('stillLocked');
  phone.pass(1);
  expect(await openCapsule(journal, id)).toBe('  Línea 1\r\n👩‍👧 שלום \ud83d ');
  expect(await findCapsule(journal, id)).toMatchObject({
    title: 'To me, later',
    openedAt: START + 7 * DAY,
    openedEarly: false
  });
  const stored = await listAttachments(journal, id);
  expect(stored.map(item => item.kind)).toEqual(['photo', 'video', 'audio']);
  for (const [i, item] of stored.entries()) {
    expect((await plainBytes(journal, item)).equals(files[i])).toBe(true);
  }
});

test('nothing stored holds a title, text, media bytes or the key', async () => {
  const photo = photoBytes();
  await sealCapsule(journal, { title: 'Quince', body: 'Marmalade' }, [
    phone.pick('photo', photo)
  ]);
  await startDraft(journal, letter({ title: 'Damson', body: 'Chutney' }));

  const stored = everythingStored();
  for (const word of ['Quince', 'Marmalade', 'Damson', 'Chutney']) {
    expect(stored.includes(word, 'utf8')).toBe(false);
    expect(stored.includes(word, 'utf16le')).toBe(false);
  }
  expect(stored.includes(photo.subarray(100, 116))).toBe(false);
  expect(stored.includes(journal.key.bytes)).toBe(false);
});

test('opening early is recorded once, and the capsule never relocks', async () => {
  const id = await sealCapsule(journal);
  await openCapsule(journal, id, { early: true });
  phone.handset.set({ clockOffset: -30 * DAY });

  expect(await openCapsule(journal, id)).toBe('Remember the lake.');
  const capsule = await findCapsule(journal, id);
  expect(capsule).toMatchObject({ openedAt: START, openedEarly: true });
  expect(capsuleState(capsule, START - 30 * DAY)).toBe('opened');
});

test('the unlock date only moves later', async () => {
  const id = await sealCapsule(journal);
  const postpone = days => postponeCapsule(journal, id, START + days * DAY);
  await expect(postpone(7)).rejects.toThrow('dateNotLater');
  phone.pass(9 * DAY);
  await expect(postpone(8)).rejects.toThrow('dateTooSoon');
  await postpone(10);
  expect((await findCapsule(journal, id)).unlockAt).toBe(START + 10 * DAY);
  await openCapsule(journal, id, { early: true });
  await expect(postpone(11)).rejects.toThrow('alreadyOpened');
});

test('unopened capsules come in pages, soonest first', async () => {
  for (const days of [3, 1, 4, 2]) {
    const unlockAt = START + days * DAY;
    const id = await sealCapsule(journal, { title: `${days}`, unlockAt });
    if (days === 2) await openCapsule(journal, id, { early: true });
  }
  const page = await listUnopened(journal, { offset: 1, limit: 5 });
  expect(page.map(capsule => capsule.title)).toEqual(['3', '4']);
});

test('a deleted capsule leaves nothing in any file', async () => {
  const id = await sealCapsule(journal, { body: 'x'.repeat(20_000) }, [
    phone.pick()
  ]);
  const { title, body } = await rowOf(id);
  const traces = [id, title, body.subarray(0, 32), body.subarray(-32)];
  const found = () =>
    traces.filter(trace => everythingStored().includes(trace));
  expect(found()).toHaveLength(4);

  await deleteCapsule(journal, id);
  expect(found()).toEqual([]);
  expect(phone.filesIn('documents/media')).toEqual([]);
  expect(await findCapsule(journal, id)).toBeNull();
});

test('text swapped between capsules or fields is damage, never content', async () => {
  const id = await sealCapsule(journal);
  const [own, other] = [
    await rowOf(id),
    await rowOf(await sealCapsule(journal))
  ];
  await journal.write('records', db =>
    db
      .update(capsules)
      .set({ title: own.body, body: other.body })
      .where(eq(capsules.id, id))
  );

  expect(await openCapsule(journal, id, { early: true })).toBeNull();
  expect(await findCapsule(journal, id)).toMatchObject({
    title: null,
    openedAt: null
  });
});

test('a swapped or missing file is damage, and leaves no plain copy', async () => {
  const media = [phone.pick(), phone.pick(), phone.pick()];
  const id = await sealCapsule(journal, {}, media);
  const [swapped, missing, sound] = await listAttachments(journal, id);
  const pathOf = item => `${journal.mediaFolder}/${item.file}`;
  fs.renameSync(pathOf(missing), pathOf(swapped));

  await expect(makePlainCopy(journal, swapped)).rejects.toThrow('damaged');
  await expect(makePlainCopy(journal, missing)).rejects.toThrow('damaged');
  expect(phone.filesIn('cache')).toEqual([]);

  const copy = await makePlainCopy(journal, sound);
  expect(phone.filesIn('cache')).toEqual([copy.uri]);
  expect(copy.uri).toMatch(/\.jpe?g$/);
  await copy.remove();
  expect(phone.filesIn('cache')).toEqual([]);
});
