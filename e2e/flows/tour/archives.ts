import { PASSPHRASE } from '../backup';
import type { Guide } from './guide';

async function choosePassphrase({ page, type }: Guide) {
  await type('backup.passphrase.label', PASSPHRASE);
  await type('backup.passphrase.repeat', PASSPHRASE);
  await page.keyboard.press('Enter');
}

async function unlock({ tap, type }: Guide, passphrase = PASSPHRASE) {
  await type('backup.passphrase.label', passphrase);
  await tap('backup.passphrase.unlock');
}

export async function backups(guide: Guide) {
  const { phone, button, stop, sheet, tap } = guide;
  await guide.start({ samples: 'month' });
  await guide.find('button', 'Our weekend at the lake').click();
  await tap('backup.export.action');
  await stop('Export capsule', 'backup.export.readable');
  await choosePassphrase(guide);
  const exported = await phone.shared(button('backup.deliver.share'));
  await sheet('Is it saved', 'backup.deliver.askTitle', 'backup.deliver.yes');
  await guide.back();

  await guide.tab('more.title');
  await tap('backup.title');
  await stop('Backup and Restore', 'backup.never');
  await tap('backup.backUp');
  await tap('backup.backup.action');
  await stop('a short passphrase', 'failures.passphraseTooShort');
  await choosePassphrase(guide);
  await stop('Backup ready', 'backup.deliver.verified');
  const backup = await phone.shared(button('backup.deliver.share'));
  await guide.answer('backup.deliver.yes');

  await phone.pickFiles(button('backup.restore.row'), [backup]);
  await unlock(guide, 'not the one');
  await stop('a wrong passphrase', 'failures.passphraseOrDamage');
  await unlock(guide);
  await stop('Restore', 'backup.restore.mergeHint');
  await tap('backup.restore.replace');
  await sheet('Replace all', 'backup.restore.eraseTitle');
  await guide.answer();

  await phone.pickFiles(button('backup.import.row'), [exported]);
  await unlock(guide);
  await sheet('Import capsule', 'backup.import.title');
  await phone.pickFiles(button('backup.test.row'), [backup]);
  await unlock(guide);
  await sheet('a sound backup', 'backup.test.passed');
}

export async function damage(guide: Guide) {
  const { phone, page, stop, sheet, tab, tap } = guide;
  const check = async () => {
    await tab('more.title');
    await tap('settings.title');
    await tap('checkup.label');
  };
  await guide.start({ samples: 'month' });
  await check();
  await sheet('nothing damaged', 'checkup.sound');

  // No file opens until the next launch, so the progress stays in view.
  await page.evaluate(() => {
    window.services.files.open = () => new Promise(() => {});
  });
  await tap('checkup.label');
  await stop('work in progress', 'common.keepOpen');

  await phone.relaunch({ damage: 'storedFile' });
  await check();
  await stop('damage found', 'checkup.repair');
  await guide.answer();
  await guide.back();
  await tap('backup.title');
  await tap('backup.backUp');
  await choosePassphrase(guide);
  await sheet('damage in a backup', 'backup.damage.title');
  await guide.back();
  await guide.search('My first capsule');
  await guide.find('button', 'My first capsule').click();
  await stop('a damaged photo', 'media.photoTrouble.damaged');
}
