import { createPersonFormSchema, getPersonFormValues } from '@callboard/core/people';
import { withDefaults } from '@callboard/core/records';
import { convertSizeInputs } from '@callboard/core/sizes';
import { useSnackbar } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFieldDefs } from '../../../components/customFields/useFieldDefs';
import { useActions } from '../../../context/agency';
import { useUploadQueue } from '../../../context/uploads';
import { usePersonTags } from '../../../lib/useRoster';
import { useTask } from '../../../lib/useTask';
import { useUnits } from '../../../lib/useUnits';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';

/** The state and actions of the person form. `person` has no `id` if it is new. */
export function usePersonForm(person) {
  const navigation = useNavigation();
  const { createRecord, updateRecord } = useActions();
  const { addUpload } = useUploadQueue();
  const showSnackbar = useSnackbar();
  const fieldDefs = useFieldDefs('person');
  const knownTags = usePersonTags();
  const [units, setUnits] = useUnits();
  // A save is compared with this snapshot, so that it keeps what a colleague has changed since.
  const [initialPerson] = useState(person);
  const [coverPhoto, setCoverPhoto] = useState(null);

  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    defaultValues: getPersonFormValues(initialPerson, units),
    resolver: zodResolver(createPersonFormSchema({ person: initialPerson, fieldDefs, knownTags })),
  });
  const allowLeave = useLeaveGuard(formState.isDirty || coverPhoto !== null);

  function changeUnits(nextUnits) {
    const sizes = convertSizeInputs(getValues('sizes'), nextUnits);
    // Switching units alone is not an edit.
    if (formState.isDirty) setValue('sizes', sizes);
    else reset({ ...getValues(), sizes });
    setUnits(nextUnits);
  }

  async function saveValues(values) {
    if (person.id) await updateRecord('people', person.id, initialPerson, values);
    const personId = person.id ?? (await createRecord('people', withDefaults('people', values)));
    if (coverPhoto) {
      await addUpload(
        { collection: 'people', recordId: personId, isCover: true },
        coverPhoto,
      ).catch((error) => showSnackbar(`Saved without the photo. ${error.message}`));
    }
    allowLeave();
    if (person.id) navigation.goBack();
    else navigation.replace('PersonDetail', { personId });
  }

  const saving = useTask((values) =>
    saveValues(values).catch((error) => showSnackbar(error.message)),
  );

  return {
    control,
    coverPhoto,
    setCoverPhoto,
    changeUnits,
    savePerson: handleSubmit(saving.run),
    isSaving: saving.isRunning,
    hasSizeErrors: Boolean(formState.errors.sizes),
  };
}
