import { Panel, SectionHeading } from '@callboard/ui';
import { useController } from 'react-hook-form';
import { CustomFieldInput } from './CustomFieldInput';
import { useFieldDefs } from './useFieldDefs';

/** Edits the form's `custom` map, which `createCustomInputSchema` validates. */
export function CustomFieldInputs({ control, target }) {
  const fieldDefs = useFieldDefs(target);
  const { field, fieldState } = useController({ control, name: 'custom' });
  const { ref, value: inputs, onChange } = field;
  if (fieldDefs.length === 0) return null;

  const getError = ({ id }) => fieldState.error?.[id]?.message;
  const firstInvalidFieldDef = fieldDefs.find(getError);
  return (
    <>
      <SectionHeading title="Details" />
      <Panel>
        {fieldDefs.map((fieldDef) => (
          <CustomFieldInput
            key={fieldDef.id}
            ref={fieldDef === firstInvalidFieldDef ? ref : undefined}
            fieldDef={fieldDef}
            value={inputs[fieldDef.id]}
            error={getError(fieldDef)}
            onChange={(input) => onChange({ ...inputs, [fieldDef.id]: input })}
          />
        ))}
      </Panel>
    </>
  );
}
