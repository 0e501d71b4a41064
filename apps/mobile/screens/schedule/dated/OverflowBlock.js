import { createThemedStyles, radii, Touchable, typography } from '@callboard/ui';
import { Text, View } from 'react-native';

/** Stands for `entries` that have no room, and lists them under `title` when pressed. */
export function OverflowBlock({ title, entries, isNarrow, actions, style }) {
  const styles = useStyles();
  const label = `+${entries.length} more`;
  return (
    <Touchable
      aria-label={`${label}, ${title}`}
      onPress={() => actions.showEntries(title, entries)}
      style={style}
    >
      <View style={styles.block}>
        <Text style={styles.label}>{isNarrow ? `+${entries.length}` : label}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 9,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  label: { ...typography.smallStrong, color: colors.primary },
}));
