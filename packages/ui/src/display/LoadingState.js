import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';
import { AppText } from './AppText';
import { ProgressMeter } from './ProgressMeter';

export function LoadingState({ label = 'Loading', progress, style }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.container, style]}>
      {typeof progress === 'number' ? (
        <ProgressMeter label={label} progress={progress} style={styles.meter} />
      ) : (
        <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      )}
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  meter: { width: 220 },
  label: { textAlign: 'center' },
});
