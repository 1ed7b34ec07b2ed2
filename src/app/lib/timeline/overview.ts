import { and, desc, eq, isNull, lte, notInArray } from 'drizzle-orm';
import type { Journal } from '../journal/journal';
import {
  capsules,
  predictions,
  projectPhotos,
  projects
} from '../storage/schema';
import { findProject, type Project } from '../traveler/projects';

/** What the Timeline needs besides its rows. */
export interface Overview {
  hasCapsules: boolean;
  /** Of the predictions that are not judged yet, soonest first. */
  revealTimes: number[];
  /** Those with no after photo whose target date has come, latest first. */
  dueProjects: Project[];
}

const MAX_PROJECT_TILES = 8;

export async function readOverview(
  journal: Journal,
  today: string
): Promise<Overview> {
  const { any, unjudged, due } = await journal.read(async db => {
    const completed = db
      .select({ id: projectPhotos.projectId })
      .from(projectPhotos)
      .where(eq(projectPhotos.role, 'after'));
    return {
      any: await db.select({ id: capsules.id }).from(capsules).limit(1),
      unjudged: await db
        .select({ revealAt: predictions.revealAt })
        .from(predictions)
        .where(isNull(predictions.outcome))
        .orderBy(predictions.revealAt),
      due: await db
        .select({ id: projects.id })
        .from(projects)
        .where(
          and(
            lte(projects.targetDate, today),
            notInArray(projects.id, completed)
          )
        )
        .orderBy(desc(projects.targetDate), projects.id)
        .limit(MAX_PROJECT_TILES)
    };
  });
  const found = await Promise.all(
    due.map(({ id }) => findProject(journal, id))
  );
  return {
    hasCapsules: any.length > 0,
    revealTimes: unjudged.map(({ revealAt }) => revealAt),
    dueProjects: found.filter(project => project !== null)
  };
}
