import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CapsuleFields } from '../lib/capsules/rules';
import { type Autosave, createAutosave } from '../lib/drafts/autosave';
import { useJournal } from './useJournal';

/** Saves the form as it changes, and at once when it goes out of view. */
export function useAutosave(
  draftId: string,
  { subscribe }: UseFormReturn<CapsuleFields>
): Autosave {
  const journal = useJournal();
  const navigation = useNavigation();
  const [autosave] = useState(() => createAutosave(journal, draftId));
  useEffect(() => {
    const flush = (): void => void autosave.flush();
    const stops = [
      subscribe({
        formState: { values: true },
        callback: ({ values }) => autosave.change(values)
      }),
      navigation.addListener('blur', flush),
      journal.services.system.onPresence(flush)
    ];
    return () => {
      stops.forEach(stop => stop());
      flush();
    };
  }, [autosave, journal, navigation, subscribe]);
  return autosave;
}
