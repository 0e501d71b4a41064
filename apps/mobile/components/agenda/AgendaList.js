import { formatDay, formatRelativeDay } from '@callboard/core/time';
import { SectionHeading } from '@callboard/ui';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { EventCard } from '../EventCard';
import { ItemList } from '../ItemList';
import { listStyles } from './listStyles';

const getRowKey = (row) => row.key;
const getRowType = (row) => (row.eventId ? 'event' : 'heading');

function createRows({ dayKey, eventIds, isPast = false }) {
  const sectionKey = `${dayKey} ${isPast}`;
  const eventRows = eventIds.map((eventId) => ({
    key: `${sectionKey} ${eventId}`,
    dayKey,
    eventId,
  }));
  return [{ key: sectionKey, dayKey, isPast }, ...eventRows];
}

const DayHeading = memo(function DayHeading({ dayKey, isPast }) {
  const today = useToday();
  const detail = isPast ? `Past · ${formatDay(dayKey)}` : formatDay(dayKey);
  return <SectionHeading title={formatRelativeDay(dayKey, today)} detail={detail} />;
});

/** `days` is `[{dayKey, eventIds, isPast?}]`. A new `resetKey` scrolls back to the top. */
export function AgendaList({ days, personId, resetKey, header, emptyState, footer, onEndReached }) {
  const listRef = useRef(null);
  const resetKeyRef = useRef(resetKey);
  useEffect(() => {
    if (resetKeyRef.current === resetKey) return;
    resetKeyRef.current = resetKey;
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const rows = useMemo(() => days.flatMap(createRows), [days]);
  const renderRow = useCallback(
    ({ item: { dayKey, eventId, isPast } }) => (
      <View style={listStyles.row}>
        {eventId ? (
          <EventCard eventId={eventId} dayKey={dayKey} personId={personId} />
        ) : (
          <DayHeading dayKey={dayKey} isPast={isPast} />
        )}
      </View>
    ),
    [personId],
  );
  return (
    <ItemList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      contentContainerStyle={listStyles.content}
    />
  );
}
