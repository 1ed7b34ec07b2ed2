// The files in test/fixtures/v1 were written by version 1.0 and never change.
// Every release must open them.
import fs from 'node:fs';
import { join } from 'node:path';
import { loadDraft } from '~/app/lib/drafts/draft';
import { readSettings } from '~/app/lib/settings/settings';
import { contentsOf, digest, openPhone } from '../support/archives';
import { createPhone } from '../support/phone';
import { idOf, readFrames, unsealBytes } from '../support/referenceFormat';

const FOLDER = join(__dirname, '../fixtures/v1');
const sample = name => fs.readFileSync(join(FOLDER, name));
const noon = day => Date.parse(`${day}T12:00:00Z`);

const PHOTO = {
  mime: 'image/jpeg',
  bytes: 2822,
  media: '995b545d371370e002870a8bb9b064d8220360b276d4464af0960cafd9df34ca'
};
const VIDEO = {
  mime: 'video/mp4',
  bytes: 3789,
  media: '3dd520a64df4d8a0304de3e218fe08db44f221ad414a31b10dfb43fe338aa39e'
};
const VOICE = {
  mime: 'audio/mp4',
  bytes: 2589,
  media: '32bc4d1f84bf19e88bf63923b3d8ac3fb77926c040154b6fc67a4977753f16ef'
};
const SPROUT = {
  mime: 'image/png',
  bytes: 1503,
  media: 'edc30e9cb9071c9e1b85f538c41a51890ad9b7915b488be0bf2e31ff43937a24'
};
const TREE = {
  mime: 'image/png',
  bytes: 3054,
  media: '983202f1d805d0e92f1d77e2eb16766690c9c793723d1e0e32cc7f0ae78661f1'
};

const createdAt = noon('2020-01-06');
const lastDay = noon('2021-06-01');
const unopened = { openedAt: null, openedEarly: false, hasText: true };
const unjudged = { outcome: null, judgedAt: null };
const before = { role: 'before', addedAt: createdAt, adjustment: null };

const CONTENTS = {
  capsules: [
    {
      id: idOf(2),
      title: 'The summer at the lake',
      category: 'family',
      templateId: 'familyMemory',
      body: 'Dear me,\n\nThe water was cold and nobody minded. ¿Te acuerdas? 🌅',
      createdAt: noon('2020-01-05'),
      unlockAt: noon('2090-01-05'),
      ...unopened
    },
    {
      id: idOf(9),
      title: 'One year on',
      category: 'personal',
      templateId: null,
      body: 'Did you keep the <b>promise</b>?',
      createdAt,
      unlockAt: noon('2021-01-06'),
      ...unopened
    },
    {
      id: idOf(10),
      title: 'Ten kilometres',
      category: 'goals',
      templateId: 'goalCheckpoint',
      body: 'Run it without stopping.',
      createdAt,
      unlockAt: noon('2080-01-06'),
      openedAt: lastDay,
      openedEarly: true,
      hasText: true
    }
  ],
  attachments: [
    { id: idOf(3), kind: 'photo', durationSec: null, ...PHOTO },
    { id: idOf(5), kind: 'video', durationSec: 2, ...VIDEO },
    { id: idOf(7), kind: 'audio', durationSec: 1, ...VOICE }
  ].map(each => ({ ...each, capsuleId: idOf(2) })),
  projects: [
    {
      id: idOf(11),
      title: 'Lemon tree',
      type: 'plantGrowth',
      targetDate: '2021-06-01',
      createdAt
    },
    {
      id: idOf(14),
      title: 'The cabin',
      type: 'homeRenovation',
      targetDate: '2090-06-01',
      createdAt
    }
  ],
  projectPhotos: [
    {
      id: idOf(20),
      projectId: idOf(11),
      role: 'after',
      addedAt: lastDay,
      adjustment: { x: 0.05, y: -0.02, scale: 1.1, degrees: 3 },
      ...TREE
    },
    { id: idOf(12), projectId: idOf(11), ...before, ...SPROUT },
    { id: idOf(15), projectId: idOf(14), ...before, ...PHOTO }
  ],
  predictions: [
    {
      id: idOf(17),
      statement: 'I will have moved to the coast.',
      category: 'personal',
      confidence: 80,
      revealAt: noon('2021-01-06'),
      outcome: 'cameTrue',
      judgedAt: lastDay
    },
    {
      id: idOf(18),
      statement: 'Phones will last a week.',
      category: 'tech',
      confidence: null,
      revealAt: noon('2022-01-06'),
      ...unjudged
    },
    {
      id: idOf(19),
      statement: 'The lake will still freeze.',
      category: 'world',
      confidence: 55,
      revealAt: noon('2090-01-06'),
      ...unjudged
    }
  ].map(each => ({ ...each, createdAt })),
  sealDays: ['2020-01-05', '2020-01-06'],
  settings: { dailyReminder: true, reminderTime: '21:30' }
};

const { id: keyId, hex } = JSON.parse(sample('key.json'));
const key = Buffer.from(hex, 'hex');

test('the version 1 backup restores', async () => {
  const phone = await openPhone();
  await phone.restore(sample('backup.amberpost'));
  expect(await phone.contents()).toEqual(CONTENTS);
});

test('the version 1 export imports', async () => {
  const phone = await openPhone({ premium: false });
  await phone.restore(sample('export.zip'), 'merge');
  expect(await phone.contents()).toMatchObject({
    capsules: [CONTENTS.capsules[0]],
    attachments: CONTENTS.attachments
  });
});

test('the version 1 database opens, with its media, draft and settings', async () => {
  const phone = createPhone();
  fs.cpSync(join(FOLDER, 'documents'), phone.services.files.documents, {
    recursive: true
  });
  await phone.services.keystore.write(keyId, key);
  const journal = await phone.open();

  const inDraft = {
    id: idOf(23),
    capsuleId: idOf(22),
    kind: 'photo',
    durationSec: null,
    ...SPROUT
  };
  expect(await contentsOf(journal)).toEqual({
    ...CONTENTS,
    attachments: [...CONTENTS.attachments, inDraft]
  });
  expect((await loadDraft(journal)).fields).toEqual({
    templateId: null,
    title: 'Not finished',
    category: 'other',
    unlockAt: noon('2090-01-05'),
    body: 'Half a'
  });
  expect(await journal.read(readSettings)).toMatchObject({
    biometricLock: false,
    premium: true,
    purchaseToken: 'sample',
    lastBackupAt: lastDay
  });
});

test('the samples open by the documented format alone', () => {
  const [, ...frames] = readFrames(sample('backup.amberpost'));
  expect(frames[0].body).toBe(CONTENTS.capsules[0].body);
  expect(frames.flatMap(({ media }) => (media ? digest(media) : []))).toEqual(
    [PHOTO, VIDEO, VOICE, SPROUT, TREE, PHOTO].map(({ media }) => media)
  );
  const context = Buffer.from(`attachments/${idOf(3)}/file`);
  expect(
    digest(unsealBytes(key, context, sample(`documents/media/1/${idOf(4)}`)))
  ).toBe(PHOTO.media);
});
