import type { Journal } from '../journal/journal';
import type { Permission } from '../services/system';

/**
 * Shows the system's prompt, if it may still be shown. The empty write tells
 * the journal's listeners, so the alerts that were denied are then scheduled.
 */
export async function askForAlerts(journal: Journal): Promise<Permission> {
  const permission = await journal.services.notifier.requestPermission();
  await journal.write('records', async () => {});
  return permission;
}
