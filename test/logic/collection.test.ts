import {
  deleteCapsule,
  openCapsule,
  postponeCapsule
} from '~/app/lib/capsules/capsules';
import { collectionOf } from '~/app/lib/collection/collection';
import {
  createEntrySearch,
  lastUnlock,
  NO_FILTERS
} from '~/app/lib/collection/select';
import { searchWords } from '~/app/lib/search/fold';
import { updateSettings } from '~/app/lib/settings/settings';
import { capsules } from '~/app/lib/storage/schema';
import { openPhone } from '../support/archives';
import { DAY, sealCapsule, START } from '../support/phone';
import { stockCapsules, times } from '../support/stock';

const OPENED = { openedAt: START };
const READY = { unlockAt: START };

function titlesIn(
  { orders },
  query = '',
  { sort = 'oldest', now = START, ...filters } = {}
) {
  const searchEntries = createEntrySearch(
    orders,
    { filters: { ...NO_FILTERS, ...filters }, sort },
    lastUnlock(orders, now)
  );
  return searchEntries(searchWords(query)).map(entry => entry.capsule.title);
}

async function phoneWith(list) {
  const phone = await openPhone();
  const ids = await stockCapsules(phone.journal, list);
  const collection = collectionOf(phone.journal);
  const decrypt = jest.spyOn(phone.services.ciphers, 'decrypt');
  return {
    ...phone,
    ids,
    collection,
    async find(...selection) {
      await collection.includeLetters();
      return titlesIn(collection.snapshot(), ...selection);
    },
    /** The capsule fields decrypted since the last call, as `id/field`. */
    decrypted() {
      const places = decrypt.mock.calls.flatMap(
        ([{ associatedData }]) =>
          /^capsules\/(.{36}\/(?:title|body))/.exec(
            Buffer.from(associatedData).toString()
          )?.[1] ?? []
      );
      decrypt.mockClear();
      return [...new Set(places)].sort();
    }
  };
}

test('search reads titles and opened letters, and no other letter', async () => {
  const phone = await phoneWith([
    { title: 'Locked by the lake', body: 'heron' },
    { title: 'Ready', body: 'heron lake', ...READY },
    { title: 'Opened', body: 'A héron on the LAKE', ...OPENED }
  ]);
  await phone.collection.catchUp();
  expect(phone.decrypted()).toEqual(phone.ids.map(id => `${id}/title`).sort());

  expect(await phone.find('lake')).toEqual(['Locked by the lake', 'Opened']);
  expect(await phone.find('heron')).toEqual(['Opened']);
  expect(await phone.find('lake opened heron')).toEqual(['Opened']);
  expect(await phone.find('lake swan')).toEqual([]);
  expect(phone.decrypted()).toEqual([`${phone.ids[2]}/body`]);
});

test('searching writes nothing to the disk', async () => {
  const phone = await phoneWith(times(300, () => OPENED));
  const before = phone.disk();
  expect(await phone.find('lake')).toHaveLength(300);
  expect(phone.disk()).toEqual(before);
});

test('the newest page shows first, and title matches before any letter', async () => {
  const phone = await phoneWith(
    times(250, index => ({
      title: index === 0 ? 'Lake' : `No. ${index}`,
      ...OPENED
    }))
  );
  let uptime = 0;
  phone.services.clock.uptime = () => (uptime += 200);
  const seen = [];
  phone.collection.subscribe(() => {
    const snapshot = phone.collection.snapshot();
    const [newest] = titlesIn(snapshot, '', { sort: 'newest' });
    seen.push([snapshot.reading, newest, titlesIn(snapshot, 'lake').length]);
  });
  await phone.find();
  expect(seen.slice(0, 5)).toEqual([
    ['titles', undefined, 0],
    ['titles', 'No. 249', 0],
    ['titles', 'No. 249', 0],
    ['letters', 'No. 249', 1],
    ['letters', 'No. 249', 51]
  ]);
  expect(seen.at(-1)).toEqual([null, 'No. 249', 250]);
});

test('a change decrypts only the capsule that it touched', async () => {
  const phone = await phoneWith(times(300, () => OPENED));
  const { journal, find, decrypted } = phone;
  await find();
  decrypted();

  const id = await sealCapsule(journal, { title: 'New', body: 'otter' });
  expect([await find('new'), await find('otter')]).toEqual([['New'], []]);
  expect(decrypted()).toEqual([`${id}/title`]);

  await postponeCapsule(journal, id, START + 99 * DAY);
  expect((await find('', { sort: 'latest' }))[0]).toBe('New');
  await openCapsule(journal, id, { early: true });
  expect(await find('otter')).toEqual(['New']);
  const exported = await phone.export(id);
  expect(decrypted()).toEqual([`${id}/body`, `${id}/title`]);

  await deleteCapsule(journal, id);
  await updateSettings(journal, { dailyReminder: true });
  expect(await find('otter')).toEqual([]);
  expect(decrypted()).toEqual([]);

  await phone.restore(exported, 'merge');
  expect(await find('otter')).toEqual(['New']);
  expect(await find()).toHaveLength(301);
  expect(decrypted()).toEqual([`${id}/body`, `${id}/title`]);
});

