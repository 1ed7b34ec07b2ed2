import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

const tabNames = async () =>
  (await screen.findAllByRole('tab')).map(tab => tab.props.accessibilityLabel);

test('the app opens on Timeline, with five tabs', async () => {
  renderApp(createPhone());
  await heading('Timeline');
  expect(await tabNames()).toEqual([
    'Timeline',
    'Capsules',
    'Create',
    'Dashboard',
    'More'
  ]);
  await press('More', 'tab');
  expect(await heading('More')).toBeVisible();
});

test('it speaks the first of the owner’s languages that it knows', async () => {
  const phone = createPhone();
  phone.services.system.region = () => ({
    languages: ['ca-ES', 'es-MX', 'en-US'],
    weekStartsOn: 1,
    uses24HourClock: true
  });
  renderApp(phone);
  expect(await tabNames()).toContain('Cápsulas');
});
