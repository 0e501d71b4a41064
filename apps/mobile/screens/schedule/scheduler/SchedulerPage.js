import { getRowOffsets, getSchedulerBlocks } from '@callboard/core/schedule';
import { getDaysInterval } from '@callboard/core/time';
import { createThemedStyles, EmptyState, FAB_CLEARANCE } from '@callboard/ui';
import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { SchedulerHeader } from './SchedulerHeader';
import { SchedulerRow } from './SchedulerRow';

const NO_BLOCKS = [];
// The header, tabs and toolbar take at least this much of the window.
const MIN_CHROME_HEIGHT = 200;

const getRowKey = (personId) => personId;

function getRowIndexAt(offsets, position) {
  const nextRowIndex = offsets.findIndex((offset) => offset > position);
  return Math.max((nextRowIndex === -1 ? offsets.length : nextRowIndex) - 1, 0);
}

/** Scrolls the list to the row that the previous page had at its top. Returns the list's props. */
function useSharedScrollPosition({ firstDay, offsets, topRowIndex, onTopRowChange }) {
  const listRef = useRef(null);
  const positionRef = useRef({ firstDay, rowIndex: 0, sharedRowIndex: 0 });

  useLayoutEffect(() => {
    const previous = positionRef.current;
    const isSamePage = previous.firstDay === firstDay;
    if (isSamePage && previous.sharedRowIndex === topRowIndex) return;
    positionRef.current = { firstDay, rowIndex: topRowIndex, sharedRowIndex: topRowIndex };
    const isAligned = previous.rowIndex === topRowIndex && (isSamePage || topRowIndex === 0);
    if (!isAligned)
      listRef.current.scrollToOffset({ offset: offsets[topRowIndex] ?? 0, animated: false });
  }, [firstDay, offsets, topRowIndex]);

  function reportScroll({ nativeEvent }) {
    positionRef.current.rowIndex = getRowIndexAt(offsets, Math.ceil(nativeEvent.contentOffset.y));
    onTopRowChange(firstDay, positionRef.current.rowIndex);
  }

  return { ref: listRef, onScroll: reportScroll };
}

/** Row heights are known before rendering, so a FlatList draws a page in one pass without measuring. */
export const SchedulerPage = memo(function SchedulerPage(props) {
  const { firstDay, personIds, isBookedOnly, onBookedOnlyChange, metrics, actions } = props;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const span = useMemo(
    () => ({ firstDay, ...getDaysInterval(firstDay, metrics.dayCount) }),
    [firstDay, metrics],
  );
  const blocksByPerson = useScheduleQuery(
    (index) => getSchedulerBlocks(index, { firstDay, ...metrics }),
    [firstDay, metrics],
  );
  const rowIds = useMemo(
    () => (isBookedOnly ? personIds.filter((personId) => blocksByPerson.has(personId)) : personIds),
    [personIds, isBookedOnly, blocksByPerson],
  );
  const offsets = useMemo(
    () => getRowOffsets(rowIds, blocksByPerson, metrics),
    [rowIds, blocksByPerson, metrics],
  );
  const scrollProps = useSharedScrollPosition({ ...props, offsets });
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
            blocks={blocksByPerson.get(personId) ?? NO_BLOCKS}
            height={getRowHeight(index)}
            span={span}
            metrics={metrics}
            actions={actions}
          />
        )}
        initialNumToRender={getRowIndexAt(offsets, windowHeight - MIN_CHROME_HEIGHT) + 1}
        windowSize={3}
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
