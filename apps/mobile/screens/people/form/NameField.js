import { FormTextField } from '@callboard/ui';
import { useWatch } from 'react-hook-form';
import { usePeopleNamed } from '../../../hooks/useRoster';

/** The name input. It warns of a namesake, without blocking the save. */
export function NameField({ control, personId }) {
  const fullName = useWatch({ control, name: 'fullName' });
  const hasNamesake = usePeopleNamed(fullName).some(({ id }) => id !== personId);
  return (
    <FormTextField
      control={control}
      name="fullName"
      label="Name"
      hint={hasNamesake ? 'Someone with this name is already in People.' : undefined}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
