import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { eq } from 'drizzle-orm';
import { unlockFile } from '~/app/lib/backup/archiveFile';
import { createBackup, exportCapsule } from '~/app/lib/backup/backup';
import { restoreFile } from '~/app/lib/backup/restore';
import { unlessDamaged } from '~/app/lib/failure';
import { readSettings, updateSettings } from '~/app/lib/settings/settings';
import { unsealField } from '~/app/lib/storage/fields';
import * as tables from '~/app/lib/storage/schema';
import { createPhone, plainBytes } from './phone';
import { PASSPHRASE } from './referenceFormat';

export const digest = bytes => createHash('sha256').update(bytes).digest('hex');

const derivedKeys = new Map();

/** Everything that a backup should carry, decrypted. Damage reads as null. */
export async function contentsOf(journal) {
  const rowsOf = (name, ...order) =>
    journal.read(db =>
      db
        .select()
        .from(tables[name])
        .orderBy(...order.map(column => tables[name][column]))
    );
  const records = async (name, ...fields) => {
    const rows = await rowsOf(name, 'id');
    for (const row of rows) {
      for (const field of fields) {
        row[field] = await unlessDamaged(
          unsealField(journal, `${name}/${row.id}/${field}`, row[field])
        );
      }
    }
    return rows;
  };
  const media = async (table, ...order) => {
    const rows = await rowsOf(table, ...order);
    for (const row of rows) {
      row.media = await unlessDamaged(
        plainBytes(journal, { ...row, table }).then(digest)
      );
      delete row.file;
      delete row.position;
    }
    return rows;
  };
  const { dailyReminder, reminderTime } = await journal.read(readSettings);
  return {
    capsules: await records('capsules', 'title', 'body'),
    attachments: await media('attachments', 'capsuleId', 'position'),
    projects: await records('projects', 'title'),
    projectPhotos: await media('projectPhotos', 'projectId', 'role'),
    predictions: await records('predictions', 'statement'),
    sealDays: (await rowsOf('sealDays', 'day')).map(({ day }) => day),
    settings: { dailyReminder, reminderTime }
  };
}

/** A launched phone, with short ways to back it up, restore and damage it. */
export async function openPhone({ premium = true } = {}) {
  const phone = createPhone();
  const { services } = phone;
  // Real keys, remembered, because deriving one is slow on purpose.
  const { deriveKey } = services.ciphers;
  services.ciphers.deriveKey = (...inputs) => {
    const name = inputs
      .map(input => Array.from(input).join() || input)
      .join(' ');
    if (!derivedKeys.has(name)) derivedKeys.set(name, deriveKey(...inputs));
    return derivedKeys.get(name);
  };
  const journal = await phone.open();
  await updateSettings(journal, { premium });

  const takeBytes = async result => {
    expect(result.status).toBe('written');
    const bytes = fs.readFileSync(result.file.uri);
    await result.file.remove();
    return bytes;
  };
  const withPicked = async (bytes, work) => {
    const { uri } = phone.pick('video', bytes);
    return work(uri).finally(() => fs.rmSync(uri));
  };

  return {
    ...phone,
    journal,
    withPicked,
    contents: () => contentsOf(journal),
    backUp: async ({ passphrase = PASSPHRASE, ...options } = {}) =>
      takeBytes(await createBackup(journal, passphrase, options)),
    export: async (id, options = {}) =>
      takeBytes(await exportCapsule(journal, id, PASSPHRASE, options)),
    restore: (
      bytes,
      mode = 'replace',
      { passphrase = PASSPHRASE, into = journal, ...job } = {}
    ) =>
      withPicked(bytes, async uri =>
        restoreFile(
          into,
          await unlockFile(services, uri, passphrase),
          mode,
          job
        )
      ),

    /** Every file on the phone, the database too, to show that none changed. */
    disk: () =>
      phone.filesIn().map(path => `${path} ${digest(fs.readFileSync(path))}`),

    damageText: (name, id, field) =>
      journal.write('records', db =>
        db
          .update(tables[name])
          .set({ [field]: Buffer.alloc(40) })
          .where(eq(tables[name].id, id))
      ),

    async damageFile(name, id, harm = path => fs.appendFileSync(path, '!')) {
      const [{ file }] = await journal.read(db =>
        db.select().from(tables[name]).where(eq(tables[name].id, id))
      );
      harm(`${journal.mediaFolder}/${file}`);
    }
  };
}

/** A job that cancels itself once `share` of the work is done. */
export function cancelAt(share) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: done => done >= share && controller.abort()
  };
}
