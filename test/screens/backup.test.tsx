import { fireEvent, screen } from '@testing-library/react-native';
import { openPhone } from '../support/archives';
import { createPhone, sealCapsule } from '../support/phone';
import { fileOf, oneOfEach, PASSPHRASE } from '../support/referenceFormat';
import { heading, press, renderApp } from '../support/renderApp';
import { stockCapsules, times } from '../support/stock';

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

test('importing at the free limit opens the Paywall', async () => {
  const sourcePhone = await openPhone();
  const zip = await sourcePhone.export(await sealCapsule(sourcePhone.journal));
  const phone = createPhone();
  await stockCapsules(
    await phone.open(),
    times(20, () => ({}))
  );
  phone.services.sharing.pickFile = async () => phone.pick('video', zip).uri;
  renderApp(phone);

  await press('More', 'tab');
  await press('Import a capsule');
  fireEvent.changeText(await screen.findByLabelText('Passphrase'), PASSPHRASE);
  await press('Unlock');
  await press('Import');

  expect(await heading('Your free plan is full')).toBeOnTheScreen();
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
