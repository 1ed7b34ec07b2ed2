import { useEffect } from 'react';
import { GuardContext } from '../contexts/SheetContext';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useProvided } from './useProvided';

/** Asks before the enclosing sheet is dismissed with unsaved input. */
export function useDismissGuard(unsaved: boolean): void {
  const setGuard = useProvided(GuardContext);
  const confirmDiscard = useConfirmDiscard();
  useEffect(
    () => setGuard(unsaved ? confirmDiscard : null),
    [confirmDiscard, setGuard, unsaved]
  );
}
