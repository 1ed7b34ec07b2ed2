import { sealCapsule } from './flows/compose';
import { DAY, expect, test } from './support';

test('capsules are searched, filtered, sorted and deleted', async ({
  page,
  phone
}) => {
  const button = (name: string) => page.getByRole('button', { name });
  const rows = page.getByRole('button', { name: /, (Travel|Work), / });
  const search = page.getByRole('searchbox');
  const inSheet = async (name: string) => {
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    await phone.expectAccessible();
  };

  await phone.start();
  await sealCapsule(phone, {
    title: 'Łódź in May',
    letter: 'We saw a héron by the mill.',
    category: 'Travel',
    preset: '1 week'
  });
  await sealCapsule(phone, {
    title: 'New job',
    letter: 'heron',
    category: 'Work'
  });
  await phone.leaveFor(8 * DAY);
  await page.getByRole('tab', { name: 'Capsules' }).click();

  await search.fill('HERON');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await phone.expectAccessible();
  await button('Clear filters').click();
  await button('Łódź in May').click();
  await expect(page.getByText('We saw a héron by the mill.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await search.fill('HERON lodz');
  await expect(rows).toHaveText([/Łódź in May.*We saw a héron by the mill/]);
  await expect(rows.getByText('héron', { exact: true })).toBeVisible();
  await phone.expectAccessible();
  expect((await phone.storedBytes()).toString()).not.toMatch(
    /h[eé]ron|lodz in/i
  );
  await button('Clear search').click();

  await button('Sort: Newest first').click();
  await inSheet('Sort');
  await page.getByRole('radio', { name: 'A to Z' }).click();
  const top = async (name: string) => (await button(name).boundingBox())!.y;
  expect(await top('Łódź in May')).toBeLessThan(await top('New job'));

  await button('Filters').click();
  await page.getByRole('checkbox', { name: 'Locked' }).click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await inSheet('Filters');
  await button('Done').click();
  await expect(rows).toHaveText([/New job/]);
  await expect(page.getByRole('checkbox')).toHaveText([/Locked/, /Work/]);

  await rows.click({ delay: 1500 });
  await inSheet('Capsule');
  await expect(button('Export')).toBeVisible();
  await button('Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete capsule' })
    .locator(button('Delete'))
    .click();
  await button('Clear filters').click();
  await expect(rows).toHaveText([/Łódź in May/]);
});

test('a long list mounts only the rows in view', async ({ page, phone }) => {
  await phone.start({ samples: 1000, premium: true });
  await page.getByRole('tab', { name: 'Capsules' }).click();
  const count = page.getByText('1,000 capsules');
  await count.hover();
  await page.mouse.wheel(0, 50_000);
  await expect(count).not.toBeInViewport();
  const rows = page.getByRole('button', { name: /, (Locked|Ready|Opened)/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);

  await page.getByRole('searchbox').pressSequentially('kyoto');
  await expect(page.getByText(/^\d+ capsules$/)).toBeInViewport();
});
