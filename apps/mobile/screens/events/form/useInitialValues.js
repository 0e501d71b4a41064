import {
  addParticipants,
  getDuplicateValues,
  getInitialTimes,
  toEventFormValues,
} from '@callboard/core/events';
import { applyTemplate } from '@callboard/core/templates';
import { useState } from 'react';
import { useEventTypes } from '../../../components/eventTypes/useEventTypes';
import { useStore } from '../../../context/agency';

/** Builds the form's values once. `context` is `{ fieldDefs, isPersonDeleted }`. */
export function useInitialValues({ sourceEvent, params, context }) {
  const store = useStore();
  const [defaultType] = useEventTypes();

  function createInitialValues() {
    if (params.eventId) return toEventFormValues(sourceEvent);
    if (params.duplicateOf) return getDuplicateValues(sourceEvent, context);

    const people = (params.personIds ?? [])
      .map((personId) => store.getRecord('people', personId))
      .filter((person) => person && !person.deleted);
    const values = toEventFormValues({
      title: '',
      typeId: defaultType?.id ?? '',
      ...getInitialTimes(params, Date.now()),
      participants: addParticipants({}, people, params.booking),
    });
    const template = store.getRecord('templates', params.templateId);
    return template ? applyTemplate(values, template, context) : values;
  }

  const [initialValues] = useState(createInitialValues);
  return initialValues;
}
