import { formatDay } from '@callboard/core/time';
import { radii, spacing } from '@callboard/ui';
import isEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getBlockFrames } from '../dated/blockFrames';
import { Deferred } from '../dated/Deferred';
import { Hatching } from '../dated/Hatching';
import { OverflowBlock } from '../dated/OverflowBlock';
import { TapTarget } from '../dated/TapTarget';
import { BlockTitle } from './BlockTitle';
import { getLaneFrame } from './laneFrame';

const INSETS = { top: spacing.xs, right: spacing.xs, bottom: spacing.xs };

/** Compares props by value, because every layout of a day creates new `block` objects. */
export const AllDayBlock = memo(function AllDayBlock({ dayKey, block, metrics, actions }) {
  const frames = getBlockFrames(
    { ...getLaneFrame(block, metrics), top: metrics.weekStripHeight, height: metrics.allDayHeight },
    INSETS,
  );
  if (block.isOverflow) {
    const title = `${formatDay(dayKey)}, all day`;
    return <OverflowBlock title={title} block={block} frames={frames} actions={actions} />;
  }

  const { appearance } = block;
  const { entry } = block.items[0];
  const filledFrame = { ...frames.block, backgroundColor: appearance.tint.background };
  return (
    <>
      {entry.bookOut && <Hatching style={filledFrame} />}
      <BlockTitle
        aria-hidden
        appearance={appearance}
        numberOfLines={1}
        style={[entry.bookOut ? frames.block : filledFrame, styles.block]}
      />
      <Deferred>
        <TapTarget
          label={appearance.accessibleName}
          onPress={() => actions.openEntry(entry)}
          style={frames.target}
        />
      </Deferred>
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingTop: 9,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
});
