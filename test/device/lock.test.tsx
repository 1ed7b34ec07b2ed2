// The lock provider on the device adapters, with the native modules doubled.
import './native';
import { act, render, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { LockProvider } from '~/app/contexts/LockContext';
import { ServicesProvider } from '~/app/contexts/ServicesContext';
import { SettingsContext } from '~/app/contexts/SettingsContext';
import { useLock } from '~/app/hooks/useLock';
import { createDeviceServices } from '~/device/services';
import { sharing } from '~/device/sharing';
import { press } from '../support/renderApp';
import { owner } from './native/owner';
import { isIos, phone } from './native/phone';

const LOCK_TIMEOUT_MS = 60_000;

function UnlockButton() {
  const { ask } = useLock();
  return <Button title="Unlock" onPress={() => ask('Unlock')} />;
}

async function renderUnlockedApp({ biometricLock = true } = {}) {
  render(
    <ServicesProvider services={createDeviceServices()}>
      <SettingsContext value={{ biometricLock }}>
        <LockProvider renderCover={() => <UnlockButton />}>
          <Text>Content</Text>
        </LockProvider>
      </SettingsContext>
    </ServicesProvider>
  );
  if (biometricLock) await press(/unlock/i);
  await screen.findByText('Content');
}

/** Advances the time since boot. `Date.now` and `performance.now` do not move. */
async function sleepInBackground(durationMs) {
  await act(async () => owner.leave());
  owner.wait(durationMs);
  await act(async () => owner.comeBack());
}

test('locks after device sleep although the wall clock was set back', async () => {
  await renderUnlockedApp();

  await sleepInBackground(LOCK_TIMEOUT_MS);

  expect(screen.queryByText('Content')).toBeNull();
});

test('stays unlocked after device sleep shorter than the timeout', async () => {
  await renderUnlockedApp();

  await sleepInBackground(1000);

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

if (isIos) {
  describe('an open share sheet', () => {
    function openShareSheet() {
      phone.keepsShareSheetOpen = true;
      return sharing.shareText('Letter');
    }

    test('is hidden while the app is in the background', async () => {
      await renderUnlockedApp();
      void openShareSheet();

      await act(async () => owner.leave());

      expect(phone.modal.isHidden).toBe(true);
    });

    test('is visible again after a short absence', async () => {
      await renderUnlockedApp();
      void openShareSheet();

      await sleepInBackground(1000);

      expect(phone.modal.isHidden).toBe(false);
    });

    test('is dismissed when the app locks', async () => {
      await renderUnlockedApp();
      void openShareSheet();

      await sleepInBackground(LOCK_TIMEOUT_MS);

      expect(phone.modal).toBeNull();
    });

    test('stays visible when the lock is disabled', async () => {
      await renderUnlockedApp({ biometricLock: false });
      void openShareSheet();

      await sleepInBackground(LOCK_TIMEOUT_MS);

      expect(phone.modal.isHidden).toBe(false);
    });
  });
}
