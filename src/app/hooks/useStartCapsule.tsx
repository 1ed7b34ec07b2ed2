import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSheets } from '~/common/ui';
import DraftClashSheet, {
  type DraftChoice
} from '../components/create/DraftClashSheet';
import type { CapsuleFields } from '../lib/capsules/rules';
import { loadDraft } from '../lib/drafts/draft';
import { suggestDraft } from '../lib/drafts/suggestions';
import { COMPOSE } from '../screens';
import { useAttempt } from './useAttempt';
import { useJournal } from './useJournal';

type StartCapsule = (fields?: Partial<CapsuleFields>) => Promise<void>;

/** Opens the form on a new draft. It asks before replacing the owner's work. */
export function useStartCapsule(): StartCapsule {
  const journal = useJournal();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { show } = useSheets();
  return useCallback(
    fields =>
      attempt(async () => {
        const draft = await loadDraft(journal);
        const choice = draft?.hasOwnContent
          ? await show<DraftChoice>(close => (
              <DraftClashSheet draft={draft} onChoose={close} />
            ))
          : 'startOver';
        if (!choice) return;
        if (choice === 'startOver') await suggestDraft(journal, fields);
        // Back to a form that is open already: two would overwrite each other.
        navigation.navigate(COMPOSE, undefined, { pop: true });
      }),
    [attempt, journal, navigation, show]
  );
}
