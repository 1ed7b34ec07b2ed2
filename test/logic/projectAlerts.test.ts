import fc from 'fast-check';
import { createRescheduler } from '~/app/lib/reminders/apply';
import { updateSettings } from '~/app/lib/settings/settings';
import { projectAlerts } from '~/app/lib/storage/schema';
import {
  createProject,
  deleteProject,
  setTargetDate
} from '~/app/lib/traveler/projects';
import alertTexts from '~/i18n-locales/en/alerts';
import { wallTime, zones } from '../support/calendar';
import { reschedule } from '../support/faults';
import { createPhone, DAY, MINUTE, START } from '../support/phone';
import { setClock } from '../support/stock';

const HOUR = 60 * MINUTE;
const TARGET_DATE = '2030-03-20';
const TOKYO = 'Asia/Tokyo';
const LOS_ANGELES = 'America/Los_Angeles';

afterEach(() => setTimeZone('UTC'));

/** Creates a project in `timeZone` and applies the reminder plan. */
async function createProjectInZone(timeZone, permission = 'granted') {
  setTimeZone(timeZone);
  const phone = createPhone({ permissions: { notifications: permission } });
  const journal = await phone.open();
  await updateSettings(journal, { premium: true });
  const projectId = await createProject(
    journal,
    { title: 'Fern', type: 'plantGrowth', targetDate: TARGET_DATE },
    phone.pick()
  );
  await reschedule(journal);
  return { phone, journal, projectId };
}

/** Uses a new rescheduler, as the app does after its time zone reload. */
async function changeTimeZone(journal, timeZone) {
  setTimeZone(timeZone);
  await reschedule(journal);
}

const getPendingTimes = (phone, timeZone) =>
  phone.handset
    .get()
    .pendingAlerts.map(({ fireAt }) => wallTime(fireAt, timeZone));

test('a fired alert is not scheduled again after a westward zone change', async () => {
  const { phone, journal } = await createProjectInZone(TOKYO);
  setClock(phone, Date.parse(`${TARGET_DATE}T20:00+09:00`));

  await changeTimeZone(journal, LOS_ANGELES);

  expect(getPendingTimes(phone, LOS_ANGELES)).toEqual([]);
});

test('a pending alert moves to 09:00 in the new zone', async () => {
  const { phone, journal } = await createProjectInZone(TOKYO);

  await changeTimeZone(journal, LOS_ANGELES);

  expect(getPendingTimes(phone, LOS_ANGELES)).toEqual([`${TARGET_DATE} 09:00`]);
});

test('an alert that lacked permission does not count as fired', async () => {
  const { phone, journal } = await createProjectInZone(TOKYO, 'undecided');
  setClock(phone, Date.parse(`${TARGET_DATE}T20:00+09:00`));
  await phone.services.notifier.requestPermission();

  await changeTimeZone(journal, LOS_ANGELES);

  expect(getPendingTimes(phone, LOS_ANGELES)).toEqual([`${TARGET_DATE} 09:00`]);
});

test('a new target date gets an alert after the first one fired', async () => {
  const { phone, journal, projectId } = await createProjectInZone(TOKYO);
  setClock(phone, Date.parse(`${TARGET_DATE}T20:00+09:00`));

  await setTargetDate(journal, projectId, '2030-03-21');
  await reschedule(journal);

  expect(getPendingTimes(phone, TOKYO)).toEqual(['2030-03-21 09:00']);
});

test('a postponed alert that could not be scheduled at once is not dropped', async () => {
  const { phone, journal, projectId } = await createProjectInZone(TOKYO);
  const rescheduleInSameProcess = createRescheduler(journal, alertTexts);
  await rescheduleInSameProcess('all');
  await setTargetDate(journal, projectId, '2030-06-30');
  jest
    .spyOn(phone.services.notifier, 'schedule')
    .mockRejectedValueOnce(new Error('Too many alarms'));
  await rescheduleInSameProcess('changes');

  phone.pass(30 * DAY);
  await reschedule(journal);

  expect(getPendingTimes(phone, TOKYO)).toEqual(['2030-06-30 09:00']);
});

test('a fired alert is scheduled again when the clock is set back before it', async () => {
  const { phone, journal } = await createProjectInZone(TOKYO);
  setClock(phone, START + 30 * DAY);

  setClock(phone, START);
  await reschedule(journal);

  expect(getPendingTimes(phone, TOKYO)).toEqual([`${TARGET_DATE} 09:00`]);
});

test('deleting a project deletes its projectAlerts row', async () => {
  const { journal, projectId } = await createProjectInZone(TOKYO);
  const countRows = () => journal.read(async db => db.$count(projectAlerts));
  expect(await countRows()).toBe(1);

  await deleteProject(journal, projectId);

  expect(await countRows()).toBe(0);
});

test('the alert fires exactly once for any sequence of zone changes', async () => {
  const zoneChangesArbitrary = fc.array(
    fc.record({ hours: fc.integer({ min: 0, max: 14 }), timeZone: zones }),
    { minLength: 4, maxLength: 10 }
  );
  await fc.assert(
    fc.asyncProperty(
      zones,
      zoneChangesArbitrary,
      async (initialZone, zoneChanges) => {
        const { phone, journal } = await createProjectInZone(initialZone);
        setClock(phone, Date.parse(TARGET_DATE) - 15 * HOUR);

        for (const { hours, timeZone } of zoneChanges) {
          phone.pass(hours * HOUR);
          await changeTimeZone(journal, timeZone);
        }
        phone.pass(3 * DAY);
        await journal.close();

        expect(phone.handset.get().shownAlerts).toHaveLength(1);
      }
    ),
    { seed: 36, numRuns: 60 }
  );
});
