import { listUnopened, openCapsule } from '~/app/lib/capsules/capsules';
import { CATEGORIES } from '~/app/lib/capsules/categories';
import { capsuleState } from '~/app/lib/capsules/rules';
import { countRecords } from '~/app/lib/journal/contents';
import { capsules, sealDays } from '~/app/lib/storage/schema';
import { dayOf } from '~/app/lib/time/days';
import { composeCapsules } from '../../dev/samples/composed';
import { addSamples } from '../../dev/samples/samples';
import { SAMPLE_SIZES } from '../../dev/samples/sizes';
import { createPhone, START } from '../support/phone';

const compose = plan => [...composeCapsules(plan, START)];

test('a seed decides the sample capsules', () => {
  const first = compose({ count: 20, seed: 3 });
  expect(compose({ count: 20, seed: 3 })).toEqual(first);
  expect(compose({ count: 20, seed: 4 })).not.toEqual(first);
});

test('sample capsules are as planned, and each could have happened', () => {
  const all = compose({ count: 2000, opened: 700, letterLength: 900 });
  const inState = state =>
    all.filter(one => capsuleState(one, START) === state).length;
  expect(['opened', 'ready', 'locked'].map(inState)).toEqual([700, 13, 1287]);
  expect(new Set(all.map(one => one.category))).toEqual(new Set(CATEGORIES));

  const isPossible = ({ createdAt, unlockAt, openedAt, openedEarly }) =>
    createdAt < Math.min(unlockAt, START) &&
    (openedAt === null ||
      (createdAt <= openedAt &&
        openedAt <= START &&
        openedEarly === openedAt < unlockAt));
  const isWritten = ({ title, body }) =>
    body.length >= 900 && !/[{}]|undefined/.test(title + body);
  expect(all.filter(one => !isPossible(one) || !isWritten(one))).toEqual([]);
});

test.each([
  ['month', { capsules: 13, predictions: 2 }],
  ['fiveYears', { capsules: 177, predictions: 10 }]
])('the app can read the samples of size %s', async (size, counts) => {
  const journal = await createPhone().open();
  await addSamples(journal, SAMPLE_SIZES[size]);
  expect(await journal.read(countRecords)).toMatchObject(counts);

  const [ready] = await listUnopened(journal, { offset: 0, limit: 1 });
  expect(await openCapsule(journal, ready.id)).toMatch(/^Dear /);

  const rows = await journal.read(db => db.select().from(capsules));
  const days = await journal.read(db => db.select().from(sealDays));
  expect(new Set(days.map(({ day }) => day))).toEqual(
    new Set(rows.map(({ createdAt }) => dayOf(createdAt)))
  );
});
