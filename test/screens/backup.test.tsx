import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone';
import { fileOf, oneOfEach, PASSPHRASE } from '../support/referenceFormat';
import { heading, press, renderApp } from '../support/renderApp';

test('a backup picked on the free plan is refused before Replace all is offered', async () => {
  const phone = createPhone();
  phone.services.sharing.pickFile = async () =>
    phone.pick('video', fileOf(oneOfEach())).uri;
  renderApp(phone);
  await press('More', 'tab');
  await press(/^Backup and Restore/);
  await press('Import a capsule');
  fireEvent.changeText(await screen.findByLabelText('Passphrase'), PASSPHRASE);
  await press('Unlock');
  expect(await screen.findByText('This needs Premium.')).toBeOnTheScreen();
});

test('a picked file that is slow to copy shows the ring, with the screen awake', async () => {
  const phone = createPhone({ os: 'android' });
  phone.services.sharing.pickFile = run =>
    run(
      ({ signal }) =>
        new Promise(resolve => signal.addEventListener('abort', resolve))
    ).then(() => null);
  renderApp(phone);
  await press('More', 'tab');
  await press('Import a capsule');
  await heading('Reading the file');
  expect(phone.handset.get().awakeHolds).toBe(1);
  await press('Cancel');
  await heading('More');
  expect(phone.handset.get().awakeHolds).toBe(0);
});
