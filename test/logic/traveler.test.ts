import fs from 'node:fs';
import { createRescheduler } from '~/app/lib/reminders/apply';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  createProject,
  deleteProject,
  findProject,
  listProjects,
  setAdjustment,
  setPhotoDate,
  setProjectPhoto,
  setTargetDate
} from '~/app/lib/traveler/projects';
import { targetAfter, timeBetween } from '~/app/lib/traveler/rules';
import { finishPicture } from '~/app/lib/traveler/sharePicture';
import {
  createPhone,
  DAY,
  photoBytes,
  plainBytes,
  START
} from '../support/phone';
import { setClock } from '../support/stock';

const FIELDS = {
  title: 'The lemon tree',
  type: 'plantGrowth',
  targetDate: '2030-06-01'
};
const NUDGED = { x: 0.1, y: -0.05, scale: 1.2, degrees: 3 };

let phone, journal;
beforeEach(async () => {
  phone = createPhone();
  journal = await phone.open();
  await updateSettings(journal, { premium: true });
});

const start = (changes = {}, photo = phone.pick()) =>
  createProject(journal, { ...FIELDS, ...changes }, photo);
const setPhoto = (id, role, bytes = photoBytes()) =>
  setProjectPhoto(journal, id, role, phone.pick('photo', bytes));
const sealedFiles = () => phone.filesIn('documents/media');

describe('starting a project', () => {
  it('stores its title and photo encrypted, and removes the plain photo', async () => {
    const bytes = photoBytes();
    const project = await findProject(
      journal,
      await start({}, phone.pick('photo', bytes))
    );

    expect(project).toMatchObject({ ...FIELDS, createdAt: START, after: null });
    expect(await plainBytes(journal, project.before)).toEqual(bytes);
    const disk = Buffer.concat(
      phone.filesIn().map(path => fs.readFileSync(path))
    );
    expect(disk.includes('lemon')).toBe(false);
    expect(disk.includes(bytes.subarray(100, 132))).toBe(false);
  });

  it.each([
    ['titleEmpty', { title: ' ' }],
    ['titleTooLong', { title: 'x'.repeat(81) }],
    ['dayInPast', { targetDate: '2030-03-12' }],
    ['dateTooFar', { targetDate: '10000-01-01' }]
  ])('refuses with %s, and keeps the picked photo', async (code, changes) => {
    const photo = phone.pick();
    await expect(start(changes, photo)).rejects.toMatchObject({ code });
    expect(fs.existsSync(photo.uri)).toBe(true);
  });

  it('needs premium, while finishing one does not', async () => {
    const id = await start();
    await updateSettings(journal, { premium: false });

    await expect(start()).rejects.toMatchObject({ code: 'premiumNeeded' });
    expect(sealedFiles()).toHaveLength(1);
    await setPhoto(id, 'after');
    expect(await listProjects(journal)).toMatchObject([
      { id, after: { role: 'after' } }
    ]);
  });
});

describe('photos', () => {
  let id;
  beforeEach(async () => {
    id = await start();
    phone.pass(10 * DAY);
    await setPhoto(id, 'after');
    await setAdjustment(journal, id, NUDGED);
    phone.pass(10 * DAY);
  });

  it('keep an adjustment beside the untouched original', async () => {
    const { after } = await findProject(journal, id);
    expect(after.adjustment).toEqual(NUDGED);
    await expect(
      setAdjustment(journal, id, { ...NUDGED, x: NaN })
    ).rejects.toThrow();
    await setAdjustment(journal, id, null);
    expect((await findProject(journal, id)).after).toEqual({
      ...after,
      adjustment: null
    });
  });

  it.each([
    ['before', START],
    ['after', START + 20 * DAY]
  ])(
    'replace the %s photo, its file and the adjustment',
    async (role, addedAt) => {
      const old = (await findProject(journal, id))[role];
      const bytes = photoBytes();
      await setPhoto(id, role, bytes);

      const project = await findProject(journal, id);
      expect(project[role].id).not.toBe(old.id);
      expect(project[role].addedAt).toBe(addedAt);
      expect(await plainBytes(journal, project[role])).toEqual(bytes);
      expect(project.after.adjustment).toBeNull();
      expect(sealedFiles()).toHaveLength(2);
    }
  );

  it.each(['photo', 'video'])('stay when a "%s" is no picture', async kind => {
    const project = await findProject(journal, id);
    await expect(
      setProjectPhoto(
        journal,
        id,
        'after',
        phone.pick(kind, Buffer.from('%PDF-1.7'))
      )
    ).rejects.toMatchObject({ code: 'notAPicture' });
    expect(await findProject(journal, id)).toEqual(project);
  });

  it('can be dated back, but not ahead or out of order', async () => {
    for (const [role, days, code] of [
      ['after', 21, 'dayInFuture'],
      ['before', 3_000_000, 'dayInFuture'],
      ['after', -1, 'daysOutOfOrder'],
      ['before', 11, 'daysOutOfOrder']
    ]) {
      await expect(
        setPhotoDate(journal, id, role, START + days * DAY)
      ).rejects.toMatchObject({ code });
    }
    await setPhotoDate(journal, id, 'before', START - 400 * DAY);
    expect(await findProject(journal, id)).toMatchObject({
      before: { addedAt: START - 400 * DAY },
      after: { addedAt: START + 10 * DAY }
    });
  });

  it('go with their project, and none arrives after it', async () => {
    await deleteProject(journal, id);
    await expect(setPhoto(id, 'after')).rejects.toMatchObject({
      code: 'notFound'
    });
    expect(await findProject(journal, id)).toBeNull();
    expect(sealedFiles()).toEqual([]);
  });
});

