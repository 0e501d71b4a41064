import { getPersonConflicts } from '@callboard/core/schedule';
import { spacing, Tag, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { CONFLICT_ICONS } from '../../../components/conflictIcons';
import { useScheduleQuery } from '../../../context/schedule';

const BADGE_NAMES = { error: 'Conflicts', warning: 'Option conflicts' };

export function ConflictBadge({ personId, personName, span, metrics, actions }) {
  const { severity, bookings } = useScheduleQuery(
    (index) => getPersonConflicts(index, personId, span),
    [personId, span],
  );
  if (!severity) return null;

  const title = `${BADGE_NAMES[severity]} for ${personName}`;
  return (
    <Touchable
      aria-label={`${title}: ${bookings.length} bookings`}
      onPress={() => actions.showEntries(title, bookings)}
      style={[styles.target, metrics.hasAvatars && styles.underName, { width: metrics.nameWidth }]}
    >
      <Tag label={String(bookings.length)} icon={CONFLICT_ICONS[severity]} tone={severity} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'flex-start',
    minHeight: TOUCH_TARGET,
    paddingTop: spacing.xs,
    paddingLeft: spacing.sm,
  },
  underName: { paddingLeft: 44 },
});
