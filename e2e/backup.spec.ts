import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
  backUp,
  choosePassphrase,
  openBackupScreen,
  PASSPHRASE,
  saveFile,
  unlock
} from './flows/backup';
import { sealCapsule } from './flows/compose';
import { DAY, expect, type Phone, png, test } from './support';

const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const mediaFiles = async (phone: Phone) =>
  (await phone.storedFiles()).filter(({ path }) =>
    /^\/(documents|cache)\//.test(path)
  );

function onDisk({ name, bytes }: { name: string; bytes: Buffer }) {
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  return path;
}

test('acceptance 7: a wrong passphrase shows an error and changes nothing', async ({
  page,
  phone
}) => {
  await phone.start({ premium: true });
  await sealCapsule(phone, { title: 'Before', files: [png()] });
  await openBackupScreen(phone);
  await expect(page.getByText('Only on this phone: 1 capsule')).toBeVisible();
  await phone.expectAccessible();
  await button(phone, 'Back up now').click();
  await choosePassphrase(phone, ' seven 7 ', 'other');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expect(
    page.getByText('The two passphrases do not match.')
  ).toBeVisible();
  await phone.expectAccessible();
  await choosePassphrase(phone);
  await expect(
    page.getByRole('dialog', { name: 'Backup ready' })
  ).toBeVisible();
  await phone.expectAccessible();
  const backup = await saveFile(phone);
  await expect(page.getByText('Nothing new was sealed since.')).toBeVisible();

  await button(phone, 'Back').click();
  await sealCapsule(phone, { title: 'After' });
  await openBackupScreen(phone);
  await expect(page.getByText('Sealed since: 1 capsule')).toBeVisible();
  const stored = await mediaFiles(phone);
  await unlock(phone, 'Restore a backup', backup, 'incorrect horse');
  await expect(
    page.getByText('Passphrase incorrect or file damaged')
  ).toBeVisible();
  await phone.expectAccessible();
  await button(phone, 'Close').click();

  await unlock(phone, 'Test a backup', backup, `${PASSPHRASE} `);
  await expect(
    page.getByRole('dialog', { name: 'The file is intact' })
  ).toBeVisible();
  await button(phone, 'Got it').click();

  await unlock(phone, 'Restore a backup', backup);
  await expect(
    page.getByText('erases what is on this phone: 2 capsules')
  ).toBeVisible();
  await phone.expectAccessible();
  await button(phone, 'Replace all').click();
  await button(phone, 'Cancel').click();
  await button(phone, 'Merge').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await button(phone, 'Back').click();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(button(phone, /^(Before|After),/)).toHaveCount(2);
  expect(await mediaFiles(phone)).toEqual(stored);
});

test('acceptance 8: Replace all on a new install brings back capsules, media and reminders', async ({
  phone: old,
  newPhone
}) => {
  const photo = png();
  await old.start({ premium: true });
  await sealCapsule(old, { title: 'Lake', preset: '1 week', files: [photo] });
  await sealCapsule(old, { title: 'Forest', preset: '5 years' });
  const backup = await backUp(old);
  const { pendingAlerts } = await old.state();
  expect(pendingAlerts).toHaveLength(2);

  const phone = await newPhone();
  const { page } = phone;
  await phone.start({ premium: true });
  await openBackupScreen(phone);
  await unlock(phone, 'Restore a backup', { ...backup, name: 'renamed.txt' });
  await expect(page.getByText('2 capsules')).toBeVisible();
  await expect(page.getByText('Made May 12, 2027')).toBeVisible();
  await button(phone, 'Replace all').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect
    .poll(async () => (await phone.state()).pendingAlerts)
    .toEqual(pendingAlerts);

  await phone.relaunch();
  await expect(button(phone, /^(Lake|Forest),.*Locked/)).toHaveCount(2);
  await phone.pass(8 * DAY);
  await phone.tapAlert();
  await expect(page.getByText('Remember the lake.')).toBeVisible();
  await button(phone, /^Photo/).click();
  const original = await phone.shared(button(phone, /^Share/));
  expect(original.bytes).toEqual(photo.buffer);
});

test('an export is a sound ZIP, and imports still sealed on the free plan', async ({
  phone: old,
  newPhone
}) => {
  await old.start();
  await sealCapsule(old, { title: '../Año: "1/2"?', files: [png()] });
  await button(old, /^\.\.\/Año/).click();
  await button(old, /^Export/).click();
  await expect(
    old.page.getByText('can be read without the passphrase')
  ).toBeVisible();
  await choosePassphrase(old);
  const zip = await saveFile(old);
  expect(zip.name).toBe('Año-12.zip');
  expect(`${execFileSync('unzip', ['-t', onDisk(zip)])}`).toContain(
    'No errors'
  );
  await expect(button(old, /^Open early/)).toBeVisible();

  const phone = await newPhone();
  await phone.start();
  await phone.page.getByRole('tab', { name: 'More' }).click();
  await phone.pickFiles(button(phone, 'Import a capsule'), [png()]);
  await expect(
    phone.page.getByText('This is not an Amberpost backup')
  ).toBeVisible();
  await button(phone, 'Got it').click();
  await unlock(phone, 'Import a capsule', zip);
  await expect(button(phone, 'Import')).toBeVisible();
  await expect(button(phone, 'Replace all')).toHaveCount(0);
  await phone.expectAccessible();
  await button(phone, 'Import').click();
  await phone.page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(button(phone, /^\.\.\/Año: "1\/2"\?,.*Locked/)).toBeVisible();
});

test('a backup names damage, saves the rest to a folder, and opens in the shared opener', async ({
  page,
  phone
}) => {
  await phone.start({
    os: 'android',
    premium: true,
    samples: 'month',
    damage: 'storedFile'
  });
  await openBackupScreen(phone);
  await button(phone, 'Back up now').click();
  await choosePassphrase(phone);
  await expect(
    page.getByRole('dialog', { name: 'Damage found' })
  ).toContainText(/• “.+”: /);
  await button(phone, 'Back up the rest').click();
  await phone.shared(button(phone, 'Save or share'));
  await button(phone, 'Not yet').click();
  await expect(page.getByText('None yet')).toBeVisible();
  const backup = await phone.shared(button(phone, 'Save to folder'));
  await expect(page.getByText('Nothing new was sealed since.')).toBeVisible();

  const opener = await phone.shared(button(phone, /^Share the opener/));
  await page.goto(pathToFileURL(onDisk(opener)).href);
  await page.locator('input[type=file]').setInputFiles(onDisk(backup));
  await page.getByLabel('Passphrase').fill(PASSPHRASE);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Capsules' })).toBeVisible();
});
