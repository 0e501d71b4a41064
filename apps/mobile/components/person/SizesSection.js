import { formatSize, formatSizeWithUnit, getPresentSizeDefinitions } from '@callboard/core/sizes';
import { AppText, isLargeText, Panel, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { SizesHeading } from './SizesHeading';

const MAX_FIGURE_LENGTH = 4;

function SizeCell({ definition: { key, label, type }, value, units }) {
  const text = formatSize(key, value, units);
  const isFigure =
    type !== 'text' || (text.length <= MAX_FIGURE_LENGTH && text === text.toUpperCase());
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatSizeWithUnit(key, value, units)}`}
      style={[styles.cell, isLargeText() && styles.wideCell]}
    >
      <AppText variant={isFigure ? 'title' : 'bodyStrong'} style={styles.text}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

/** Draws nothing unless `person` is a talent. */
export function SizesSection({ person }) {
  const [units, setUnits] = useUnits();
  if (person.kind !== 'talent') return null;
  const definitions = getPresentSizeDefinitions(person.sizes);
  return (
    <>
      <SizesHeading units={units} onChangeUnits={setUnits} />
      <Panel>
        <View style={styles.grid}>
          {definitions.length === 0 && <AppText color="textSecondary">No sizes yet</AppText>}
          {definitions.map((definition) => (
            <SizeCell
              key={definition.key}
              definition={definition}
              value={person.sizes[definition.key]}
              units={units}
            />
          ))}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // A cell widens for a long value or large text instead of breaking a word.
  cell: {
    minWidth: '33.33%',
    maxWidth: '100%',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xxs,
  },
  wideCell: { minWidth: '50%' },
  text: { textAlign: 'center' },
});
