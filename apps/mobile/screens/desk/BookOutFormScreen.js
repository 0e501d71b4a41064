import { bookOutSchema, pickWritableValues } from '@callboard/core/records';
import { formatCount } from '@callboard/core/text';
import { createAllDayInterval, getLocalInterval } from '@callboard/core/time';
import { Callout, FormTextField, IconAction, ItemRow, Panel, useSnackbar } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/FormScreen';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { useAccount, useActions, useCan } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useToday } from '../../hooks/useNow';
import { usePersonName } from '../../hooks/usePersonName';
import { useRecordSnapshot } from '../../hooks/useRecordSnapshot';
import { setFormValues } from '../../lib/setFormValues';
import { IntervalFields } from './IntervalFields';

const MAX_NAMED_EVENTS = 5;

function OverlapWarning({ personId, interval }) {
  const titles = useScheduleQuery(
    (index) =>
      index
        .getActiveBookings(getLocalInterval(interval), personId)
        .flatMap(({ event }) => event?.title ?? []),
    [personId, interval.start, interval.end, interval.allDay],
  );
  if (titles.length === 0) return null;
  return (
    <Callout tone="warning" title={`Overlaps ${formatCount(titles.length, 'booking')}`}>
      {titles.slice(0, MAX_NAMED_EVENTS).join(', ') + (titles.length > MAX_NAMED_EVENTS ? '…' : '')}
    </Callout>
  );
}

/** `bookOut` has no id until it is saved. */
function BookOutForm({ bookOut }) {
  const navigation = useNavigation();
  const can = useCan();
  const isOwn = useAccount().personId === bookOut.personId;
  const personName = usePersonName(bookOut.personId);
  const showSnackbar = useSnackbar();
  const deleteWithUndo = useDeleteWithUndo();
  const { createRecord, updateRecord } = useActions();
  const form = useForm({
    resolver: zodResolver(bookOutSchema),
    defaultValues: pickWritableValues('bookOuts', bookOut),
  });
  const [start, end, allDay] = useWatch({
    control: form.control,
    name: ['start', 'end', 'allDay'],
  });
  const interval = { start, end, allDay };

  const saveBookOut = (values) =>
    bookOut.id
      ? updateRecord('bookOuts', bookOut.id, bookOut, values)
      : createRecord('bookOuts', values);

  function handleSaved() {
    showSnackbar('Book-out saved');
    navigation.goBack();
  }

  async function deleteBookOut(allowLeave) {
    if (!(await deleteWithUndo('bookOuts', bookOut.id, 'Book-out removed'))) return;
    allowLeave();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={bookOut.id ? 'Edit book-out' : 'Book out'}
      isAllowed={can(bookOut.id ? 'edit' : 'create', 'bookOuts', bookOut)}
      renderActions={(allowLeave) =>
        bookOut.id ? (
          <IconAction
            icon="trash-can-outline"
            label="Remove book-out"
            onPress={() => deleteBookOut(allowLeave)}
          />
        ) : null
      }
      onSave={saveBookOut}
      onSaved={handleSaved}
    >
      <Panel>
        <ItemRow
          flush
          title={personName}
          subtitle="Unavailable for work"
          left={<PersonAvatar personId={bookOut.personId} size={44} />}
        />
        <IntervalFields interval={interval} onChange={(times) => setFormValues(form, times)} />
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          hint={isOwn ? 'Optional. Your agency sees it.' : `Optional. ${personName} sees it.`}
        />
      </Panel>
      <OverlapWarning personId={bookOut.personId} interval={interval} />
    </FormScreen>
  );
}

export function BookOutFormScreen({ route }) {
  const account = useAccount();
  const today = useToday();
  const { bookOutId, personId = account.personId } = route.params ?? {};
  const collection = bookOutId ? 'bookOuts' : 'people';
  const { snapshot, ...loadResult } = useRecordSnapshot(collection, bookOutId ?? personId);
  if (!snapshot)
    return (
      <RecordUnavailable
        title={bookOutId ? 'Book-out' : 'Person'}
        collection={collection}
        {...loadResult}
      />
    );
  if (bookOutId) return <BookOutForm bookOut={snapshot} />;

  const owners = { createdBy: account.id, parentOwnerId: snapshot.createdBy };
  return (
    <BookOutForm bookOut={{ personId, note: '', ...owners, ...createAllDayInterval(today) }} />
  );
}
