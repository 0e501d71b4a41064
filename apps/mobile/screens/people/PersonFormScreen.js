import { PERSON_KINDS, withDefaults } from '@callboard/core/records';
import { PersonForm } from './form/PersonForm';
import { PersonLoader } from './PersonLoader';

export function PersonFormScreen({ route }) {
  const { personId, kind } = route.params ?? {};
  if (personId) {
    return (
      <PersonLoader personId={personId}>
        {(person) => <PersonForm key={personId} person={person} />}
      </PersonLoader>
    );
  }
  const newPerson = withDefaults('people', {
    fullName: '',
    ...(PERSON_KINDS.includes(kind) && { kind }),
  });
  return <PersonForm person={newPerson} />;
}
