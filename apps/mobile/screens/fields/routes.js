import { CustomFieldsScreen } from './CustomFieldsScreen';
import { EventTypesScreen } from './EventTypesScreen';
import { FieldFormScreen } from './FieldFormScreen';

const parseTarget = (text) => (text === 'person' ? 'person' : 'event');

export const fieldRoutes = [
  {
    name: 'CustomFields',
    getComponent: () => CustomFieldsScreen,
    path: 'custom-fields',
    title: 'Custom fields',
  },
  {
    name: 'FieldForm',
    getComponent: () => FieldFormScreen,
    path: 'field-form',
    title: 'Custom field',
    parse: { target: parseTarget },
  },
  {
    name: 'EventTypes',
    getComponent: () => EventTypesScreen,
    path: 'event-types',
    title: 'Event types',
  },
];
