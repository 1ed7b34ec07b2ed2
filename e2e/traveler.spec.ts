import type { Locator, Page } from '@playwright/test';
import { DAY, expect, type Phone, test } from './support';
import type { InputFile } from './support/media';
import { decodeJpeg, pixelsOf, PLACE, target } from './support/pictures';

test.use({ deviceScaleFactor: 2, hasTouch: true });

const BEFORE = {
  width: 900,
  height: 1200,
  ground: 'red',
  dot: 'lime'
} as const;
const AFTER = {
  width: 1600,
  height: 1200,
  ground: 'blue',
  dot: 'magenta'
} as const;

const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
const dialog = (page: Page, name: string) => page.getByRole('dialog', { name });
/** The list beneath a project holds the same status. */
const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });

const slider = (page: Page) =>
  page.getByRole('slider', { name: 'Compare before and after' });

async function openTraveler(phone: Phone) {
  await phone.start({ premium: true });
  await phone.page.getByRole('tab', { name: 'More' }).click();
  await button(phone.page, /^Time Traveler/).click();
}

async function startProject(phone: Phone, photo: InputFile) {
  const { page } = phone;
  await button(page, 'New project').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('The lemon tree');
  await phone.pickFiles(button(page, 'Choose photo'), [photo]);
  await expect(page.getByRole('img', { name: 'Before photo' })).toBeVisible();
  await page.getByRole('radio', { name: 'Plant Growth' }).click();
  await phone.expectAccessible();
  await button(page, 'Start project').click();
  await expect(shown(page, '92 days to go')).toBeVisible();
}

async function addAfter(phone: Phone, photo: InputFile) {
  const { page } = phone;
  await button(page, 'Add after photo').click();
  await phone.pickFiles(button(page, 'Choose photo'), [photo]);
  await button(page, 'Use this photo').click();
  await slider(page).hover();
}

/** A point on the screen, from shares of an element's size. */
async function pointsOn(locator: Locator) {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  return (x: number, y = 0.5) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height
  });
}

/** Puts fingers down, moves them through `at(0)` to `at(1)`, and lifts them. */
async function touch(
  page: Page,
  at: (share: number) => { x: number; y: number }[]
) {
  const STEPS = 30;
  const screen = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: at(step / STEPS).map((point, id) => ({ ...point, id }))
    });
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: []
  });
}

async function share(phone: Phone) {
  const { page } = phone;
  await button(page, 'Share').click();
  const sheet = dialog(page, 'Share picture');
  await expect(sheet.getByRole('img', { name: /side by side/ })).toBeVisible();
  await phone.expectAccessible();
  const file = await phone.shared(button(sheet, 'Share'));
  await expect(sheet).toBeHidden();
  return { ...file, picture: await decodeJpeg(page, file.bytes) };
}

const expectRound = ({ width, height }: { width: number; height: number }) =>
  expect(Math.abs(width / height - 1)).toBeLessThan(0.03);

const plainFiles = async (phone: Phone) =>
  (await phone.storedFiles())
    .map(({ path }) => path)
    .filter(path => path.startsWith('/cache/'));

test('acceptance 10: the reveal follows the finger, and Share produces an image', async ({
  page,
  phone
}) => {
  await openTraveler(phone);
  await phone.expectAccessible();
  await startProject(phone, await target(page, { ...BEFORE, orientation: 6 }));
  await phone.expectAccessible();
  await phone.pass(92 * DAY);
  await expect(shown(page, 'Time for the after photo')).toBeVisible();
  await addAfter(phone, await target(page, { ...AFTER, orientation: 3 }));
  await expect(shown(page, '3 months later')).toBeVisible();
  await phone.expectAccessible();

  const point = await pointsOn(slider(page));
  await page.mouse.down();
  for (const share of [0.15, 0.85, 0.3]) {
    await page.mouse.move(point(share).x, point(share).y, { steps: 6 });
    await expect(async () => {
      const { at } = await pixelsOf(slider(page));
      expect([at(share - 0.02, 0.8), at(share + 0.02, 0.8)]).toEqual([
        'red',
        'blue'
      ]);
      expect([at(0.05, 0.2), at(0.95, 0.2)]).toEqual(['cyan', 'cyan']);
    }).toPass({ timeout: 30_000 });
  }
  // React has not heard of the drag yet.
  await expect(slider(page)).toHaveAttribute('aria-valuenow', '50');
  await page.mouse.up();
  await expect(slider(page)).toHaveAttribute('aria-valuenow', '30');

  for (const [key, dot] of [
    ['Home', 'magenta'],
    ['End', 'lime']
  ] as const) {
    await slider(page).press(key);
    await expect(async () =>
      expectRound((await pixelsOf(slider(page))).find(dot))
    ).toPass({ timeout: 30_000 });
  }

  const { name, bytes, picture } = await share(phone);
  expect(name).toBe('The-lemon-tree.jpg');
  expect(picture.width).toBe(2400);
  expect([bytes.includes('Exif'), bytes.includes(PLACE)]).toEqual([
    false,
    false
  ]);
  const [before, after] = [picture.find('red'), picture.find('blue')];
  expect(before.right).toBeLessThan(1200);
  expect(after.left).toBeGreaterThan(1200);
  const { top } = picture.find('cyan');
  for (const photo of [before, after]) {
    expect(photo.width).toBeGreaterThan(1000);
    expect((photo.top - top) / (photo.bottom - top)).toBeCloseTo(1 / 4, 1);
  }
  expectRound(picture.find('lime'));
  expectRound(picture.find('magenta'));

  await button(page, 'Back').click();
  await expect(
    button(page, 'The lemon tree, Plant Growth, 3 months later')
  ).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Back').click();
  await expect.poll(() => plainFiles(phone)).toEqual([]);
});

