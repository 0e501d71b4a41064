import { radii, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { IconAction } from './IconAction';

/** Floats at the bottom right of its parent. */
export function Fab({ icon = 'plus', style, ...actionProps }) {
  const styles = useStyles();
  return (
    <IconAction
      icon={icon}
      size={28}
      color="onAccent"
      style={[styles.fab, style]}
      {...actionProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
}));
