import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/common/ui';
import Pending from '../components/Pending';
import TimelineList from '../components/timeline/TimelineList';
import { useTimeline } from '../hooks/useTimeline';

export default function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, ...pending } = useTimeline();
  return (
    <Screen title={t('timeline.title')}>
      {data ? <TimelineList {...data} /> : <Pending {...pending} />}
    </Screen>
  );
}
