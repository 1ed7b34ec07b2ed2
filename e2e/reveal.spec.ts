import type { Locator, Page } from '@playwright/test';
import { sealCapsule } from './flows/compose';
import { capsuleRow } from './flows/timeline';
import { DAY, expect, MINUTE, type Phone, png, test, video } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

const plainFiles = async (phone: Phone) =>
  (await phone.storedFiles())
    .map(({ path }) => path)
    .filter(path => path.startsWith('/cache/'));

const decodedWidth = (image: Locator) =>
  expect.poll(() =>
    image.evaluate((element: HTMLImageElement) => element.naturalWidth)
  );

/** Drags across a view, from one share of its width to another. */
async function drag(view: Locator, from: number, to: number) {
  const { mouse } = view.page();
  await view.hover();
  const { x, y, width, height } = (await view.boundingBox())!;
  await mouse.move(x + from * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + to * width, y + height / 2, { steps: 12 });
  await mouse.up();
}

test('acceptance 2: the alert holds no content, and a tap on it opens the capsule', async ({
  page,
  phone
}) => {
  await phone.start();
  await sealCapsule(phone, { title: 'Lake', unlockIn: 2 * MINUTE });
  await expect
    .poll(async () => (await phone.state()).pendingAlerts)
    .toHaveLength(1);
  await phone.background();
  expect((await phone.state()).shownAlerts).toEqual([]);
  await phone.pass(2 * MINUTE);

  expect((await phone.tapAlert()).text).toBe('A capsule is ready to open.');
  await expect(page.getByRole('heading', { name: 'Lake' })).toBeVisible();
  await expect(page.getByText('Remember the lake.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(
    page.getByRole('heading', { name: 'Nothing on its way' })
  ).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Read them again').click();
  await expect(
    capsuleRow(page, 'Lake').getByText('Opened', { exact: true })
  ).toBeVisible();
});

test('acceptance 3: a capsule a year out opens early, and is flagged', async ({
  page,
  phone
}) => {
  await phone.start();
  await sealCapsule(phone, {
    title: 'Lake',
    preset: '1 year',
    category: 'Travel'
  });
  await capsuleRow(page, 'Lake').click();
  await button(page, 'Open early').click();
  await expect(page.getByRole('dialog')).toContainText(
    /May 12, 2028, with 36[56] days/
  );
  await phone.expectAccessible();
  await button(page, 'Keep waiting').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Remember the lake.')).toHaveCount(0);

  await button(page, 'Open early').click();
  await button(page, 'Open now').click();
  await expect(page.getByText('Remember the lake.')).toBeVisible();
  await expect(page.getByText('Opened early')).toBeVisible();

  await button(page, 'Write back').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Re: Lake'
  );
  await expect(page.getByRole('radio', { name: 'Travel' })).toBeChecked();

  await phone.relaunch();
  await page.getByRole('tab', { name: 'Capsules' }).click();
  await expect(
    capsuleRow(page, 'Lake').getByText('Opened early')
  ).toBeVisible();
});

