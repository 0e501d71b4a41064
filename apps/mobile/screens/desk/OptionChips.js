import { toggleElement } from '@callboard/core/collections';
import { ToggleChip } from '@callboard/ui';

export function OptionChips({ options, selectedOptions, onChange }) {
  return options.map((option) => (
    <ToggleChip
      key={option}
      label={option}
      selected={selectedOptions.includes(option)}
      onPress={() => onChange(toggleElement(selectedOptions, option))}
    />
  ));
}
