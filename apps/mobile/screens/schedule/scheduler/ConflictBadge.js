import { getPersonConflicts } from '@callboard/core/schedule';
import { spacing, Tag, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';

const BADGES = {
  error: { name: 'Conflicts', icon: 'alert' },
  warning: { name: 'Option conflicts', icon: 'alert-outline' },
};

export function ConflictBadge({ personId, personName, span, metrics, actions }) {
  const { severity, bookings } = useScheduleQuery(
    (index) => getPersonConflicts(index, personId, span),
    [personId, span],
  );
  if (!severity) return null;

  const { name, icon } = BADGES[severity];
  const title = `${name} for ${personName}`;
  return (
    <Touchable
      aria-label={`${title}: ${bookings.length} bookings`}
      onPress={() => actions.showEntries(title, bookings)}
      style={[styles.target, metrics.hasAvatars && styles.underName, { width: metrics.nameWidth }]}
    >
      <Tag label={String(bookings.length)} icon={icon} tone={severity} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-start', minHeight: TOUCH_TARGET, paddingLeft: spacing.sm },
  underName: { paddingLeft: 44 },
});
