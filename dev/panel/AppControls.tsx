import type { ReactElement } from 'react';
import { relaunch } from '../browser/setup';
import { useSimulation } from './context';
import { Actions, Group } from './controls';

const SETTINGS_PAGES = {
  app: 'its system settings',
  exactAlarms: 'Alarms & reminders'
};

export default function AppControls(): ReactElement {
  const { state, leave, resume } = useSimulation();
  return (
    <Group title="App">
      <Actions
        actions={{
          Background: () => leave('home'),
          Switcher: () => leave('switcher'),
          Resume: resume,
          Relaunch: relaunch
        }}
      />
      <p>
        Its state is {state.presence}.
        {state.awakeHolds > 0 && ' It keeps the screen awake.'}
        {state.settingsPage &&
          ` It last opened ${SETTINGS_PAGES[state.settingsPage]}.`}
      </p>
    </Group>
  );
}
