import { SelectField } from '@callboard/ui';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useCan } from '../../context/agency';
import { EventTypeDialog } from './EventTypeDialog';
import { useEventTypes } from './useEventTypes';

// The value is not a valid record id, so no type can have it.
const NEW_TYPE_OPTION = { value: '+', label: 'New type…' };

/** Edits the form's `typeId`, and can add a type without leaving the form. */
export function EventTypeField({ control, style }) {
  const eventTypes = useEventTypes();
  const canCreateType = useCan()('create', 'eventTypes');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'typeId' });
  const { ref, value, onChange } = field;

  const options = useMemo(() => {
    const typeOptions = eventTypes.map(({ id, name }) => ({ value: id, label: name }));
    return canCreateType ? [...typeOptions, NEW_TYPE_OPTION] : typeOptions;
  }, [eventTypes, canCreateType]);

  function selectOption(optionValue) {
    if (optionValue === NEW_TYPE_OPTION.value) setIsDialogOpen(true);
    else onChange(optionValue);
  }

  return (
    <>
      <SelectField
        ref={ref}
        label="Type"
        options={options}
        value={value}
        error={fieldState.error?.message}
        onChange={selectOption}
        style={style}
      />
      {isDialogOpen && (
        <EventTypeDialog onCreate={onChange} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
