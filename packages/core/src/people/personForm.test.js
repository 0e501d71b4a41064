import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPatch } from '../operations/index.js';
import { withDefaults } from '../records/index.js';
import { createPersonFormSchema, getPersonFormValues } from './index.js';

const person = withDefaults('people', {
  fullName: 'Amara Okafor',
  sizes: { height_cm: 178, waist_cm: 61.3, dress: '36' },
  tags: ['Women'],
  custom: { deletedField: 'kept' },
});
const schema = createPersonFormSchema({ person, fieldDefs: [], knownTags: ['New faces'] });
const formValues = getPersonFormValues(person, 'imperial');

test('an untouched form gives an empty patch', () => {
  assert.deepEqual(createPatch('people', person, schema.parse(formValues)), []);
});

test('trims the name and e-mail, and stores a blank phone as null', () => {
  const { fullName, email, phone } = schema.parse({
    ...formValues,
    fullName: ' Mei ',
    email: 'mei@example.com ',
    phone: ' ',
  });
  assert.deepEqual([fullName, email, phone], ['Mei', 'mei@example.com', null]);
});

test('saves typed tags once each, in their known spelling', () => {
  const { tags } = schema.parse({
    ...formValues,
    tags: { selected: ['Women'], input: 'women, new FACES,Curve' },
  });
  assert.deepEqual(tags, ['Women', 'New faces', 'Curve']);
});

test('reports every invalid field at its own path', () => {
  const sizes = { ...formValues.sizes, inputs: { ...formValues.sizes.inputs, hips_cm: '400' } };
  const { error } = schema.safeParse({ ...formValues, fullName: ' ', email: 'mei', sizes });
  assert.deepEqual(
    error.issues.map(({ path }) => path.join('.')),
    ['fullName', 'email', 'sizes.inputs.hips_cm'],
  );
});

test('collapses repeated spaces inside the name', () => {
  assert.equal(schema.parse({ ...formValues, fullName: 'Zoë  Ng' }).fullName, 'Zoë Ng');
});
