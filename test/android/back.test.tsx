import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { updateSettings } from '~/app/lib/settings/settings';
import { createPhone, sealCapsule } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
beforeEach(() => exitApp.mockClear());

/** The event that Android sends, so React Native's own handler chain runs. */
const pressBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** The title of whatever is on top: all else is hidden from the reader. */
const expectOnTop = title =>
  waitFor(() =>
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title)
  );

test('Back closes the top sheet, the next, the screen, then the app', async () => {
  const phone = createPhone({ os: 'android' });
  await sealCapsule(await phone.open());
  renderApp(phone);
  await press(/^To me, later,/);
  await press('Export');
  await press('About: Passphrase');
  await expectOnTop('Passphrase');

  for (const beneath of ['Export capsule', 'Sealed capsule', 'Timeline']) {
    await pressBack();
    await expectOnTop(beneath);
  }
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back asks before leaving typed words, and a second Back keeps them', async () => {
  const phone = createPhone({ os: 'android' });
  await updateSettings(await phone.open(), { premium: true });
  renderApp(phone);
  await press('More', 'tab');
  await press(/^Future Predictions/);
  await press('New prediction');
  const field = () => screen.findByLabelText('Your prediction');
  fireEvent.changeText(await field(), 'It will snow in May.');

  await pressBack();
  await heading('Discard this?');
  await pressBack();
  await expectOnTop('New prediction');
  expect(await field()).toHaveDisplayValue('It will snow in May.');
});