test('a 48 megapixel photo is lined up by touch, and shared that way', async ({
  page,
  phone
}) => {
  await openTraveler(phone);
  await startProject(phone, await target(page, BEFORE));
  await addAfter(
    phone,
    await target(page, { ...AFTER, width: 6000, height: 8000, orientation: 8 })
  );

  await button(page, 'Line up').click();
  await phone.expectAccessible();
  const point = await pointsOn(page.getByRole('img', { name: /see-through/ }));
  const readout = page.getByText(/^Zoom \d/);
  await touch(page, share =>
    [-1, 1].map(side =>
      point(0.5 + side * (0.15 + share / 5), 0.5 + (side * share) / 8)
    )
  );
  // The fingers spread to 259% and turn 25°, less what starts each gesture.
  await expect(readout).toHaveText(
    /Zoom (1[5-9]|2[0-5])\d%, turned (1[5-9]|2[0-5])/
  );
  await button(page, 'Reset').click();
  await expect(readout).toHaveText('Zoom 100%, turned 0°');

  await touch(page, share => [point(0.5 + share / 5)]);
  await button(page, 'Zoom in').click({ clickCount: 5 });
  await button(page, 'Turn right').click({ clickCount: 10 });
  await expect(readout).toHaveText('Zoom 110%, turned 5°');
  await button(page, 'Save').click();
  await expect(dialog(page, 'Line up')).toBeHidden();

  const { picture } = await share(phone);
  const [before, after] = [picture.find('lime'), picture.find('magenta')];
  expectRound(after);
  expect(after.width / before.width).toBeCloseTo(1.1, 1);
  expect(after.left - picture.find('blue').left).toBeGreaterThan(
    before.left - picture.find('red').left + 150
  );

  // A finger that moves up the slider scrolls the page instead.
  const onSlider = await pointsOn(slider(page));
  await touch(page, share => [onSlider(0.8, 0.9 - share / 2)]);
  await expect(
    page.getByRole('heading', { name: 'The lemon tree' })
  ).not.toBeInViewport();
  await expect(slider(page)).toHaveAttribute('aria-valuenow', '50');
});

test('the ghost covers exactly the viewfinder, and a broken file is refused', async ({
  page,
  phone
}) => {
  await openTraveler(phone);
  const photo = await target(page, { ...BEFORE, width: 1500, height: 1000 });
  await startProject(phone, photo);
  await button(page, 'Add after photo').click();

  await phone.pickFiles(button(page, 'Choose photo'), [
    { ...photo, buffer: photo.buffer.subarray(0, 100) }
  ]);
  await expect(page.getByText('This file is not a picture.')).toBeVisible();
  await expect(button(page, 'Use this photo')).toBeDisabled();
  await phone.expectAccessible();

  await button(page, 'Take photo').click();
  const camera = dialog(page, 'Camera');
  await button(camera, 'Take photo').click({ trial: true });
  const ghost = (await camera
    .getByRole('img', { name: 'Before photo' })
    .boundingBox())!;
  expect(ghost).toEqual(await camera.locator('video').boundingBox());
  expect(ghost.width / ghost.height).toBeCloseTo(1.5);
  await phone.expectAccessible();
  await button(camera, 'Take photo').click();
  await button(page, 'Use this photo').click();
  await expect(slider(page)).toBeVisible();

  await button(page, 'Delete project').click();
  await button(dialog(page, 'Delete project'), 'Delete').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect.poll(() => plainFiles(phone)).toEqual([]);
});
