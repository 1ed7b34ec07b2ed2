import {
  expectSealed,
  fillCapsule,
  pressSeal,
  startCapsule
} from './flows/compose';
import { expect, type Phone, test } from './support';

const CAPSULE = { title: 'The twenty-first', letter: 'Do not lose this.' };

async function sealIntoPaywall(phone: Phone) {
  await phone.start({ samples: 20, premium: false });
  await startCapsule(phone);
  await fillCapsule(phone, CAPSULE);
  await pressSeal(phone);
  await expect(phone.page.getByText('Your free plan is full')).toBeVisible();
}

async function expectLetterInForm({ page }: Phone) {
  const field = (name: string) => page.getByRole('textbox', { name });
  await expect(field('Title')).toHaveValue(CAPSULE.title);
  await expect(field('Letter')).toHaveValue(CAPSULE.letter);
}

async function expectCapsules({ page }: Phone, count: number) {
  await page.getByRole('tab', { name: 'Capsules' }).click();
  await expect(
    page.getByText(`${count} capsules`, { exact: true })
  ).toBeVisible();
}

test('acceptance 4: at 20 free capsules, Seal opens Paywall and saves nothing', async ({
  page,
  phone
}) => {
  await sealIntoPaywall(phone);
  for (const text of ['Your letter is kept', '$14.99', 'Coming later']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await phone.expectAccessible();

  await phone.set({ store: 'cancels' });
  await page.getByRole('button', { name: 'Buy' }).click();
  await expect(page.getByText('Purchase canceled')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectLetterInForm(phone);
  await phone.relaunch();
  await expectCapsules(phone, 20);
});

test('acceptance 5: after a purchase, the 21st capsule seals', async ({
  page,
  phone
}) => {
  await sealIntoPaywall(phone);
  await page.getByRole('button', { name: 'Buy' }).click();
  await expectLetterInForm(phone);
  await pressSeal(phone);
  await expectSealed(phone);
  await phone.relaunch();
  await expectCapsules(phone, 21);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Premium, Yours for life' }).click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await phone.expectAccessible();
});
