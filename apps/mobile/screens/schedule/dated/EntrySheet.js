import { joinDetails } from '@callboard/core/text';
import { createThemedStyles, ItemRow, Panel, Sheet, spacing } from '@callboard/ui';
import { FlatList } from 'react-native';
import { EventCardView } from '../../../components/eventCardParts/EventCardView';
import { usePersonName } from '../../../hooks/usePersonName';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

function BookOutCard({ bookOut, onPress }) {
  const { formatInterval } = useTimeFormat();
  const personName = usePersonName(bookOut.personId);
  return (
    <Panel divided>
      <ItemRow
        icon="calendar-remove-outline"
        title={`${personName} · Unavailable`}
        subtitle={joinDetails([formatInterval(bookOut), bookOut.note])}
        onPress={onPress}
      />
    </Panel>
  );
}

/** Lists the events and book-outs behind a "+N more" block or a conflict badge. */
export function EntrySheet({ title, entries, onOpen, onDismiss }) {
  const styles = useStyles();

  function renderEntry({ item: entry }) {
    function openEntry() {
      onDismiss();
      onOpen(entry);
    }
    return entry.bookOut ? (
      <BookOutCard bookOut={entry.bookOut} onPress={openEntry} />
    ) : (
      <EventCardView eventId={entry.id} personId={entry.personId} onPress={openEntry} />
    );
  }

  return (
    <Sheet visible title={title} onDismiss={onDismiss}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg },
}));
