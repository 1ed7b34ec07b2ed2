import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, SectionTitle } from '~/common/ui';
import { useNow } from '../../hooks/useNow';
import type { Timeline } from '../../hooks/useTimeline';
import type { Capsule } from '../../lib/capsules/capsules';
import {
  arrange,
  countDue,
  lastMove,
  type Section
} from '../../lib/timeline/sections';
import CapsuleRow from '../CapsuleRow';
import EmptyTimeline from './EmptyTimeline';
import ReadyStrip from './ReadyStrip';

type Entry = Capsule | Section;

const keyOf = (entry: Entry): string =>
  typeof entry === 'string' ? entry : entry.id;
const typeOf = (entry: Entry): string =>
  typeof entry === 'string' ? entry : 'row';

export default function TimelineList({
  capsules,
  hasCapsules,
  revealTimes,
  dueProjects,
  loadMore
}: Timeline): ReactElement {
  const { t } = useTranslation();
  const unlockTimes = useMemo(
    () => capsules.map(({ unlockAt }) => unlockAt),
    [capsules]
  );
  const asOf = useNow(now => lastMove(unlockTimes, now));
  const toJudge = useNow(now => countDue(revealTimes, now));
  const next = countDue(unlockTimes, asOf) > 0 ? capsules[0] : undefined;

  const complete = loadMore === null;
  const othersReady = toJudge + dueProjects.length > 0;
  const entries = useMemo(
    () => arrange(capsules, asOf, { complete, othersReady }),
    [asOf, capsules, complete, othersReady]
  );
  const renderEntry = useCallback(
    ({ item }: { item: Entry }): ReactElement =>
      typeof item === 'string' ? (
        <View className="gap-3">
          <SectionTitle>{t(`timeline.sections.${item}`)}</SectionTitle>
          {item === 'ready' && (
            <ReadyStrip next={next} toJudge={toJudge} projects={dueProjects} />
          )}
        </View>
      ) : (
        <CapsuleRow capsule={item} />
      ),
    [dueProjects, next, t, toJudge]
  );

  if (entries.length === 0) return <EmptyTimeline allOpened={hasCapsules} />;
  return (
    <List
      data={entries}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderEntry}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
    />
  );
}
