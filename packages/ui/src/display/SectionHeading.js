import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { isLargeText } from '../theme/fontScale';
import { spacing, TOUCH_TARGET } from '../theme/scales';
import { AppText } from './AppText';

/** `actionName` is the accessible name, for when several sections share one `actionLabel`. */
export function SectionHeading({ title, detail, actionLabel, actionName, onAction, style }) {
  return (
    <View style={[styles.row, isLargeText() && styles.wrappingRow, style]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? <AppText color="textSecondary">{detail}</AppText> : null}
      {actionLabel && onAction ? (
        <Touchable aria-label={actionName} onPress={onAction} style={styles.action}>
          <AppText variant="label" color="primary">
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the heading nearer to its own section than to the previous one.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: TOUCH_TARGET,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  wrappingRow: { flexWrap: 'wrap', marginTop: spacing.xs, marginBottom: -spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
