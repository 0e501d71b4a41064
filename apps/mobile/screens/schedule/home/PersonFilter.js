import { getShortName } from '@callboard/core/text';
import { IconAction, ToggleChip } from '@callboard/ui';
import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { PersonPicker } from '../../../components/PersonPicker';
import { usePaneWidth } from '../../../hooks/usePaneWidth';

// In a narrower pane, the "Everyone" chip would leave no room for the agency's name.
const MIN_CHIP_PANE_WIDTH = 380;

export function PersonFilter({ person, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isIconOnly = usePaneWidth() < MIN_CHIP_PANE_WIDTH * PixelRatio.getFontScale() && !person;
  const accessibleName = `Filter by person: ${person?.fullName ?? 'Everyone'}`;
  const showPicker = () => setIsPickerVisible(true);

  function selectPerson([personId]) {
    setIsPickerVisible(false);
    onChange(personId);
  }

  return (
    <>
      {isIconOnly ? (
        <IconAction icon="account-filter-outline" label={accessibleName} onPress={showPicker} />
      ) : (
        <ToggleChip
          label={person ? getShortName(person.fullName) : 'Everyone'}
          aria-label={accessibleName}
          icon={person ? undefined : 'account-filter-outline'}
          selected={person ? true : undefined}
          onPress={showPicker}
          clearLabel="Clear person filter"
          onClear={person && (() => onChange(null))}
        />
      )}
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
