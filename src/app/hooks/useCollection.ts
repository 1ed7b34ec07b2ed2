import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import {
  type Collection,
  collectionOf,
  type Snapshot
} from '../lib/collection/collection';
import { useJournal } from './useJournal';

const ignoreChanges = () => (): void => {};

/** The collection as it stands. A screen out of view catches up on return. */
export function useCollection(): [Snapshot, Collection] {
  const collection = collectionOf(useJournal());
  const snapshot = useSyncExternalStore(
    useIsFocused() ? collection.subscribe : ignoreChanges,
    collection.snapshot
  );
  useEffect(() => void collection.catchUp(), [collection]);
  return [snapshot, collection];
}
