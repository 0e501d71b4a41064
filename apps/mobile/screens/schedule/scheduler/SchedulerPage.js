import {
  filterBookedPersonIds,
  getRowIndexAt,
  getRowOffsets,
  getSchedulerBlocks,
} from '@callboard/core/schedule';
import { getDaysInterval } from '@callboard/core/time';
import { createThemedStyles, EmptyState, FAB_CLEARANCE } from '@callboard/ui';
import { memo, useMemo } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { SchedulerHeader } from './SchedulerHeader';
import { SchedulerRow } from './SchedulerRow';
import { useScrollSync } from './scrollSync';

// The header, tabs and toolbar take at least this much of the window.
const MIN_CHROME_HEIGHT = 200;

const getRowKey = (personId) => personId;

/** Row heights are known before rendering, so a FlatList draws a page in one pass without measuring. */
export const SchedulerPage = memo(function SchedulerPage(props) {
  const { firstDay, personIds, rowLimit, isBookedOnly, onBookedOnlyChange, metrics, actions } =
    props;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const span = useMemo(
    () => ({ firstDay, ...getDaysInterval(firstDay, metrics.dayCount) }),
    [firstDay, metrics],
  );
  const rowIds = useScheduleQuery(
    (index) =>
      (isBookedOnly ? filterBookedPersonIds(index, personIds, span) : personIds).slice(0, rowLimit),
    [personIds, rowLimit, isBookedOnly, span],
  );
  const blocksByRow = useScheduleQuery(
    (index) => getSchedulerBlocks(index, rowIds, { firstDay, ...metrics }),
    [rowIds, firstDay, metrics],
  );
  const offsets = useMemo(() => getRowOffsets(blocksByRow, metrics), [blocksByRow, metrics]);
  const scrollProps = useScrollSync({ ...props, offsets });
  const getRowHeight = (index) => offsets[index + 1] - offsets[index];

  return (
    <>
      <SchedulerHeader
        firstDay={firstDay}
        metrics={metrics}
        isBookedOnly={isBookedOnly}
        onBookedOnlyChange={onBookedOnlyChange}
      />
      <FlatList
        {...scrollProps}
        role={rowIds.length > 0 ? 'list' : undefined}
        data={rowIds}
        keyExtractor={getRowKey}
        getItemLayout={(_, index) => ({
          index,
          offset: offsets[index],
          length: getRowHeight(index),
        })}
        renderItem={({ item: personId, index }) => (
          <SchedulerRow
            personId={personId}
            blocks={blocksByRow[index]}
            height={getRowHeight(index)}
            span={span}
            metrics={metrics}
            actions={actions}
          />
        )}
        initialNumToRender={getRowIndexAt(offsets, windowHeight - MIN_CHROME_HEIGHT) + 1}
        windowSize={3}
        onEndReached={rowIds.length === rowLimit ? props.onEndReached : undefined}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <EmptyState
            icon="account-clock-outline"
            title={isBookedOnly ? 'No one is booked' : 'No people yet'}
            message={
              isBookedOnly
                ? 'Clear “Booked” to see everyone on these days.'
                : 'Everyone in People gets a row here.'
            }
            style={styles.emptyState}
          />
        }
        contentContainerStyle={rowIds.length > 0 ? styles.content : styles.emptyContent}
      />
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingBottom: FAB_CLEARANCE },
  emptyContent: { flexGrow: 1 },
  emptyState: { backgroundColor: colors.surface },
}));
