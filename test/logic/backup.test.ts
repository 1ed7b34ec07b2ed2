import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { unlockFile } from '~/app/lib/backup/archiveFile';
import { createBackup, exportCapsule } from '~/app/lib/backup/backup';
import { restoreFile } from '~/app/lib/backup/restore';
import { listAttachments } from '~/app/lib/capsules/attachments';
import { openCapsule } from '~/app/lib/capsules/capsules';
import { updateSettings } from '~/app/lib/settings/settings';
import { createPhone, plainBytes, sealCapsule } from '../support/phone';

test.each(['replace', 'merge', 'import'])(
  '%s brings a capsule to a new phone',
  async how => {
    const [phone, next] = [createPhone(), createPhone()];
    const [journal, other] = [await phone.open(), await next.open()];
    for (const each of [journal, other])
      await updateSettings(each, { premium: true });
    const video = randomBytes(2_500_000);
    const id = await sealCapsule(journal, {}, [phone.pick('video', video)]);
    const { file } = await (how === 'import'
      ? exportCapsule(journal, id, 'correct horse')
      : createBackup(journal, 'correct horse'));
    if (how === 'import') execFileSync('unzip', ['-t', file.uri]);
    const unlocked = await unlockFile(next.services, file.uri, 'correct horse');
    await restoreFile(other, unlocked, how === 'replace' ? how : 'merge');
    await restoreFile(other, unlocked, 'merge');
    const [attachment] = await listAttachments(other, id);
    expect((await plainBytes(other, attachment)).equals(video)).toBe(true);
    expect(await openCapsule(other, id, { early: true })).toBe(
      'Remember the lake.'
    );
  }
);
