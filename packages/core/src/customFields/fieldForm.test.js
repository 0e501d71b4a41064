import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../records/index.js';
import { createFieldFormSchema, toFieldFormValues } from './index.js';

const createFieldDefs = (count, overrides) =>
  Array.from({ length: count }, (_, order) => ({
    id: `field${order}`,
    name: `Field ${order}`,
    target: 'event',
    order,
    ...overrides,
  }));

function parseForm(inputs, fieldDefs = [], editedFieldDef = undefined) {
  const values = { ...toFieldFormValues({ target: 'event', name: 'Rate' }), ...inputs };
  const { data, error } = createFieldFormSchema(fieldDefs, editedFieldDef).safeParse(values);
  return { data, messages: error?.issues.map(({ message }) => message) ?? [] };
}

test('options are read one per line, without blanks or repeats', () => {
  const { data } = parseForm({ type: 'select', options: ' Web, 12 months\r\n\nPrint\nPrint ' });
  assert.deepEqual(data.options, ['Web, 12 months', 'Print']);
});

test('a select field needs an option', () => {
  assert.deepEqual(parseForm({ type: 'select' }).messages, ['Add at least one option']);
});

test('a new field sorts last', () => {
  assert.equal(parseForm({}, createFieldDefs(3)).data.order, 3);
});

test('a new field is hidden from talents', () => {
  assert.equal(parseForm({}).data.visibleToTalent, false);
});

test('a name is unique within its target, ignoring case', () => {
  const fieldDefs = createFieldDefs(1);
  assert.deepEqual(parseForm({ name: 'FIELD 0' }, fieldDefs).messages, [
    'There is already a field with this name',
  ]);
  assert.deepEqual(parseForm({ name: 'FIELD 0', target: 'person' }, fieldDefs).messages, []);
});

test('a field past the limit is refused', () => {
  assert.deepEqual(parseForm({}, createFieldDefs(LIMITS.fieldDefCount - 1)).messages, []);
  assert.deepEqual(parseForm({}, createFieldDefs(LIMITS.fieldDefCount)).messages, [
    'Events can have at most 100 custom fields',
  ]);
});

test('deleted fields do not count towards the limit', () => {
  const fieldDefs = createFieldDefs(LIMITS.fieldDefCount, { deleted: true });
  assert.deepEqual(parseForm({}, fieldDefs).messages, []);
});

test('a field can be edited at the limit', () => {
  const fieldDefs = createFieldDefs(LIMITS.fieldDefCount);
  assert.deepEqual(parseForm({ name: 'Field 0' }, fieldDefs, fieldDefs[0]).messages, []);
});
