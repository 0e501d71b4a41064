import { formatRank } from '@callboard/core/schedule';
import { splitWords } from '@callboard/core/text';
import { formatDay, getDayKey } from '@callboard/core/time';
import { Icon, radii, spacing, typography, useAppTheme } from '@callboard/ui';
import { StyleSheet, Text } from 'react-native';
import { getBlockFrames } from '../dated/blockFrames';
import { Deferred } from '../dated/Deferred';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { CLIPPED_OVERFLOW } from '../dated/paintLayer';
import { TapTarget } from '../dated/TapTarget';

const INSETS = { top: spacing.xs, bottom: spacing.xs, left: spacing.xxs };
const MIN_FULL_TITLE_WIDTH = 78;

/** A confirmed booking is solid, an option is dashed, and everything else is a light tint. */
function getBlockColors({ tint, status, isOption }, colors) {
  if (isOption) {
    return { color: tint.text, backgroundColor: colors.surface, borderColor: tint.solid };
  }
  if (status === 'confirmed') return { color: colors.onPrimary, backgroundColor: tint.solid };
  return { color: tint.text, backgroundColor: tint.background };
}

function BookOutLabel({ appearance: { tint }, frame }) {
  return (
    <>
      <Hatching style={{ ...frame, backgroundColor: tint.background }} />
      <Text aria-hidden numberOfLines={1} style={[{ ...frame, color: tint.text }, styles.block]}>
        Unavailable
      </Text>
    </>
  );
}

/** The Text also draws the block, which saves a view per booking. */
function EventLabel({ appearance, frame }) {
  const { title, status, statusIcon, isOption, optionRank } = appearance;
  const blockColors = getBlockColors(appearance, useAppTheme().colors);
  const shownTitle = frame.width < MIN_FULL_TITLE_WIDTH ? splitWords(title)[0] : title;
  return (
    <Text
      aria-hidden
      numberOfLines={1}
      style={[
        { ...frame, ...blockColors },
        styles.block,
        isOption && styles.option,
        status === 'cancelled' && styles.cancelled,
      ]}
    >
      {statusIcon && <Icon name={statusIcon} size={12} color={blockColors.color} />}
      {optionRank ? `${formatRank(optionRank)} · ${shownTitle}` : shownTitle}
    </Text>
  );
}

export function SchedulerBlock({ block, personName, metrics, actions }) {
  const frames = getBlockFrames(
    {
      top: metrics.rowPadding + block.lane * metrics.laneHeight,
      left: metrics.nameWidth + block.start,
      width: block.end - block.start,
      height: metrics.laneHeight,
    },
    INSETS,
  );
  const { entry } = block.items[0];
  if (block.isOverflow) {
    const title = `${personName}, from ${formatDay(getDayKey(entry.start))}`;
    return <OverflowBlock isNarrow title={title} block={block} frames={frames} actions={actions} />;
  }

  const { appearance } = block;
  const Label = entry.bookOut ? BookOutLabel : EventLabel;
  return (
    <>
      <Label appearance={appearance} frame={frames.block} />
      <Deferred>
        <TapTarget
          label={`${appearance.accessibleName}, ${formatDay(appearance.firstDay)}`}
          onPress={() => actions.openEntry(entry)}
          style={frames.target}
        />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  block: {
    ...typography.smallStrong,
    position: 'absolute',
    overflow: CLIPPED_OVERFLOW,
    paddingTop: 10,
    paddingLeft: spacing.xs,
    borderRadius: radii.sm,
    textAlign: 'left',
  },
  option: { paddingTop: 8.5, borderWidth: 1.5, borderStyle: 'dashed' },
  cancelled: { textDecorationLine: 'line-through' },
});
