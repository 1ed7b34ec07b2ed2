import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { deleteCapsule, postponeCapsule } from '~/app/lib/capsules/capsules';
import { startOver } from '~/app/lib/journal/contents';
import { createRescheduler } from '~/app/lib/reminders/apply';
import { alertTarget } from '~/app/lib/reminders/plan';
import { updateSettings } from '~/app/lib/settings/settings';
import { capsules, predictions, projects } from '~/app/lib/storage/schema';
import texts from '~/i18n-locales/en/alerts';
import {
  awkwardMoments,
  daysAfter,
  wallDay,
  wallTime,
  zones
} from '../support/calendar';
import { createPhone, DAY, MINUTE, START } from '../support/phone';
import { setClock, stockCapsules, times } from '../support/stock';

const HOUR = 60 * MINUTE;

afterEach(() => setTimeZone('UTC'));

async function alertingPhone(os = 'ios') {
  const phone = createPhone({ os, permissions: { notifications: 'granted' } });
  const journal = await phone.open();
  return {
    ...phone,
    journal,
    reschedule: createRescheduler(journal, texts),
    pending: () => phone.handset.get().pendingAlerts,
    shown: () => phone.handset.get().shownAlerts,
    async reset(zone, now) {
      setTimeZone(zone);
      await startOver(journal);
      phone.handset.set({ pendingAlerts: [], shownAlerts: [] });
      setClock(phone, now);
    }
  };
}

const hourly = count =>
  times(count, index => ({ unlockAt: START + (index + 1) * HOUR }));

const summary = alerts =>
  alerts
    .filter(({ id }) => id !== 'daily')
    .map(({ id, fireAt, text }) => `${fireAt} ${id} ${text}`)
    .sort();

function nineOClock(day, zone) {
  let instant = Date.parse(day) - 5 * HOUR;
  while (wallTime(instant, zone) !== `${day} 09:00`) instant += 15 * MINUTE;
  return instant;
}

/** Stores a record that waits until about `at`, and gives its alert. */
async function addRecord(db, kind, id, at, zone) {
  const sealed = Buffer.of(0);
  const targetDate = wallDay(at, zone);
  const table = {
    capsule: capsules,
    prediction: predictions,
    project: projects
  };
  await db.insert(table[kind]).values({
    ...{ id, createdAt: 0, category: 'other', type: 'other' },
    ...{ title: sealed, body: sealed, statement: sealed },
    ...{ hasText: true, openedEarly: false },
    ...{ unlockAt: at, revealAt: at, targetDate }
  });
  const fireAt = kind === 'project' ? nineOClock(targetDate, zone) : at;
  return { id: `${kind}:${id}`, fireAt, text: texts[kind] };
}

