import { createPatch } from '@callboard/core/operations';
import { createParticipant, withDefaults } from '@callboard/core/records';
import { describeEntryChanges } from './describeEntry';

const RECORDS = {
  shoot: { name: 'Shoot' },
  zoe: { fullName: 'Zoë' },
  rate: { name: 'Rate', type: 'number' },
};
const context = {
  store: { getRecord: (_collection, id) => RECORDS[id] },
  units: 'metric',
  formatInterval: ({ start, end }) => `${start} to ${end}`,
};
const event = withDefaults('events', {
  title: 'Lookbook',
  typeId: 'shoot',
  start: 1,
  end: 2,
  notes: 'Bring boots',
  custom: { rate: 250 },
  participants: { zoe: createParticipant('talent', { label: 'Lead' }) },
});

test('a create lists what was entered, the title first', () => {
  expect(describeEntryChanges({ operation: { values: event } }, context)).toEqual([
    'Title: Lookbook',
    'Type: Shoot',
    'When: 1 to 2',
    'Status: confirmed',
    'Notes: Bring boots',
    'Rate: 250',
    'Zoë: talent, Lead, confirmed',
  ]);
});

test('an update lists what was removed', () => {
  const patch = createPatch('events', event, { notes: '', custom: {}, participants: {} });
  expect(describeEntryChanges({ operation: { patch } }, context)).toEqual([
    'Notes: (cleared)',
    'Rate: (cleared)',
    'Zoë: taken off',
  ]);
});

test('a value is kept when its field is no longer on the device', () => {
  const patch = createPatch(
    'people',
    {},
    { sizes: { height_cm: 177.5 }, custom: { purgedField: 'Vegan' } },
  );
  expect(describeEntryChanges({ operation: { patch } }, context)).toEqual([
    'Height: 177.5 cm',
    'Custom field: Vegan',
  ]);
});
