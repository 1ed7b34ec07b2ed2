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

export async function visitCrashScreen(guide: Guide) {
  await guide.start({ samples: 2 });
  await guide.page.evaluate(() => {
    // The Settings screen reads `system.os` while it renders.
    Object.defineProperty(window.services.system, 'os', {
      get() {
        throw new Error('Injected render error');
      }
    });
  });
  await guide.tab('more.title');
  await guide.tap('settings.title');
  await guide.stop('crash screen', 'recovery.crash.text');
}

/**
 * Launches the app with every SQL statement that contains `sqlFragment` stubbed.
 * The stub rejects with `errorMessage` if that is set, and else returns no rows.
 */
async function launchWithStubbedQuery(
  guide: Guide,
  stub: { sqlFragment: string; errorMessage?: string }
) {
  const { phone, page } = guide;
  await guide.start({ samples: 'month' });
  // A busy keystore defers the database connection until Retry is pressed.
  await phone.set({ keystore: 'busy' });
  await phone.relaunch();
  await page.evaluate(({ sqlFragment, errorMessage }) => {
    const { sql } = window.services;
    const { open } = sql;
    sql.open = async name => {
      const connection = await open(name);
      return {
        ...connection,
        async query(statement, params) {
          if (!statement.includes(sqlFragment)) {
            return connection.query(statement, params);
          }
          if (errorMessage) throw new Error(errorMessage);
          return [];
        }
      };
    };
  }, stub);
  await phone.set({ keystore: 'working' });
  await guide.tap('common.retry');
}

export async function visitCorruptDatabaseScreen(guide: Guide) {
  await launchWithStubbedQuery(guide, {
    sqlFragment: 'from "predictions"',
    errorMessage: 'database disk image is malformed'
  });
  await guide.stop('corrupt table', 'recovery.partlyUnreadable.title');
}

export async function visitMissingProjectScreen(guide: Guide) {
  await launchWithStubbedQuery(guide, { sqlFragment: '"projects"."id" = ?' });
  await guide.tab('more.title');
  await guide.tap('traveler.title');
  await guide.find('button', 'Basil on the windowsill').click();
  await guide.stop('missing project', 'traveler.gone');
}
