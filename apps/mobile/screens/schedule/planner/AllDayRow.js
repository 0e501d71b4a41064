import { getAllDayBlocks } from '@callboard/core/schedule';
import { AppText, spacing } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { AllDayBlock } from './AllDayBlock';

const RowLabel = memo(function RowLabel({ width }) {
  return (
    <AppText variant="small" color="textSecondary" style={[{ width }, styles.label]}>
      All day
    </AppText>
  );
});

export const AllDayRow = memo(function AllDayRow(props) {
  const { dayKey, personId, metrics, actions, addAppearance } = props;
  const { maxLaneCount } = metrics;
  const blocks = useScheduleQuery(
    (index) =>
      getAllDayBlocks(index, { dayKey, personId, maxLaneCount }).map((block) =>
        addAppearance(index, block),
      ),
    [dayKey, personId, maxLaneCount, addAppearance],
  );
  if (blocks.length === 0) return null;

  return (
    <>
      <RowLabel width={metrics.gutterWidth} />
      {blocks.map((block) => (
        <AllDayBlock
          key={block.lane}
          dayKey={dayKey}
          block={block}
          metrics={metrics}
          actions={actions}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  label: { paddingTop: 14, paddingRight: spacing.sm, textAlign: 'right' },
});
