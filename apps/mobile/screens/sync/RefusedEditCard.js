import { formatCount } from '@callboard/core/text';
import {
  AppButton,
  AppText,
  Callout,
  Panel,
  scaleLineCount,
  spacing,
  useSnackbar,
} from '@callboard/ui';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../context/agency';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUnits } from '../../hooks/useUnits';
import { describeEntryChanges, formatEntriesAsText, getEntryHeading } from './describeEntry';
import { EntryHeading } from './EntryHeading';
import { useRefusedActions } from './useRefusedActions';

const MAX_VISIBLE_LINES = 12;

/** `entries` is a refused change followed by the changes that depend on it. */
export function RefusedEditCard({ entries }) {
  const [entry, ...dependents] = entries;
  const [units] = useUnits();
  const context = { store: useStore(), units, formatInterval: useTimeFormat().formatInterval };
  const { canRetry, retryEntries, discardEntries } = useRefusedActions();
  const showSnackbar = useSnackbar();
  const lines = describeEntryChanges(entry, context);

  async function copyEntries() {
    const isCopied = await setStringAsync(formatEntriesAsText(entries, context));
    showSnackbar(isCopied ? 'Copied' : 'Could not copy. Select the text instead.');
  }

  return (
    <Panel role="group" aria-label={getEntryHeading(entry)}>
      <EntryHeading entry={entry} />
      <Callout tone="error">{entry.refusal.message}</Callout>
      {lines.length > 0 && (
        <AppText selectable numberOfLines={scaleLineCount(MAX_VISIBLE_LINES)}>
          {lines.join('\n')}
        </AppText>
      )}
      {dependents.length > 0 && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={scaleLineCount(MAX_VISIBLE_LINES)}
        >
          {`${formatCount(dependents.length, 'change')} waiting with it:\n`}
          {dependents.slice(0, MAX_VISIBLE_LINES).map(getEntryHeading).join('\n')}
        </AppText>
      )}
      <View style={styles.actions}>
        {canRetry && entry.operation.kind !== 'unreadable' && (
          <AppButton compact label="Retry" variant="tonal" onPress={() => retryEntries(entries)} />
        )}
        <AppButton compact label="Copy" variant="text" onPress={copyEntries} />
        <AppButton compact label="Discard" variant="text" onPress={() => discardEntries(entries)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
