import {
  configure,
  fireEvent,
  render,
  screen
} from '@testing-library/react-native';
import { View } from 'react-native';
import App from '~/App';
import { phoneFaults } from './phoneFaults';

configure({ asyncUtilTimeout: 60_000 });

/** Keeps its props, so a test can call `onChange` or read `uri`. */
const Labelled = ({ label, ...props }) => (
  <View aria-label={label} {...props} />
);

/** Starts the whole app on a test phone. */
export function renderApp(phone, views = {}) {
  const handed = {
    // As in an entry point, each start has a `services` of its own.
    services: { ...phone.services },
    views: { DateTimePicker: Labelled, Video: Labelled, ...views }
  };
  const rendered = render(<App {...handed} />);
  return {
    ...rendered,
    /** Mounts it anew in the running JavaScript, as Android can. */
    rebuild() {
      rendered.unmount();
      render(<App {...handed} />);
    }
  };
}

/** Waits for a control and presses it, on a screen that a phone can draw. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  expect([screen.toJSON()].flat().flatMap(phoneFaults)).toEqual([]);
  fireEvent.press(control);
}

export const heading = name => screen.findByRole('heading', { name });
