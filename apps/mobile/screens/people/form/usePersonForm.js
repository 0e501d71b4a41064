import { createPersonFormSchema, getPersonFormValues } from '@callboard/core/people';
import { convertSizeInputs } from '@callboard/core/sizes';
import { useSnackbar } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFieldDefs } from '../../../components/customFields/useFieldDefs';
import { useActions } from '../../../context/agency';
import { useUploadQueue } from '../../../context/uploads';
import { usePersonTags } from '../../../hooks/useRoster';
import { useUnits } from '../../../hooks/useUnits';

/** `person` is the record as the form opened it, and has no `id` if it is new. */
export function usePersonForm(person) {
  const { createRecord, updateRecord } = useActions();
  const { addUpload } = useUploadQueue();
  const showSnackbar = useSnackbar();
  const fieldDefs = useFieldDefs('person');
  const knownTags = usePersonTags();
  const [units, setUnits] = useUnits();
  // The bytes stay outside the form, which compares all its values on every keystroke.
  const [coverPhoto, setCoverPhoto] = useState(null);

  const form = useForm({
    defaultValues: { ...getPersonFormValues(person, units), hasNewPhoto: false },
    resolver: zodResolver(createPersonFormSchema({ person, fieldDefs, knownTags })),
  });
  const { isDirty } = form.formState;

  function changeCoverPhoto(photo) {
    setCoverPhoto(photo);
    form.setValue('hasNewPhoto', photo !== null, { shouldDirty: true });
  }

  function changeUnits(nextUnits) {
    const sizes = convertSizeInputs(form.getValues('sizes'), nextUnits);
    // Switching units alone is not an edit.
    form.reset(
      { ...form.getValues(), sizes },
      { keepDefaultValues: isDirty, keepErrors: true, keepIsSubmitted: true },
    );
    setUnits(nextUnits);
  }

  async function savePerson(values) {
    if (person.id) await updateRecord('people', person.id, person, values);
    const personId = person.id ?? (await createRecord('people', values));
    if (coverPhoto) {
      await addUpload(
        { collection: 'people', recordId: personId, isCover: true },
        coverPhoto,
      ).catch((error) => showSnackbar(`Saved without the photo. ${error.message}`));
    }
    return personId;
  }

  return { form, coverPhoto, changeCoverPhoto, changeUnits, savePerson };
}
