import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { findCapsule } from '~/app/lib/capsules/capsules';
import { countRecords, startOver } from '~/app/lib/journal/contents';
import { launch } from '~/app/lib/journal/launch';
import { readSettings, updateSettings } from '~/app/lib/settings/settings';
import { openPhone } from '../support/archives';
import { createPhone, sealCapsule } from '../support/phone';

const PAGE_BYTES = 4096;

/** A closed phone with one capsule and its photo, after `statement` if given. */
async function usedPhone(statement = 'SELECT 1') {
  const phone = await openPhone();
  const id = await sealCapsule(phone.journal, {}, [phone.pick()]);
  await updateSettings(phone.journal, { biometricLock: true });
  const pages = Object.fromEntries(
    await phone.journal.read(db =>
      db.values(sql`SELECT name, rootpage FROM sqlite_schema`)
    )
  );
  await phone.journal.read(db => db.run(sql.raw(statement)));
  await phone.journal.close();
  const database = `${phone.root}/documents/SQLite/journal-1.db`;
  const harmPage = (name, harm) => {
    const bytes = fs.readFileSync(database);
    harm(
      bytes.subarray((pages[name] - 1) * PAGE_BYTES, pages[name] * PAGE_BYTES)
    );
    fs.writeFileSync(database, bytes);
  };
  return {
    ...phone,
    id,
    database,
    harmPage,
    launch: () => launch(phone.services)
  };
}

async function expectUntouched(phone, status) {
  const before = phone.disk();
  const { keys } = phone.handset.get();
  expect((await phone.launch()).status).toBe(status);
  expect(phone.disk()).toEqual(expect.arrayContaining(before));
  expect(phone.handset.get().keys).toEqual(keys);
}

describe('the key', () => {
  test('a keystore that throws changes nothing, and a retry opens', async () => {
    const phone = await usedPhone();
    phone.handset.set({ keystore: 'busy' });
    await expectUntouched(phone, 'keystoreBusy');
    phone.handset.set({ keystore: 'working' });
    expect(await findCapsule(await phone.open(), phone.id)).toMatchObject({
      title: 'To me, later'
    });
  });

  test.each([
    ['missing', undefined],
    ['wrong', Array(32).fill(1)],
    ['cut short', [1, 2, 3]]
  ])(
    'one that is %s is lost, and is never replaced unasked',
    async (_, key) => {
      const phone = await usedPhone();
      const [id] = Object.keys(phone.handset.get().keys);
      phone.handset.set({ keys: { [id]: key } });
      await expectUntouched(phone, 'keyLost');
    }
  );

  test('one that the keystore dropped is never used', async () => {
    const phone = createPhone({ keystore: 'dropsWrites' });
    await expect(launch(phone.services)).rejects.toThrow('unexpected');
    phone.handset.set({ keystore: 'working' });
    await phone.open();
  });

  test('one that outlived an uninstall is a fresh install', async () => {
    const phone = await usedPhone();
    fs.rmSync(`${phone.root}/documents`, { recursive: true });
    await phone.open();
    expect(Object.keys(phone.handset.get().keys)).toHaveLength(2);
  });

  test('Start over keeps premium and the lock, and nothing sealed', async () => {
    const phone = await usedPhone();
    phone.handset.set({ keys: {} });
    await (await phone.launch()).recover(startOver);
    expect(phone.filesIn('documents/media')).toEqual([]);
    const journal = await phone.open();
    expect(await journal.read(countRecords)).toMatchObject({ capsules: 0 });
    expect(await journal.read(readSettings)).toMatchObject({
      premium: true,
      biometricLock: true
    });
  });
});

describe('the database', () => {
  test('one from a newer app is left alone', async () => {
    await expectUntouched(await usedPhone('PRAGMA user_version = 99'), 'newer');
  });

  test.each([
    ['garbage', path => fs.writeFileSync(path, Buffer.alloc(9000, 1))],
    ['cut short', path => fs.truncateSync(path, 5000)],
    ['empty', path => fs.truncateSync(path)],
    ['missing', path => fs.rmSync(path)]
  ])(
    'one that is %s is unreadable, and outlasts Start over',
    async (_, harm) => {
      const phone = await usedPhone();
      harm(phone.database);
      const before = phone.disk();
      await expectUntouched(phone, 'unreadable');
      await (await phone.launch()).recover(startOver);
      await sealCapsule(await phone.open(), {}, [phone.pick()]);
      expect(phone.disk()).toEqual(expect.arrayContaining(before));
    }
  );

  test.each(['masterKey', 'settings'])(
    'one without its %s row is unreadable',
    async table => {
      await expectUntouched(
        await usedPhone(`DELETE FROM ${table}`),
        'unreadable'
      );
    }
  );

  test('abandoned recoveries never pass for a fresh install', async () => {
    const phone = await usedPhone();
    for (const shelf of [2, 3])
      fs.mkdirSync(`${phone.root}/documents/media/${shelf}`);
    expect(await findCapsule(await phone.open(), phone.id)).not.toBeNull();
  });

  test('damage that is met after launch offers a recovery', async () => {
    const phone = await usedPhone();
    phone.harmPage('capsules', page => page.fill(0xff));
    const { journal, whenCorrupt } = await phone.launch();
    await expect(findCapsule(journal, phone.id)).rejects.toBeDefined();
    await (
      await whenCorrupt
    )(startOver);
    const recovered = await phone.open();
    expect(await findCapsule(recovered, phone.id)).toBeNull();
    expect(await recovered.read(readSettings)).toMatchObject({
      premium: true,
      biometricLock: true
    });
  });

  test('an index that has lost a row costs no file', async () => {
    const phone = await usedPhone();
    // The page's count of entries.
    phone.harmPage('sqlite_autoindex_attachments_2', page =>
      page.writeUInt16BE(0, 3)
    );
    await phone.open();
    expect(phone.filesIn('documents/media')).toHaveLength(1);
  });
});

test('plain files go at launch even when the journal stays shut', async () => {
  const phone = await usedPhone();
  phone.pick();
  fs.mkdirSync(`${phone.root}/cache/scratch/a`, { recursive: true });
  fs.writeFileSync(`${phone.root}/cache/scratch/a/photo.jpg`, 'plain');
  phone.handset.set({ keystore: 'busy' });
  await phone.launch();
  expect(phone.filesIn('cache')).toEqual([]);
});
