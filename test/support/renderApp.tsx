import {
  configure,
  fireEvent,
  render,
  screen
} from '@testing-library/react-native';
import { View } from 'react-native';
import App from '~/App';

configure({ asyncUtilTimeout: 20_000 });

/** Keeps its props, so a test can call `onChange` or read `uri`. */
const Labelled = ({ label, ...props }) => (
  <View aria-label={label} {...props} />
);

/** Starts the whole app on a test phone. */
export const renderApp = (phone, views = {}) =>
  render(
    <App
      services={phone.services}
      views={{ DateTimePicker: Labelled, Video: Labelled, ...views }}
    />
  );

/** Waits for a control and presses it. */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const heading = name => screen.findByRole('heading', { name });
