import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { spacing, TOUCH_TARGET } from '../theme/scales';
import { rowStyles } from './rowStyles';

/** A value that does not fit beside its label goes under it. */
export function ValueRow({ label, value, icon, onPress, flush = false, style, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[rowStyles.row, styles.row, !flush && rowStyles.inset, style]}
      {...containerProps}
    >
      <View style={styles.labelGroup}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {icon ? <Icon name={icon} size={15} color="textSecondary" /> : null}
      </View>
      <AppText
        variant="bodyStrong"
        color={onPress ? 'primary' : 'text'}
        selectable={!onPress}
        style={styles.value}
      >
        {value}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
    minHeight: TOUCH_TARGET,
  },
  labelGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
  value: { maxWidth: '100%' },
});
