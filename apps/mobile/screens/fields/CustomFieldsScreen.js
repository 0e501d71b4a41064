import { FIELD_TARGET_LABELS, getFieldDefLimitError } from '@callboard/core/customFields';
import { getOrderChanges } from '@callboard/core/ordering';
import { AppButton, Callout, EmptyState, Fab, Panel, TabStrip, useSnackbar } from '@callboard/ui';
import { useState } from 'react';
import { useFieldDefs } from '../../components/customFields/useFieldDefs';
import { Screen } from '../../components/Screen';
import { useActions, useCan, useStore } from '../../context/agency';
import { toOptions } from '../../lib/toOptions';
import { FieldDefRow } from './FieldDefRow';

const TARGET_TABS = toOptions(FIELD_TARGET_LABELS);
const EMPTY_MESSAGES = {
  event: 'Keep what your agency tracks on every job, such as a rate or usage rights.',
  person: 'Keep what your agency tracks on people, such as a mother agency or a visa date.',
};

export function CustomFieldsScreen({ navigation }) {
  const can = useCan();
  const store = useStore();
  const { updateRecord } = useActions();
  const showSnackbar = useSnackbar();
  const [target, setTarget] = useState('event');
  const fieldDefs = useFieldDefs(target);
  const limitMessage = getFieldDefLimitError(fieldDefs, target);
  const canCreate = can('create', 'fieldDefs') && !limitMessage;
  const openNewForm = () => navigation.navigate('FieldForm', { target });

  function moveField(fromIndex, toIndex) {
    const updates = getOrderChanges(fieldDefs, fromIndex, toIndex).map(({ id, order }) =>
      updateRecord('fieldDefs', id, store.getRecord('fieldDefs', id), { order }),
    );
    Promise.all(updates).catch((error) => showSnackbar(error.message));
  }

  function renderRow(fieldDef, index) {
    const editProps = can('edit', 'fieldDefs', fieldDef) && {
      onEdit: () => navigation.navigate('FieldForm', { fieldId: fieldDef.id }),
      onMove: (toIndex) => moveField(index, toIndex),
    };
    return (
      <FieldDefRow
        key={fieldDef.id}
        fieldDef={fieldDef}
        index={index}
        fieldCount={fieldDefs.length}
        {...editProps}
      />
    );
  }

  return (
    <Screen
      title="Custom fields"
      subheader={
        <TabStrip label="Fields for" tabs={TARGET_TABS} value={target} onChange={setTarget} />
      }
      fab={canCreate && <Fab label="New field" onPress={openNewForm} />}
    >
      {limitMessage && <Callout tone="warning">{limitMessage}</Callout>}
      {fieldDefs.length > 0 ? (
        <Panel divided>{fieldDefs.map(renderRow)}</Panel>
      ) : (
        <EmptyState
          icon="form-textbox"
          title="No custom fields yet"
          message={EMPTY_MESSAGES[target]}
        >
          {canCreate && <AppButton label="Add a field" onPress={openNewForm} />}
        </EmptyState>
      )}
    </Screen>
  );
}
