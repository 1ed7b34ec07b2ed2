import type { ReactElement } from 'react';
import { relaunch } from '../browser/setup';
import type { Access } from '../handset/handset';
import { setPermission } from '../handset/permissions';
import { useSimulation } from './context';
import { Choice, Group, Setting } from './controls';

const ACCESSES: [Access, string][] = [
  ['notifications', 'Alerts'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['photos', 'Photos']
];

const NEARLY_FULL = 5_000_000;

export default function PhoneControls(): ReactElement {
  const { handset, state } = useSimulation();
  return (
    <>
      <Group title="Phone">
        <Choice
          label="System"
          value={state.os}
          options={[
            ['ios', 'iOS'],
            ['android', 'Android']
          ]}
          onChange={os => {
            handset.set({ os });
            relaunch();
          }}
        />
        <Setting
          name="textScale"
          label="Text size"
          options={[
            [1, 'Normal'],
            [2, 'Doubled']
          ]}
        />
        <Choice<number | null>
          label="Disk"
          value={state.freeBytes && NEARLY_FULL}
          options={[
            [null, 'Has room'],
            [NEARLY_FULL, 'Nearly full'],
            [0, 'Full']
          ]}
          onChange={freeBytes => handset.set({ freeBytes })}
        />
        <Setting
          name="enrollment"
          label="Screen lock"
          options={[
            ['biometric', 'Face or fingerprint'],
            ['passcode', 'Passcode only'],
            ['none', 'None']
          ]}
        />
        <Setting
          name="shareSheet"
          label="Share sheet"
          options={[
            ['saves', 'Downloads'],
            ['cancels', 'Is cancelled']
          ]}
        />
      </Group>
      <Group title="Permissions">
        {ACCESSES.map(([access, label]) => (
          <Choice
            key={access}
            label={label}
            value={state.permissions[access]}
            options={[
              ['undecided', 'Not asked yet'],
              ['granted', 'Allowed'],
              ['denied', 'Denied']
            ]}
            onChange={permission => setPermission(handset, access, permission)}
          />
        ))}
        <Setting
          name="promptAnswer"
          label="When asked"
          options={[
            ['granted', 'Allow'],
            ['denied', 'Deny']
          ]}
        />
      </Group>
      <Group title="Test store">
        <Setting
          name="store"
          label="Outcome"
          options={[
            ['working', 'Succeeds'],
            ['cancels', 'Is cancelled'],
            ['refuses', 'Is refused'],
            ['unreachable', 'Unreachable']
          ]}
        />
        <Setting
          name="purchased"
          label="Store account"
          options={[
            [false, 'Owns nothing'],
            [true, 'Owns premium']
          ]}
        />
      </Group>
    </>
  );
}
