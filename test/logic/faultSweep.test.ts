// Fails every call of every write in turn, once by throwing and once by dying,
// and then launches again. The phone must hold the old data or the new, whole.
import fs from 'node:fs';
import { basename, relative } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { loadDraft } from '~/app/lib/drafts/draft';
import { launch } from '~/app/lib/journal/launch';
import { readSettings } from '~/app/lib/settings/settings';
import { contentsOf, digest } from '../support/archives';
import {
  createQuickPhone,
  reschedule,
  runProcess,
  snapshot
} from '../support/faults';
import { furnish, MARKER, RECOVERIES, WRITES } from '../support/writes';

let points = 0;
afterAll(() => process.stdout.write(`Fault sweep: tried ${points} points\n`));

/** Launches, and gives all that the owner or a thief could then find. */
async function observe(phone, lostKeys = null) {
  const { handset, root, services } = phone;
  const { status, journal, sweep } = await launch(services);
  await sweep?.();
  const seen = {
    status,
    files: phone
      .filesIn()
      .map(path => relative(root, path))
      .filter(path => !path.includes('SQLite'))
      .sort(),
    plain: phone
      .filesIn()
      .filter(path => fs.readFileSync(path).includes(MARKER))
  };
  if (status === 'keyLost' && lostKeys) {
    const { keys } = handset.get();
    handset.set({ keys: { ...keys, ...lostKeys } });
    return { ...seen, withItsKey: await observe(phone) };
  }
  if (status !== 'ready') {
    const kept = phone
      .filesIn()
      .filter(path => !basename(path).startsWith('journal-2'));
    return {
      ...seen,
      bytes: kept.map(path => digest(fs.readFileSync(path))).sort()
    };
  }

  await reschedule(journal);
  const contents = await contentsOf(journal);
  const media = [...contents.attachments, ...contents.projectPhotos];
  const all = {
    ...seen,
    ...contents,
    strays: fs.readdirSync(journal.mediaFolder).length - media.length,
    broken: media.filter(row => row.media === null),
    draft: (await loadDraft(journal))?.fields,
    settings: await journal.read(readSettings),
    alerts: handset
      .get()
      .pendingAlerts.map(({ id, fireAt }) => `${id} ${fireAt}`)
      .sort()
  };
  await journal.close();
  return all;
}

async function sweep(phone, work, { changes = true, lostKeys = null } = {}) {
  const reset = snapshot(phone);
  const before = await observe(phone, lostKeys);
  reset();
  const { calls } = await runProcess(phone, work);
  const after = await observe(phone, lostKeys);
  expect(after).toMatchObject({
    status: 'ready',
    plain: [],
    strays: 0,
    broken: []
  });
  expect(phone.filesIn('cache')).toEqual([]);
  expect(isDeepStrictEqual(before, after)).toBe(!changes);
  expect(calls.length).toBeGreaterThan(2);

  for (const [at, call] of calls.entries()) {
    for (const how of ['throw', 'die']) {
      reset();
      const { ending } = await runProcess(phone, work, { at, how });
      const found = await observe(phone, lostKeys);
      // What the owner was told must be true. Death tells them nothing.
      const isNew =
        ending === 'died'
          ? isDeepStrictEqual(found, after)
          : ending === 'finished';
      expect(ending === 'died').toBe(how === 'die');
      const point = `${how} at call ${at}, ${call}: ${ending}`;
      expect({ [point]: found }).toEqual({ [point]: isNew ? after : before });
      points++;
    }
  }
}

const launchAndSweep = async (services, arm) => {
  arm();
  const { journal, sweep } = await launch(services);
  await sweep();
  await reschedule(journal);
};

test('first launch', () =>
  sweep(createQuickPhone(), launchAndSweep, { changes: false }));

describe('on a phone in use', () => {
  const phone = createQuickPhone();
  let things;
  let reset;
  beforeAll(async () => {
    things = await furnish(phone);
    reset = snapshot(phone);
  });
  beforeEach(() => reset());

  test('launch after a crash', () => {
    phone.pick('video', Buffer.from(MARKER));
    fs.writeFileSync(`${phone.root}/documents/media/1/half-written`, 'x');
    return sweep(phone, launchAndSweep, { changes: false });
  });

  test('launch that migrates a version 1 database', async () => {
    const connection = await phone.services.sql.open('journal-1.db');
    await connection.query('DROP TABLE projectAlerts');
    await connection.query('PRAGMA user_version = 1');
    await connection.close();
    await sweep(phone, launchAndSweep, { changes: false });
  });

  test.each(Object.keys(WRITES))('%s', name =>
    sweep(
      phone,
      async (services, arm) => {
        const { journal } = await launch(services);
        arm();
        await WRITES[name](journal, things);
        await reschedule(journal).catch(() => {});
      },
      { changes: !['export', 'view an attachment'].includes(name) }
    )
  );

  describe.each(Object.keys(RECOVERIES))('%s', name => {
    const work = async (services, arm) => {
      const { recover } = await launch(services);
      arm();
      await recover(journal => RECOVERIES[name](journal, things));
    };

    test('after a lost key', () => {
      const lostKeys = phone.handset.get().keys;
      phone.handset.set({ keys: {} });
      return sweep(phone, work, { lostKeys });
    });

    test('after an unreadable database', () => {
      fs.writeFileSync(
        `${phone.root}/documents/SQLite/journal-1.db`,
        Buffer.alloc(4096, 7)
      );
      return sweep(phone, work);
    });
  });
});