describe.each(['ios', 'android'])('on %s', os => {
  test('each of 500 capsules alerts once, as room frees', async () => {
    const phone = await alertingPhone(os);
    await updateSettings(phone.journal, { dailyReminder: true });
    const ids = await stockCapsules(phone.journal, hourly(500));
    for (let visit = 0; visit < 9; visit++) {
      await phone.reschedule();
      phone.pass(60 * HOUR);
    }
    const shown = phone.shown().map(({ id }) => alertTarget(id));
    expect(shown.filter(({ kind }) => kind === 'daily')).toHaveLength(9);
    expect(shown.flatMap(({ id }) => id ?? [])).toEqual(ids);
  });

  test('the soonest of every kind are scheduled, and shown once each', async () => {
    const phone = await alertingPhone(os);
    const { journal } = phone;
    const span = (min, max) =>
      fc.integer({ min, max }).map(n => n * 15 * MINUTE);
    const kinds = fc.constantFrom('capsule', 'prediction', 'project');
    const visit = fc.record({
      adds: fc.array(fc.tuple(kinds, span(-8, 600)), {
        maxLength: 50,
        size: 'max'
      }),
      opens: fc.nat(50),
      dailyReminder: fc.boolean(),
      scope: fc.constantFrom('all', 'changes'),
      // Less than nothing is the clock being set back.
      away: span(-96, 200)
    });
    const visits = fc.array(visit, { maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(
        zones,
        awkwardMoments,
        visits,
        async (zone, now, visits) => {
          await phone.reset(zone, (now -= 2 * DAY));
          let awaited = [];
          let serial = 100;
          for (const { adds, opens, dailyReminder, scope, away } of visits) {
            await updateSettings(journal, { dailyReminder });
            await journal.write('records', async db => {
              for (const [kind, wait] of adds) {
                awaited.push(
                  await addRecord(db, kind, `${serial++}`, now + wait, zone)
                );
              }
              const id = `${100 + opens}`;
              await db
                .update(capsules)
                .set({ openedAt: now })
                .where(eq(capsules.id, id));
              awaited = awaited.filter(alert => alert.id !== `capsule:${id}`);
            });

            await Promise.all([
              phone.reschedule(scope),
              phone.reschedule(scope)
            ]);
            const soonest = summary(
              awaited.filter(({ fireAt }) => fireAt > now)
            ).slice(0, 60);
            expect(summary(phone.pending())).toEqual(soonest);
            expect(phone.pending()).toHaveLength(
              soonest.length + dailyReminder
            );

            phone.handset.set({ shownAlerts: [] });
            setClock(phone, (now += away));
            expect(summary(phone.shown())).toEqual(
              soonest.filter(line => parseInt(line) <= now)
            );
          }
        }
      ),
      { seed: 34, numRuns: 25 }
    );
  });
});

test('the daily reminder keeps its local time, at home and after a flight', async () => {
  const phone = await alertingPhone();
  const clockTimes = fc.constantFrom('04:00', '07:05', '20:00', '22:59');
  await fc.assert(
    fc.asyncProperty(
      zones,
      zones,
      awkwardMoments,
      clockTimes,
      async (home, abroad, now, reminderTime) => {
        await phone.reset(home, now - 3 * DAY);
        await updateSettings(phone.journal, {
          dailyReminder: true,
          reminderTime
        });
        for (const zone of [home, abroad]) {
          setTimeZone(zone);
          await phone.reschedule();
          phone.handset.set({ shownAlerts: [] });
          const [{ fireAt: first }] = phone.pending();
          expect(first - phone.services.clock.now()).toBeLessThanOrEqual(
            25 * HOUR
          );
          times(4, () => setClock(phone, phone.pending()[0].fireAt));
          expect(
            phone.shown().map(({ fireAt }) => wallTime(fireAt, zone))
          ).toEqual(
            times(
              4,
              days => `${daysAfter(wallDay(first, zone), days)} ${reminderTime}`
            )
          );
        }
      }
    ),
    { seed: 35, numRuns: 100 }
  );
});

test('a flight east does not drop that morning’s project reminder', async () => {
  const phone = await alertingPhone();
  const landing = Date.parse('2030-03-15T11:00+01:00');
  await phone.reset('America/New_York', START);
  await phone.journal.write('records', db =>
    addRecord(db, 'project', 'fern', landing, 'UTC')
  );
  await phone.reschedule();
  setClock(phone, landing);
  setTimeZone('Europe/Madrid');
  await phone.reschedule();
  phone.pass(DAY);
  expect(phone.shown()).toMatchObject([{ id: 'project:fern' }]);
});

test('an alert that Android is late with is left to arrive', async () => {
  const { journal, services, reschedule, pass } =
    await alertingPhone('android');
  const [id] = await stockCapsules(journal, hourly(1));
  services.notifier.pendingIds = async () => [`capsule:${id}`];
  const cancel = jest.spyOn(services.notifier, 'cancel');
  pass(HOUR + 30 * MINUTE);
  await reschedule();
  expect(cancel).not.toHaveBeenCalled();
  await deleteCapsule(journal, id);
  await reschedule();
  expect(cancel).toHaveBeenCalledWith(`capsule:${id}`);
});

test('a change schedules only what differs, and a resume everything', async () => {
  const { journal, services, reschedule } = await alertingPhone();
  const ids = await stockCapsules(journal, hourly(100));
  await reschedule();
  const schedule = jest.spyOn(services.notifier, 'schedule');
  await deleteCapsule(journal, ids[0]);
  await postponeCapsule(journal, ids[1], START + 3 * HOUR);
  await reschedule('changes');
  expect(schedule.mock.calls).toEqual([
    [`capsule:${ids[1]}`, START + 3 * HOUR, 'A capsule is ready to open.'],
    [`capsule:${ids[60]}`, START + 61 * HOUR, 'A capsule is ready to open.']
  ]);
  await reschedule('all');
  expect(schedule).toHaveBeenCalledTimes(2 + 60);
});

test('a refused alert stops no other, and is tried again', async () => {
  const { journal, services, reschedule, pending } = await alertingPhone();
  await stockCapsules(journal, hourly(3));
  jest.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error());
  await reschedule();
  expect(pending()).toHaveLength(2);
  await reschedule('changes');
  expect(pending()).toHaveLength(3);
});
