// Persists the instant for which each project's alert was scheduled. The OS
// does not report delivered alerts, and 09:00 on the target date can occur a
// second time after a westward time zone change.
import { eq } from 'drizzle-orm';
import type { Journal } from '../journal/journal';
import { projectAlerts, projects } from '../storage/schema';
import { type AwaitedProject, type DatedAlert, getAlertId } from './plan';

/**
 * Upserts a row for each project whose entry in `scheduledAlerts` differs from
 * its stored `scheduledFireAt`. Opens no transaction when none differs.
 */
export async function saveProjectAlerts(
  journal: Journal,
  awaitedProjects: AwaitedProject[],
  scheduledAlerts: DatedAlert[]
): Promise<void> {
  const changedRows: (typeof projectAlerts.$inferInsert)[] = [];
  for (const { id, targetDate, scheduledFireAt } of awaitedProjects) {
    const alertId = getAlertId('project', id);
    const alert = scheduledAlerts.find(candidate => candidate.id === alertId);
    if (alert && alert.fireAt !== scheduledFireAt) {
      changedRows.push({ projectId: id, targetDate, fireAt: alert.fireAt });
    }
  }
  if (changedRows.length === 0) return;

  await journal.write('alerts', async db => {
    for (const row of changedRows) {
      // The project can be deleted while its alert is being scheduled.
      const projectCount = await db.$count(
        projects,
        eq(projects.id, row.projectId)
      );
      if (projectCount === 0) continue;
      await db
        .insert(projectAlerts)
        .values(row)
        .onConflictDoUpdate({ target: projectAlerts.projectId, set: row });
    }
  });
}
