import { getDate } from 'date-fns/getDate';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  Screen,
  ScrollBody,
  SectionTitle,
  Text
} from '~/common/ui';
import CapsuleRow from '../components/CapsuleRow';
import BarChart from '../components/dashboard/BarChart';
import StreakCard from '../components/dashboard/StreakCard';
import Pending from '../components/Pending';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { useRecords } from '../hooks/useRecords';
import { readDashboard } from '../lib/dashboard/dashboard';
import type { Journal } from '../lib/journal/journal';

/** Large text may wrap on either side of it, to stay under its own bar. */
const BREAKABLE_DASH = '\u200B–';

function DashboardBody(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const names = useMemo(
    () => ({
      initial: new Intl.DateTimeFormat(locale, { weekday: 'narrow' }),
      weekday: new Intl.DateTimeFormat(locale, { weekday: 'long' }),
      day: new Intl.DateTimeFormat(locale, { month: 'long', day: 'numeric' })
    }),
    [locale]
  );
  const now = useNow(instant => startOfMinute(instant).getTime());
  const { data, ...pending } = useRecords(
    useCallback((journal: Journal) => readDashboard(journal, now), [now])
  );
  if (!data) return <Pending {...pending} />;

  return (
    <ScrollBody>
      <StreakCard streaks={data.streaks} />
      <BarChart
        title={t('dashboard.week')}
        tallies={data.week}
        now={now}
        labelOf={({ first }) => names.initial.format(first)}
        spokenLabelOf={({ first }) => names.weekday.format(first)}
      />
      <BarChart
        title={t('dashboard.month')}
        tallies={data.month}
        now={now}
        labelOf={({ first, last }) =>
          [...new Set([getDate(first), getDate(last)])].join(BREAKABLE_DASH)
        }
        spokenLabelOf={({ first, last }) =>
          isSameDay(first, last)
            ? names.day.format(first)
            : t('dashboard.span', {
                first: names.day.format(first),
                last: names.day.format(last)
              })
        }
      />
      <View className="gap-3">
        <SectionTitle>{t('dashboard.next')}</SectionTitle>
        {data.nextUnlocks.map(capsule => (
          <CapsuleRow key={capsule.id} capsule={capsule} />
        ))}
        {data.nextUnlocks.length === 0 && (
          <Card className="flex-row items-center">
            <Icon name="timer-sand-empty" size={24} />
            <Text variant="secondary" tone="muted" className="flex-1">
              {t('dashboard.noneLocked')}
            </Text>
          </Card>
        )}
      </View>
    </ScrollBody>
  );
}

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('dashboard.title')}>
      <DashboardBody />
    </Screen>
  );
}
