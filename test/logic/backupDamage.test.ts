import fs from 'node:fs';
import { createBackup } from '~/app/lib/backup/backup';
import { listProjects, setProjectPhoto } from '~/app/lib/traveler/projects';
import { openPhone } from '../support/archives';
import { plainBytes } from '../support/phone';
import {
  fileOf,
  frame,
  idOf,
  oneOfEach,
  PASSPHRASE
} from '../support/referenceFormat';

const sound = fileOf([
  ...oneOfEach(),
  frame.attachment({ id: idOf(6), kind: 'audio' }),
  frame.projectPhoto({ id: idOf(7), role: 'after' }),
  frame.capsule({ id: idOf(8), title: 'Hill' })
]);
let phone, journal, whole, damage;
beforeEach(async () => {
  phone = await openPhone();
  ({ journal } = phone);
  await phone.restore(sound);
  whole = await phone.contents();
  await phone.damageText('capsules', idOf(1), 'body');
  await phone.damageText('capsules', idOf(8), 'title');
  await phone.damageText('predictions', idOf(5), 'statement');
  await phone.damageFile('attachments', idOf(2));
  await phone.damageFile('projectPhotos', idOf(4), fs.rmSync);
  ({ damage } = await createBackup(journal, PASSPHRASE));
});

test('all damage is named at once, and no file is left', () => {
  expect(damage).toMatchObject([
    { kind: 'capsule', id: idOf(1), title: 'Lake', part: 'body' },
    { kind: 'capsule', id: idOf(8), title: null, part: 'title' },
    { kind: 'prediction', id: idOf(5), title: null, part: 'statement' },
    { kind: 'capsule', id: idOf(1), title: 'Lake', part: 'photo' },
    { kind: 'project', id: idOf(3), title: 'Kitchen', part: 'before' }
  ]);
  expect(phone.filesIn('cache')).toEqual([]);
});

test('only what the owner agreed to is left out', async () => {
  await phone.damageFile('attachments', idOf(6));
  const again = await createBackup(journal, PASSPHRASE, { leaveOut: damage });
  expect(again.damage).toMatchObject([{ id: idOf(1), part: 'audio' }]);
});

test('a backup without the damage keeps all that is sound', async () => {
  const next = await openPhone();
  await next.restore(await phone.backUp({ leaveOut: damage }));
  const salvaged = {
    ...whole,
    capsules: [
      { ...whole.capsules[0], body: null },
      { ...whole.capsules[1], title: null }
    ],
    attachments: [whole.attachments[1]],
    projectPhotos: [whole.projectPhotos[0]],
    predictions: [{ ...whole.predictions[0], statement: null }]
  };
  expect(await next.contents()).toEqual(salvaged);

  // The same loss is not asked about twice.
  await next.restore(await next.backUp());
  expect(await next.contents()).toEqual(salvaged);
});

test('a project that lost its before photo is listed, and takes a new one', async () => {
  await phone.restore(await phone.backUp({ leaveOut: damage }));
  const [project] = await listProjects(journal);
  expect(project).toMatchObject({ title: 'Kitchen', after: { id: idOf(7) } });
  await expect(plainBytes(journal, project.before)).rejects.toThrow('damaged');

  await setProjectPhoto(journal, project.id, 'before', phone.pick());
  const [mended] = await listProjects(journal);
  expect(await plainBytes(journal, mended.before)).toHaveLength(2000);
});

test('a sound copy beats a stand-in, whichever comes first', async () => {
  const partial = await phone.backUp({ leaveOut: damage });
  for (const [first, second] of [
    [partial, sound],
    [sound, partial]
  ]) {
    const next = await openPhone();
    await next.restore(first);
    await next.restore(second, 'merge');
    const merged = await next.contents();
    // An attachment that arrives by merging goes after the phone's own.
    if (first === partial) merged.attachments.reverse();
    expect(merged).toEqual(whole);
  }
});

test('merging a sound backup repairs the damage in place', async () => {
  await phone.restore(sound, 'merge');
  expect(await phone.contents()).toEqual(whole);
  expect(phone.filesIn('documents/media')).toHaveLength(4);
});
