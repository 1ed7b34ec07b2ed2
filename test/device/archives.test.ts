// Archives on the phone's own `Buffer`, ciphers, files and pickers.
import './native';
import '~/device/globals';
import fs from 'node:fs';
import { unlockFile } from '~/app/lib/backup/archiveFile';
import { createBackup, exportCapsule } from '~/app/lib/backup/backup';
import { restoreFile } from '~/app/lib/backup/restore';
import { deleteCapsule } from '~/app/lib/capsules/capsules';
import { launch } from '~/app/lib/journal/launch';
import { updateSettings } from '~/app/lib/settings/settings';
import { createDeviceServices } from '~/device/services';
import { contentsOf } from '../support/archives';
import { DAY, photoBytes, sealCapsule } from '../support/phone';
import { PASSPHRASE } from '../support/referenceFormat';
import { owner } from './native/owner';
import { filesBelow, folders } from './native/phone';

test.each([
  ['a backup', journal => createBackup(journal, PASSPHRASE, {})],
  ['an export', (journal, id) => exportCapsule(journal, id, PASSPHRASE, {})]
])('%s saved to a folder brings a deleted capsule back', async (_, write) => {
  const services = createDeviceServices();
  const { media, sharing } = services;
  const { journal } = await launch(services);
  await updateSettings(journal, { premium: true });
  owner.choose([{ mime: 'image/jpeg', content: photoBytes(1_100_000) }]);
  const id = await sealCapsule(
    journal,
    { unlockAt: Date.now() + DAY },
    await media.pick('onePhoto')
  );
  const before = await contentsOf(journal);

  await sharing.saveToFolder((await write(journal, id)).file.uri);
  await deleteCapsule(journal, id);
  expect((await contentsOf(journal)).attachments).toEqual([]);

  const [saved] = filesBelow(folders.outside);
  owner.choose([{ name: 'picked', content: fs.readFileSync(saved) }]);
  const file = await unlockFile(services, await sharing.pickFile(), PASSPHRASE);
  await restoreFile(journal, file, 'merge');
  expect(await contentsOf(journal)).toEqual(before);
  await journal.close();
});
