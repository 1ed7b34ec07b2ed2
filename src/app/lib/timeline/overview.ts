import { isNull } from 'drizzle-orm';
import type { Journal } from '../journal/journal';
import { capsules, predictions } from '../storage/schema';
import { listDueProjects, type Project } from '../traveler/projects';

/** What the Timeline needs besides its rows. */
export interface Overview {
  hasCapsules: boolean;
  /** Of the predictions that are not judged yet, soonest first. */
  revealTimes: number[];
  dueProjects: Project[];
}

export async function readOverview(
  journal: Journal,
  today: string
): Promise<Overview> {
  const { some, unjudged } = await journal.read(async db => ({
    some: await db.select({ id: capsules.id }).from(capsules).limit(1),
    unjudged: await db
      .select({ revealAt: predictions.revealAt })
      .from(predictions)
      .where(isNull(predictions.outcome))
      .orderBy(predictions.revealAt)
  }));
  return {
    hasCapsules: some.length > 0,
    revealTimes: unjudged.map(({ revealAt }) => revealAt),
    dueProjects: await listDueProjects(journal, today)
  };
}
