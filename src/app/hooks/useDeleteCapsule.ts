import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type Capsule, deleteCapsule } from '../lib/capsules/capsules';
import { useDeletion } from './useDeletion';
import { useJournal } from './useJournal';

export function useDeleteCapsule(): (capsule: Capsule) => Promise<void> {
  const { t } = useTranslation();
  const journal = useJournal();
  const deleteIfConfirmed = useDeletion();
  return useCallback(
    ({ id, title }) =>
      deleteIfConfirmed(
        t('capsule.delete', {
          returnObjects: true,
          title: title ?? t('capsule.damagedTitle')
        }),
        () => deleteCapsule(journal, id)
      ),
    [deleteIfConfirmed, journal, t]
  );
}
