import { EVENT_STATUS_LABELS } from '@callboard/core/records';
import { AppText, spacing } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../../context/agency';
import { useEventType } from '../../../hooks/useEventType';
import { TypeMark } from './TypeMark';

const MARKED_STATUSES = ['draft', 'done', 'cancelled'];

function LegendItem({ label, typeId, status }) {
  const { tint } = useEventType(typeId);
  return (
    <View style={styles.item}>
      <TypeMark color={tint.solid} status={status} />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export const CalendarLegend = memo(function CalendarLegend() {
  const eventTypes = useRecords('eventTypes');
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.row}>
        {eventTypes.map(({ id, name }) => (
          <LegendItem key={id} label={name} typeId={id} status="confirmed" />
        ))}
      </View>
      <View style={styles.row}>
        {MARKED_STATUSES.map((status) => (
          <LegendItem key={status} label={EVENT_STATUS_LABELS[status]} status={status} />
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
