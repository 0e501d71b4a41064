import { getAllDayEntries } from '@callboard/core/schedule';
import { formatDay } from '@callboard/core/time';
import { AppText, radii, spacing, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { useEntryAppearance } from '../dated/useEntryAppearance';
import { BlockTitle } from './BlockTitle';

function AllDayBlock({ entry, actions }) {
  const appearance = useEntryAppearance(entry);
  return (
    <Touchable
      aria-label={appearance.accessibleName}
      onPress={() => actions.openEntry(entry)}
      style={[styles.target, styles.entryTarget]}
    >
      <View style={[styles.block, { backgroundColor: appearance.tint.background }]}>
        {entry.bookOut && <Hatching />}
        <BlockTitle appearance={appearance} lineCount={1} />
      </View>
    </Touchable>
  );
}

export const AllDayRow = memo(function AllDayRow({ dayKey, personId, metrics, actions }) {
  const entries = useScheduleQuery(
    (index) => getAllDayEntries(index, { dayKey, personId }),
    [dayKey, personId],
  );
  if (entries.length === 0) return null;

  const { maxLaneCount, gutterWidth } = metrics;
  const shownCount = entries.length > maxLaneCount ? maxLaneCount - 1 : entries.length;
  return (
    <View style={styles.row}>
      <AppText variant="small" color="textSecondary" style={[styles.label, { width: gutterWidth }]}>
        All day
      </AppText>
      {entries.slice(0, shownCount).map((entry, position) => (
        <AllDayBlock key={position} entry={entry} actions={actions} />
      ))}
      {entries.length > shownCount && (
        <OverflowBlock
          title={`${formatDay(dayKey)}, all day`}
          entries={entries.slice(shownCount)}
          actions={actions}
          style={styles.target}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { paddingRight: spacing.sm, textAlign: 'right' },
  target: { minHeight: TOUCH_TARGET, paddingVertical: spacing.xs, paddingRight: spacing.xs },
  entryTarget: { flex: 1 },
  block: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
});
