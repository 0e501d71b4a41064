import { createThemedStyles, radii, Touchable, typography } from '@callboard/ui';
import { Text } from 'react-native';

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
      <Text style={styles.block}>{isNarrow ? `+${entries.length}` : label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    ...typography.smallStrong,
    flexGrow: 1,
    textAlign: 'center',
    color: colors.primary,
    paddingVertical: 9,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
