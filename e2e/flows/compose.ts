// Makes capsules the way an owner does, in English:
//
//   await sealCapsule(phone, { title: 'Lake', unlockIn: 2 * MINUTE });
//
// To stop before the result, as at the free limit: `startCapsule`,
// `fillCapsule`, then `pressSeal`.
import { expect, MINUTE, type Phone } from '../support';
import type { InputFile } from '../support/media';

interface Capsule {
  title?: string;
  letter?: string;
  category?: string;
  preset?: '1 week' | '1 month' | '1 year' | '5 years';
  /** In milliseconds. The picker rounds it down to a whole minute. */
  unlockIn?: number;
  files?: InputFile[];
  camera?: 'Photo' | 'Video';
  voice?: boolean;
}

const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const choose = ({ page }: Phone, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Opens the form from the Create tab, on Blank or a ritual. */
export async function startCapsule(phone: Phone, name = 'Blank') {
  await phone.page.getByRole('tab', { name: 'Create' }).click();
  await button(phone, new RegExp(`^${name}\\.`)).click();
}

/** Sets both pickers, which take the phone's local time. */
export async function pickUnlockTime({ page }: Phone, instant: number) {
  const offset = await page.evaluate(
    time => new Date(time).getTimezoneOffset(),
    instant
  );
  const local = new Date(instant - offset * MINUTE).toISOString();
  await page
    .getByLabel('Unlock date', { exact: true })
    .fill(local.slice(0, 10));
  await page.getByLabel('Unlock time').fill(local.slice(11, 16));
}

async function stopAfterTwoSeconds(phone: Phone) {
  await expect(phone.page.getByRole('timer')).not.toHaveText(/^0:0[01]$/);
  await button(phone, 'Stop recording').click();
}

/** Fills in what is given, and waits for each attachment to be encrypted. */
export async function fillCapsule(phone: Phone, capsule: Capsule) {
  const { title, letter, category, preset, unlockIn, files, camera } = capsule;
  const field = (name: string) => phone.page.getByRole('textbox', { name });
  const attach = async (count: number, steps: () => Promise<unknown>) => {
    const attached = button(phone, /^Remove: /);
    const before = await attached.count();
    await steps();
    await expect(attached).toHaveCount(before + count);
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  };

  await expect(field('Title')).toBeVisible();
  if (title !== undefined) await field('Title').fill(title);
  if (letter !== undefined) await field('Letter').fill(letter);
  if (category) await choose(phone, category);
  if (files) {
    await attach(files.length, () =>
      phone.pickFiles(button(phone, 'Library'), files)
    );
  }
  if (camera) {
    await attach(1, async () => {
      await button(phone, 'Camera').click();
      if (camera === 'Photo') return button(phone, 'Take photo').click();
      await choose(phone, 'Video');
      await button(phone, 'Start recording').click();
      return stopAfterTwoSeconds(phone);
    });
  }
  if (capsule.voice) {
    await attach(1, async () => {
      await button(phone, 'Voice').click();
      await stopAfterTwoSeconds(phone);
    });
  }
  if (preset) await choose(phone, preset);
  if (unlockIn !== undefined) {
    await pickUnlockTime(phone, (await phone.now()) + unlockIn);
  }
}

export const pressSeal = (phone: Phone) => button(phone, 'Seal').click();

/** Waits until the sealing is over and Timeline takes taps. */
export async function expectSealed({ page }: Phone) {
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Sealed' })).toHaveCount(0);
}

/** From any home tab to Timeline, with one more capsule. */
export async function sealCapsule(phone: Phone, capsule: Capsule = {}) {
  const { unlockIn, ...rest } = capsule;
  await startCapsule(phone);
  await fillCapsule(phone, {
    title: 'To me, later',
    letter: 'Remember the lake.',
    ...rest
  });
  if (unlockIn !== undefined) {
    // From the start of a minute, so that rounding leaves all of the wait.
    await phone.pass(MINUTE - ((await phone.now()) % MINUTE));
    await fillCapsule(phone, { unlockIn });
  }
  await pressSeal(phone);
  await expectSealed(phone);
}
