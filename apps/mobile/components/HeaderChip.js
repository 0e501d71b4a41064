import { IconAction, isLargeText, ToggleChip } from '@callboard/ui';

/** A labelled header action. With large text, only its icon fits beside the title. */
export function HeaderChip({ icon, label, onPress }) {
  const Action = isLargeText() ? IconAction : ToggleChip;
  return <Action icon={icon} label={label} onPress={onPress} />;
}
