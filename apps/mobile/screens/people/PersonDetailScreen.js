import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { IconAction } from '@callboard/ui';
import { BookOutSection } from '../../components/bookOuts/BookOutSection';
import { CustomFieldValues } from '../../components/customFields/CustomFieldValues';
import { NotesSection } from '../../components/NotesSection';
import { ContactSection } from '../../components/person/ContactSection';
import { PersonHeaderCard } from '../../components/person/PersonHeaderCard';
import { PhotosSection } from '../../components/person/PhotosSection';
import { SizesSection } from '../../components/person/SizesSection';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { Screen } from '../../components/Screen';
import { useCan, useLoadedRecord } from '../../context/agency';
import { PersonMenu } from './detail/PersonMenu';
import { QuickActions } from './detail/QuickActions';
import { UpcomingSection } from './detail/UpcomingSection';

function PersonDetail({ person, navigation }) {
  const canEdit = useCan()('edit', 'people', person);
  const isTalent = person.kind === 'talent';
  const editPerson = () => navigation.navigate('PersonForm', { personId: person.id });

  return (
    <Screen
      title={person.kind === 'other' ? 'Person' : PERSON_KIND_LABELS[person.kind]}
      actions={
        <>
          {canEdit && <IconAction icon="pencil-outline" label="Edit" onPress={editPerson} />}
          <PersonMenu person={person} />
        </>
      }
    >
      <PersonHeaderCard person={person}>
        <QuickActions person={person} />
      </PersonHeaderCard>
      <SizesSection person={person} />
      {isTalent ? <PhotosSection person={person} /> : <ContactSection person={person} />}
      <UpcomingSection person={person} />
      <BookOutSection person={person} />
      {isTalent && <ContactSection person={person} />}
      <CustomFieldValues target="person" values={person.custom} />
      <NotesSection title="Notes" text={person.notes} />
      {!isTalent && <PhotosSection person={person} />}
    </Screen>
  );
}

export function PersonDetailScreen({ navigation, route }) {
  const { record, status } = useLoadedRecord('people', route.params.personId);
  if (record && !record.deleted)
    return <PersonDetail key={record.id} person={record} navigation={navigation} />;
  return <RecordUnavailable title="Person" collection="people" record={record} status={status} />;
}
