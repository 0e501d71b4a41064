import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { ItemRow } from '@callboard/ui';
import { usePersonName } from '../../lib/usePersonName';
import { PersonAvatar } from '../PersonAvatar';
import { useCallTimeText } from './useCallTimeText';

/** A template's rows have no `event`. `rowProps` are passed to ItemRow. */
export function ParticipantRow({ personId, entry, event, showRole, ...rowProps }) {
  const name = usePersonName(personId, entry);
  const callTimeText = useCallTimeText(event, personId);
  const isRoleShown = showRole && !(entry.role === 'other' && entry.label);
  const roleText = [isRoleShown && PERSON_KIND_LABELS[entry.role], entry.label]
    .filter(Boolean)
    .join(' · ');
  return (
    <ItemRow
      title={name}
      subtitle={[roleText, callTimeText].filter(Boolean).join('\n')}
      left={<PersonAvatar personId={personId} name={entry.name} size={40} />}
      {...rowProps}
    />
  );
}
