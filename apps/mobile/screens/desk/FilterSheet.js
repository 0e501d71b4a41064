import { NUMERIC_SIZE_KEYS } from '@callboard/core/records';
import { AppButton, SectionHeading, Sheet, spacing } from '@callboard/ui';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFieldDefs } from '../../components/customFields/useFieldDefs';
import { SizesHeading } from '../../components/person/SizesHeading';
import { usePersonTags } from '../../hooks/useRoster';
import { useUnits } from '../../hooks/useUnits';
import { IntervalFields } from './IntervalFields';
import { OptionChips } from './OptionChips';
import { SizeRangeFields } from './SizeRangeFields';
import { EMPTY_FILTERS } from './useTalentSearch';

function ChipSection({ title, ...chipProps }) {
  if (chipProps.options.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <View role="group" aria-label={title} style={styles.chips}>
        <OptionChips {...chipProps} />
      </View>
    </>
  );
}

export function FilterSheet({ criteria, matchCount, onChange, onDismiss }) {
  const [units, setUnits] = useUnits();
  const tags = usePersonTags();
  const selectFields = useFieldDefs('person').filter(({ type }) => type === 'select');
  const { optionsByFieldId } = criteria;
  const footerButtons = (
    <>
      <AppButton variant="secondary" label="Clear" onPress={() => onChange(EMPTY_FILTERS)} />
      <AppButton label={`Show ${matchCount}`} onPress={onDismiss} />
    </>
  );

  return (
    <Sheet visible title="Dates and filters" footer={footerButtons} onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <IntervalFields
          interval={criteria.interval}
          onChange={(interval) => onChange({ interval })}
        />
        <ChipSection
          title="Tags"
          options={tags}
          selectedOptions={criteria.tags}
          onChange={(selectedTags) => onChange({ tags: selectedTags })}
        />
        {selectFields.map(({ id, name, options }) => (
          <ChipSection
            key={id}
            title={name}
            options={options}
            selectedOptions={optionsByFieldId[id] ?? []}
            onChange={(selectedOptions) =>
              onChange({ optionsByFieldId: { ...optionsByFieldId, [id]: selectedOptions } })
            }
          />
        ))}
        <SizesHeading units={units} onChangeUnits={setUnits} />
        {NUMERIC_SIZE_KEYS.map((sizeKey) => (
          <SizeRangeFields
            key={sizeKey}
            sizeKey={sizeKey}
            criteria={criteria}
            onChange={onChange}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
