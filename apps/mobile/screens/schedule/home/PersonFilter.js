import { getShortName } from '@callboard/core/text';
import { ToggleChip } from '@callboard/ui';
import { useState } from 'react';
import { PersonPicker } from '../../../components/PersonPicker';

export function PersonFilter({ person, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectPerson([personId]) {
    setIsPickerVisible(false);
    onChange(personId);
  }

  return (
    <>
      <ToggleChip
        label={person ? getShortName(person.fullName) : 'Everyone'}
        aria-label={`Filter by person: ${person?.fullName ?? 'Everyone'}`}
        icon={person ? undefined : 'account-filter-outline'}
        selected={person ? true : undefined}
        onPress={() => setIsPickerVisible(true)}
        clearLabel="Clear person filter"
        onClear={person && (() => onChange(null))}
      />
      <PersonPicker
        visible={isPickerVisible}
        title="Filter by person"
        selectedIds={person ? [person.id] : []}
        onDone={selectPerson}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
