import { sealCapsule } from './flows/compose';
import { DAY, expect, HOUR, test } from './support';

test('acceptance 12: capsules on 3 consecutive days make a streak of 3', async ({
  page,
  phone
}) => {
  await phone.start();
  for (const title of ['Wednesday', 'Thursday', 'Friday']) {
    if (title !== 'Wednesday') await phone.leaveFor(DAY);
    await sealCapsule(phone, { title });
  }
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByLabel('Current streak: 3 days')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'This week' })
  ).toHaveAccessibleName(
    'This week, bar chart. Wednesday: 1 capsule. Thursday: 1 capsule. Friday: 1 capsule.'
  );
  await expect(page.getByRole('button', { name: 'opens in' })).toHaveCount(3);
  await phone.expectAccessible();

  await phone.leaveFor(2 * DAY);
  await expect(page.getByLabel('Current streak: 0 days')).toBeVisible();
  await expect(page.getByLabel('Longest streak: 3 days')).toBeVisible();
  await page.getByRole('button', { name: 'About: Streaks' }).click();
  await expect(page.getByRole('dialog', { name: 'Streaks' })).toBeVisible();
  await phone.expectAccessible();
});

test('the daily reminder fires at the chosen time', async ({ page, phone }) => {
  await phone.start({ os: 'android' });
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('0 of 20 free capsules')).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('11:30');
  await expect
    .poll(() => phone.state())
    .toMatchObject({
      pendingAlerts: [{ daily: { hour: 11, minute: 30 } }]
    });
  await phone.expectAccessible();

  await phone.background();
  await phone.pass(2 * HOUR);
  expect((await phone.state()).shownAlerts).toMatchObject([
    { text: 'Take a moment to reflect on today.' }
  ]);
});
