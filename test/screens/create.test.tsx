import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { useEffect, useImperativeHandle } from 'react';
import { listUnopened } from '~/app/lib/capsules/capsules';
import { loadDraft, startDraft } from '~/app/lib/drafts/draft';
import { updateSettings } from '~/app/lib/settings/settings';
import { setPermission } from '../../dev/handset/permissions';
import {
  createPhone,
  letter,
  MINUTE,
  photoBytes,
  sealCapsule,
  START
} from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';
import { times } from '../support/stock';

const button = name => screen.findByRole('button', { name });
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const change = (phone, state) => act(async () => phone.handset.set(state));
const sealed = journal => listUnopened(journal, { offset: 0, limit: 99 });

async function pressWhenEnabled(name) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name })).toBeEnabled()
  );
  await press(name);
}

/** Opens a blank form and writes a letter in it. */
async function compose(phone, views = {}) {
  const journal = await phone.open();
  renderApp(phone, views);
  await press('Create', 'tab');
  await press(/^Blank/);
  await type('Title', 'Lake');
  await type('Letter', 'It was cold.');
  return journal;
}

test('the first Seal stamps once, then asks for alerts and schedules one', async () => {
  const phone = createPhone({ os: 'android' });
  const haptic = jest.spyOn(phone.services.system, 'haptic');
  const ask = jest.spyOn(phone.services.notifier, 'requestPermission');
  const journal = await compose(phone);
  await press('Travel', 'radio');
  expect(ask).not.toHaveBeenCalled();
  const seal = await button('Seal');
  fireEvent.press(seal);
  fireEvent.press(seal);

  await press('Open settings');
  await heading('Timeline');
  const [capsule, ...others] = await sealed(journal);
  expect([capsule, others]).toMatchObject([
    { title: 'Lake', category: 'travel' },
    []
  ]);
  expect(haptic.mock.calls).toEqual([['seal']]);
  await waitFor(() =>
    expect(phone.handset.get()).toMatchObject({
      settingsPage: 'exactAlarms',
      pendingAlerts: [{ fireAt: capsule.unlockAt }]
    })
  );

  await press('Create', 'tab');
  await press(/^Future Letter/);
  await type('Letter', 'Again');
  await press('Seal');
  await heading('Timeline');
  await waitFor(() =>
    expect(phone.handset.get().pendingAlerts).toHaveLength(2)
  );
  expect(ask).toHaveBeenCalledTimes(1);
});

test('Seal asks for alerts again once the system has forgotten the answer', async () => {
  const phone = createPhone({ os: 'ios' });
  await updateSettings(await compose(phone), { alertsOffered: true });
  await press('Seal');
  await heading('Timeline');
  await waitFor(() =>
    expect(phone.handset.get().pendingAlerts).toHaveLength(1)
  );
});

test('a ritual’s prompt is no content, and a draft is replaced only by consent', async () => {
  renderApp(createPhone());
  await press('Create', 'tab');
  await press(/^Family Memory/);
  await heading('What does home sound like right now?');
  await press('Seal');
  await screen.findByText(/^Write something, or add/);
  await press('Back');

  await press(/^Goal Checkpoint/);
  await type('Letter', 'Run a marathon');
  expect(screen.getByRole('radio', { name: 'Goals' })).toBeChecked();
  await press('Back');
  await press('Resume draft');
  expect(await screen.findByLabelText('Letter')).toHaveDisplayValue(
    'Run a marathon'
  );
  await press('Back');
  await press(/^Blank/);
  await press('Start over');
  expect(await screen.findByLabelText('Letter')).toHaveDisplayValue('');
});

test('a date that has come too near is refused at Seal', async () => {
  const phone = createPhone();
  const journal = await compose(phone);
  const picker = screen.getByLabelText('Unlock time');
  fireEvent(picker, 'change', new Date(START + 2 * MINUTE));
  await act(async () => phone.pass(MINUTE + 1));
  await press('Seal');
  await screen.findByText('Choose a time at least 1 minute from now.');
  expect(await sealed(journal)).toEqual([]);
});

test('at the free limit, Seal opens Paywall above the letter', async () => {
  const phone = createPhone();
  const journal = await phone.open();
  for (let count = 0; count < 20; count++) await sealCapsule(journal);
  await compose(phone);
  await press('Seal');
  await button('Restore purchase');
  await press('Back');
  expect(await screen.findByLabelText('Letter')).toHaveDisplayValue(
    'It was cold.'
  );
  expect(await sealed(journal)).toHaveLength(20);
});

test('a failed save is shown, and leaving asks first', async () => {
  const phone = createPhone();
  const { open } = phone.services.sql;
  let full = true;
  phone.services.sql.open = async name => {
    const connection = await open(name);
    return {
      ...connection,
      query: (statement, params) =>
        full && statement.startsWith('update "drafts"')
          ? Promise.reject(new Error('database or disk is full'))
          : connection.query(statement, params)
    };
  };
  const journal = await compose(phone);
  await screen.findByText(/changes are not saved. Not enough space/);
  await press('Back');
  await press('Stay');
  full = false;
  await press('Retry');
  await screen.findByText('Saved');
  expect((await loadDraft(journal)).fields.body).toBe('It was cold.');
});

