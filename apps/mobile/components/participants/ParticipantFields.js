import { sortParticipantIds } from '@callboard/core/events';
import { FormErrorCallout } from '@callboard/ui';
import { useController } from 'react-hook-form';
import { ParticipantGroup } from './ParticipantGroup';
import { useIsPersonDeleted } from './useIsPersonDeleted';

const TALENT_GROUP = { title: 'Talents', kinds: ['talent'] };
const GROUPS = [
  TALENT_GROUP,
  { title: 'Clients', kinds: ['client'] },
  { title: 'Other people', kinds: ['other', 'staff'] },
];

/** Edits the form's `participants`. With a draft `event`, bookings and call times are editable too. */
export function ParticipantFields({ control, event, talentFooter, ...groupProps }) {
  const isPersonDeleted = useIsPersonDeleted();
  const { field, fieldState } = useController({ control, name: 'participants' });
  const { ref, value: participants, onChange } = field;
  const personIds = sortParticipantIds({ participants }).filter((id) => !isPersonDeleted(id));

  return (
    <>
      {fieldState.error?.message && (
        <FormErrorCallout ref={ref} message={fieldState.error.message} />
      )}
      {GROUPS.map((group) => (
        <ParticipantGroup
          key={group.title}
          group={group}
          personIds={personIds.filter((id) => group.kinds.includes(participants[id].role))}
          participants={participants}
          event={event && { ...event, participants }}
          footer={group === TALENT_GROUP && talentFooter}
          onChange={onChange}
          {...groupProps}
        />
      ))}
    </>
  );
}
