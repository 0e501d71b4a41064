import { canEditAllPersonFields } from '@callboard/core/permissions';
import { PERSON_KIND_LABELS, PERSON_KINDS } from '@callboard/core/records';
import {
  AppButton,
  Callout,
  FormChoiceChips,
  FormTextField,
  Panel,
  SectionHeading,
} from '@callboard/ui';
import { useWatch } from 'react-hook-form';
import { CustomFieldInputs } from '../../../components/customFields/CustomFieldInputs';
import { Screen } from '../../../components/Screen';
import { useAccount, useCan } from '../../../context/agency';
import { CoverPhotoField } from './CoverPhotoField';
import { NameField } from './NameField';
import { SizeFields } from './SizeFields';
import { TagsField } from './TagsField';
import { usePersonForm } from './usePersonForm';

const KIND_OPTIONS = PERSON_KINDS.map((value) => ({ value, label: PERSON_KIND_LABELS[value] }));

export function PersonForm({ person }) {
  const account = useAccount();
  const can = useCan();
  const { control, coverPhoto, setCoverPhoto, changeUnits, savePerson, isSaving, hasSizeErrors } =
    usePersonForm(person);
  const kind = useWatch({ control, name: 'kind' });

  const isNew = !person.id;
  const canSave = isNew ? can('create', 'people') : can('edit', 'people', person);
  const showsAllFields = isNew || canEditAllPersonFields(account, person);
  const editTitle = person.id === account.personId ? 'Edit profile' : 'Edit person';

  return (
    <Screen
      title={isNew ? 'New person' : editTitle}
      footer={canSave && <AppButton label="Save" loading={isSaving} onPress={savePerson} />}
    >
      {!canSave && (
        <Callout tone="warning">You do not have permission to save this person.</Callout>
      )}
      {person.deleted && <Callout tone="warning">This person has been deleted.</Callout>}
      <Panel>
        <CoverPhotoField person={person} photo={coverPhoto} onChange={setCoverPhoto} />
        <NameField control={control} personId={person.id} onSubmitEditing={savePerson} />
        {showsAllFields && (
          <FormChoiceChips control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
        )}
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={savePerson}
        />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={savePerson}
        />
      </Panel>
      {(kind === 'talent' || hasSizeErrors) && (
        <SizeFields control={control} onChangeUnits={changeUnits} onSubmitEditing={savePerson} />
      )}
      {showsAllFields && (
        <>
          <TagsField control={control} kind={kind} />
          <CustomFieldInputs control={control} target="person" />
          <SectionHeading title="Notes" />
          <Panel>
            <FormTextField
              control={control}
              name="notes"
              label="Notes"
              multiline
              hint="For the agency only. Never shown in a talent's app or on a comp card."
            />
          </Panel>
        </>
      )}
    </Screen>
  );
}
