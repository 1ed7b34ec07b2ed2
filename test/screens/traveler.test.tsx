import fs from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, StyleSheet } from 'react-native';
import ShapedArea from '~/app/components/media/ShapedArea';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  createProject,
  listProjects,
  setProjectPhoto
} from '~/app/lib/traveler/projects';
import { createPhone, DAY, START } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

const CAPTURED = Buffer.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9);

let phone, journal, capture;
beforeEach(async () => {
  phone = createPhone();
  journal = await phone.open();
  capture = jest.fn(async () => phone.pick('photo', CAPTURED).uri);
  await updateSettings(journal, { premium: true });
});

async function openTraveler() {
  renderApp(phone, { capture });
  await press('More', 'tab');
  await press(/^Time Traveler/);
}

async function storeProject({ complete = true } = {}) {
  const fields = {
    title: 'Kitchen',
    type: 'homeRenovation',
    targetDate: '2030-06-01'
  };
  const id = await createProject(journal, fields, phone.pick());
  phone.pass(12 * DAY);
  if (complete) await setProjectPhoto(journal, id, 'after', phone.pick());
}

const stored = async () => (await listProjects(journal))[0];

/** Waits for the image views that listen for an event, and gives the listeners. */
const listeners = (event, count) =>
  waitFor(() => {
    const found = screen
      .UNSAFE_getAllByType(Image)
      .flatMap(({ props }) => props[event] ?? []);
    expect(found).toHaveLength(count);
    return found;
  });

async function loadImages(count) {
  for (const onLoad of await listeners('onLoad', count)) {
    act(() => onLoad({ source: { width: 300, height: 400 } }));
  }
}

async function openProject(photos = 2) {
  await openTraveler();
  await press(/^Kitchen/);
  await loadImages(photos);
}

async function choose(media) {
  phone.services.media.pick = async () => [media];
  await press('Choose photo');
}

it('shows what Time Traveler is before the Paywall', async () => {
  await updateSettings(journal, { premium: false });
  await openTraveler();
  expect(await heading('See how far you’ve come')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
});

it('names what the form lacks, then starts a project with its reminder', async () => {
  await openTraveler();
  await press('New project');
  await press('Start project');
  await screen.findByText('Give it a title.');
  await screen.findByText(/^Take a photo, or choose/);

  await choose(phone.pick('photo', Buffer.from('Dear diary')));
  await screen.findByText('This file is not a picture.');
  expect(phone.filesIn('cache')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Luna');
  await press('Pet Growth', 'radio');
  await press('1 year', 'radio');
  await choose(phone.pick());
  await loadImages(1);
  await press('Start project');
  await screen.findByText('365 days to go');
  expect(await stored()).toMatchObject({ title: 'Luna', type: 'petGrowth' });
  await waitFor(() =>
    expect(phone.handset.get().pendingAlerts).toHaveLength(1)
  );
});

it('asks before a half-filled form is left, and then removes its photo', async () => {
  await openTraveler();
  await press('New project');
  await choose(phone.pick());
  await loadImages(1);
  await press('Back');
  expect(phone.filesIn('cache')).toHaveLength(1);
  await press('Discard');
  await waitFor(() => expect(phone.filesIn('cache')).toEqual([]));
});

it('asks before a new photo is dismissed with its sheet', async () => {
  await storeProject({ complete: false });
  await openProject(1);
  await press('Add after photo');
  const photo = phone.pick();
  await choose(photo);
  await loadImages(1);
  await press('Close');
  await press('Keep editing');
  await screen.findByRole('button', { name: 'Use this photo' });
  await press('Close');
  expect(fs.existsSync(photo.uri)).toBe(true);
  await press('Discard');
  await waitFor(() => expect(fs.existsSync(photo.uri)).toBe(false));
});

it('changes the target date, and keeps a photo that did not fit', async () => {
  await storeProject({ complete: false });
  await openProject(1);
  fireEvent(
    screen.getByLabelText('Target date'),
    'change',
    new Date(START + 15 * DAY)
  );
  await screen.findByText('3 days to go');

  await press('Add after photo');
  await choose(phone.pick());
  await loadImages(1);
  jest.spyOn(phone.services.files, 'freeSpace').mockResolvedValueOnce(0);
  await press('Use this photo');
  await screen.findByText(/^Not enough space/);
  await press('Use this photo');
  expect(await screen.findByText('12 days later')).toBeOnTheScreen();
});

it('lets a screen reader move the slider', async () => {
  await storeProject();
  await openProject();
  const layout = { x: 0, y: 0, width: 300, height: 400 };
  fireEvent(screen.UNSAFE_getByType(ShapedArea).children[0], 'layout', {
    nativeEvent: { layout }
  });

  const slider = screen.getByRole('adjustable');
  for (const actionName of ['increment', 'increment', 'decrement']) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(slider).toHaveAccessibilityValue({ text: '60% before, 40% after' });
});

it('lines the photos up by buttons, and resets them', async () => {
  await storeProject();
  await openProject();
  for (const name of ['Line up', 'Zoom in', 'Turn left', 'Move down', 'Save']) {
    await press(name);
  }
  await screen.findByRole('button', { name: 'Line up' });
  expect((await stored()).after.adjustment).toEqual({
    x: 0,
    y: 0.01,
    scale: 1.02,
    degrees: -0.5
  });

  for (const name of ['Line up', 'Reset', 'Save']) await press(name);
  await screen.findByRole('button', { name: 'Line up' });
  expect((await stored()).after.adjustment).toBeNull();
});

it('names a damaged photo, and offers to replace it', async () => {
  await storeProject();
  fs.truncateSync(`${journal.mediaFolder}/${(await stored()).after.file}`, 99);
  await openProject(1);
  expect(await heading('The after photo cannot be shown')).toBeOnTheScreen();

  await press('Replace after photo');
  await choose(phone.pick());
  await loadImages(1);
  await press('Use this photo');
  expect(
    await screen.findByRole('button', { name: 'Line up' })
  ).toBeOnTheScreen();
});

describe('sharing, which needs no premium', () => {
  const pictures = () =>
    phone.filesIn('cache').filter(path => path.endsWith('Kitchen.jpg'));

  it.each([
    ['Share', false, 0],
    ['Share', true, 1],
    ['Cancel', false, 0]
  ])(
    'after %s, with stillNeeded %s, leaves %i files',
    async (answer, stillNeeded, left) => {
      const shareFile = jest.fn(async () => ({ stillNeeded }));
      phone.services.sharing.shareFile = shareFile;
      await storeProject();
      await updateSettings(journal, { premium: false });
      await openProject();
      await press('Share');

      const [first, second] = await listeners('onDisplay', 2);
      act(first);
      expect(capture).not.toHaveBeenCalled();
      act(second);
      await screen.findByLabelText(/side by side/);
      const { width } = StyleSheet.flatten(
        capture.mock.lastCall[0].props.style
      );
      expect(width * PixelRatio.get()).toBe(2400);
      expect(pictures()).toHaveLength(1);

      await press(answer);
      await screen.findByRole('button', { name: 'Line up' });
      expect(shareFile).toHaveBeenCalledTimes(Number(answer === 'Share'));
      await waitFor(() => expect(pictures()).toHaveLength(left));
    }
  );
});
