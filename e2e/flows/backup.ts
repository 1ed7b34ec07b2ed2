// Makes and opens backups and exports the way an owner does, in English.
import { expect, type Phone } from '../support';
import type { InputFile } from '../support/media';

export const PASSPHRASE = 'correct horse battery';

const button = ({ page }: Phone, name: string) =>
  page.getByRole('button', { name });

export async function openBackupScreen(phone: Phone) {
  await phone.page.getByRole('tab', { name: 'More' }).click();
  await button(phone, 'Backup and Restore').click();
}

export async function choosePassphrase(
  { page }: Phone,
  passphrase = PASSPHRASE,
  repeated = passphrase
) {
  await page.getByRole('textbox', { name: /^Passphrase/ }).fill(passphrase);
  await page.getByRole('textbox', { name: 'Repeat passphrase' }).fill(repeated);
  await page.keyboard.press('Enter');
}

/** Takes the finished file through the share sheet, and says it is saved. */
export async function saveFile(phone: Phone) {
  const file = await phone.shared(button(phone, 'Save or share'));
  await button(phone, 'Yes, it is saved').click();
  await expect(phone.page.getByText(/^(Backup|Export) saved$/)).toBeVisible();
  return file;
}

/** From any home tab to a saved backup. */
export async function backUp(phone: Phone) {
  await openBackupScreen(phone);
  await button(phone, 'Back up now').click();
  await choosePassphrase(phone);
  return saveFile(phone);
}

export async function enterPassphrase(
  { page }: Phone,
  passphrase = PASSPHRASE
) {
  await page.getByRole('textbox', { name: 'Passphrase' }).fill(passphrase);
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}

/** Picks a file from the named row or button, and types its passphrase. */
export async function unlock(
  phone: Phone,
  row: string,
  file: InputFile,
  passphrase = PASSPHRASE
) {
  await phone.pickFiles(button(phone, row), [file]);
  await enterPassphrase(phone, passphrase);
}
