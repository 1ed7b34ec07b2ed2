import { useNavigation } from '@react-navigation/native';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  IconBadge,
  Tag,
  Text,
  Touchable,
  type TouchableProps
} from '~/common/ui';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import type { Capsule } from '../lib/capsules/capsules';
import { type CapsuleState, capsuleState } from '../lib/capsules/rules';
import { minutesLeft } from '../lib/time/countdown';
import { LOCKED_DETAIL, REVEAL } from '../screens';
import { CATEGORY_LOOKS } from './categoryLooks';
import WaitBar from './WaitBar';

function Countdown({ until }: { until: number }): ReactElement {
  const format = useFormat();
  const minutes = useNow(now => minutesLeft(until, now));
  return (
    <Text variant="mono" tone="muted">
      {format.countdown(minutes)}
    </Text>
  );
}

/** Memoized because a search keystroke re-renders the row around it. */
const StatusLine = memo(function StatusLine({
  state,
  status,
  dateText,
  unlockAt
}: {
  state: CapsuleState;
  status: string;
  dateText: string;
  unlockAt: number;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="secondary" tone="hint">
        {dateText}
      </Text>
      {state === 'locked' ? (
        <Countdown until={unlockAt} />
      ) : (
        <Tag label={status} mode={state === 'ready' ? 'filled' : 'tinted'} />
      )}
    </View>
  );
});

/** Keeps the spoken countdown current without redrawing its children. */
function SpokenRow({
  lockedUntil,
  describe,
  ...props
}: TouchableProps & {
  lockedUntil: number | null;
  describe: (minutes: number) => string;
}): ReactElement {
  const minutes = useNow(now => minutesLeft(lockedUntil ?? now, now));
  return <Touchable aria-label={describe(minutes)} {...props} />;
}

/** A capsule in any list. A press leads to Locked Detail or to Reveal. */
function CapsuleRow({
  capsule,
  markedTitle,
  children,
  ...props
}: Omit<TouchableProps, 'onPress' | 'children'> & {
  capsule: Capsule;
  /** The title with search matches marked. */
  markedTitle?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, category, createdAt, unlockAt, openedAt, openedEarly } = capsule;
  const look = CATEGORY_LOOKS[category];
  const title = capsule.title ?? t('capsule.damagedTitle');

  const state = useNow(now => capsuleState(capsule, now));
  const locked = state === 'locked';
  const moment = openedAt ?? unlockAt;
  const [dayFrom, dayTo] = [+startOfDay(moment), +endOfDay(moment)];
  const today = useNow(now => now >= dayFrom && now <= dayTo);
  // `Intl` formatting is a native call on a phone.
  const dateText = useMemo(
    () => (today ? format.time(moment) : format.date(moment)),
    [format, moment, today]
  );
  const status = t(
    openedEarly ? 'capsule.openedEarly' : `capsule.states.${state}`
  );
  const describe = (minutes: number): string =>
    [
      title,
      t(`capsule.categories.${category}`),
      locked
        ? t('capsule.opensIn', { time: format.spokenCountdown(minutes) })
        : status,
      dateText
    ].join(', ');

  return (
    <SpokenRow
      lockedUntil={locked ? unlockAt : null}
      describe={describe}
      onPress={() =>
        navigation.navigate(locked ? LOCKED_DETAIL : REVEAL, { id })
      }
      {...props}
    >
      <Card>
        <View className="flex-row items-center gap-3">
          <IconBadge {...look} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{markedTitle ?? title}</Text>
            <StatusLine
              state={state}
              status={status}
              dateText={dateText}
              unlockAt={unlockAt}
            />
          </View>
        </View>
        {children}
        {state !== 'opened' && (
          <WaitBar from={createdAt} until={unlockAt} hue={look.hue} />
        )}
      </Card>
    </SpokenRow>
  );
}

export default memo(CapsuleRow);
