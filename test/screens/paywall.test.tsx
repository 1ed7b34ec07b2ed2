import { screen, waitFor } from '@testing-library/react-native';
import { readSettings } from '~/app/lib/settings/settings';
import failures from '~/i18n-locales/en/failures';
import { createPhone } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

async function showPaywall(state, services = {}) {
  const phone = createPhone(state);
  Object.assign(phone.services, services);
  const journal = await phone.open();
  renderApp(phone);
  await press('More', 'tab');
  await press('Premium, 0 of 20 free capsules');
  return { ...phone, plan: () => journal.read(readSettings) };
}

const FREE = { premium: false, purchaseToken: '' };

test.each([
  ['Buy', {}],
  ['Restore purchase', { purchased: true }]
])('%s grants premium and leads back', async (button, state) => {
  const { plan } = await showPaywall(state);
  await screen.findByText('$14.99, one time');
  expect(screen.getByText('Premium themes')).toBeOnTheScreen();
  await press(button);
  await press('Premium, Yours for life');
  await heading('Thank you');
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  expect(await plan()).toMatchObject({
    premium: true,
    purchaseToken: 'test-purchase'
  });
});

test.each([
  ['Buy', 'unreachable', 'storeUnreachable'],
  ['Buy', 'cancels', 'purchaseCancelled'],
  ['Buy', 'refuses', 'purchaseRefused'],
  ['Restore purchase', 'unreachable', 'storeUnreachable'],
  ['Restore purchase', 'working', 'nothingToRestore']
])('%s, store %s: the plan stays, with %s', async (button, store, code) => {
  const { handset, plan } = await showPaywall();
  await screen.findByText('$14.99, one time');
  handset.set({ store });
  await press(button);
  await screen.findByText(failures[code]);
  expect(await plan()).toMatchObject(FREE);
});

test('without a store there is no price, and nothing is granted', async () => {
  const { plan } = await showPaywall({ purchased: true }, { purchases: null });
  await screen.findByText(failures.storeUnreachable);
  await press('Buy');
  await waitFor(() =>
    expect(screen.getAllByText(failures.storeUnreachable)).toHaveLength(2)
  );
  expect(await plan()).toMatchObject(FREE);
});
