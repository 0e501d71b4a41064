import { FAB_CLEARANCE, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../Screen';

/** FlashList anchors its first visible row by default, which would hide a new row above it. */
export const NO_SCROLL_ANCHOR = { disabled: true };

export const listStyles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: FAB_CLEARANCE },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
