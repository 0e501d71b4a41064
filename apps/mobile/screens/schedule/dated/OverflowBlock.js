import { createThemedStyles, radii, typography } from '@callboard/ui';
import { Text } from 'react-native';
import { Deferred } from './Deferred';
import { TapTarget } from './TapTarget';

const LABEL_PADDING = 9;

/** Stands for the items of `block`, and lists them under `title` when pressed. */
export function OverflowBlock({ title, block, isNarrow, frames, labelOffset = 0, actions }) {
  const styles = useStyles();
  const entries = block.items.map((item) => item.entry);
  const label = `+${entries.length} more`;
  return (
    <>
      <Text
        aria-hidden
        style={[{ ...frames.block, paddingTop: LABEL_PADDING + labelOffset }, styles.block]}
      >
        {isNarrow ? `+${entries.length}` : label}
      </Text>
      <Deferred>
        <TapTarget
          label={`${label}, ${title}`}
          onPress={() => actions.showEntries(title, entries)}
          style={frames.target}
        />
      </Deferred>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    ...typography.smallStrong,
    position: 'absolute',
    textAlign: 'center',
    color: colors.primary,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
