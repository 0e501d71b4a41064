import { groupEventIdsByType } from '@callboard/core/schedule';
import { addDays, getDaysInterval, getDayStart } from '@callboard/core/time';
import { AppButton, spacing } from '@callboard/ui';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listStyles } from '../../../components/agenda/listStyles';
import { EventCard } from '../../../components/EventCard';
import { ItemList } from '../../../components/ItemList';
import { useScheduleQuery } from '../../../context/schedule';
import { useToday } from '../../../hooks/useNow';
import { RadioChips } from '../RadioChips';
import { GroupHeading } from './GroupHeading';
import { NoEvents } from './NoEvents';
import { RECENT_DAY_COUNT } from './useHistoryRange';

const PREVIEW_COUNT = 3;
const PAGE_SIZE = 25;
const PERIODS = [
  { value: 'upcoming', label: 'From today', emptyTitle: 'Nothing coming up' },
  { value: 'recent', label: `Last ${RECENT_DAY_COUNT} days`, emptyTitle: 'No recent events' },
];

const getRowKey = (row) => `${row.type} ${row.eventId ?? row.typeId}`;
const getRowType = (row) => row.type;

function getPeriodInterval(period, today) {
  return period === 'upcoming'
    ? { start: getDayStart(today), end: Infinity }
    : getDaysInterval(addDays(today, -RECENT_DAY_COUNT), RECENT_DAY_COUNT);
}

/** A `shownCount` of 0 is a collapsed section. */
function createSectionRows(typeId, eventIds, shownCount = PREVIEW_COUNT) {
  const hiddenCount = eventIds.length - shownCount;
  const isExpanded = shownCount > 0;
  return [
    { type: 'heading', typeId, eventCount: eventIds.length, isExpanded },
    ...eventIds.slice(0, shownCount).map((eventId) => ({ type: 'event', eventId })),
    ...(isExpanded && hiddenCount > 0 ? [{ type: 'more', typeId, shownCount, hiddenCount }] : []),
  ];
}

function GroupRow({ row, personId, onShownCountChange }) {
  if (row.type === 'event') return <EventCard eventId={row.eventId} personId={personId} />;
  if (row.type === 'more') {
    return (
      <AppButton
        compact
        variant="text"
        label={`Show ${Math.min(row.hiddenCount, PAGE_SIZE)} more`}
        onPress={() => onShownCountChange(row.typeId, row.shownCount + PAGE_SIZE)}
      />
    );
  }
  return (
    <GroupHeading
      typeId={row.typeId}
      eventCount={row.eventCount}
      isExpanded={row.isExpanded}
      onPress={() => onShownCountChange(row.typeId, row.isExpanded ? 0 : PREVIEW_COUNT)}
    />
  );
}

export function GroupsView({ personId }) {
  const today = useToday();
  const [period, setPeriod] = useState('upcoming');
  const [shownCounts, setShownCounts] = useState(() => new Map());
  const eventIdsByType = useScheduleQuery(
    (index) => groupEventIdsByType(index, getPeriodInterval(period, today), personId),
    [period, today, personId],
  );
  const rows = useMemo(
    () =>
      [...eventIdsByType]
        .sort(([, firstIds], [, secondIds]) => secondIds.length - firstIds.length)
        .flatMap(([typeId, ids]) => createSectionRows(typeId, ids, shownCounts.get(typeId))),
    [eventIdsByType, shownCounts],
  );
  const renderRow = useCallback(
    ({ item }) => (
      <View style={listStyles.row}>
        <GroupRow
          row={item}
          personId={personId}
          onShownCountChange={(typeId, count) =>
            setShownCounts((counts) => new Map(counts).set(typeId, count))
          }
        />
      </View>
    ),
    [personId],
  );

  return (
    <>
      <RadioChips
        label="Period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
        style={[listStyles.row, styles.periods]}
      />
      {rows.length === 0 ? (
        <NoEvents
          title={PERIODS.find(({ value }) => value === period).emptyTitle}
          personId={personId}
        />
      ) : (
        <ItemList
          key={`${period} ${personId}`}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          contentContainerStyle={listStyles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  periods: { flexWrap: 'wrap', paddingTop: spacing.sm, paddingBottom: 0 },
});
