import { getDaysInterval } from '@callboard/core/time';
import { Callout, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { useEventRange } from '../../../context/agency';

/** Loads the events of the days on screen, and says so while they are missing. */
export function RangeNotice({ firstDay, dayCount }) {
  const { start, end } = getDaysInterval(firstDay, dayCount);
  const status = useEventRange(start, end);
  if (status === 'ready') return null;
  return status === 'offline' ? (
    <Callout tone="warning" icon="cloud-off-outline" title="Needs connection" style={styles.notice}>
      Events on these dates are not on this device yet.
    </Callout>
  ) : (
    <Callout icon="cloud-download-outline" style={styles.notice}>
      Loading events…
    </Callout>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
