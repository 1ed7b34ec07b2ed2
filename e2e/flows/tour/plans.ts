import { DAY } from '../../support';
import type { Guide } from './guide';

export async function firstLaunch({ start, stop, tab, tap, back }: Guide) {
  await start();
  await stop('empty Timeline', 'timeline.empty.title');
  await tab('capsules.title');
  await stop('empty Capsules', 'capsules.empty.title');
  await tab('create.title');
  await stop('Create', 'create.rituals');
  await tab('dashboard.title');
  await stop('empty Dashboard', 'dashboard.noneLocked');
  await tab('more.title');
  await stop('More', 'more.promise');
  for (const [name, row, sign] of [
    ['Time Traveler offer', 'traveler.title', 'common.getPremium'],
    ['Predictions offer', 'predictions.title', 'common.getPremium'],
    ['Backup offer', 'backup.title', 'common.getPremium'],
    ['Settings', 'settings.title', 'settings.alerts.allow'],
    ['Paywall', 'paywall.title', 'paywall.restore'],
    ['About privacy', 'privacy.title', 'privacy.summary']
  ] as const) {
    await tap(row);
    await stop(name, sign);
    await back();
  }
}

export async function plans(guide: Guide) {
  const { phone, t, find, start, stop, tab, tap, type, back } = guide;
  await start({
    samples: 20,
    store: 'unreachable',
    permissions: { notifications: 'denied' }
  });
  await tab('create.title');
  await tap('create.blank.name');
  await type('create.form.title', 'One too many');
  await type('create.form.letter', 'The twenty-first.');
  await tap('create.form.seal');
  await stop('Paywall with no store', 'failures.storeUnreachable');
  await phone.set({ store: 'working' });
  await tap('paywall.buy');
  await stop('a toast', 'paywall.done.buy');
  await back();

  await tab('more.title');
  for (const [name, row, sign] of [
    ['Premium owned', 'paywall.title', 'paywall.thanks.lead'],
    ['empty Time Traveler', 'traveler.title', 'traveler.empty.title'],
    ['empty Predictions', 'predictions.title', 'predictions.empty.locked.title']
  ] as const) {
    await tap(row);
    await stop(name, sign);
    await back();
  }
  await tap('settings.title');
  await find('switch', t('settings.daily.toggle')).click();
  await stop('Settings with alerts denied', 'settings.daily.silenced');
}

export async function lockAndRecovery(guide: Guide) {
  const { phone, start, stop, sheet, tap, text } = guide;
  await start({ samples: 2, biometricLock: true });
  await phone.answerPrompt('Fail');
  await stop('Lock', 'lock.usePasscode');
  await tap('common.retry');
  await phone.answerPrompt('Recognise');
  await text('lock.title').waitFor({ state: 'hidden' });
  await phone.set({ enrollment: 'none' });
  await phone.leaveFor(DAY);
  await stop('Lock with no passcode', 'lock.noPasscode');

  await phone.set({ keystore: 'busy' });
  await phone.relaunch();
  await stop('busy keystore', 'recovery.keystoreBusy.title');
  const { keys } = await phone.state();
  await phone.set({ keystore: 'working', keys: {} });
  await phone.relaunch();
  await stop('lost key', 'recovery.keyLost.title');
  await tap('recovery.startOver.label');
  await sheet('Start over', 'recovery.startOver.title');
  await phone.set({ keys });
  await phone.relaunch({ damage: 'unreadableDatabase' });
  await stop('unreadable database', 'recovery.unreadable.title');
  await phone.relaunch({ erase: 'app', damage: 'newerDatabase' });
  await stop('newer database', 'recovery.newer.title');
}
