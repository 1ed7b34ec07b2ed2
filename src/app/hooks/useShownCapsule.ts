import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { type Capsule, findCapsule } from '../lib/capsules/capsules';
import type { Loaded } from './useLoaded';
import { useRecords } from './useRecords';

/** The capsule that a screen is about. The screen closes once it is gone. */
export function useShownCapsule(id: string): Loaded<Capsule | null> {
  const navigation = useNavigation();
  const loaded = useRecords(
    useCallback(journal => findCapsule(journal, id), [id])
  );
  const gone = useIsFocused() && loaded.data === null;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
  return loaded;
}
