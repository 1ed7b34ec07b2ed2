// What a browser cannot show: Android's Back, the keyboard and speech.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { updateSettings } from '~/app/lib/settings/settings';
import { openPhone } from '../support/archives';
import { DAY, MINUTE, sealCapsule } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

const LOCKED = 'Amberpost is locked';
const BENEATH = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

/** Each prompt is cancelled, unless it comes from `unlock`. */
async function lockedPhone(views = {}) {
  const phone = await openPhone();
  const { handset, journal, services } = phone;
  await sealCapsule(journal, {}, [phone.pick('video')]);
  await updateSettings(journal, { biometricLock: true, dailyReminder: true });
  await services.notifier.requestPermission();
  const backup = await phone.backUp();
  await journal.close();
  const prompt = (services.biometrics.authenticate = jest.fn(
    async () => 'cancelled'
  ));
  renderApp(phone, views);
  await heading(LOCKED);
  return {
    ...phone,
    backup,
    prompt,
    async unlock() {
      await screen.findByRole('button', { name: 'Retry' });
      prompt.mockResolvedValueOnce('success');
      await press('Retry');
    },
    async lock() {
      act(() => {
        handset.set({ presence: 'background' });
        phone.pass(2 * MINUTE);
        handset.set({ presence: 'active' });
      });
      await heading(LOCKED);
    }
  };
}

async function open(phone, row) {
  await phone.unlock();
  await press('More', 'tab');
  await press(row);
}

test('reminders are scheduled while it is locked, after one prompt', async () => {
  const { handset, prompt } = await lockedPhone();
  await waitFor(() => expect(handset.get().pendingAlerts).toHaveLength(2));
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('tab')).toBeNull();
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('a sheet that opens beneath it gets no Back, keys or speech', async () => {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  const pressBack = () =>
    act(() => void [...handlers].reverse().some(handler => handler()));
  const exit = jest.spyOn(BackHandler, 'exitApp');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  const phone = await lockedPhone();
  let choose;
  phone.services.sharing.pickFile = () =>
    new Promise(resolve => (choose = resolve));
  await open(phone, /^Backup and Restore/);
  await press(/^Restore a backup/);
  dismiss.mockClear();
  speak.mockClear();
  await phone.lock();
  expect(dismiss).toHaveBeenCalled();
  pressBack();

  await act(async () => choose(phone.pick('video', phone.backup).uri));
  expect(await screen.findByLabelText('Passphrase', BENEATH)).toHaveProp(
    'readOnly',
    true
  );
  pressBack();
  fireEvent.press(screen.getByLabelText('Close', BENEATH));
  expect(exit).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Close', BENEATH)).toBeDisabled();
  expect(speak).not.toHaveBeenCalled();

  await phone.unlock();
  await heading('Unlock file');
  expect(speak.mock.calls).toEqual([['Unlock file']]);
  pressBack();
  await heading('Backup and Restore');
});

test('a toast raised beneath it waits for the owner', async () => {
  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const phone = await lockedPhone();
  await open(phone, /^Settings/);
  await heading('Settings');
  let fail;
  jest
    .spyOn(phone.services.ciphers, 'decrypt')
    .mockImplementationOnce(() => new Promise((_, reject) => (fail = reject)));
  await press(/^Check my capsules/);
  await waitFor(() => expect(fail).toBeDefined());
  await phone.lock();
  speak.mockClear();
  await act(async () => fail(new Error('Out of memory')));
  await waitFor(() =>
    expect(screen.queryByText('Checking your capsules', BENEATH)).toBeNull()
  );
  expect(speak).not.toHaveBeenCalled();

  await phone.unlock();
  await screen.findByText('Something went wrong. Try again.');
  expect(speak).toHaveBeenCalledTimes(1);
});

test('a file prepared beneath it is shared only after unlocking', async () => {
  const phone = await lockedPhone();
  const { files, sharing } = phone.services;
  sharing.shareFile = jest.fn(async () => ({ stillNeeded: false }));
  phone.pass(8 * DAY);
  await phone.lock();
  await phone.unlock();
  await press(/^To me, later, Personal, Ready/);
  await screen.findByRole('button', { name: 'Share: Video' });

  // Closing the source file is the last step of preparing the plain copy.
  let finishPreparing;
  const { open } = files;
  files.open = async uri => ({
    ...(await open(uri)),
    close: () => new Promise(resolve => (finishPreparing = resolve))
  });
  await press('Share: Video');
  await waitFor(() => expect(finishPreparing).toBeDefined());
  await phone.lock();
  await act(async () => finishPreparing());
  await waitFor(() =>
    expect(screen.queryByText('Preparing to share', BENEATH)).toBeNull()
  );
  expect(sharing.shareFile).not.toHaveBeenCalled();

  await phone.unlock();
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
});

test('carrying on after a crash starts locked, on the same connection', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await lockedPhone({
    DateTimePicker() {
      throw new Error('Private words');
    }
  });
  const connect = jest.spyOn(phone.services.sql, 'open');
  await open(phone, /^Settings/);
  await heading('Something went wrong');
  expect(screen.queryByText(/Private words/)).toBeNull();
  await press('Continue');
  await heading(LOCKED);
  await phone.unlock();
  await screen.findByRole('button', { name: /^To me, later/ });
  expect(connect).not.toHaveBeenCalled();
  expect(phone.handset.get().shieldHolds).toBe(1);
});
