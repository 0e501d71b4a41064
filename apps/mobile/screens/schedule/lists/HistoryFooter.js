import { formatDay } from '@callboard/core/time';
import { AppButton, AppText, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';

export function HistoryFooter({ firstDay, status, onExtend }) {
  const messages = {
    ready: `Covers events since ${formatDay(firstDay)}.`,
    loading: `Loading events since ${formatDay(firstDay)}…`,
    offline: 'Needs connection to load earlier events.',
  };
  return (
    <View style={styles.footer}>
      <AppText role="status" variant="caption" color="textSecondary" style={styles.message}>
        {messages[status]}
      </AppText>
      <AppButton
        compact
        variant="tonal"
        label="Look further back"
        loading={status === 'loading'}
        disabled={status !== 'ready'}
        onPress={onExtend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  message: { textAlign: 'center' },
});
