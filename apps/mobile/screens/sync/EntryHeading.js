import { joinDetails } from '@callboard/core/text';
import { AppText, scaleLineCount, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getEntryAction } from './describeEntry';

export function EntryHeading({ entry }) {
  const { formatDateTime } = useTimeFormat();
  const action = getEntryAction(entry);
  const details = [entry.label && action, entry.queuedAt && formatDateTime(entry.queuedAt)];
  return (
    <View style={styles.heading}>
      <AppText variant="bodyStrong" numberOfLines={scaleLineCount(2)}>
        {entry.label || action}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(details)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
});
