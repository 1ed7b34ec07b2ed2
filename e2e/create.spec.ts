import type { Page } from '@playwright/test';
import {
  expectSealed,
  fillCapsule,
  pressSeal,
  sealCapsule,
  startCapsule
} from './flows/compose';
import { expect, MINUTE, png, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('acceptance 1: a capsule two minutes ahead is locked under Today, with a countdown', async ({
  page,
  phone
}) => {
  await phone.start();
  await sealCapsule(phone, { title: 'First words', unlockIn: 2 * MINUTE });

  await expect(page.getByText(/^Capsule sealed until May 12/)).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([/^Today/]);
  const row = page.getByRole('button', { name: /^First words/ });
  await expect(row).toHaveAccessibleName(/Locked, opens in 2 minutes/);
  await expect(row.getByText('2m', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await phone.state()).pendingAlerts)
    .toMatchObject([{ text: 'A capsule is ready to open.' }]);
});

test('a letter with a photo, a video and a voice note outlives a killed app, and nothing plain is stored', async ({
  page,
  phone
}) => {
  const title = 'Zanzibar 🌊';
  const letter = 'The marmalade is under the stairs.\nשלום';
  const photo = png();
  await phone.start();
  await startCapsule(phone, 'Family Memory');
  await fillCapsule(phone, {
    title,
    letter,
    files: [photo],
    camera: 'Video',
    voice: true
  });
  const words = ['Zanzibar', 'marmalade'];
  const recordings = ['V_VP', 'A_OPUS', 'ftypisom'];
  const leaked = async (needles: (string | Buffer)[]) => {
    const stored = await phone.storedBytes();
    return needles.filter(needle => stored.includes(needle));
  };
  expect(await leaked([...words, ...recordings])).toEqual([]);

  await phone.relaunch();
  await page.getByRole('tab', { name: 'Create' }).click();
  await expect(page.getByText('3 attachments')).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Resume draft').click();
  await expect(field(page, 'Title')).toHaveValue(title);
  await expect(field(page, 'Letter')).toHaveValue(letter);
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    320
  );
  await phone.expectAccessible();

  // Previews are decrypted while the form is open, so the search can see them.
  const media = [photo.buffer, ...recordings];
  await button(page, 'Play: Video').click();
  await expect
    .poll(async () => (await leaked(media)).length)
    .toBeGreaterThan(1);

  await pressSeal(phone);
  await expectSealed(phone);
  await expect(page.getByRole('button', { name: /^Zanzibar/ })).toBeVisible();
  await expect.poll(() => leaked([...words, ...media])).toEqual([]);
  const paths = (await phone.storedFiles()).map(({ path }) => path);
  expect(paths.filter(path => path.startsWith('/cache'))).toEqual([]);
  expect(paths.filter(path => path.includes('/media/'))).toHaveLength(3);
});

test('each message appears at its field and in view, and the form keeps everything', async ({
  page,
  phone
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.start({ permissions: { camera: 'denied' } });
  await startCapsule(phone);
  const expectRefusal = async (message: string) => {
    await pressSeal(phone);
    await expect(page.getByText(message)).toBeInViewport({ ratio: 1 });
  };

  const tooLong = `${'word '.repeat(4000)}!`;
  await fillCapsule(phone, { letter: tooLong, unlockIn: 0 });
  await expectRefusal('Give it a title.');
  await fillCapsule(phone, { title: 'Long' });
  await expectRefusal('A letter can have up to 20,000 characters.');
  await expect(field(page, 'Letter')).toHaveValue(tooLong);
  await fillCapsule(phone, { letter: 'Short' });
  await expectRefusal('Choose a time at least 1 minute from now.');

  await expect(button(page, 'Camera')).toBeDisabled();
  await expect(page.getByText(/not allowed to use the camera/)).toBeVisible();
  const large = png();
  large.buffer = Buffer.concat([large.buffer, Buffer.alloc(2_000_000)]);
  await phone.set({ freeBytes: 3_000_000 });
  await fillCapsule(phone, { files: [large], preset: '1 week' });
  await expectRefusal('Not enough space');
  await phone.expectAccessible();

  await button(page, 'Back').click();
  await expect(page.getByText(/Leaving erases it/)).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Stay').click();
  await phone.set({ freeBytes: null });
  await button(page, 'Seal').dblclick();
  await expectSealed(phone);
  await expect(page.getByRole('button', { name: /^Long/ })).toHaveCount(1);
});

test('recordings are kept when the app is left, and the camera is off meanwhile', async ({
  page,
  phone
}) => {
  await phone.start({ os: 'android' });
  await startCapsule(phone);
  const timer = page.getByRole('timer');
  const awakeHolds = async () => (await phone.state()).awakeHolds;

  await button(page, 'Camera').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await phone.expectAccessible();
  await phone.background();
  await expect(page.locator('video')).toHaveCount(0);
  await phone.foreground();
  await page.getByRole('radio', { name: 'Video' }).click();
  await button(page, 'Start recording').click();
  await expect(timer).not.toHaveText('0:00');
  await phone.leaveFor(2 * MINUTE);
  await expect(button(page, 'Play: Video')).toBeVisible();

  await button(page, 'Voice').click();
  await expect(timer).not.toHaveText('0:00');
  await expect(page.getByRole('meter', { name: 'Sound level' })).toBeVisible();
  await expect.poll(awakeHolds).toBe(1);
  await phone.expectAccessible();
  await phone.leaveFor(2 * MINUTE);
  await expect(button(page, 'Play: Voice note')).toBeVisible();
  await expect.poll(awakeHolds).toBe(0);

  await button(page, 'Back').click();
  await startCapsule(phone, 'Future Letter');
  const question = page.getByRole('dialog', { name: 'You have a draft' });
  await expect(question.getByText('2 attachments')).toBeVisible();
  await phone.expectAccessible();
  await question.getByRole('button', { name: 'Resume draft' }).click();
  await fillCapsule(phone, { title: 'Heard and seen' });
  await pressSeal(phone);
  await expect(
    page.getByRole('dialog', { name: 'Alerts on time' })
  ).toBeVisible();
  await phone.expectAccessible();
});