test('two minutes in the picker, with the lock on, lose neither letter nor photo', async () => {
  const phone = createPhone({ os: 'android' });
  await updateSettings(await phone.open(), { biometricLock: true });
  const authenticate = jest.fn(async () => 'success');
  phone.services.biometrics.authenticate = authenticate;
  let choose, storedBefore;
  phone.services.media.pick = async () => {
    storedBefore = (await loadDraft(journal)).fields;
    return new Promise(resolve => (choose = resolve));
  };
  const journal = await compose(phone);
  await press('Library');
  await waitFor(() => expect(choose).toBeDefined());
  expect(storedBefore.body).toBe('It was cold.');
  expect(await button('Seal')).toBeDisabled();

  await change(phone, { presence: 'background' });
  phone.pass(2 * MINUTE);
  await change(phone, { presence: 'active' });
  choose([phone.pick()]);
  await button('Photo 1');
  expect(authenticate).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Letter')).toHaveDisplayValue('It was cold.');

  await press('Remove: Photo 1');
  await press('Remove');
  await waitFor(() =>
    expect(['cache', 'documents/media'].flatMap(phone.filesIn)).toEqual([])
  );
});

test('what was picked while Android destroyed the app is in the form at launch', async () => {
  const phone = createPhone({ os: 'android' });
  await startDraft(await phone.open(), letter());
  phone.services.media.interruptedPick = async () => [phone.pick()];
  renderApp(phone);
  await button('Photo 1');
  expect(screen.getByLabelText('Letter')).toHaveDisplayValue(letter().body);
});

test('previews do not use the free space that the rest of a batch needs', async () => {
  const photoSize = 2000;
  const phone = createPhone();
  // Every step yields, so the form can render between two photos.
  phone.services.system.timeSliceMs = 0;
  phone.services.media.pick = async () =>
    times(10, () => phone.pick('photo', photoBytes(photoSize)));
  const journal = await compose(phone);
  // Nine encrypted photos, and twice the size of the tenth.
  await change(phone, { freeBytes: 11.5 * photoSize });

  await press('Library');

  await button('Photo 10');
  expect((await loadDraft(journal)).attachments).toHaveLength(10);
});

test('an attachment that did not fit is never dropped in silence', async () => {
  const phone = createPhone();
  phone.services.media.pick = async () => [phone.pick('video')];
  const journal = await compose(phone);
  await change(phone, { freeBytes: 3999 });
  await press('Library');
  await screen.findByText(/^Not enough space/);
  phone.filesIn('cache').forEach(path => fs.rmSync(path));
  await pressWhenEnabled('Seal');
  await screen.findByText(/^One file was not added. This file is no longer/);
  expect(await sealed(journal)).toEqual([]);

  await pressWhenEnabled('Library');
  await screen.findByText(/^Not enough space/);
  await press('Back');
  await button('Leave');
  expect(phone.filesIn('cache')).toHaveLength(1);
  await press('Leave');
  await button('Resume draft');
  await waitFor(() => expect(phone.filesIn('cache')).toEqual([]));
});

test('a denied permission disables its option until the settings allow it', async () => {
  const phone = createPhone({ promptAnswer: 'denied' });
  await compose(phone);
  await press('Voice');
  await screen.findByText(/not allowed to use the microphone/);
  expect(await button('Voice')).toBeDisabled();
  expect(phone.handset.get().permissions.camera).toBe('undecided');

  await press('Enable in system settings');
  await change(phone, { presence: 'background' });
  setPermission(phone.handset, 'microphone', 'granted');
  await change(phone, { presence: 'active' });
  const start = jest.fn().mockRejectedValue(new Error('In a call'));
  phone.services.recorder.start = start;
  await pressWhenEnabled('Voice');
  await screen.findByText(/^Nothing was recorded/);
  expect(start).toHaveBeenCalledWith(600, expect.any(Function));
  expect(phone.handset.get()).toMatchObject({
    settingsPage: 'app',
    awakeHolds: 0
  });
});

test('closing the camera keeps its video, silent without the microphone', async () => {
  const phone = createPhone();
  setPermission(phone.handset, 'microphone', 'denied');
  const recorded = jest.fn();
  let finish;
  function Camera({ ref, muted, onReady }) {
    useEffect(() => void onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      recordVideo(maxBytes) {
        recorded({ maxBytes, muted });
        return new Promise(resolve => (finish = resolve));
      },
      stopVideo: () => finish(phone.pick('video'))
    }));
    return null;
  }
  await compose(phone, { Camera });
  await press('Camera');
  await press('Video', 'radio');
  await screen.findByText(/will have no sound/);
  await pressWhenEnabled('Start recording');
  await press('Close');
  await button('Play: Video');
  expect(recorded.mock.calls).toEqual([
    [{ maxBytes: 500_000_000, muted: true }]
  ]);
  expect(phone.filesIn('cache')).toEqual([]);
});
