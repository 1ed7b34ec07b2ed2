import fs from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listAttachments } from '~/app/lib/capsules/attachments';
import { findCapsule } from '~/app/lib/capsules/capsules';
import { updateSettings } from '~/app/lib/settings/settings';
import { capsules } from '~/app/lib/storage/schema';
import { createPhone, DAY, photoBytes, sealCapsule } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

/** Opens a due capsule with attachments of these kinds, after any `prepare`. */
async function reveal(kinds, prepare = async () => {}) {
  const phone = createPhone();
  const journal = await phone.open();
  const id = await sealCapsule(
    journal,
    {},
    kinds.map(kind => phone.pick(kind, photoBytes(1_500_000)))
  );
  const players = [];
  phone.services.system.haptic = jest.fn();
  phone.services.voicePlayer.load = (uri, onStatus) => {
    const report = playing =>
      onStatus({ playing, seconds: 3, durationSec: 20 });
    players.push({
      play: () => report(true),
      pause: () => report(false),
      fail: () => onStatus({ playing: false, seconds: 0, unplayable: true }),
      seek: jest.fn(),
      release: jest.fn()
    });
    return players.at(-1);
  };
  const paths = (await listAttachments(journal, id)).map(
    ({ file }) => `${journal.mediaFolder}/${file}`
  );
  await prepare({ journal, paths });
  phone.pass(8 * DAY);
  renderApp(phone);
  await press(/^To me, later,/);
  await screen.findByText('Written 8 days ago');
  return { phone, journal, id, players };
}

/** Holds every read of a file until the result is called. */
function stallReads({ services: { files } }) {
  const { open } = files;
  let release;
  const released = new Promise(resolve => (release = resolve));
  files.open = uri => released.then(() => open(uri));
  return () => act(async () => release());
}

const leaveAndReturn = ({ handset }) =>
  act(async () => {
    handset.set({ presence: 'background' });
    handset.set({ presence: 'active' });
  });

const plainCopies = (phone, count) =>
  waitFor(() => expect(phone.filesIn('cache')).toHaveLength(count));

test('the seal breaks once, and Delete leaves the screen with no file behind', async () => {
  const { phone } = await reveal(['photo', 'photo', 'video']);
  await plainCopies(phone, 2);
  await press('Back');
  await plainCopies(phone, 0);

  await press('Read them again');
  await press(/^To me, later,/);
  await screen.findByText('Opened March 22, 2030');
  expect(phone.services.system.haptic.mock.calls).toEqual([['reveal']]);

  await press('Delete');
  await heading('Delete capsule');
  await press('Delete');
  await heading('Capsules');
  await plainCopies(phone, 0);
});

test('flipped, cut and swapped files are named, and the rest still shows', async () => {
  const { phone } = await reveal(
    ['photo', 'video', 'audio', 'video'],
    async ({ paths }) => {
      const [photo, video, voice, sound] = paths;
      const bytes = fs.readFileSync(photo);
      bytes[1_200_000] ^= 1;
      fs.writeFileSync(photo, bytes);
      fs.truncateSync(video, 12 + 1_048_576 + 16);
      fs.copyFileSync(sound, voice);
    }
  );
  await screen.findByRole('button', { name: /“Photo 1 of 1” is damaged/ });
  for (const name of ['Video 1', 'Voice note']) {
    await press(`Play: ${name}`);
    await screen.findByText(new RegExp(`“${name}” is damaged`));
  }
  await plainCopies(phone, 0);
  await press('Play: Video 2');
  expect(await screen.findByLabelText('Video 2')).toBeVisible();
  expect(screen.getByText('Remember the lake.')).toBeVisible();
});

test('a damaged letter is named and stays unopened, and its attachments play', async () => {
  const { journal, id } = await reveal(['video'], ({ journal }) =>
    journal.write('records', db =>
      db.update(capsules).set({ body: capsules.title })
    )
  );
  await screen.findByText(/The letter in this capsule is damaged/);
  await press('Play: Video');
  await screen.findByLabelText('Video');
  expect((await findCapsule(journal, id)).openedAt).toBeNull();
});

test('a voice note that the phone cannot decode says so', async () => {
  const { players } = await reveal(['audio']);
  await press('Play: Voice note');
  await screen.findByRole('button', { name: 'Pause: Voice note' });
  act(() => players[0].fail());
  expect(
    screen.getByText(/This phone cannot play “Voice note”/)
  ).toBeOnTheScreen();
});

test('one thing plays at a time, and nothing resumes by itself', async () => {
  const { phone, players } = await reveal(['video', 'audio']);
  await press('Play: Video');
  await screen.findByLabelText('Video');
  await press('Play: Voice note');
  await screen.findByRole('button', { name: 'Pause: Voice note' });
  expect(screen.queryByLabelText('Video')).toBeNull();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' }
  });
  expect(players[0].seek.mock.calls).toEqual([[5]]);

  await leaveAndReturn(phone);
  expect(players[0].release).toHaveBeenCalledTimes(1);
  expect(players).toHaveLength(1);

  await press('Play: Voice note');
  await screen.findByRole('button', { name: 'Pause: Voice note' });
  expect(players[1].seek.mock.calls).toEqual([[5]]);
  await plainCopies(phone, 2);
  await press('Back');
  await plainCopies(phone, 0);
  expect(players[1].release).toHaveBeenCalledTimes(1);
});

test('a video that is slow to decrypt can be cancelled, and never starts after the owner has left', async () => {
  const { phone } = await reveal(['video']);
  const interrupt = async interruption => {
    const resume = stallReads(phone);
    await press('Play: Video');
    await heading('Unsealing video');
    expect(phone.handset.get().awakeHolds).toBe(1);
    await interruption();
    await resume();
    await screen.findByRole('button', { name: 'Play: Video' });
    await act(async () => {});
    expect(screen.queryByLabelText('Video')).toBeNull();
  };
  await interrupt(() => press('Cancel'));
  await plainCopies(phone, 0);
  await interrupt(() => leaveAndReturn(phone));
  await plainCopies(phone, 1);
});

test('nothing plays behind the lock’s cover', async () => {
  const { phone } = await reveal(['video'], ({ journal }) => {
    journal.services.biometrics.authenticate = async () => 'success';
    return updateSettings(journal, { biometricLock: true });
  });
  await press('Play: Video');
  await screen.findByLabelText('Video');
  await act(async () => phone.handset.set({ presence: 'inactive' }));
  expect(
    screen.queryByLabelText('Video', { includeHiddenElements: true })
  ).toBeNull();
});

test('a video with no room says so, and plays once there is', async () => {
  const { phone } = await reveal(['video']);
  phone.handset.set({ freeBytes: 1_000_000 });
  await press('Play: Video');
  await screen.findByText(/Not enough space/);
  phone.handset.set({ freeBytes: null });
  await press('Play: Video');
  fireEvent(await screen.findByLabelText('Video'), 'error');
  expect(
    await screen.findByText(/This phone cannot play “Video”/)
  ).toBeVisible();
});