it('lists projects in progress by date, then the newest complete ones', async () => {
  const older = await start({ targetDate: '2030-04-01' });
  const later = await start({ targetDate: '2031-01-01' });
  const newer = await start({ targetDate: '2030-05-01' });
  const sooner = await start();
  await setPhoto(older, 'after');
  phone.pass(DAY);
  await setPhoto(newer, 'after');

  expect((await listProjects(journal)).map(({ id }) => id)).toEqual([
    sooner,
    later,
    newer,
    older
  ]);
});

it('reminds at 09:00 on the target date, until the project is complete', async () => {
  await phone.services.notifier.requestPermission();
  const reschedule = createRescheduler(journal, { project: 'Photo time' });
  const pending = async () => {
    await reschedule();
    return phone.handset.get().pendingAlerts;
  };
  const id = await start();
  const alertAt = time => ({
    id: `project:${id}`,
    fireAt: new Date(time).getTime(),
    text: 'Photo time'
  });

  expect(await pending()).toEqual([alertAt('2030-06-01T09:00')]);
  await setTargetDate(journal, id, '2030-12-24');
  expect(await pending()).toEqual([alertAt('2030-12-24T09:00')]);
  await setPhoto(id, 'after');
  expect(await pending()).toEqual([]);
});

it('drops the old reminder when the date moves to an hour already past', async () => {
  await phone.services.notifier.requestPermission();
  const reschedule = createRescheduler(journal, { project: 'Photo time' });
  const id = await start();
  await reschedule();
  setClock(phone, '2030-03-20T15:00');
  await setTargetDate(journal, id, '2030-03-20');
  await reschedule('changes');
  expect(phone.handset.get().pendingAlerts).toEqual([]);
});

it.each([
  ['2030-03-14T00:01', '2030-03-14T23:59', ''],
  ['2030-03-14T23:59', '2030-03-15T00:01', '1 days'],
  ['2030-01-31T18:00', '2030-02-28T08:00', '1 months'],
  ['2030-01-30T10:00', '2030-02-27T10:00', '28 days'],
  ['2030-02-28T10:00', '2030-03-27T10:00', '27 days'],
  ['2032-01-30T10:00', '2032-02-28T10:00', '29 days'],
  ['2029-11-30T10:00', '2030-02-28T10:00', '3 months'],
  ['2030-01-31T10:00', '2030-04-30T10:00', '3 months'],
  ['2030-02-10T10:00', '2030-05-22T09:00', '3 months,12 days'],
  ['2028-02-29T10:00', '2029-02-28T10:00', '1 years'],
  ['2028-02-29T10:00', '2030-05-20T10:00', '2 years,2 months']
])('counts from %s to %s as "%s"', (from, to, expected) => {
  const parts = timeBetween(Date.parse(from), Date.parse(to));
  expect(parts.map(({ count, unit }) => `${count} ${unit}`).join()).toBe(
    expected
  );
});

it('clamps a target date to the end of the month', () => {
  expect(targetAfter('2030-08-31', 'sixMonths')).toBe('2031-02-28');
});

describe('the shared picture', () => {
  const segment = (marker, text) =>
    Buffer.concat([
      Buffer.of(0xff, marker, 0, text.length + 2),
      Buffer.from(text)
    ]);
  const jpeg = (...metadata) =>
    Buffer.concat([
      Buffer.of(0xff, 0xd8),
      segment(0xe0, 'JFIF'),
      ...metadata,
      segment(0xe2, 'ICC_PROFILE'),
      segment(0xda, 'scan'),
      Buffer.of(1, 0xff, 0xe1, 0, 2, 0xff, 0xd9)
    ]);
  const finish = bytes =>
    finishPicture(
      phone.services,
      phone.pick('photo', bytes).uri,
      '../Lemon tree'
    );

  it('loses its metadata and nothing else', async () => {
    const { uri } = await finish(
      jpeg(
        segment(0xe1, 'Exif'),
        segment(0xed, 'Photoshop'),
        segment(0xfe, 'Note')
      )
    );
    expect(fs.readFileSync(uri)).toEqual(jpeg());
    expect(phone.filesIn('cache')).toEqual([
      expect.stringMatching(/\/Lemon-tree\.jpg$/)
    ]);
  });

  it('leaves no file when the capture is cut short', async () => {
    await expect(finish(jpeg().subarray(0, 15))).rejects.toThrow();
    expect(phone.filesIn('cache')).toEqual([]);
  });
});
