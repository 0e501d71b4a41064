import { formatLongDay, listDaysOfWeek } from '@callboard/core/time';
import { radii } from '@callboard/ui';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useDeferredPages } from '../dated/pageContext';
import { TapTarget } from '../dated/TapTarget';
import { WEEK_ROW_LAYOUT } from './WeekStrip';

const DayTarget = memo(function DayTarget({ dayKey, position, isSelected, onSelect }) {
  return (
    <TapTarget
      role="radio"
      label={formatLongDay(dayKey)}
      aria-checked={isSelected}
      onPress={() => onSelect(position)}
      style={styles.target}
    />
  );
});

/** Transparent buttons over WeekStrip. They are outside the pages, so a page turn keeps their focus. */
export function WeekStripTargets({ height, dayNavigation }) {
  const { page } = useDeferredPages();
  const { firstWeekday } = useTimeFormat();
  // `page` can be a turn behind what is drawn, so a press looks up its day anew.
  const selectDay = useCallback(
    (position) =>
      dayNavigation.showDay(listDaysOfWeek(dayNavigation.getDay(), firstWeekday)[position]),
    [dayNavigation, firstWeekday],
  );
  return (
    <View role="radiogroup" aria-label="Day" style={[{ height }, styles.row]}>
      {listDaysOfWeek(page, firstWeekday).map((dayKey, position) => (
        <DayTarget
          key={position}
          dayKey={dayKey}
          isSelected={dayKey === page}
          position={position}
          onSelect={selectDay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...WEEK_ROW_LAYOUT, zIndex: 1 },
  target: { flex: 1, borderRadius: radii.md },
});
