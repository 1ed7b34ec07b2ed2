import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setPermission } from '../../dev/handset/permissions';
import { createPhone, sealCapsule } from '../support/phone';
import { press, renderApp } from '../support/renderApp';

async function showSettings(state) {
  const phone = createPhone(state);
  await sealCapsule(await phone.open());
  renderApp(phone);
  await press('More', 'tab');
  await press('Settings');
  return phone;
}

const UNLOCK = { text: 'A capsule is ready to open.' };

const expectAlerts = ({ handset }, alerts) =>
  waitFor(() => expect(handset.get().pendingAlerts).toMatchObject(alerts));

test('the daily reminder asks for permission, and follows its time', async () => {
  const phone = await showSettings();
  await screen.findByText('Not allowed yet');
  await press(/^Daily reminder/, 'switch');
  await expectAlerts(phone, [UNLOCK, { daily: { hour: 20, minute: 0 } }]);
  await screen.findByText('Allowed');

  const picker = await screen.findByLabelText('Reminder time');
  fireEvent(picker, 'change', new Date(2030, 0, 2, 7, 5));
  await expectAlerts(phone, [UNLOCK, { daily: { hour: 7, minute: 5 } }]);
  await press(/^Daily reminder/, 'switch');
  await expectAlerts(phone, [UNLOCK]);
});

test('a denial leads to system settings, and a grant there schedules', async () => {
  const phone = await showSettings({ promptAnswer: 'denied' });
  await press('Allow notifications');
  await press('Enable in system settings');
  expect(phone.handset.get().settingsPage).toBe('app');
  expect(screen.queryByText('Alerts years from now')).toBeNull();

  act(() => {
    phone.handset.set({ presence: 'background' });
    setPermission(phone.handset, 'notifications', 'granted');
    phone.handset.set({ presence: 'active' });
  });
  await screen.findByText('Allowed');
  await expectAlerts(phone, [UNLOCK]);
});

test('Android leads to the two settings that a distant alert needs', async () => {
  const { handset } = await showSettings({ os: 'android' });
  await press(/^Deliver alerts on time/);
  expect(handset.get().settingsPage).toBe('exactAlarms');
  await press(/^Keep alerts through long breaks/);
  expect(handset.get().settingsPage).toBe('app');
});
