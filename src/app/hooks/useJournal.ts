import { useProvided } from '~/common/ui';
import { JournalContext } from '../contexts/JournalContext';
import type { Journal } from '../lib/journal/journal';

export const useJournal = (): Journal => useProvided(JournalContext);
