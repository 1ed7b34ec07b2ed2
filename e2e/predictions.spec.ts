import { DAY, expect, test } from './support';

test('acceptance 9: a prediction is judged after its lock, and accuracy shows 100%', async ({
  page,
  phone
}) => {
  const button = (name: string) => page.getByRole('button', { name });
  const tab = (name: string) => page.getByRole('tab', { name });
  const statement = 'My job title will be lighthouse keeper';
  await phone.start({ premium: true });
  await tab('More').click();
  await button('Future Predictions').click();
  await expect(page.getByText('—')).toBeVisible();
  await phone.expectAccessible();

  await button('New prediction').click();
  await page.getByRole('radio', { name: 'Career' }).click();
  await button('My job title will be…').click();
  await button('Lock prediction').click();
  await expect(page.getByRole('alert')).toHaveText('Finish the sentence.');
  await phone.expectAccessible();
  await page.keyboard.type('lighthouse keeper');
  await page.getByRole('radio', { name: '90%' }).click();
  await button('Back').click();
  await button('Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue(statement);
  await button('Lock prediction').dblclick();

  await expect(tab('Locked, 1')).toBeVisible();
  await expect(page.getByText('lighthouse')).toHaveCount(0);
  expect((await phone.storedBytes()).includes('lighthouse')).toBe(false);
  await phone.expectAccessible();

  await phone.background();
  await phone.pass(367 * DAY);
  const alert = await phone.tapAlert();
  expect(alert.text).toBe('A prediction is ready to judge.');
  await expect(tab('To Judge, 1')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText(statement)).toBeVisible();
  await expect(page.getByText('Written May 12, 2027')).toBeVisible();
  await button('Came True').click();
  await expect(page.getByText('100%', { exact: true })).toBeVisible();

  await tab('Judged, 1').click();
  await expect(
    page.getByRole('img', { name: 'Career: 100%, 1 of 1' })
  ).toBeVisible();
  await expect(
    page.getByText('When you were 90% sure, you were right 1 time in 1.')
  ).toBeVisible();
  await phone.expectAccessible();

  await button('Change verdict').click();
  await phone.expectAccessible();
  await button('Didn’t Happen').click();
  await expect(page.getByText('0 of 1 came true')).toBeVisible();

  await button('Delete prediction').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No verdicts yet')).toBeVisible();
});

test('the free plan shows what predictions are before the Paywall', async ({
  page,
  phone
}) => {
  await phone.start();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Future Predictions' }).click();
  await expect(page.getByText('Not even you can peek.')).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await expect(
    page.getByRole('button', { name: 'New prediction' })
  ).toBeVisible();
});
