import { expect, HOUR, NOW, type Phone, test } from './support';

const panelOf = ({ page }: Phone) =>
  page.getByRole('complementary', { name: 'Dev panel' });

const button = (phone: Phone, name: string) =>
  panelOf(phone).getByRole('button', { name });

const choose = (phone: Phone, name: string, label: string) =>
  panelOf(phone).getByRole('combobox', { name }).selectOption({ label });

const timeline = ({ page }: Phone) =>
  page.getByRole('heading', { name: 'Timeline' });

test('on a phone the handle covers nothing, and can be hidden', async ({
  page,
  phone
}) => {
  await phone.start({ showsPanel: true });
  await expect(timeline(phone)).toBeVisible();
  const handle = button(phone, 'Dev panel');
  const app = page.getByRole('main');
  expect(await handle.boundingBox()).toMatchObject({ y: 0, height: 24 });
  expect(await app.boundingBox()).toMatchObject({ y: 24, height: 820 });

  await handle.click();
  await button(phone, 'Hide').click();
  await expect(handle).toBeHidden();
  expect(await app.boundingBox()).toMatchObject({ y: 0, height: 844 });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel changes the clock and the phone', async ({ page, phone }) => {
    await phone.start({ showsPanel: true });
    await expect(timeline(phone)).toBeVisible();
    expect(await page.getByRole('main').boundingBox()).toMatchObject({
      width: 390,
      height: 844
    });
    await phone.expectAccessible();

    const hoursOn = async () => Math.round(((await phone.now()) - NOW) / HOUR);
    await button(phone, '+1 week').click();
    await button(phone, 'Set back a day').click();
    expect(await hoursOn()).toBe(6 * 24);
    await page.getByLabel('Clock setting').fill('2027-05-11T10:00');
    await button(phone, 'Set clock').click();
    await expect.poll(hoursOn).toBe(-24);

    await choose(phone, 'Camera', 'Denied');
    await choose(phone, 'Disk', 'Full');
    await choose(phone, 'Outcome', 'Unreachable');
    await choose(phone, 'Screen lock', 'Passcode only');
    await phone.relaunchedBy(() => choose(phone, 'System', 'Android'));
    expect(
      await page.evaluate(({ services } = window) =>
        Promise.all([
          services.media.permission('camera'),
          services.files.freeSpace(),
          services.purchases?.getPrice().catch(error => error.code),
          services.biometrics.enrollment(),
          services.system.os
        ])
      )
    ).toEqual(['denied', 0, 'storeUnreachable', 'passcode', 'android']);

    const textSize = () =>
      timeline(phone).evaluate(text =>
        parseFloat(getComputedStyle(text).fontSize)
      );
    const normal = await textSize();
    await choose(phone, 'Text size', 'Doubled');
    expect(await textSize()).toBe(2 * normal);
  });

  test('the panel loads samples, shows their alerts and erases them', async ({
    page,
    phone
  }) => {
    await phone.start({ showsPanel: true });
    await phone.relaunchedBy(button(phone, 'A month'));
    const capsule = page.getByText('Before the big interview');
    await expect(capsule).toBeVisible();

    await button(phone, 'Background').click();
    await choose(phone, 'Alerts', 'Allowed');
    await button(phone, 'Resume').click();
    await expect(panelOf(phone)).toContainText('11 scheduled');
    await button(phone, 'Background').click();
    await button(phone, 'Skip to the next').click();
    const home = page.getByRole('region', { name: 'Home screen' });
    await home.getByRole('button', { name: 'A capsule is ready' }).click();
    await expect(home).toBeHidden();
    await expect(page.getByText('ironed the same shirt')).toBeVisible();

    await button(phone, 'Skip to the next').click();
    await phone.relaunchedBy(button(phone, 'Cold start'));
    await expect(page.getByText('Day one went well')).toBeVisible();

    await phone.relaunchedBy(button(phone, 'Erase the phone'));
    await expect(page.getByText('No capsules yet')).toBeVisible();
  });

  for (const [fault, heading] of [
    ['Lose the key', 'This phone lost your key'],
    ['Unreadable database', 'Your capsules could not be read'],
    ['Newer database', 'Update Amberpost']
  ] as const) {
    test(`the app notices "${fault}"`, async ({ page, phone }) => {
      await phone.start({ showsPanel: true, samples: 1 });
      await phone.relaunchedBy(button(phone, fault));
      await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    });
  }

  test('the panel damages exactly one stored file', async ({ phone }) => {
    const media = async () =>
      (await phone.storedFiles())
        .filter(({ path }) => path.startsWith('/documents/media/'))
        .map(({ bytes }) => bytes.toString('hex', 0, 64));
    await phone.start({ showsPanel: true, samples: 'month' });
    const sound = await media();
    await phone.relaunchedBy(button(phone, 'Damage the newest file'));
    const changed = (await media()).filter(start => !sound.includes(start));
    expect(changed).toHaveLength(1);
  });
});
