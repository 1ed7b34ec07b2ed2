import { backUp, enterPassphrase, unlock } from './flows/backup';
import { sealCapsule } from './flows/compose';
import { expect, type Phone, png, test } from './support';

const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name });

const expectHeading = ({ page }: Phone, name: string) =>
  expect(page.getByRole('heading', { name })).toBeVisible();

const sealedFiles = async (phone: Phone) =>
  (await phone.storedFiles()).filter(({ path }) =>
    path.startsWith('/documents/media')
  );

test.beforeEach(async ({ phone }) => {
  await phone.start({ premium: true });
  await sealCapsule(phone, { title: 'Lake', files: [png()] });
});

test('a keystore that throws gets Retry, and a newer database an update', async ({
  page,
  phone
}) => {
  await phone.set({ keystore: 'busy' });
  await phone.relaunch();
  await expectHeading(phone, 'Your key is out of reach');
  await expect(page.getByRole('button')).toHaveText(['Retry']);
  await phone.expectAccessible();
  await phone.set({ keystore: 'working' });
  await button(phone, 'Retry').click();
  await expect(button(phone, /^Lake/)).toBeVisible();

  await phone.relaunch({ damage: 'newerDatabase' });
  await expectHeading(phone, 'Update Amberpost');
  await expect(page.getByRole('button')).toHaveCount(0);
  expect(await sealedFiles(phone)).toHaveLength(1);
});

test('a lost key is explained, and Restore needs no premium', async ({
  page,
  phone
}) => {
  const backup = await backUp(phone);
  await phone.relaunch({ premium: false });
  await expectHeading(phone, 'Timeline');
  const old = await sealedFiles(phone);
  await phone.set({ keys: {}, pendingAlerts: [] });
  await phone.relaunch();
  await expect(page.getByText('your data cannot be decrypted')).toBeVisible();
  await phone.expectAccessible();

  await unlock(phone, 'Restore a backup', backup, 'not the passphrase');
  await expect(page.getByText('Passphrase incorrect')).toBeVisible();
  expect(await sealedFiles(phone)).toEqual(old);
  await enterPassphrase(phone);
  await expect(button(phone, 'Replace all')).toBeVisible();
  await expect(button(phone, 'Merge')).toHaveCount(0);
  await button(phone, 'Replace all').click();

  await button(phone, /^Lake/).click();
  await expect
    .poll(async () => (await phone.state()).pendingAlerts)
    .toHaveLength(1);
  await button(phone, 'Open early').click();
  await button(phone, 'Open now').click();
  await expect(page.getByText('Remember the lake.')).toBeVisible();
  expect(await sealedFiles(phone)).toHaveLength(1);
});

test('Start over asks first, and never wipes an unreadable database', async ({
  phone
}) => {
  const old = await sealedFiles(phone);
  await phone.relaunch({ damage: 'unreadableDatabase' });
  await button(phone, 'Start over').click();
  await expect(button(phone, 'Start empty')).toBeVisible();
  await phone.expectAccessible();
  await button(phone, 'Cancel').click();
  await button(phone, 'Retry').click();
  await expectHeading(phone, 'Your capsules could not be read');
  await phone.expectAccessible();

  await button(phone, 'Start over').click();
  await button(phone, 'Start empty').click();
  await expectHeading(phone, 'No capsules yet');
  await sealCapsule(phone, { title: 'Again' });
  await phone.relaunch();
  await expect(button(phone, /^Again/)).toBeVisible();
  expect(await sealedFiles(phone)).toEqual(old);
});
