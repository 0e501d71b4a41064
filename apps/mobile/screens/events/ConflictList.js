import { getEventConflicts } from '@callboard/core/schedule';
import { formatCount } from '@callboard/core/text';
import { AppButton, Callout, spacing } from '@callboard/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheduleQuery } from '../../context/schedule';
import { useScheduleCoverage } from '../../hooks/useScheduleCoverage';
import { ConflictCallout } from './ConflictCallout';

const COLLAPSED_COUNT = 3;
const COVERAGE_MESSAGES = {
  restricted: 'You see only your own events, so conflicts may be incomplete.',
  offline: 'Needs connection to check these dates for conflicts.',
};

/** A shared copy reports only its reader's conflicts. */
function selectConflicts(index, event) {
  const conflicts = getEventConflicts(index, event);
  return event.shared ? conflicts.filter(({ personId }) => personId === event.personId) : conflicts;
}

/** `event` is a record or a form's draft. */
export function ConflictList({ event, onOpenEvent }) {
  const conflicts = useScheduleQuery((index) => selectConflicts(index, event), [event]);
  const coverage = useScheduleCoverage(event);
  const [isExpanded, setIsExpanded] = useState(false);

  const hasParticipants = Object.keys(event.participants).length > 0;
  const coverageMessage = hasParticipants && !event.shared ? COVERAGE_MESSAGES[coverage] : null;
  if (conflicts.length === 0 && !coverageMessage) return null;

  const shownConflicts = isExpanded ? conflicts : conflicts.slice(0, COLLAPSED_COUNT);
  const hiddenCount = conflicts.length - shownConflicts.length;
  return (
    <View role="group" aria-label="Conflicts" style={styles.list}>
      {shownConflicts.map((conflict) => (
        <ConflictCallout
          key={`${conflict.personId} ${conflict.other.id}`}
          event={event}
          conflict={conflict}
          onOpenEvent={onOpenEvent}
        />
      ))}
      {hiddenCount > 0 && (
        <AppButton
          compact
          variant="text"
          label={`Show ${formatCount(hiddenCount, 'more conflict')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {coverageMessage && <Callout tone="neutral">{coverageMessage}</Callout>}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
