import { getFirstName } from '@callboard/core/text';
import { AppText, radii, spacing, Touchable, typography } from '@callboard/ui';
import isEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { CLIPPED_OVERFLOW } from '../dated/paintLayer';
import { useEntryAppearance } from '../dated/useEntryAppearance';
import { BlockTitle } from './BlockTitle';

const MAX_NAME_COUNT = 4;
// Without this mark, a name in a right-to-left script reverses the times beside it.
const LEFT_TO_RIGHT_MARK = '\u200E';
const LINE_HEIGHT = (typography.captionStrong.lineHeight + typography.small.lineHeight) / 2;

function formatNames(names) {
  const shownNames = names.slice(0, MAX_NAME_COUNT).map(getFirstName).join(', ');
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return hiddenCount > 0 ? `${shownNames} +${hiddenCount}` : shownNames;
}

function EntryBlock({ entry, frame, fontScale, actions }) {
  const appearance = useEntryAppearance(entry);
  const { event, bookOut } = entry;
  const names = useScheduleQuery(
    (index) => event && formatNames(index.getParticipantNames(event)),
    [event],
  );
  const { tint, timeText, stateLabels, accessibleName } = appearance;
  const details = [...stateLabels, timeText, names, event?.location, bookOut?.note].filter(Boolean);
  const lineCount = Math.floor((frame.height - spacing.sm) / (LINE_HEIGHT * fontScale));
  const titleLineCount = lineCount > 2 ? 2 : 1;
  const detailLineCount = lineCount - titleLineCount;

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => actions.openEntry(entry)}
      style={[
        styles.block,
        frame,
        { backgroundColor: tint.background, borderLeftColor: tint.solid },
      ]}
    >
      {bookOut && <Hatching />}
      <BlockTitle appearance={appearance} lineCount={titleLineCount} />
      <AppText variant="small" color={tint.text} numberOfLines={detailLineCount}>
        {LEFT_TO_RIGHT_MARK + details.join(details.length > detailLineCount ? ' · ' : '\n')}
      </AppText>
    </Touchable>
  );
}

/** Compares props by value, because every layout of a day creates new `block` objects. */
export const PlannerBlock = memo(function PlannerBlock({ block, metrics, actions }) {
  const { formatDateTime } = useTimeFormat();
  const { gutterWidth, dayWidth, minuteHeight, fontScale } = metrics;
  const laneWidth = dayWidth / block.laneCount;
  const entries = block.items.map((item) => item.entry);
  const frame = {
    position: 'absolute',
    top: block.start * minuteHeight + 1,
    height: (block.end - block.start) * minuteHeight - 1,
    left: gutterWidth + block.lane * laneWidth,
    width: laneWidth - spacing.xs,
  };
  return block.isOverflow ? (
    <OverflowBlock
      title={`From ${formatDateTime(entries[0].start)}`}
      entries={entries}
      actions={actions}
      style={frame}
    />
  ) : (
    <EntryBlock entry={entries[0]} frame={frame} fontScale={fontScale} actions={actions} />
  );
}, isEqual);

const styles = StyleSheet.create({
  block: {
    overflow: CLIPPED_OVERFLOW,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderLeftWidth: 4,
    borderRadius: radii.sm,
  },
});
