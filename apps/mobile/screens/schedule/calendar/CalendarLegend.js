import { EVENT_STATUS_LABELS } from '@callboard/core/records';
import { AppText, spacing } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../../context/agency';
import { useMarkStyles } from './useMarkStyles';

const MARKED_STATUSES = ['draft', 'done', 'cancelled'];

function LegendItem({ label, markStyle }) {
  return (
    <View style={styles.item}>
      <View style={markStyle} />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export const CalendarLegend = memo(function CalendarLegend() {
  const getMarkStyle = useMarkStyles();
  const eventTypes = useRecords('eventTypes');
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.row}>
        {eventTypes.map(({ id, name }) => (
          <LegendItem
            key={id}
            label={name}
            markStyle={getMarkStyle({ typeId: id, status: 'confirmed' })}
          />
        ))}
      </View>
      <View style={styles.row}>
        {MARKED_STATUSES.map((status) => (
          <LegendItem
            key={status}
            label={EVENT_STATUS_LABELS[status]}
            markStyle={getMarkStyle({ status })}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
