import { splitWords } from '@callboard/core/text';
import { formatDay } from '@callboard/core/time';
import { AppText, Icon, radii, spacing, Touchable, useAppTheme } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { useEntryAppearance } from '../dated/useEntryAppearance';

const MIN_FULL_TITLE_WIDTH = 80;

/** A confirmed booking is solid, an option is dashed, and everything else is a light tint. */
function getBlockColors({ tint, status, rankLabel }, colors) {
  if (rankLabel) {
    return { color: tint.text, backgroundColor: colors.surface, borderColor: tint.solid };
  }
  if (status === 'confirmed') return { color: colors.onPrimary, backgroundColor: tint.solid };
  return { color: tint.text, backgroundColor: tint.background };
}

function BookingBlock({ entry, frame, isNarrow, actions }) {
  const { colors } = useAppTheme();
  const appearance = useEntryAppearance(entry);
  const { title, status, statusIcon, rankLabel, firstDay, accessibleName } = appearance;
  const { color, ...colorStyle } = getBlockColors(appearance, colors);
  const shownTitle = isNarrow ? splitWords(title)[0] : title;
  const label = rankLabel ? `${rankLabel} · ${shownTitle}` : shownTitle;
  return (
    <Touchable
      aria-label={`${accessibleName}, ${formatDay(firstDay)}`}
      onPress={() => actions.openEntry(entry)}
      style={frame}
    >
      <View style={[styles.block, rankLabel && styles.option, colorStyle]}>
        {entry.bookOut && <Hatching />}
        {statusIcon && <Icon name={statusIcon} size={12} color={color} />}
        <AppText
          variant="smallStrong"
          color={color}
          numberOfLines={1}
          style={[styles.label, status === 'cancelled' && styles.cancelledLabel]}
        >
          {entry.bookOut ? 'Unavailable' : label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function SchedulerBlock({ block, personName, metrics, actions }) {
  const entries = block.items.map((item) => item.entry);
  const frame = [
    styles.target,
    {
      top: metrics.rowPadding + block.lane * metrics.laneHeight,
      height: metrics.laneHeight,
      left: metrics.nameWidth + block.start,
      width: block.end - block.start,
    },
  ];
  return block.isOverflow ? (
    <OverflowBlock isNarrow title={personName} entries={entries} actions={actions} style={frame} />
  ) : (
    <BookingBlock
      isNarrow={block.end - block.start < MIN_FULL_TITLE_WIDTH}
      entry={entries[0]}
      frame={frame}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  // The block is drawn smaller than its touch target.
  target: { position: 'absolute', paddingVertical: spacing.xs, paddingLeft: spacing.xxs },
  block: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingLeft: spacing.xs,
    borderRadius: radii.sm,
  },
  option: { borderWidth: 1.5, borderStyle: 'dashed' },
  label: { flex: 1 },
  cancelledLabel: { textDecorationLine: 'line-through' },
});
