import { AppText, Icon, radii, spacing, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { useEventType } from '../../../hooks/useEventType';

export function GroupHeading({ typeId, eventCount, isExpanded, onPress }) {
  const { name, tint } = useEventType(typeId);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.heading, { backgroundColor: tint.background }]}
    >
      <AppText variant="heading" color={tint.text} style={styles.title}>
        {`${name} (${eventCount})`}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} color={tint.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  title: { flex: 1 },
});
