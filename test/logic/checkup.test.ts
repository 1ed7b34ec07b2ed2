import fs from 'node:fs';
import { listAttachments } from '~/app/lib/capsules/attachments';
import { deleteCapsule } from '~/app/lib/capsules/capsules';
import { checkEverything } from '~/app/lib/checkup/checkup';
import { attachToDraft, startDraft } from '~/app/lib/drafts/draft';
import { createPrediction } from '~/app/lib/predictions/predictions';
import { createProject, findProject } from '~/app/lib/traveler/projects';
import { cancelAt, openPhone } from '../support/archives';
import { letter, sealCapsule } from '../support/phone';

async function fullPhone() {
  const phone = await openPhone();
  const { journal, pick } = phone;
  const capsule = await sealCapsule(journal, { title: 'Lake' }, [
    pick(),
    pick('video')
  ]);
  const project = await createProject(
    journal,
    { title: 'Fig', type: 'plantGrowth', targetDate: '2031-01-01' },
    pick()
  );
  const prediction = await createPrediction(journal, {
    statement: 'I will move',
    category: 'personal',
    years: 1,
    confidence: null
  });
  const draft = await startDraft(journal, letter());
  const voice = await attachToDraft(journal, draft, pick('audio'));
  const harm = async () => {
    const [, video] = await listAttachments(journal, capsule);
    const { before } = await findProject(journal, project);
    await phone.damageText('capsules', capsule, 'body');
    await phone.damageText('projects', project, 'title');
    await phone.damageText('predictions', prediction.id, 'statement');
    await phone.damageText('drafts', draft, 'fields');
    await phone.damageFile('attachments', video.id, path => fs.rmSync(path));
    await phone.damageFile('attachments', voice.id, path =>
      fs.truncateSync(path, 100)
    );
    await phone.damageFile('projectPhotos', before.id);
  };
  return { ...phone, capsule, harm };
}

const named = ({ damage }) =>
  damage.map(({ kind, title, part }) => [kind, title, part]);

test('a sound phone is counted, and not a byte of it changes', async () => {
  const phone = await fullPhone();
  const before = phone.disk();
  const onProgress = jest.fn();
  expect(await checkEverything(phone.journal, { onProgress })).toEqual({
    checked: { capsules: 1, projects: 1, predictions: 1, files: 4 },
    damage: [],
    draftDamage: []
  });
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(phone.disk()).toEqual(before);
});

test('every damaged part is named, and a prediction has no words', async () => {
  const phone = await fullPhone();
  await phone.harm();
  const checkup = await checkEverything(phone.journal);
  expect(named(checkup)).toEqual([
    ['capsule', 'Lake', 'body'],
    ['project', null, 'title'],
    ['prediction', null, 'statement'],
    ['capsule', 'Lake', 'video'],
    ['project', null, 'before']
  ]);
  expect(checkup.draftDamage).toEqual(['body', 'audio']);
});

test('a part that a backup left out stays damaged until a sound one is merged', async () => {
  const phone = await fullPhone();
  const sound = await phone.backUp();
  await phone.harm();
  const { damage } = await checkEverything(phone.journal);
  await phone.restore(await phone.backUp({ leaveOut: damage }));
  expect(
    named(await checkEverything(phone.journal)).map(row => row[2])
  ).toEqual(['body', 'title', 'statement', 'before']);
  await phone.restore(sound, 'merge');
  expect(named(await checkEverything(phone.journal))).toEqual([]);
});

test('a capsule deleted meanwhile is not damage', async () => {
  const { journal, capsule } = await fullPhone();
  const [checkup] = await Promise.all([
    checkEverything(journal),
    deleteCapsule(journal, capsule)
  ]);
  expect(checkup.damage).toEqual([]);
});

test('it can be cancelled', async () => {
  const { journal } = await fullPhone();
  await expect(checkEverything(journal, cancelAt(0.5))).rejects.toThrow(
    'cancelled'
  );
});
