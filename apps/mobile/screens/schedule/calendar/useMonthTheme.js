import { createThemedStyles, spacing } from '@callboard/ui';
import { useMemo } from 'react';
import { NO_PAINT_LAYER } from '../dated/paintLayer';

export const WEEK_HEIGHT = 74;

/** Returns the react-native-calendars theme. It styles the library's cell, which saves a view per day. */
export function useMonthTheme() {
  const styles = useStyles();
  return useMemo(() => ({ 'stylesheet.calendar.main': styles }), [styles]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {},
  monthView: {},
  week: {
    flexDirection: 'row',
    height: WEEK_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceVariant,
  },
  dayContainer: {
    ...NO_PAINT_LAYER,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 3,
    paddingTop: spacing.sm,
  },
}));
