import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { unlockFile } from '~/app/lib/backup/archiveFile';
import { restoreFile } from '~/app/lib/backup/restore';
import { createRescheduler } from '~/app/lib/reminders/apply';
import alertTexts from '~/i18n-locales/en/alerts';
import { createPhone } from './phone';
import { PASSPHRASE } from './referenceFormat';

/** A phone for thousands of runs: cheap key derivation, and no fsync. */
export function createQuickPhone() {
  const phone = createPhone();
  const { ciphers, notifier, sql } = phone.services;
  void notifier.requestPermission();
  ciphers.deriveKey = async (secret, salt) =>
    createHash('sha256').update(secret).update(salt).digest();
  const { open } = sql;
  sql.open = async name => {
    const connection = await open(name);
    return {
      ...connection,
      query: (statement, params) =>
        connection.query(
          statement.replace(/^(PRAGMA synchronous) .*/, '$1 = OFF'),
          params
        )
    };
  };
  return phone;
}

/** Stands in for `randomId`, so that two runs make the same ids. */
export function countingIds() {
  let count = 0;
  return () => `00000000-0000-4000-8000-${String(count++).padStart(12, '0')}`;
}

export const reschedule = journal => createRescheduler(journal, alertTexts)();

/** Restores or imports as the screen does, from picking the file on. */
export async function bringIn(phone, journal, bytes, mode) {
  const { uri } = phone.pick('video', bytes);
  try {
    const file = await unlockFile(journal.services, uri, PASSPHRASE);
    await restoreFile(journal, file, mode);
  } finally {
    fs.rmSync(uri);
  }
}

/** The bytes of a finished backup or export, whose file then goes. */
export async function takeFile({ file }) {
  const bytes = fs.readFileSync(file.uri);
  await file.remove();
  return bytes;
}

/** Gives the function that puts a phone's disk and handset back as they are. */
export function snapshot(phone) {
  const state = phone.handset.get();
  const files = phone.filesIn().map(path => [path, fs.readFileSync(path)]);
  return () => {
    for (const folder of ['documents', 'cache']) {
      fs.rmSync(`${phone.root}/${folder}`, { recursive: true, force: true });
    }
    writeBack(files);
    phone.handset.set(state);
  };
}

function writeBack(files) {
  for (const [path, bytes] of files) {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes);
  }
}

/**
 * Runs `work(services, arm)` as one life of the app's process. From `arm()` on,
 * calls to files, SQL, the keystore and the notifier are counted, and call
 * number `at` throws or dies. A write stores half of its bytes first. After
 * death no code runs, and SQLite's files stay as they were in mid-transaction.
 */
export async function runProcess(phone, work, { at = -1, how = null } = {}) {
  const { ciphers, files, keystore, notifier, sql } = phone.services;
  const calls = [];
  const handles = new Set();
  let armed = false;
  let dead = false;
  let reportDeath;
  const death = new Promise(resolve => (reportDeath = resolve));

  const watch = (name, target) =>
    Object.fromEntries(
      Object.entries(target).map(([key, member]) => {
        if (typeof member !== 'function') return [key, member];
        const call = async (...inputs) => {
          const label = `${name}.${key} ${typeof inputs[0] === 'string' ? inputs[0] : ''}`;
          if (armed && !dead && calls.push(label) - 1 === at) {
            if (name === 'files' && key === 'write') {
              await member(inputs[0].subarray(0, inputs[0].length >> 1));
            }
            if (how === 'throw') throw new Error('Injected fault');
            dead = true;
            reportDeath('died');
          }
          if (dead) return new Promise(() => {});
          if (key === 'close') handles.delete(target);
          const result = await member(...inputs);
          if (key !== 'open' && key !== 'create') return result;
          handles.add(result);
          // So small a cache makes SQLite write pages before they commit.
          if (name === 'sql')
            await result.query('PRAGMA cache_size = 1').catch(() => {});
          return watch(name, result);
        };
        return [key, call];
      })
    );

  const services = {
    ...phone.services,
    ciphers: {
      ...ciphers,
      randomId: countingIds()
    },
    files: watch('files', files),
    keystore: watch('keystore', keystore),
    notifier: watch('notifier', notifier),
    sql: watch('sql', sql)
  };
  const ending = await Promise.race([
    death,
    work(services, () => (armed = true)).then(
      () => 'finished',
      error => (how ? 'failed' : Promise.reject(error))
    )
  ]);

  // Freeing SQLite's locks rolls back, which is the next launch's work.
  const asLeft = phone
    .filesIn('documents/SQLite')
    .map(path => [path, fs.readFileSync(path)]);
  for (const handle of handles) {
    await handle.query?.('ROLLBACK').catch(() => {});
    await handle.close();
  }
  writeBack(asLeft);
  return { ending, calls };
}
