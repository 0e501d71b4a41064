import { FAB_CLEARANCE, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../Screen';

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
