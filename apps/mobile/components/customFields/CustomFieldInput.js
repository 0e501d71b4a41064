import { DateTimeField, SelectField, SwitchRow, TextField } from '@callboard/ui';
import { Platform } from 'react-native';

// The numeric keypads of iOS have no minus sign.
const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** Includes `value` even if it has since been removed from the definition. */
function getSelectOptions({ options }, value) {
  const labels = value && !options.includes(value) ? [...options, value] : options;
  return labels.map((label) => ({ value: label, label: String(label) }));
}

export function CustomFieldInput({ fieldDef, value, error, onChange, ref }) {
  const hint = fieldDef.visibleToTalent ? 'Visible to talent' : undefined;
  const fieldProps = { ref, label: fieldDef.name, error, hint };

  switch (fieldDef.type) {
    case 'bool':
      return (
        <SwitchRow
          flush
          label={fieldDef.name}
          description={hint}
          value={value}
          onValueChange={onChange}
        />
      );
    case 'date':
      return (
        <DateTimeField {...fieldProps} clearable mode="date" value={value} onChange={onChange} />
      );
    case 'select':
      return (
        <SelectField
          {...fieldProps}
          clearable
          options={getSelectOptions(fieldDef, value)}
          value={value}
          onChange={onChange}
        />
      );
    default:
      return (
        <TextField
          {...fieldProps}
          keyboardType={fieldDef.type === 'number' ? NUMBER_KEYBOARD : undefined}
          value={String(value ?? '')}
          onChangeText={onChange}
        />
      );
  }
}
