import { FIELD_TYPE_LABELS } from '@callboard/core/customFields';
import { IconAction, ItemRow } from '@callboard/ui';

/** `onMove(toIndex)` and `onEdit` are absent if the field cannot be edited. */
export function FieldDefRow({ fieldDef, index, fieldCount, onEdit, onMove }) {
  const { name, type, visibleToTalent } = fieldDef;
  const moveActions = onMove && fieldCount > 1 && (
    <>
      <IconAction
        icon="arrow-up"
        size={20}
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconAction
        icon="arrow-down"
        size={20}
        label={`Move ${name} down`}
        disabled={index === fieldCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
  return (
    <ItemRow
      title={name}
      subtitle={`${FIELD_TYPE_LABELS[type]} · ${visibleToTalent ? 'Visible to talent' : 'Agency only'}`}
      action={moveActions}
      onPress={onEdit}
    />
  );
}
