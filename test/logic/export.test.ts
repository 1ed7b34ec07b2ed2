import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';
import JSZip from 'jszip';
import { writeZip } from '~/app/lib/archive/zipWriter';
import { exportCapsule, requireExportable } from '~/app/lib/backup/backup';
import { collect } from '~/app/lib/bytes/streams';
import { deleteCapsule, openCapsule } from '~/app/lib/capsules/capsules';
import { attachments } from '~/app/lib/storage/schema';
import { cancelAt, digest, openPhone } from '../support/archives';
import { sealCapsule } from '../support/phone';
import {
  encryptFile,
  frame,
  PASSPHRASE,
  plaintextOf,
  readFrames,
  summarized
} from '../support/referenceFormat';

let phone, next, id;
beforeEach(async () => {
  phone = await openPhone({ premium: false });
  next = await openPhone({ premium: false });
  id = await sealCapsule(phone.journal, {}, [
    phone.pick(),
    phone.pick('video', randomBytes(1_500_000))
  ]);
});

const unzip = (zip, option, ...names) =>
  phone.withPicked(zip, async uri =>
    execFileSync('unzip', [option, uri, ...names], { maxBuffer: Infinity })
  );

const pack = (files, compression) =>
  Object.entries(files)
    .reduce((zip, [name, bytes]) => zip.file(name, bytes), new JSZip())
    .generateAsync({ type: 'nodebuffer', compression });

const expectImported = async () =>
  expect(await next.contents()).toEqual({
    ...(await phone.contents()),
    sealDays: []
  });

test('unzip accepts an export: a manifest without content, and one stored capsule', async () => {
  await sealCapsule(phone.journal, {}, [phone.pick()]);
  const zip = await phone.export(id);
  expect(`${await unzip(zip, '-t')}`).toContain('No errors detected');
  expect(`${await unzip(zip, '-v')}`).toMatch(/Stored .* payload\.amberpost/);
  expect(JSON.parse(await unzip(zip, '-p', 'manifest.json'))).toEqual({
    app: 'Amberpost',
    formatVersion: 1,
    title: 'To me, later',
    category: 'personal',
    createdAt: '2030-03-14T10:00:00.000Z',
    unlockAt: '2030-03-21T10:00:00.000Z',
    exportedAt: '2030-03-14T10:00:00.000Z',
    mimeTypes: ['image/jpeg', 'video/mp4']
  });
  expect(zip.includes('lake')).toBe(false);
  expect(readFrames(await unzip(zip, '-p', 'payload.amberpost'))).toMatchObject(
    [
      { kind: 'export' },
      { id, body: 'Remember the lake.' },
      { kind: 'photo' },
      { kind: 'video' }
    ]
  );
});

test('export and import are free, and leave the capsule sealed', async () => {
  const before = phone.disk();
  await next.restore(await phone.export(id), 'merge');
  expect(phone.disk()).toEqual(before);
  await expectImported();
  await expect(openCapsule(next.journal, id)).rejects.toThrow('stillLocked');
});

test('an export never replaces all', async () => {
  await expect(next.restore(await phone.export(id), 'replace')).rejects.toThrow(
    'archiveForeign'
  );
});

test('import stops at the free limit, unless the capsule is already here', async () => {
  const zip = await phone.export(id);
  const ids = [];
  while (ids.length < 20) ids.push(await sealCapsule(next.journal));
  const before = next.disk();
  await expect(next.restore(zip, 'merge')).rejects.toThrow('limitReached');
  expect(next.disk()).toEqual(before);

  await deleteCapsule(next.journal, ids[0]);
  await next.restore(zip, 'merge');
  await openCapsule(next.journal, id, { early: true });
  const opened = next.disk();
  await next.restore(zip, 'merge');
  expect(next.disk()).toEqual(opened);
});

test('a ZIP that was packed again says to pick the payload, which imports', async () => {
  const payload = await unzip(
    await phone.export(id),
    '-p',
    'payload.amberpost'
  );
  for (const zip of [
    await pack({ 'Letter/payload.amberpost': payload }, 'DEFLATE'),
    await pack(
      { 'a/payload.amberpost': payload, 'b/payload.amberpost': payload },
      'STORE'
    )
  ]) {
    await expect(next.restore(zip, 'merge')).rejects.toThrow('archiveRepacked');
  }
  await next.restore(payload, 'merge');
  await expectImported();
});

