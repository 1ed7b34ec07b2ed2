// The phone that the fault sweep starts from, and each thing done to it.
import { createBackup, exportCapsule } from '~/app/lib/backup/backup';
import { markBackupSaved } from '~/app/lib/backup/lastBackup';
import { listAttachments } from '~/app/lib/capsules/attachments';
import {
  deleteCapsule,
  openCapsule,
  postponeCapsule
} from '~/app/lib/capsules/capsules';
import {
  attachToDraft,
  discardDraft,
  saveDraft,
  sealDraft,
  startDraft
} from '~/app/lib/drafts/draft';
import { startOver } from '~/app/lib/journal/contents';
import { makePlainCopy } from '~/app/lib/media/plainCopy';
import { createPrediction } from '~/app/lib/predictions/predictions';
import { updateSettings } from '~/app/lib/settings/settings';
import {
  createProject,
  deleteProject,
  setProjectPhoto
} from '~/app/lib/traveler/projects';
import { bringIn, reschedule, takeFile } from './faults';
import { DAY, letter, photoBytes, sealCapsule, START } from './phone';
import { PASSPHRASE } from './referenceFormat';

/** In every text and photo, so that a search finds any plain copy. */
export const MARKER = 'a private thing';

const TEXT = { title: MARKER, body: `${MARKER}. `.repeat(500) };
const PROJECT = { title: MARKER, type: 'fitness', targetDate: '2031-01-01' };
const PREDICTION = {
  statement: MARKER,
  category: 'world',
  years: 2,
  confidence: 80
};

const marked = length =>
  Buffer.concat([photoBytes(length), Buffer.from(MARKER)]);
const PHOTO = marked(3000);
const TWO_CHUNKS = marked(2 ** 20);

/** Fills a phone, backs it up, and then lets the two drift apart. */
export async function furnish(phone) {
  const photo = (bytes = marked(2000)) => phone.pick('photo', bytes);
  const journal = await phone.open();
  await updateSettings(journal, { premium: true, dailyReminder: true });
  const capsule = await sealCapsule(journal, TEXT, [photo(), photo()]);
  const deleted = await sealCapsule(journal, TEXT, [photo()]);
  const project = await createProject(journal, PROJECT, photo());
  await createPrediction(journal, PREDICTION);
  const backup = await takeFile(await createBackup(journal, PASSPHRASE));
  const zip = await takeFile(await exportCapsule(journal, deleted, PASSPHRASE));

  phone.pass(DAY);
  await deleteCapsule(journal, deleted);
  await sealCapsule(journal, TEXT, [photo()]);
  const draft = await startDraft(journal, letter(TEXT));
  await attachToDraft(journal, draft, photo());
  await reschedule(journal);
  await journal.close();
  return { phone, photo, capsule, project, draft, backup, zip };
}

export const WRITES = {
  autosave: (journal, { draft }) =>
    saveDraft(journal, draft, letter({ body: MARKER })),
  attach: (journal, { draft, photo }) =>
    attachToDraft(journal, draft, photo(TWO_CHUNKS)),
  'discard the draft': discardDraft,
  seal: (journal, { draft }) => sealDraft(journal, draft, letter(TEXT)),
  open: (journal, { capsule }) =>
    openCapsule(journal, capsule, { early: true }),
  async 'view an attachment'(journal, { capsule }) {
    const [attachment] = await listAttachments(journal, capsule);
    await (await makePlainCopy(journal, attachment)).remove();
  },
  postpone: (journal, { capsule }) =>
    postponeCapsule(journal, capsule, START + 30 * DAY),
  delete: (journal, { capsule }) => deleteCapsule(journal, capsule),
  predict: journal => createPrediction(journal, PREDICTION),
  'start a project': (journal, { photo }) =>
    createProject(journal, PROJECT, photo(PHOTO)),
  'add the after photo': (journal, { project, photo }) =>
    setProjectPhoto(journal, project, 'after', photo(PHOTO)),
  'replace the before photo': (journal, { project, photo }) =>
    setProjectPhoto(journal, project, 'before', photo(PHOTO)),
  'delete a project': (journal, { project }) => deleteProject(journal, project),
  async backup(journal) {
    const written = await createBackup(journal, PASSPHRASE);
    await takeFile(written);
    await markBackupSaved(journal, written.summary);
  },
  export: async (journal, { capsule }) =>
    takeFile(await exportCapsule(journal, capsule, PASSPHRASE)),
  import: (journal, { phone, zip }) => bringIn(phone, journal, zip, 'merge'),
  merge: (journal, { phone, backup }) =>
    bringIn(phone, journal, backup, 'merge'),
  replace: (journal, { phone, backup }) =>
    bringIn(phone, journal, backup, 'replace')
};

export const RECOVERIES = { restore: WRITES.replace, 'start over': startOver };
