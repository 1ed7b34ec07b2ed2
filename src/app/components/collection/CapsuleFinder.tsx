import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  Button,
  EmptyState,
  List,
  Skeleton,
  Text,
  useAnnouncement
} from '~/common/ui';
import { useCapsuleMenu } from '../../hooks/useCapsuleMenu';
import { useNow } from '../../hooks/useNow';
import type { Snapshot } from '../../lib/collection/collection';
import type { Entry } from '../../lib/collection/entries';
import {
  createEntrySearch,
  lastUnlock,
  NO_FILTERS,
  type Sort
} from '../../lib/collection/select';
import { searchWords } from '../../lib/search/fold';
import EntryRow from './EntryRow';
import { activeChoices } from './filterChoices';
import ListControls from './ListControls';
import SearchField from './SearchField';

/** A keystroke redraws every mounted row, so those out of view wait for a scroll. */
const TYPING_DRAW_DISTANCE = 20;

/** Rows in FlashList's recycle pool stay mounted, so they re-render too. */
const MAX_POOLED_ROWS = 1;

const idOf = (entry: Entry): string => entry.capsule.id;

/** The list of capsules, under its search, filters and sort. */
export default function CapsuleFinder({
  snapshot,
  onSearch
}: {
  snapshot: Snapshot;
  /** Called when the owner is about to search, or has begun to. */
  onSearch: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { orders, reading } = snapshot;
  const menu = useCapsuleMenu();
  const [typed, setTyped] = useState('');
  const [typing, setTyping] = useState(false);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<Sort>('newest');

  // Not deferred: FlashList throws when a render with fewer rows is interrupted.
  const words = useMemo(() => searchWords(typed), [typed]);
  const asOf = useNow(now =>
    filters.states.length > 0 ? lastUnlock(orders, now) : 0
  );
  // By snapshot, since letters arrive without changing the orders.
  const searchEntries = useMemo(
    () => createEntrySearch(snapshot.orders, { filters, sort }, asOf),
    [asOf, filters, snapshot, sort]
  );
  const found = useMemo(() => searchEntries(words), [searchEntries, words]);

  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filters, sort, words]
  );

  const handleType = (text: string): void => {
    if (typed === '') onSearch();
    setTyped(text);
    setTyping(true);
  };
  const handleClear = (): void => {
    setTyped('');
    setFilters(NO_FILTERS);
  };

  const awaited = reading === 'titles' || words.length > 0 ? reading : null;
  const status = awaited
    ? t(`capsules.reading.${awaited}`)
    : t('capsules.count', { count: found.length });
  useAnnouncement(words.length > 0 ? status : undefined);

  return (
    <>
      <SearchField value={typed} onChange={handleType} onFocus={onSearch} />
      <List
        ref={list}
        data={found}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <EntryRow {...item} words={words} menu={menu} />
        )}
        maxItemsInRecyclePool={MAX_POOLED_ROWS}
        {...(typing && { drawDistance: TYPING_DRAW_DISTANCE })}
        onScroll={({ nativeEvent }) => {
          if (nativeEvent.contentOffset.y > 0) setTyping(false);
        }}
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <ListControls
              filters={filters}
              sort={sort}
              onFilters={setFilters}
              onSort={setSort}
            />
            <Text variant="secondary" tone="hint" className="px-1">
              {status}
            </Text>
          </View>
        }
        ListEmptyComponent={
          awaited ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="email-search-outline"
              title={t('capsules.noMatches.title')}
              hint={t(
                `capsules.noMatches.${activeChoices(filters).length > 0 ? 'filters' : 'words'}`
              )}
            >
              <Button
                label={t('capsules.filters.clear')}
                onPress={handleClear}
              />
            </EmptyState>
          )
        }
      />
    </>
  );
}
