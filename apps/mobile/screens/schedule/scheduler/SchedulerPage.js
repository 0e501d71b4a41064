import { getRowOffsets, getSchedulerBlocks, getSchedulerRowIds } from '@callboard/core/schedule';
import { getDaysInterval } from '@callboard/core/time';
import { createThemedStyles, EmptyState, FAB_CLEARANCE } from '@callboard/ui';
import { memo, useEffect, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { SchedulerHeader } from './SchedulerHeader';
import { SchedulerRow } from './SchedulerRow';
import { useRowWindow } from './useRowWindow';

/**
 * Row heights are known before rendering, so the rows are windowed without a list component, which
 * would re-render every cell on a page turn.
 */
export const SchedulerPage = memo(function SchedulerPage(props) {
  const { firstDay, people, rowLimit, onEndReached, isBookedOnly, metrics, actions } = props;
  const styles = useStyles();
  const span = useMemo(
    () => ({ firstDay, ...getDaysInterval(firstDay, metrics.dayCount) }),
    [firstDay, metrics],
  );
  const rowIds = useScheduleQuery(
    (index) =>
      getSchedulerRowIds(index, people, { rowLimit, bookedInterval: isBookedOnly ? span : null }),
    [people, rowLimit, isBookedOnly, span],
  );
  const blocksByRow = useScheduleQuery(
    (index) => getSchedulerBlocks(index, rowIds, { firstDay, ...metrics }),
    [rowIds, firstDay, metrics],
  );
  const offsets = useMemo(() => getRowOffsets(blocksByRow, metrics), [blocksByRow, metrics]);
  const { startIndex, endIndex, scrollProps } = useRowWindow({ ...props, offsets });
  const isEmpty = rowIds.length === 0;
  const isAtRowLimit = rowIds.length === rowLimit && endIndex >= rowLimit;

  useEffect(() => {
    if (isAtRowLimit) onEndReached();
  }, [isAtRowLimit, onEndReached]);

  function renderRow(personId, position) {
    const rowIndex = startIndex + position;
    const blocks = blocksByRow[rowIndex];
    return (
      <SchedulerRow
        key={personId}
        personId={personId}
        blocks={blocks}
        height={offsets[rowIndex + 1] - offsets[rowIndex]}
        conflictSpan={blocks.length > 1 ? span : null}
        metrics={metrics}
        actions={actions}
        addAppearance={props.addAppearance}
      />
    );
  }

  return (
    <>
      <SchedulerHeader firstDay={firstDay} metrics={metrics} />
      <ScrollView
        {...scrollProps}
        role={isEmpty ? undefined : 'list'}
        contentContainerStyle={
          isEmpty
            ? styles.emptyContent
            : { height: offsets.at(-1) + FAB_CLEARANCE, paddingTop: offsets[startIndex] }
        }
      >
        {rowIds.slice(startIndex, endIndex).map(renderRow)}
        {isEmpty && (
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
        )}
      </ScrollView>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  emptyContent: { flexGrow: 1 },
  emptyState: { backgroundColor: colors.surface },
}));
