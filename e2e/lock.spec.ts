import { fillCapsule, sealCapsule, startCapsule } from './flows/compose';
import {
  expect,
  HOUR,
  MINUTE,
  NOW,
  type Phone,
  png,
  SECOND,
  test,
  video
} from './support';

const heading = ({ page }: Phone, name: string) =>
  page.getByRole('heading', { name, exact: true });
const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function startUnlocked(
  phone: Phone,
  state: Parameters<Phone['start']>[0] = {}
) {
  await phone.start({ biometricLock: true, ...state });
  await phone.answerPrompt('Recognise');
  await expect(heading(phone, 'Timeline')).toBeVisible();
}

/** Cancels the prompt. A screen reader or a keyboard then finds only the lock. */
async function expectShutOut(phone: Phone) {
  const { page } = phone;
  await phone.answerPrompt('Cancel');
  await expect
    .poll(async () => (await page.getByRole('main').ariaSnapshot()).split('\n'))
    .toEqual([
      '- main:',
      '  - heading "Amberpost is locked" [level=1]',
      '  - button "Retry"',
      '  - button "Use device passcode"'
    ]);
  for (let presses = 0; presses < 5; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await expect(phone.prompt).toBeHidden();
}

test('acceptance 6: a minute in the background brings the prompt before any content', async ({
  page,
  phone
}) => {
  // Looks after every change to the page, so that no frame can slip by.
  let exposures = 0;
  await page.exposeFunction('noteExposure', () => exposures++);
  await page.addInitScript(`new MutationObserver(() => {
    if (document.querySelector('[role=tab]:not([inert] *)')) noteExposure();
  }).observe(document, { subtree: true, childList: true, attributes: true })`);

  await phone.start({ biometricLock: true, samples: 'month' });
  await expect(phone.prompt).toBeVisible();
  expect(exposures).toBe(0);
  await phone.answerPrompt('Recognise');
  await expect(heading(phone, 'Timeline')).toBeVisible();
  expect(exposures).toBeGreaterThan(0);

  await phone.leaveFor(59 * SECOND);
  await page.getByRole('tab', { name: 'Capsules' }).click();
  await expect(phone.prompt).toBeHidden();

  await phone.leaveFor(60 * SECOND);
  await expectShutOut(phone);
  await button(phone, 'Retry').click();
  await phone.answerPrompt('Recognise');
  await expect(heading(phone, 'Capsules')).toBeVisible();

  await phone.background();
  await expect(heading(phone, 'Amberpost')).toBeVisible();
  exposures = 0;
  await phone.pass(61 * SECOND);
  await phone.foreground();
  await expectShutOut(phone);
  expect(exposures).toBe(0);
});

test('a failure offers the passcode, and a phone without one lets its owner in', async ({
  page,
  phone
}) => {
  await phone.start({ biometricLock: true });
  await phone.answerPrompt('Fail');
  await expect(page.getByRole('alert')).toHaveText(/could not confirm/);
  await phone.expectAccessible();
  await button(phone, 'Use device passcode').click();
  await phone.answerPrompt('Passcode');
  await expect(heading(phone, 'Timeline')).toBeVisible();

  await phone.set({ enrollment: 'passcode' });
  await phone.leaveFor(MINUTE);
  await expect(page.getByText('No face or fingerprint')).toBeVisible();
  await phone.answerPrompt('Passcode');
  await expect(heading(phone, 'Timeline')).toBeVisible();

  await phone.set({ enrollment: 'none' });
  await phone.leaveFor(MINUTE);
  await expect(page.getByText('no longer has a passcode')).toBeVisible();
  await button(phone, 'Continue').click();
  await expect(heading(phone, 'Timeline')).toBeVisible();
});

test('turning the lock on or off takes a successful prompt', async ({
  page,
  phone
}) => {
  await phone.start();
  await page.getByRole('tab', { name: 'More' }).click();
  await button(phone, /^Settings/).click();
  const toggle = page.getByRole('switch', { name: 'Biometric lock' });
  for (const checked of [true, false]) {
    await toggle.click();
    await phone.answerPrompt('Fail');
    await expect(page.getByRole('alert').last()).toHaveText(
      /Nothing was changed/
    );
    await expect(toggle).toBeChecked({ checked: !checked });
    await toggle.click();
    await phone.answerPrompt('Recognise');
    await expect(toggle).toBeChecked({ checked });
    await expect
      .poll(() => phone.state())
      .toMatchObject({ shieldHolds: +checked });
    await expect(phone.prompt).toBeHidden();
  }
});

test('no sheet, toast, alert tap or clock moved back gets past it', async ({
  page,
  phone
}) => {
  await phone.start({ biometricLock: true });
  const picture = async () => {
    await expectShutOut(phone);
    await heading(phone, 'Amberpost is locked').click();
    return page.screenshot();
  };
  const unlock = async () => {
    await button(phone, 'Retry').click();
    await phone.answerPrompt('Recognise');
  };
  const overNothing = await picture();
  await unlock();

  await sealCapsule(phone, { title: 'Lake', unlockIn: 5 * MINUTE });
  await expect
    .poll(async () => (await phone.state()).pendingAlerts)
    .toHaveLength(1);
  await button(phone, /^Lake/).click();
  await button(phone, 'Delete').click();
  const sheet = page.getByRole('dialog', { name: 'Delete capsule' });
  await expect(sheet).toBeVisible();
  await phone.background();
  await phone.setClock(NOW - HOUR);
  await phone.foreground();
  expect((await picture()).equals(overNothing), 'the same pixels').toBe(true);
  await unlock();
  await expect(sheet).toBeVisible();

  await phone.background();
  await phone.pass(2 * HOUR);
  const alert = await phone.tapAlert();
  await expectShutOut(phone);
  await phone.relaunch({ tappedAlert: alert.id });
  await expectShutOut(phone);
  await expect(page.getByText('Remember the lake.')).toHaveCount(0);
  await unlock();
  await expect(page.getByText('Remember the lake.')).toBeVisible();
});

test('a video or voice note falls silent, and its plain copy goes', async ({
  page,
  phone
}) => {
  await page.addInitScript(`window.played = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      this.loop = true;
      await play.call(this);
      played.push(this);
    }`);
  const isPlaying = () => page.evaluate('played.some(media => !media.paused)');
  const plainCopies = async () =>
    (await phone.storedFiles())
      .map(({ path }) => path)
      .filter(path => path.startsWith('/cache'));
  await startUnlocked(phone);
  await sealCapsule(phone, {
    files: [await video(page)],
    voice: true,
    unlockIn: 2 * MINUTE
  });
  await phone.pass(2 * MINUTE);
  await button(phone, /Open next/).click();

  for (const name of [/^Play: Video/, /^Play: Voice note/]) {
    await button(phone, name).click();
    await expect.poll(isPlaying).toBe(true);
    await phone.leaveFor(MINUTE);
    await expect(phone.prompt).toBeVisible();
    await expect.poll(isPlaying).toBe(false);
    await phone.answerPrompt('Recognise');
  }
  await button(phone, 'Back').click();
  await expect.poll(plainCopies).toEqual([]);
});

test('two minutes in the picker or the camera lose neither letter nor photo', async ({
  page,
  phone
}) => {
  await startUnlocked(phone, { os: 'android' });
  await startCapsule(phone);
  await fillCapsule(phone, { letter: 'Half a thought' });
  const picker = page.waitForEvent('filechooser');
  await button(phone, 'Library').click();
  await picker;
  await phone.pass(2 * MINUTE);
  await (await picker).setFiles(png());
  await phone.answerPrompt('Recognise');
  await expect(button(phone, /^Remove/)).toHaveCount(1);

  await button(phone, 'Camera').click();
  await expect(button(phone, 'Take photo')).toBeEnabled();
  await phone.leaveFor(2 * MINUTE);
  await phone.answerPrompt('Recognise');
  await button(phone, 'Take photo').click();
  await expect(button(phone, /^Remove/)).toHaveCount(2);
  await expect(page.getByRole('textbox', { name: 'Letter' })).toHaveValue(
    'Half a thought'
  );
});
