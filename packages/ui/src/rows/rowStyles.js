import { StyleSheet } from 'react-native';
import { spacing } from '../theme/scales';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  inset: { paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
});
