import { useProvided } from '~/common/ui';
import { SettingsContext } from '../contexts/SettingsContext';
import type { Settings } from '../lib/settings/settings';

/** Change them with `updateSettings`. */
export const useSettings = (): Settings => useProvided(SettingsContext);
