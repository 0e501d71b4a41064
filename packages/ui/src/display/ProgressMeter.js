import { View } from 'react-native';
import { radii } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';

/** `progress` is from 0 to 1; `label` is the accessible name. */
export function ProgressMeter({ label, progress, style }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.primary },
}));
