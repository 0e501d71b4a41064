import { PERSON_KINDS, withDefaults } from '@callboard/core/records';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { useRecordSnapshot } from '../../hooks/useRecordSnapshot';
import { PersonForm } from './form/PersonForm';

function ExistingPersonForm({ personId }) {
  const { snapshot, record, status } = useRecordSnapshot('people', personId);
  if (snapshot) return <PersonForm person={snapshot} />;
  return <RecordUnavailable title="Person" collection="people" record={record} status={status} />;
}

export function PersonFormScreen({ route }) {
  const { personId, kind } = route.params ?? {};
  if (personId) return <ExistingPersonForm key={personId} personId={personId} />;
  const values = { fullName: '', ...(PERSON_KINDS.includes(kind) && { kind }) };
  return <PersonForm person={withDefaults('people', values)} />;
}