test('only the payload is trusted, not the manifest or a path', async () => {
  const payload = await unzip(
    await phone.export(id),
    '-p',
    'payload.amberpost'
  );
  const zip = await pack(
    {
      'manifest.json': '{"title":"Forged"}',
      '../../payload.amberpost': payload
    },
    'STORE'
  );
  await next.restore(zip, 'merge');
  await expectImported();
  const { attachments: imported } = await next.contents();
  for (const name of ['payload', id, ...imported.map(each => each.id)]) {
    expect(next.filesIn().join()).not.toContain(name);
  }
});

test('ciphertext that holds ZIP signatures imports whole', async () => {
  const signatures = Buffer.from(
    'PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06'.repeat(8)
  );
  const iv = randomBytes(12);
  const payloadWith = media =>
    encryptFile(
      plaintextOf(
        summarized([frame.capsule(), frame.attachment({ media })], {
          kind: 'export'
        })
      ),
      iv
    );
  // Under one key and IV, encrypting the ciphertext gives the plaintext back.
  const media = payloadWith(signatures).subarray(-16 - signatures.length, -16);
  const payload = payloadWith(media);
  expect(payload.includes(signatures)).toBe(true);

  const zip = await collect(output =>
    writeZip(
      output,
      { manifest: {}, date: new Date() },
      async () => {},
      sink => sink.write(payload)
    )
  );
  expect(`${await unzip(zip, '-t')}`).toContain('No errors detected');
  await next.restore(zip, 'merge');
  expect((await next.contents()).attachments[0].media).toBe(digest(media));
});

test.each([
  ['../..\\a:b*c?"<d>|', 'abcd.zip'],
  ['CON', 'Amberpost.zip'],
  ['...', 'Amberpost.zip'],
  ['Día 100% #1', 'Día-100-1.zip'],
  ['🎈'.repeat(80), `${'🎈'.repeat(56)}.zip`]
])('the title %s gives a name valid everywhere', async (title, name) => {
  const titled = await sealCapsule(phone.journal, { title });
  const { file } = await exportCapsule(phone.journal, titled, PASSPHRASE);
  expect(basename(file.uri)).toBe(name);
});

test('a capsule past 4 GiB is refused before any work', async () => {
  await requireExportable(phone.journal, id);
  await phone.journal.write('records', db =>
    db.update(attachments).set({ bytes: 2 ** 31 - 30_000 })
  );
  const derive = jest.spyOn(phone.services.ciphers, 'deriveKey');
  await expect(requireExportable(phone.journal, id)).rejects.toThrow(
    'exportTooLarge'
  );
  await expect(phone.export(id)).rejects.toThrow('exportTooLarge');
  expect(derive).not.toHaveBeenCalled();
});

test('Cancel, a full disk and a deleted capsule leave no file', async () => {
  await expect(phone.export(id, cancelAt(0.4))).rejects.toThrow('cancelled');
  const onProgress = () => phone.handset.set({ freeBytes: 1000 });
  await expect(phone.export(id, { onProgress })).rejects.toThrow('noSpace');
  await deleteCapsule(phone.journal, id);
  await expect(phone.export(id)).rejects.toThrow('notFound');
  expect(phone.filesIn('cache')).toEqual([]);
});

test('a damaged attachment is named, and the rest can still be exported', async () => {
  const [photo, video] = (await phone.contents()).attachments;
  await phone.damageFile('attachments', video.id, path =>
    fs.truncateSync(path, 1_200_000)
  );
  const { damage } = await exportCapsule(phone.journal, id, PASSPHRASE);
  expect(damage).toMatchObject([{ title: 'To me, later', part: 'video' }]);
  await next.restore(await phone.export(id, { leaveOut: damage }), 'merge');
  expect((await next.contents()).attachments).toEqual([photo]);
});
