import fs from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBackup } from '~/app/lib/backup/backup';
import { listAttachments } from '~/app/lib/capsules/attachments';
import { loadDraft } from '~/app/lib/drafts/draft';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  createPhone,
  photoBytes,
  plainBytes,
  sealCapsule
} from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

/** Stops once the next file is made, and gives the function that goes on. */
const holdNextFile = files =>
  new Promise(started => {
    const { create } = files;
    jest.spyOn(files, 'create').mockImplementationOnce(async uri => {
      const writer = await create(uri);
      await new Promise(started);
      return writer;
    });
  });

test('a file that is being encrypted when Android rebuilds the screen is kept', async () => {
  const phone = createPhone({ os: 'android' });
  const { files, media } = phone.services;
  const journal = await phone.open();
  const bytes = photoBytes();
  media.pick = async () => [phone.pick('video', bytes)];
  const writing = holdNextFile(files);
  const { rebuild } = renderApp(phone);
  await press('Create', 'tab');
  await press(/^Blank/);
  await press('Library');
  const resume = await act(() => writing);

  rebuild();
  await heading('Timeline');
  await press('Create', 'tab');
  resume();
  await waitFor(async () =>
    expect((await loadDraft(journal)).attachments).toHaveLength(1)
  );
  const [video] = (await loadDraft(journal)).attachments;
  expect(await plainBytes(journal, video)).toEqual(bytes);
});

test('so is a file that is being restored after a lost key', async () => {
  const phone = createPhone({ os: 'android' });
  const old = await phone.open();
  const bytes = photoBytes();
  await updateSettings(old, { premium: true });
  const id = await sealCapsule(old, {}, [phone.pick('photo', bytes)]);
  const backup = fs.readFileSync(
    (await createBackup(old, 'passphrase')).file.uri
  );
  await old.close();
  phone.handset.set({ keys: {} });
  phone.services.sharing.pickFile = async () => phone.pick('video', backup).uri;
  const writing = holdNextFile(phone.services.files);
  const { rebuild } = renderApp(phone);
  await press('Restore a backup');
  fireEvent.changeText(
    await screen.findByLabelText('Passphrase'),
    'passphrase'
  );
  await press('Unlock');
  await press('Replace all');
  await heading('Restoring');
  const resume = await writing;

  rebuild();
  await act(() => new Promise(resolve => setTimeout(resolve, 200)));
  resume();
  await heading('Timeline');
  const journal = await phone.open();
  const [photo] = await listAttachments(journal, id);
  expect(await plainBytes(journal, photo)).toEqual(bytes);
});
