// The release entry, whole, with only the native modules doubled.
import './native';
import fs from 'node:fs';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { press } from '../support/renderApp';
import { owner } from './native/owner';
import { filesBelow, folders, phone } from './native/phone';

const TITLE = 'To me, later';
const LETTER = 'Remember the lake, año 2030 🌊';
const PIXELS = 'the pixels of a private photo';
const JPEG = Buffer.from(`\xff\xd8\xff\xe0${PIXELS}`, 'latin1');

function boot() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [name, provide] = register.mock.lastCall;
  expect(name).toBe('main');
  return provide();
}

test('the release seals a capsule, and opens it from its alert', async () => {
  const Root = boot();
  render(<Root />);
  await press('Create', 'tab');
  await press(/^Blank/);
  fireEvent.changeText(await screen.findByLabelText('Title'), TITLE);
  fireEvent.changeText(screen.getByLabelText('Letter'), LETTER);
  owner.choose([{ mime: 'image/jpeg', content: JPEG }]);
  await press('Library');
  await screen.findByRole('button', { name: /^Remove.*Photo/ });
  await waitFor(() =>
    expect(filesBelow(`${folders.cache}/ImagePicker`)).toEqual([])
  );
  await press('Seal');
  await waitFor(() => expect(phone.alerts.size).toBe(1));
  screen.unmount();

  await waitFor(() => expect(filesBelow(folders.cache)).toEqual([]));
  const stored = filesBelow(folders.app).map(path => fs.readFileSync(path));
  expect(stored).toHaveLength(2);
  for (const secret of [TITLE, LETTER, PIXELS]) {
    expect(stored.some(file => file.includes(secret))).toBe(false);
  }

  const [{ identifier, fireAt }] = phone.alerts.values();
  const { now } = Date;
  const wait = fireAt - now();
  jest.spyOn(Date, 'now').mockImplementation(() => now() + wait);
  owner.wait(0);
  expect(owner.alerts()).toEqual(['A capsule is ready to open.']);
  await act(() => owner.tapAlert(identifier));
  render(<Root />);
  expect(await screen.findByText(LETTER)).toBeOnTheScreen();
  // The photo is decrypted for as long as the screen shows it.
  await waitFor(() => expect(filesBelow(folders.cache)).toHaveLength(1));
  screen.unmount();
  await waitFor(() => expect(filesBelow(folders.cache)).toEqual([]));
}, 300_000);
