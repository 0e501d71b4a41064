import { canEditAllPersonFields } from '@callboard/core/permissions';
import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { FormChoiceChips, FormTextField, Panel, SectionHeading } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { CustomFieldInputs } from '../../../components/customFields/CustomFieldInputs';
import { FormScreen } from '../../../components/FormScreen';
import { useAccount, useCan } from '../../../context/agency';
import { toOptions } from '../../../lib/toOptions';
import { CoverPhotoField } from './CoverPhotoField';
import { NameField } from './NameField';
import { SizeFields } from './SizeFields';
import { TagsField } from './TagsField';
import { usePersonForm } from './usePersonForm';

const KIND_OPTIONS = toOptions(PERSON_KIND_LABELS);

export function PersonForm({ person }) {
  const account = useAccount();
  const can = useCan();
  const navigation = useNavigation();
  const { form, coverPhoto, changeCoverPhoto, changeUnits, savePerson } = usePersonForm(person);
  const { control, formState } = form;
  const kind = useWatch({ control, name: 'kind' });

  const isNew = !person.id;
  const canSave = isNew ? can('create', 'people') : can('edit', 'people', person);
  const showsAllFields = isNew || canEditAllPersonFields(account, person);
  const editTitle = person.id === account.personId ? 'Edit profile' : 'Edit person';

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New person' : editTitle}
      isAllowed={canSave}
      onSave={savePerson}
      onSaved={(personId) =>
        isNew ? navigation.replace('PersonDetail', { personId }) : navigation.goBack()
      }
    >
      <Panel>
        <CoverPhotoField person={person} photo={coverPhoto} onChange={changeCoverPhoto} />
        <NameField control={control} personId={person.id} />
        {showsAllFields && (
          <FormChoiceChips control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
        )}
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          inputMode="tel"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Panel>
      {(kind === 'talent' || formState.errors.sizes) && (
        <SizeFields control={control} onChangeUnits={changeUnits} />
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
    </FormScreen>
  );
}
