import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LinkRow,
  RowGroup,
  Screen,
  ScrollBody,
  Text
} from '~/common/ui';
import CapsuleCover from '../components/CapsuleCover';
import ExportOrDelete from '../components/ExportOrDelete';
import BigCountdown from '../components/locked/BigCountdown';
import Facts from '../components/locked/Facts';
import Pending from '../components/Pending';
import { useLockedActions } from '../hooks/useLockedActions';
import { useNow } from '../hooks/useNow';
import { useShownCapsule } from '../hooks/useShownCapsule';
import type { Capsule } from '../lib/capsules/capsules';
import { capsuleState } from '../lib/capsules/rules';
import type { LOCKED_DETAIL, ScreenProps } from '../screens';

function Details({ capsule }: { capsule: Capsule }): ReactElement {
  const { t } = useTranslation();
  const { open, postpone, addToCalendar } = useLockedActions(capsule);
  const locked = useNow(now => capsuleState(capsule, now) === 'locked');
  return (
    <ScrollBody>
      <CapsuleCover capsule={capsule}>
        {locked ? (
          <BigCountdown until={capsule.unlockAt} />
        ) : (
          <Text variant="subtitle" tone="white">
            {t('locked.waitOver')}
          </Text>
        )}
      </CapsuleCover>
      {!locked && (
        <Button
          icon="email-open-outline"
          label={t('locked.open')}
          onPress={open}
        />
      )}
      <Facts capsule={capsule} />
      {locked && (
        <RowGroup>
          <LinkRow
            icon="lock-open-variant-outline"
            label={t('locked.early.title')}
            onPress={open}
          />
          <LinkRow
            icon="calendar-arrow-right"
            label={t('locked.postpone.title')}
            onPress={postpone}
          />
          <LinkRow
            icon="calendar-plus"
            label={t('locked.calendar')}
            hint={t('locked.calendarHint')}
            onPress={addToCalendar}
          />
        </RowGroup>
      )}
      <ExportOrDelete capsule={capsule} />
    </ScrollBody>
  );
}

export default function LockedDetailScreen({
  route
}: ScreenProps<typeof LOCKED_DETAIL>): ReactElement {
  const { t } = useTranslation();
  const { data, ...pending } = useShownCapsule(route.params.id);
  return (
    <Screen title={t('locked.title')}>
      {data ? <Details capsule={data} /> : <Pending {...pending} />}
    </Screen>
  );
}
