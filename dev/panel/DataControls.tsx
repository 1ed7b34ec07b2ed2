import type { ReactElement } from 'react';
import { relaunch } from '../browser/setup';
import type { SampleSize } from '../samples/sizes';
import { useSimulation } from './context';
import { Actions, Group, Setting } from './controls';

export function SampleControls(): ReactElement {
  const { handset } = useSimulation();
  const load = (samples: SampleSize) => (): void => {
    handset.set({ keystore: 'working', freeBytes: null });
    relaunch({ erase: 'app', samples });
  };
  return (
    <Group title="Data">
      <p>Replace everything with samples:</p>
      <Actions
        actions={{
          'A month': load('month'),
          'Five years': load('fiveYears'),
          '10,000 capsules': load('tenThousand')
        }}
      />
      <p>Or start empty. A reinstall keeps the store’s purchase.</p>
      <Actions
        actions={{
          'Reinstall the app': () => relaunch({ erase: 'app' }),
          'Erase the phone': () => relaunch({ erase: 'phone' })
        }}
      />
    </Group>
  );
}

export function FaultControls(): ReactElement {
  const { handset } = useSimulation();
  return (
    <Group title="Faults">
      <Setting
        name="keystore"
        label="Keystore at launch"
        options={[
          ['working', 'Works'],
          ['busy', 'Is busy'],
          ['dropsWrites', 'Drops writes']
        ]}
      />
      <Actions
        actions={{
          'Lose the key': () => {
            handset.set({ keys: {} });
            relaunch();
          },
          'Lose premium': () => relaunch({ premium: false }),
          'Unreadable database': () =>
            relaunch({ damage: 'unreadableDatabase' }),
          'Newer database': () => relaunch({ damage: 'newerDatabase' }),
          'Damage the newest file': () => relaunch({ damage: 'storedFile' })
        }}
      />
    </Group>
  );
}
