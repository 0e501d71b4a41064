import { addDays, createAllDayInterval, formatShortDay } from '@callboard/core/time';
import { spacing, ToggleChip } from '@callboard/ui';
import isEqual from 'fast-deep-equal';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { usePersonTags } from '../../hooks/useRoster';
import { OptionChips } from './OptionChips';
import { SizeRangeFields } from './SizeRangeFields';

const DAY_CHIP_COUNT = 8;
const TAG_CHIP_COUNT = 8;

function ChipStrip({ children, ...groupProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.chips} {...groupProps}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The criteria of a typical call: a day of the coming week, a height range and a board. */
export function QuickFilters({ criteria, onChange }) {
  const today = useToday();
  const tags = usePersonTags().slice(0, TAG_CHIP_COUNT);
  const dayKeys = Array.from({ length: DAY_CHIP_COUNT }, (_, offset) => addDays(today, offset));

  return (
    <View style={styles.filters}>
      <ChipStrip role="radiogroup" aria-label="Day">
        {dayKeys.map((dayKey) => (
          <ToggleChip
            key={dayKey}
            role="radio"
            label={dayKey === today ? 'Today' : formatShortDay(dayKey)}
            selected={isEqual(criteria.interval, createAllDayInterval(dayKey))}
            onPress={() => onChange({ interval: createAllDayInterval(dayKey) })}
          />
        ))}
      </ChipStrip>
      <View style={styles.heightRange}>
        <SizeRangeFields sizeKey="height_cm" criteria={criteria} onChange={onChange} />
      </View>
      {tags.length > 0 && (
        <ChipStrip role="group" aria-label="Tags">
          <OptionChips
            options={tags}
            selectedOptions={criteria.tags}
            onChange={(selectedTags) => onChange({ tags: selectedTags })}
          />
        </ChipStrip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  heightRange: { maxWidth: 480, paddingHorizontal: spacing.lg },
});
