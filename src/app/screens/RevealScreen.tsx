import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/common/ui';
import Pending from '../components/Pending';
import OpenedCapsule from '../components/reveal/OpenedCapsule';
import { useJournal } from '../hooks/useJournal';
import { useLoaded } from '../hooks/useLoaded';
import { useShownCapsule } from '../hooks/useShownCapsule';
import { revealCapsule } from '../lib/capsules/reveal';
import { LOCKED_DETAIL, type REVEAL, type ScreenProps } from '../screens';

export default function RevealScreen({
  route,
  navigation
}: ScreenProps<typeof REVEAL>): ReactElement {
  const { t } = useTranslation();
  const { id, early = false } = route.params;
  const journal = useJournal();
  const { data, failure, retry } = useLoaded(
    useCallback(
      () => revealCapsule(journal, id, { early }),
      [early, id, journal]
    )
  );
  useShownCapsule(id);

  // The clock can move back between a tap and the opening.
  useEffect(() => {
    if (failure === 'stillLocked') navigation.replace(LOCKED_DETAIL, { id });
  }, [failure, id, navigation]);

  return (
    <Screen title={t('reveal.title')}>
      {data ? (
        <OpenedCapsule key={data.capsule.id} {...data} />
      ) : (
        <Pending failure={failure} retry={retry} />
      )}
    </Screen>
  );
}
