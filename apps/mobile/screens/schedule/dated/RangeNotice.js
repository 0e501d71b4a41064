import { getDaysInterval } from '@callboard/core/time';
import { Callout, spacing, Tag } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useEventRange } from '../../../context/agency';
import { useDeferredPages } from './pageContext';

/**
 * Loads the events of the days on screen, and says so while they are missing. `getRange(page)`
 * returns those days as `{firstDay, dayCount}`.
 */
export function RangeNotice({ getRange }) {
  const { firstDay, dayCount } = getRange(useDeferredPages().page);
  const { start, end } = getDaysInterval(firstDay, dayCount);
  const status = useEventRange(start, end);
  if (status === 'ready') return null;
  return status === 'offline' ? (
    <Callout tone="warning" icon="cloud-off-outline" title="Needs connection" style={styles.notice}>
      Events on these dates are not on this device yet.
    </Callout>
  ) : (
    <View style={styles.anchor}>
      <Tag
        role="status"
        tone="primary"
        icon="cloud-download-outline"
        label="Loading events…"
        style={styles.floatingTag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Loading is brief, so its tag floats instead of moving the grid under the user's finger.
  anchor: { zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
  floatingTag: { position: 'absolute', top: spacing.sm },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
