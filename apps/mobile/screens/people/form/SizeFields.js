import { isLengthSize, SIZE_DEFINITIONS } from '@callboard/core/sizes';
import { FormTextField, Panel, spacing } from '@callboard/ui';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SizesHeading } from '../../../components/person/SizesHeading';

const MIN_FIELD_WIDTH = 110;

function getInputProps({ key, type }, units) {
  if (type === 'text') return {};
  if (!isLengthSize(key)) return { inputMode: 'decimal' };
  if (units === 'metric') return { inputMode: 'decimal', suffix: 'cm' };
  // The decimal keypad has no separator for feet and inches.
  return type === 'height'
    ? { keyboardType: 'numbers-and-punctuation', suffix: 'ft in' }
    : { inputMode: 'decimal', suffix: 'in' };
}

export function SizeFields({ control, onChangeUnits }) {
  const units = useWatch({ control, name: 'sizes.units' });
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <SizesHeading units={units} onChangeUnits={onChangeUnits} />
      <Panel style={styles.grid}>
        {SIZE_DEFINITIONS.map((definition) => (
          <FormTextField
            key={definition.key}
            control={control}
            name={`sizes.inputs.${definition.key}`}
            label={definition.label}
            autoComplete="off"
            style={[styles.field, { minWidth }]}
            {...getInputProps(definition, units)}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  field: { flexBasis: '40%', flexGrow: 1 },
});
