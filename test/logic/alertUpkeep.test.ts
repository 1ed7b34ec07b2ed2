import { setImmediate } from 'node:timers/promises';
import { askForAlerts } from '~/app/lib/reminders/permission';
import { keepAlertsCurrent } from '~/app/lib/reminders/upkeep';
import { reloadInNewTimeZone } from '~/app/lib/time/zoneChange';
import { createUnfinishedWork } from '~/app/lib/unfinishedWork';
import texts from '~/i18n-locales/en/alerts';
import { createPhone, MINUTE, START } from '../support/phone';
import { setClock, stockCapsules, times } from '../support/stock';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => {
  jest.useRealTimers();
  setTimeZone('UTC');
});

async function settle() {
  await jest.advanceTimersByTimeAsync(5000);
  await setImmediate();
}

function resume({ handset }, changes = {}) {
  handset.set({ presence: 'background', ...changes });
  handset.set({ presence: 'active' });
}

test('alerts follow permission, resumes, deliveries and the clock', async () => {
  const phone = createPhone();
  const journal = await phone.open();
  await stockCapsules(
    journal,
    times(100, index => ({ unlockAt: START + (index + 1) * MINUTE }))
  );
  const pendingMinutes = async () => {
    await settle();
    return phone.handset
      .get()
      .pendingAlerts.map(({ fireAt }) => (fireAt - START) / MINUTE);
  };
  const sixtyFrom = first => times(60, index => first + index);

  const stop = keepAlertsCurrent(journal, texts);
  expect(await pendingMinutes()).toEqual([]);
  await askForAlerts(journal);
  expect(await pendingMinutes()).toEqual(sixtyFrom(1));
  resume(phone, { pendingAlerts: [] });
  expect(await pendingMinutes()).toEqual(sixtyFrom(1));
  phone.pass(10.5 * MINUTE);
  expect(await pendingMinutes()).toEqual(sixtyFrom(11));
  setClock(phone, START + 5 * MINUTE);
  expect(await pendingMinutes()).toEqual(sixtyFrom(6));
  stop();
  resume(phone, { pendingAlerts: [] });
  expect(await pendingMinutes()).toEqual([]);
});

describe('a new time zone', () => {
  function watchedPhone() {
    const phone = createPhone();
    const unfinished = createUnfinishedWork();
    const reload = (phone.services.system.reload = jest.fn(async () => {}));
    reloadInNewTimeZone(phone.services, unfinished);
    const resumeIn = zone => {
      setTimeZone(zone);
      resume(phone);
      return settle();
    };
    return { ...phone, unfinished, reload, resumeIn };
  }

  test('reloads once, and the same zone never does', async () => {
    const { reload, resumeIn } = watchedPhone();
    await resumeIn('UTC');
    expect(reload).not.toHaveBeenCalled();
    await resumeIn('Asia/Tokyo');
    await resumeIn('Asia/Tokyo');
    expect(reload).toHaveBeenCalledTimes(1);
  });

  test('waits for unfinished work, and for the foreground', async () => {
    const { handset, unfinished, reload, resumeIn } = watchedPhone();
    const finish = unfinished.hold();
    await resumeIn('Asia/Tokyo');
    handset.set({ presence: 'background' });
    finish();
    await settle();
    expect(reload).not.toHaveBeenCalled();
    await resumeIn('Asia/Tokyo');
    expect(reload).toHaveBeenCalledTimes(1);
  });

  test('needs no reload once the owner is home again', async () => {
    const { unfinished, reload, resumeIn } = watchedPhone();
    const finish = unfinished.hold();
    await resumeIn('Asia/Tokyo');
    await resumeIn('UTC');
    finish();
    await settle();
    expect(reload).not.toHaveBeenCalled();
  });
});
