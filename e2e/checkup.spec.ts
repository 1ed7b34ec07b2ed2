import { sealCapsule } from './flows/compose';
import { expect, png, test } from './support';

test('Check my capsules names the damage, and About privacy the limits', async ({
  page,
  phone
}) => {
  const check = async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: /^Settings/ }).click();
    await page.getByRole('button', { name: /^Check my capsules/ }).click();
  };
  await phone.start();
  await sealCapsule(phone, { title: 'Lake', files: [png()] });
  await check();
  await expect(
    page.getByRole('dialog', { name: 'Nothing is damaged' })
  ).toContainText('1 capsule');
  await phone.expectAccessible();

  await phone.relaunch({ damage: 'storedFile' });
  await check();
  await expect(
    page.getByRole('dialog', { name: '1 item is damaged' })
  ).toContainText('“Lake”: a photo');
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^About privacy/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Amberpost sends nothing anywhere.' })
  ).toBeVisible();
  await expect(
    page.getByText('includes Amberpost’s encrypted files')
  ).toBeVisible();
  await phone.expectAccessible();
});
