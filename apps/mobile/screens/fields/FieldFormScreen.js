import {
  createFieldFormSchema,
  FIELD_TYPE_LABELS,
  toFieldFormValues,
} from '@callboard/core/customFields';
import {
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  IconAction,
  Panel,
  useConfirm,
} from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/FormScreen';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { useActions, useCan, useRecords } from '../../context/agency';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useRecordSnapshot } from '../../hooks/useRecordSnapshot';
import { toOptions } from '../../lib/toOptions';

const TYPE_OPTIONS = toOptions(FIELD_TYPE_LABELS);

/** Edits `fieldDef`, or creates a definition for `target` without it. */
function FieldForm({ fieldDef, target }) {
  const navigation = useNavigation();
  const can = useCan();
  const confirm = useConfirm();
  const deleteWithUndo = useDeleteWithUndo();
  const { createRecord, updateRecord } = useActions();
  const form = useForm({
    defaultValues: toFieldFormValues(fieldDef ?? { target }),
    resolver: zodResolver(createFieldFormSchema(useRecords('fieldDefs'), fieldDef)),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  const saveField = (values) =>
    fieldDef
      ? updateRecord('fieldDefs', fieldDef.id, fieldDef, values)
      : createRecord('fieldDefs', values);

  async function deleteField(allowLeave) {
    const isConfirmed = await confirm({
      title: `Delete “${fieldDef.name}”?`,
      message: `Its values will be hidden on every ${target}.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!isConfirmed || !(await deleteWithUndo('fieldDefs', fieldDef.id, 'Field deleted'))) return;
    allowLeave();
    navigation.goBack();
  }

  const canDelete = fieldDef && can('delete', 'fieldDefs', fieldDef);
  return (
    <FormScreen
      form={form}
      title={`${fieldDef ? 'Edit' : 'New'} ${target} field`}
      isAllowed={canDelete || can(fieldDef ? 'edit' : 'create', 'fieldDefs', fieldDef)}
      renderActions={(allowLeave) =>
        canDelete && (
          <IconAction
            icon="trash-can-outline"
            label="Delete field"
            onPress={() => deleteField(allowLeave)}
          />
        )
      }
      onSave={saveField}
      onSaved={() => navigation.goBack()}
    >
      <Panel>
        <FormTextField control={control} name="name" label="Name" />
        <FormSelectField
          control={control}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
          disabled={Boolean(fieldDef)}
          hint="The type is fixed once the field is made."
        />
        {type === 'select' && (
          <FormTextField
            multiline
            control={control}
            name="options"
            label="Options"
            hint="One on each line. Removing an option keeps the values already saved."
          />
        )}
        <FormSwitchRow
          flush
          control={control}
          name="visibleToTalent"
          label="Visible to talent"
          description={
            target === 'event'
              ? 'Shown to everyone on the event, and on call sheets.'
              : 'Shown on their own profile.'
          }
        />
      </Panel>
    </FormScreen>
  );
}

export function FieldFormScreen({ route }) {
  const { fieldId, target = 'event' } = route.params ?? {};
  const { snapshot, ...loadResult } = useRecordSnapshot('fieldDefs', fieldId);
  if (fieldId && !snapshot)
    return <RecordUnavailable title="Field" collection="fieldDefs" {...loadResult} />;
  return <FieldForm fieldDef={snapshot} target={snapshot?.target ?? target} />;
}
