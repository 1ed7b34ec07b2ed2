import fc from 'fast-check';
import {
  deleteCapsule,
  listUnopened,
  openCapsule,
  postponeCapsule
} from '~/app/lib/capsules/capsules';
import { capsuleState } from '~/app/lib/capsules/rules';
import {
  createPrediction,
  judgePrediction
} from '~/app/lib/predictions/predictions';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  minutesLeft,
  toCountdown,
  waitProgress
} from '~/app/lib/time/countdown';
import { readOverview } from '~/app/lib/timeline/overview';
import { createUnopenedPages } from '~/app/lib/timeline/pages';
import { arrange, bucketsAt, lastMove } from '~/app/lib/timeline/sections';
import { createProject, setProjectPhoto } from '~/app/lib/traveler/projects';
import { awkwardMoments, daysAfter, wallDay, zones } from '../support/calendar';
import { createPhone, DAY, MINUTE, START } from '../support/phone';
import { stockCapsules, times } from '../support/stock';

const SEEDED = { seed: 20280229, numRuns: 500 };

afterEach(() => setTimeZone('UTC'));

/** Whole quarter hours, so that many land on a midnight or a millisecond off. */
const spans = (fromDays, toDays) =>
  fc
    .tuple(
      fc.integer({ min: fromDays * 96, max: toDays * 96 }),
      fc.constantFrom(-1, 0, 1)
    )
    .map(([quarters, ms]) => quarters * 15 * MINUTE + ms);

function modelBucket(unlockAt, now, zone) {
  const [day, today] = [wallDay(unlockAt, zone), wallDay(now, zone)];
  if (unlockAt <= now) return 'missed';
  if (day === today) return 'today';
  return day <= daysAfter(today, 7) ? 'thisWeek' : 'later';
}

function modelTimeline(rows, now, zone, othersReady) {
  const section = name => {
    const inside = rows.filter(
      row => modelBucket(row.unlockAt, now, zone) === name
    );
    return inside.length > 0 ? [name, ...inside] : [];
  };
  const missed = section('missed');
  return [
    ...missed,
    ...(othersReady || missed.length > 0 ? ['ready'] : []),
    ...['today', 'thisWeek', 'later'].flatMap(section)
  ];
}

describe('sections', () => {
  test('every quarter hour of the next nine days is in the wall calendar’s bucket', () => {
    const agrees = (zone, now) => {
      setTimeZone(zone);
      const from = now - (now % (15 * MINUTE));
      const instants = times(
        9 * 96,
        index => from + index * 15 * MINUTE
      ).flatMap(at => [at - 1, at]);
      expect(instants.map(bucketsAt(now))).toEqual(
        instants.map(at => modelBucket(at, now, zone))
      );
    };
    fc.assert(fc.property(zones, awkwardMoments, agrees), {
      ...SEEDED,
      numRuns: 30,
      examples: [
        // A day that starts at 01:00, and weeks that lose and gain an hour.
        ['America/Santiago', Date.parse('2028-09-03T12:00-03:00')],
        ['America/New_York', Date.parse('2028-03-08T23:30-05:00')],
        ['Europe/Madrid', Date.parse('2028-10-25T00:30+02:00')]
      ]
    });
  });

  test('rows follow a clock that moves either way, and are arranged again only when needed', () => {
    const follows = (zone, start, waits, jumps, othersReady) => {
      setTimeZone(zone);
      const unlockTimes = waits.map(wait => start + wait).sort((a, b) => a - b);
      const rows = unlockTimes.map(unlockAt => ({ unlockAt }));
      const arrangedAt = {};
      for (const now of [0, ...jumps].map(jump => start + jump)) {
        const asOf = lastMove(unlockTimes, now);
        expect(arrange(rows, asOf, { complete: true, othersReady })).toEqual(
          modelTimeline(rows, now, zone, othersReady)
        );
        const situation = `${wallDay(now, zone)} ${unlockTimes.filter(at => at <= now).length}`;
        expect(asOf).toBe((arrangedAt[situation] ??= asOf));
      }
    };
    fc.assert(
      fc.property(
        zones,
        awkwardMoments,
        fc.array(spans(-2, 10)),
        fc.array(spans(-9, 3)),
        fc.boolean(),
        follows
      ),
      { ...SEEDED, numRuns: 200 }
    );
  });

  test('a capsule is missed from its very millisecond, and for years after', () => {
    const bucketOf = bucketsAt(START);
    expect([START + 1, START, START - 900 * DAY].map(bucketOf)).toEqual([
      'today',
      'missed',
      'missed'
    ]);
  });

  test('Ready waits for the last missed row to be read', () => {
    const rows = [{ unlockAt: START - 1 }];
    expect(
      arrange(rows, START, { complete: false, othersReady: true })
    ).toEqual(['missed', ...rows]);
  });
});

