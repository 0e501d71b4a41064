import { formatCount } from '@callboard/core/text';
import { AppText, Callout, isLargeText, spacing, ToggleChip } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const COVERAGE_WARNINGS = {
  restricted: 'You cannot see every event, so these talents may have other bookings.',
  offline: 'Needs connection to check these dates.',
  invalid: 'The end must be after the start.',
};

export function ResultSummary({ search, onOpenFilters }) {
  const { criteria, coverage, talents, freeCount, filterCount } = search;
  const { formatInterval } = useTimeFormat();
  const matchText = formatCount(talents.length, 'talent');
  return (
    <View style={styles.summary}>
      <View style={[styles.row, isLargeText() && styles.wrappingRow]}>
        <View aria-live="polite" style={styles.text}>
          <AppText variant="heading">
            {coverage === 'ready' ? `${freeCount} free of ${matchText}` : matchText}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatInterval(criteria.interval)}
          </AppText>
        </View>
        <ToggleChip
          icon="tune-variant"
          label={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
          onPress={onOpenFilters}
        />
      </View>
      {COVERAGE_WARNINGS[coverage] ? (
        <Callout tone="warning">{COVERAGE_WARNINGS[coverage]}</Callout>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1 },
});
