import { and, eq, gt, isNull, lte, notInArray } from 'drizzle-orm';
import { readSettings } from '../settings/settings';
import type { Db } from '../storage/database';
import {
  capsules,
  predictions,
  projectAlerts,
  projectPhotos,
  projects
} from '../storage/schema';
import { type Awaited, DELIVERY_GRACE_MS, MAX_DATED_ALERTS } from './plan';

/** Reads all that a plan can use, but no more capsules than fit in one. */
export async function readAwaited(db: Db, now: number): Promise<Awaited> {
  const since = now - DELIVERY_GRACE_MS;
  const waiting = and(isNull(capsules.openedAt), gt(capsules.unlockAt, since));
  const justDue = await db.$count(
    capsules,
    and(waiting, lte(capsules.unlockAt, now))
  );
  const completed = db
    .select({ id: projectPhotos.projectId })
    .from(projectPhotos)
    .where(eq(projectPhotos.role, 'after'));
  return {
    capsules: await db
      .select({ id: capsules.id, unlockAt: capsules.unlockAt })
      .from(capsules)
      .where(waiting)
      .orderBy(capsules.unlockAt, capsules.id)
      .limit(justDue + MAX_DATED_ALERTS),
    predictions: await db
      .select({ id: predictions.id, revealAt: predictions.revealAt })
      .from(predictions)
      .where(and(isNull(predictions.outcome), gt(predictions.revealAt, since))),
    projects: await db
      .select({
        id: projects.id,
        targetDate: projects.targetDate,
        scheduledFireAt: projectAlerts.fireAt
      })
      .from(projects)
      .leftJoin(
        projectAlerts,
        and(
          eq(projectAlerts.projectId, projects.id),
          eq(projectAlerts.targetDate, projects.targetDate)
        )
      )
      .where(notInArray(projects.id, completed)),
    settings: await readSettings(db)
  };
}
