import { png } from '../../support';
import type { Guide } from './guide';

/** What shows when the phone itself lets the app down. */
export async function faults(guide: Guide) {
  const { phone, page, find, button, stop, tab, tap, type } = guide;
  const breakCipher = (call: 'encrypt' | 'decrypt') =>
    page.evaluate(name => {
      window.services.ciphers[name] = () => Promise.reject(new Error('Broken'));
    }, call);

  await guide.start({ samples: 'month' });
  const row = find('button', 'Our weekend at the lake');
  await row.waitFor();
  await breakCipher('decrypt');
  await row.click();
  await stop('a screen that did not load', 'common.loadFailed');

  await phone.relaunch();
  await tab('more.title');
  await phone.pickFiles(button('backup.import.row'), [png()]);
  await stop('a foreign file', 'failures.archiveForeign');
  await guide.answer();

  await tab('create.title');
  await tap('create.blank.name');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new Error('In use'));
  });
  await tap('create.attach.sources.camera');
  await stop('a busy camera', 'camera.failed');
  await guide.answer();
  await breakCipher('encrypt');
  await type('create.form.title', 'Too long, '.repeat(9));
  await tap('create.form.seal');
  await stop('a draft that was not saved', button('common.retry'));
}
