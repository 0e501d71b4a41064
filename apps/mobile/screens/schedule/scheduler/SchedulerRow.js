import { createThemedStyles } from '@callboard/ui';
import isEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { View } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { usePersonName } from '../../../hooks/usePersonName';
import { ConflictBadge } from './ConflictBadge';
import { FreeCells } from './FreeCells';
import { PersonCell } from './PersonCell';
import { SchedulerBlock } from './SchedulerBlock';

/**
 * Compares props by value, because every layout of a page creates new `blocks`. `conflictSpan` is null
 * where no conflict is possible, so a row that stays empty does not re-render on a page turn.
 */
export const SchedulerRow = memo(function SchedulerRow(props) {
  const { personId, blocks, height, conflictSpan, metrics, actions, addAppearance } = props;
  const styles = useStyles();
  const personName = usePersonName(personId);
  const shownBlocks = useScheduleQuery(
    (index) => blocks.map((block) => addAppearance(index, block)),
    [blocks, addAppearance],
  );
  const cellProps = { personId, personName, metrics, actions };
  return (
    <View role="listitem" style={[styles.row, { height }]}>
      <PersonCell {...cellProps} />
      {conflictSpan && <ConflictBadge span={conflictSpan} {...cellProps} />}
      {actions.createEvent && <FreeCells {...cellProps} />}
      {shownBlocks.map((block, position) => (
        // Positional keys let a recycled page reuse its views.
        <SchedulerBlock key={position} block={block} {...cellProps} />
      ))}
    </View>
  );
}, isEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.line },
}));