test('three years on, a tap that starts the app shows and plays all four', async ({
  page,
  phone
}) => {
  await phone.start();
  const clip = await video(page, { seconds: 4 });
  await sealCapsule(phone, {
    title: 'Lake',
    preset: '1 year',
    files: [png(), clip],
    voice: true
  });
  await phone.relaunch();
  await capsuleRow(page, 'Lake').click();
  for (const count of ['1 letter', '1 photo', '1 video', '1 voice note']) {
    await expect(page.getByText(count)).toBeVisible();
  }
  await phone.pass(3 * 366 * DAY);
  await phone.tapAlert({ coldStart: true });

  await expect(page.getByText('Written 3 years ago')).toBeVisible();
  await expect(page.getByText('Remember the lake.')).toBeVisible();
  await decodedWidth(button(page, 'Photo 1 of 1').locator('img')).toBe(320);
  expect(await plainFiles(phone)).toHaveLength(1);

  const player = page.locator('video');
  const videoTime = () =>
    player.evaluate((element: HTMLVideoElement) => element.currentTime);
  await test.step('the video plays and seeks', async () => {
    await button(page, 'Play: Video').click();
    await expect.poll(videoTime).toBeGreaterThan(0.5);
    await player.evaluate(
      (element: HTMLVideoElement) =>
        new Promise(resolve => {
          element.pause();
          element.addEventListener('seeked', () => resolve(null));
          element.currentTime = 0.25;
        })
    );
    expect(await videoTime()).toBeCloseTo(0.25);
    await expect(player).toHaveJSProperty('videoWidth', 320);
    await expect(player).toHaveJSProperty('controls', true);
  });

  await test.step('the voice note takes over, plays to its end, and seeks', async () => {
    const slider = page.getByRole('slider', { name: 'Position: Voice note' });
    await button(page, 'Play: Voice note').click();
    await expect(player).toHaveCount(0);
    await expect(slider).toHaveAttribute(
      'aria-valuetext',
      /^(0:(?!00)\d\d) of \1$/
    );
    await expect(button(page, 'Play: Voice note')).toBeVisible();
    await drag(slider, 0.9, 0);
    await expect(slider).toHaveAttribute('aria-valuenow', '0');
    await slider.click();
    await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
    await slider.press('Home');
    await expect(slider).toHaveAttribute('aria-valuenow', '0');
  });
  await phone.expectAccessible();

  await test.step('Share gives the letter and the original', async () => {
    const letter = await phone.shared(button(page, 'Share letter'));
    expect(letter.bytes.toString()).toBe(
      'Lake\nMay 12, 2027\n\nRemember the lake.'
    );
    const original = await phone.shared(button(page, 'Share: Video'));
    expect(original.bytes.equals(clip.buffer)).toBe(true);
  });

  await test.step('leaving stops the video for good, and Back removes every plain file', async () => {
    await button(page, 'Play: Video').click();
    await expect(player).toBeVisible();
    await phone.leaveFor(MINUTE);
    await expect(button(page, 'Play: Video')).toBeVisible();
    await expect(player).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(async () =>
      expect(await plainFiles(phone)).toEqual([])
    ).toPass();
  });
});

test('photos open full screen, turn, zoom and share, and a damaged one is named', async ({
  page,
  phone
}) => {
  const files = [300, 400, 500].map(width => png({ width }));
  await phone.start();
  await sealCapsule(phone, { title: 'Lake', preset: '1 week', files });
  await phone.relaunch({ damage: 'storedFile' });
  await phone.pass(8 * DAY);
  await button(page, 'Open next: Lake').click();
  await expect(
    page.getByRole('button', { name: '“Photo 3 of 3” is damaged' })
  ).toHaveText(/Damaged photo/);
  await expect(page.getByText('Remember the lake.')).toBeVisible();

  await button(page, 'Photo 1 of 3').click();
  const viewer = page.getByRole('dialog');
  const photo = viewer.getByRole('img');
  await decodedWidth(photo).toBe(300);
  await phone.expectAccessible();
  await drag(viewer, 0.9, 0.1);
  await expect(viewer).toHaveAccessibleName('Photo 2 of 3');
  await decodedWidth(photo).toBe(400);

  const shownWidth = () =>
    expect.poll(async () => Math.round((await photo.boundingBox())!.width));
  await viewer.dblclick();
  await shownWidth().toBe(975);
  await drag(viewer, 0.9, 0.1);
  await expect(viewer).toHaveAccessibleName('Photo 2 of 3');
  await viewer.dblclick();
  await shownWidth().toBe(390);

  await test.step('two fingers zoom', async () => {
    const touch = await page.context().newCDPSession(page);
    const fingers = (type: 'touchStart' | 'touchMove', apart: number) =>
      touch.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-apart, apart].map(offset => ({
          x: 195 + offset,
          y: 400
        }))
      });
    await fingers('touchStart', 30);
    for (let apart = 40; apart <= 160; apart += 10)
      await fingers('touchMove', apart);
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: []
    });
    await shownWidth().toBeGreaterThan(780);
  });

  const original = await phone.shared(button(page, 'Share: Photo 2 of 3'));
  expect(original.bytes.equals(files[1]!.buffer)).toBe(true);
  await button(page, 'Previous photo').click();
  await decodedWidth(photo).toBe(300);
  await shownWidth().toBe(390);
});