describe('countdowns', () => {
  const waits = fc.oneof(
    spans(-2, 2),
    fc.integer({ min: -DAY, max: 1830 * DAY })
  );

  test('they count real minutes, rounded up, and reach 0 only with the unlock', () => {
    const counts = (zone, now, wait) => {
      setTimeZone(zone);
      const { days, hours, minutes } = toCountdown(
        minutesLeft(now + wait, now)
      );
      const shown = ((days * 24 + hours) * 60 + minutes) * MINUTE;
      expect(hours < 24 && minutes < 60).toBe(true);
      expect(shown - Math.max(0, wait)).toBeGreaterThanOrEqual(0);
      expect(shown - Math.max(0, wait)).toBeLessThan(MINUTE);
      expect(capsuleState({ unlockAt: now + wait, openedAt: null }, now)).toBe(
        shown > 0 ? 'locked' : 'ready'
      );
    };
    fc.assert(fc.property(zones, awkwardMoments, waits, counts), SEEDED);
  });

  test('a clock moved back keeps progress in range, and relocks nothing opened', () => {
    const holds = (createdAt, wait, elapsed) => {
      const [unlockAt, now] = [createdAt + wait, createdAt + elapsed];
      expect(waitProgress(createdAt, unlockAt, now)).toBeCloseTo(
        Math.min(1, Math.max(0, elapsed / wait)),
        9
      );
      expect(capsuleState({ unlockAt, openedAt: unlockAt }, now)).toBe(
        'opened'
      );
    };
    fc.assert(
      fc.property(
        awkwardMoments,
        waits.filter(wait => wait >= MINUTE),
        waits,
        holds
      ),
      SEEDED
    );
  });
});

describe('pages', () => {
  test('after launch each title is decrypted once, in order, even where unlock times tie', async () => {
    const phone = createPhone();
    const journal = await phone.open();
    await stockCapsules(
      journal,
      times(260, index => ({
        unlockAt: START + (index % 3) * DAY,
        openedAt: index < 10 ? START : null
      }))
    );
    const decrypt = jest.spyOn(phone.services.ciphers, 'decrypt');
    const pages = createUnopenedPages(journal);

    const first = await pages.first(20);
    expect(decrypt).toHaveBeenCalledTimes(20);
    decrypt.mockClear();
    const [second, all] = await Promise.all([
      pages.first(120),
      pages.first(320)
    ]);
    expect(decrypt).toHaveBeenCalledTimes(250);
    expect(all.slice(0, 20)).toEqual(first);
    expect(all[119]).toBe(second[119]);
    const keys = all.map(({ unlockAt, id }) => `${unlockAt} ${id}`);
    expect(keys).toEqual([...new Set(keys)].sort());

    await deleteCapsule(journal, all[0].id);
    await postponeCapsule(journal, all[1].id, START + 1.5 * DAY);
    decrypt.mockClear();
    const changed = await pages.first(320);
    expect(decrypt).toHaveBeenCalledTimes(1);
    expect(changed).toHaveLength(249);
    expect(changed[0]).toBe(all[2]);
  });

  test('they match a fresh read after any changes and failures', async () => {
    const steps = fc.record({
      kind: fc.constantFrom(
        'add',
        'flood',
        'open',
        'postpone',
        'delete',
        'fail'
      ),
      pick: fc.nat(20),
      count: fc.option(fc.integer({ min: 1, max: 20 }), { freq: 3 })
    });
    await fc.assert(
      fc.asyncProperty(fc.array(steps, { minLength: 12 }), async story => {
        const journal = await createPhone().open();
        const add = (count, from) =>
          stockCapsules(
            journal,
            times(count, index => ({
              unlockAt: START + (1 + ((from + index) % 5)) * DAY
            }))
          );
        await add(13, 0);
        const pages = createUnopenedPages(journal);
        for (const { kind, pick, count } of story) {
          const rows = await listUnopened(journal, { limit: 20 });
          const { id, unlockAt } = rows[pick % rows.length];
          await {
            add: () => add(1, pick),
            flood: () => add(pick === 0 ? 101 : 3, pick),
            open: () => openCapsule(journal, id, { early: true }),
            postpone: () => postponeCapsule(journal, id, unlockAt + DAY),
            delete: () => deleteCapsule(journal, id),
            async fail() {
              const { read } = journal;
              const failing = jest
                .spyOn(journal, 'read')
                .mockImplementationOnce(work =>
                  read(work).then(() => Promise.reject(new Error('Busy')))
                );
              await expect(pages.first(20)).rejects.toThrow('Busy');
              failing.mockRestore();
            }
          }[kind]();
          if (count === null) continue;
          expect(await pages.first(count)).toEqual(
            await listUnopened(journal, { limit: count })
          );
        }
      }),
      { ...SEEDED, numRuns: 20 }
    );
  });
});

test('the overview holds unjudged predictions and due, unfinished projects', async () => {
  const phone = createPhone();
  const journal = await phone.open();
  await updateSettings(journal, { premium: true });
  const predict = years =>
    createPrediction(journal, {
      statement: 'Rain',
      category: 'world',
      confidence: null,
      years
    });
  const start = (title, targetDate) =>
    createProject(journal, { title, type: 'other', targetDate }, phone.pick());
  const [late, judged, soon] = [
    await predict(3),
    await predict(1),
    await predict(2)
  ];
  await start('Overdue', '2030-04-01');
  await start('Due', '2030-05-01');
  await start('Not yet', '2030-05-02');
  await setProjectPhoto(
    journal,
    await start('Done', '2030-04-01'),
    'after',
    phone.pick()
  );
  phone.pass(400 * DAY);
  await judgePrediction(journal, judged.id, 'cameTrue');

  expect(await readOverview(journal, '2030-05-01')).toMatchObject({
    hasCapsules: false,
    revealTimes: [soon.revealAt, late.revealAt],
    dueProjects: [{ title: 'Overdue' }, { title: 'Due' }]
  });
});
