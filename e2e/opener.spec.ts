import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Locator, Page } from '@playwright/test';
import { buildOpener } from '../scripts/buildOpener';
import {
  CHUNK,
  fileOf,
  frame,
  idOf,
  PASSPHRASE,
  readFrames
} from '../test/support/referenceFormat';
import { backUp } from './flows/backup';
import { expect, png, test } from './support';
import { expectAccessible } from './support/accessibility';

/** Both were written by the app. */
const [backup, exported] = ['backup.amberpost', 'export.zip'].map(name =>
  readFileSync(join(__dirname, '../test/fixtures/v1', name))
) as [Buffer, Buffer];

test.beforeEach(async ({ page }) => {
  const path = test.info().outputPath('opener.html');
  writeFileSync(path, buildOpener());
  await page.context().setOffline(true);
  await page.clock.setFixedTime('2030-01-05T12:00:00Z');
  await page.goto(pathToFileURL(path).href);
});

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

function choose(page: Page, file: Buffer) {
  const path = test.info().outputPath('picked.bin');
  writeFileSync(path, file);
  const picker = page.getByLabel(/Choose a backup|Elige una copia/);
  return picker.setInputFiles([]).then(() => picker.setInputFiles(path));
}

async function unlock(page: Page, file: Buffer, passphrase = PASSPHRASE) {
  await choose(page, file);
  await page.getByLabel(/Passphrase|Frase de contraseña/).fill(passphrase);
  await page.keyboard.press('Enter');
}

async function save(link: Locator) {
  const [download] = await Promise.all([
    link.page().waitForEvent('download'),
    link.click()
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path())
  };
}

test('the opener lists a backup, and asks before opening a capsule early', async ({
  page
}) => {
  await expectAccessible(page);
  await unlock(page, backup, `${PASSPHRASE} `);
  await expect(page.getByRole('listitem')).toHaveText([
    /One year on.*Ready/,
    /Ten kilometres.*Opened early/,
    /The summer at the lake.*Opens on Jan 5, 2090.*Locked/,
    /Lemon tree.*Complete/,
    /The cabin.*Jun 1, 2090.*In progress/,
    /moved to the coast.*80%.*Came True/,
    /Phones will last a week.*To judge/i,
    /Sealed prediction.*Locked/
  ]);
  expect(await page.content()).not.toContain('still freeze');
  await expectAccessible(page);

  await press(page, /summer at the lake/);
  await expect(page.getByRole('dialog')).toContainText('60 years from now');
  await expectAccessible(page);
  await press(page, 'Keep sealed');
  expect(await page.content()).not.toContain('The water was cold');

  await press(page, /One year on/);
  await expect(
    page.getByText('Did you keep the <b>promise</b>?')
  ).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /One year on/ })).toBeFocused();

  await press(page, /Lemon tree/);
  for (const name of ['Before', 'After']) {
    await expect(page.getByRole('img', { name })).toHaveJSProperty(
      'naturalWidth',
      200
    );
  }
  await expectAccessible(page);
});

test('the opener shows a backup that was just made in the app', async ({
  page,
  newPhone
}) => {
  const phone = await newPhone();
  await phone.start({ premium: true, samples: 'month' });
  const { buffer } = await backUp(phone);
  const frames = readFrames(buffer);
  const isUnique = (title: string) =>
    frames.filter(each => each.title?.includes(title)).length === 1;
  const { title, body } = frames.find(
    each => each.body && each.openedAt && isUnique(each.title)
  );

  await unlock(page, buffer);
  await press(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('article')).toContainText(body);
});

test('the opener shows, plays and saves all of an export', async ({ page }) => {
  await unlock(page, exported);
  await press(page, /summer at the lake/);
  await press(page, 'Open early');
  await expect(page.getByText('¿Te acuerdas? 🌅')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
    'naturalWidth',
    320
  );
  for (const name of ['Video 1', 'Voice note 1']) {
    const player = page.getByLabel(name, { exact: true });
    await player.evaluate((media: HTMLMediaElement) => media.play());
    await expect(player).toHaveJSProperty('ended', true);
  }
  await expectAccessible(page);

  const frames = readFrames(backup);
  const [photo, video, voice] = frames.filter(
    each => each.frame === 'attachment'
  );
  const saved = [];
  for (const link of await page.getByRole('link').all())
    saved.push(await save(link));
  expect(saved).toEqual([
    { name: 'The summer at the lake.txt', bytes: Buffer.from(frames[1].body) },
    { name: 'The summer at the lake - Photo 1.jpg', bytes: photo.media },
    { name: 'The summer at the lake - Video 1.mp4', bytes: video.media },
    { name: 'The summer at the lake - Voice note 1.m4a', bytes: voice.media }
  ]);
});

