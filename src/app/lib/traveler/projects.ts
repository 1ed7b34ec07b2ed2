import { and, desc, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { Failure, unlessDamaged } from '../failure';
import { enforce } from '../input';
import { type Job, mapPaced } from '../job';
import type { Journal } from '../journal/journal';
import { takeIn } from '../media/intake';
import { requirePremium } from '../premium/limits';
import type { PlainMedia } from '../services/media';
import type { Db } from '../storage/database';
import { sealField, unsealField } from '../storage/fields';
import { projectPhotos, projects } from '../storage/schema';
import { type SealedFile, sweepFiles } from '../storage/sealedFiles';
import { dayOf } from '../time/days';
import { type Adjustment, adjustmentRule, type PhotoRole } from './kinds';
import {
  photoDayRule,
  type ProjectFields,
  projectRules,
  targetRule
} from './rules';

type ProjectRow = typeof projects.$inferSelect;
type PhotoRow = typeof projectPhotos.$inferSelect;

export type ProjectPhoto = PhotoRow & SealedFile;

/** A project is complete once it has an after photo. */
export interface Project extends Omit<ProjectRow, 'title'> {
  /** Null when the stored title is damaged. */
  title: string | null;
  before: ProjectPhoto;
  after: ProjectPhoto | null;
}

export type CompleteProject = Project & { after: ProjectPhoto };

const photoIs = (projectId: string, role: PhotoRole): SQL | undefined =>
  and(eq(projectPhotos.projectId, projectId), eq(projectPhotos.role, role));

const befores = alias(projectPhotos, 'befores');
const afters = alias(projectPhotos, 'afters');

/** Stands for a photo that a backup left out. It has no file, so it is damaged. */
const lostBefore = (
  { id, createdAt }: ProjectRow,
  after: PhotoRow | null
): PhotoRow => ({
  id,
  projectId: id,
  role: 'before',
  addedAt: Math.min(createdAt, after?.addedAt ?? createdAt),
  mime: '',
  bytes: 0,
  adjustment: null,
  file: 'lost'
});

async function readProjects(journal: Journal, where?: SQL): Promise<Project[]> {
  const rows = await journal.read(db =>
    db
      .select()
      .from(projects)
      .leftJoin(
        befores,
        and(eq(befores.projectId, projects.id), eq(befores.role, 'before'))
      )
      .leftJoin(
        afters,
        and(eq(afters.projectId, projects.id), eq(afters.role, 'after'))
      )
      .where(where)
      .orderBy(
        isNotNull(afters.id),
        desc(afters.addedAt),
        projects.targetDate,
        projects.id
      )
  );
  return mapPaced(
    journal.services,
    rows,
    async ({ projects: row, ...photos }) => ({
      ...row,
      before: {
        ...(photos.befores ?? lostBefore(row, photos.afters)),
        table: 'projectPhotos'
      },
      after: photos.afters && { ...photos.afters, table: 'projectPhotos' },
      title: await unlessDamaged(
        unsealField(journal, `projects/${row.id}/title`, row.title)
      )
    })
  );
}

/** Those in progress, soonest first, then the complete ones, newest first. */
export const listProjects = (journal: Journal): Promise<Project[]> =>
  readProjects(journal);

/** Those in progress whose target date has come, soonest first. */
export const listDueProjects = (
  journal: Journal,
  today: string
): Promise<Project[]> =>
  readProjects(
    journal,
    and(isNull(afters.id), lte(projects.targetDate, today))
  );

/** Those that were restored without their before photo. */
export const listProjectsLackingBefore = (
  journal: Journal
): Promise<Project[]> => readProjects(journal, isNull(befores.id));

/** Null when it was deleted. */
export async function findProject(
  journal: Journal,
  id: string
): Promise<Project | null> {
  const [project] = await readProjects(journal, eq(projects.id, id));
  return project ?? null;
}

async function requireProject(db: Db, id: string): Promise<void> {
  if ((await db.$count(projects, eq(projects.id, id))) === 0) {
    throw new Failure('notFound');
  }
}

/** Stores a project together with its before photo, and gives its id. */
export async function createProject(
  journal: Journal,
  fields: ProjectFields,
  before: PlainMedia,
  job?: Job
): Promise<string> {
  const { ciphers, clock } = journal.services;
  const now = clock.now();
  const { title, ...rest } = enforce(projectRules(now), fields);
  const id = ciphers.randomId();
  const commit = (file: SealedFile): Promise<void> =>
    journal.write('records', async db => {
      await requirePremium(db);
      await db.insert(projects).values({
        ...rest,
        id,
        createdAt: now,
        title: await sealField(journal, `projects/${id}/title`, title)
      });
      await db
        .insert(projectPhotos)
        .values({ ...file, projectId: id, role: 'before', addedAt: now });
    });
  await takeIn(journal, 'projectPhotos', asPhoto(before), commit, job);
  return id;
}

/** Whatever a picker calls the file, it has to pass as a picture. */
const asPhoto = (media: PlainMedia): PlainMedia => ({
  ...media,
  kind: 'photo'
});

/**
 * Adds or replaces a photo. The adjustment goes, since it fitted the old pair.
 * A complete project keeps its before date, so its story never runs backwards.
 */
export async function setProjectPhoto(
  journal: Journal,
  projectId: string,
  role: PhotoRole,
  media: PlainMedia,
  job?: Job
): Promise<void> {
  const commit = (file: SealedFile): Promise<string[]> =>
    journal.write('records', async db => {
      await requireProject(db, projectId);
      const [old] = await db
        .delete(projectPhotos)
        .where(photoIs(projectId, role))
        .returning();
      const [after] = await db
        .update(projectPhotos)
        .set({ adjustment: null })
        .where(photoIs(projectId, 'after'))
        .returning({ addedAt: projectPhotos.addedAt });
      const addedAt = after
        ? (old ?? after).addedAt
        : journal.services.clock.now();
      await db
        .insert(projectPhotos)
        .values({ ...file, projectId, role, addedAt });
      return old ? [old.file] : [];
    });
  await sweepFiles(
    journal,
    await takeIn(journal, 'projectPhotos', asPhoto(media), commit, job)
  );
}

/** Stores how the after photo lies. The photo itself is never changed. */
export const setAdjustment = (
  journal: Journal,
  projectId: string,
  adjustment: Adjustment | null
): Promise<void> =>
  journal.write('records', async db => {
    const changed = await db
      .update(projectPhotos)
      .set({ adjustment: enforce(adjustmentRule().nullable(), adjustment) })
      .where(photoIs(projectId, 'after'))
      .returning({ id: projectPhotos.id });
    if (changed.length === 0) throw new Failure('notFound');
  });

/** Dates a photo from the library to the day that it was really taken. */
export const setPhotoDate = (
  journal: Journal,
  projectId: string,
  role: PhotoRole,
  addedAt: number
): Promise<void> =>
  journal.write('records', async db => {
    const photos = await db
      .select()
      .from(projectPhotos)
      .where(eq(projectPhotos.projectId, projectId));
    if (!photos.some(photo => photo.role === role)) {
      throw new Failure('notFound');
    }
    const other = photos.find(photo => photo.role !== role);
    enforce(photoDayRule(journal.services.clock.now(), other), dayOf(addedAt));
    await db
      .update(projectPhotos)
      .set({ addedAt })
      .where(photoIs(projectId, role));
  });

export const setTargetDate = (
  journal: Journal,
  id: string,
  targetDate: string
): Promise<void> =>
  journal.write('records', async db => {
    await requireProject(db, id);
    enforce(targetRule(journal.services.clock.now()), targetDate);
    await db.update(projects).set({ targetDate }).where(eq(projects.id, id));
  });

export async function deleteProject(
  journal: Journal,
  id: string
): Promise<void> {
  const released = await journal.write('records', async db => {
    await requireProject(db, id);
    const photos = await db
      .delete(projectPhotos)
      .where(eq(projectPhotos.projectId, id))
      .returning({ file: projectPhotos.file });
    await db.delete(projects).where(eq(projects.id, id));
    return photos.map(photo => photo.file);
  });
  await sweepFiles(journal, released);
}
