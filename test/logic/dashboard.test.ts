import fc from 'fast-check';
import { deleteCapsule } from '~/app/lib/capsules/capsules';
import { readDashboard } from '~/app/lib/dashboard/dashboard';
import { daysOfWeek, weeksOfMonth } from '~/app/lib/dashboard/periods';
import { countStreaks } from '~/app/lib/dashboard/streaks';
import { dayOf } from '~/app/lib/time/days';
import { awkwardMoments, daysAfter, wallDay, zones } from '../support/calendar';
import { createPhone, DAY, MINUTE, sealCapsule, START } from '../support/phone';
import { setClock, stockCapsules, times } from '../support/stock';

afterEach(() => setTimeZone('UTC'));

test('streaks match a count on a paper calendar, wherever the owner goes', () => {
  // Mostly forward by up to a day and a half. Backward is the clock being set.
  const steps = fc.array(
    fc.record({
      minutes: fc.integer({ min: -8, max: 36 }).map(hours => hours * 60),
      flight: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, zones),
      seals: fc.integer({ min: 0, max: 4 })
    }),
    { maxLength: 25, size: 'max' }
  );
  fc.assert(
    fc.property(zones, awkwardMoments, steps, (zone, moment, steps) => {
      const stored = new Set();
      const crossed = new Set();
      const runTo = day =>
        crossed.has(day) ? 1 + runTo(daysAfter(day, -1)) : 0;
      let now = moment - 4 * DAY;
      setTimeZone(zone);
      for (const { minutes, flight, seals } of steps) {
        now += minutes * MINUTE;
        if (flight) setTimeZone((zone = flight));
        const today = wallDay(now, zone);
        if (seals) {
          stored.add(dayOf(now));
          crossed.add(today);
        }
        expect(countStreaks([...stored].sort(), dayOf(now))).toEqual({
          current: runTo(today) || runTo(daysAfter(today, -1)),
          longest: Math.max(0, ...[...crossed].map(runTo)),
          sealedToday: crossed.has(today)
        });
      }
    }),
    { seed: 32, numRuns: 300 }
  );
});

test('the charts cover the local week and month, each moment once', () => {
  const weekdayOf = day => new Date(day).getUTCDay();
  fc.assert(
    fc.property(zones, awkwardMoments, fc.nat(6), (zone, now, weekStartsOn) => {
      setTimeZone(zone);
      const day = instant => wallDay(instant, zone);
      const spans = periods =>
        periods.map(({ first, last }) => {
          expect(day(first - 1)).toBe(daysAfter(day(first), -1));
          expect(day(last + 1)).toBe(daysAfter(day(last), 1));
          return [day(first), day(last)];
        });

      const weeks = times(91, index => daysAfter(day(now), index - 45))
        .filter(first => weekdayOf(first) === weekStartsOn)
        .map(first => times(7, index => daysAfter(first, index)));
      expect(spans(daysOfWeek(now, { weekStartsOn }))).toEqual(
        weeks.find(week => week.includes(day(now))).map(one => [one, one])
      );
      expect(spans(weeksOfMonth(now, { weekStartsOn }))).toEqual(
        weeks
          .map(week => week.filter(one => one.startsWith(day(now).slice(0, 7))))
          .filter(week => week.length > 0)
          .map(week => [week[0], week.at(-1)])
      );
    }),
    { seed: 33, numRuns: 1500 }
  );
});

test('a streak lasts until midnight, and outlives travel and deletion', async () => {
  setTimeZone('Europe/Madrid');
  const phone = createPhone();
  const journal = await phone.open();
  const streaksAt = async time =>
    (await readDashboard(journal, Date.parse(time))).streaks;
  for (const time of ['02-28T23:59:59', '02-29T00:00:00', '03-01T12:00:00']) {
    setClock(phone, `2028-${time}+01:00`);
    await deleteCapsule(journal, await sealCapsule(journal));
  }
  expect(await streaksAt('2028-03-02T23:59:59+01:00')).toEqual({
    current: 3,
    longest: 3,
    sealedToday: false
  });
  expect(await streaksAt('2028-03-03T00:00+01:00')).toMatchObject({
    current: 0,
    longest: 3
  });
  setTimeZone('Pacific/Pago_Pago');
  expect(await streaksAt('2028-03-03T00:00+01:00')).toMatchObject({
    current: 3,
    longest: 3
  });
});

test('it counts capsules by day and week, and lists the next five', async () => {
  const journal = await createPhone().open();
  const created = time => ({ createdAt: Date.parse(`2030-${time}Z`) });
  await stockCapsules(journal, [
    { ...created('02-28T23:59:59.999'), unlockAt: START },
    { ...created('03-01T00:00'), unlockAt: START + 1, openedAt: START },
    { ...created('03-09T23:59:59.999'), unlockAt: START - DAY },
    { ...created('03-10T00:00'), unlockAt: START - DAY },
    ...times(6, index => ({
      title: `${6 - index}`,
      unlockAt: START + 6 - index
    }))
  ]);
  const { week, month, nextUnlocks } = await readDashboard(journal, START);
  expect(week.map(({ count }) => count)).toEqual([1, 0, 0, 0, 6, 0, 0]);
  expect(month.map(({ count }) => count)).toEqual([1, 1, 7, 0, 0, 0]);
  expect(nextUnlocks.map(({ title }) => title)).toEqual([...'12345']);
});