test('Replace all leaves nothing stale, even under the same id', async () => {
  const phone = await phoneWith([
    { title: 'Old name', body: 'secret', ...OPENED },
    { title: 'Only here' }
  ]);
  const other = await phoneWith([
    { id: phone.ids[0], title: 'New name', body: 'secret' }
  ]);
  expect(await phone.find('secret')).toEqual(['Old name']);
  await phone.restore(await other.backUp(), 'replace');
  expect(await phone.find()).toEqual(['New name']);
  expect(await phone.find('secret')).toEqual([]);
});

test('damage hides no capsule, and a merge that mends it is seen', async () => {
  const phone = await phoneWith([
    { title: 'One', ...OPENED },
    { title: 'Two', ...OPENED }
  ]);
  const backup = await phone.backUp();
  await phone.damageText('capsules', phone.ids[0], 'title');
  await phone.damageText('capsules', phone.ids[1], 'body');
  expect(await phone.find()).toEqual([null, 'Two']);
  expect(await phone.find('lake')).toEqual([null]);
  await phone.restore(backup, 'merge');
  expect(await phone.find('lake')).toEqual(['One', 'Two']);
});

test('writes while it warms, and one that rolls back, end up right', async () => {
  const { journal, ids, find } = await phoneWith(
    times(400, index => ({
      title: `No. ${index}`,
      createdAt: START,
      ...OPENED
    }))
  );
  const warming = find();
  await deleteCapsule(journal, ids[399]);
  await deleteCapsule(journal, ids[0]);
  await stockCapsules(journal, [{ title: 'No. 0', createdAt: 0, ...OPENED }]);
  const failing = journal.write('records', async db => {
    await db.update(capsules).set({ openedAt: null });
    await db.delete(capsules);
    throw new Error('Interrupted');
  });
  await expect(failing).rejects.toThrow('Interrupted');
  await warming;
  expect(await find('lake', { sort: 'aToZ' })).toEqual(
    times(399, index => `No. ${index}`)
  );
});

test('a failed read is reported, and trying again recovers', async () => {
  const { services, collection, find } = await phoneWith([{ title: 'One' }]);
  jest.spyOn(services.ciphers, 'decodeText').mockReturnValueOnce('');
  await collection.catchUp();
  expect(collection.snapshot().failure).toBe('unexpected');
  expect(await find()).toEqual(['One']);
  expect(collection.snapshot().failure).toBeNull();
});

test('filters combine with each other and with the search', async () => {
  const { journal, pick, find } = await phoneWith([
    { title: 'Work due', category: 'work', ...READY },
    { title: 'Work read', category: 'work', ...OPENED }
  ]);
  await find();
  await sealCapsule(journal, { title: 'Trip', category: 'travel' }, [pick()]);
  await sealCapsule(journal, { title: 'Song', body: '' }, [pick('audio')]);

  expect(await find('', { states: ['ready'] })).toEqual(['Work due']);
  expect(await find('', { states: ['ready'], now: START - 1 })).toEqual([]);
  expect(
    await find('', { states: ['ready'], now: START + 7 * DAY })
  ).toHaveLength(3);
  expect(await find('', { contents: ['audio', 'video'] })).toEqual(['Song']);
  expect(await find('', { contents: ['text'], states: ['locked'] })).toEqual([
    'Trip'
  ]);
  const filters = {
    categories: ['work', 'travel'],
    states: ['opened', 'locked']
  };
  expect(await find('', filters)).toEqual(['Work read', 'Trip']);
  expect(await find('work', filters)).toEqual(['Work read']);
});

test('each sort runs both ways, across pages', async () => {
  const list = times(333, index => ({
    title: `${['zebra', 'Émile', 'apple'][index % 3]} ${(index * 7) % 333}`,
    unlockAt: START + ((index * 100) % 333)
  }));
  const { find } = await phoneWith(list);
  const titlesBy = key =>
    list.toSorted((a, b) => key(a) - key(b)).map(({ title }) => title);
  const alphabetical = ({ title }) =>
    'aÉz'.indexOf(title[0]) * 1000 + Number(title.slice(6));
  for (const [ascending, descending, expected] of [
    ['oldest', 'newest', titlesBy(() => 0)],
    ['soonest', 'latest', titlesBy(({ unlockAt }) => unlockAt)],
    ['aToZ', 'zToA', titlesBy(alphabetical)]
  ]) {
    expect(await find('', { sort: descending })).toEqual(expected.toReversed());
    expect(await find('', { sort: ascending })).toEqual(expected);
  }
});

test('includeLetters keeps the snapshot when nothing is left to read', async () => {
  const { collection } = await phoneWith([OPENED]);
  await collection.includeLetters();
  const expectedSnapshot = collection.snapshot();

  await collection.includeLetters();

  expect(collection.snapshot()).toBe(expectedSnapshot);
});
