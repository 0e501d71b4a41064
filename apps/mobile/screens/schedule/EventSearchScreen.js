import { groupEntriesByDay } from '@callboard/core/schedule';
import { EmptyState, SearchField } from '@callboard/ui';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AgendaList } from '../../components/agenda/AgendaList';
import { listStyles } from '../../components/agenda/listStyles';
import { usePageLimit } from '../../components/agenda/usePageLimit';
import { Screen } from '../../components/Screen';
import { useScheduleQuery } from '../../context/schedule';
import { useNow } from '../../hooks/useNow';
import { HistoryFooter } from './lists/HistoryFooter';
import { useEventSearch } from './lists/useEventSearch';
import { useHistoryRange } from './lists/useHistoryRange';

const SearchResults = memo(function SearchResults({ query }) {
  const search = useEventSearch();
  const historyRange = useHistoryRange();
  const now = useNow();
  const [limit, extendLimit] = usePageLimit(query);
  const { upcoming, past, hasMore } = useScheduleQuery(
    () => search.findEvents(query, { now, limit }),
    [search, query, now, limit],
  );
  const days = useMemo(
    () => [
      ...groupEntriesByDay(upcoming),
      ...groupEntriesByDay(past).map((day) => ({ ...day, isPast: true })),
    ],
    [upcoming, past],
  );

  if (query === '') {
    return (
      <EmptyState
        icon="magnify"
        title="Find an event"
        message="Search by title, location or person."
      />
    );
  }
  return (
    <AgendaList
      days={days}
      resetKey={query}
      emptyState={
        <EmptyState
          icon="magnify"
          title="No events found"
          message="Check the spelling, or try fewer words."
        />
      }
      footer={hasMore ? null : <HistoryFooter {...historyRange} />}
      onEndReached={hasMore ? extendLimit : undefined}
    />
  );
});

export function EventSearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen
      title="Search"
      scroll={false}
      subheader={
        <View style={listStyles.row}>
          <SearchField
            autoFocus
            label="Search events"
            placeholder="Title, location or person"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
    >
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
