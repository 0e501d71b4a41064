import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { isLargeText } from '../theme/fontScale';
import { spacing } from '../theme/scales';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';

/** `right` is inside the pressable area. `action` is beside it, so it can be a control of its own. */
export function ItemRow({
  title,
  subtitle,
  icon,
  left,
  right,
  action,
  onPress,
  danger = false,
  chevron = Boolean(onPress) && !action && !danger,
  flush = false,
  numberOfLines,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const isStacked = isLargeText();
  const rightView = right ? (
    <View style={isStacked ? styles.stackedRight : styles.right}>{right}</View>
  ) : null;
  const row = (
    <Container
      onPress={onPress}
      style={[rowStyles.row, !flush && rowStyles.inset, action ? styles.beforeAction : style]}
      {...containerProps}
    >
      {icon ? <Icon name={icon} size={22} color={danger ? 'error' : 'primary'} /> : left}
      <RowText
        title={title}
        subtitle={subtitle}
        color={danger ? 'error' : 'text'}
        numberOfLines={numberOfLines}
      >
        {isStacked && rightView}
      </RowText>
      {!isStacked && rightView}
      {chevron && !isStacked && (
        <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
      )}
    </Container>
  );
  if (!action) return row;
  return (
    <View style={[styles.withAction, !flush && styles.actionInset, style]}>
      {row}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  right: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
  stackedRight: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chevron: { marginHorizontal: -spacing.xs },
  withAction: { flexDirection: 'row', alignItems: 'center' },
  actionInset: { paddingRight: spacing.xs },
  beforeAction: { flex: 1, paddingRight: spacing.xs },
});
