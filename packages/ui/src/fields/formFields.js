import { useController } from 'react-hook-form';
import { SwitchRow } from '../rows/SwitchRow';
import { ChoiceChips } from './ChoiceChips';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** Binds `Field` to react-hook-form. `onValueChange(next, previous)` runs after the user's change. */
function createFormField(Field, changePropName) {
  return function FormField({ control, name, onValueChange, ...fieldProps }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;

    function handleChange(nextValue) {
      onChange(nextValue);
      onValueChange?.(nextValue, value);
    }

    return (
      <Field
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onBlur={onBlur}
        {...{ [changePropName]: handleChange }}
        {...fieldProps}
      />
    );
  };
}

export const FormTextField = createFormField(TextField, 'onChangeText');
export const FormSelectField = createFormField(SelectField, 'onChange');
export const FormChoiceChips = createFormField(ChoiceChips, 'onChange');
export const FormSwitchRow = createFormField(SwitchRow, 'onValueChange');