test('the opener gives each bad file its own message', async ({ page }) => {
  const problem = page.getByRole('alert');
  await choose(page, Buffer.of());
  await expect(problem).toHaveText('This file is empty.');
  await choose(page, png().buffer);
  await expect(problem).toContainText('not an Amberpost backup');
  await choose(page, Buffer.from(backup).fill(2, 9, 10));
  await expect(problem).toContainText('A newer Amberpost');
  await unlock(page, fileOf([frame.capsule(), frame.capsule()]));
  await expect(problem).toContainText('not valid');
  await unlock(page, backup, 'wrong horse battery');
  await expect(problem).toHaveText('Passphrase incorrect or file damaged');
  await expectAccessible(page);
});

test('the opener right-aligns a Hebrew line in an English letter', async ({
  page
}) => {
  const body = 'Dear me,\nמה שלומך?';
  const openedAt = '2030-01-01T00:00:00.000Z';
  await unlock(
    page,
    fileOf([
      frame.capsule({ title: 'Mixed', body, openedAt, openedEarly: true })
    ])
  );
  await press(page, 'Mixed');

  const rightMargin = await page.getByText('Dear me,').evaluate(paragraph => {
    const range = new Range();
    range.selectNodeContents(paragraph);
    return (
      paragraph.getBoundingClientRect().right -
      range.getBoundingClientRect().right
    );
  });

  expect(rightMargin).toBeLessThan(1);
});

test('the opener keeps titles as text, and its policy forbids connections', async ({
  page
}) => {
  const title = '<img src=x onerror=alert(1)> {{date}} $t(opener.title)';
  await unlock(page, fileOf([frame.capsule({ title })]));
  await press(page, title);
  await expect(page.getByRole('dialog')).toContainText(
    `“${title}” is meant for January 2, 2090`
  );
  await expect(page.getByRole('img')).toHaveCount(0);

  const refused = await page.evaluate(
    () =>
      new Promise(resolve => {
        addEventListener('securitypolicyviolation', event =>
          resolve(event.effectiveDirective)
        );
        fetch('data:,').then(
          () => resolve('allowed'),
          () => {}
        );
      })
  );
  expect(refused).toBe('connect-src');
});

test('the opener loads a large file on request, and rescues what damage spared', async ({
  page
}) => {
  const media = randomBytes(31_000_000);
  const file = fileOf([
    frame.capsule({ unlockAt: '2021-01-01T00:00:00Z' }),
    frame.attachment({ id: idOf(6), media: randomBytes(3 * CHUNK) }),
    frame.attachment({ kind: 'video', mime: 'video/mp4', media }),
    frame.attachment({ id: idOf(7), media: randomBytes(3 * CHUNK) })
  ]);
  file[1.5 * CHUNK]! ^= 1;
  await unlock(page, file.subarray(0, -CHUNK));
  await expect(page.getByRole('alert')).toContainText(
    'Only what could be read'
  );
  await press(page, /Lake/);
  await expect(page.getByText('Cold water.')).toBeVisible();
  await expect(page.getByRole('figure', { name: /Photo 1/ })).toContainText(
    'damaged'
  );
  await press(page, 'Load: Video 1');
  await expect(page.getByText('This browser cannot show it')).toBeVisible();
  const { bytes } = await save(
    page.getByRole('link', { name: 'Save: Video 1' })
  );
  expect(bytes.equals(media)).toBe(true);
  await expectAccessible(page);
});

test.describe('in Spanish on a small screen', () => {
  test.use({ locale: 'es-ES', viewport: { width: 320, height: 568 } });

  test('the opener pages and searches a long list', async ({ page }) => {
    const capsules = Array.from({ length: 120 }, (_, index) =>
      frame.capsule({
        id: idOf(index),
        title: `Día ${index} ${'W'.repeat(70)}`
      })
    );
    await unlock(page, fileOf(capsules));
    await expect(page.getByRole('listitem')).toHaveCount(50);
    await press(page, 'Mostrar más');
    await expect(page.getByRole('listitem')).toHaveCount(100);
    await page.getByRole('searchbox').fill('dia 119');
    await expect(page.getByRole('listitem')).toHaveText([/Día 119.*Viajes/]);
    await expectAccessible(page);
    await page.getByRole('searchbox').fill('noche');
    await expect(page.getByRole('status')).toHaveText('Sin resultados');
  });
});
