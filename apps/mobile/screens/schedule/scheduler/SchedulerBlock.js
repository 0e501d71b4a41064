import { formatRank } from '@callboard/core/schedule';
import { splitWords } from '@callboard/core/text';
import { formatDay } from '@callboard/core/time';
import { AppText, Icon, radii, spacing, Touchable, useAppTheme } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { CLIPPED_OVERFLOW, NO_PAINT_LAYER } from '../dated/paintLayer';
import { useEntryAppearance } from '../dated/useEntryAppearance';

const MIN_FULL_TITLE_WIDTH = 80;

/** A confirmed booking is solid, an option is dashed, and everything else is a light tint. */
function getBlockColors({ tint, status, isOption }, colors) {
  if (isOption) {
    return { color: tint.text, backgroundColor: colors.surface, borderColor: tint.solid };
  }
  if (status === 'confirmed') return { color: colors.onPrimary, backgroundColor: tint.solid };
  return { color: tint.text, backgroundColor: tint.background };
}

function BookOutLabel({ appearance: { tint } }) {
  return (
    <View style={[styles.block, { backgroundColor: tint.background }]}>
      <Hatching />
      <AppText variant="smallStrong" color={tint.text} numberOfLines={1}>
        Unavailable
      </AppText>
    </View>
  );
}

/** The Text also draws the block, which saves a view per booking. */
function EventLabel({ appearance, isNarrow }) {
  const { title, status, statusIcon, isOption, optionRank } = appearance;
  const colorStyle = getBlockColors(appearance, useAppTheme().colors);
  const shownTitle = isNarrow ? splitWords(title)[0] : title;
  const label = optionRank ? `${formatRank(optionRank)} · ${shownTitle}` : shownTitle;
  return (
    <AppText
      variant="smallStrong"
      numberOfLines={1}
      style={[
        styles.block,
        styles.eventLabel,
        isOption && styles.option,
        status === 'cancelled' && styles.cancelled,
        colorStyle,
      ]}
    >
      {statusIcon && <Icon name={statusIcon} size={12} color={colorStyle.color} />}
      {label}
    </AppText>
  );
}

function BookingBlock({ entry, frame, isNarrow, actions }) {
  const appearance = useEntryAppearance(entry);
  return (
    <Touchable
      aria-label={`${appearance.accessibleName}, ${formatDay(appearance.firstDay)}`}
      onPress={() => actions.openEntry(entry)}
      style={frame}
    >
      {entry.bookOut ? (
        <BookOutLabel appearance={appearance} />
      ) : (
        <EventLabel appearance={appearance} isNarrow={isNarrow} />
      )}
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
  target: {
    position: 'absolute',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xxs,
  },
  block: {
    overflow: CLIPPED_OVERFLOW,
    paddingVertical: 10,
    paddingLeft: spacing.xs,
    borderRadius: radii.sm,
  },
  eventLabel: { ...NO_PAINT_LAYER },
  option: { paddingVertical: 8.5, borderWidth: 1.5, borderStyle: 'dashed' },
  cancelled: { textDecorationLine: 'line-through' },
});
