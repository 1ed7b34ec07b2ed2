import { createBackup } from '~/app/lib/backup/backup';
import { listAttachments } from '~/app/lib/capsules/attachments';
import { checkEverything } from '~/app/lib/checkup/checkup';
import { openPhone } from '../support/archives';
import { sealCapsule } from '../support/phone';
import { PASSPHRASE } from '../support/referenceFormat';

const EXPECTED_DAMAGE = [{ kind: 'capsule', title: 'Lake', part: 'photo' }];

describe.each(['open', 'read'])('when %s fails on a stored file', method => {
  let phone;
  let earlierBackup;

  function injectIoError(fileName) {
    const { files } = phone.services;
    const { open } = files;
    const throwIoError = () => Promise.reject(new Error('EIO'));
    files.open = async uri => {
      if (!uri.endsWith(fileName)) return open(uri);
      if (method === 'open') return throwIoError();
      return { ...(await open(uri)), read: throwIoError };
    };
  }

  beforeEach(async () => {
    phone = await openPhone();
    const capsuleId = await sealCapsule(phone.journal, { title: 'Lake' }, [
      phone.pick('photo'),
      phone.pick('audio')
    ]);
    earlierBackup = await phone.backUp();
    const [photo] = await listAttachments(phone.journal, capsuleId);
    injectIoError(photo.file);
  });

  test('backup names the capsule', async () => {
    const { damage } = await createBackup(phone.journal, PASSPHRASE);

    expect(damage).toMatchObject(EXPECTED_DAMAGE);
  });

  test('a backup that excludes the file contains the other attachment', async () => {
    const { damage } = await createBackup(phone.journal, PASSPHRASE);
    const newPhone = await openPhone();

    await newPhone.restore(await phone.backUp({ leaveOut: damage }));

    const { attachments } = await newPhone.contents();
    expect(attachments).toMatchObject([{ kind: 'audio' }]);
  });

  test('Check my capsules names the capsule', async () => {
    const { damage } = await checkEverything(phone.journal);

    expect(damage).toMatchObject(EXPECTED_DAMAGE);
  });

  test('merging a backup replaces the file', async () => {
    await phone.restore(earlierBackup, 'merge');

    const { damage } = await checkEverything(phone.journal);
    expect(damage).toEqual([]);
  });
});

test('a transient I/O error fails the backup instead of excluding the file', async () => {
  const phone = await openPhone();
  await sealCapsule(phone.journal, {}, [phone.pick()]);
  jest
    .spyOn(phone.services.files, 'open')
    .mockRejectedValueOnce(new Error('EMFILE'));

  await expect(createBackup(phone.journal, PASSPHRASE)).rejects.toThrow(
    'readFailed'
  );
});
