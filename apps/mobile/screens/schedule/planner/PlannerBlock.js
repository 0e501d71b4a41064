import { getFirstName } from '@callboard/core/text';
import { radii, spacing, typography } from '@callboard/ui';
import isEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getBlockFrames } from '../dated/blockFrames';
import { Deferred } from '../dated/Deferred';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { CLIPPED_OVERFLOW } from '../dated/paintLayer';
import { TapTarget } from '../dated/TapTarget';
import { BlockTitle } from './BlockTitle';
import { getLaneFrame } from './laneFrame';

const INSETS = { top: 1, right: spacing.xs };
const MAX_NAME_COUNT = 4;
// Without this mark, a name in a right-to-left script reverses the times beside it.
const LEFT_TO_RIGHT_MARK = '\u200E';
const LINE_HEIGHT = (typography.captionStrong.lineHeight + typography.small.lineHeight) / 2;

function formatNames(names) {
  const shownNames = names.slice(0, MAX_NAME_COUNT).map(getFirstName).join(', ');
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return hiddenCount > 0 ? `${shownNames} +${hiddenCount}` : shownNames;
}

function EntryBlock({
  block: { items, names, appearance },
  frames,
  titleOffset,
  fontScale,
  actions,
}) {
  const { entry } = items[0];
  const { event, bookOut } = entry;
  const { tint, timeText, stateLabels, accessibleName } = appearance;
  const details = [
    ...stateLabels,
    timeText,
    formatNames(names),
    event?.location,
    bookOut?.note,
  ].filter(Boolean);
  const textHeight = frames.block.height - titleOffset - spacing.sm;
  const lineCount = Math.floor(textHeight / (LINE_HEIGHT * fontScale));
  const titleLineCount = lineCount > 2 ? 2 : 1;
  const detailLineCount = lineCount - titleLineCount;
  const filledFrame = {
    ...frames.block,
    paddingTop: titleOffset + spacing.xs,
    backgroundColor: tint.background,
    borderLeftColor: tint.solid,
  };

  return (
    <>
      <View aria-hidden style={[filledFrame, styles.block]}>
        {bookOut && <Hatching style={styles.hatching} />}
        <BlockTitle appearance={appearance} numberOfLines={titleLineCount} />
        <Text numberOfLines={detailLineCount} style={[{ color: tint.text }, styles.details]}>
          {LEFT_TO_RIGHT_MARK + details.join(details.length > detailLineCount ? ' · ' : '\n')}
        </Text>
      </View>
      <Deferred>
        <TapTarget
          label={accessibleName}
          onPress={() => actions.openEntry(entry)}
          style={frames.target}
        />
      </Deferred>
    </>
  );
}

function TimedOverflowBlock(props) {
  const { formatDateTime } = useTimeFormat();
  return (
    <OverflowBlock title={`From ${formatDateTime(props.block.items[0].entry.start)}`} {...props} />
  );
}

/** Compares props by value, because every layout of a day creates new `block` objects. */
export const PlannerBlock = memo(function PlannerBlock({ block, titleMinute, metrics, actions }) {
  const { minuteHeight, fontScale } = metrics;
  const top = block.start * minuteHeight;
  const height = (block.end - block.start) * minuteHeight;
  const frames = getBlockFrames({ ...getLaneFrame(block, metrics), top, height }, INSETS);
  const titleOffset = (titleMinute - block.start) * minuteHeight;
  return block.isOverflow ? (
    <TimedOverflowBlock block={block} frames={frames} labelOffset={titleOffset} actions={actions} />
  ) : (
    <EntryBlock
      block={block}
      frames={frames}
      titleOffset={titleOffset}
      fontScale={fontScale}
      actions={actions}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: CLIPPED_OVERFLOW,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderLeftWidth: 4,
    borderRadius: radii.sm,
  },
  hatching: { inset: 0, borderRadius: 0 },
  details: { ...typography.small, overflow: CLIPPED_OVERFLOW, textAlign: 'left' },
});
