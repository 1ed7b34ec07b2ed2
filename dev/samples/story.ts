// Writes the story: the letters, projects and predictions that belong together.
import { addHours, addYears, endOfDay, startOfHour } from 'date-fns';
import { fromStart, rangeOf } from '~/app/lib/bytes/ranges';
import { toCapsuleRow } from '~/app/lib/capsules/capsules';
import type { Journal } from '~/app/lib/journal/journal';
import type { Db } from '~/app/lib/storage/database';
import { sealField } from '~/app/lib/storage/fields';
import {
  attachments,
  capsules,
  predictions,
  projectPhotos,
  projects
} from '~/app/lib/storage/schema';
import {
  type SealedFile,
  writeSealedFile
} from '~/app/lib/storage/sealedFiles';
import { dayOf } from '~/app/lib/time/days';
import { PHOTO_ROLES } from '~/app/lib/traveler/kinds';
import { daysBefore } from './composed';
import { LETTERS, type StoryLetter } from './letters';
import { PREDICTIONS, type StoryPrediction } from './predictions';
import { PROJECTS, type StoryProject } from './projects';
import type { Photograph } from './scenes';
import { hummedTune, TUNE_SECONDS } from './tune';

interface Desk {
  journal: Journal;
  db: Db;
  now: number;
  photograph: Photograph | undefined;
}

const MORNING = 9 * 60;
const BREAKFAST = 7 * 60 + 40;
const PHOTO = { kind: 'photo', mime: 'image/jpeg', durationSec: null } as const;
const VOICE = {
  kind: 'audio',
  mime: 'audio/wav',
  durationSec: TUNE_SECONDS
} as const;

async function sealBytes(
  journal: Journal,
  table: SealedFile['table'],
  bytes: Uint8Array
): Promise<Pick<SealedFile, 'id' | 'file' | 'bytes'>> {
  const id = journal.services.ciphers.randomId();
  const source = fromStart(rangeOf(bytes));
  return {
    id,
    ...(await writeSealedFile(journal, { table, id }, source, async () => {}))
  };
}

async function addLetter(
  { journal, db, now, photograph }: Desk,
  { days: [sealed, unlocks], opened, photos = [], voice, ...text }: StoryLetter
): Promise<void> {
  const laterToday = Math.min(+startOfHour(addHours(now, 8)), +endOfDay(now));
  const unlockAt = unlocks ? daysBefore(now, -unlocks, MORNING) : laterToday;
  const openedAt = Math.min(unlockAt, daysBefore(now, 1, MORNING));
  const row = await toCapsuleRow(journal, {
    id: journal.services.ciphers.randomId(),
    templateId: null,
    ...text,
    createdAt: Math.min(now, daysBefore(now, -sealed, BREAKFAST)),
    unlockAt,
    openedAt: opened ? openedAt : null,
    openedEarly: opened === true && openedAt < unlockAt
  });
  await db.insert(capsules).values(row);

  let position = 0;
  const attach = async (
    media: typeof PHOTO | typeof VOICE,
    bytes: Uint8Array
  ): Promise<unknown> =>
    db.insert(attachments).values({
      ...media,
      ...(await sealBytes(journal, 'attachments', bytes)),
      capsuleId: row.id,
      position: position++
    });
  if (photograph) {
    for (const scene of photos) await attach(PHOTO, await photograph(scene));
  }
  if (voice) await attach(VOICE, hummedTune());
}

async function addProject(
  { journal, db, now, photograph }: Desk,
  { title, type, days: [started, target], ...scenes }: StoryProject
): Promise<void> {
  if (!photograph) return;
  const id = journal.services.ciphers.randomId();
  const taken = {
    before: daysBefore(now, -started, MORNING),
    after: daysBefore(now, -target, MORNING)
  };
  await db.insert(projects).values({
    id,
    type,
    createdAt: taken.before,
    targetDate: dayOf(taken.after),
    title: await sealField(journal, `projects/${id}/title`, title)
  });
  for (const role of PHOTO_ROLES) {
    const scene = scenes[role];
    if (!scene) continue;
    await db.insert(projectPhotos).values({
      ...(await sealBytes(journal, 'projectPhotos', await photograph(scene))),
      projectId: id,
      role,
      addedAt: taken[role],
      mime: PHOTO.mime
    });
  }
}

async function addPrediction(
  { journal, db, now }: Desk,
  { statement, daysAgo, years, ...rest }: StoryPrediction
): Promise<void> {
  const id = journal.services.ciphers.randomId();
  const createdAt = daysBefore(now, daysAgo, MORNING);
  const revealAt = addYears(createdAt, years).getTime();
  await db.insert(predictions).values({
    ...rest,
    id,
    createdAt,
    revealAt,
    judgedAt: rest.outcome ? addHours(revealAt, 10).getTime() : null,
    statement: await sealField(
      journal,
      `predictions/${id}/statement`,
      statement
    )
  });
}

/** Adds what began within the last `days`. */
export async function addStory(desk: Desk, days: number): Promise<void> {
  for (const letter of LETTERS) {
    if (-letter.days[0] < days) await addLetter(desk, letter);
  }
  for (const project of PROJECTS) {
    if (-project.days[0] < days) await addProject(desk, project);
  }
  for (const prediction of PREDICTIONS) {
    if (prediction.daysAgo < days) await addPrediction(desk, prediction);
  }
}
