import type { Journal } from '../journal/journal';
import type { Permission } from '../services/system';
import { updateSettings } from '../settings/settings';

/**
 * Shows the system's prompt, if it may still be shown. Recording that is a
 * change to the journal, so the alerts that were denied are then scheduled.
 */
export async function askForAlerts(journal: Journal): Promise<Permission> {
  const permission = await journal.services.notifier.requestPermission();
  await updateSettings(journal, { alertsOffered: true });
  return permission;
}
