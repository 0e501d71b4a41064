import { joinDetails } from '@callboard/core/text';
import { ItemRow, Panel, SectionHeading } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useCan, useIsPending } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';

function BookOutRow({ bookOut }) {
  const navigation = useNavigation();
  const canEdit = useCan()('edit', 'bookOuts', bookOut);
  const isPending = useIsPending('bookOuts', bookOut.id);
  const { formatInterval } = useTimeFormat();
  return (
    <ItemRow
      icon="calendar-remove-outline"
      title={formatInterval(bookOut)}
      subtitle={joinDetails([bookOut.note || 'Unavailable', isPending && 'Waiting to sync'])}
      onPress={
        canEdit ? () => navigation.navigate('BookOutForm', { bookOutId: bookOut.id }) : undefined
      }
    />
  );
}

export function BookOutSection({ person }) {
  const navigation = useNavigation();
  const account = useAccount();
  const now = useNow();
  const entries = useScheduleQuery(
    (index) => index.getBookOutEntries({ start: now, end: Infinity }, person.id),
    [now, person.id],
  );
  const canCreate = useCan()('create', 'bookOuts', {
    personId: person.id,
    parentOwnerId: person.createdBy,
    createdBy: account.id,
  });
  if (entries.length === 0 && (!canCreate || person.kind === 'client')) return null;

  return (
    <>
      <SectionHeading
        title="Book-outs"
        actionLabel="Add"
        actionName="Add a book-out"
        onAction={
          canCreate ? () => navigation.navigate('BookOutForm', { personId: person.id }) : undefined
        }
      />
      <Panel divided>
        {entries.map(({ bookOut }) => (
          <BookOutRow key={bookOut.id} bookOut={bookOut} />
        ))}
        {entries.length === 0 && (
          <ItemRow icon="calendar-check-outline" title="No time booked out" />
        )}
      </Panel>
    </>
  );
}
