import { formatLongDay, listDaysOfWeek } from '@callboard/core/time';
import { radii } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useDeferredPages } from '../dated/pageContext';
import { TapTarget } from '../dated/TapTarget';
import { WEEK_ROW_LAYOUT } from './WeekStrip';

const DayTarget = memo(function DayTarget({ dayKey, isSelected, onSelect }) {
  return (
    <TapTarget
      role="radio"
      label={formatLongDay(dayKey)}
      aria-checked={isSelected}
      onPress={() => onSelect(dayKey)}
      style={styles.target}
    />
  );
});

/** Transparent buttons over WeekStrip. They are outside the pages, so a page turn keeps their focus. */
export function WeekStripTargets({ height, onSelect }) {
  const { page } = useDeferredPages();
  const { firstWeekday } = useTimeFormat();
  return (
    <View role="radiogroup" aria-label="Day" style={[{ height }, styles.row]}>
      {listDaysOfWeek(page, firstWeekday).map((dayKey, position) => (
        <DayTarget
          key={position}
          dayKey={dayKey}
          isSelected={dayKey === page}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...WEEK_ROW_LAYOUT, zIndex: 1 },
  target: { flex: 1, borderRadius: radii.md },
});
