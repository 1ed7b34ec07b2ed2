import fc from 'fast-check';
import { CATEGORIES } from '~/app/lib/capsules/categories';
import { OUTCOMES, PREDICTION_CATEGORIES } from '~/app/lib/predictions/kinds';
import { PROJECT_TYPES } from '~/app/lib/traveler/kinds';
import { openPhone } from '../support/archives';
import { fileOf, frame, idOf, readFrames } from '../support/referenceFormat';

const time = fc
  .date({ min: new Date(0), max: new Date('9999-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const day = time.map(text => text.slice(0, 10));
const text = maxLength => fc.string({ unit: 'binary', maxLength });
const words = text(30).map(inner => `a${inner.replace(/\s/g, ' ')}z`);
const media = fc
  .uint8Array({ minLength: 1, maxLength: 300 })
  .map(bytes => Buffer.from(bytes));
const share = fc.integer({ min: 1, max: 4000 }).map(value => value / 1000);

/** Few ids, so that two journals often hold the same record. */
const some = fields =>
  fc.uniqueArray(fc.record({ number: fc.nat(4), ...fields }), {
    selector: ({ number }) => number,
    maxLength: 4
  });

const capsules = some({
  title: words,
  body: text(300),
  category: fc.constantFrom(...CATEGORIES),
  templateId: fc.constantFrom(null, 'futureLetter', 'fromALaterRelease'),
  createdAt: time,
  unlockAt: time,
  opened: fc.option(fc.record({ openedAt: time, openedEarly: fc.boolean() }), {
    freq: 2
  }),
  files: some({
    media,
    kind: fc.constantFrom('photo', 'video', 'audio'),
    durationSec: fc.option(fc.nat(600))
  })
}).map(list =>
  list.flatMap(({ number, opened, files, ...fields }) => [
    frame.capsule({ id: idOf(number), ...fields, ...opened }),
    ...files.map(({ number: child, ...file }) =>
      frame.attachment({
        id: idOf(`${number}${child}`),
        capsuleId: idOf(number),
        ...file
      })
    )
  ])
);

const photo = fc.record({
  media,
  addedAt: time,
  adjustment: fc.option(
    fc.record({ x: share, y: share.map(y => -y), scale: share, degrees: share })
  )
});

const projects = some({
  title: words,
  type: fc.constantFrom(...PROJECT_TYPES),
  targetDate: day,
  createdAt: time,
  photos: fc.array(photo, { minLength: 1, maxLength: 2 })
}).map(list =>
  list.flatMap(({ number, photos, ...fields }) => [
    frame.project({ id: idOf(number), ...fields }),
    ...photos.map((each, index) =>
      frame.projectPhoto({
        id: idOf(`${number}${index}`),
        projectId: idOf(number),
        role: ['before', 'after'][index],
        ...each
      })
    )
  ])
);

const predictions = some({
  statement: words,
  category: fc.constantFrom(...PREDICTION_CATEGORIES),
  confidence: fc.option(fc.integer({ min: 50, max: 99 })),
  createdAt: time,
  revealAt: time,
  judged: fc.option(
    fc.record({ outcome: fc.constantFrom(...OUTCOMES), judgedAt: time }),
    { freq: 2 }
  )
}).map(list =>
  list.map(({ number, judged, ...fields }) =>
    frame.prediction({ id: idOf(number), ...fields, ...judged })
  )
);

const journals = fc
  .tuple(
    capsules,
    projects,
    predictions,
    fc
      .uniqueArray(day)
      .map(days => days.map(each => frame.sealDay({ day: each }))),
    fc.boolean().map(dailyReminder => frame.settings({ dailyReminder }))
  )
  .map(parts => parts.flat());

let phone, other;
beforeAll(async () => {
  phone = await openPhone();
  other = await openPhone();
});

test('restore returns what was backed up', () =>
  fc.assert(
    fc.asyncProperty(journals, async frames => {
      await phone.restore(fileOf(frames));
      const file = await phone.backUp();
      const [, ...written] = readFrames(file);
      expect(written).toHaveLength(frames.length);
      expect(written).toEqual(expect.arrayContaining(frames));
      await other.restore(file);
      expect(await other.contents()).toEqual(await phone.contents());
    }),
    { seed: 41, numRuns: 25 }
  ));

test('a merge loses no record, and merging twice changes nothing', () =>
  fc.assert(
    fc.asyncProperty(journals, journals, async (own, incoming) => {
      await phone.restore(fileOf(own));
      await phone.restore(fileOf(incoming), 'merge');
      const contents = await phone.contents();
      for (const { frame: kind, id, openedAt, outcome } of [
        ...own,
        ...incoming
      ]) {
        if (!id) continue;
        const kept = contents[`${kind}s`].find(row => row.id === id);
        expect(kept).toBeDefined();
        if (openedAt) expect(kept.openedAt).not.toBeNull();
        if (outcome) expect(kept.outcome).not.toBeNull();
      }

      const once = phone.disk();
      await phone.restore(fileOf(incoming), 'merge');
      await phone.restore(fileOf(own), 'merge');
      expect(phone.disk()).toEqual(once);
    }),
    { seed: 42, numRuns: 40 }
  ));

test.each([49, 50, 51, 100])(
  '%i records of each kind cross page ends whole',
  async length => {
    const frames = Array.from({ length }, (_, index) => {
      const id = idOf(index);
      return [
        frame.capsule({ id }),
        frame.attachment({ id, capsuleId: idOf(0) }),
        frame.project({ id }),
        frame.projectPhoto({ id, projectId: id }),
        frame.prediction({ id })
      ];
    }).flat();
    await phone.restore(fileOf(frames));
    const written = readFrames(await phone.backUp());
    for (const kind of new Set(frames.map(each => each.frame))) {
      const ofKind = each => each.frame === kind;
      expect(written.filter(ofKind)).toEqual(frames.filter(ofKind));
    }
  }
);
