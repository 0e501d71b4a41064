import { SectionHeading } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { BookingTag } from '../../../components/participants/BookingTag';
import { ParticipantList } from '../../../components/participants/ParticipantList';
import { ParticipantRow } from '../../../components/participants/ParticipantRow';
import { ReplyTag } from '../../../components/replies/ReplyTag';
import { useRecord } from '../../../context/agency';
import { BookingMenu } from './BookingMenu';

function PersonLinkRow({ event, personId, onChange }) {
  const navigation = useNavigation();
  const person = useRecord('people', personId);
  const entry = event.participants[personId];
  const canOpenPerson = person && !person.shared;
  const hasBookingMenu = onChange && entry.booking !== 'confirmed';
  return (
    <ParticipantRow
      showRole
      personId={personId}
      entry={entry}
      event={event}
      tags={
        <>
          <BookingTag event={event} personId={personId} />
          <ReplyTag event={event} personId={personId} />
        </>
      }
      action={
        hasBookingMenu && <BookingMenu event={event} personId={personId} onChange={onChange} />
      }
      onPress={canOpenPerson ? () => navigation.push('PersonDetail', { personId }) : undefined}
    />
  );
}

/** Without `onChange`, the list is read-only. */
export function EventPeople({ event, personIds, onChange }) {
  if (personIds.length === 0) return null;
  return (
    <>
      <SectionHeading title="People" />
      <ParticipantList
        personIds={personIds}
        renderRow={(personId) => (
          <PersonLinkRow key={personId} event={event} personId={personId} onChange={onChange} />
        )}
      />
    </>
  );
}
